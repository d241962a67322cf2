import type { Game, Seat } from '../game/game.ts';
import type { Rules } from '../game/rule.ts';
import { RECORDING } from '../game/status.ts';
import { type Amount, times } from '../money/amount.ts';
import { formatMoney } from '../money/format.ts';
import { refuse } from '../refusal.ts';
import { booksOf } from './books.ts';
import { isUndone, newEntry, REBUY_MULTIPLIERS } from './entry.ts';
import { record } from './log.ts';

export type BoxAction =
  | { readonly type: 'boxIn'; readonly seatId: string; readonly amount: Amount }
  | { readonly type: 'boxOut'; readonly seatId: string; readonly amount: Amount }
  | { readonly type: 'setBox'; readonly box: Game['box'] };

/** Multiples of the buy-in or, with none, the first few amounts put in. They do not move about. */
export function quickAmounts({ buyIn, entries }: Game): Amount[] {
  if (buyIn > 0) return REBUY_MULTIPLIERS.map((multiplier) => times(buyIn, multiplier));
  const putIns = entries.filter((entry) => entry.kind === 'boxIn' && !isUndone(entry));
  return [...new Set(putIns.map(({ amount }) => amount))].slice(0, REBUY_MULTIPLIERS.length);
}

/** Money in or out shows that someone came, whatever a tick that synced late says. */
export function seatsAttending(game: Game): Seat[] {
  const withMoney = new Set(booksOf(game).players.map(({ seat }) => seat));
  return game.seats.filter((seat) => seat.rsvp === 'yes' || withMoney.has(seat));
}

/** Who has a row in the live game. In Diwali, that includes those yet to put anything in. */
export function seatsInPlay(game: Game): string[] {
  const seats =
    game.type === 'diwali' ? seatsAttending(game) : booksOf(game).players.map(({ seat }) => seat);
  return seats.map(({ id }) => id);
}

const hostInDiwali = { by: 'host', during: RECORDING, types: ['diwali'] } as const;

export const boxRules: Rules<BoxAction> = {
  boxIn: {
    ...hostInDiwali,
    apply: (game, { seatId, amount }, tap) =>
      record(game, newEntry(tap, { seatId, amount, kind: 'boxIn' })),
  },
  boxOut: {
    ...hostInDiwali,
    apply(game, { seatId, amount }, tap) {
      const held = booksOf(game).onTable;
      if (amount <= held) return record(game, newEntry(tap, { seatId, amount, kind: 'boxOut' }));
      const figure = formatMoney(held, game.currency, tap.locale);
      return refuse('boxShort', held === 0 ? 'The box is empty.' : `The box holds only ${figure}.`);
    },
  },
  setBox: {
    ...hostInDiwali,
    apply: (game, { box }) => (game.box === box ? game : { ...game, box }),
  },
};
