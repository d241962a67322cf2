import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CASH_SETUP } from '@homepoker/core/testing';
import { SyncClient } from '@homepoker/sync';
import { ManualTime, MemoryDisk } from '@homepoker/sync/testing';
import { describe, expect, inject, test } from 'vitest';
import { Database } from '../db/database.ts';
import { lockDataFolder } from '../db/folder-lock.ts';
import { databasePath, withSqliteFile } from '../db/sqlite-file.ts';
import { keepHouse } from '../housekeeping.ts';
import { newId } from '../secrets.ts';
import { readSettings } from '../settings.ts';
import { contentsOf } from '../testing/contents.ts';
import { FaultyNetwork } from '../testing/faulty-network.ts';
import { newGuest } from '../testing/person.ts';
import { emptyDatabase, startServer, startTable } from '../testing/server.ts';
import { backUp } from './backup.ts';
import { restore } from './restore.ts';
import { keepDailyBackup } from './rotation.ts';
import { tablesOf } from './tables.ts';

const DAY_MS = 86_400_000;
const emptyInstallation = async (env) => readSettings({ ...(await emptyDatabase()), ...env });
const restoreInto = (settings, file, replace = false) =>
  restore(settings, file, { replace, now: Date.now() });

async function contentsAt(settings, without = ['version']) {
  const database = await Database.open(settings, () => {});
  return contentsOf(database, { without }).finally(() => database.close());
}

async function backupOf(settings) {
  const file = join(settings.dataDir, `${newId()}.backup`);
  await backUp(settings, file);
  return file;
}

/** A closed game, and a live one whose correction refers to an entry that was rewritten later. */
async function evening() {
  const made = await startTable();
  const { asha, ben, table } = made;
  const results = [
    [asha.player, 30],
    [ben.player, -20],
    [newGuest('Zoë "O\'Hara" \\ 王'), -10],
  ];
  await asha.playGame(results, { tableId: table.id });
  const { id } = await asha.startGame([asha.player, ben.player], { tableId: table.id });
  const { entries } = await asha.do(id, {
    type: 'cashOut',
    seatId: ben.id,
    amount: 500,
    playsOn: false,
  });
  await asha.do(id, {
    type: 'correctCashOut',
    entryId: entries.at(-1).id,
    amount: 999_999_999_900,
  });
  const rebuy = { type: 'rebuy', seatId: asha.id, multiplier: 1 };
  return { ...made, gameId: id, rebuy, settings: made.server.services.settings };
}

test('a backup restores every row, into SQLite and from there into this database', async () => {
  const { settings, asha, gameId, rebuy } = await evening();
  // More rows than are copied at a time.
  for (let batch = 0; batch < 6; batch += 1) await asha.do(gameId, ...Array(200).fill(rebuy));
  const original = await contentsAt(settings);
  const file = await backupOf(settings);
  expect(statSync(file).mode & 0o777).toBe(0o600);

  const sqlite = await emptyInstallation({ DATABASE_URL: '' });
  await restoreInto(sqlite, file);
  expect(await contentsAt(sqlite)).toEqual(original);

  const env = await emptyDatabase();
  await restoreInto(readSettings(env), await backupOf(sqlite));
  expect(await contentsAt(readSettings(env))).toEqual(original);

  const before = await asha.game(gameId);
  asha.server = await startServer(env);
  expect((await asha.do(gameId, rebuy)).entries.slice(0, -1)).toEqual(before.entries);
  const orphan = { tableId: 'none', userId: asha.id, joinedAt: 0 };
  await expect(
    asha.server.services.database.write(({ sql }) =>
      sql.insertInto('members').values(orphan).execute(),
    ),
  ).rejects.toThrow(/foreign key/i);
});

test('a backup made under writes is of one moment', async () => {
  const { settings, asha, gameId, rebuy } = await evening();
  for (let batch = 0; batch < 10; batch += 1) await asha.do(gameId, ...Array(200).fill(rebuy));
  const surplus = (file) =>
    withSqliteFile(file, {}, (db) =>
      db.prepare('select (select count(*) from receipts) - count(*) from entries').pluck().get(),
    );
  const atRest = await surplus(await backupOf(settings));
  let isDone = false;
  let writes = 0;
  const copying = backupOf(settings).finally(() => (isDone = true));
  for (; !isDone; writes += 1) await asha.do(gameId, rebuy);
  expect(writes).toBeGreaterThan(0);
  expect(await surplus(await copying)).toBe(atRest);
  await restoreInto(await emptyInstallation(), await copying);
});

test('restore replaces data only when asked, with no server on it, and keeps a copy', async () => {
  const { settings, server, asha, gameId, rebuy } = await evening();
  const file = await backupOf(settings);
  await asha.do(gameId, rebuy);
  const later = await contentsAt(settings);

  const unlock = lockDataFolder(settings.dataDir);
  await expect(restoreInto(settings, file, true)).rejects.toThrow(/server is using/);
  unlock();
  await server.app.close();
  await expect(restoreInto(settings, file)).rejects.toThrow(/already holds data.*--replace/);
  expect(await contentsAt(settings)).toEqual(later);

  const kept = await restoreInto(settings, file, true);
  expect((await contentsAt(settings)).entries).toHaveLength(later.entries.length - 1);
  await restoreInto(settings, kept, true);
  expect(await contentsAt(settings)).toEqual(later);
});

test('a file that is no sound backup is refused, and changes nothing', async () => {
  const { settings, server } = await evening();
  const file = await backupOf(settings);
  await expect(backUp(settings, file)).rejects.toThrow(/already exists/);
  await server.app.close();
  const before = await contentsAt(settings, []);
  await expect(restoreInto(settings, settings.dataDir, true)).rejects.toThrow(/no file at/);
  const bytes = readFileSync(file);
  const refusalOf = async (content, change = '') => {
    writeFileSync(file, content);
    if (change) await withSqliteFile(file, {}, (db) => db.exec(change));
    return restoreInto(settings, file, true).catch(({ message }) => message);
  };
  const unusable = /not a Home Poker backup, or is damaged/;
  expect(await refusalOf('')).toMatch(unusable);
  expect(await refusalOf('name,amount\n'.repeat(100))).toMatch(unusable);
  expect(await refusalOf(bytes.subarray(0, bytes.length / 2))).toMatch(unusable);
  expect(await refusalOf('', 'create table recipes (name text)')).toMatch(unusable);
  expect(await refusalOf(bytes, 'pragma foreign_keys = off; delete from seats')).toMatch(unusable);
  expect(await refusalOf(bytes, "insert into kysely_migration values ('9999', '')")).toMatch(
    /newer Home Poker/,
  );
  await expect(restoreInto(settings, `${file}.missing`, true)).rejects.toThrow(/There is no file/);
  expect(await contentsAt(settings, [])).toEqual(before);
  expect(readdirSync(settings.dataDir).filter((name) => name.includes('partial'))).toEqual([]);
});

test('devices that are ahead of a restored backup come right, and keep their outbox', async () => {
  const { settings, server, asha, ben, gameId, rebuy } = await evening();
  const network = new FaultyNetwork(server);
  const time = new ManualTime();
  const [host, member] = await Promise.all(
    [asha, ben].map(async ({ id, session }) => {
      const ports = {
        storage: new MemoryDisk().tab(),
        transport: network.transport,
        time,
        newId,
        random: () => 0.5,
        locale: 'en-US',
      };
      const client = await SyncClient.open(ports, id);
      client.setSession(session);
      client.watch(gameId);
      return client;
    }),
  );
  const shownBy = (client) => client.game(gameId).game.entries.map(({ id }) => id);
  await network.deliverAll();
  const backedUp = shownBy(host);
  const file = await backupOf(settings);
  for (let count = 0; count < 5; count += 1) {
    await host.submit(gameId, rebuy);
    await network.deliverAll();
  }
  expect(shownBy(member)).toHaveLength(backedUp.length + 5);

  const unsent = await host.submit(gameId, rebuy);
  network.dropSockets();
  await server.app.close();
  await restoreInto(settings, file, true);
  await server.restart();
  await network.deliverAll();
  time.advance(16_000);
  await network.deliverAll();
  expect([shownBy(host), shownBy(member)]).toEqual([
    [...backedUp, unsent],
    [...backedUp, unsent],
  ]);
  expect([host.unsent, host.notSaved]).toEqual([[], []]);
});

test('a game that a restore lost, made again, outranks its earlier life', async () => {
  const { settings, server, asha } = await evening();
  const file = await backupOf(settings);
  const id = newId();
  const setup = { ...CASH_SETUP, scheduledAt: Date.now() + DAY_MS };
  const create = asha.command(id, { type: 'createGame', setup, hostName: 'Asha' });
  const versions = async () => [
    (await asha.ok(`GET /api/games/${id}`)).version,
    Number(/SEQUENCE:(\d+)/.exec((await asha.ok(`GET /api/games/${id}/calendar`)).text)[1]),
  ];
  await asha.post([create]);
  await asha.do(id, { type: 'cancel' });
  const [heldVersion, heldSequence] = await versions();

  await server.app.close();
  await restoreInto(settings, file, true);
  await server.restart();
  await asha.post([create]);
  const [version, sequence] = await versions();
  expect([version > heldVersion, sequence > heldSequence, sequence < 2 ** 31]).toEqual([
    true,
    true,
    true,
  ]);
});

test('every column can be copied, and every version can enter a new era', async () => {
  const { database } = (await startServer()).services;
  for (const { name, columns } of await database.read(tablesOf)) {
    for (const column of columns) {
      const allowed =
        column.name === 'version' ? /^(bigint|int8)$/i : /^(text|integer|bigint|int4|int8)$/i;
      expect(column.dataType, `${name}.${column.name}`).toMatch(allowed);
    }
  }
});

describe.skipIf(inject('postgresUrl'))('SQLite', () => {
  test('one backup is made a day, and the latest fourteen are kept', async () => {
    let now = Date.UTC(2027, 0, 1, 1);
    const { services } = await startServer({}, { now: () => now });
    const errors = [];
    for (let half = 0; half < 32; half += 1, now += DAY_MS / 2)
      await keepHouse(services, (error) => errors.push(error));
    const folder = join(services.settings.dataDir, 'backups');
    const names = readdirSync(folder);
    expect([errors, names.length, names[0], names.at(-1)]).toEqual([
      [],
      14,
      'daily-2027-01-03T010000Z.sqlite',
      'daily-2027-01-16T010000Z.sqlite',
    ]);
    await restoreInto(await emptyInstallation(), join(folder, names[0]));
  });

  test('a damaged database makes no backup, so the sound ones are not rotated away', async () => {
    const { settings, server } = await evening();
    await server.app.close();
    const { dataDir } = settings;
    await keepDailyBackup(dataDir, 0);
    const path = databasePath(dataDir);
    const end = await withSqliteFile(path, {}, (db) =>
      db.prepare(`select pageno * pgsize from dbstat where name = 'entries'`).pluck().get(),
    );
    writeFileSync(path, readFileSync(path).fill(7, end - 4_096, end));
    await expect(backupOf(settings)).rejects.toThrow(/is damaged, so no backup was made/);
    await expect(keepDailyBackup(dataDir, DAY_MS)).rejects.toThrow(/is damaged/);
    expect(readdirSync(dataDir, { recursive: true }).sort()).toEqual([
      'backups',
      join('backups', 'daily-1970-01-01T000000Z.sqlite'),
      'homepoker.sqlite',
    ]);
  });

  test('a damaged database can be replaced, and is kept', async () => {
    const { settings, server } = await evening();
    const file = await backupOf(settings);
    const original = await contentsAt(settings);
    await server.app.close();
    writeFileSync(databasePath(settings.dataDir), 'damaged '.repeat(1_000));
    await expect(restoreInto(settings, file)).rejects.toThrow(/--replace/);
    expect(existsSync(await restoreInto(settings, file, true))).toBe(true);
    expect(await contentsAt(settings)).toEqual(original);
  });
});
