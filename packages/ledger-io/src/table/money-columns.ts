import { isAmount, isBlank } from '../cells/figure.ts';
import { isSpreadsheetError } from '../cells/names.ts';
import { columnLetter, type Row } from '../grid/grid.ts';
import type { Answers, ColumnChoice } from '../ledger.ts';
import { NOT_UTF8, quoted, type Unreadable, unreadable } from '../problem.ts';
import { chosenColumns, findDateColumn, findNameColumn, headingsOf } from './columns.ts';
import {
  choiceOf,
  type Column,
  columnsQuestion,
  mostly,
  sampleOf,
  type Table,
  withRole,
} from './table.ts';
import { headingKey, type Role } from './vocabulary.ts';

/** Where one player's figures are. Each list is added up. */
export interface MoneyColumns {
  readonly in: readonly Column[];
  readonly rebuys: readonly Column[];
  readonly out: readonly Column[];
  readonly net: Column | undefined;
}

/** A buy-in may run over several columns: numbered, under one heading again, or under none. */
function buyInColumns(first: Column, columns: readonly Column[], body: readonly Row[]): Column[] {
  const later = columns.slice(columns.indexOf(first) + 1);
  const unheaded = later.slice(
    0,
    Math.max(
      0,
      later.findIndex(({ heading }) => heading !== ''),
    ),
  );
  const again = withRole(later, 'in').filter(
    ({ heading }) => /\d/.test(String(heading)) || heading === first.heading,
  );
  return [
    first,
    ...unheaded.filter(({ index }) => mostly(sampleOf(body, index), isAmount)),
    ...again,
  ];
}

export function moneyByHeading(columns: readonly Column[], body: readonly Row[]): MoneyColumns {
  // "Result" may hold Win or Loss, and "Paid out" a tick.
  const holdsText = ({ index }: Column): boolean => {
    const cells = sampleOf(body, index).filter((cell) => !isBlank(cell));
    return cells.length > 1 && !cells.some((cell) => isAmount(cell) || isSpreadsheetError(cell));
  };
  const countsChips = ({ heading }: Column): number => Number(/chip|stack/i.test(String(heading)));
  const best = (role: Role): Column | undefined =>
    withRole(columns, role)
      .filter((column) => !holdsText(column))
      .sort((a, b) => countsChips(a) - countsChips(b))[0];
  const [totalIn, firstIn, out, net, outlay] = (
    ['totalIn', 'in', 'out', 'net', 'outlay'] as const
  ).map(best);
  if (net && outlay && !firstIn && !out && /^profit$/i.test(String(net.heading))) {
    return { in: [outlay], rebuys: [], out: [net], net: undefined };
  }
  // PokerNow counts what a player took away and what they still hold apart.
  const stacks = out && headingKey(out.heading) === 'buyout' ? withRole(columns, 'stack') : [];
  return {
    in: totalIn ? [totalIn] : firstIn ? buyInColumns(firstIn, columns, body) : [],
    rebuys: totalIn ? [] : withRole(columns, 'rebuy'),
    out: out ? [out, ...stacks] : [],
    net,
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
  const money = moneyByHeading(table.columns, table.body);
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
  const [outlay] = withRole(figures, 'outlay');
  const choices = vague.flatMap((column): ColumnChoice[] => {
    const asNet = { net: choiceOf(column) };
    if (money.in.length > 0) return [asNet, { out: choiceOf(column) }];
    return outlay ? [{ in: choiceOf(outlay), out: choiceOf(column) }] : [asNet];
  });
  return choices.map((choice) => ({ columns: { ...answers.columns, ...choice } }));
}

/** Naming the net, or the buy-in and cash-out, also says to trust those over the others. */
export function findMoneyColumns(table: Table, name: Column, answers: Answers): MoneyColumns {
  const found = moneyByHeading(table.columns, table.body);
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
