import type { Cell } from '../grid/grid.ts';

const YES = /^(y|yes|true)$/i;
const NO = /^(n|no|false)$/i;
const TICKS = /^([x✓✔✅☑]\uFE0F? ?)+$/iu;

/** How many times a cell says yes: 2 for "xx" and 0 for "no". Null for any other kind of cell. */
export function ticksIn(cell: Cell): number | null {
  if (typeof cell === 'number') return null;
  if (TICKS.test(cell)) return cell.replace(/ |\uFE0F/g, '').length;
  return YES.test(cell) ? 1 : NO.test(cell) ? 0 : null;
}
