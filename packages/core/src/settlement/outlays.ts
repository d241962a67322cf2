import type { Game } from '../game/game.ts';
import type { Rules } from '../game/rule.ts';
import { RECORDING } from '../game/status.ts';
import { newEntry } from '../ledger/entry.ts';
import { record, recordGroup } from '../ledger/log.ts';
import type { Amount } from '../money/amount.ts';
import { POINTS } from '../money/currency.ts';
import { type Refusal, refuse } from '../refusal.ts';
import type { Payment } from './transfer.ts';

/** Money that changes what people owe, and never their results. */
export type OutlayAction =
  | { readonly type: 'recordPayments'; readonly payments: readonly Payment[] }
  | {
      readonly type: 'addCost';
      readonly seatId: string;
      readonly amount: Amount;
      readonly sharerIds: readonly string[];
      readonly note: string | null;
    };

function pointsFault({ currency }: Game): Refusal | null {
  return currency === POINTS ? refuse('invalid', 'This game is for points, so nobody pays.') : null;
}

export const outlayRules: Rules<OutlayAction> = {
  recordPayments: {
    by: 'host',
    during: RECORDING,
    apply(game, { payments }, tap) {
      if (payments.length === 0) return refuse('noPlayers', 'Tick at least one player.');
      if (payments.some(({ fromSeatId, toSeatId }) => fromSeatId === toSeatId)) {
        return refuse('invalid', 'Choose two different people.');
      }
      const details = payments.map(({ fromSeatId, toSeatId, amount }) => ({
        kind: 'payment' as const,
        seatId: fromSeatId,
        targetSeatId: toSeatId,
        amount,
      }));
      return pointsFault(game) ?? recordGroup(game, tap, details);
    },
  },
  addCost: {
    by: 'host',
    during: RECORDING,
    apply(game, { seatId, amount, note, ...cost }, tap) {
      const sharerIds = [...new Set(cost.sharerIds)];
      if (sharerIds.length === 0)
        return refuse('noPlayers', 'Tick at least one person to share it.');
      const entry = newEntry(tap, { kind: 'cost', seatId, amount, sharerIds, note });
      return pointsFault(game) ?? record(game, entry);
    },
  },
};
