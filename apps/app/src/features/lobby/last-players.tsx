import { personId, playerOf } from '@homepoker/core';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTable } from '@/data/home';
import { useCurrentGame } from '@/features/game/current-game';
import { useLastGame } from '@/features/scheduling/last-game';
import { Button } from '@/ui/button';
import { count } from '@/ui/words';

/** Ticks those who played last time and have not answered this time. */
export function TickLastPlayers(): ReactElement | null {
  const { game, act } = useCurrentGame();
  const last = useLastGame(useTable(game.tableId));
  const players = (last?.players ?? []).flatMap((player) => {
    const seat = game.seats.find((held) => held.id === player.id || personId(held) === player.id);
    if (!seat) return player;
    return seat.rsvp === 'invited' ? playerOf(seat) : [];
  });
  if (players.length === 0) return null;
  return (
    <Button
      compact
      icon={RotateCw}
      label={`Add ${count(players.length, 'player')} from last time`}
      onPress={() => act({ type: 'invite', players, rsvp: 'yes' })}
    />
  );
}
