import { isAmount, isBlank } from '../cells/figure.ts';
import { isPlainlyDate, writtenDate } from '../cells/written-date.ts';
import { columnLetter, columnOfLetter, isFilled } from '../grid/grid.ts';
import type { Answers, ColumnChoice } from '../ledger.ts';
import { NOT_UTF8, quoted, type Unreadable, unreadable } from '../problem.ts';
import {
  choiceOf,
  type Column,
  columnsQuestion,
  mostly,
  sampleOf,
  type Table,
  withRole,
} from './table.ts';
import { headingKey } from './vocabulary.ts';

/** Where one player's figures are. Each list is added up. */
export interface MoneyColumns {
  readonly in: readonly Column[];
  readonly rebuys: readonly Column[];
  readonly out: readonly Column[];
  readonly net: Column | undefined;
}

function headingsOf({ columns }: Table): string {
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
    columns.filter(({ role }) => role === null || role === 'game').find(holds(isPlainlyDate)) ??
    withRole(columns, 'date').find(({ heading }) => /^dat/i.test(String(heading)))
  );
}

export function findNameColumn(table: Table, choice: ColumnChoice = {}): Column | undefined {
  const isText = ({ index }: Column): boolean =>
    mostly(sampleOf(table.body, index), (cell) => !isAmount(cell) && !isPlainlyDate(cell));
  const headed = withRole(table.columns, 'name');
  const unheaded = table.columns.filter((column) => column.heading === '' && isText(column));
  return (
    chosenColumns(table, choice.name)?.[0] ??
    headed.find(isText) ??
    headed[0] ??
    (unheaded.length === 1 ? unheaded[0] : undefined)
  );
}

export function moneyByHeading(columns: readonly Column[]): MoneyColumns {
  const totalIn = withRole(columns, 'totalIn').slice(0, 1);
  const [firstIn, ...otherIn] = withRole(columns, 'in');
  const out = withRole(columns, 'out').slice(0, 1);
  const isBuyOut = out.some(({ heading }) => headingKey(heading) === 'buyout');
  return {
    in:
      totalIn.length > 0 || !firstIn
        ? totalIn
        : [firstIn, ...otherIn.filter(({ heading }) => /\d/.test(String(heading)))],
    rebuys: totalIn.length > 0 ? [] : withRole(columns, 'rebuy'),
    // PokerNow counts what a player took away and what they still hold apart.
    out: isBuyOut ? [...out, ...withRole(columns, 'stack')] : out,
    net: withRole(columns, 'net')[0],
  };
}

export function askForColumns(
  table: Table,
  cause: string,
  answers: Answers,
  trials: Answers[] = [],
): Unreadable {
  const garbled = table.columns.find(({ heading }) => String(heading).includes('\uFFFD'));
  if (garbled) return unreadable(`${quoted(garbled.heading)} ${NOT_UTF8}`, table.header?.number);
  const money = moneyByHeading(table.columns);
  const found = {
    date: findDateColumn(table),
    name: findNameColumn(table),
    in: money.in[0],
    out: money.out[0],
    net: money.net,
  };
  const guess = Object.entries(found).flatMap(([role, column]) =>
    column ? [[role, `column ${columnLetter(column.index)}`]] : [],
  );
  const question = columnsQuestion(table, { ...Object.fromEntries(guess), ...answers.columns });
  const row = table.header?.number ?? table.body[0]?.number;
  return unreadable(`${cause} ${headingsOf(table)}`, row, question, trials);
}

/** Readings of a heading such as "Winnings" or "Total", which is a cash-out or a net. */
function vagueReadings(
  table: Table,
  money: MoneyColumns,
  name: Column,
  answers: Answers,
): Answers[] {
  const figures = table.columns.filter(
    (column) => column !== name && mostly(sampleOf(table.body, column.index), isAmount),
  );
  const vague =
    !table.header && figures.length === 1
      ? figures
      : withRole(figures, 'takings', 'stack', 'total');
  const [loss] = withRole(figures, 'loss');
  const choices = vague.flatMap((column): ColumnChoice[] => {
    const asNet = { net: choiceOf(column) };
    if (money.in.length > 0) return [asNet, { out: choiceOf(column) }];
    return loss ? [{ in: choiceOf(loss), out: choiceOf(column) }] : [asNet];
  });
  return choices.map((choice) => ({ columns: { ...answers.columns, ...choice } }));
}

/** Naming the net, or the buy-in and cash-out, also says to trust those over the others. */
export function findMoneyColumns(table: Table, name: Column, answers: Answers): MoneyColumns {
  const found = moneyByHeading(table.columns);
  const chosenIn = chosenColumns(table, answers.columns?.in);
  const chosenOut = chosenColumns(table, answers.columns?.out);
  const [chosenNet] = chosenColumns(table, answers.columns?.net) ?? [];
  const isPartOfOut = chosenOut?.every((column) => found.out.includes(column)) ?? false;
  const money = {
    in: chosenIn ?? found.in,
    rebuys: found.rebuys.filter(
      (column) => !chosenIn?.includes(column) && !chosenIn?.some(({ role }) => role === 'totalIn'),
    ),
    out: chosenOut && !isPartOfOut ? chosenOut : chosenNet && !chosenOut ? [] : found.out,
    net: chosenNet ?? (chosenIn && chosenOut ? undefined : found.net),
  };
  if (money.net || (money.in.length > 0 && money.out.length > 0)) return money;
  const missing =
    money.in.length > 0
      ? 'cash-outs or nets'
      : money.out.length > 0
        ? 'buy-ins or nets'
        : 'nets, or of buy-ins and cash-outs,';
  const trials = chosenOut ? [] : vagueReadings(table, money, name, answers);
  throw askForColumns(table, `no column of ${missing} was found.`, answers, trials);
}
