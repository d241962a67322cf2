import type { ImportLine, ImportMemory } from '@homepoker/protocol';
import type { Sql } from '../db/database.ts';
import type { ImportRow } from './schema.ts';

const LATEST_IMPORTS = 200;

export function readImport(sql: Sql, importId: string): Promise<ImportRow | undefined> {
  return sql.selectFrom('imports').selectAll().where('id', '=', importId).executeTakeFirst();
}

export function readImportLines(sql: Sql, tableId: string): Promise<ImportLine[]> {
  return sql
    .selectFrom('imports')
    .innerJoin('users', 'users.id', 'imports.createdBy')
    .select([
      'imports.id',
      'source',
      'status',
      'failure',
      'imports.createdAt',
      'gameCount',
      'handled',
      'added',
    ])
    .select((select) => [
      'users.displayName as importedBy',
      select
        .selectFrom('importedGames')
        .select('gameId')
        .whereRef('importId', '=', 'imports.id')
        .where('imports.arrival', '=', 'settleUp')
        .limit(1)
        .as('openGameId'),
    ])
    .where('tableId', '=', tableId)
    .where('status', '!=', 'uploading')
    .$narrowType<Pick<ImportLine, 'status'>>()
    .orderBy('imports.createdAt', 'desc')
    .limit(LATEST_IMPORTS)
    .execute();
}

export async function readImportMemory(sql: Sql, tableId: string): Promise<ImportMemory> {
  const imported = await sql
    .selectFrom('importedGames')
    .select('key')
    .where('tableId', '=', tableId)
    .execute();
  const games = await sql
    .selectFrom('games')
    .select(['id', 'startedAt'])
    .where('tableId', '=', tableId)
    .where('status', 'in', ['live', 'settling', 'closed'])
    .$narrowType<{ startedAt: number }>()
    .execute();
  const matches = await sql
    .selectFrom('nameMatches')
    .selectAll()
    .where('tableId', '=', tableId)
    .execute();
  return {
    keys: imported.map(({ key }) => key),
    games,
    matches: Object.fromEntries(matches.map(({ nameDigest, personId }) => [nameDigest, personId])),
  };
}
