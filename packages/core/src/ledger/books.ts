import type { Game, Seat } from '../game/game.ts';
import { type Amount, minus, sum } from '../money/amount.ts';
import { type Account, emptyAccount, post } from './account.ts';
import { isUndone } from './entry.ts';

export interface PlayerBooks extends Readonly<Account> {
  readonly seat: Seat;
  readonly moneyOut: Amount;
  /** Out less in. While the player is still playing, their chips are not in it. */
  readonly result: Amount;
}

export interface Books {
  /** Everyone who bought in, in seat order. */
  readonly players: readonly PlayerBooks[];
  readonly pot: Amount;
  readonly cashedOut: Amount;
  /** Pot less cash-outs: 0 when the books balance, negative when too much went out. */
  readonly onTable: Amount;
}

// Games never change in place, so their books are worked out once.
const booksByGame = new WeakMap<Game, Books>();

function accountsBySeat(game: Game): Map<string, Account> {
  const accounts = new Map<string, Account>();
  for (const entry of game.entries) {
    if (isUndone(entry)) continue;
    const account = accounts.get(entry.seatId) ?? emptyAccount();
    accounts.set(entry.seatId, account);
    post(account, entry);
  }
  return accounts;
}

export function booksOf(game: Game): Books {
  const known = booksByGame.get(game);
  if (known) return known;

  const accounts = accountsBySeat(game);
  const players = game.seats.flatMap((seat): PlayerBooks[] => {
    const account = accounts.get(seat.id);
    if (!account) return [];
    const moneyOut = sum(account.cashOuts.map((entry) => entry.amount));
    return [{ ...account, seat, moneyOut, result: minus(moneyOut, account.moneyIn) }];
  });
  const pot = sum(players.map((player) => player.moneyIn));
  const cashedOut = sum(players.map((player) => player.moneyOut));
  const books = { players, pot, cashedOut, onTable: minus(pot, cashedOut) };
  booksByGame.set(game, books);
  return books;
}

/** A missing cash-out is not a zero, unless the books balance without it. */
export function uncountedPlayers(books: Books): readonly PlayerBooks[] {
  return books.onTable === 0 ? [] : books.players.filter((player) => player.playing);
}
