import { clockAt, standingsOf } from '@homepoker/core';
import { bustOut, tournamentSetup, units } from '@homepoker/core/testing';
import { expect, test } from 'vitest';
import { newGuest } from '../testing/person.ts';
import { startTable } from '../testing/server.ts';

const MINUTE = 60_000;
const at = (level, elapsedMs = 0) => ({ level, onBreak: false, elapsedMs });

async function startTournament(changes) {
  const { server, table, asha, ben, carla } = await startTable();
  const dev = newGuest('Dev');
  const players = [asha.player, ben.player, carla.player, dev];
  const { id } = await asha.startGame(players, { ...tournamentSetup(changes), tableId: table.id });
  const alerts = async () =>
    (await server.takePushes()).filter(({ message }) => message.type === 'blindsUp');
  const levelsSentToBen = async () =>
    (await alerts()).filter(({ userId }) => userId === ben.id).map(({ message }) => message.level);
  return { server, table, asha, ben, carla, dev, id, alerts, levelsSentToBen };
}

test('a tournament is the same after a restart, and its table remembers the set-up', async () => {
  const { server, asha, ben, dev, id } = await startTournament({ bounty: units(5) });
  const { tournament } = tournamentSetup({
    payoutPct: [52.4, 32.31, 15.29],
    payoutStep: 5,
    bounty: units(5),
    reentryAllowed: true,
    lastEntryLevel: 3,
    rebuy: { price: units(20), chips: 10_000 },
    addOn: { price: units(10), chips: 5_000 },
  });
  await asha.do(
    id,
    { type: 'setTournament', tournament },
    { type: 'drawSeats', chairsPerTable: 2 },
  );
  const game = await asha.do(
    id,
    bustOut(dev.id, asha.id, ben.id),
    { type: 'addPlayers', players: [newGuest('Elif')] },
    { type: 'reenter', seatId: dev.id },
    { type: 'topUp', seatId: ben.id, kind: 'addon' },
    { type: 'moveClock', position: { level: 3, onBreak: true, elapsedMs: -MINUTE } },
    { type: 'closeEntry', closed: true },
  );
  expect(game.play.draw.chairs).toHaveLength(5);
  await server.restart();
  expect(await ben.game(id)).toEqual(game);
  expect((await asha.home()).tables[0].lastGames[0].setup.tournament).toEqual(tournament);
});

test('those still in and the host hear of each level once, across a pause and a restart', async () => {
  const { server, asha, ben, carla, id, alerts, levelsSentToBen } = await startTournament();
  await asha.do(id, bustOut(carla.id), bustOut(asha.id));
  await server.advance(14 * MINUTE);
  expect(await alerts()).toEqual([]);
  await server.advance(MINUTE);
  const sent = await alerts();
  expect(sent.map(({ userId }) => userId).sort()).toEqual([asha.id, ben.id].sort());
  expect(sent[0].message).toEqual({ type: 'blindsUp', gameId: id, level: 2, small: 100, big: 200 });

  await asha.do(id, { type: 'pauseClock', position: at(2, 14 * MINUTE) });
  await server.advance(60 * MINUTE);
  await asha.do(id, { type: 'resumeClock' });
  await server.restart();
  expect(await levelsSentToBen()).toEqual([]);
  await server.advance(MINUTE);
  expect(await levelsSentToBen()).toEqual([3]);
  await server.advance(15 * MINUTE);
  expect(await levelsSentToBen()).toEqual([]);
  await server.advance(10 * MINUTE);
  await server.advance(60 * MINUTE);
  expect(await levelsSentToBen()).toEqual([4]);
});

test('skipping ahead announces the level, going back does not, and a winner ends the alerts', async () => {
  const { server, asha, carla, dev, id, levelsSentToBen } = await startTournament();
  for (const level of [2, 1, 2]) await asha.do(id, { type: 'moveClock', position: at(level) });
  expect(await levelsSentToBen()).toEqual([2]);
  await asha.do(id, bustOut(dev.id), bustOut(carla.id), bustOut(asha.id));
  await server.advance(15 * MINUTE);
  expect(await levelsSentToBen()).toEqual([]);
});

test('a pause made offline lands where the host saw it, and a re-entry counts from its tap', async () => {
  const { server, asha, dev, id } = await startTournament({
    reentryAllowed: true,
    lastEntryLevel: 1,
  });
  await server.advance(10 * MINUTE);
  const offline = [
    bustOut(dev.id),
    { type: 'reenter', seatId: dev.id },
    { type: 'pauseClock', position: at(1, 10 * MINUTE) },
  ];
  const queued = offline.map((action) => asha.command(id, action));
  await server.advance(25 * MINUTE);
  const { receipts, updates } = await asha.post(queued);
  expect(receipts.map(({ refusal }) => refusal)).toEqual([null, null, null]);
  expect(clockAt(updates[0].game, server.services.now())).toMatchObject({
    level: 1,
    pausedRemainingSec: 300,
  });
});

test('a watch link shows the same standings and tables, and no real id', async () => {
  const { asha, ben, carla, dev, id } = await startTournament({ bounty: units(5) });
  const out = [carla, dev].map((player, index) => ({
    seatId: player.id,
    winnerIds: [ben.id],
    stack: 900 - index,
  }));
  const real = await asha.do(
    id,
    { type: 'drawSeats', chairsPerTable: 2 },
    { type: 'bustOut', out },
  );
  const { code } = await asha.ok(`POST /api/games/${id}/watch`);
  const [{ update }] = await (await asha.connect({ type: 'spectate', code })).take();
  const outline = (game) =>
    [...standingsOf(game).players.values()].map(({ seatId, place, bountiesWon }) => ({
      place,
      bountiesWon,
      table: game.play.draw.chairs.find((chair) => chair.seatId === seatId).table,
    }));
  expect(outline(update.game)).toEqual(outline(real));
  expect(JSON.stringify(update)).not.toMatch(
    new RegExp([id, asha.id, ben.id, carla.id, dev.id].join('|')),
  );
});
