import { booksOf, endGameAsShown, isRefusal, mostPayable } from '@homepoker/core';
import { CASH_SETUP } from '@homepoker/core/testing';
import { SyncClient } from '@homepoker/sync';
import { drain, ManualTime, MemoryDisk } from '@homepoker/sync/testing';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { newId } from './secrets.ts';
import { FaultyNetwork } from './testing/faulty-network.ts';
import { newGuest } from './testing/person.ts';
import { startTable } from './testing/server.ts';

const STEPS = 500;

async function dice(seed) {
  const rolls = await fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 12 });
  const below = (count) => rolls.pop() % count;
  return { below, pick: (items) => items[below(items.length)] };
}

/** What a host might tap, looking at this device's own copy of the game. */
function hostTap(game, { below, pick }) {
  const seatId = pick(game.seats).id;
  const entryId = pick(game.entries).id;
  const pair = { fromSeatId: seatId, toSeatId: pick(game.seats).id };
  return pick([
    { type: 'rebuy', seatId, multiplier: pick([1, 2, 4]) },
    { type: 'buyIn', seatId, amount: 1 + below(5_000) },
    { type: 'cashOut', seatId, amount: below(4_000), playsOn: below(3) === 0 },
    { type: 'cashOut', seatId, amount: below(4_000), playsOn: false },
    { type: 'correctCashOut', entryId, amount: below(4_000) },
    { type: 'undo', entryId },
    { type: 'addPlayers', players: [newGuest('Late')] },
    { type: pick(['settle', 'keepPlaying']) },
    { type: 'setPayment', ...pair, amount: mostPayable(game, pair, null), replacesId: null },
  ]);
}

/** Every tap that the server did not refuse has left exactly its own mark on the log. */
function expectLogToMatch(game, taps, refusedIds) {
  const applied = taps.filter(({ id }) => !refusedIds.has(id));
  const madeIds = applied.flatMap(({ id, action }) => {
    if (action.players) return action.players.map((_, index) => `${id}.${index}`);
    return ['rebuy', 'buyIn', 'cashOut', 'correctCashOut'].includes(action.type) ? [id] : [];
  });
  expect(game.entries.map(({ id }) => id).sort()).toEqual(madeIds.sort());
  const undoneIds = applied.flatMap(({ action }) =>
    action.type === 'undo' ? [action.entryId] : [],
  );
  expect(new Set(game.entries.filter(({ undoneAt }) => undoneAt).map(({ id }) => id))).toEqual(
    new Set(undoneIds),
  );
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'two host devices and a member converge through faults, seed %i',
  async (seed) => {
    const { server, table, asha, ben, carla } = await startTable();
    const roll = await dice(seed);
    const time = new ManualTime();
    const network = new FaultyNetwork(server);
    const gameId = newId();
    const taps = [];

    async function boot(device) {
      if (device.client) {
        device.storage.isDead = true;
        device.client.close();
      }
      device.storage = device.disk.tab();
      const ports = {
        storage: device.storage,
        transport: network.transport,
        time,
        newId,
        random: () => 0.5,
        locale: 'en-US',
      };
      device.client = await SyncClient.open(ports, device.person.id);
      device.client.setSession(device.person.session);
      device.client.watch(gameId);
    }

    async function signInAgain(device) {
      device.person = await server.signIn(device.person.player.name);
      device.client.setSession(device.person.session);
    }

    async function tap({ client }, action) {
      const id = await client.submit(gameId, action);
      if (!isRefusal(id)) taps.push({ id, action });
      return isRefusal(id) ? id : null;
    }

    async function heal() {
      for (const device of devices) await signInAgain(device);
      for (let round = 0; round < 3; round += 1) {
        await network.deliverAll();
        time.advance(16_000);
      }
      await network.deliverAll();
      const game = await devices[0].person.game(gameId);
      for (const { client } of devices) {
        expect(client.unsent).toEqual([]);
        expect(client.game(gameId).game).toEqual(game);
      }
      return game;
    }

    const devices = [asha, await server.signIn('Asha'), ben].map((person) => ({
      person,
      disk: new MemoryDisk(),
    }));
    const [phone, laptop, member] = devices;
    for (const device of devices) await boot(device);
    await tap(phone, {
      type: 'createGame',
      setup: { ...CASH_SETUP, tableId: table.id },
      hostName: 'Asha',
    });
    await tap(phone, {
      type: 'start',
      players: [asha.player, ben.player, carla.player, newGuest('Elif')],
    });

    for (let step = 0; step < STEPS; step += 1) {
      const chance = roll.below(200);
      const device = roll.pick([phone, phone, laptop, laptop, member]);
      const { game } = device.client.game(gameId);
      if (chance < 45) {
        if (game?.entries.length) await tap(device, hostTap(game, roll));
      } else if (chance < 175) {
        await network.step(
          roll.pick([
            'deliver',
            'deliver',
            'deliver',
            'deliver',
            'deliver',
            'repeat',
            'delay',
            'lose',
          ]),
          roll.below(4),
        );
      } else if (chance < 187) {
        time.advance(roll.below(6_000));
      } else if (chance < 190) {
        await boot(device);
      } else if (chance < 191) {
        network.dropSockets();
        await server.restart();
      } else if (chance < 192) {
        await device.person.request('DELETE /api/session');
      } else if (device.client.connection === 'signedOut') {
        await signInAgain(device);
      }
      await drain();
      const shownIds = device.client.game(gameId).game?.entries.map(({ id }) => id) ?? [];
      expect(new Set(shownIds).size).toBe(shownIds.length);
    }

    const played = await heal();
    const refusedIds = new Set(
      devices.flatMap(({ client }) => client.notSaved.map(({ command }) => command.id)),
    );
    expect(played.entries.length).toBeGreaterThan(10);
    expectLogToMatch(played, taps, refusedIds);

    // The host counts up: a fresh seat takes whatever is left, or covers what is over.
    const { onTable } = booksOf(played);
    const closer = newGuest('Closer');
    for (const action of [
      { type: 'settle' },
      ...played.transfers.map(({ id }) => ({ type: 'clearPayment', transferId: id })),
      { type: 'addPlayers', players: [closer] },
      { type: 'buyIn', seatId: closer.id, amount: 1_000_000 },
      { type: 'cashOut', seatId: closer.id, amount: 1_002_000 + onTable, playsOn: false },
    ]) {
      expect(await tap(laptop, action)).toBeNull();
    }
    expect(await tap(laptop, endGameAsShown(laptop.client.game(gameId).game))).toBeNull();
    const closed = await heal();
    expect(closed.status).toBe('closed');
    for (const { seat, result } of booksOf(closed).players) {
      const moved = (side) =>
        closed.transfers.reduce(
          (sum, transfer) => sum + (transfer[side] === seat.id ? transfer.amount : 0),
          0,
        );
      expect(moved('toSeatId') - moved('fromSeatId')).toBe(result);
    }
  },
);
