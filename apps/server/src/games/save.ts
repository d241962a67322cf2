import type { Game } from '@homepoker/core';
import { sql as raw } from 'kysely';
import type { Sql } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import type { Schema } from '../db/schema.ts';
import { saveFelt } from '../dealer/felts.ts';
import { saveTournament } from '../tournaments/save.ts';

// Well under either database's limit on bound values.
const ROWS_PER_STATEMENT = 500;

type ListTable = 'seats' | 'entries' | 'transfers';

interface ListChange<Item> {
  readonly gameId: string;
  readonly before: readonly Item[] | undefined;
  readonly after: readonly Item[];
}

function upsertInto(table: ListTable): (sql: Sql, ...rows: object[]) => Promise<unknown> {
  return prepared((sql, ...rows: [object, ...object[]]) => {
    const columns = Object.keys(rows[0]).filter((name) => name !== 'gameId' && name !== 'id');
    return sql
      .insertInto(table)
      .values(rows as never)
      .onConflict((conflict) =>
        conflict
          .columns(['gameId', 'id'])
          .doUpdateSet(
            Object.fromEntries(columns.map((name) => [name, raw.ref(`excluded.${name}`)])),
          ),
      );
  });
}

const UPSERTS = {
  seats: upsertInto('seats'),
  entries: upsertInto('entries'),
  transfers: upsertInto('transfers'),
};

const updateHead = prepared((sql, { id, ...changes }: Partial<Schema['games']> & { id: string }) =>
  sql.updateTable('games').set(changes).where('id', '=', id),
);

/** Setting a column rewrites its indexes, even to the value that it has. */
function changedFields<Head extends Partial<Game>>(before: Game, head: Head): Partial<Head> {
  return Object.fromEntries(
    Object.entries(head).filter(([name, value]) => value !== before[name as keyof Game]),
  ) as Partial<Head>;
}

/** Core replaces what it changes, so comparing references finds the rows to write. */
async function upsertChanged<Table extends ListTable, Item>(
  sql: Sql,
  table: Table,
  { gameId, before, after }: ListChange<Item>,
  toRow: (item: Item) => Omit<Schema[Table], 'gameId' | 'position'>,
): Promise<void> {
  if (before === after) return;
  const rows = after.flatMap((item, position) =>
    item === before?.[position] ? [] : [{ ...toRow(item), gameId, position }],
  );
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await UPSERTS[table](sql, ...rows.slice(start, start + ROWS_PER_STATEMENT));
  }
}

async function deleteRemoved(
  sql: Sql,
  table: ListTable,
  { gameId, before, after }: ListChange<{ id: string }>,
): Promise<void> {
  if (!before || before === after) return;
  const kept = new Set(after.map(({ id }) => id));
  const removed = before.map(({ id }) => id).filter((id) => !kept.has(id));
  if (removed.length === 0) return;
  await sql.deleteFrom(table).where('gameId', '=', gameId).where('id', 'in', removed).execute();
}

async function replaceChipSet(sql: Sql, before: Game | undefined, after: Game): Promise<void> {
  if (before?.chipSet === after.chipSet) return;
  if (before) await sql.deleteFrom('chipKinds').where('gameId', '=', after.id).execute();
  const rows = after.chipSet.map((kind, position) => ({ ...kind, gameId: after.id, position }));
  if (rows.length > 0) await sql.insertInto('chipKinds').values(rows).execute();
}

async function insertSharers(sql: Sql, before: Game | undefined, after: Game): Promise<void> {
  const gameId = after.id;
  for (const { id: entryId, sharerIds } of after.entries.slice(before?.entries.length)) {
    const rows = sharerIds.map((seatId, position) => ({ gameId, entryId, seatId, position }));
    if (rows.length > 0) await sql.insertInto('sharers').values(rows).execute();
  }
}

export async function saveGame(
  sql: Sql,
  before: Game | undefined,
  after: Game,
  version: number,
): Promise<void> {
  const {
    id: gameId,
    seats,
    entries,
    transfers,
    chipSet: _,
    tournament: _setup,
    play: _play,
    holdem: _holdem,
    felt: _felt,
    ...head
  } = after;
  await (before
    ? updateHead(sql, { ...changedFields(before, head), id: gameId, version })
    : sql
        .insertInto('games')
        .values({ ...head, id: gameId, version })
        .execute());

  const seatChange = { gameId, before: before?.seats, after: seats };
  const entryChange = { gameId, before: before?.entries, after: entries };
  const transferChange = { gameId, before: before?.transfers, after: transfers };
  await deleteRemoved(sql, 'transfers', transferChange);
  await deleteRemoved(sql, 'seats', seatChange);
  await upsertChanged(sql, 'seats', seatChange, ({ id, userId, guestId, rsvp }) => ({
    id,
    userId,
    guestId,
    rsvp,
  }));
  await upsertChanged(sql, 'entries', entryChange, ({ sharerIds: __, ...entry }) => ({
    ...entry,
    version,
  }));
  await insertSharers(sql, before, after);
  await replaceChipSet(sql, before, after);
  await saveTournament(sql, before, after);
  await saveFelt(sql, before, after);
  await upsertChanged(sql, 'transfers', transferChange, (transfer) => ({
    ...transfer,
    manual: transfer.manual ? (1 as const) : (0 as const),
  }));
}
