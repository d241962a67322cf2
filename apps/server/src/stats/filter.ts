import type { StatsFilter } from '@homepoker/protocol';
import { type RawBuilder, sql as raw, type SqlBool } from 'kysely';

/** The filter as a condition on `results as mine` or on `rivalries`. */
export function matching(
  rows: 'mine' | 'rivalries',
  { from, to, tableId, type, currency }: StatsFilter,
): RawBuilder<SqlBool> {
  const column = (name: string): RawBuilder<string> => raw.ref(`${rows}.${name}`);
  const month = rows === 'mine' ? raw`substr(mine.day, 1, 7)` : column('month');
  const conditions = [
    raw`true`,
    from && raw`${month} >= ${from}`,
    to && raw`${month} <= ${to}`,
    tableId && raw`${column('tableId')} = ${tableId}`,
    type && raw`${column('type')} = ${type}`,
    currency && raw`${column('currency')} = ${currency}`,
  ];
  return raw<SqlBool>`${raw.join(conditions.filter(Boolean), raw` and `)}`;
}

/** Currencies are never added together. The most played comes first. */
export function byCurrency<Row extends { readonly currency: string; readonly games?: number }>(
  rows: readonly Row[],
): [currency: string, rows: Row[]][] {
  const played = (some: Row[]): number => some.reduce((total, { games = 1 }) => total + games, 0);
  return [...Map.groupBy(rows, ({ currency }) => currency)].sort(
    ([a, aRows], [b, bRows]) => played(bRows) - played(aRows) || a.localeCompare(b),
  );
}
