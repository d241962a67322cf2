import { type Refusal, refuse } from '@homepoker/core';
import type { Writer } from '../db/database.ts';
import { keepAppleGrant } from './apple-grants.ts';
import type { ProvenIdentity } from './auth-provider.ts';
import { findUserId } from './users.ts';

/** Lets the user sign in with this identity too. Accounts are never merged. */
export async function linkIdentity(
  writer: Writer,
  userId: string,
  identity: ProvenIdentity,
): Promise<Refusal | null> {
  const { sql } = writer;
  const { provider, subject, appleGrant } = identity;
  await sql
    .insertInto('identities')
    .values({ provider, subject, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const ownerId = await findUserId(sql, identity);
  if (ownerId === null) {
    return refuse('idTaken', 'Your account is already linked to another one from that provider.');
  }
  if (ownerId !== userId) {
    return refuse(
      'idTaken',
      'That sign-in has a Home Poker account of its own. To link it here, sign in with it and delete that account first.',
    );
  }
  if (appleGrant) await keepAppleGrant(sql, userId, appleGrant);
  writer.announce('home', [userId]);
  return null;
}
