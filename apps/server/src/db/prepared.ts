import type { Compilable, CompiledQuery, Kysely } from 'kysely';
import type { Schema } from './schema.ts';

const STAND_IN = '\0';
const MOST_ROWS_KEPT = 32;

type Sql = Kysely<Schema>;
type Values = Record<string, unknown>;
type Query<Row> = (rows: readonly Values[]) => CompiledQuery<Row>;

/**
 * For the queries that every tap runs, where building one costs more than running it. `build` runs
 * once for each set of keys, on stand-ins, so it must pass the values on without looking at them.
 * Given very many rows, it builds afresh.
 */
export function prepared<Given extends object, Row>(
  build: (sql: Sql, ...given: [Given, ...Given[]]) => Compilable<Row>,
): (sql: Sql, ...given: Given[]) => Promise<Row[]> {
  const byDialect = new WeakMap<object, Map<string, Query<Row>>>();

  function compile(sql: Sql, shapes: readonly (readonly string[])[]): Query<Row> {
    const places = new Map<unknown, readonly [row: number, key: string]>();
    const standIns = shapes.map((keys, row) => {
      const pairs = keys.map((key) => [key, `${STAND_IN}${row} ${key}`] as const);
      for (const [key, standIn] of pairs) places.set(standIn, [row, key]);
      return Object.fromEntries(pairs);
    });
    const compiled = build(sql, ...(standIns as [Given, ...Given[]])).compile();
    const readers = compiled.parameters.map((parameter) => {
      const place = places.get(parameter);
      return (rows: readonly Values[]) => (place ? rows[place[0]]?.[place[1]] : parameter);
    });
    return (rows) => ({ ...compiled, parameters: readers.map((read) => read(rows)) });
  }

  function queryFor(sql: Sql, rows: readonly Values[]): CompiledQuery<Row> {
    const dialect = sql.introspection.constructor;
    const queries = byDialect.get(dialect) ?? new Map<string, Query<Row>>();
    // Kysely leaves out a column whose value is undefined.
    const shapes = rows.map((row) => Object.keys(row).filter((key) => row[key] !== undefined));
    const kinds = [...new Set(shapes.map(String))];
    const shape = `${rows.length} ${kinds.join(' ')}`;
    const query = queries.get(shape) ?? compile(sql, shapes);
    // Rows of several shapes could come in any order.
    if (kinds.length === 1) byDialect.set(dialect, queries.set(shape, query));
    return query(rows);
  }

  return async (sql, first, ...more) => {
    if (!first) return [];
    const query =
      more.length < MOST_ROWS_KEPT
        ? queryFor(sql, [first, ...more] as Values[])
        : build(sql, first, ...more).compile();
    return (await sql.executeQuery(query)).rows;
  };
}
