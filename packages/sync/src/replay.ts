import { decide, type Game, isRefusal, outboxName, type Tap } from '@homepoker/core';
import type { Command } from '@homepoker/protocol';
import type { GameView } from './views.ts';

/** What the screen shows: the confirmed game with this device's unconfirmed commands on top. */
export interface LocalGame {
  readonly game: Game | null;
  readonly view: GameView | undefined;
  readonly pending: readonly Command[];
}

export type Author = Pick<Tap, 'userId' | 'deviceId' | 'locale'>;

function extendsPrevious(
  previous: LocalGame,
  view: GameView | undefined,
  pending: readonly Command[],
): boolean {
  return (
    previous.view === view && previous.pending.every(({ id }, index) => id === pending[index]?.id)
  );
}

/** Carries on from `previous` where it can, and returns it when nothing has changed. */
export function replay(
  view: GameView | undefined,
  commands: readonly Command[],
  author: Author,
  previous?: LocalGame,
): LocalGame {
  const includedSeq = view?.applied[outboxName(author)] ?? 0;
  const pending = commands.filter(({ seq }) => seq > includedSeq);
  const base = previous && extendsPrevious(previous, view, pending) ? previous : null;
  if (base?.pending.length === pending.length) return base;

  let game = base ? base.game : (view?.game ?? null);
  for (const { id, gameId, at, action } of pending.slice(base?.pending.length)) {
    // One that no longer fits is left for the server to refuse.
    const outcome = decide(game, action, { ...author, id, gameId, at });
    if (!isRefusal(outcome)) game = outcome;
  }
  return { game, view, pending };
}

/** The entries that were added or undone here and that the server has yet to confirm. */
export function pendingEntryIds({ game, view, pending }: LocalGame): Set<string> {
  if (!game || pending.length === 0) return new Set();
  const confirmed = view?.game.entries ?? [];
  return new Set(
    game.entries.filter((entry, index) => entry !== confirmed[index]).map(({ id }) => id),
  );
}
