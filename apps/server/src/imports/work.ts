import { isRefusal, type Refusal } from '@homepoker/core';
import { buildGame } from '@homepoker/ledger-io/games';
import type { KeyedNight } from '@homepoker/protocol';
import type { Writer } from '../db/database.ts';
import { type DeadlineHandler, setDeadline } from '../deadlines/deadlines.ts';
import type { GameStore } from '../games/store.ts';
import { newId } from '../secrets.ts';
import type { Services } from '../services.ts';
import { lockTable, readMemberIds } from '../tables/queries.ts';
import { dropUnusedGuests, readTarget, rememberMatches } from './people.ts';
import { readImport } from './queries.ts';
import type { ImportRow } from './schema.ts';

export const IMPORT_WORK = 'importWork';
/** How long an import holds the database, which on SQLite has one writer. It then rests as long. */
export const SLICE_MS = 8;
const MOST_PER_SLICE = 25;

type Progress = Pick<ImportRow, 'status' | 'failure' | 'handled' | 'added'>;
type Slice = (
  games: GameStore,
  writer: Writer,
  row: ImportRow,
  isTimeUp: () => boolean,
) => Promise<Partial<Progress>>;

const saveSome: Slice = async (games, writer, row, isTimeUp) => {
  const { sql } = writer;
  const { id: importId, tableId } = row;
  let { handled, added } = row;
  const takeBack = ({ message }: Refusal): Partial<Progress> => ({
    status: 'undoing',
    failure: message,
    handled,
    added,
  });
  const target = await readTarget(sql, row);
  if (isRefusal(target)) return takeBack(target);

  const staged = await sql
    .selectFrom('stagedNights')
    .select('night')
    .where('importId', '=', importId)
    .orderBy('position')
    .limit(MOST_PER_SLICE)
    .execute();
  for (const { night: json } of staged) {
    const night = JSON.parse(json) as KeyedNight;
    const { key } = night;
    const known = await sql
      .selectFrom('importedGames')
      .select('gameId')
      .where('tableId', '=', tableId)
      .where('key', '=', key)
      .executeTakeFirst();
    if (!known) {
      const game = buildGame(night, { ...target, gameId: newId() });
      if (isRefusal(game)) return takeBack(game);
      await games.save(writer, null, game);
      await sql
        .insertInto('importedGames')
        .values({ tableId, key, importId, gameId: game.id })
        .execute();
      added += 1;
    }
    handled += 1;
    if (isTimeUp()) break;
  }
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
async function emptyGame(games: GameStore, writer: Writer, gameId: string): Promise<void> {
  const stored = await games.lock(writer, gameId);
  if (!stored) return;
  for (const table of ['sharers', 'entries'] as const) {
    await writer.sql.deleteFrom(table).where('gameId', '=', gameId).execute();
  }
  await games.save(writer, stored, {
    ...stored.game,
    status: 'cancelled',
    startedAt: null,
    endedAt: null,
    bankerSeatId: null,
    seats: [],
    entries: [],
    transfers: [],
  });
}

const undoSome: Slice = async (games, writer, row, isTimeUp) => {
  const { sql } = writer;
  const own = await sql
    .selectFrom('importedGames')
    .select(['gameId', 'key'])
    .where('importId', '=', row.id)
    .orderBy('gameId')
    .limit(MOST_PER_SLICE)
    .execute();
  let { added } = row;
  for (const { gameId, key } of own) {
    await emptyGame(games, writer, gameId);
    await sql
      .deleteFrom('importedGames')
      .where('tableId', '=', row.tableId)
      .where('key', '=', key)
      .execute();
    added -= 1;
    if (isTimeUp()) break;
  }
  if (own.length > 0) return { added };
  await sql.deleteFrom('stagedNights').where('importId', '=', row.id).execute();
  await dropUnusedGuests(sql, row.id);
  return { status: 'undone' };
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

      const stopAt = performance.now() + SLICE_MS;
      const slice = row.status === 'saving' ? saveSome : undoSome;
      const progress = await slice(
        games,
        withoutHome(writer),
        row,
        () => performance.now() > stopAt,
      );
      await sql.updateTable('imports').set(progress).where('id', '=', importId).execute();
      if (progress.status === 'saved' || progress.status === 'undone') {
        writer.announce('home', await readMemberIds(sql, row.tableId));
      } else {
        await setDeadline(writer, IMPORT_WORK, importId, now() + SLICE_MS);
      }
    },
  };
}
