import { standingsOf, tournamentOf } from '@homepoker/core';
import type { ReactElement } from 'react';
import { type CurrentGame, useCurrentGame } from '@/features/game/current-game';
import type { EditorProps } from './setup/editing';
import { SetupRows } from './setup/setup-rows';

/** What a set-up form needs to change a tournament that exists. */
export function editingOf({ game, attempt }: CurrentGame): Omit<EditorProps, 'onClose'> {
  const { players, pool } = standingsOf(game);
  const hasStarted = game.startedAt !== null;
  return {
    setup: tournamentOf(game),
    buyIn: game.buyIn,
    currency: game.currency,
    players: hasStarted ? players.size : game.seats.filter(({ rsvp }) => rsvp === 'yes').length,
    pool: hasStarted ? pool : null,
    onSave: (tournament) => attempt({ type: 'setTournament', tournament }),
  };
}

/** A tournament's set-up, which its host can change until it ends. */
export function GameSetupRows({ inSheet }: { readonly inSheet?: boolean }): ReactElement | null {
  const current = useCurrentGame();
  if (!current.game.tournament) return null;
  const { onSave, ...editing } = editingOf(current);
  return <SetupRows {...editing} inSheet={inSheet} onSave={current.isHost ? onSave : undefined} />;
}
