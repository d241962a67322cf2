import { refuse } from '@homepoker/core';
import { readGameLines } from '../games/lines.ts';
import type { Handlers } from '../http/routes.ts';
import { newId, newInviteCode } from '../secrets.ts';
import type { Services } from '../services.ts';
import { changeTable } from './change.ts';
import { addMember, removeMember, replaceTableInvite, tableCountFault } from './membership.ts';
import { NO_SUCH_TABLE, readMemberIds } from './queries.ts';
import { viewTable } from './view.ts';

const LATEST_GAMES = 10;

type TableRoute =
  | 'POST /api/tables'
  | 'PATCH /api/tables/:tableId'
  | 'GET /api/tables/:tableId/games'
  | 'POST /api/tables/:tableId/invite'
  | 'PUT /api/tables/:tableId/host'
  | 'DELETE /api/tables/:tableId/members/:userId';

export function tableRoutes(services: Services): Handlers<TableRoute> {
  const { database, games, now } = services;

  return {
    'POST /api/tables': ({ userId, body: { name } }) =>
      database.write(async (writer) => {
        const fault = await tableCountFault(writer, userId);
        if (fault) return fault;
        const table = {
          id: newId(),
          name,
          hostId: userId,
          inviteCode: newInviteCode(),
          createdAt: now(),
        };
        await writer.sql.insertInto('tables').values(table).execute();
        await addMember(writer, table.id, userId, now());
        return viewTable(games, writer.sql, table, userId);
      }),

    'PATCH /api/tables/:tableId': (request) =>
      changeTable(database, request, 'host', async ({ sql }, { id }) => {
        await sql.updateTable('tables').set(request.body).where('id', '=', id).execute();
        return {};
      }),

    'GET /api/tables/:tableId/games': ({ userId, params: { tableId } }) =>
      database.read(async (sql) => {
        if (!(await readMemberIds(sql, tableId)).includes(userId)) return NO_SUCH_TABLE;
        const latest = await sql
          .selectFrom('games')
          .selectAll()
          .where('tableId', '=', tableId)
          .where('status', '=', 'closed')
          .orderBy('startedAt', 'desc')
          .limit(LATEST_GAMES)
          .execute();
        return { games: await readGameLines(games, sql, latest, userId) };
      }),

    'POST /api/tables/:tableId/invite': (request) =>
      changeTable(database, request, 'host', async (writer, { id }) => ({
        code: await replaceTableInvite(writer, id),
      })),

    'PUT /api/tables/:tableId/host': (request) =>
      changeTable(database, request, 'host', async ({ sql }, { id }) => {
        const hostId = request.body.userId;
        if (!(await readMemberIds(sql, id)).includes(hostId)) {
          return refuse('notAtTable', 'That person is not at this table.');
        }
        await sql.updateTable('tables').set({ hostId }).where('id', '=', id).execute();
        return {};
      }),

    'DELETE /api/tables/:tableId/members/:userId'(request) {
      const removal = { userId: request.params.userId, byId: request.userId };
      return changeTable(
        database,
        request,
        removal.userId === removal.byId ? 'member' : 'host',
        async (writer, table) => (await removeMember(services, writer, table, removal)) ?? {},
      );
    },
  };
}
