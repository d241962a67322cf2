import { setImmediate } from 'node:timers/promises';
import { isRefusal, type Refusal, refuse } from '@homepoker/core';
import { buildGame, type ImportTarget } from '@homepoker/ledger-io/games';
import type { ImportHead, KeyedNight } from '@homepoker/protocol';
import type { Sql, Writer } from '../db/database.ts';
import { setDeadline } from '../deadlines/deadlines.ts';
import { newId } from '../secrets.ts';
import { addNewGuests, readTarget } from './people.ts';
import type { ImportRow } from './schema.ts';
import { IMPORT_WORK } from './work.ts';

const DAY_MS = 86_400_000;
/** How long games are checked before other requests get a turn. */
const CHECKING_MS = 8;
const BUSY = refuse('wrongStatus', 'Another import at this table is still being saved or undone.');
const ALREADY_SENT = refuse('wrongStatus', 'This import has been saved.');

/** Beginning again under the same id starts afresh, until the import is saved. */
export async function beginImport(
  writer: Writer,
  ids: Pick<ImportRow, 'id' | 'tableId' | 'createdBy' | 'createdAt'>,
  { people, ...head }: ImportHead,
): Promise<Refusal | null> {
  const { sql } = writer;
  if (head.arrival === 'settleUp' && head.gameCount > 1)
    return refuse('invalid', 'Only one game can open at Settle-up.');
  // A table has one upload at a time, which bounds what abandoned ones can hold.
  await sql
    .deleteFrom('imports')
    .where('tableId', '=', ids.tableId)
    .where('status', '=', 'uploading')
    .execute();
  const row: ImportRow = {
    ...ids,
    ...head,
    status: 'uploading',
    failure: null,
    handled: 0,
    added: 0,
  };
  const made = await sql
    .insertInto('imports')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!made) return refuse('idTaken', 'That import already exists.');
  const rows = people.map(({ who, nameDigests }, position) => ({
    importId: row.id,
    position,
    ...('id' in who
      ? { personId: who.id, isNew: 0 as const, newName: null }
      : { personId: newId(), isNew: 1 as const, newName: who.newGuest }),
    nameDigests: nameDigests.join(' '),
  }));
  await sql.insertInto('importPeople').values(rows).execute();
  await setDeadline(writer, IMPORT_WORK, row.id, row.createdAt + DAY_MS);
  const target = await readTarget(sql, row);
  return isRefusal(target) ? target : null;
}

/** Builds each game and throws it away, so that writing it later cannot be refused. */
export async function firstFault(
  nights: readonly KeyedNight[],
  from: number,
  target: Omit<ImportTarget, 'gameId'>,
  now: number,
): Promise<Refusal | null> {
  let pauseAt = performance.now() + CHECKING_MS;
  for (const [index, night] of nights.entries()) {
    const game =
      night.startedAt > now + DAY_MS
        ? refuse('invalid', 'Its date is in the future.')
        : buildGame(night, { ...target, gameId: 'checking' });
    if (isRefusal(game)) return refuse(game.code, `Game ${from + index + 1}: ${game.message}`);
    if (performance.now() > pauseAt) {
      await setImmediate();
      pauseAt = performance.now() + CHECKING_MS;
    }
  }
  return null;
}

export async function stageNights(
  sql: Sql,
  row: ImportRow,
  from: number,
  nights: readonly KeyedNight[],
): Promise<Refusal | null> {
  if (row.status !== 'uploading') return ALREADY_SENT;
  if (from + nights.length > row.gameCount)
    return refuse('invalid', `This import has ${row.gameCount} games.`);
  await sql
    .insertInto('stagedNights')
    .values(
      nights.map((night, index) => ({
        importId: row.id,
        position: from + index,
        night: JSON.stringify(night),
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return null;
}

async function isTableBusy(sql: Sql, { id, tableId }: ImportRow): Promise<boolean> {
  const other = await sql
    .selectFrom('imports')
    .select('id')
    .where('tableId', '=', tableId)
    .where('id', '!=', id)
    .where('status', 'in', ['saving', 'undoing'])
    .executeTakeFirst();
  return other !== undefined;
}

async function setToWork(
  writer: Writer,
  id: string,
  status: 'saving' | 'undoing',
  now: number,
): Promise<null> {
  await writer.sql.updateTable('imports').set({ status }).where('id', '=', id).execute();
  await setDeadline(writer, IMPORT_WORK, id, now);
  return null;
}

/** The moment of commitment: before it nothing shows, and after it every game will. */
export async function commitImport(
  writer: Writer,
  row: ImportRow,
  now: number,
): Promise<Refusal | null> {
  const { sql } = writer;
  if (row.status !== 'uploading') return null;
  const { staged } = await sql
    .selectFrom('stagedNights')
    .select(({ fn }) => fn.countAll<number>().as('staged'))
    .where('importId', '=', row.id)
    .executeTakeFirstOrThrow();
  if (staged < row.gameCount)
    return refuse('wrongStatus', `Only ${staged} of ${row.gameCount} games have arrived.`);
  if (await isTableBusy(sql, row)) return BUSY;
  const target = await readTarget(sql, row);
  if (isRefusal(target)) return target;
  await addNewGuests(sql, row, now);
  return setToWork(writer, row.id, 'saving', now);
}

export async function undoImport(
  writer: Writer,
  row: ImportRow,
  now: number,
): Promise<Refusal | null> {
  if (row.status === 'undoing' || row.status === 'undone') return null;
  if (row.status === 'uploading') {
    await writer.sql.deleteFrom('imports').where('id', '=', row.id).execute();
    return null;
  }
  // The other may be skipping nights that this one is about to take away.
  if (await isTableBusy(writer.sql, row)) return BUSY;
  return setToWork(writer, row.id, 'undoing', now);
}
