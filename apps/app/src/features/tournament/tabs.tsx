import { playOf } from '@homepoker/core';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useGamePart } from '@/features/game/current-game';
import { Segmented } from '@/ui/choices';
import { BlindsTab } from './blinds-tab';
import { PlayersTab, type PlayersTabProps } from './players-tab';
import { PrizesTab } from './prizes-tab';
import { SeatsTab } from './seats-tab';

const TABS = ['Players', 'Prizes', 'Blinds', 'Seats'] as const;

export function Tabs(props: PlayersTabProps): ReactElement {
  const hasSeats = useGamePart(
    ({ game, isHost }) => (isHost && !game.holdem) || Boolean(playOf(game).draw),
  );
  // In the address, so that a reload keeps it.
  const { show } = useLocalSearchParams<{ show?: string }>();
  // Kept here, so that it outlasts a look at another tab.
  const [hidesOut, setHidesOut] = useState(false);
  const offered = TABS.filter((name) => name !== 'Seats' || hasSeats);
  const tab = offered.find((name) => name === show) ?? 'Players';
  return (
    <>
      <Segmented
        label="Show"
        options={offered.map((name) => ({ value: name, label: name }))}
        value={tab}
        onChange={(name) => router.setParams({ show: name })}
      />
      {tab === 'Players' && <PlayersTab {...props} hidesOut={hidesOut} onHideOut={setHidesOut} />}
      {tab === 'Prizes' && <PrizesTab />}
      {tab === 'Blinds' && <BlindsTab />}
      {tab === 'Seats' && <SeatsTab />}
    </>
  );
}
