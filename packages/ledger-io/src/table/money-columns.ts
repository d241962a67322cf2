import { isAmount, isBlank, isNegative } from '../cells/figure.ts';
import { cellAt, columnLetter } from '../grid/grid.ts';
import type { Answers, ColumnChoice } from '../ledger.ts';
import { badCell, NOT_UTF8, quoted, type Unreadable, unreadable } from '../problem.ts';
import { withBuyInCount } from './buy-in-counts.ts';
import {
  chosenColumns,
  findDateColumn,
  findNameColumn,
  headingsOf,
  holdsWords,
} from './columns.ts';
import {
  claimants,
  givesNets,
  moneyByHeading,
  type MoneyColumns,
  ownColumns,
} from './money-headings.ts';
import {
  choiceOf,
  type Column,
  columnsQuestion,
  mostly,
  sampleOf,
  type Table,
  withRole,
} from './table.ts';

const ROLE_NAMES = { in: 'buy-ins', out: 'cash-outs', net: 'nets' };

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
    name:
      findNameColumn(table) ??
      table.columns.find((column) => column.role === null && holdsWords(table, column)),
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
  if (outlay && money.out.length > 0)
    return [{ columns: { ...answers.columns, in: choiceOf(outlay) } }];
  const choices = vague.flatMap((column): ColumnChoice[] => {
    const asNet = { net: choiceOf(column) };
    if (money.in.length > 0) return [asNet, { out: choiceOf(column) }];
    return outlay ? [{ in: choiceOf(outlay), out: choiceOf(column) }] : [asNet];
  });
  return choices.map((choice) => ({ columns: { ...answers.columns, ...choice } }));
}

/** Two columns that could each be the net, the buy-in or the cash-out, and say different things. */
function checkRivals(table: Table, money: MoneyColumns, answers: Answers): void {
  const { body } = table;
  const columns = ownColumns(table.columns, body);
  const used = { in: money.in, out: money.out, net: money.net ? [money.net] : [] };
  // With all three, each row checks itself.
  if (Object.values(used).every((some) => some.length > 0)) return;
  for (const role of money.net ? (['net'] as const) : (['in', 'out'] as const)) {
    const [first] = used[role];
    if (first?.role !== role || answers.columns?.[role]) continue;
    const rivals = claimants(columns, body, role).filter(
      (column) =>
        !used[role].includes(column) &&
        column !== money.buyInCount &&
        body.some((row) => cellAt(row, column.index) !== cellAt(row, first.index)),
    );
    const [rival] = rivals;
    if (!rival) continue;
    const trials = [used[role], ...rivals.map((column) => [column])].map((choice) => ({
      columns: { ...answers.columns, [role]: choiceOf(...choice) },
    }));
    const cause = `${quoted(first.heading)} and ${quoted(rival.heading)} could each hold the ${ROLE_NAMES[role]}.`;
    throw askForColumns(table, cause, answers, trials);
  }
}

/** Nobody loses in such a column, so beside buy-ins it may be what each took home. */
function checkForLosers(table: Table, money: MoneyColumns, answers: Answers): void {
  const { net } = money;
  if (!net || answers.columns?.net || money.in.length === 0 || money.out.length > 0) return;
  const cells = sampleOf(table.body, net.index);
  if (cells.some(isNegative) || cells.filter((cell) => /[1-9]/.test(String(cell))).length === 0)
    return;
  const columns = { ...answers.columns, in: choiceOf(...money.in), out: choiceOf(net) };
  const cause = `nobody loses under ${quoted(net.heading)}, so it may hold cash-outs.`;
  throw askForColumns(table, cause, answers, [{ columns }]);
}

/** A column of figures in a form that cannot be read, such as 1.5k. */
function checkForms({ columns, body }: Table): void {
  for (const { index } of withRole(columns, 'in', 'out', 'net')) {
    const cells = sampleOf(body, index).filter((cell) => !isBlank(cell));
    const row = body.find((each) => cellAt(each, index) === cells[0]);
    if (row && cells.every((cell) => !isAmount(cell) && /\d/.test(String(cell))))
      throw badCell(cellAt(row, index), 'is not an amount.', row.number);
  }
}

/** Naming the net, or the buy-in and cash-out, also says to trust those over the others. */
export function findMoneyColumns(table: Table, name: Column, answers: Answers): MoneyColumns {
  const found = moneyByHeading(table.columns, table.body);
  const chosenIn = chosenColumns(table, answers.columns?.in);
  const chosenOut = chosenColumns(table, answers.columns?.out);
  const [chosenNet] = chosenColumns(table, answers.columns?.net) ?? [];
  const isPartOfOut = chosenOut?.every((column) => found.out.includes(column)) ?? false;
  const asHeaded = {
    in: chosenIn ?? found.in,
    rebuys: found.rebuys.filter(
      (column) => !chosenIn?.includes(column) && !chosenIn?.some(({ role }) => role === 'totalIn'),
    ),
    out: chosenOut && !isPartOfOut ? chosenOut : chosenNet && !chosenOut ? [] : found.out,
    net: chosenNet ?? (chosenIn && chosenOut ? undefined : found.net),
    escrow: found.escrow,
  };
  const money = withBuyInCount(table, asHeaded);
  if (givesNets(money)) {
    checkRivals(table, money, answers);
    checkForLosers(table, money, answers);
    return money;
  }
  if (!answers.columns?.name) checkForms(table);
  // Nobody cashes out less than nothing.
  const [net, another] = withRole(table.columns, 'takings').filter(({ index }) =>
    sampleOf(table.body, index).some(isNegative),
  );
  if (net && !another && !chosenOut) return { ...money, net };
  const missing =
    money.in.length > 0
      ? 'cash-outs or nets'
      : money.out.length > 0
        ? 'buy-ins or nets'
        : 'nets, or of buy-ins and cash-outs,';
  const trials = chosenOut ? [] : vagueReadings(table, money, name, answers);
  throw askForColumns(table, `no column of ${missing} was found.`, answers, trials);
}
