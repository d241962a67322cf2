import type { Game } from '../game/game.ts';
import { booksOf } from '../ledger/books.ts';
import { type Entry, flowOf, isUndone } from '../ledger/entry.ts';
import { type Amount, negate, sum, ZERO } from '../money/amount.ts';
import { POINTS, smallestUnit } from '../money/currency.ts';
import { split } from '../money/split.ts';
import { groupBy } from './group-by.ts';
import type { Balances } from './transfer.ts';

/** One step from a seat's result to its balance. The amount is above 0 when it is due to them. */
export type BalanceLine = { readonly seatId: string; readonly amount: Amount } & (
  | { readonly kind: 'result' }
  /** Cancels the result, which has already changed hands. */
  | { readonly kind: 'boxCash' }
  | { readonly kind: 'costPaid' | 'paid' | 'received'; readonly entry: Entry }
  | { readonly kind: 'costShare'; readonly costs: readonly [Entry, ...Entry[]] }
);

function resultLines(game: Game): BalanceLine[] {
  const isCashInHand = game.type === 'diwali' && game.box === 'cash';
  return booksOf(game).players.flatMap(({ seat: { id: seatId }, result }): BalanceLine[] => [
    { kind: 'result', seatId, amount: result },
    ...(isCashInHand ? [{ kind: 'boxCash', seatId, amount: negate(result) } as const] : []),
  ]);
}

function outlayLines(entry: Entry): BalanceLine[] {
  const { seatId, targetSeatId, amount } = entry;
  if (targetSeatId === null) return [{ kind: 'costPaid', seatId, amount, entry }];
  return [
    { kind: 'paid', seatId, amount, entry },
    { kind: 'received', seatId: targetSeatId, amount: negate(amount), entry },
  ];
}

/** Costs with the same sharers are split once, so that odd hundredths do not pile up on one of them. */
function shareLines(allCosts: readonly Entry[], unit: Amount): BalanceLine[] {
  return groupBy(allCosts, ({ sharerIds }) => [...sharerIds].sort().join()).flatMap((costs) => {
    const { sharerIds } = costs[0];
    const total = sum(costs.map(({ amount }) => amount));
    const shares = split(
      negate(total),
      sharerIds.map(() => 1),
      unit,
    );
    return sharerIds.map((seatId, index): BalanceLine => {
      return { kind: 'costShare', seatId, amount: shares[index] ?? ZERO, costs };
    });
  });
}

export function balanceLines(game: Game): BalanceLine[] {
  if (game.currency === POINTS) return [];
  const outlays = game.entries.filter((entry) => flowOf(entry) === 'aside' && !isUndone(entry));
  const costs = outlays.filter(({ kind }) => kind === 'cost');
  return [
    ...resultLines(game),
    ...outlays.flatMap(outlayLines),
    ...shareLines(costs, smallestUnit(game.currency)),
  ];
}

const balancesByGame = new WeakMap<Game, Balances>();

/** What remains to be paid: the sum of each seat's lines, and nothing else. */
export function balancesOf(game: Game): Balances {
  const known = balancesByGame.get(game);
  if (known) return known;
  const bySeat = new Map(
    groupBy(balanceLines(game), ({ seatId }) => seatId).map((lines) => [lines[0].seatId, lines]),
  );
  const balances = new Map(
    game.seats.flatMap(({ id }): [string, Amount][] => {
      const lines = bySeat.get(id);
      return lines ? [[id, sum(lines.map(({ amount }) => amount))]] : [];
    }),
  );
  balancesByGame.set(game, balances);
  return balances;
}

/** The seat's balance, once the payments marked paid since the end are counted. */
export function balanceLeft(game: Game, seatId: string): Amount {
  const marked = game.transfers.flatMap(({ fromSeatId, toSeatId, paidSoFar }) => {
    if (fromSeatId === seatId) return paidSoFar;
    return toSeatId === seatId ? negate(paidSoFar) : [];
  });
  return sum([balancesOf(game).get(seatId) ?? ZERO, ...marked]);
}
