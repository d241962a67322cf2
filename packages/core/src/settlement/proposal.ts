import type { Game } from '../game/game.ts';
import { booksOf } from '../ledger/books.ts';
import { type Amount, minus, negate, plus, smaller, ZERO } from '../money/amount.ts';
import { balancesOf } from './balances.ts';
import { bankerOf, bankerPayments } from './banker.ts';
import { fewestPayments } from './fewest.ts';
import { standardPayments } from './standard.ts';
import type { Balances, Payment, Plan } from './transfer.ts';

export interface ProposedPayment extends Payment {
  /** The transfer's id, if the host set this payment. */
  readonly manualId: string | null;
  /** A later correction left these two less to settle than this. */
  readonly tooLarge: boolean;
}

function settleable(balances: Balances, fromSeatId: string, toSeatId: string): Amount {
  const most = smaller(negate(balances.get(fromSeatId) ?? ZERO), balances.get(toSeatId) ?? ZERO);
  return most > 0 ? most : ZERO;
}

interface HostsPayments {
  readonly payments: readonly ProposedPayment[];
  readonly remaining: Balances;
}

function bookHostsPayments(game: Game, exceptId: string | null): HostsPayments {
  const remaining = new Map(balancesOf(game));
  const payments = game.transfers
    .filter(({ id }) => id !== exceptId)
    .map(({ id, fromSeatId, toSeatId, amount }) => {
      const tooLarge = amount > settleable(remaining, fromSeatId, toSeatId);
      if (!tooLarge) {
        remaining.set(fromSeatId, plus(remaining.get(fromSeatId) ?? ZERO, amount));
        remaining.set(toSeatId, minus(remaining.get(toSeatId) ?? ZERO, amount));
      }
      return { fromSeatId, toSeatId, amount, manualId: id, tooLarge };
    });
  return { payments, remaining };
}

/** The most that one can pay the other, beside the host's other payments. */
export function mostPayable(
  game: Game,
  { fromSeatId, toSeatId }: Omit<Payment, 'amount'>,
  exceptId: string | null,
): Amount {
  return settleable(bookHostsPayments(game, exceptId).remaining, fromSeatId, toSeatId);
}

const PLANNERS: Record<Plan, (balances: Balances, bankerSeatId: string) => Payment[]> = {
  standard: standardPayments,
  fewest: fewestPayments,
  banker: bankerPayments,
};

/** The host's own payments, then the rest worked out around them once the books balance. */
export function proposePayments(game: Game, plan: Plan = game.plan): ProposedPayment[] {
  const { payments, remaining } = bookHostsPayments(game, null);
  const rest = booksOf(game).onTable === 0 ? PLANNERS[plan](remaining, bankerOf(game)) : [];
  return [...payments, ...rest.map((payment) => ({ ...payment, manualId: null, tooLarge: false }))];
}
