import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { booksOf, PAYOUT_STEPS, smallestUnit, standingsOf, sum } from '../index.ts';
import { bustOut, member, Night, SEED, tournamentSetup, units } from '../testing/index.ts';
import { icmDeal, suggestPayoutPct } from './index.ts';

const LETTERS = 'ABCDEFGHIJKL';

const anySetup = fc.record({
  players: fc.integer({ min: 4, max: 9 }),
  currency: fc.constantFrom('USD', 'JPY'),
  bounty: fc.constantFrom(0, 1, 5, 19).map(units),
  payoutPct: fc.integer({ min: 1, max: 4 }).map(suggestPayoutPct),
  payoutStep: fc.constantFrom(...PAYOUT_STEPS),
});

const pick = (list, index) => list[index % list.length];

/** Each turns random numbers into an action. Many are refused, and those must change nothing. */
const MOVES = {
  knockout: ({ stillIn }, [out, ...winners]) =>
    bustOut(pick(stillIn, out), ...winners.slice(out % 4).map((at) => pick(stillIn, at))),
  sameHand: ({ stillIn }, [winner, ...out]) => ({
    type: 'bustOut',
    out: out.slice(winner % 2).map((at) => ({
      seatId: pick(stillIn, at),
      winnerIds: [pick(stillIn, winner)],
      stack: 1 + ((at >> 4) % 2),
    })),
  }),
  reenter: ({ players }, [at]) => ({
    type: 'reenter',
    seatId:
      pick(
        [...players.values()].filter(({ bustOut }) => bustOut),
        at,
      )?.seatId ?? 'A',
  }),
  late: (_, [at]) => ({ type: 'addPlayers', players: [member(pick(LETTERS, at))] }),
  topUp: ({ stillIn }, [at, kind]) => ({
    type: 'topUp',
    seatId: pick(stillIn, at),
    kind: pick(['rebuy', 'addon'], kind),
  }),
  undo: (_, [at], { entries }) => ({
    type: 'undo',
    entryId: entries.at(-1 - (at % entries.length)).id,
  }),
  edit: (_, [paid], { tournament }) => ({
    type: 'setTournament',
    tournament: { ...tournament, payoutPct: suggestPayoutPct(1 + (paid % 6)) },
  }),
  deal({ stillIn, prizesLeft }, chips, { currency }) {
    const amounts = icmDeal(
      stillIn.map((_, at) => 1 + pick(chips, at)),
      prizesLeft,
      currency,
    );
    return { type: 'deal', shares: stillIn.map((seatId, at) => ({ seatId, amount: amounts[at] })) };
  },
};

const anyMove = fc.tuple(
  fc.constantFrom(...Object.keys(MOVES), 'knockout', 'knockout', 'sameHand', 'reenter', 'undo'),
  fc.array(fc.nat(255), { minLength: 4, maxLength: 4 }),
);

test('any tournament ends with nets that sum to zero, and each player placed once', async () => {
  const seen = new Set();
  const moves = fc.array(anyMove, { maxLength: 40, size: 'max' });
  await fc.assert(
    fc.property(anySetup, moves, ({ players, currency, ...changes }, script) => {
      const topUp = { price: units(7), chips: 5_000 };
      const setup = tournamentSetup({
        ...changes,
        reentryAllowed: true,
        rebuy: topUp,
        addOn: topUp,
      });
      const night = Night.started(LETTERS.slice(0, players), { ...setup, currency });
      for (const [name, numbers] of script) {
        if (!night.try(MOVES[name](standingsOf(night.game), numbers, night.game))) seen.add(name);
      }
      while (!standingsOf(night.game).isOver)
        night.do(bustOut(...standingsOf(night.game).stillIn.slice(0, 2)));
      night.do({ type: 'settle' });
      night.end();

      const results = booksOf(night.game).players.map(({ result }) => result);
      expect(sum(results)).toBe(0);
      expect(results.filter((result) => result % smallestUnit(currency) !== 0)).toEqual([]);
      const standings = standingsOf(night.game);
      const placed = [...standings.players.values()];
      expect(placed.length).toBe(results.length);
      expect(sum(placed.map(({ prize }) => prize))).toBe(standings.pool);
      for (const { place, isTied } of placed) {
        expect(place).toBe(1 + placed.filter((other) => other.place < place).length);
        expect(isTied).toBe(placed.filter((other) => other.place === place).length > 1);
        if (isTied && !standings.deal) seen.add('tie');
      }
    }),
    { seed: SEED, numRuns: 400 },
  );
  expect([...seen].sort()).toEqual([...Object.keys(MOVES), 'tie'].sort());
});
