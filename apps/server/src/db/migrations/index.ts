import type { Migration } from 'kysely/migration';
import { firstSchema } from './0001/index.ts';

/** Append-only once released. They run in the order of their names. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001': firstSchema,
};
