// A series has one night on the calendar. Once that is under way or off, the next is made.
import {
  createGame,
  type Game,
  isRefusal,
  lastGameOf,
  MISSED_AFTER_MS,
  nameOn,
} from '@homepoker/core';
import { nextNightAt } from '@homepoker/core/repeating';
import type { Sql, Writer } from '../db/database.ts';
import { setDeadline } from '../deadlines/deadlines.ts';
import type { StoredGame } from '../games/stored-game.ts';
import { newId } from '../secrets.ts';
import type { Services } from '../services.ts';
import { readMemberIds } from '../tables/queries.ts';

/** A group that has stopped playing should not be invited for ever. */
const MOST_MISSED = 3;

function nextIsDueAt(game: Game | null): number | null {
  if (!game || game.repeat === null || game.scheduledAt === null) return null;
  return game.status === 'scheduled' ? game.scheduledAt + MISSED_AFTER_MS : 0;
}

export async function followSeries(
  writer: Writer,
  before: Game | null,
  after: Game,
): Promise<void> {
  const dueAt = nextIsDueAt(after);
  if (dueAt !== nextIsDueAt(before)) await setDeadline(writer, 'nextNight', after.id, dueAt);
}

/** Whether the latest nights of the series' table were all left unstarted. */
async function isAbandoned(sql: Sql, { tableId, scheduledAt }: Game): Promise<boolean> {
  const latest = await sql
    .selectFrom('games')
    .select('status')
    .where('tableId', '=', tableId)
    .where('scheduledAt', '<=', scheduledAt)
    .orderBy('scheduledAt', 'desc')
    .limit(MOST_MISSED)
    .execute();
  return latest.filter(({ status }) => status === 'scheduled').length === MOST_MISSED;
}

/** An edit made offline can hand the series back to a night that has already passed it on. */
async function isPlanned(sql: Sql, { tableId }: Game, scheduledAt: number): Promise<boolean> {
  const twin = await sql
    .selectFrom('games')
    .select('id')
    .where('tableId', '=', tableId)
    .where('status', '=', 'scheduled')
    .where('scheduledAt', '=', scheduledAt)
    .where('repeat', 'is not', null)
    .executeTakeFirst();
  return twin !== undefined;
}

export async function makeNextNight(
  { games, now }: Services,
  writer: Writer,
  stored: StoredGame,
): Promise<void> {
  const { sql } = writer;
  const { game } = stored;
  const scheduledAt = nextNightAt(game, now());
  const isHosted = (await readMemberIds(sql, game.tableId)).includes(game.hostId);
  if (scheduledAt === null || !isHosted || (await isAbandoned(sql, game))) return;

  const repeatFrom = game.repeatFrom ?? game.scheduledAt;
  const name = nameOn(game.name, scheduledAt, game.timeZone);
  const setup = { ...lastGameOf(game).setup, name, scheduledAt, repeatFrom };
  const tap = { id: newId(), gameId: newId(), at: now(), userId: game.hostId };
  const next = createGame(
    { type: 'createGame', setup, hostName: '' },
    { ...tap, deviceId: 'server', locale: 'en-US' },
  );
  if (isRefusal(next)) throw new Error(`The next night was refused: ${next.message}`);
  await games.save(writer, stored, { ...game, repeat: null, repeatFrom: null });
  if (!(await isPlanned(sql, game, scheduledAt))) await games.save(writer, null, next);
}
