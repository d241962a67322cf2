// Moves rows between a SQLite file and PostgreSQL. Tables and keys are read from the databases.
import { type Kysely, sql, type TableMetadata } from 'kysely';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import { kyselyOnFile, type SqliteFile } from '../db/sqlite-file.ts';

const ROWS_AT_A_TIME = 1_000;

type Row = Record<string, unknown>;

/** Home Poker's own tables, without the migration log. */
export async function tablesOf(db: Kysely<Schema>): Promise<TableMetadata[]> {
  return (await db.introspection.getTables()).filter(({ isView }) => !isView);
}

function* inBatches(rows: Iterable<Row>): Generator<Row[]> {
  let batch: Row[] = [];
  for (const row of rows) {
    if (batch.push(row) < ROWS_AT_A_TIME) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

export async function copyFromPostgres(snapshot: Sql, file: SqliteFile): Promise<void> {
  // The rows come in no particular order, and PostgreSQL has already checked their keys.
  file.pragma('foreign_keys = OFF');
  file.exec('begin');
  for (const { name, columns } of await tablesOf(kyselyOnFile(file))) {
    file.exec(`delete from "${name}"`);
    const values = columns.map((column) => `@${column.name}`).join();
    const insert = file.prepare(`insert into "${name}" values (${values})`);
    await sql`declare copied cursor for select * from ${sql.id(name)}`.execute(snapshot);
    for (;;) {
      const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_AT_A_TIME)} from copied`.execute(
        snapshot,
      );
      if (rows.length === 0) break;
      for (const row of rows) insert.run(row);
    }
    await sql`close copied`.execute(snapshot);
  }
  file.exec('commit');
}

/** Rows may refer to later rows, even in their own table, so keys are checked once all are in. */
async function withoutForeignKeys(
  transaction: Sql,
  names: readonly string[],
  work: () => Promise<void>,
): Promise<void> {
  const { rows: keys } = await sql<{ owner: string; name: string; definition: string }>`
    select relname as owner, conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and pg_table_is_visible(conrelid) and relname = any(${names})`.execute(
    transaction,
  );
  for (const { owner, name } of keys)
    await sql`alter table ${sql.id(owner)} drop constraint ${sql.id(name)}`.execute(transaction);
  await work();
  for (const { owner, name, definition } of keys)
    await sql`alter table ${sql.id(owner)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(
      transaction,
    );
}

/** Replaces the rows of every table. */
export async function copyToPostgres(file: SqliteFile, transaction: Sql): Promise<void> {
  const names = (await tablesOf(kyselyOnFile(file))).map(({ name }) => name);
  await withoutForeignKeys(transaction, names, async () => {
    for (const name of names) {
      const table = sql.id(name);
      await sql`truncate ${table}`.execute(transaction);
      for (const rows of inBatches(file.prepare<[], Row>(`select * from "${name}"`).iterate())) {
        await sql`insert into ${table}
          select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})`.execute(
          transaction,
        );
      }
      await sql`analyze ${table}`.execute(transaction);
    }
  });
}
