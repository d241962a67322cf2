import { type Amount, magnitude, minus, smaller } from '../money/amount.ts';
import type { Balances, Payment } from './transfer.ts';

interface Party {
  readonly seatId: string;
  left: Amount;
}

function parties(balances: Balances, sign: 1 | -1): Party[] {
  return [...balances]
    .filter(([, balance]) => Math.sign(balance) === sign)
    .map(([seatId, balance]) => ({ seatId, left: magnitude(balance) }));
}

/** Comparisons are strict, so the earlier seat wins a tie. */
function largest(among: readonly Party[]): Party | undefined {
  let best: Party | undefined;
  for (const party of among) if (party.left > (best?.left ?? 0)) best = party;
  return best;
}

function smallestCovering(debtors: readonly Party[], win: Amount): Party | undefined {
  let best: Party | undefined;
  for (const debtor of debtors) {
    if (debtor.left >= win && debtor.left < (best?.left ?? Infinity)) best = debtor;
  }
  return best;
}

/** One payer for each winner where one can cover the win; then the largest pays the largest. */
export function standardPayments(balances: Balances): Payment[] {
  const winners = parties(balances, 1);
  const debtors = parties(balances, -1);
  const payments: Payment[] = [];
  const pay = (debtor: Party, winner: Party): void => {
    const amount = smaller(debtor.left, winner.left);
    payments.push({ fromSeatId: debtor.seatId, toSeatId: winner.seatId, amount });
    debtor.left = minus(debtor.left, amount);
    winner.left = minus(winner.left, amount);
  };

  for (const winner of [...winners].sort((a, b) => b.left - a.left)) {
    const debtor = smallestCovering(debtors, winner.left);
    if (debtor) pay(debtor, winner);
  }
  for (;;) {
    const debtor = largest(debtors);
    const winner = largest(winners);
    if (!debtor || !winner) return payments;
    pay(debtor, winner);
  }
}
