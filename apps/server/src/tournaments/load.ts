import type { Amount, Game, TopUp, TournamentPlay, TournamentSetup } from '@homepoker/core';
import type { Sql } from '../db/database.ts';

function topUp(price: Amount | null, chips: number | null): TopUp | null {
  return price === null || chips === null ? null : { price, chips };
}

async function loadSetup(sql: Sql, gameId: string): Promise<TournamentSetup> {
  const row = await sql
    .selectFrom('tournaments')
    .selectAll()
    .where('gameId', '=', gameId)
    .executeTakeFirstOrThrow();
  const payouts = await sql
    .selectFrom('payouts')
    .select('basisPoints')
    .where('gameId', '=', gameId)
    .orderBy('place')
    .execute();
  const levels = await sql
    .selectFrom('levels')
    .select(['small', 'big', 'ante', 'minutes', 'breakMinutes'])
    .where('gameId', '=', gameId)
    .orderBy('level')
    .execute();
  return {
    payoutPct: payouts.map(({ basisPoints }) => basisPoints / 100),
    payoutStep: row.payoutStep,
    bounty: row.bounty,
    reentryAllowed: row.reentryAllowed === 1,
    lastEntryLevel: row.lastEntryLevel,
    rebuy: topUp(row.rebuyPrice, row.rebuyChips),
    addOn: topUp(row.addOnPrice, row.addOnChips),
    startingStack: row.startingStack,
    levels,
  };
}

async function loadPlay(sql: Sql, gameId: string): Promise<TournamentPlay | undefined> {
  const row = await sql
    .selectFrom('tournamentPlay')
    .selectAll()
    .where('gameId', '=', gameId)
    .executeTakeFirst();
  if (!row) return undefined;
  const { level, onBreak, elapsedMs, runningSince, entryClosed, chairsPerTable } = row;
  const chairs = sql
    .selectFrom('chairs')
    .select(['seatId', 'table', 'chair'])
    .where('gameId', '=', gameId)
    .orderBy('position');
  return {
    clock: { level, onBreak: onBreak === 1, elapsedMs, runningSince },
    entryClosed: entryClosed === 1,
    draw: chairsPerTable === null ? null : { chairsPerTable, chairs: await chairs.execute() },
  };
}

export async function loadTournament(
  sql: Sql,
  { id, type }: Pick<Game, 'id' | 'type'>,
): Promise<Pick<Game, 'tournament' | 'play'>> {
  if (type !== 'tournament') return {};
  return { tournament: await loadSetup(sql, id), play: await loadPlay(sql, id) };
}
