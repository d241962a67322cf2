import { FORMER_PLAYER } from '@homepoker/core';
import type { Sql, Writer } from '../db/database.ts';
import { lockGames } from '../games/change-all.ts';
import { readGuestGameIds } from '../guests/queries.ts';
import { passNameMatches } from '../imports/name-matches.ts';
import { leaveAnyTable } from '../public-tables/seating.ts';
import type { Services } from '../services.ts';
import { leaveGame, leaveTables } from './succession.ts';

/** Tables whose rows go with the account, in an order that their foreign keys allow. */
const OWN_ROWS = [
  'deviceLinks',
  'mutedPushKinds',
  'publicResults',
  'sessions',
  'identities',
] as const;

/** Guests who are known to be this person lose their name too. Returns the games they sit in. */
async function eraseAsGuest(sql: Sql, userId: string): Promise<string[]> {
  const guests = await sql
    .updateTable('guests')
    .set({ name: FORMER_PLAYER })
    .where('accountId', '=', userId)
    .returning('id')
    .execute();
  const gameIds = [];
  for (const { id } of guests) {
    await passNameMatches(sql, id, null);
    gameIds.push(...(await readGuestGameIds(sql, id)));
  }
  return gameIds;
}

export async function readSeatedGameIds(sql: Sql, userId: string): Promise<string[]> {
  const seats = await sql
    .selectFrom('seats')
    .select('gameId')
    .where('userId', '=', userId)
    .execute();
  return seats.map(({ gameId }) => gameId);
}

/** The user's row stays, blank, so that every game they played still balances. */
export async function deleteAccount(
  services: Services,
  writer: Writer,
  userId: string,
): Promise<void> {
  const { sql } = writer;
  await leaveTables(services, writer, userId);
  await sql
    .updateTable('users')
    .set({
      displayName: FORMER_PLAYER,
      avatarUrl: null,
      paymentHandle: null,
      deletedAt: services.now(),
    })
    .where('id', '=', userId)
    .execute();

  const gameIds = new Set([
    ...(await readSeatedGameIds(sql, userId)),
    ...(await eraseAsGuest(sql, userId)),
  ]);
  for (const stored of await lockGames(services.games, writer, [...gameIds])) {
    const left = await leaveGame(sql, stored.game, userId);
    // New seats make the store read their names again.
    await services.games.save(writer, stored, { ...left, seats: [...left.seats] });
  }

  await leaveAnyTable(writer, userId, services.now());
  await passNameMatches(sql, userId, null);
  await sql
    .deleteFrom('nudges')
    .where((is) => is('payeeId', '=', userId).or('payerId', '=', userId))
    .execute();
  for (const table of OWN_ROWS) await sql.deleteFrom(table).where('userId', '=', userId).execute();
  writer.announce('sessions', [userId]);
}
