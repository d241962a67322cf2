import { type Game, seatOfUser } from '../game/game.ts';
import { advance } from '../game/lifecycle.ts';
import { partId, type Rules, type Tap } from '../game/rule.ts';
import { NOT_HOST } from '../game/seating.ts';
import { newEntry } from '../ledger/entry.ts';
import { record } from '../ledger/log.ts';
import { type Amount, ZERO } from '../money/amount.ts';
import { amountFault } from '../money/check.ts';
import { formatMoney } from '../money/format.ts';
import { isRefusal, type Refusal, refuse } from '../refusal.ts';
import { leftToPay, type Transfer } from './transfer.ts';

export type Mark =
  | { readonly type: 'markPaid'; readonly transferId: string; readonly paid: boolean }
  /** The total so far, so that payer and payee noting the same part count it once. */
  | { readonly type: 'markPartPaid'; readonly transferId: string; readonly paidSoFar: Amount };

export type PayingAction = Mark | { readonly type: 'reopen' };

/** How much of a payment of this size the mark says is paid. */
export function paidAfter(mark: Mark, whole: Amount): Amount {
  if (mark.type === 'markPartPaid') return mark.paidSoFar;
  return mark.paid ? whole : ZERO;
}

function applyMark(game: Game, mark: Mark, tap: Tap): Game | Refusal {
  const target = game.transfers.find(({ id }) => id === mark.transferId);
  if (!target) return refuse('notFound', 'That payment is no longer in this game.');
  const mySeatId = seatOfUser(game, tap.userId)?.id;
  const isMine = target.fromSeatId === mySeatId || target.toSeatId === mySeatId;
  if (!isMine && tap.userId !== game.hostId) return NOT_HOST;

  const paidSoFar = paidAfter(mark, target.amount);
  if (paidSoFar === target.paidSoFar) return game;
  if (paidSoFar > target.amount) {
    const left = formatMoney(leftToPay(target), game.currency, tap.locale);
    return refuse('paymentTooLarge', `Only ${left} is left to pay.`);
  }
  const fault = mark.type === 'markPartPaid' && amountFault(paidSoFar, game.currency);
  if (fault) return fault;
  const marked = { ...target, paidSoFar, paidAt: paidSoFar === target.amount ? tap.at : null };
  return { ...game, transfers: game.transfers.map((other) => (other === target ? marked : other)) };
}

/** What was paid moves into the log, so that only the difference is proposed. */
function reopen(game: Game, tap: Tap): Game | Refusal {
  if (game.status === 'settling') return game;
  // New ids, so that a mark still on its way cannot land on a different amount.
  const renamed = game.transfers.map((old, index) => ({ ...old, id: partId(tap, index) }));
  const transfers = renamed
    .filter(({ manual, paidAt }) => manual && paidAt === null)
    .map((open): Transfer => ({ ...open, amount: leftToPay(open), paidSoFar: ZERO }));
  const reopened = advance(game, 'reopen', { transfers });
  if (isRefusal(reopened)) return reopened;
  const payments = renamed
    .filter(({ paidSoFar }) => paidSoFar > 0)
    .map(({ id, fromSeatId: seatId, toSeatId: targetSeatId, paidSoFar: amount }) =>
      newEntry(tap, { id, kind: 'payment', seatId, targetSeatId, amount }),
    );
  const seatId = seatOfUser(game, tap.userId)?.id ?? tap.userId;
  return record(reopened, ...payments, newEntry(tap, { kind: 'reopen', seatId, amount: ZERO }));
}

export const payingRules: Rules<PayingAction> = {
  markPaid: { by: 'anyone', during: ['closed'], apply: applyMark },
  markPartPaid: { by: 'anyone', during: ['closed'], apply: applyMark },
  reopen: { by: 'host', apply: (game, _, tap) => reopen(game, tap) },
};
