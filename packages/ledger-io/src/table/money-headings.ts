import { isAmount, isBlank } from '../cells/figure.ts';
import { isSpreadsheetError } from '../cells/names.ts';
import { cellAt, type Row } from '../grid/grid.ts';
import { type Column, mostly, sampleOf, withRole } from './table.ts';
import { headingKey, type Role } from './vocabulary.ts';

/** Where one player's figures are. Each list is added up. */
export interface MoneyColumns {
  readonly in: readonly Column[];
  /** How many times the amount that went in was paid. */
  readonly buyInCount?: Column;
  readonly rebuys: readonly Column[];
  readonly out: readonly Column[];
  readonly net: Column | undefined;
  /** Chips set aside for a side game, which a stated net may count. */
  readonly escrow?: Column;
}

const NOT_THE_MONEY = /chip|stack|\bbbs?\b|paid|payout|[([].*(total|cumul|running|season|ytd)/i;

export function netOnly(net: Column): MoneyColumns {
  return { in: [], rebuys: [], out: [], net };
}

export function allColumns(money: MoneyColumns): Column[] {
  return [...money.in, ...money.rebuys, ...money.out, ...(money.net ? [money.net] : [])];
}

export function givesNets(money: MoneyColumns): boolean {
  return money.net !== undefined || (money.in.length > 0 && money.out.length > 0);
}

/** "Result" may hold Win or Loss, and "Paid out" a tick. */
function holdsText({ index }: Column, body: readonly Row[]): boolean {
  const cells = sampleOf(body, index).filter((cell) => !isBlank(cell));
  return cells.length > 1 && !cells.some((cell) => isAmount(cell) || isSpreadsheetError(cell));
}

/** The columns with the best claim to a role. "Net" has a better one than "Net (BB)". */
export function claimants(columns: readonly Column[], body: readonly Row[], role: Role): Column[] {
  const all = withRole(columns, role).filter((column) => !holdsText(column, body));
  const filled = all.filter(({ index }) => sampleOf(body, index).length > 0);
  const plain = filled.filter(({ heading }) => !NOT_THE_MONEY.test(String(heading)));
  return [plain, filled].find((some) => some.length > 0) ?? all;
}

/** An amount may run over several columns: numbered, under one heading again, or under none. */
function runOf(first: Column, columns: readonly Column[], body: readonly Row[]): Column[] {
  const later = columns.slice(columns.indexOf(first) + 1);
  const nextHeaded = later.findIndex(({ heading }) => heading !== '');
  const unheaded = first.role === 'in' ? later.slice(0, Math.max(0, nextHeaded)) : [];
  const again = later.filter(
    ({ heading, role }) =>
      role === first.role && (/^\d|\d$/.test(String(heading)) || heading === first.heading),
  );
  return [
    first,
    ...unheaded.filter(({ index }) => mostly(sampleOf(body, index), isAmount)),
    ...again,
  ];
}

/** Beside "Rebuy amount", "Rebuys" is how many. */
function rebuyColumns(columns: readonly Column[]): Column[] {
  const all = withRole(columns, 'rebuy');
  const hasAmounts = all.some(({ heading }) => headingKey(heading) === 'rebuyamount');
  return hasAmounts ? all.filter(({ heading }) => !/^rebuys?$/.test(headingKey(heading))) : all;
}

function moneyAmong(columns: readonly Column[], body: readonly Row[]): MoneyColumns {
  const [totalIn, firstIn, out, net, outlay] = (
    ['totalIn', 'in', 'out', 'net', 'outlay'] as const
  ).map((role) => claimants(columns, body, role)[0]);
  if (net && outlay && !firstIn && !out && /^profit$/i.test(String(net.heading))) {
    return { in: [outlay], rebuys: [], out: [net], net: undefined };
  }
  // PokerNow counts what a player took away and what they still hold apart.
  const stacks = out && headingKey(out.heading) === 'buyout' ? withRole(columns, 'stack') : [];
  return {
    in: totalIn ? [totalIn] : firstIn ? runOf(firstIn, columns, body) : [],
    rebuys: totalIn ? [] : rebuyColumns(columns),
    out: out ? [...runOf(out, columns, body), ...stacks] : [],
    net,
    escrow: withRole(columns, 'escrow')[0],
  };
}

/** Where the players' own figures end, if an empty column parts them from a box of totals. */
export function ownColumns(columns: readonly Column[], body: readonly Row[]): readonly Column[] {
  const isEmpty = ({ heading, index }: Column): boolean =>
    heading === '' && body.every((row) => cellAt(row, index) === '');
  const firstResult = columns.findIndex(({ role }) => role === 'out' || role === 'net');
  const gap = columns.findIndex((column, at) => at > firstResult && isEmpty(column));
  if (firstResult < 0 || gap < 0 || !givesNets(moneyAmong(columns.slice(0, gap), body)))
    return columns;
  // A net that is set apart still checks its row.
  const rowCount = sampleOf(body, columns[firstResult]?.index ?? 0).length;
  return columns.filter(
    ({ index, role }, at) =>
      at < gap || (role === 'net' && sampleOf(body, index).length >= rowCount),
  );
}

export function moneyByHeading(columns: readonly Column[], body: readonly Row[]): MoneyColumns {
  return moneyAmong(ownColumns(columns, body), body);
}
