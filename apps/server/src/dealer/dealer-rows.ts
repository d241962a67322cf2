import type { Sql, Writer } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import { setDeadline } from '../deadlines/deadlines.ts';
import type { DealerRow } from './schema.ts';
import type { Wait } from './waiting.ts';

/** The kind of a dealer's deadline. */
export const DEALER = 'dealer';

type Changes = Wait & Partial<Pick<DealerRow, 'deals'>>;

const select = prepared((sql, { id }: { id: string }) =>
  sql.selectFrom('dealers').selectAll().where('id', '=', id),
);

const lock = prepared((sql, { id }: { id: string }) =>
  sql
    .updateTable('dealers')
    .set((column) => ({ version: column.ref('version') }))
    .where('id', '=', id)
    .returningAll(),
);

const update = prepared((sql, { id, ...changes }: Changes & { id: string }) =>
  sql
    .updateTable('dealers')
    .set((column) => ({ ...changes, version: column('version', '+', 1) }))
    .where('id', '=', id)
    .returning('version'),
);

export async function readDealer(sql: Sql, id: string): Promise<DealerRow | undefined> {
  return (await select(sql, { id }))[0];
}

export async function lockDealer({ sql }: Writer, id: string): Promise<DealerRow | undefined> {
  return (await lock(sql, { id }))[0];
}

/** Raises a locked dealer's version, sets its deadline and announces it. Returns the version. */
export async function saveDealer(writer: Writer, id: string, changes: Changes): Promise<number> {
  const [saved] = await update(writer.sql, { id, ...changes });
  if (!saved) throw new Error(`There is no dealer ${id}`);
  await setDeadline(writer, DEALER, id, changes.dueAt);
  writer.announce('dealer', [id]);
  return saved.version;
}
