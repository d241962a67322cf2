import { chipsBehind, potsOf, potTotal, runningHand, seatToAct, total } from '@homepoker/holdem';
import { drawing, moveBy, someNumbers } from '@homepoker/holdem/testing';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { booksOf, chipsOf, feltOf, isUndone, standingsOf, toAmount } from '../index.ts';
import { CHIPS_SETUP, DEALT_SETUP, stepAction } from '../testing/felt.ts';
import { guest, member, Night, SEED, units } from '../testing/index.ts';
import { bustOut, tournamentSetup } from '../testing/tournament.ts';

const SOON = { afterMs: 1 };
const attempt = (night, step, options) =>
  night.try(stepAction(night.game, step, night.nowMs), { ...SOON, ...options });
function play(night, ...steps) {
  for (const step of steps) night.do(stepAction(night.game, step, night.nowMs), SOON);
}

const tableOf = (night) => feltOf(night.game).table;
const stacks = (night) =>
  Object.fromEntries(tableOf(night).seats.map(({ id }) => [id, chipsBehind(tableOf(night), id)]));
const results = (night) => booksOf(night.game).players.map(({ result }) => result / 100);
const undo = (entryId) => ({ type: 'undo', entryId });

/** Any legal next step of play. */
function playOn(night, draw) {
  const hand = runningHand(tableOf(night));
  if (!hand) return attempt(night, 'deal');
  if (seatToAct(tableOf(night))) {
    const { kind, to } = moveBy(draw(1000), hand.betting);
    return attempt(night, to ?? kind);
  }
  const winnerOf = ({ players }) => [hand.seatIds[players[draw(players.length)]]];
  return attempt(night, potsOf(hand.betting).map(winnerOf));
}

describe('a cash game', () => {
  const started = (setup) => Night.started('ABC', { ...CHIPS_SETUP, ...setup });

  test('buy-ins become stacks, and stacks become cash-outs', () => {
    const night = started();
    play(night, 'deal', 50, 'call', 'fold', ...Array(6).fill('call'), [['B']]);
    expect(stacks(night)).toEqual({ A: 150, B: 252, C: 198 });
    night.do({ type: 'cashOutStack', seatId: 'C' });
    expect(stacks(night)).toEqual({ A: 150, B: 252 });
    night.do({ type: 'settle' });
    expect(results(night)).toEqual([-5, 5.2, -0.2]);
    night.end();
  });

  test('the last stacks share what is left, so the books balance when chips do not divide', () => {
    const night = started({ chipsPerBuyIn: 300 });
    play(night, 'deal', 'fold', 'fold');
    night.do({ type: 'buyIn', seatId: 'A', amount: units(0.1) });
    night.do({ type: 'settle' });
    expect(booksOf(night.game).onTable).toBe(0);
    expect(results(night)).toEqual([0.02, -0.08, 0.06]);
  });

  test('Keep playing, or undoing the cash-outs, gives the stacks back', () => {
    const night = started();
    play(night, 'deal', 'fold', 'fold');
    const before = tableOf(night);
    night.do({ type: 'settle' });
    expect(night.try({ type: 'rebuy', seatId: 'A', multiplier: 1 }).message).toMatch(
      /Keep playing/,
    );
    night.do({ type: 'keepPlaying' });
    expect(tableOf(night)).toEqual(before);
    night.do({ type: 'settle' });
    night.do(undo(night.game.entries.at(-1).id));
    expect([night.game.status, tableOf(night)]).toEqual(['live', before]);
  });

  test('a buy-in during a hand waits for the next; one whose chips have gone cannot be undone', () => {
    const night = started();
    play(night, 'deal');
    const rebuy = night.do({ type: 'rebuy', seatId: 'A', multiplier: 1 });
    expect(attempt(night, 201).message).toBe('The largest raise is to 200.');
    expect(night.try(undo(night.game.entries[1].id)).message).toBe('Wait until this hand is over.');
    expect(night.try({ type: 'settle' }).message).toBe('Wait until this hand is over.');
    play(night, 200, 'call', 'fold', [['B']], 'deal', 'fold', 'fold', 'deal', 'fold', 'fold');
    expect(stacks(night).A).toBe(200);
    play(night, 'deal', 'call', 'fold', 20, 'fold');
    expect(night.try(undo(rebuy)).message).toBe('Those chips are no longer in the player’s stack.');
  });

  test('the host takes back an award, a move and a deal, but not twice by one tap', () => {
    const night = started();
    play(night, 'deal', 'allIn', 'call', 'fold', [['A']], 'deal');
    const takeBack = stepAction(night.game, 'takeBack');
    night.do(takeBack);
    expect(night.try(takeBack).code).toBe('outOfDate');
    play(night, 'takeBack', [['B']]);
    expect(stacks(night)).toEqual({ A: 0, B: 402, C: 198 });
    play(night, 'takeBack', 'takeBack');
    expect(seatToAct(tableOf(night))).toBe('C');
  });

  test('players act only for themselves, and only if the host allows it', () => {
    const night = started();
    play(night, 'deal', 'call');
    expect(attempt(night, 'call', { by: 'B' }).code).toBe('notHost');
    night.do({ type: 'setHoldem', holdem: { ...CHIPS_SETUP.holdem, ownPhones: true } });
    expect(attempt(night, 'call', { by: 'C' }).code).toBe('notHost');
    expect(attempt(night, 'call', { by: 'B' })).toBeNull();
    expect(attempt(night, 'takeBack', { by: 'B' }).code).toBe('notHost');
  });

  test('a late call is not made at a bet that its player never saw', () => {
    const night = started({ holdem: { ...CHIPS_SETUP.holdem, ownPhones: true } });
    play(night, 'deal', 6);
    const callOfSix = stepAction(night.game, 'call');
    play(night, 'takeBack', 160);
    expect(night.try(callOfSix, { by: 'B' }).message).toMatch(/bet has changed/);
    expect(stacks(night).B).toBe(199);
  });

  test('refuses what the table does itself, a tenth seat, and a dealt game’s guests and moves', () => {
    const night = started();
    const cashOut = { type: 'cashOut', seatId: 'A', amount: units(20), playsOn: false };
    expect(night.try(cashOut).message).toMatch(/stacks become the cash-outs/);
    expect(night.try({ type: 'setChips', chipsPerBuyIn: 5, chipSet: [] }).message).toMatch(/fixed/);
    const players = 'DEFGHIJ'.split('').map(guest);
    expect(night.try({ type: 'addPlayers', players }).message).toMatch(/at most 9 players/);

    const dealt = started(DEALT_SETUP);
    expect(dealt.try({ type: 'addPlayers', players: [guest('D')] }).message).toMatch(/an account/);
    expect(attempt(dealt, 'deal').code).toBe('notAllowed');
    expect(() => new Night({ ...CHIPS_SETUP, type: 'diwali', chipsPerBuyIn: null })).toThrow(
      /ledger only/,
    );
  });

  test('whatever the host does, every chip is accounted for and the books balance', async () => {
    await fc.assert(
      fc.property(someNumbers, fc.integer({ min: 20, max: 999 }), (numbers, chipsPerBuyIn) => {
        const draw = drawing([...numbers, 1]);
        const night = started({ chipsPerBuyIn });
        const step = () => playOn(night, draw);
        for (let count = 0; count < 80; count += 1) {
          const seatId = 'ABC'[draw(3)];
          const others = [
            { type: 'buyIn', seatId, amount: toAmount(500 + draw(2000)) },
            { type: 'cashOutStack', seatId },
            undo(night.game.entries[draw(night.game.entries.length)].id),
            stepAction(night.game, 'takeBack'),
          ];
          const other = others[draw(12)];
          if (other) night.try(other);
          else step();
        }
        while (runningHand(tableOf(night))) expect(step()).toBeNull();
        night.do({ type: 'settle' });
        expect(Object.values(stacks(night)).filter(Boolean)).toEqual([]);
        const live = night.game.entries.filter((entry) => !isUndone(entry));
        expect(total(live.map((entry) => chipsOf(night.game, entry)))).toBe(0);
        expect(booksOf(night.game).onTable).toBe(0);
      }),
      { seed: SEED, numRuns: 150 },
    );
  });
});

describe('a tournament', () => {
  const started = (changes) =>
    Night.started('ABC', {
      ...tournamentSetup({ bounty: units(5), ...changes }),
      mode: 'chips',
      holdem: { blinds: null, ownPhones: false },
    });
  const places = (night) => [...standingsOf(night.game).players.values()].map(({ place }) => place);

  test('records its own bust-outs and bounties, and a take-back undoes them', () => {
    const night = started();
    expect(night.try(bustOut('B', 'A')).message).toMatch(/follow from the hands/);
    play(night, 'deal', 'allIn', 'call', 'fold', [['A']]);
    expect(places(night)).toEqual([null, 3, null]);
    expect(night.try(undo(night.game.entries.at(-1).id)).code).toBe('undoBlocked');
    play(night, 'takeBack', [['B']], 'deal', 'allIn', 'call', [['C']], 'deal', 'allIn', 'call', [
      ['C'],
    ]);
    expect(places(night)).toEqual([3, 2, 1]);
    night.do({ type: 'settle' });
    expect(results(night)).toEqual([-20, -1.5, 21.5]);
    night.end();
  });

  test('out on one hand, the larger stack places higher, and each bounty goes with its pot', () => {
    const night = started();
    play(night, 'deal', 'fold', 'fold', 'deal', 'allIn', 'allIn', 'call', [['C'], ['C']]);
    expect(places(night)).toEqual([2, 3, 1]);
    expect(standingsOf(night.game).players.get('C').knockouts).toBe(2);
  });

  test('after a deal, Keep playing starts no hand and no clock until the deal is undone', () => {
    const night = started();
    const shares = ['A', 'B', 'C'].map((seatId) => ({ seatId, amount: units(15) }));
    const deal = night.do({ type: 'deal', shares });
    night.do({ type: 'keepPlaying' });
    expect(attempt(night, 'deal')?.message).toBe('Undo the deal first.');
    expect(night.try({ type: 'resumeClock' })?.message).toBe('Undo the deal first.');
    night.do(undo(`${deal}.0`));
    night.do({ type: 'resumeClock' });
    expect(attempt(night, 'deal')).toBeNull();
  });

  test('new blinds apply from the next hand', () => {
    const night = started();
    play(night, 'deal');
    night.nowMs += 16 * 60_000;
    expect(attempt(night, 200)).toBeNull();
    play(night, 'fold', 'fold', 'deal');
    expect(tableOf(night).hand.betting.setup.blinds).toEqual([100, 200, 0]);
  });

  test('a re-entry gets a new stack, and must be undone before its hand is taken back', () => {
    const night = started({ reentryAllowed: true });
    play(night, 'deal', 'allIn', 'call', 'fold', [['A']]);
    night.do({ type: 'reenter', seatId: 'B' });
    night.do({ type: 'addPlayers', players: [member('D')] });
    expect(stacks(night)).toEqual({ A: 20_100, B: 10_000, C: 9_900, D: 10_000 });
    expect(attempt(night, 'takeBack').message).toMatch(/later re-entry first/);
  });

  test('while rebuys are open, a player with no chips has until the next deal', () => {
    const night = started({ rebuy: { price: units(10), chips: 5_000 } });
    play(night, 'deal', 'allIn', 'call', 'call', [['A']]);
    night.do({ type: 'topUp', seatId: 'B', kind: 'rebuy' });
    play(night, 'deal');
    expect(places(night)).toEqual([null, null, 3]);
    expect(tableOf(night).hand.betting.setup.stacks.toSorted()).toEqual([30_000, 5_000]);
  });

  test('whatever the host does, the table holds the chips in play and plays on to a winner', async () => {
    await fc.assert(
      fc.property(someNumbers, fc.boolean(), (numbers, hasRebuys) => {
        const draw = drawing([...numbers, 1]);
        const topUp = { price: units(10), chips: 150 };
        const rules = { bounty: units(5), reentryAllowed: true, startingStack: 300, addOn: topUp };
        const night = Night.started('ABCD', {
          ...tournamentSetup({ ...rules, rebuy: hasRebuys ? topUp : null }),
          mode: 'chips',
          holdem: { blinds: null, ownPhones: false },
        });
        const playsOn = () => runningHand(tableOf(night)) || !standingsOf(night.game).isOver;
        for (let count = 0; count < 80; count += 1) {
          const seatId = 'ABCDE'[draw(5)];
          const others = [
            { type: 'topUp', seatId, kind: ['rebuy', 'addon'][draw(2)] },
            { type: 'reenter', seatId },
            { type: 'addPlayers', players: [guest('E')] },
            { type: 'closeEntry', closed: draw(3) === 0 },
            undo(night.game.entries[draw(night.game.entries.length)].id),
            undo(night.game.entries.at(-1).id),
            stepAction(night.game, 'takeBack'),
            stepAction(night.game, 'takeBack'),
          ];
          const other = others[draw(24)];
          if (other) night.try(other);
          else if (playsOn()) expect(playOn(night, draw)).toBeNull();

          const hand = runningHand(tableOf(night));
          const inPot = hand ? potTotal(hand.betting) : 0;
          const { chipsInPlay, stillIn } = standingsOf(night.game);
          expect(total(stillIn.map((id) => stacks(night)[id])) + inPot).toBe(chipsInPlay);
        }
        // Nobody folds from here on, so that the end comes soon.
        while (playsOn()) {
          const fault = seatToAct(tableOf(night)) ? attempt(night, 'allIn') : playOn(night, draw);
          expect(fault).toBeNull();
        }
        night.do({ type: 'settle' });
        expect(total(booksOf(night.game).players.map(({ result }) => result))).toBe(0);
      }),
      { seed: SEED, numRuns: 60 },
    );
  });
});
