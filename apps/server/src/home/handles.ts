import type { Debt } from '@homepoker/core';
import type { Home } from '@homepoker/protocol';
import type { Sql } from '../db/database.ts';

/** The payment handles of those whom the viewer owes, and of nobody else. */
export async function readHandles(sql: Sql, debts: readonly Debt[]): Promise<Home['handles']> {
  const owed = new Set(debts.filter(({ amount }) => amount < 0).map(({ person }) => person.id));
  if (owed.size === 0) return [];
  return sql
    .selectFrom('users')
    .select(['id as userId', 'paymentHandle as handle'])
    .where('id', 'in', [...owed])
    .where('paymentHandle', 'is not', null)
    .$narrowType<{ handle: string }>()
    .execute();
}
