import {
  FORMER_PLAYER,
  type Game,
  LIMITS,
  nameKey,
  type Refusal,
  type Seat,
} from '@homepoker/core';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import { readTableGuests } from '../guests/queries.ts';
import { newId } from '../secrets.ts';
import { readMemberIds, TABLE_FULL } from '../tables/queries.ts';

type Account = Pick<Schema['users'], 'id' | 'deletedAt'>;

/** A picked guest keeps that identity. A typed name, or an account, takes a free one that fits. */
function matchToRoster(
  newSeats: readonly Seat[],
  game: Game,
  roster: readonly Schema['guests'][],
): Map<Seat, string> {
  const seated = new Set(game.seats.map((seat) => seat.guestId));
  const free = new Map(
    roster
      .filter(({ id }) => !seated.has(id))
      .map(({ id, name, accountId }) => [id, { id, key: nameKey(name), accountId }]),
  );
  const matches = new Map<Seat, string>();
  for (const seat of newSeats) if (free.delete(seat.id)) matches.set(seat, seat.id);
  for (const seat of newSeats.filter((each) => !matches.has(each))) {
    const wanted = nameKey(seat.name);
    // A member who has left is not the guest who shares their name.
    const guest = [...free.values()].find(({ key, accountId }) =>
      seat.userId === null ? key === wanted : accountId === seat.userId,
    );
    if (guest && free.delete(guest.id)) matches.set(seat, guest.id);
  }
  return matches;
}

async function readAccounts(sql: Sql, seats: readonly Seat[]): Promise<Account[]> {
  const userIds = seats.flatMap(({ userId }) => userId ?? []);
  if (userIds.length === 0) return [];
  return sql.selectFrom('users').select(['id', 'deletedAt']).where('id', 'in', userIds).execute();
}

/** A host who lost their place at the table while offline keeps the night, outside the table. */
function asOneOff(game: Game): Game {
  return { ...game, tableId: null, repeat: null, repeatFrom: null };
}

/**
 * Finds each new guest on the table's roster, or adds them to it. An account that is not at the
 * table is seated as a guest too: they may have left while the host was offline, and refusing
 * Start would void the whole night behind it.
 */
export async function admitNewcomers(
  sql: Sql,
  before: Game | null,
  after: Game,
  now: number,
): Promise<Game | Refusal> {
  if (before?.seats === after.seats) return after;
  const known = new Set(before?.seats.map(({ id }) => id));
  const newSeats = after.seats.filter(({ id }) => !known.has(id));
  if (newSeats.length === 0) return after;

  const { tableId } = after;
  const memberIds = tableId === null ? [after.hostId] : await readMemberIds(sql, tableId);
  if (!before && !memberIds.includes(after.hostId))
    return admitNewcomers(sql, before, asOneOff(after), now);

  const guestSeats = newSeats.filter(
    ({ userId }) => userId === null || !memberIds.includes(userId),
  );
  if (guestSeats.length === 0) return after;
  const roster = tableId === null ? [] : await readTableGuests(sql, tableId);
  const guestIds = matchToRoster(guestSeats, after, roster);
  const strangers = guestSeats.filter((seat) => !guestIds.has(seat));
  if (strangers.length > 0) {
    if (memberIds.length + roster.length + strangers.length > LIMITS.peoplePerTable)
      return TABLE_FULL;
    const accounts = await readAccounts(sql, strangers);
    // A millisecond apart, so that the roster keeps the order they were typed in.
    const rows = strangers.map((seat, index) => {
      const id = newId();
      guestIds.set(seat, id);
      const account = accounts.find((each) => each.id === seat.userId);
      // A device that was offline may still know a deleted account by its name.
      const name = account?.deletedAt ? FORMER_PLAYER : seat.name;
      return { id, tableId, name, accountId: account?.id ?? null, createdAt: now + index };
    });
    await sql.insertInto('guests').values(rows).execute();
  }
  const seats = after.seats.map((seat) => {
    const guestId = guestIds.get(seat);
    return guestId === undefined ? seat : { ...seat, userId: null, guestId };
  });
  return { ...after, seats };
}

/** Someone taken out of a one-off game must not get back in with the link they have. */
export async function voidInviteAfterRemoval(
  sql: Sql,
  before: Game | null,
  after: Game,
): Promise<void> {
  if (!before || before.seats === after.seats) return;
  const kept = new Set(after.seats.map(({ userId }) => userId));
  if (before.seats.some(({ userId }) => userId !== null && !kept.has(userId))) {
    await sql.deleteFrom('gameInvites').where('gameId', '=', after.id).execute();
  }
}
