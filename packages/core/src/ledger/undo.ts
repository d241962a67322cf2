import type { Game } from '../game/game.ts';
import type { Rules, Tap } from '../game/rule.ts';
import { RECORDING } from '../game/status.ts';
import { formatMoney } from '../money/format.ts';
import { type Refusal, refuse } from '../refusal.ts';
import { firstBreach } from './account.ts';
import { booksOf } from './books.ts';
import { type Entry, flowOf, groupOf, isUndone } from './entry.ts';
import { NO_SUCH_ENTRY } from './log.ts';

export interface UndoAction {
  readonly type: 'undo';
  readonly entryId: string;
}

/** The entry that could not stand once these seats' entries were undone. */
function blockerIn(game: Game, seatIds: readonly string[]): Entry | undefined {
  if (game.type === 'diwali' && booksOf(game).onTable < 0) {
    return game.entries.filter((entry) => entry.kind === 'boxOut' && !isUndone(entry)).at(-1);
  }
  return firstBreach(game.entries, seatIds)?.entry;
}

function undoFirst({ kind, replacesId }: Entry, amount: string): string {
  if (kind === 'boxOut') return `The box would go below 0. Undo the take-out of ${amount} first.`;
  if (kind === 'adjustment') return `Undo this player's adjustment of ${amount} first.`;
  return `Undo this player's ${replacesId === null ? 'cash-out of' : 'correction to'} ${amount} first.`;
}

function undo(game: Game, { entryId }: UndoAction, tap: Tap): Game | Refusal {
  const target = game.entries.find((entry) => entry.id === entryId);
  if (!target) return NO_SUCH_ENTRY;
  if (isUndone(target)) return game;
  if (flowOf(target) === 'event') return refuse('undoBlocked', 'That cannot be undone.');
  const group = new Set(groupOf(game.entries, target));
  const entries = game.entries.map((entry) =>
    group.has(entry) ? { ...entry, undoneBy: tap.userId, undoneAt: tap.at } : entry,
  );
  const undone = { ...game, entries };
  const blocker = blockerIn(
    undone,
    [...group].map(({ seatId }) => seatId),
  );
  if (!blocker) return undone;
  const amount = formatMoney(blocker.amount, game.currency, tap.locale);
  return refuse('undoBlocked', undoFirst(blocker, amount));
}

export const undoRules: Rules<UndoAction> = {
  undo: { by: 'host', during: RECORDING, apply: undo },
};
