import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEED } from '../testing/index.ts';
import { suggestMoves } from './balancing.ts';
import { drawChairs, seatArrivals, tablesInUse, withChairs } from './chairs.ts';

const players = (count) => Array.from({ length: count }, (_, index) => `p${index}`);
const sizes = (draw, stillIn) =>
  [...tablesInUse(draw, new Set(stillIn)).values()].map((at) => at.length);
const follow = (draw, advice) => withChairs(draw, advice?.moves.map(({ to }) => to) ?? []);

test('a draw uses as few tables as it can, evenly', () => {
  expect(sizes(drawChairs(players(20), 9, 'seed'), players(20))).toEqual([7, 7, 6]);
});

test('every order of a table is about as likely as any other', () => {
  const seen = new Map();
  for (let seed = 0; seed < 12_000; seed += 1) {
    const order = drawChairs(players(4), 9, `tap${seed}`)
      .chairs.map(({ seatId }) => seatId)
      .join();
    seen.set(order, (seen.get(order) ?? 0) + 1);
  }
  expect(seen.size).toBe(24);
  for (const times of seen.values()) expect(Math.abs(times - 500)).toBeLessThan(90);
});

test('a player moves when tables differ by two, and a table closes when the rest have room', () => {
  const draw = drawChairs(players(14), 9, 'seed');
  const without = (count) => {
    const out = draw.chairs.filter(({ table }) => table === 2).slice(0, count);
    return new Set(players(14).filter((id) => !out.some(({ seatId }) => seatId === id)));
  };
  expect(suggestMoves(draw, without(1))).toBeNull();
  expect(suggestMoves(draw, without(2))).toMatchObject({
    closes: [],
    moves: [{ from: { table: 1 }, to: { table: 2, chair: 1 } }],
  });
  expect(suggestMoves(draw, without(5))).toMatchObject({
    closes: [2],
    moves: [{ to: { table: 1, chair: 8 } }, { to: { table: 1, chair: 9 } }],
  });
});

test('as players come and go, the advice keeps tables few and even, one player to a chair', async () => {
  const turns = fc.array(fc.tuple(fc.nat(59), fc.boolean()), { maxLength: 80, size: 'max' });
  await fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 50 }),
      fc.integer({ min: 2, max: 12 }),
      turns,
      (count, perTable, taps) => {
        let stillIn = new Set(players(count));
        let draw = drawChairs([...stillIn], perTable, 'seed');
        for (const [player, heeded] of taps) {
          const next = new Set(stillIn);
          if (!next.delete(`p${player}`) || next.size === 0) next.add(`p${player}`);
          draw = seatArrivals(draw, stillIn, [...next]);
          stillIn = next;
          if (!heeded) continue;
          // Closing a table can leave the others uneven.
          draw = follow(draw, suggestMoves(draw, stillIn));
          draw = follow(draw, suggestMoves(draw, stillIn));
          const seated = sizes(draw, stillIn);
          expect(seated.length).toBe(Math.ceil(stillIn.size / perTable));
          expect(Math.max(...seated) - Math.min(...seated)).toBeLessThan(2);
        }
        expect(sizes(draw, stillIn).reduce((a, b) => a + b)).toBe(stillIn.size);
        expect(new Set(draw.chairs.map(({ table, chair }) => `${table} ${chair}`)).size).toBe(
          draw.chairs.length,
        );
        expect(Math.max(...draw.chairs.map(({ chair }) => chair))).toBeLessThanOrEqual(perTable);
      },
    ),
    { seed: SEED },
  );
});
