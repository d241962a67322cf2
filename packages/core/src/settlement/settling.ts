import { type Game, seatOfUser } from '../game/game.ts';
import { advance } from '../game/lifecycle.ts';
import { partId, type Rules, type Tap } from '../game/rule.ts';
import { NOT_HOST } from '../game/seating.ts';
import { booksOf } from '../ledger/books.ts';
import { type Amount, magnitude } from '../money/amount.ts';
import { positiveAmountFault } from '../money/check.ts';
import { smallestUnit } from '../money/currency.ts';
import { formatMoney } from '../money/format.ts';
import { type Refusal, refuse } from '../refusal.ts';
import { mostPayable, proposePayments } from './proposal.ts';
import type { Payment, Transfer } from './transfer.ts';

interface SetPayment extends Payment {
  readonly type: 'setPayment';
  /** The host's earlier payment that this one changes. */
  readonly replacesId: string | null;
}

/** Names what the host saw, so that a game never closes on other figures. */
export interface EndGame {
  readonly type: 'endGame';
  readonly results: readonly { readonly seatId: string; readonly result: Amount }[];
  readonly payments: readonly Payment[];
}

export type SettlingAction =
  | SetPayment
  | { readonly type: 'clearPayment'; readonly transferId: string }
  | EndGame
  | { readonly type: 'markPaid'; readonly transferId: string; readonly paid: boolean };

export function endGameAsShown(game: Game): EndGame {
  return {
    type: 'endGame',
    results: booksOf(game).players.map(({ seat, result }) => ({ seatId: seat.id, result })),
    payments: proposePayments(game).map(({ fromSeatId, toSeatId, amount }) => ({
      fromSeatId,
      toSeatId,
      amount,
    })),
  };
}

export function discrepancyFault(game: Game, locale: string): Refusal | null {
  const { onTable } = booksOf(game);
  if (onTable === 0) return null;
  const amount = formatMoney(magnitude(onTable), game.currency, locale);
  return refuse(
    'booksOff',
    `Cash-outs are ${amount} ${onTable < 0 ? 'more' : 'less'} than the pot.`,
  );
}

function setPayment(game: Game, action: SetPayment, tap: Tap): Game | Refusal {
  const { fromSeatId, toSeatId, amount, replacesId } = action;
  const most = mostPayable(game, action, replacesId);
  if (most === 0) return refuse('paymentTooLarge', 'These two have nothing left to settle.');
  if (amount > most) {
    const limit = formatMoney(most, game.currency, tap.locale);
    return refuse('paymentTooLarge', `The most this payment can be is ${limit}.`);
  }
  const transfer = { id: tap.id, fromSeatId, toSeatId, amount, manual: true, paidAt: null };
  const others = game.transfers.filter(({ id }) => id !== replacesId);
  return (
    positiveAmountFault(amount, game.currency) ?? { ...game, transfers: [...others, transfer] }
  );
}

function paymentKey({ fromSeatId, toSeatId, amount }: Payment): string {
  return `${fromSeatId}>${toSeatId}:${amount}`;
}

function resultsKey({ results }: EndGame): string {
  return results
    .map(({ seatId, result }) => `${seatId}:${result}`)
    .sort()
    .join();
}

/**
 * Whether the payments bring every balance to 0, each from a loser to a winner. The host's copy
 * may order seats differently from the server's, so its ties can fall another way.
 */
function settleTheSame(seen: readonly Payment[], proposed: readonly Payment[]): boolean {
  const moved = new Map<string, number>();
  const book = (payments: readonly Payment[], sign: 1 | -1): void => {
    for (const { fromSeatId, toSeatId, amount } of payments) {
      for (const side of [`from ${fromSeatId}`, `to ${toSeatId}`]) {
        moved.set(side, (moved.get(side) ?? 0) + sign * amount);
      }
    }
  };
  book(seen, 1);
  book(proposed, -1);
  return [...moved.values()].every((difference) => difference === 0);
}

function endGame(game: Game, seen: EndGame, tap: Tap): Game | Refusal {
  const discrepancy = discrepancyFault(game, tap.locale);
  if (discrepancy) return discrepancy;
  const proposed = proposePayments(game);
  if (proposed.some((payment) => payment.tooLarge)) {
    return refuse('paymentTooLarge', 'A payment you set is now too large. Change or remove it.');
  }
  const keepsHostsPayments = game.transfers.every((transfer, index) => {
    const shown = seen.payments[index];
    return shown !== undefined && paymentKey(shown) === paymentKey(transfer);
  });
  const isCurrent =
    resultsKey(seen) === resultsKey(endGameAsShown(game)) &&
    keepsHostsPayments &&
    seen.payments.every(({ amount }) => amount > 0 && amount % smallestUnit(game.currency) === 0) &&
    settleTheSame(seen.payments, proposed);
  if (!isCurrent) {
    return refuse('outOfDate', 'The figures changed on another device. Check them and end again.');
  }
  const transfers = seen.payments.map(
    ({ fromSeatId, toSeatId, amount }, index): Transfer =>
      game.transfers[index] ?? {
        id: partId(tap, index),
        fromSeatId,
        toSeatId,
        amount,
        manual: false,
        paidAt: null,
      },
  );
  return advance(game, 'end', { transfers });
}

function markPaid(game: Game, transferId: string, paid: boolean, tap: Tap): Game | Refusal {
  const target = game.transfers.find(({ id }) => id === transferId);
  if (!target) return refuse('notFound', 'That payment is not in this game.');
  const mySeatId = seatOfUser(game, tap.userId)?.id;
  const isMine = target.fromSeatId === mySeatId || target.toSeatId === mySeatId;
  if (!isMine && tap.userId !== game.hostId) {
    return NOT_HOST;
  }
  if (paid === (target.paidAt !== null)) return game;
  const marked = { ...target, paidAt: paid ? tap.at : null };
  return { ...game, transfers: game.transfers.map((other) => (other === target ? marked : other)) };
}

export const settlingRules: Rules<SettlingAction> = {
  setPayment: { by: 'host', during: ['settling'], apply: setPayment },
  clearPayment: {
    by: 'host',
    during: ['settling'],
    apply: (game, { transferId }) => ({
      ...game,
      transfers: game.transfers.filter(({ id }) => id !== transferId),
    }),
  },
  endGame: { by: 'host', during: ['settling'], apply: endGame },
  markPaid: {
    by: 'anyone',
    during: ['closed'],
    apply: (game, { transferId, paid }, tap) => markPaid(game, transferId, paid, tap),
  },
};
