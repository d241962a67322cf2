import { isDeepStrictEqual } from 'node:util';
import { EMPTY_TABLE, type Table } from '@homepoker/holdem';
import { sql as raw } from 'kysely';
import type { Sql } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import { fromStoredJson, toStoredJson } from '../dealer/stored-json.ts';
import type { Sitter } from '../dealer/venue.ts';
import type { PublicSeatRow, PublicTableRow } from './schema.ts';

const CHANGING_COLUMNS = Object.fromEntries(
  ['stack', 'timeouts', 'sittingOutSince', 'leaving'].map((name) => [
    name,
    raw.ref(`excluded.${name}`),
  ]),
);

const selectTable = prepared((sql, { tableId }: { tableId: string }) =>
  sql.selectFrom('publicTables').selectAll().where('id', '=', tableId),
);

const selectSeats = prepared((sql, { tableId }: { tableId: string }) =>
  sql.selectFrom('publicSeats').selectAll().where('tableId', '=', tableId).orderBy('position'),
);

const upsertSeats = prepared((sql, ...rows: PublicSeatRow[]) =>
  sql
    .insertInto('publicSeats')
    .values(rows)
    .onConflict((conflict) => conflict.columns(['tableId', 'id']).doUpdateSet(CHANGING_COLUMNS)),
);

const updateHand = prepared((sql, { id, handState }: { id: string; handState: string }) =>
  sql.updateTable('publicTables').set({ handState }).where('id', '=', id),
);

/** A public table as the database has it. */
export interface SavedTable {
  readonly head: Omit<PublicTableRow, 'handState'>;
  readonly seatRows: readonly PublicSeatRow[];
  readonly table: Table;
  readonly sitters: readonly Sitter[];
}

function sitterAt({ id, userId, leaving }: PublicSeatRow): Sitter {
  return { seatId: id, userId, isBot: userId === null, isLeaving: leaving === 1 };
}

export async function loadTable(sql: Sql, tableId: string): Promise<SavedTable | null> {
  const [row] = await selectTable(sql, { tableId });
  if (!row) return null;
  const seatRows = await selectSeats(sql, { tableId });
  const seats = seatRows.map(({ id, position, stack, timeouts, sittingOutSince }) => ({
    id,
    position,
    stack,
    timeouts,
    sittingOut: sittingOutSince !== null,
  }));
  const { handState, ...head } = row;
  const table = { ...(handState ? fromStoredJson<Table>(handState) : EMPTY_TABLE), seats };
  return { head, seatRows, table, sitters: seatRows.map(sitterAt) };
}

/** Writes the hand, and the seats that are new or changed. */
export async function saveTable(
  sql: Sql,
  { head, seatRows: before }: SavedTable,
  table: Table,
  sitters: readonly Sitter[],
  now: number,
): Promise<SavedTable> {
  const { seats, ...handState } = table;
  const rowBefore = (seatId: string): PublicSeatRow | undefined =>
    before.find(({ id }) => id === seatId);
  const seatRows = seats.map(({ sittingOut, ...seat }): PublicSeatRow => {
    const sitter = sitters.find(({ seatId }) => seatId === seat.id);
    return {
      ...seat,
      tableId: head.id,
      userId: sitter?.userId ?? null,
      sittingOutSince: sittingOut ? (rowBefore(seat.id)?.sittingOutSince ?? now) : null,
      leaving: sitter?.isLeaving ? 1 : 0,
    };
  });
  const changed = seatRows.filter((row) => !isDeepStrictEqual(row, rowBefore(row.id)));
  await upsertSeats(sql, ...changed);
  await updateHand(sql, { id: head.id, handState: toStoredJson(handState) });
  return { head, seatRows, table, sitters: seatRows.map(sitterAt) };
}
