import { type Game, type Seat, seatOfUser } from '../game/game.ts';
import { booksOf, playerBooks } from '../ledger/books.ts';
import { seatsAttending } from '../ledger/box.ts';
import { magnitude, minus, sum } from '../money/amount.ts';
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

/** Each player's buy-ins, less what they have already handed this banker or settled on leaving. */
export function upFrontPayments(game: Game, bankerSeatId: string): Payment[] {
  const lines = balanceLines(game);
  const received = lines.flatMap((line) =>
    line.kind === 'received' && line.seatId === bankerSeatId ? line.entry : [],
  );
  return booksOf(game).players.flatMap(({ seat: { id }, moneyIn, playing }) => {
    const hasSettled = lines.some(
      ({ seatId, kind }) => seatId === id && (kind === 'paid' || kind === 'received'),
    );
    if (!playing && hasSettled && balanceLeft(game, id) === 0) return [];
    const handed = received.filter(({ seatId }) => seatId === id).map(({ amount }) => amount);
    const amount = minus(moneyIn, sum(handed));
    return id !== bankerSeatId && amount > 0
      ? { fromSeatId: id, toSeatId: bankerSeatId, amount }
      : [];
  });
}
