import { isRefusal, NOT_HOST, type Refusal } from '@homepoker/core';
import type { Database, Writer } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import { lockTable, NO_SUCH_TABLE, readMemberIds } from './queries.ts';

interface TableRequest {
  readonly userId: string;
  readonly params: { readonly tableId: string };
}

/** Makes the change with the table locked, if the caller may, and tells its members. */
export function changeTable<Reply>(
  database: Database,
  { userId, params }: TableRequest,
  by: 'host' | 'member',
  change: (writer: Writer, table: Schema['tables']) => Promise<Reply | Refusal>,
): Promise<Reply | Refusal> {
  return database.write(async (writer) => {
    const table = await lockTable(writer.sql, params.tableId);
    const memberIds = await readMemberIds(writer.sql, params.tableId);
    if (!table || !memberIds.includes(userId)) return NO_SUCH_TABLE;
    if (by === 'host' && table.hostId !== userId) return NOT_HOST;
    const outcome = await change(writer, table);
    if (!isRefusal(outcome)) writer.announce('home', memberIds);
    return outcome;
  });
}
