import { findSeat, type Game, gameDate, seatOfUser } from '../game/game.ts';
import { personId } from '../game/last-game.ts';
import { type Amount, magnitude, minus, negate, plus, sum } from '../money/amount.ts';
import { groupBy } from './group-by.ts';
import { type Mark, paidAfter } from './paying.ts';
import { leftToPay } from './transfer.ts';

/** One open payment, as one of its two people sees it. */
export interface Debt {
  readonly gameId: string;
  readonly gameName: string;
  readonly playedAt: number;
  readonly timeZone: string;
  readonly transferId: string;
  readonly currency: string;
  /** What is left of it: above 0 when the viewer is owed. */
  readonly amount: Amount;
  readonly paidSoFar: Amount;
  readonly person: {
    readonly id: string;
    readonly name: string;
    readonly avatarUrl: string | null;
  };
}

export interface PersonDebt extends Pick<Debt, 'person' | 'currency' | 'amount'> {
  readonly lines: readonly Debt[];
}

export interface DebtTotal {
  readonly currency: string;
  readonly owedToMe: Amount;
  readonly owedByMe: Amount;
}

export function openDebts(game: Game, viewerId: string): Debt[] {
  const mySeat = seatOfUser(game, viewerId);
  if (game.status !== 'closed' || !mySeat) return [];
  return game.transfers.flatMap((transfer): Debt[] => {
    const { id, fromSeatId, toSeatId, paidSoFar, paidAt } = transfer;
    const amount = leftToPay(transfer);
    const isOwed = toSeatId === mySeat.id;
    const other = findSeat(game, isOwed ? fromSeatId : toSeatId);
    if (paidAt !== null || !other || !(isOwed || fromSeatId === mySeat.id)) return [];
    return [
      {
        gameId: game.id,
        gameName: game.name,
        playedAt: gameDate(game),
        timeZone: game.timeZone,
        transferId: id,
        currency: game.currency,
        amount: isOwed ? amount : negate(amount),
        paidSoFar,
        person: {
          id: personId(other),
          name: other.name,
          avatarUrl: other.avatarUrl,
        },
      },
    ];
  });
}

/** The debt once the marks are applied, or null if nothing is left of it. */
export function debtAfter(debt: Debt, marks: readonly Mark[]): Debt | null {
  const whole = plus(magnitude(debt.amount), debt.paidSoFar);
  const paidSoFar = marks.reduce(
    (paid, mark) => paidAfter(mark, { amount: whole, paidSoFar: paid }),
    debt.paidSoFar,
  );
  const left = minus(whole, paidSoFar);
  return left > 0 ? { ...debt, paidSoFar, amount: debt.amount > 0 ? left : negate(left) } : null;
}

/** Nets what two people owe each other across games. Currencies are never added together. */
export function debtsByPerson(debts: readonly Debt[]): PersonDebt[] {
  const newestFirst = [...debts].sort((a, b) => b.playedAt - a.playedAt);
  return groupBy(newestFirst, (debt) => `${debt.person.id} ${debt.currency}`)
    .map((lines) => ({
      person: lines[0].person,
      currency: lines[0].currency,
      amount: sum(lines.map((line) => line.amount)),
      lines,
    }))
    .sort((a, b) => a.currency.localeCompare(b.currency) || b.amount - a.amount);
}

export function debtTotals(people: readonly PersonDebt[]): DebtTotal[] {
  return groupBy(people, (debt) => debt.currency).map((group) => {
    const amounts = group.map((debt) => debt.amount);
    return {
      currency: group[0].currency,
      owedToMe: sum(amounts.filter((amount) => amount > 0)),
      owedByMe: negate(sum(amounts.filter((amount) => amount < 0))),
    };
  });
}
