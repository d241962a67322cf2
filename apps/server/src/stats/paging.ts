import { type RawBuilder, sql as raw, type SqlBool } from 'kysely';

export const PAGE_SIZE = 20;

interface Dated {
  readonly id: string;
  readonly startedAt: number | null;
}

export interface Page<Row> {
  readonly games: Row[];
  readonly next: string | null;
}

/** A page ends at a game, not at a count, so a game that closes meanwhile shifts nothing. */
export function olderThan(
  before: string | undefined,
  startedAtColumn: string,
  idColumn: string,
): RawBuilder<SqlBool> {
  if (before === undefined) return raw`true`;
  const [startedAt, gameId] = before.split('~');
  return raw`(${raw.ref(startedAtColumn)}, ${raw.ref(idColumn)}) < (${Number(startedAt)}, ${gameId})`;
}

/** `rows` are newest first, and one longer than a page if there are more. */
export function pageOf<Row extends Dated>(rows: readonly Row[]): Page<Row> {
  const games = rows.slice(0, PAGE_SIZE);
  const last = games.at(-1);
  return { games, next: last && rows.length > PAGE_SIZE ? `${last.startedAt}~${last.id}` : null };
}
