import {
  isRefusal,
  NO_SUCH_GAME,
  NOT_HOST,
  type Refusal,
  refuse,
  seatOfUser,
  seatPlayers,
  UNFINISHED,
} from '@homepoker/core';
import type { Invitation } from '@homepoker/protocol';
import { readUser } from '../accounts/users.ts';
import type { Sql, Writer } from '../db/database.ts';
import { readVisibleGame } from '../games/access.ts';
import type { Handlers } from '../http/routes.ts';
import { newInviteCode } from '../secrets.ts';
import type { Services } from '../services.ts';
import { addMember, tableCountFault } from '../tables/membership.ts';
import { lockTable, readMemberIds } from '../tables/queries.ts';

const DEAD_LINK = refuse(
  'notFound',
  'This invite link no longer works. Ask the host for a new one.',
);

type InviteRoute =
  | 'GET /api/invites/:code'
  | 'POST /api/invites/:code'
  | 'GET /api/games/:gameId/invite'
  | 'POST /api/games/:gameId/invite';

export function inviteRoutes({ database, games, now }: Services): Handlers<InviteRoute> {
  async function findInvitation(
    sql: Sql,
    code: string,
    userId: string,
  ): Promise<Invitation | Refusal> {
    const table = await sql
      .selectFrom('tables')
      .innerJoin('users', 'users.id', 'tables.hostId')
      .select(['tables.id', 'tables.name', 'users.displayName as hostName'])
      .where('inviteCode', '=', code)
      .executeTakeFirst();
    if (table) {
      return {
        ...table,
        kind: 'table',
        joined: (await readMemberIds(sql, table.id)).includes(userId),
      };
    }
    const invite = await sql
      .selectFrom('gameInvites')
      .select('gameId')
      .where('code', '=', code)
      .executeTakeFirst();
    const game = invite && (await games.read(sql, invite.gameId))?.game;
    if (!game) return DEAD_LINK;
    const joined = seatOfUser(game, userId) !== undefined;
    if (!joined && !UNFINISHED.includes(game.status)) return DEAD_LINK;
    const hostName = (await readUser(sql, game.hostId)).displayName;
    return { kind: 'game', id: game.id, name: game.name, hostName, joined };
  }

  async function joinTable(
    writer: Writer,
    tableId: string,
    code: string,
    userId: string,
  ): Promise<Refusal | null> {
    const table = await lockTable(writer.sql, tableId);
    if (table?.inviteCode !== code) return DEAD_LINK;
    return (await tableCountFault(writer, userId)) ?? addMember(writer, tableId, userId, now());
  }

  async function joinGame(writer: Writer, gameId: string, userId: string): Promise<Refusal | null> {
    const stored = await games.lock(writer, gameId);
    if (!stored) return DEAD_LINK;
    const name = (await readUser(writer.sql, userId)).displayName;
    const seated = seatPlayers(stored.game, [{ id: userId, kind: 'member', name }], 'invited');
    if (isRefusal(seated)) return seated;
    if (!seatOfUser(seated, userId))
      return refuse(
        'idTaken',
        'The host has you in this game as a guest, so you cannot join it as well.',
      );
    await games.save(writer, stored, seated);
    return null;
  }

  function gameInvite(
    gameId: string,
    userId: string,
    replace: boolean,
  ): Promise<{ code: string } | Refusal> {
    return database.write(async ({ sql }) => {
      const game = (await readVisibleGame(games, sql, gameId, userId))?.game;
      if (!game) return NO_SUCH_GAME;
      if (game.hostId !== userId) return NOT_HOST;
      if (game.tableId !== null)
        return refuse('notAllowed', "This game's players join through its table.");
      return sql
        .insertInto('gameInvites')
        .values({ gameId, code: newInviteCode() })
        .onConflict((conflict) =>
          conflict.column('gameId').doUpdateSet((column) => ({
            code: column.ref(replace ? 'excluded.code' : 'gameInvites.code'),
          })),
        )
        .returning('code')
        .executeTakeFirstOrThrow();
    });
  }

  return {
    'GET /api/invites/:code': ({ userId, params }) =>
      database.read((sql) => findInvitation(sql, params.code, userId)),

    'POST /api/invites/:code': ({ userId, params: { code } }) =>
      database.write(async (writer) => {
        const invitation = await findInvitation(writer.sql, code, userId);
        if (isRefusal(invitation) || invitation.joined) return invitation;
        const refusal = await (invitation.kind === 'table'
          ? joinTable(writer, invitation.id, code, userId)
          : joinGame(writer, invitation.id, userId));
        return refusal ?? { ...invitation, joined: true };
      }),

    'GET /api/games/:gameId/invite': ({ userId, params }) =>
      gameInvite(params.gameId, userId, false),
    'POST /api/games/:gameId/invite': ({ userId, params }) =>
      gameInvite(params.gameId, userId, true),
  };
}
