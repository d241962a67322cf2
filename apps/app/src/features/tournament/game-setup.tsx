import { standingsOf } from '@homepoker/core';
import type { ReactElement } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { SetupRows } from './setup/setup-rows';

/** The set-up of a tournament that exists, which its host can change until it ends. */
export function GameSetupRows({ inSheet }: { readonly inSheet?: boolean }): ReactElement | null {
  const { game, isHost, attempt } = useCurrentGame();
  if (!game.tournament) return null;
  const { players, pool } = standingsOf(game);
  const hasStarted = game.startedAt !== null;
  return (
    <SetupRows
      inSheet={inSheet}
      setup={game.tournament}
      buyIn={game.buyIn}
      currency={game.currency}
      players={hasStarted ? players.size : game.seats.filter(({ rsvp }) => rsvp === 'yes').length}
      pool={hasStarted ? pool : null}
      onSave={isHost ? (tournament) => attempt({ type: 'setTournament', tournament }) : undefined}
    />
  );
}
