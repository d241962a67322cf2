import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dealCards, winnersOf } from '../cards/index.ts';
import {
  addChips,
  arrange,
  awardHand,
  chipsBehind,
  dealHand,
  isIllegal,
  playMove,
  potTotal,
  runningHand,
  seatToAct,
  setSittingOut,
  standUp,
  takeBack,
  total,
} from '../index.ts';
import {
  drawing,
  FOLD,
  legal,
  moveBy,
  SEED,
  someNumbers,
  someStacks,
  someStakes,
  tableWith,
} from '../testing/index.ts';

const CASH = {
  stakes: { small: 5, big: 10, ante: 0, bigBlindAnte: false },
  dealsInEveryone: false,
};

/** Deals a hand that everyone folds. */
function folded(table, rules = CASH) {
  let next = legal(dealHand(table, rules));
  while (runningHand(next)) next = legal(playMove(next, seatToAct(next), FOLD));
  return next;
}

/** "B5 C10 A": the players from the button's left, with their blinds. */
const lineup = ({ hand }) =>
  hand.seatIds.map((id, player) => id + (hand.betting.setup.blinds[player] || '')).join(' ');

describe('the button and blinds', () => {
  const first = folded(tableWith(500, 500, 500, 500));

  test('move one seat a hand', () => {
    expect([first, folded(first)].map(lineup)).toEqual(['B5 C10 D A', 'C5 D10 A B']);
  });

  test('the small blind is dead when the last big blind has gone', () => {
    const second = folded(legal(standUp(first, 'C')));
    expect([second, folded(second)].map(lineup)).toEqual(['D10 A B', 'D5 A10 B']);
  });

  test('going heads-up, nobody has the big blind twice and the button posts the small', () => {
    expect(lineup(folded(legal(standUp(legal(standUp(first, 'A')), 'D'))))).toBe('B10 C5');
  });

  test('a third player joins without anyone repeating the big blind', () => {
    const headsUp = folded(tableWith(500, 500));
    expect(lineup(headsUp)).toBe('B10 A5');
    expect(lineup(folded(legal(addChips(headsUp, 'C', 500))))).toBe('B5 C10 A');
  });

  test('a player who sits out through the big blind posts one on return', () => {
    const missed = folded(setSittingOut(first, 'D', true));
    const back = folded(setSittingOut(missed, 'D', false));
    expect([missed, back, folded(back)].map(lineup)).toEqual([
      'C5 A10 B',
      'A5 B10 C D10',
      'B5 C10 D A',
    ]);
  });

  test('in a tournament, a player who sits out still pays', () => {
    const next = folded(setSittingOut(first, 'D', true), { ...CASH, dealsInEveryone: true });
    expect(lineup(next)).toBe('C5 D10 A B');
  });

  test('follow the players when the seats are rearranged', () => {
    expect(lineup(folded(legal(arrange(first, ['C', 'A', 'D', 'B']))))).toBe('C5 A10 D B');
  });
});

describe('seats', () => {
  test('there are nine', () => {
    const full = tableWith(...Array(9).fill(100));
    expect(addChips(full, 'J', 100).message).toBe('A table seats at most 9 players.');
  });

  test('chips added during a hand wait for the next, and those in it cannot be taken', () => {
    const table = legal(addChips(legal(dealHand(tableWith(100, 100), CASH)), 'A', 50));
    expect(table.hand.betting.players[1].stack).toBe(95);
    expect(chipsBehind(table, 'A')).toBe(145);
    expect(addChips(table, 'A', -51).message).toBe('Wait until this hand is over.');
    expect(standUp(table, 'A').message).toBe('Wait until this hand is over.');
  });

  test('a hand cannot be taken back once its winnings have left', () => {
    const table = legal(standUp(folded(tableWith(100, 100)), 'B'));
    expect(takeBack(table).message).toBe('Chips from this hand have since left the table.');
  });
});

test('over many hands chips are conserved, and every step can be taken back', async () => {
  await fc.assert(
    fc.property(someStacks, someStakes, someNumbers, (stacks, stakes, numbers) => {
      const draw = drawing(numbers);
      let table = tableWith(...stacks);
      for (let step = 0; step < 80; step += 1) {
        const hand = runningHand(table)?.betting;
        const next = !hand
          ? dealHand(table, { stakes, dealsInEveryone: false })
          : hand.toAct === null
            ? legal(awardHand(table, winnersOf(hand, dealCards(hand.players.length, draw))))
            : legal(playMove(table, seatToAct(table), moveBy(draw(1000), hand)));
        if (isIllegal(next)) {
          expect(table.seats.filter(({ stack }) => stack > 0)).toHaveLength(1);
          break;
        }
        const behind = next.seats.map(({ id }) => chipsBehind(next, id));
        const inPot = runningHand(next) ? potTotal(next.hand.betting) : 0;
        expect(total(behind) + inPot).toBe(total(stacks));
        expect(Math.min(...behind)).toBeGreaterThanOrEqual(0);
        expect({ ...legal(takeBack(next)), previous: null }).toEqual({ ...table, previous: null });
        table = next;
      }
    }),
    { seed: SEED, numRuns: 100 },
  );
});
