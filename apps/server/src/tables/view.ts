import { GAME_TYPES, type LastGame, lastGameOf } from '@homepoker/core';
import type { Table } from '@homepoker/protocol';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import type { GameStore } from '../games/store.ts';
import { readMembers, readRoster } from './queries.ts';

async function readLastGames(games: GameStore, sql: Sql, tableId: string): Promise<LastGame[]> {
  const lastGames: LastGame[] = [];
  for (const type of GAME_TYPES) {
    const latest = await sql
      .selectFrom('games')
      .selectAll()
      .where('tableId', '=', tableId)
      .where('type', '=', type)
      .where('startedAt', 'is not', null)
      .orderBy('startedAt', 'desc')
      .limit(1)
      .execute();
    lastGames.push(...(await games.list(sql, latest, ({ game }) => lastGameOf(game))));
  }
  return lastGames.sort((a, b) => b.playedAt - a.playedAt);
}

export async function viewTable(
  games: GameStore,
  sql: Sql,
  table: Schema['tables'],
  viewerId: string,
): Promise<Table> {
  return {
    id: table.id,
    name: table.name,
    hostId: table.hostId,
    inviteCode: table.hostId === viewerId ? table.inviteCode : null,
    members: await readMembers(sql, table.id),
    guests: await readRoster(sql, table.id),
    lastGames: await readLastGames(games, sql, table.id),
  };
}

export async function readTablesOf(games: GameStore, sql: Sql, userId: string): Promise<Table[]> {
  const rows = await sql
    .selectFrom('members')
    .innerJoin('tables', 'tables.id', 'members.tableId')
    .selectAll('tables')
    .where('members.userId', '=', userId)
    .orderBy('members.joinedAt')
    .execute();
  const tables: Table[] = [];
  for (const row of rows) tables.push(await viewTable(games, sql, row, userId));
  return tables;
}
