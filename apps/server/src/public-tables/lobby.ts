import { PRACTICE_TABLE_ID } from '@homepoker/core';
import { chipsBehind, MOST_PLAYERS, type Stakes } from '@homepoker/holdem';
import type { PublicLobby } from '@homepoker/protocol';
import type { Sql } from '../db/database.ts';
import { startingVersion } from '../db/eras.ts';
import { BOTS } from './public-venue.ts';
import { loadTable } from './table-rows.ts';
import { readSeatTableId, readWallet, topUpState } from './wallets.ts';

/** Tables are numbered through the stakes in turn, so the next at the same stakes is this far on. */
const KINDS_OF_STAKES = 3;
const MOST_LISTED_A_STAKE = 3;

type Listed = PublicLobby['tables'][number];

/** A table that fills opens the one after it, so the last at any stakes always has a free seat. */
export async function openTableAfter(sql: Sql, fullId: string, stakes: Stakes): Promise<void> {
  if (fullId === PRACTICE_TABLE_ID) return;
  const id = String(Number(fullId) + KINDS_OF_STAKES);
  const opened = await sql
    .insertInto('dealers')
    .values({ id, version: await startingVersion(sql) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!opened) return;
  await sql
    .insertInto('publicTables')
    .values({ id, smallBlind: stakes.small, bigBlind: stakes.big })
    .execute();
}

/** The practice table, the user's own, and the fullest that have room at each stakes. */
async function listTables(sql: Sql, ownId: string | null): Promise<Listed[]> {
  const rows = await sql
    .selectFrom('publicTables')
    .leftJoin('publicSeats', 'tableId', 'publicTables.id')
    .select(({ fn }) => [
      'publicTables.id',
      'smallBlind as small',
      'bigBlind as big',
      fn.count<number>('userId').as('players'),
    ])
    .groupBy(['publicTables.id', 'smallBlind', 'bigBlind'])
    .execute();
  const tables = rows
    .map((row) => {
      const isPractice = row.id === PRACTICE_TABLE_ID;
      const freeSeats = MOST_PLAYERS - row.players - (isPractice ? BOTS.length : 0);
      return { ...row, isPractice, freeSeats };
    })
    .sort((a, b) => a.big - b.big || b.players - a.players || Number(a.id) - Number(b.id));

  const open = tables.filter(({ isPractice, freeSeats }) => !isPractice && freeSeats > 0);
  const offered = [...Map.groupBy(open, ({ big }) => big).values()].flatMap((atStakes) =>
    atStakes
      .slice(0, MOST_LISTED_A_STAKE)
      .filter(({ players }, place) => players > 0 || place === 0),
  );
  return tables.filter(
    (table) => table.isPractice || table.id === ownId || offered.includes(table),
  );
}

export async function readLobby(sql: Sql, userId: string, now: number): Promise<PublicLobby> {
  const wallet = await readWallet(sql, userId);
  const tableId = await readSeatTableId(sql, userId);
  const saved = tableId === null ? null : await loadTable(sql, tableId);
  const seatId = saved?.sitters.find((sitter) => sitter.userId === userId)?.seatId ?? '';
  return {
    wallet: wallet.chips,
    seat: saved && { tableId: saved.head.id, chips: chipsBehind(saved.table, seatId) },
    topUp: topUpState(wallet, saved !== null, now),
    tables: await listTables(sql, tableId),
  };
}
