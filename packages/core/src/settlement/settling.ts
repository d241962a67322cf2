import type { Game } from '../game/game.ts';
import { advance } from '../game/lifecycle.ts';
import { partId, type Rules, type Tap } from '../game/rule.ts';
import { UNFINISHED } from '../game/status.ts';
import { booksOf } from '../ledger/books.ts';
import { type Amount, magnitude, ZERO } from '../money/amount.ts';
import { positiveAmountFault } from '../money/check.ts';
import { smallestUnit } from '../money/currency.ts';
import { formatMoney } from '../money/format.ts';
import { type Refusal, refuse } from '../refusal.ts';
import { mostPayable, proposePayments } from './proposal.ts';
import type { Payment, PlanSetup, Transfer } from './transfer.ts';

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
  | (PlanSetup & { readonly type: 'setPlan' })
  | EndGame;

const UNPAID = { paidSoFar: ZERO, paidAt: null };

function resultsOf(game: Game): EndGame['results'] {
  return booksOf(game).players.map(({ seat, result }) => ({ seatId: seat.id, result }));
}

export function endGameAsShown(game: Game): EndGame {
  const payments: readonly Payment[] =
    game.status === 'closed' ? game.transfers : proposePayments(game);
  return {
    type: 'endGame',
    results: resultsOf(game),
    payments: payments.map(({ fromSeatId, toSeatId, amount }) => ({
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
  if (game.type === 'diwali') return refuse('booksOff', `The box still holds ${amount}.`);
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
  const transfer = { id: tap.id, fromSeatId, toSeatId, amount, manual: true, ...UNPAID };
  const others = game.transfers.filter(({ id }) => id !== replacesId);
  return (
    positiveAmountFault(amount, game.currency) ?? { ...game, transfers: [...others, transfer] }
  );
}

function paymentKey({ fromSeatId, toSeatId, amount }: Payment): string {
  return `${fromSeatId}>${toSeatId}:${amount}`;
}

function resultsKey(results: EndGame['results']): string {
  return results
    .map(({ seatId, result }) => `${seatId}:${result}`)
    .sort()
    .join();
}

/**
 * Whether each person pays and receives in all what the proposal has them do. The host's copy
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
  // Each person pays and receives the same in the fewest payments, so that search is not repeated.
  const proposed = proposePayments(game, game.plan === 'fewest' ? 'standard' : game.plan);
  if (proposed.some((payment) => payment.tooLarge)) {
    return refuse('paymentTooLarge', 'A payment you set is now too large. Change or remove it.');
  }
  const keepsHostsPayments = game.transfers.every((transfer, index) => {
    const shown = seen.payments[index];
    return shown !== undefined && paymentKey(shown) === paymentKey(transfer);
  });
  const isCurrent =
    resultsKey(seen.results) === resultsKey(resultsOf(game)) &&
    keepsHostsPayments &&
    seen.payments.every(
      ({ fromSeatId, toSeatId, amount }) =>
        fromSeatId !== toSeatId && amount > 0 && amount % smallestUnit(game.currency) === 0,
    ) &&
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
        ...UNPAID,
      },
  );
  return advance(game, 'end', { transfers });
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
  setPlan: {
    by: 'host',
    during: UNFINISHED,
    apply: (game, { plan, bankerSeatId }) => ({ ...game, plan, bankerSeatId }),
  },
  endGame: { by: 'host', during: ['settling'], apply: endGame },
};
