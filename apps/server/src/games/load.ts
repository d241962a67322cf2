import type { Entry, Seat } from '@homepoker/core';
import type { Sql } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import type { Schema } from '../db/schema.ts';
import { loadFelt } from '../dealer/felts.ts';
import { loadTournament } from '../tournaments/load.ts';
import type { StoredGame } from './stored-game.ts';

interface OfGame {
  readonly gameId: string;
}

// A claim or a merge loads years of games while it holds the writer.
const selectSeats = prepared((sql, { gameId }: OfGame) =>
  sql
    .selectFrom('seats')
    .leftJoin('users', 'users.id', 'seats.userId')
    .leftJoin('guests', 'guests.id', 'seats.guestId')
    .select(({ fn }) => [
      'seats.id',
      'seats.userId',
      'seats.guestId',
      fn.coalesce('users.displayName', 'guests.name').$notNull().as('name'),
      'users.avatarUrl',
      'seats.rsvp',
    ])
    .where('gameId', '=', gameId)
    .orderBy('position'),
);
const selectEntries = prepared((sql, { gameId }: OfGame) =>
  sql.selectFrom('entries').selectAll().where('gameId', '=', gameId).orderBy('position'),
);
const selectChipSet = prepared((sql, { gameId }: OfGame) =>
  sql
    .selectFrom('chipKinds')
    .select(['colour', 'value'])
    .where('gameId', '=', gameId)
    .orderBy('position'),
);
const selectTransfers = prepared((sql, { gameId }: OfGame) =>
  sql.selectFrom('transfers').selectAll().where('gameId', '=', gameId).orderBy('position'),
);
const selectMarks = prepared((sql, { gameId }: OfGame) =>
  sql.selectFrom('outboxMarks').select(['outbox', 'seq']).where('gameId', '=', gameId),
);

/** Names live with the user or guest, so that a new name shows in every game. */
export function loadSeats(sql: Sql, gameId: string): Promise<Seat[]> {
  return selectSeats(sql, { gameId });
}

async function loadSharers(
  sql: Sql,
  gameId: string,
  entries: readonly Pick<Entry, 'kind'>[],
): Promise<Map<string, { seatId: string }[]>> {
  if (!entries.some(({ kind }) => kind === 'cost')) return new Map();
  const rows = await sql
    .selectFrom('sharers')
    .select(['entryId', 'seatId'])
    .where('gameId', '=', gameId)
    .orderBy('position')
    .execute();
  return Map.groupBy(rows, ({ entryId }) => entryId);
}

export async function loadGame(
  sql: Sql,
  { version, ...head }: Schema['games'],
): Promise<StoredGame> {
  const seats = await loadSeats(sql, head.id);
  const ofGame = { gameId: head.id };
  const entries = await selectEntries(sql, ofGame);
  const sharers = await loadSharers(sql, head.id, entries);
  const chipSet = await selectChipSet(sql, ofGame);
  const transfers = await selectTransfers(sql, ofGame);
  const marks = await selectMarks(sql, ofGame);
  return {
    version,
    entryVersions: entries.map((row) => row.version),
    applied: Object.fromEntries(marks.map(({ outbox, seq }) => [outbox, seq])),
    game: {
      ...head,
      ...(await loadTournament(sql, head)),
      ...(await loadFelt(sql, head)),
      chipSet,
      seats,
      entries: entries.map(({ gameId: _, position: __, version: ___, ...entry }) => ({
        ...entry,
        sharerIds: sharers.get(entry.id)?.map(({ seatId }) => seatId) ?? [],
      })),
      transfers: transfers.map(({ gameId: _, position: __, manual, ...transfer }) => ({
        ...transfer,
        manual: manual === 1,
      })),
    },
  };
}
