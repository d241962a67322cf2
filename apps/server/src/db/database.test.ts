import { once } from 'node:events';
import { readdirSync, readFileSync, renameSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, inject, onTestFinished, test } from 'vitest';
import { readSettings } from '../settings.ts';
import { emptyDatabase, startServer } from '../testing/server.ts';
import { Database } from './database.ts';
import { describeStorageFault } from './faults.ts';
import { lockDataFolder } from './folder-lock.ts';
import { migrate, schemaState } from './migrate.ts';
import { MIGRATIONS } from './migrations/index.ts';
import { statements } from './migrations/statements.ts';
import { SERVERS_LOCK } from './postgres-listener.ts';
import { databasePath, kyselyOnFile, withSqliteFile } from './sqlite-file.ts';

async function open(settings) {
  const database = await Database.open(settings, () => {});
  onTestFinished(() => database.close());
  return database;
}

const emptySettings = async () => readSettings(await emptyDatabase());
const addGuest = (handle, id, name = id) =>
  handle.insertInto('guests').values({ id, name, tableId: null, createdAt: 0 }).execute();
const guestIds = async (database) =>
  (
    await database.read((handle) =>
      handle.selectFrom('guests').select('id').orderBy('id').execute(),
    )
  ).map(({ id }) => id);
const outcomes = async (writes) => (await Promise.allSettled(writes)).map(({ status }) => status);

function heardBy(database) {
  const heard = [];
  database.announcements.on('topic', ({ id }) => heard.push(id));
  database.announcements.on('gap', () => heard.push('gap'));
  return heard;
}

test('commits wait for the disk', async () => {
  const { database, settings } = (await startServer()).services;
  const [query, durable] = settings.databaseUrl
    ? [sql`show synchronous_commit`, { synchronous_commit: 'on' }]
    : [sql`pragma synchronous`, { synchronous: 2 }];
  expect((await database.read((handle) => query.execute(handle))).rows).toEqual([durable]);
});

test('a failed write changes and announces nothing', async () => {
  const server = await startServer();
  const asha = await server.signIn('Asha');
  const { database } = server.services;
  const topics = [];
  database.announcements.on('topic', (topic) => topics.push(topic));
  const failing = database.write(async (writer) => {
    await writer.sql.updateTable('users').set({ displayName: 'Changed' }).execute();
    writer.announce('home', [asha.id]);
    await writer.sql
      .insertInto('members')
      .values({ tableId: 'none', userId: asha.id, joinedAt: 0 })
      .execute();
  });
  await expect(failing).rejects.toThrow(/foreign key/i);
  expect([(await asha.home()).user.displayName, topics]).toEqual(['Asha', []]);
});

test('a failed write leaves its neighbours alone', async () => {
  const database = await open(await emptySettings());
  const heard = heardBy(database);
  const write = (id, andThen = async () => {}) =>
    database.write(async (writer) => {
      await addGuest(writer.sql, id);
      writer.announce('home', [id]);
      await andThen(writer.sql);
    });
  expect(
    await outcomes([
      write('a'),
      write('b', (handle) => addGuest(handle, 'b')),
      write('c', () => Promise.reject(new Error('A bug'))),
      write('d'),
    ]),
  ).toEqual(['fulfilled', 'rejected', 'rejected', 'fulfilled']);
  expect([await guestIds(database), heard.sort()]).toEqual([
    ['a', 'd'],
    ['a', 'd'],
  ]);
});

test('a database from a later release is refused, untouched', async () => {
  const settings = await emptySettings();
  const database = await Database.open(settings, () => {});
  await database.write(async (writer) => {
    await sql`insert into kysely_migration values ('9999-later', '2099-01-01')`.execute(writer.sql);
  });
  await database.close();
  const files = () =>
    readdirSync(settings.dataDir).map((name) => [
      name,
      readFileSync(join(settings.dataDir, name), 'base64'),
    ]);
  const before = files();
  await expect(open(settings)).rejects.toThrow(/written by a newer Home Poker/);
  expect(files()).toEqual(before);
});

describe.skipIf(inject('postgresUrl'))('SQLite', () => {
  test('writes that arrive together share a commit', async () => {
    const database = await open(await emptySettings());
    const handles = await Promise.all(
      ['a', 'b', 'c'].map((id) =>
        database.write((writer) => addGuest(writer.sql, id).then(() => writer.sql)),
      ),
    );
    expect(new Set(handles).size).toBe(1);
  });

  test('a write that fills the disk fails alone', async () => {
    const database = await open(await emptySettings());
    await database.read(async (handle) => {
      const { rows } = await sql`pragma page_count`.execute(handle);
      await sql.raw(`pragma max_page_count = ${rows[0].page_count + 2}`).execute(handle);
    });
    const write = (id, name) => database.write((writer) => addGuest(writer.sql, id, name));
    const [first, large, last] = await Promise.allSettled([
      write('a'),
      write('b', 'x'.repeat(100_000)),
      write('c'),
    ]);
    expect([first.status, last.status]).toEqual(['fulfilled', 'fulfilled']);
    expect(describeStorageFault(large.reason)).toMatch(/disk is full/);
    expect(await guestIds(database)).toEqual(['a', 'c']);
  });

  test('while nothing can be saved, people still read their games', async () => {
    const server = await startServer({}, { logStream: { write() {} } });
    const asha = await server.signIn('Asha');
    const game = await asha.startGame([asha.player]);
    await server.services.database.read((handle) => sql`pragma query_only = on`.execute(handle));
    // A week on, the sign-in is due to be extended.
    server.skewMs += 7 * 86_400_000;
    expect(await asha.game(game.id)).toEqual(game);
    expect((await asha.request('POST /api/tables', { name: 'Thursday' })).status).toBe(503);
  });

  test('nothing is acknowledged into a file that has gone', async () => {
    const settings = await emptySettings();
    const database = await open(settings);
    const path = databasePath(settings.dataDir);
    renameSync(path, `${path}.moved`);
    const error = await database
      .write((writer) => addGuest(writer.sql, 'a'))
      .catch((failure) => failure);
    expect(describeStorageFault(error)).toMatch(/cannot reach its database/);
    renameSync(`${path}.moved`, path);
    await database.write((writer) => addGuest(writer.sql, 'b'));
    expect(await guestIds(database)).toEqual(['b']);
  });

  test('an upgrade keeps a backup from before it, and a plain start keeps none', async () => {
    const settings = await emptySettings();
    await withSqliteFile(databasePath(settings.dataDir), {}, async (file) => {
      await migrate(kyselyOnFile(file));
      await addGuest(kyselyOnFile(file), 'a');
    });
    const released = Object.keys(MIGRATIONS).at(-1);
    MIGRATIONS['9999'] = statements(`update guests set id = 'upgraded'`);
    onTestFinished(() => delete MIGRATIONS['9999']);
    expect(await guestIds(await open(settings))).toEqual(['upgraded']);
    await open(settings);
    const folder = join(settings.dataDir, 'backups');
    expect(readdirSync(folder)).toEqual([expect.stringMatching(/^before-upgrade-.*\.sqlite$/)]);
    await withSqliteFile(join(folder, readdirSync(folder)[0]), {}, async (file) => {
      expect((await schemaState(kyselyOnFile(file))).latest).toBe(released);
      expect(file.prepare('select id from guests').pluck().all()).toEqual(['a']);
    });
  });

  test.skipIf(process.platform === 'win32')('only their owner can read its files', async () => {
    const settings = await emptySettings();
    await open(settings);
    const path = databasePath(settings.dataDir);
    for (const file of [path, `${path}-wal`]) expect(statSync(file).mode & 0o077).toBe(0);
  });

  test('a folder has one holder at a time', async () => {
    const { dataDir } = await emptySettings();
    const unlock = lockDataFolder(dataDir);
    expect(() => lockDataFolder(dataDir)).toThrow(/Another Home Poker server is using/);
    unlock();
    lockDataFolder(dataDir)();
  });
});

describe.runIf(inject('postgresUrl'))('PostgreSQL', () => {
  const dropListeners = (database) =>
    database.read((handle) =>
      sql`select pg_terminate_backend(pid) from pg_locks
        where locktype = 'advisory' and objid = ${SERVERS_LOCK}
        and database = (select oid from pg_database where datname = current_database())`.execute(
        handle,
      ),
    );

  test('each process hears a commit once, and hears of a gap after reconnecting', async () => {
    const settings = await emptySettings();
    const [one, other] = await Promise.all([open(settings), open(settings)]);
    const heard = [heardBy(one), heardBy(other)];
    const announce = (database, id) =>
      database.write(async (writer) => writer.announce('game', [id]));
    await announce(one, 'a');
    await expect.poll(() => heard).toEqual([['a'], ['a']]);

    await dropListeners(one);
    await expect
      .poll(() => heard, { timeout: 20_000 })
      .toEqual([
        ['a', 'gap'],
        ['a', 'gap'],
      ]);
    await announce(other, 'b');
    await expect
      .poll(() => heard)
      .toEqual([
        ['a', 'gap', 'b'],
        ['a', 'gap', 'b'],
      ]);
  });

  test('after a failover to a standby that was behind, no game comes from memory', async () => {
    const server = await startServer({}, { logStream: { write() {} } });
    const { database } = server.services;
    const asha = await server.signIn('Asha');
    const { id } = await asha.startGame([asha.player]);
    const reconnected = once(database.announcements, 'gap');
    // The same version now stands for another game.
    await database.write((writer) =>
      writer.sql.updateTable('games').set({ name: 'On the standby' }).execute(),
    );
    await dropListeners(database);
    await reconnected;
    expect((await asha.game(id)).name).toBe('On the standby');
  });

  test('a full disk and a read-only standby are told apart from a bug', async () => {
    const database = await open(await emptySettings());
    const faultOf = (statement) =>
      database
        .write(async (writer) => {
          await statement.execute(writer.sql);
          await addGuest(writer.sql, 'a');
        })
        .catch(describeStorageFault);
    expect(await faultOf(sql`do $$ begin raise disk_full; end $$`)).toMatch(/disk is full/);
    expect(await faultOf(sql`set transaction read only`)).toMatch(/cannot reach/);
    expect(await faultOf(sql`select 1 / 0`)).toBeNull();
  });

  test('both sides of a deadlock go through', async () => {
    const database = await open(await emptySettings());
    const holding = { a: Promise.withResolvers(), b: Promise.withResolvers() };
    for (const id of ['a', 'b']) await database.write((writer) => addGuest(writer.sql, id));
    const cross = (first, second) =>
      database.write(async (writer) => {
        const touch = (id) =>
          writer.sql.updateTable('guests').set({ createdAt: 1 }).where('id', '=', id).execute();
        await sql`set local deadlock_timeout = 50`.execute(writer.sql);
        await touch(first);
        holding[first].resolve();
        await holding[second].promise;
        await touch(second);
      });
    expect(await outcomes([cross('a', 'b'), cross('b', 'a')])).toEqual(['fulfilled', 'fulfilled']);
  });
});
