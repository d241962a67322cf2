import { PLAY_CHIPS } from '@homepoker/core';
import type { PublicLobby } from '@homepoker/protocol';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';

const DAY_MS = 86_400_000;

export type Wallet = Schema['wallets'];

function newWallet(userId: string): Wallet {
  return { userId, chips: PLAY_CHIPS, toppedUpAt: null };
}

export async function readWallet(sql: Sql, userId: string): Promise<Wallet> {
  const row = await sql
    .selectFrom('wallets')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row ?? newWallet(userId);
}

/** While it is held, the user can neither take a seat nor give one up. Lock a table first. */
export function lockWallet(sql: Sql, userId: string): Promise<Wallet> {
  return sql
    .insertInto('wallets')
    .values(newWallet(userId))
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function addToWallet(sql: Sql, userId: string, chips: number): Promise<void> {
  await sql
    .updateTable('wallets')
    .set((column) => ({ chips: column('chips', '+', chips) }))
    .where('userId', '=', userId)
    .execute();
}

export async function readSeatTableId(sql: Sql, userId: string): Promise<string | null> {
  const seat = await sql
    .selectFrom('publicSeats')
    .select('tableId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return seat?.tableId ?? null;
}

/** A seat stands for chips held: a player with none left is stood up before the next hand. */
export function topUpState(wallet: Wallet, isSeated: boolean, now: number): PublicLobby['topUp'] {
  if (wallet.chips > 0 || isSeated) return 'notNeeded';
  const utcDay = (time: number): number => Math.floor(time / DAY_MS);
  return wallet.toppedUpAt !== null && utcDay(wallet.toppedUpAt) >= utcDay(now)
    ? 'tomorrow'
    : 'available';
}
