import { type Game, type Seat, seatOfUser } from '../game/game.ts';
import { booksOf, playerBooks } from '../ledger/books.ts';
import { seatsAttending } from '../ledger/box.ts';
import { type Entry, isMoneyIn, isUndone } from '../ledger/entry.ts';
import { type Amount, magnitude, minus, sum } from '../money/amount.ts';
import { balanceLeft, balanceLines } from './balances.ts';
import type { Balances, Payment } from './transfer.ts';

/** Those who are at the game, playing or not. */
export function seatsPresent(game: Game): Seat[] {
  const here = new Set(seatsAttending(game));
  return game.seats.filter((seat) => here.has(seat) || seat.userId === game.hostId);
}

export function bankerOf(game: Game): string {
  const chosen = seatsPresent(game).find(({ id }) => id === game.bankerSeatId);
  return (chosen ?? seatOfUser(game, game.hostId))?.id ?? game.hostId;
}

/** Everyone settles with one person: those who owe first, so that the banker has the money. */
export function bankerPayments(balances: Balances, bankerSeatId: string): Payment[] {
  const others = [...balances].filter(([seatId]) => seatId !== bankerSeatId);
  return [
    ...others
      .filter(([, balance]) => balance < 0)
      .map(([id, owed]) => ({ fromSeatId: id, toSeatId: bankerSeatId, amount: magnitude(owed) })),
    ...others
      .filter(([, balance]) => balance > 0)
      .map(([id, amount]) => ({ fromSeatId: bankerSeatId, toSeatId: id, amount })),
  ];
}

/** The payment that would square someone who has cashed out. The banker is its likely other end. */
export function settlingNow(game: Game, seatId: string): Partial<Payment> | null {
  const balance = balanceLeft(game, seatId);
  if (balance === 0 || playerBooks(game, seatId)?.playing) return null;
  const other = [bankerOf(game)].find((id) => id !== seatId);
  return balance < 0
    ? { fromSeatId: seatId, toSeatId: other, amount: magnitude(balance) }
    : { fromSeatId: other, toSeatId: seatId, amount: balance };
}

function hasLeftSettled(game: Game, seatId: string): boolean {
  return (
    playerBooks(game, seatId)?.playing === false &&
    balanceLeft(game, seatId) === 0 &&
    balanceLines(game).some(
      (line) => line.seatId === seatId && (line.kind === 'paid' || line.kind === 'received'),
    )
  );
}

/** The seat's own entries since its player last left and settled, even if they came back. */
function unsettledEntries(game: Game, seatId: string): Entry[] {
  if (hasLeftSettled(game, seatId)) return [];
  const own = game.entries.filter((entry) => entry.seatId === seatId && !isUndone(entry));
  const comebacks: Entry[] = [];
  let isAway = false;
  for (const entry of own) {
    if (isAway && isMoneyIn(entry)) comebacks.push(entry);
    if (isMoneyIn(entry)) isAway = false;
    else if (entry.kind === 'cashout' || entry.kind === 'bustout') isAway = true;
  }
  const freshStart = comebacks.reverse().find((entry) => {
    const entries = game.entries.slice(0, game.entries.indexOf(entry));
    return hasLeftSettled({ ...game, entries }, seatId);
  });
  return freshStart ? own.slice(own.indexOf(freshStart)) : own;
}

/** Each player's buy-ins, less what they have already handed this banker or settled on leaving. */
export function upFrontPayments(game: Game, bankerSeatId: string): Payment[] {
  return booksOf(game).players.flatMap(({ seat: { id } }) => {
    const entries = unsettledEntries(game, id);
    const handed = entries.filter(
      ({ kind, targetSeatId }) => kind === 'payment' && targetSeatId === bankerSeatId,
    );
    const amount = minus(totalOf(entries.filter(isMoneyIn)), totalOf(handed));
    return id !== bankerSeatId && amount > 0
      ? { fromSeatId: id, toSeatId: bankerSeatId, amount }
      : [];
  });
}

function totalOf(entries: readonly Entry[]): Amount {
  return sum(entries.map(({ amount }) => amount));
}
