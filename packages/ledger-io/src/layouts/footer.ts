import { cellAt, isFilled } from '../grid/grid.ts';
import type { Column } from '../table/table.ts';
import type { PlayerRow } from './player-rows.ts';
import { isBalanced } from './tally.ts';

// With fewer, a player's figures could match the others' sums by chance.
const FEWEST_SUMMED = 4;

/** A totals row whose label is in a language that the reader does not know. */
function addsUp(last: PlayerRow, others: readonly PlayerRow[]): boolean {
  const total = (of: 'moneyIn' | 'net'): number =>
    others.reduce((soFar, row) => soFar + (row[of] ?? 0), 0);
  return (
    others.length >= FEWEST_SUMMED && last.moneyIn === total('moneyIn') && last.net === total('net')
  );
}

/** Lines such as "Big blind, 0.20", set apart under a game that balances without them. */
function areSettings(lines: readonly PlayerRow[], others: readonly PlayerRow[]): boolean {
  const players = new Set(others.map(({ name }) => name));
  return (
    isBalanced(others) && lines.every(({ missing, name }) => missing !== null && !players.has(name))
  );
}

/** Drops the last rows where they look like players' and the figures show that they are not. */
export function withoutFooter(
  rows: readonly PlayerRow[],
  date: Column | undefined,
  notes: string[],
): readonly PlayerRow[] {
  const lastGap = rows.findLastIndex(({ after }) => after !== 'none');
  const last = rows.at(-1);
  let end = rows.length;
  if (last && addsUp(last, rows.slice(0, -1))) end -= 1;
  else if (
    lastGap > 0 &&
    rows[lastGap]?.after === 'gap' &&
    areSettings(rows.slice(lastGap), rows.slice(0, lastGap))
  )
    end = lastGap;

  const footer = rows.slice(end);
  if (footer.some(({ source }) => isFilled(cellAt(source, date?.index)))) return rows;
  for (const { row } of footer) notes.push(`Row ${row} is not a player's, and was left out.`);
  return rows.slice(0, end);
}
