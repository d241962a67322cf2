import { LIMITS } from '@homepoker/core';
import { SyncClient } from '@homepoker/sync';
import { ManualTime, MemoryDisk } from '@homepoker/sync/testing';
import { expect, test } from 'vitest';
import { newId } from '../secrets.ts';
import { FaultyNetwork } from '../testing/faulty-network.ts';
import { startServer } from '../testing/server.ts';

test('one game that keeps failing holds up no other, and loses nothing', async () => {
  const logged = [];
  const server = await startServer({}, { logStream: { write: (line) => logged.push(line) } });
  const asha = await server.signIn('Asha');
  const [broken, sound] = [
    await asha.startGame([asha.player]),
    await asha.startGame([asha.player]),
  ];
  const setFirstEntry = (change) =>
    server.services.database.write(async ({ sql }) => {
      await sql.updateTable('entries').set(change).where('id', '=', broken.entries[0].id).execute();
      await sql
        .updateTable('games')
        .set((column) => ({ version: column('version', '+', 1) }))
        .execute();
    });
  const network = new FaultyNetwork(server);
  network.expectsFaults = true;
  const time = new ManualTime();
  const ports = {
    storage: new MemoryDisk().tab(),
    transport: network.transport,
    time,
    newId,
    random: () => 0.5,
    locale: 'en-US',
  };
  const client = await SyncClient.open(ports, asha.id);
  client.setSession(asha.session);
  for (const { id } of [broken, sound]) client.watch(id);
  const wait = async () => {
    for (let round = 0; round < 4; round += 1) {
      await network.deliverAll();
      time.advance(16_000);
    }
    await network.deliverAll();
  };
  await wait();

  // No code can read a number this large.
  await setFirstEntry({ amount: 2n ** 62n });
  const rebuy = { type: 'rebuy', seatId: asha.id, multiplier: 1 };
  const stuck = LIMITS.commandsPerRequest + 1;
  for (let count = 0; count < stuck; count += 1) await client.submit(broken.id, rebuy);
  await client.submit(sound.id, rebuy);
  await wait();
  expect((await asha.game(sound.id)).entries).toHaveLength(2);
  expect([client.unsent.length, client.notSaved, client.connection]).toEqual([stuck, [], 'online']);
  expect(client.serverFault).toMatch(/could not finish/);
  expect((await asha.home()).games.map(({ id }) => id)).toEqual([sound.id]);
  expect(logged.join()).toMatch(/request failed/);

  await setFirstEntry({ amount: broken.buyIn });
  await wait();
  expect([client.unsent, client.serverFault]).toEqual([[], null]);
  expect((await asha.game(broken.id)).entries).toHaveLength(1 + stuck);
});
