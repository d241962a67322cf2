import type { Game } from '../game/game.ts';
import { partId, type Tap } from '../game/rule.ts';
import { NO_SUCH_SEAT } from '../game/seating.ts';
import { LIMITS } from '../limits.ts';
import { magnitude } from '../money/amount.ts';
import { amountFault, positiveAmountFault, withCommas } from '../money/check.ts';
import { type Refusal, refuse } from '../refusal.ts';
import { firstBreach } from './account.ts';
import { type Entry, type EntryDetails, flowOf, newEntry, seatsNamedBy } from './entry.ts';

export const NO_SUCH_ENTRY: Refusal = refuse('notFound', 'That entry is not in this game.');

const LOG_FULL = refuse(
  'limit',
  `A game can have at most ${withCommas(LIMITS.entriesPerGame)} entries.`,
);

function entryAmountFault(entry: Entry, currency: string): Refusal | null {
  const { kind, amount } = entry;
  const mayBeZero =
    kind === 'cashout' || kind === 'imported' || ['play', 'event'].includes(flowOf(entry));
  if (mayBeZero) return amountFault(amount, currency);
  return positiveAmountFault(kind === 'adjustment' ? magnitude(amount) : amount, currency);
}

/** Adds all of the entries to the log, or none. */
export function record(game: Game, ...added: readonly Entry[]): Game | Refusal {
  if (added.length === 0) return game;
  const seatIds = new Set(game.seats.map(({ id }) => id));
  if (!added.flatMap(seatsNamedBy).every((id) => seatIds.has(id))) return NO_SUCH_SEAT;
  if (game.entries.length + added.length > LIMITS.entriesPerGame) return LOG_FULL;
  const fault = added.map((entry) => entryAmountFault(entry, game.currency)).find(Boolean);
  if (fault) return fault;
  const entries = [...game.entries, ...added];
  const touched = added.map(({ seatId }) => seatId);
  return firstBreach(entries, touched)?.refusal ?? { ...game, entries };
}

/** Records several entries that one Undo takes back. */
export function recordGroup(
  game: Game,
  tap: Tap,
  members: readonly EntryDetails[],
): Game | Refusal {
  return record(
    game,
    ...members.map((details, index) =>
      newEntry(tap, { ...details, id: partId(tap, index), groupId: tap.id }),
    ),
  );
}
