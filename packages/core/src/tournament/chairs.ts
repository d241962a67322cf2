/** Where a player sits. Tables and chairs count from 1. */
export interface Chair {
  readonly seatId: string;
  readonly table: number;
  readonly chair: number;
}

export interface SeatDraw {
  readonly chairsPerTable: number;
  /** A player who is out keeps their chair until it is needed, so that an undo puts them back. */
  readonly chairs: readonly Chair[];
}

/** The chairs of those still in, by table. */
export type Tables = Map<number, Chair[]>;

/** The same on every device for one text, and unrelated for any other (FNV-1a, then mixed). */
export function scramble(text: string): number {
  let hash = 0x811c9dc5;
  for (const letter of text) hash = Math.imul(hash ^ letter.charCodeAt(0), 0x01000193);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/** Deals the players, in an order set by the seed, round as few tables as will hold them. */
export function drawChairs(
  seatIds: readonly string[],
  chairsPerTable: number,
  seed: string,
): SeatDraw {
  const tableCount = Math.ceil(seatIds.length / chairsPerTable);
  const chairs = seatIds
    .map((seatId) => ({ seatId, lot: scramble(seed + seatId) }))
    .sort((a, b) => a.lot - b.lot)
    .map(({ seatId }, index) => ({
      seatId,
      table: (index % tableCount) + 1,
      chair: Math.floor(index / tableCount) + 1,
    }));
  return { chairsPerTable, chairs };
}

export function tablesInUse({ chairs }: SeatDraw, stillIn: ReadonlySet<string>): Tables {
  const tables: Tables = new Map();
  const inOrder = [...chairs].sort((a, b) => a.table - b.table || a.chair - b.chair);
  for (const chair of inOrder) if (stillIn.has(chair.seatId)) sitDown(tables, chair);
  return tables;
}

export function sitDown(tables: Tables, chair: Chair): void {
  tables.set(chair.table, [...(tables.get(chair.table) ?? []), chair]);
}

function firstUnused(used: readonly number[]): number {
  let number = 1;
  while (used.includes(number)) number += 1;
  return number;
}

export function freeChairAt(tables: Tables, table: number, seatId: string): Chair {
  return { seatId, table, chair: firstUnused(tables.get(table)?.map(({ chair }) => chair) ?? []) };
}

/** A chair at the emptiest table, or at a new one if all are full. */
export function bestFreeChair(tables: Tables, chairsPerTable: number, seatId: string): Chair {
  const [emptiest] = [...tables].sort(([, a], [, b]) => a.length - b.length);
  const hasRoom = emptiest && emptiest[1].length < chairsPerTable;
  return freeChairAt(tables, hasRoom ? emptiest[0] : firstUnused([...tables.keys()]), seatId);
}

export function isSameChair(a: Chair, b: Chair): boolean {
  return a.table === b.table && a.chair === b.chair;
}

export function withChairs(draw: SeatDraw, taken: readonly Chair[]): SeatDraw {
  const kept = draw.chairs.filter(
    (old) => !taken.some((chair) => chair.seatId === old.seatId || isSameChair(chair, old)),
  );
  return { ...draw, chairs: [...kept, ...taken] };
}

/** Seats those who have come in or back: where they sat, if that table is still in use. */
export function seatArrivals(
  draw: SeatDraw,
  wereIn: ReadonlySet<string>,
  areIn: readonly string[],
): SeatDraw {
  const arrivals = areIn.filter((seatId) => !wereIn.has(seatId));
  if (arrivals.length === 0) return draw;
  const tables = tablesInUse(draw, new Set(areIn.filter((seatId) => wereIn.has(seatId))));
  let next = draw;
  for (const seatId of arrivals) {
    const old = next.chairs.find((chair) => chair.seatId === seatId);
    const chair =
      old && tables.has(old.table) ? old : bestFreeChair(tables, draw.chairsPerTable, seatId);
    sitDown(tables, chair);
    if (chair !== old) next = withChairs(next, [chair]);
  }
  return next;
}
