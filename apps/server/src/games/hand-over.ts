import {
  type Game,
  handOver,
  isRefusal,
  NO_SUCH_GAME,
  NOT_HOST,
  type Player,
  type Refusal,
  refuse,
} from '@homepoker/core';
import type { Sql, Writer } from '../db/database.ts';
import { newId } from '../secrets.ts';
import type { Services } from '../services.ts';
import { readMembers } from '../tables/queries.ts';
import { canSee } from './access.ts';
import type { StoredGame } from './stored-game.ts';

/** A deleted account keeps its seat, but could never hand the game back. */
export function readSeatedAccounts(sql: Sql, game: Game): Promise<{ id: string; name: string }[]> {
  return sql
    .selectFrom('seats')
    .innerJoin('users', 'users.id', 'seats.userId')
    .select(['users.id', 'users.displayName as name'])
    .where('gameId', '=', game.id)
    .where('deletedAt', 'is', null)
    .execute();
}

/** A table's game can go to any of its members; a one-off, to any account with a seat. */
async function findMember(sql: Sql, game: Game, userId: string): Promise<Player | undefined> {
  const people =
    game.tableId === null
      ? await readSeatedAccounts(sql, game)
      : await readMembers(sql, game.tableId);
  const person = people.find(({ id }) => id === userId);
  return person && { id: userId, kind: 'member', name: person.name };
}

export async function handGameOver(
  { games, now }: Services,
  writer: Writer,
  { gameId, fromId, toId }: { gameId: string; fromId: string; toId: string },
): Promise<StoredGame | Refusal> {
  const stored = await games.lock(writer, gameId);
  if (!stored || !(await canSee(writer.sql, stored.game, fromId))) return NO_SUCH_GAME;
  if (stored.game.hostId !== fromId) return NOT_HOST;
  const member = await findMember(writer.sql, stored.game, toId);
  if (!member) return refuse('notAtTable', 'Only a member with an account can host.');
  const tap = { id: newId(), gameId, at: now(), userId: fromId, deviceId: '', locale: 'en-US' };
  const handed = handOver(stored.game, member, tap);
  return isRefusal(handed) ? handed : games.save(writer, stored, handed);
}
