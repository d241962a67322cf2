// Money becomes chips, and chips become money again.
import {
  addChips,
  HAND_IN_PLAY,
  isInHand,
  standUp,
  type Table,
  tableSeat,
  total,
} from '@homepoker/holdem';
import type { Game } from '../game/game.ts';
import { partId, type Tap } from '../game/rule.ts';
import { NO_SUCH_SEAT } from '../game/seating.ts';
import { booksOf, playerBooks } from '../ledger/books.ts';
import { chipCountFault, chipRateOf, chipsToMoney, moneyToChips } from '../ledger/chips.ts';
import { type Entry, isCashOut, isMoneyIn, isUndone, newEntry } from '../ledger/entry.ts';
import { record, recordGroup } from '../ledger/log.ts';
import { type Amount, smaller, toAmount, ZERO } from '../money/amount.ts';
import { smallestUnit } from '../money/currency.ts';
import { split } from '../money/split.ts';
import { isRefusal, type Refusal, refuse } from '../refusal.ts';
import { standingsOf } from '../tournament/standings.ts';
import { feltOf, withFelt } from './felt.ts';

/** The chips that an entry puts on the table, or below 0 takes off it. Null if it is not about chips. */
export function chipsOf(game: Game, entry: Entry): number | null {
  if (isCashOut(entry)) return 0 - (entry.chips ?? 0);
  if (!isMoneyIn(entry)) return null;
  const rate = chipRateOf(game);
  if (rate) return moneyToChips(entry.amount, rate);
  return entry.chips ?? game.tournament?.startingStack ?? 0;
}

function boughtChipsFault(chips: number): Refusal | null {
  return chips === 0 ? refuse('invalid', 'That is less than one chip.') : chipCountFault(chips);
}

/** Moves chips for entries that were just made or undone. */
export function followEntries(game: Game, changed: readonly Entry[]): Game | Refusal {
  let table: Table | Refusal = feltOf(game).table;
  for (const entry of changed) {
    const chips = chipsOf(game, entry);
    if (chips === null) continue;
    const fault = isMoneyIn(entry) && boughtChipsFault(chips);
    table = fault || addChips(table, entry.seatId, isUndone(entry) ? -chips : chips);
    if (isRefusal(table)) return table;
  }
  // Everyone keeps their seat while settling, and in a tournament for a re-entry.
  for (const { id, stack } of game.status === 'live' ? table.seats : []) {
    const books = playerBooks(game, id);
    if (game.tournament ? standingsOf(game).stillIn.includes(id) : books?.playing) continue;
    if (stack > 0) return refuse('undoBlocked', 'This player has won chips since that entry.');
    if (books && game.tournament) continue;
    table = standUp(table, id);
    if (isRefusal(table)) return table;
  }
  return withFelt(game, { table });
}

function moneyLeft(game: Game): Amount {
  return toAmount(Math.max(0, booksOf(game).onTable));
}

/** What the seat's stack would cash out for. The last chips take all the money that is left. */
export function stackValue(game: Game, seatId: string): Amount {
  const { table } = feltOf(game);
  const rate = chipRateOf(game);
  const stack = tableSeat(table, seatId)?.stack ?? 0;
  if (!rate || stack === 0) return ZERO;
  const inPlay = total(
    game.entries.map((entry) => (isUndone(entry) ? 0 : (chipsOf(game, entry) ?? 0))),
  );
  return stack === inPlay ? moneyLeft(game) : smaller(chipsToMoney(stack, rate), moneyLeft(game));
}

export function cashOutStack(game: Game, seatId: string, tap: Tap): Game | Refusal {
  const { table } = feltOf(game);
  const seat = tableSeat(table, seatId);
  if (!seat) return NO_SUCH_SEAT;
  if (isInHand(table.hand, seatId)) return HAND_IN_PLAY;
  const amount = stackValue(game, seatId);
  return record(game, newEntry(tap, { kind: 'cashout', seatId, amount, chips: seat.stack }));
}

/** Shares the money that is left among the stacks, so that the books balance to the last cent. */
export function cashOutEveryone(game: Game, tap: Tap): Game | Refusal {
  const { table } = feltOf(game);
  const seats = game.seats.flatMap(({ id }) => tableSeat(table, id) ?? []);
  const stacks = seats.map(({ stack }) => stack);
  const shares =
    total(stacks) > 0 ? split(moneyLeft(game), stacks, smallestUnit(game.currency)) : [];
  const closingEntryId = seats.length > 0 ? partId(tap, 0) : null;
  return recordGroup(
    withFelt(game, { closingEntryId }),
    tap,
    seats.map(({ id: seatId, stack: chips }, index) => ({
      kind: 'cashout',
      seatId,
      amount: shares[index] ?? ZERO,
      chips,
    })),
  );
}
