import { groupBy } from '@homepoker/core/figures';
import { isAmount, isBadAmount, isBlank, isNegative } from '../cells/figure.ts';
import { isSpreadsheetError, NameReader } from '../cells/names.ts';
import { type Cell, cellAt, columnLetter, isFilled } from '../grid/grid.ts';
import { quoted } from '../problem.ts';
import { givesNets, moneyByHeading, type MoneyColumns, netOnly } from '../table/money-headings.ts';
import { type Column, mostly, sampleOf, type Table, withRole } from '../table/table.ts';
import { isTotalLabel, type Role, roleOf } from '../table/vocabulary.ts';

export interface PlayerColumns {
  readonly name: string;
  readonly money: MoneyColumns;
}

const RUNNING_TOTAL = /\s\(?(total|cumulative|running|ytd|balance)\b|^(cumulative|running|ytd)\s/i;
const WORKED_OUT: readonly Role[] = ['in', 'totalIn', 'out', 'net', 'outlay', 'check'];
const MAY_BE_A_NAME: readonly Role[] = ['name', 'date', 'game', 'year', 'payment', 'side'];
const SIGN_AFTER = /(?<=\S) ?\(\p{Sc}\)$/u;
const OWNED_HEADING =
  /^(.+?)[\s_:(-]+((?:buy|cash)?[ -]?(?:in|out)|net|p[/&]?n?l|profit|result)\)?$/i;

/** Win, Day and Roi may be people. A loss under such a word shows that it is one. */
export function isPlayerLabel(label: Cell, figures: readonly Cell[]): boolean {
  if (isTotalLabel(label) || RUNNING_TOTAL.test(String(label))) return false;
  const role = roleOf(label);
  if (role === null || role === 'takings') return true;
  return !WORKED_OUT.includes(role) && figures.some(isNegative);
}

/** Nobody loses under it, and yet it is no word for money, so only the books can tell. */
export function isDoubtfulLabel(label: Cell, figures: readonly Cell[]): boolean {
  const role = roleOf(label);
  return (
    role !== null &&
    MAY_BE_A_NAME.includes(role) &&
    !isTotalLabel(label) &&
    !figures.some(isNegative)
  );
}

/** Each column's owner: the name above "In" and "Out", or the start of a heading like "Asha in". */
function ownedColumns({ above, columns, header }: Table): { owner: string; column: Column }[] {
  const names = above.at(-1);
  if (
    names &&
    withRole(columns, 'in', 'net').length > 1 &&
    withRole(columns, 'in', 'rebuy', 'out', 'net', 'total', 'check').length * 2 >= columns.length
  ) {
    let owner = '';
    return columns.map((column) => ({
      owner: (owner = String(cellAt(names, column.index)) || owner),
      column,
    }));
  }
  if (!header) return [];
  return columns.flatMap((column) => {
    const [, owner, what = ''] = OWNED_HEADING.exec(String(column.heading).slice(0, 80)) ?? [];
    const role = roleOf(what);
    return owner && column.role === null ? { owner, column: { ...column, role } } : [];
  });
}

/** The players of a sheet with a row a night. Totals, notes and other side columns are not. */
export function findPlayerColumns(
  table: Table,
  taken: readonly (Column | undefined)[],
  alsoPlayers: readonly Column[] = [],
): PlayerColumns[] {
  const names = new NameReader();
  const row = table.header?.number ?? 0;
  const grouped = groupBy(ownedColumns(table), ({ owner }) => owner)
    .map((owned) => ({
      owner: owned[0].owner,
      money: moneyByHeading(
        owned.map(({ column }) => column),
        table.body,
      ),
    }))
    .filter(({ owner, money }) => isFilled(owner) && !isTotalLabel(owner) && givesNets(money));
  if (grouped.length > 1)
    return grouped.map(({ owner, money }) => ({ name: names.read(owner, row), money }));

  return table.columns.flatMap((column) => {
    const { heading, index } = column;
    const cells = sampleOf(table.body, index).filter((cell) => !isBlank(cell) && cell !== heading);
    const isPlayer = !taken.includes(column) && cells.length > 0 && isPlayerLabel(heading, cells);
    if (!isPlayer && !alsoPlayers.includes(column)) return [];
    const holdsAmounts =
      cells.some(isNegative) ||
      mostly(cells, (cell) => isAmount(cell) || isBadAmount(cell) || isSpreadsheetError(cell));
    if (holdsAmounts && isFilled(heading))
      return {
        name: names.read(String(heading).replace(SIGN_AFTER, ''), row),
        money: netOnly(column),
      };
    const what = isFilled(heading) ? quoted(heading) : columnLetter(index);
    table.notes.push(`Column ${what} is not a player's, and was left out.`);
    return [];
  });
}
