import { cellAt, isFilled } from '../grid/grid.ts';
import type { Column } from '../table/table.ts';
import { isSurelyStatistic, soundsLikeCheck } from '../table/vocabulary.ts';
import type { PlayerRow } from './player-rows.ts';
import { isBalanced } from './tally.ts';

// With fewer, a player's figures could match the others' sums by chance.
const FEWEST_SUMMED = 4;

/** A totals row whose label the reader does not know. */
function addsUp(last: PlayerRow, others: readonly PlayerRow[]): boolean {
  const total = (of: 'moneyIn' | 'net'): number =>
    others.reduce((soFar, row) => soFar + (row[of] ?? 0), 0);
  if (last.net !== total('net')) return false;
  if (soundsLikeCheck(last.name)) return others.every(({ name }) => name !== last.name);
  return others.length >= FEWEST_SUMMED && last.moneyIn === total('moneyIn');
}

const A_PAYMENT = /\s(pays|owes|to|->|→)\s/i;

/** Lines such as "Big blind, 0.20" or "Lou pays Kim, 30", under a game that balances without them. */
function areRemarks(lines: readonly PlayerRow[], others: readonly PlayerRow[]): boolean {
  const players = new Set(others.map(({ name }) => name));
  const isRemark = ({ missing, name }: PlayerRow): boolean =>
    missing !== null || A_PAYMENT.test(name) || (name.includes(' ') && isSurelyStatistic(name));
  return isBalanced(others) && lines.every((line) => !players.has(line.name) && isRemark(line));
}

/** Each player's sum over several dated nights. */
function areStandings(lines: readonly PlayerRow[], others: readonly PlayerRow[]): boolean {
  const totals = new Map<string, number>();
  for (const { name, net } of others) totals.set(name, (totals.get(name) ?? 0) + net);
  return (
    others.length > totals.size &&
    lines.length > 1 &&
    lines.every(({ name, net }) => totals.get(name) === net)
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
  const [lines, others] = [rows.slice(lastGap), rows.slice(0, lastGap)];
  const isSetApart = lastGap > 0 && rows[lastGap]?.after === 'gap';
  let end = rows.length;
  if (last && addsUp(last, rows.slice(0, -1))) end -= 1;
  else if (isSetApart && (areRemarks(lines, others) || (date && areStandings(lines, others))))
    end = lastGap;

  const footer = rows.slice(end);
  if (footer.some(({ source }) => isFilled(cellAt(source, date?.index)))) return rows;
  for (const { row } of footer) notes.push(`Row ${row} is not a player's, and was left out.`);
  return rows.slice(0, end);
}
