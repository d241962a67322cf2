import { type Game, isRefusal, type Refusal } from '@homepoker/core';
import { buildGame, lastKeyOfNight, nightOfKey } from '@homepoker/ledger-io/games';
import type { KeyedNight } from '@homepoker/protocol';
import type { Sql, Writer } from '../db/database.ts';
import { type DeadlineHandler, setDeadline } from '../deadlines/deadlines.ts';
import type { GameStore } from '../games/store.ts';
import type { StoredGame } from '../games/stored-game.ts';
import { newId } from '../secrets.ts';
import type { Services } from '../services.ts';
import { lockTable, readMemberIds } from '../tables/queries.ts';
import { dropUnusedGuests, readTarget, rememberMatches } from './people.ts';
import { readImport } from './queries.ts';
import type { ImportRow } from './schema.ts';

export const IMPORT_WORK = 'importWork';
// An import holds the database, which on SQLite has one writer, for a slice at a time. A slice is
// measured in seats: by the clock, a slow machine would spend it all on starting and committing.
const SEATS_PER_SLICE = 80;
const SEATS_FOR_A_GAME = 2;
const MOST_PER_SLICE = 25;
/** Of a slice's time. It outlasts the commit, so that a waiting tap does not share the next slice's. */
const REST_SHARE = 0.5;

type Progress = Pick<ImportRow, 'status' | 'failure' | 'handled' | 'added'>;
type Slice = (games: GameStore, writer: Writer, row: ImportRow) => Promise<Partial<Progress>>;

/** The first games, as many as make a slice. */
function sliceOf<Item>(items: readonly Item[], seatsOf: (item: Item) => number): Item[] {
  let room = SEATS_PER_SLICE;
  return items.filter((item, at) => (room -= seatsOf(item) + SEATS_FOR_A_GAME) >= 0 || at === 0);
}

/**
 * An import's games sort together and in order, so a slice changes few pages of each index. The
 * random end keeps anyone from taking the next id first.
 */
function gameIdAt(importId: string, position: number): string {
  return importId.slice(0, 4) + String(position).padStart(5, '0') + newId().slice(0, 10);
}

async function nextNights(sql: Sql, importId: string): Promise<KeyedNight[]> {
  const staged = await sql
    .selectFrom('stagedNights')
    .select('night')
    .where('importId', '=', importId)
    .orderBy('position')
    .limit(MOST_PER_SLICE)
    .execute();
  return sliceOf(
    staged.map(({ night }) => JSON.parse(night) as KeyedNight),
    ({ results }) => results.length,
  );
}

async function knownNights(
  sql: Sql,
  tableId: string,
  nights: readonly KeyedNight[],
): Promise<Set<string>> {
  const keys = nights.map(({ key }) => key);
  const withFigures = keys.filter((key) => key !== nightOfKey(key));
  const known = await sql
    .selectFrom('importedGames')
    .select('key')
    // The table is named in each branch, so that each is a look-up in the index.
    .where((where) =>
      where.or(
        [
          where('key', 'in', keys),
          ...withFigures.map((key) => where.between('key', nightOfKey(key), lastKeyOfNight(key))),
        ].map((isNight) => where.and([where('tableId', '=', tableId), isNight])),
      ),
    )
    .execute();
  return new Set(known.map(({ key }) => nightOfKey(key)));
}

const takeBack = ({ message }: Refusal): Partial<Progress> => ({
  status: 'undoing',
  failure: message,
});

const saveSome: Slice = async (games, writer, row) => {
  const { sql } = writer;
  const { id: importId, tableId } = row;
  const target = await readTarget(sql, row);
  if (isRefusal(target)) return takeBack(target);

  const nights = await nextNights(sql, importId);
  const known = await knownNights(sql, tableId, nights);
  const fresh = new Map<string, Game>();
  for (const [index, night] of nights.entries()) {
    if (known.has(nightOfKey(night.key))) continue;
    known.add(nightOfKey(night.key));
    const game = buildGame(night, { ...target, gameId: gameIdAt(importId, row.handled + index) });
    if (isRefusal(game)) return takeBack(game);
    fresh.set(night.key, game);
  }
  for (const game of fresh.values()) await games.save(writer, null, game);
  const imported = [...fresh].map(([key, { id: gameId }]) => ({ tableId, key, importId, gameId }));
  if (imported.length > 0) await sql.insertInto('importedGames').values(imported).execute();

  const handled = row.handled + nights.length;
  const added = row.added + fresh.size;
  await sql
    .deleteFrom('stagedNights')
    .where('importId', '=', importId)
    .where('position', '<', handled)
    .execute();
  if (handled < row.gameCount) return { handled, added };
  await dropUnusedGuests(sql, importId);
  await rememberMatches(sql, row);
  return { handled, added, status: 'saved' };
};

/** What is left is an empty cancelled game, whose version tells every device that holds the old one. */
const EMPTIED = {
  status: 'cancelled',
  startedAt: null,
  endedAt: null,
  bankerSeatId: null,
  seats: [],
  entries: [],
  transfers: [],
} as const satisfies Partial<Game>;

async function nextGameIds(sql: Sql, importId: string): Promise<string[]> {
  const own = await sql
    .selectFrom('importedGames')
    .select((select) => [
      'gameId',
      select
        .selectFrom('seats')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('seats.gameId', '=', 'importedGames.gameId')
        .as('seats'),
    ])
    .where('importId', '=', importId)
    .orderBy('gameId')
    .limit(MOST_PER_SLICE)
    .execute();
  return sliceOf(own, ({ seats }) => seats ?? 0).map(({ gameId }) => gameId);
}

const undoSome: Slice = async (games, writer, row) => {
  const { sql } = writer;
  const gameIds = await nextGameIds(sql, row.id);
  if (gameIds.length === 0) {
    await sql.deleteFrom('stagedNights').where('importId', '=', row.id).execute();
    await dropUnusedGuests(sql, row.id);
    return { status: 'undone' };
  }
  const locked: StoredGame[] = [];
  for (const gameId of gameIds) {
    const stored = await games.lock(writer, gameId);
    if (stored) locked.push(stored);
  }
  for (const table of ['sharers', 'entries'] as const)
    await sql.deleteFrom(table).where('gameId', 'in', gameIds).execute();
  for (const stored of locked) await games.save(writer, stored, { ...stored.game, ...EMPTIED });
  await sql
    .deleteFrom('importedGames')
    .where('importId', '=', row.id)
    .where('gameId', 'in', gameIds)
    .execute();
  return { added: row.added - gameIds.length };
};

/** Every member would otherwise read Home again after each slice. */
function withoutHome(writer: Writer): Writer {
  return {
    ...writer,
    announce: (kind, ids) => (kind === 'home' ? undefined : writer.announce(kind, ids)),
  };
}

/** Writes or undoes an import a slice at a time. Being a deadline, it carries on after a restart. */
export function importDeadline({ games, now }: Services): DeadlineHandler {
  return {
    async lock({ sql }, importId) {
      const row = await readImport(sql, importId);
      if (row) await lockTable(sql, row.tableId);
    },

    async fire(writer, importId) {
      const { sql } = writer;
      const row = await readImport(sql, importId);
      if (row?.status === 'uploading')
        await sql.deleteFrom('imports').where('id', '=', importId).execute();
      if (row?.status !== 'saving' && row?.status !== 'undoing') return;

      const startedAt = performance.now();
      const slice = row.status === 'saving' ? saveSome : undoSome;
      const progress = await slice(games, withoutHome(writer), row);
      await sql.updateTable('imports').set(progress).where('id', '=', importId).execute();
      if (progress.status === 'saved' || progress.status === 'undone') {
        writer.announce('home', await readMemberIds(sql, row.tableId));
      } else {
        const restMs = (performance.now() - startedAt) * REST_SHARE;
        await setDeadline(writer, IMPORT_WORK, importId, now() + restMs);
      }
    },
  };
}
