import { type Game, seatOfUser } from '../game/game.ts';
import { advance } from '../game/lifecycle.ts';
import { partId, type Rules, type Tap } from '../game/rule.ts';
import { NOT_HOST } from '../game/seating.ts';
import { newEntry } from '../ledger/entry.ts';
import { record } from '../ledger/log.ts';
import { type Amount, smaller, ZERO } from '../money/amount.ts';
import { amountFault } from '../money/check.ts';
import { formatMoney } from '../money/format.ts';
import { isRefusal, type Refusal, refuse } from '../refusal.ts';
import { leftToPay, type Transfer } from './transfer.ts';

export type Mark =
  | {
      readonly type: 'markPaid';
      readonly transferId: string;
      readonly paid: boolean;
      /** For an undo: the part that was paid before, and stays paid. */
      readonly backTo?: Amount;
    }
  /** The total so far, so that payer and payee noting the same part count it once. */
  | { readonly type: 'markPartPaid'; readonly transferId: string; readonly paidSoFar: Amount };

export type PayingAction = Mark | { readonly type: 'reopen' };

export function isMark(action: { readonly type: string }): action is Mark {
  return action.type === 'markPaid' || action.type === 'markPartPaid';
}

/** How much is paid once the mark is applied. A part never lowers it, since it may sync late. */
export function paidAfter(
  mark: Mark,
  { amount, paidSoFar }: Pick<Transfer, 'amount' | 'paidSoFar'>,
): Amount {
  if (mark.type === 'markPartPaid') return mark.paidSoFar > paidSoFar ? mark.paidSoFar : paidSoFar;
  return mark.paid ? amount : smaller(mark.backTo ?? ZERO, paidSoFar);
}

/** A part is typed, so it is checked as any amount is. */
function partFault(mark: Mark, currency: string): Refusal | null {
  const part = mark.type === 'markPartPaid' ? mark.paidSoFar : mark.backTo;
  return part === undefined ? null : amountFault(part, currency);
}

const NOT_ENDED = refuse(
  'wrongStatus',
  'Who pays whom is not final. Mark it again once the game has ended.',
);
const REPLACED = refuse(
  'notFound',
  'That payment is no longer in this game, which may have been reopened. Mark it again if it is still open.',
);

function applyMark(game: Game, mark: Mark, tap: Tap): Game | Refusal {
  if (game.status !== 'closed') return NOT_ENDED;
  const target = game.transfers.find(({ id }) => id === mark.transferId);
  if (!target) return REPLACED;
  const mySeatId = seatOfUser(game, tap.userId)?.id;
  const isMine = target.fromSeatId === mySeatId || target.toSeatId === mySeatId;
  if (!isMine && tap.userId !== game.hostId) return NOT_HOST;

  const fault = partFault(mark, game.currency);
  if (fault) return fault;
  const paidSoFar = paidAfter(mark, target);
  if (paidSoFar === target.paidSoFar) return game;
  if (paidSoFar > target.amount) {
    const left = formatMoney(leftToPay(target), game.currency, tap.locale);
    return refuse('paymentTooLarge', `Only ${left} is left to pay.`);
  }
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
  markPaid: { by: 'anyone', apply: applyMark },
  markPartPaid: { by: 'anyone', apply: applyMark },
  reopen: { by: 'host', apply: (game, _, tap) => reopen(game, tap) },
};
