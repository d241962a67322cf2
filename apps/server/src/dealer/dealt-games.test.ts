import { booksOf, endGameAsShown, standingsOf } from '@homepoker/core';
import {
  CHIPS_SETUP,
  DEALT_SETUP,
  stepAction,
  tournamentSetup,
  units,
} from '@homepoker/core/testing';
import { parse } from 'smol-toml';
import { replayHand } from '@homepoker/holdem/phh';
import { expect, test } from 'vitest';
import { DealtTable } from '../testing/dealt.ts';
import { startTable } from '../testing/server.ts';

const BOARD = '2c 7d 9s Jc 3h';

async function started(setup) {
  const { server, table, asha, ben, carla } = await startTable();
  const people = [asha, ben, carla];
  const players = people.map(({ player }) => player);
  const { id } = await asha.startGame(players, { ...setup, tableId: table.id });
  return { server, id, asha, ben, carla, dealt: new DealtTable(server, id, people) };
}

const tournament = (changes) => ({
  ...tournamentSetup({ bounty: units(5), ...changes }),
  mode: 'dealt',
  holdem: { blinds: null, ownPhones: false },
});

test('a dealt cash game feeds the ledger and Friends stats, and leaves play chips alone', async () => {
  const { server, id, asha, ben, carla, dealt } = await started(DEALT_SETUP);
  await dealt.wait();
  expect(await server.takePushes()).toContainEqual(
    expect.objectContaining({ userId: asha.id, message: { type: 'yourTurn', gameId: id } }),
  );
  await dealt.stackDeck(['Ah Ad', 'Kh Kd', 'Qh Qd'], BOARD);
  await asha.do(id, { type: 'pauseDealing', paused: true });
  const seenByHost = JSON.stringify([await asha.game(id), await dealt.view(asha)]);
  expect(seenByHost.match(/"[2-9TJQKA][cdhs]"/g)).toEqual(['"Qh"', '"Qd"']);

  await dealt.play(50, 'call', 'fold', ...Array(6).fill('call'));
  await dealt.wait();
  await dealt.wait();
  expect((await dealt.table()).handsDealt).toBe(1);
  await server.restart();
  const game = await asha.do(id, endGameAsShown(await asha.do(id, { type: 'settle' })));
  expect(booksOf(game).players.map(({ result }) => result)).toEqual([-500, 520, -20]);
  expect((await ben.ok('GET /api/stats')).currencies).toMatchObject([{ net: 520 }]);
  expect(await ben.ok('GET /api/public/stats')).toMatchObject({ hands: 0 });

  // Asha mucked, so only she has her cards.
  const { hands, phh } = await carla.ok(`GET /api/games/${id}/hands`);
  const [hand] = Object.values(parse(phh));
  expect([hands, hand.variant, hand.players.length]).toEqual([1, 'NT', 3]);
  expect(hand.actions.slice(0, 3)).toEqual(['d dh p1 AhAd', 'd dh p2 KhKd', 'd dh p3 ????']);
  expect(replayHand(hand).finishingStacks).toEqual([252, 198, 150]);
  expect((await asha.ok(`GET /api/games/${id}/hands`)).phh).not.toContain('Kh');
});

test('a dealt tournament records its bust-outs, and deals nothing during a break', async () => {
  const { server, id, asha, dealt } = await started(tournament());
  await dealt.wait();
  await dealt.stackDeck(['Kh Kd', 'Qh Qd', 'Ah Ad'], BOARD);
  await dealt.play('allIn', 'call', 'fold');
  await asha.do(id, { type: 'moveClock', position: { level: 3, onBreak: true, elapsedMs: 0 } });
  await dealt.wait();
  await server.advance(60_000);
  expect((await dealt.table()).handsDealt).toBe(1);
  await dealt.wait();
  expect((await dealt.table()).hand.betting.setup.blinds).toEqual([400, 200]);

  await dealt.stackDeck(['Ah Ad', 'Kh Kd'], BOARD);
  await dealt.play('allIn', 'call');
  await dealt.wait();
  const game = await asha.do(id, { type: 'settle' });
  expect(booksOf(game).players.map(({ result }) => result)).toEqual([2650, -2000, -650]);
});

test('a deal for the prizes waits for a paused dealer, and says so', async () => {
  const { id, asha, ben, carla, dealt } = await started(tournament());
  const shares = [asha, ben, carla].map((person) => ({ seatId: person.id, amount: units(15) }));
  const tryDeal = async () => (await asha.try(id, { type: 'deal', shares }))?.message;
  await dealt.wait();
  expect(await tryDeal()).toMatch(/^Choose Pause dealing/);
  await asha.do(id, { type: 'pauseDealing', paused: true });
  expect(await tryDeal()).toBe('Wait until this hand is over.');
  await dealt.play('fold', 'fold');
  await dealt.wait();
  expect(await tryDeal()).toBeUndefined();
});

test('with rebuys open, the dealer waits a while, and through a pause, before putting a player out', async () => {
  const rebuy = { price: units(10), chips: 5_000 };
  const { server, id, asha, dealt } = await started(tournament({ rebuy }));
  await dealt.wait();
  await dealt.stackDeck(['Kh Kd', 'Qh Qd', 'Ah Ad'], BOARD);
  await dealt.play('allIn', 'call', 'fold');
  await dealt.wait();
  await asha.do(id, { type: 'pauseClock', position: { level: 1, onBreak: false, elapsedMs: 0 } });
  await server.advance(60_000);
  await asha.do(id, { type: 'resumeClock' });
  expect(standingsOf(await asha.game(id)).stillIn).toHaveLength(3);
  await dealt.wait();
  expect(standingsOf(await asha.game(id)).stillIn).toHaveLength(2);
  expect((await dealt.table()).handsDealt).toBe(2);
});

test('a chips game on players’ own phones tells them their turn, and outlasts a restart', async () => {
  const holdem = { ...CHIPS_SETUP.holdem, ownPhones: true };
  const { server, id, asha, ben } = await started({ ...CHIPS_SETUP, holdem });
  const dealt = await asha.do(id, stepAction(await asha.game(id), 'deal'));
  await server.takePushes();
  const game = await asha.do(id, stepAction(dealt, 10));
  expect(await server.takePushes()).toMatchObject([{ userId: ben.id }]);
  await server.restart();
  expect(await ben.game(id)).toEqual(game);
  expect((await ben.do(id, stepAction(game, 'call'))).felt.table.hand.betting.moves).toHaveLength(
    2,
  );
  expect((await ben.request(`GET /api/dealt/${id}`)).status).toBe(404);
});
