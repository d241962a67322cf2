import { playOf } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { Segmented } from '@/ui/choices';
import { BlindsTab } from './blinds-tab';
import { PlayersTab, type PlayersTabProps } from './players-tab';
import { PrizesTab } from './prizes-tab';
import { SeatsTab } from './seats-tab';

const TABS = ['Players', 'Prizes', 'Blinds', 'Seats'] as const;

export function Tabs(props: PlayersTabProps): ReactElement {
  const { game, isHost } = useCurrentGame();
  const [tab, setTab] = useState<(typeof TABS)[number]>('Players');
  // Kept here, so that it outlasts a look at another tab.
  const [hidesOut, setHidesOut] = useState(false);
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
      {tab === 'Players' && <PlayersTab {...props} hidesOut={hidesOut} onHideOut={setHidesOut} />}
      {tab === 'Prizes' && <PrizesTab />}
      {tab === 'Blinds' && <BlindsTab />}
      {tab === 'Seats' && <SeatsTab />}
    </>
  );
}
