import {
  type Amount,
  booksOf,
  type Game,
  leftToPay,
  type Payment,
  proposePayments,
} from '@homepoker/core';

export interface ShownPayment extends Payment {
  readonly left: Amount;
}

/** Who pays whom: none until the chips are counted, then the proposal, then what was agreed. */
export function shownPayments(game: Game): ShownPayment[] {
  if (game.status === 'closed') {
    return game.transfers.map((transfer) => ({ ...transfer, left: leftToPay(transfer) }));
  }
  if (game.status !== 'settling' || booksOf(game).onTable !== 0) return [];
  return proposePayments(game).map((payment) => ({ ...payment, left: payment.amount }));
}
