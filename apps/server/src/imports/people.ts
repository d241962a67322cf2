import { LIMITS, type Player, type Refusal, refuse } from '@homepoker/core';
import type { ImportTarget } from '@homepoker/ledger-io/games';
import { sql as raw } from 'kysely';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import { readMembers, readRoster, TABLE_FULL } from '../tables/queries.ts';
import type { ImportRow } from './schema.ts';

const PEOPLE_CHANGED: Refusal = refuse(
  'outOfDate',
  'Someone in this import is no longer at the table. Match the names again.',
);

async function readPlayers(sql: Sql, tableId: string): Promise<Map<string, Player>> {
  const members = (await readMembers(sql, tableId)).map(({ id, name }) => ({
    id,
    name,
    kind: 'member' as const,
  }));
  const guests = (await readRoster(sql, tableId)).map(({ id, name }) => ({
    id,
    name,
    kind: 'guest' as const,
  }));
  return new Map([...members, ...guests].map((player) => [player.id, player]));
}

function peopleOf(sql: Sql, importId: string): Promise<Schema['importPeople'][]> {
  return sql
    .selectFrom('importPeople')
    .selectAll()
    .where('importId', '=', importId)
    .orderBy('position')
    .execute();
}

/** What an import's games are built for, with its people as they are now. */
export async function readTarget(
  sql: Sql,
  row: ImportRow,
): Promise<Omit<ImportTarget, 'gameId'> | Refusal> {
  const players = await readPlayers(sql, row.tableId);
  const wanted = await peopleOf(sql, row.id);
  const people = wanted.flatMap(({ personId: id, newName }): Player | [] =>
    newName === null ? (players.get(id) ?? []) : { id, kind: 'guest', name: newName },
  );
  const host = players.get(row.createdBy);
  if (!host || people.length < wanted.length) return PEOPLE_CHANGED;
  const newcomers = wanted.filter(({ newName }) => newName !== null).length;
  if (players.size + newcomers > LIMITS.peoplePerTable) return TABLE_FULL;
  return { tableId: row.tableId, timeZone: row.timeZone, arrival: row.arrival, host, people };
}

export async function addNewGuests(
  sql: Sql,
  { id, tableId }: ImportRow,
  now: number,
): Promise<void> {
  // A millisecond apart, so that the roster keeps the file's order.
  const guests = (await peopleOf(sql, id)).flatMap(({ personId, newName, position }) =>
    newName === null ? [] : { id: personId, tableId, name: newName, createdAt: now + position },
  );
  if (guests.length === 0) return;
  await sql.insertInto('guests').values(guests).execute();
  await sql.updateTable('importPeople').set({ newName: null }).where('importId', '=', id).execute();
}

/** Takes off the roster those whom the import added and who are in no game. */
export async function dropUnusedGuests(sql: Sql, importId: string): Promise<void> {
  await sql
    .deleteFrom('guests')
    .where(
      'id',
      'in',
      sql
        .selectFrom('importPeople')
        .select('personId')
        .where('importId', '=', importId)
        .where('isNew', '=', 1),
    )
    .where((where) =>
      where.not(
        where.exists(
          where.selectFrom('seats').select('gameId').whereRef('seats.guestId', '=', 'guests.id'),
        ),
      ),
    )
    .execute();
}

export async function rememberMatches(sql: Sql, { id, tableId }: ImportRow): Promise<void> {
  const players = await readPlayers(sql, tableId);
  const people = (await peopleOf(sql, id)).filter(({ personId }) => players.has(personId));
  const matches = new Map(
    people.flatMap(({ personId, nameDigests }) =>
      (nameDigests.match(/\S+/g) ?? []).map((digest) => [digest, personId]),
    ),
  );
  if (matches.size === 0) return;
  await sql
    .insertInto('nameMatches')
    .values([...matches].map(([nameDigest, personId]) => ({ tableId, nameDigest, personId })))
    .onConflict((conflict) =>
      conflict
        .columns(['tableId', 'nameDigest'])
        .doUpdateSet({ personId: raw.ref('excluded.personId') }),
    )
    .execute();
}
