import type { Game, TournamentPlay, TournamentSetup } from '@homepoker/core';
import type { Sql } from '../db/database.ts';

async function replaceSetup(sql: Sql, gameId: string, setup: TournamentSetup): Promise<void> {
  const { payoutPct, levels, rebuy, addOn, reentryAllowed, ...plain } = setup;
  // Its payouts and levels go with it.
  await sql.deleteFrom('tournaments').where('gameId', '=', gameId).execute();
  await sql
    .insertInto('tournaments')
    .values({
      ...plain,
      gameId,
      reentryAllowed: reentryAllowed ? 1 : 0,
      rebuyPrice: rebuy?.price ?? null,
      rebuyChips: rebuy?.chips ?? null,
      addOnPrice: addOn?.price ?? null,
      addOnChips: addOn?.chips ?? null,
    })
    .execute();
  await sql
    .insertInto('payouts')
    .values(
      payoutPct.map((percent, at) => ({
        gameId,
        place: at + 1,
        basisPoints: Math.round(percent * 100),
      })),
    )
    .execute();
  await sql
    .insertInto('levels')
    .values(levels.map((level, at) => ({ ...level, gameId, level: at + 1 })))
    .execute();
}

async function savePlay(
  sql: Sql,
  gameId: string,
  before: TournamentPlay | undefined,
  { clock, entryClosed, draw }: TournamentPlay,
): Promise<void> {
  const row = {
    ...clock,
    onBreak: clock.onBreak ? 1 : 0,
    entryClosed: entryClosed ? 1 : 0,
    chairsPerTable: draw?.chairsPerTable ?? null,
  } as const;
  await (before
    ? sql.updateTable('tournamentPlay').set(row).where('gameId', '=', gameId).execute()
    : sql
        .insertInto('tournamentPlay')
        .values({ ...row, gameId })
        .execute());
  if (!draw || draw === before?.draw) return;
  await sql.deleteFrom('chairs').where('gameId', '=', gameId).execute();
  await sql
    .insertInto('chairs')
    .values(draw.chairs.map((chair, position) => ({ ...chair, gameId, position })))
    .execute();
}

export async function saveTournament(
  sql: Sql,
  before: Game | undefined,
  after: Game,
): Promise<void> {
  const { id, tournament, play } = after;
  if (tournament && tournament !== before?.tournament) await replaceSetup(sql, id, tournament);
  if (play && play !== before?.play) await savePlay(sql, id, before?.play, play);
}
