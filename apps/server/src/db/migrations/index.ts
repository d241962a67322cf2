import type { Kysely } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import type { Schema } from '../schema.ts';
import { accounts } from './0001-accounts.ts';
import { games } from './0002-games.ts';

/** Append-only once released. They run in the order of their names. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-games': games,
};

export async function migrate(db: Kysely<Schema>): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error as Error;
}
