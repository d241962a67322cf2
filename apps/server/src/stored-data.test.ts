// Never remake a released fixture to pass this: people's databases and phones hold the same.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { restore } from './backup/restore.ts';
import { databasePath } from './db/sqlite-file.ts';
import { newId } from './secrets.ts';
import { readSettings } from './settings.ts';
import { Person } from './testing/person.ts';
import { emptyDatabase, startServer } from './testing/server.ts';
import {
  DATABASE_FILE,
  DEVICE_FILE,
  FIGURES_FILE,
  figuresOf,
  figuresOnDevice,
  FIXTURES,
  openDevice,
} from './testing/stored-data.ts';

test.each(readdirSync(FIXTURES))(
  'the database and outbox of release %s still open',
  async (release) => {
    const unpack = (name) => brotliDecompressSync(readFileSync(join(FIXTURES, release, name)));
    const figures = JSON.parse(readFileSync(join(FIXTURES, release, FIGURES_FILE), 'utf8'));
    const device = JSON.parse(unpack(DEVICE_FILE).toString());

    const env = await emptyDatabase();
    const file = databasePath(env.DATA_DIR);
    writeFileSync(file, unpack(DATABASE_FILE));
    if (env.DATABASE_URL)
      await restore(readSettings(env), file, { replace: false, now: device.at });
    const server = await startServer(env, { now: () => device.at });
    const host = new Person(server, { session: device.session, user: { id: device.userId } });
    const onServer = async (wanted) => {
      const games = await Promise.all(Object.keys(wanted).map((id) => host.game(id)));
      return Object.fromEntries(games.map((game) => [game.id, figuresOf(game)]));
    };
    expect(await onServer(figures.onServer)).toEqual(figures.onServer);
    for (const path of ['home', 'history', 'stats', 'public', 'public/stats'])
      await host.ok(`GET /api/${path}`);

    const signal = Promise.withResolvers();
    const post = (batch) => signal.promise.then(() => host.ok('POST /api/commands', batch));
    const { client } = await openDevice({ ...device, newId, post });
    expect([client.unsent.length, figuresOnDevice(client)]).toEqual([
      figures.unsent,
      figures.onDevice,
    ]);
    signal.resolve();
    await expect.poll(() => client.unsent, { timeout: 30_000 }).toEqual([]);
    expect([client.notSaved, figuresOnDevice(client)]).toEqual([[], figures.onDevice]);
    expect(await onServer(figures.onDevice)).toEqual(figures.onDevice);
  },
);
