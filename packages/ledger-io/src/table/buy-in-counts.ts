import { isAmount } from '../cells/figure.ts';
import { type Cell, cellAt } from '../grid/grid.ts';
import { quoted } from '../problem.ts';
import type { MoneyColumns } from './money-headings.ts';
import type { Column, Table } from './table.ts';
import { isBuyInCount } from './vocabulary.ts';

export const MOST_BUY_INS = 30;

export function isCount(cell: Cell): boolean {
  return /^\d+$/.test(String(cell)) && Number(cell) <= MOST_BUY_INS;
}

/** The price of one buy-in stays the same where the count changes. A player's total does not. */
function isPriceFor({ body }: Table, price: Column, count: Column): boolean {
  const pairs = body
    .map((row) => ({ amount: cellAt(row, price.index), times: cellAt(row, count.index) }))
    .filter(({ amount, times }) => isAmount(amount) && isCount(times));
  const steps = pairs.flatMap(({ amount, times }, at) => {
    const before = pairs[at - 1];
    return before && before.times !== times ? [before.amount === amount] : [];
  });
  const hasSingles = pairs.some(({ times }) => Number(times) === 1);
  return hasSingles && steps.filter(Boolean).length * 2 > steps.length;
}

/** Where the sheet has the price of a buy-in and how many each player took. */
export function withBuyInCount(table: Table, money: MoneyColumns): MoneyColumns {
  if (money.rebuys.length > 0 || money.in.length !== 1) return money;
  for (const count of table.columns.filter(({ heading }) => isBuyInCount(heading))) {
    const prices =
      money.in[0] === count ? table.columns.filter(({ role }) => role === 'in') : money.in;
    const price = prices.find((column) => column !== count && isPriceFor(table, column, count));
    if (!price) continue;
    table.notes.push(`${quoted(price.heading)} was multiplied by ${quoted(count.heading)}.`);
    return { ...money, in: [price], buyInCount: count };
  }
  return money;
}
