import { isRefusal, NOT_HOST, type Refusal, refuse } from '@homepoker/core';
import type { importApi } from '@homepoker/protocol';
import type { Sql, Writer } from '../db/database.ts';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';
import { lockTable, NO_SUCH_TABLE, readMemberIds } from '../tables/queries.ts';
import { readTarget } from './people.ts';
import { readImport, readImportLines, readImportMemory } from './queries.ts';
import { readResults } from './results.ts';
import type { ImportRow } from './schema.ts';
import { beginImport, commitImport, firstFault, stageNights, undoImport } from './staging.ts';

const NO_SUCH_IMPORT = refuse('notFound', 'That import is not at this table. Start it again.');

interface TableRequest {
  readonly userId: string;
  readonly params: { readonly tableId: string };
}

interface ImportRequest extends TableRequest {
  readonly params: { readonly tableId: string; readonly importId: string };
}

async function memberFault(sql: Sql, { userId, params }: TableRequest): Promise<Refusal | null> {
  return (await readMemberIds(sql, params.tableId)).includes(userId) ? null : NO_SUCH_TABLE;
}

async function hostFault(sql: Sql, request: TableRequest): Promise<Refusal | null> {
  const table = await sql
    .selectFrom('tables')
    .select('hostId')
    .where('id', '=', request.params.tableId)
    .executeTakeFirst();
  return (await memberFault(sql, request)) ?? (table?.hostId === request.userId ? null : NOT_HOST);
}

async function hostsImport(sql: Sql, request: ImportRequest): Promise<ImportRow | Refusal> {
  const row = await readImport(sql, request.params.importId);
  return (
    (await hostFault(sql, request)) ??
    (row?.tableId === request.params.tableId ? row : NO_SUCH_IMPORT)
  );
}

export function importRoutes(services: Services): Handlers<keyof typeof importApi> {
  const { database, now } = services;

  function changeImport(
    request: ImportRequest,
    change: (writer: Writer, row: ImportRow, now: number) => Promise<Refusal | null>,
  ): Promise<Refusal | Record<string, never>> {
    return database.write(async (writer) => {
      await lockTable(writer.sql, request.params.tableId);
      const row = await hostsImport(writer.sql, request);
      return isRefusal(row) ? row : ((await change(writer, row, now())) ?? {});
    });
  }

  return {
    'GET /api/tables/:tableId/imports': (request) =>
      database.read(
        async (sql) =>
          (await memberFault(sql, request)) ?? {
            imports: await readImportLines(sql, request.params.tableId),
          },
      ),

    'GET /api/tables/:tableId/import-memory': (request) =>
      database.read(
        async (sql) =>
          (await hostFault(sql, request)) ?? readImportMemory(sql, request.params.tableId),
      ),

    'PUT /api/tables/:tableId/imports/:importId': (request) =>
      database.write(async (writer) => {
        const { tableId, importId: id } = request.params;
        await lockTable(writer.sql, tableId);
        const ids = { id, tableId, createdBy: request.userId, createdAt: now() };
        return (
          (await hostFault(writer.sql, request)) ??
          (await beginImport(writer, ids, request.body)) ??
          {}
        );
      }),

    async 'PUT /api/tables/:tableId/imports/:importId/games'(request) {
      const { from, games } = request.body;
      const target = await database.read(async (sql) => {
        const row = await hostsImport(sql, request);
        return isRefusal(row) ? row : readTarget(sql, row);
      });
      if (isRefusal(target)) return target;
      return (
        (await firstFault(games, from, target, now())) ??
        changeImport(request, ({ sql }, row) => stageNights(sql, row, from, games))
      );
    },

    'POST /api/tables/:tableId/imports/:importId/save': (request) =>
      changeImport(request, commitImport),

    'DELETE /api/tables/:tableId/imports/:importId': (request) => changeImport(request, undoImport),

    'GET /api/tables/:tableId/results': async (request) =>
      (await database.read((sql) => memberFault(sql, request))) ??
      readResults(services, request.params, request.query.before),

    'GET /api/results': ({ userId, query }) => readResults(services, { userId }, query.before),
  };
}
