import { type Game, UNFINISHED } from '@homepoker/core';
import type { GameFollower } from '../games/store.ts';

declare module '../db/schema.ts' {
  interface Schema {
    /** Games that are unfinished or owed for, so that Home never scans a user's whole history. */
    openSeats: { userId: string; gameId: string };
  }
}

function usersConcerned({ status, seats, transfers }: Game): string[] {
  const unpaid = new Set(
    transfers.flatMap(({ paidAt, fromSeatId, toSeatId }) =>
      paidAt === null ? [fromSeatId, toSeatId] : [],
    ),
  );
  return seats
    .filter(({ id }) => UNFINISHED.includes(status) || unpaid.has(id))
    .flatMap(({ userId }) => userId ?? []);
}

export const followOpenSeats: GameFollower = async ({ sql }, before, after) => {
  const earlier = before ? usersConcerned(before) : [];
  const userIds = usersConcerned(after);
  if (earlier.join() === userIds.join()) return;
  if (before) await sql.deleteFrom('openSeats').where('gameId', '=', after.id).execute();
  if (userIds.length === 0) return;
  await sql
    .insertInto('openSeats')
    .values(userIds.map((userId) => ({ userId, gameId: after.id })))
    .execute();
};
