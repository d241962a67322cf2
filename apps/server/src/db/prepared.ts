import type { Compilable, CompiledQuery, Kysely } from 'kysely';
import type { Schema } from './schema.ts';

const STAND_IN = '\0';

type Sql = Kysely<Schema>;
type Values = Record<string, unknown>;
type Query<Row> = (values: Values) => CompiledQuery<Row>;

/**
 * For the queries that every tap runs, where building one costs more than running it. `build` runs
 * once for each set of keys, on stand-ins, so it must pass the values on without looking at them.
 * Given several rows, it builds afresh.
 */
export function prepared<Given extends object, Row>(
  build: (sql: Sql, ...given: [Given, ...Given[]]) => Compilable<Row>,
): (sql: Sql, ...given: Given[]) => Promise<Row[]> {
  const byDialect = new WeakMap<object, Map<string, Query<Row>>>();

  function compile(sql: Sql, keys: readonly string[]): Query<Row> {
    const standIns = Object.fromEntries(keys.map((key) => [key, STAND_IN + key]));
    const compiled = build(sql, standIns as Given).compile();
    const readers = compiled.parameters.map((parameter) => {
      const key = keys.find((each) => standIns[each] === parameter);
      return (values: Values) => (key === undefined ? parameter : values[key]);
    });
    return (values) => ({ ...compiled, parameters: readers.map((read) => read(values)) });
  }

  function queryFor(sql: Sql, values: Values): CompiledQuery<Row> {
    const dialect = sql.introspection.constructor;
    const queries = byDialect.get(dialect) ?? new Map<string, Query<Row>>();
    // Kysely leaves out a column whose value is undefined.
    const keys = Object.keys(values).filter((key) => values[key] !== undefined);
    const shape = keys.join();
    const query = queries.get(shape) ?? compile(sql, keys);
    byDialect.set(dialect, queries.set(shape, query));
    return query(values);
  }

  return async (sql, first, ...more) => {
    if (!first) return [];
    const query =
      more.length > 0 ? build(sql, first, ...more).compile() : queryFor(sql, first as Values);
    return (await sql.executeQuery(query)).rows;
  };
}
