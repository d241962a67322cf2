import type { Game, Seat } from '../game/game.ts';
import { type Amount, minus, plus, sum } from '../money/amount.ts';
import { standingsOf } from '../tournament/standings.ts';
import { type Account, countsInResult, emptyAccount, post } from './account.ts';
import { chipRateOf, chipRounding, moneyToChips } from './chips.ts';

/** Money out that is worked out from the entries, not entered. */
export interface Extra {
  readonly kind: 'chipRounding' | 'prize' | 'bounties';
  readonly amount: Amount;
}

export interface PlayerBooks extends Readonly<Account> {
  readonly seat: Seat;
  readonly extras: readonly Extra[];
  /** Cash-outs and extras. */
  readonly moneyOut: Amount;
  /** Out less in. While the player is still playing, their chips are not in it. */
  readonly result: Amount;
}

export interface Books {
  /** Everyone with money in or out, in seat order. */
  readonly players: readonly PlayerBooks[];
  readonly pot: Amount;
  readonly cashedOut: Amount;
  /** Pot less cash-outs, or what the box holds: 0 when the books balance. */
  readonly onTable: Amount;
}

type Accounts = ReadonlyMap<string, Account>;

// Games never change in place, so their books are worked out once.
const booksByGame = new WeakMap<Game, Books>();

/** In the order that players bought in, which is the same on every device. */
function accountsBySeat(game: Game): Accounts {
  const accounts = new Map<string, Account>();
  for (const entry of game.entries) {
    if (!countsInResult(entry)) continue;
    const account = accounts.get(entry.seatId) ?? emptyAccount();
    accounts.set(entry.seatId, account);
    post(account, entry);
  }
  for (const { seatId, place } of game.tournament ? standingsOf(game).players.values() : []) {
    const account = accounts.get(seatId);
    if (account) account.playing = place === null;
  }
  return accounts;
}

function winningsBySeat(game: Game): ReadonlyMap<string, readonly Extra[]> {
  return new Map(
    [...standingsOf(game).players].map(([seatId, { prize, bountiesWon, ownBounty }]) => {
      const winnings: Extra[] = [
        { kind: 'prize', amount: prize },
        { kind: 'bounties', amount: plus(bountiesWon, ownBounty) },
      ];
      return [seatId, winnings.filter(({ amount }) => amount > 0)];
    }),
  );
}

function extrasBySeat(game: Game, accounts: Accounts): ReadonlyMap<string, readonly Extra[]> {
  if (game.tournament) return winningsBySeat(game);
  const rate = chipRateOf(game);
  // Where the app is the chips, its last cash-outs already take up the rounding.
  if (!rate || game.mode !== 'ledger') return new Map();
  const cashOuts = [...accounts.values()].flatMap((account) => account.cashOuts);
  return new Map(
    [...chipRounding(cashOuts, rate)]
      .filter(([, amount]) => amount !== 0)
      .map(([seatId, amount]) => [seatId, [{ kind: 'chipRounding', amount }]]),
  );
}

export function booksOf(game: Game): Books {
  const known = booksByGame.get(game);
  if (known) return known;

  const accounts = accountsBySeat(game);
  const allExtras = extrasBySeat(game, accounts);
  const players = game.seats.flatMap((seat): PlayerBooks[] => {
    const account = accounts.get(seat.id);
    if (!account) return [];
    const extras = allExtras.get(seat.id) ?? [];
    const moneyOut = sum([...account.cashOuts, ...extras].map(({ amount }) => amount));
    return [{ ...account, seat, extras, moneyOut, result: minus(moneyOut, account.moneyIn) }];
  });
  const pot = sum(players.map((player) => player.moneyIn));
  const cashedOut = sum(players.map((player) => player.moneyOut));
  const books = { players, pot, cashedOut, onTable: minus(pot, cashedOut) };
  booksByGame.set(game, books);
  return books;
}

export function playerBooks(game: Game, seatId: string): PlayerBooks | undefined {
  return booksOf(game).players.find(({ seat }) => seat.id === seatId);
}

/** The chips that nobody has cashed out, free of the rounding in their cash-outs. */
export function chipsOnTable(game: Game): number | null {
  const rate = chipRateOf(game);
  if (!rate) return null;
  const { players, pot } = booksOf(game);
  const cashOuts = players.flatMap((player) => player.cashOuts);
  const inMoney = sum(cashOuts.filter(({ chips }) => chips === null).map(({ amount }) => amount));
  const counted = cashOuts.reduce((total, { chips }) => total + (chips ?? 0), 0);
  return moneyToChips(minus(pot, inMoney), rate) - counted;
}

/** A missing cash-out is not a zero, unless the books balance without it. */
export function uncountedPlayers(books: Books): readonly PlayerBooks[] {
  return books.onTable === 0 ? [] : books.players.filter((player) => player.playing);
}
