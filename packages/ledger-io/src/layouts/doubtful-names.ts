import { AmountReader } from '../cells/amounts.ts';
import { isAmount } from '../cells/figure.ts';
import type { Cell } from '../grid/grid.ts';
import type { Answers } from '../ledger.ts';
import { attempt, quoted, Unreadable } from '../problem.ts';
import type { Table } from '../table/table.ts';

const LINES_TRIED = 20;
const NIGHTS_TRIED = 200;

/** A sheet of nets, whichever way it is turned. A line is a player's column or row. */
interface Nets<Night, Line> {
  readonly nights: readonly Night[];
  readonly players: readonly Line[];
  /** Under a word such as Day or Roi, which is a heading in one sheet and a winner in another. */
  readonly doubtful: readonly Line[];
  readonly cellOf: (night: Night, line: Line) => Cell;
  readonly labelOf: (line: Line) => Cell;
}

function isFigure(cell: Cell): boolean {
  return /[1-9]/.test(String(cell)) && isAmount(cell);
}

/** The doubtful lines without which most of their nights would not balance. */
export function neededByBooks<Night, Line>(
  { grid: { separator }, notes }: Table,
  { nights, players, doubtful, cellOf, labelOf }: Nets<Night, Line>,
  answers: Answers,
): readonly Line[] {
  const amounts = new AmountReader({ rows: [], columns: [], separator }, answers);
  const sumOf = (night: Night, lines: readonly Line[]): number => {
    const total = attempt(() =>
      lines.reduce((soFar, line) => soFar + (amounts.read(cellOf(night, line), 0) ?? 0), 0),
    );
    return total instanceof Unreadable ? NaN : total;
  };
  const discrepancies = new Map<Night, number>();
  const balances = (night: Night, others: readonly Line[]): boolean => {
    const discrepancy = discrepancies.get(night) ?? sumOf(night, players);
    discrepancies.set(night, discrepancy);
    return discrepancy + sumOf(night, others) === 0;
  };
  const nightsOf = (line: Line): Night[] => {
    const own: Night[] = [];
    for (const night of nights)
      if (isFigure(cellOf(night, line)) && own.push(night) === NIGHTS_TRIED) break;
    return own;
  };
  const suspects = doubtful
    .slice(0, LINES_TRIED)
    .map((line) => ({ line, own: nightsOf(line) }))
    .filter(({ own }) => own.filter((night) => !balances(night, [])).length * 2 > own.length);
  const mends = ({ own }: (typeof suspects)[number], lines: readonly Line[]): boolean =>
    own.filter((night) => balances(night, lines)).length * 2 > own.length;

  const all = suspects.map(({ line }) => line);
  return suspects.flatMap((suspect) => {
    const isPlayer = mends(suspect, [suspect.line]) || mends(suspect, all);
    const label = quoted(labelOf(suspect.line));
    notes.push(
      isPlayer
        ? `${label} was read as a player, since the nights balance only that way.`
        : `${label} was taken for a heading, and left out.`,
    );
    return isPlayer ? [suspect.line] : [];
  });
}
