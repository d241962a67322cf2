// A device never takes a lower version than it holds, so a restore moves every version into a new
// era, above all that came before. What a device holds from another era is no base to build on.
import type { Sql } from './database.ts';

declare module './schema.ts' {
  interface Schema {
    /** One row, which holds the version that the present era began at. */
    era: { version: number };
  }
}

const VERSIONS_PER_ERA = 1_000_000;

function eraOf(version: number): number {
  return Math.floor(version / VERSIONS_PER_ERA);
}

export function inSameEra(one: number, other: number): boolean {
  return eraOf(one) === eraOf(other);
}

/** Eras count seconds, since a backup cannot know how far versions rose after it was made. */
export function startOfNewEra(now: number, highestKnownVersion: number): number {
  return Math.max(Math.floor(now / 1000), eraOf(highestKnownVersion) + 1) * VERSIONS_PER_ERA;
}

/** Where anything new counts its versions from, since a restore may have lost an earlier life of it. */
export async function startingVersion(sql: Sql): Promise<number> {
  return (await sql.selectFrom('era').select('version').executeTakeFirstOrThrow()).version;
}

/** For formats with 32-bit numbers. It too rises across a restore, by the minutes since the last. */
export function shortVersion(version: number): number {
  return Math.floor(eraOf(version) / 60) + (version % VERSIONS_PER_ERA);
}
