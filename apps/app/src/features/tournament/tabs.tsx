import { playOf } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { Segmented } from '@/ui/choices';
import { PlayersTab, type PlayersTabProps } from './players-tab';
import { PrizesTab } from './prizes-tab';
import { SeatsTab } from './seats-tab';

const TABS = ['Players', 'Prizes', 'Seats'] as const;

export function Tabs(props: PlayersTabProps): ReactElement {
  const { game, isHost } = useCurrentGame();
  const [tab, setTab] = useState<(typeof TABS)[number]>('Players');
  const offered = TABS.filter(
    (name) => name !== 'Seats' || (isHost && !game.holdem) || playOf(game).draw,
  );
  return (
    <>
      <Segmented
        label="Show"
        options={offered.map((name) => ({ value: name, label: name }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'Players' && <PlayersTab {...props} />}
      {tab === 'Prizes' && <PrizesTab />}
      {tab === 'Seats' && <SeatsTab />}
    </>
  );
}
