import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { sql } from 'kysely';
import { describe, expect, inject, onTestFinished, test } from 'vitest';
import { readSettings } from '../settings.ts';
import { emptyDatabase } from '../testing/server.ts';
import { Database } from './database.ts';
import { withPostgres } from './postgres-pool.ts';
import { databasePath } from './sqlite-file.ts';

const open = (settings) => Database.open(settings, () => {});
const emptySettings = async (template) => readSettings(await emptyDatabase(template));

/** A database that is still open after the statement. */
async function changedBy(statement) {
  const settings = await emptySettings('migrated');
  const database = await open(settings);
  onTestFinished(() => database.close());
  await database.write((writer) => sql.raw(statement).execute(writer.sql));
  return settings;
}

test.each([
  "update kysely_migration set name = '0001-accounts'",
  'alter table users drop column "paymentHandle"',
  'drop table era',
])("a database that is no release's is refused: %s", async (statement) => {
  await expect(open(await changedBy(statement))).rejects.toThrow(
    /does not have the tables of any Home Poker release/,
  );
});

test("an owner's own table does not stop the server", async () => {
  const opened = await open(await changedBy('create table notes (note text)'));
  await expect(opened.close()).resolves.toBeUndefined();
});

describe.skipIf(inject('postgresUrl'))('SQLite', () => {
  test('a refused folder is left as a crash left it', async () => {
    const crashed = await emptySettings();
    cpSync((await changedBy('drop table era')).dataDir, crashed.dataDir, { recursive: true });
    const path = databasePath(crashed.dataDir);
    const files = () => [path, `${path}-wal`].map((file) => readFileSync(file, 'base64'));
    const before = files();
    await expect(open(crashed)).rejects.toThrow(`${path} does not have the tables`);
    expect(files()).toEqual(before);
  });

  test('a damaged file is named, with the way back', async () => {
    const settings = await emptySettings();
    writeFileSync(databasePath(settings.dataDir), 'damaged '.repeat(1_000));
    await expect(open(settings)).rejects.toThrow(/sqlite is damaged.*restore FILE --replace/);
  });
});

describe.runIf(inject('postgresUrl'))('PostgreSQL', () => {
  test('an encoding that lacks some letters is refused', async () => {
    const settings = await emptySettings("template0 encoding 'LATIN1'");
    await expect(open(settings)).rejects.toThrow(/is in LATIN1.*createdb/);
  });

  test("another program's database is refused", async () => {
    const settings = await emptySettings();
    await withPostgres(settings.databaseUrl, (db) => sql`create table users (x int)`.execute(db));
    await expect(open(settings)).rejects.toThrow(/another program's tables.*createdb/);
  });
});
