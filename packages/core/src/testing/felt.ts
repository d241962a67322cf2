import { optionsOf, seatToAct, turnOf } from '@homepoker/holdem';
import { feltOf, stakesAt } from '../index.ts';

export const CHIPS_SETUP = {
  mode: 'chips',
  chipsPerBuyIn: 200,
  holdem: { blinds: { small: 1, big: 2, ante: 0 }, ownPhones: false },
};
export const DEALT_SETUP = { ...CHIPS_SETUP, mode: 'dealt' };

/** The action for a step of a chips game: 'deal', 'fold', 'call', 'allIn', 'takeBack', a raise or winners. */
export function stepAction(game, step, now = 0) {
  const { table } = feltOf(game);
  const turn = turnOf(table);
  if (step === 'deal') return { type: 'dealHand', ...turn, stakes: stakesAt(game, now) };
  if (step === 'takeBack') return { type: 'takeBack', ...turn };
  if (Array.isArray(step)) return { type: 'awardPots', ...turn, potWinners: step };
  const to = step === 'allIn' ? optionsOf(table.hand.betting).raise?.max : step;
  const move = typeof to === 'number' ? { kind: 'raise', to } : { kind: to ?? 'call' };
  return {
    type: 'playMove',
    ...turn,
    seatId: seatToAct(table),
    move,
    price: table.hand?.betting.price,
  };
}
