// Allowances are rows, so they hold across server processes and restarts.
import { normalizeIP } from '@fastify/rate-limit';
import { isRefusal } from '@homepoker/core';
import type { RateLimit } from '@homepoker/protocol';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { digest } from '../secrets.ts';
import type { Services } from '../services.ts';
import { badRequest } from './errors.ts';

declare module '../db/schema.ts' {
  interface Schema {
    rateLimits: { keyHash: string; used: number; resetsAt: number };
  }
}

const MINUTE_MS = 60_000;

type Store = Pick<Services, 'database' | 'now'>;

/** The most calls allowed, by the hash of whose allowance it is. */
type Allowances = ReadonlyMap<string, number>;

/** An IPv6 household counts as one address. A connection that has already closed has none. */
export function addressOf({ ip }: FastifyRequest): string {
  return normalizeIP(ip ?? '');
}

function allowancesOf(limit: RateLimit, address: string, userId?: string): Allowances {
  const allowances = new Map([[digest(`${limit.name} from ${address}`), limit.perAddress]]);
  if (userId && limit.perUser) allowances.set(digest(`${limit.name} by ${userId}`), limit.perUser);
  return allowances;
}

export function describeLimit({ counts, perAddress, perUser, minutes }: RateLimit): string {
  const byUser = perUser ? `, or ${perUser} by one user,` : '';
  return `Answers 429 after ${perAddress} ${counts} from one address${byUser} in ${minutes} minutes.`;
}

export function tooManyTries(waitMs: number): Error {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return badRequest(`Too many tries. Try again in ${wait}.`, 429);
}

/** Takes one call from each allowance. Resolves to how long to wait, or 0 if the call may go on. */
async function spend(
  { database, now }: Store,
  allowances: Allowances,
  minutes: number,
): Promise<number> {
  const at = now();
  const keys = [...allowances.keys()];
  const waitMs = (rows: { keyHash: string; used: number; resetsAt: number }[], more = 0): number =>
    Math.max(
      0,
      ...rows
        .filter(({ keyHash, used }) => used + more > (allowances.get(keyHash) ?? 0))
        .map(({ resetsAt }) => resetsAt - at),
    );

  // A flood is turned away by this read, and never reaches the disk.
  const known = await database.read((sql) =>
    sql.selectFrom('rateLimits').selectAll().where('keyHash', 'in', keys).execute(),
  );
  if (waitMs(known, 1) > 0) return waitMs(known, 1);

  const resetsAt = at + minutes * MINUTE_MS;
  const spent = await database.write(async ({ sql }) => {
    await sql
      .deleteFrom('rateLimits')
      .where('keyHash', 'in', keys)
      .where('resetsAt', '<=', at)
      .execute();
    return sql
      .insertInto('rateLimits')
      .values(keys.map((keyHash) => ({ keyHash, used: 1, resetsAt })))
      .onConflict((conflict) =>
        conflict
          .column('keyHash')
          .doUpdateSet((column) => ({ used: column('rateLimits.used', '+', 1) })),
      )
      .returningAll()
      .execute();
  });
  return waitMs(spent);
}

/** Spending first and giving back after means that guesses sent all at once are counted too. */
async function giveBack({ database }: Store, allowances: Allowances): Promise<void> {
  await database.write(({ sql }) =>
    sql
      .updateTable('rateLimits')
      .set((column) => ({ used: column('used', '-', 1) }))
      .where('keyHash', 'in', [...allowances.keys()])
      .where('used', '>', 0)
      .execute(),
  );
}

/** Makes the call, unless its sender has used up the limit. */
export async function limitCalls(
  store: Store,
  limit: RateLimit,
  reply: FastifyReply,
  call: () => Promise<unknown>,
): Promise<unknown> {
  const { caller, log } = reply.request;
  const allowances = allowancesOf(limit, addressOf(reply.request), caller?.userId);
  const waitMs = await spend(store, allowances, limit.minutes);
  if (waitMs > 0) {
    reply.header('retry-after', Math.ceil(waitMs / 1000));
    throw tooManyTries(waitMs);
  }
  const outcome = await call();
  if (limit.counts === 'refusals' && !isRefusal(outcome)) {
    await giveBack(store, allowances).catch((err: unknown) => log.error({ err }));
  }
  return outcome;
}

export async function forgetLapsedAllowances({ database, now }: Store): Promise<void> {
  await database.write(({ sql }) =>
    sql.deleteFrom('rateLimits').where('resetsAt', '<=', now()).execute(),
  );
}
