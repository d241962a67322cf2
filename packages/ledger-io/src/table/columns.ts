import { isAmount, isBlank } from '../cells/figure.ts';
import { isPlainlyDate, writtenDate } from '../cells/written-date.ts';
import { cellAt, columnOfLetter, isFilled } from '../grid/grid.ts';
import type { ColumnChoice } from '../ledger.ts';
import { quoted, unreadable } from '../problem.ts';
import { type Column, mostly, sampleOf, type Table, withRole } from './table.ts';
import { headingKey, type Role, roleOf } from './vocabulary.ts';

export function headingsOf({ columns }: Table): string {
  const headings = columns.map(({ heading }) => heading).filter(isFilled);
  return headings.length > 0
    ? `The headings are ${headings.slice(0, 12).map(quoted).join(', ')}.`
    : 'There are no headings.';
}

/** The columns that an answer names, by heading or by letter. */
export function chosenColumns(table: Table, choice: string | undefined): Column[] | undefined {
  if (choice === undefined) return undefined;
  const find = (wanted: string): Column | undefined => {
    const [, letters] = /^(?:column )?([A-Z]{1,3})$/.exec(wanted) ?? [];
    return (
      table.columns.find(({ heading }) => heading === wanted) ??
      table.columns.find(
        ({ heading }) => isFilled(heading) && headingKey(heading) === headingKey(wanted),
      ) ??
      table.columns.find(({ index }) => letters !== undefined && index === columnOfLetter(letters))
    );
  };
  const whole = find(choice);
  if (whole) return [whole];
  return choice.split('+').map((part) => {
    const column = find(part.trim());
    if (!column) throw unreadable(`No column is headed ${quoted(part)}. ${headingsOf(table)}`);
    return column;
  });
}

/** By its heading or, since nights would otherwise run together, by what it holds. */
export function findDateColumn(table: Table, choice: ColumnChoice = {}): Column | undefined {
  const { columns, body } = table;
  const holds = (test: (cell: string | number) => boolean) => (column: Column) =>
    mostly(
      sampleOf(body, column.index).filter((cell) => !isBlank(cell)),
      test,
    );
  return (
    chosenColumns(table, choice.date)?.[0] ??
    withRole(columns, 'date').find(holds((cell) => writtenDate(cell) !== null)) ??
    withRole(columns, 'game').find(holds((cell) => (writtenDate(cell)?.year ?? null) !== null)) ??
    columns
      .filter(({ role }) => role === null || role === 'game' || role === 'name')
      .find(holds(isPlainlyDate)) ??
    withRole(columns, 'date').find(({ heading }) => /^dat/i.test(String(heading)))
  );
}

export function holdsWords({ body }: Table, { index }: Column): boolean {
  return mostly(sampleOf(body, index), (cell) => !isAmount(cell) && !isPlainlyDate(cell));
}

export function findNameColumn(table: Table, choice: ColumnChoice = {}): Column | undefined {
  const isText = (column: Column): boolean => holdsWords(table, column);
  const variety = ({ index }: Column): number => new Set(sampleOf(table.body, index)).size;
  const headed = withRole(table.columns, 'name');
  const unheaded = table.columns.filter((column) => column.heading === '' && isText(column));
  return (
    chosenColumns(table, choice.name)?.[0] ??
    // Beside "Player", "Name" may be the game's.
    headed.filter(isText).sort((a, b) => variety(b) - variety(a))[0] ??
    headed[0] ??
    (unheaded.length === 1 ? unheaded[0] : undefined)
  );
}

/** A row of buy-ins and a row of cash-outs would pass for two nights, or two players. */
export function checkForCashOutRows({ body }: Table, beside: readonly Column[]): void {
  for (const { index } of beside) {
    const roles = sampleOf(body, index).map(roleOf);
    const countOf = (role: Role): number => roles.filter((each) => each === role).length;
    // One of each under many nights are only their totals.
    if (Math.min(countOf('in'), countOf('out')) * 4 < Math.max(roles.length, 1)) continue;
    throw unreadable(
      'buy-ins and cash-outs are in rows here. Give each player a row instead.',
      body.find((row) => roleOf(cellAt(row, index)) === 'in')?.number,
    );
  }
}
