import { type Amount, minus, negate, ZERO } from '@homepoker/core/figures';
import Papa from 'papaparse';
import { plainAmount } from './cells/amounts.ts';
import type { DecimalMark } from './cells/figure.ts';
import { guardText } from './cells/names.ts';

export interface ExportedGame {
  readonly id: string;
  /** `YYYY-MM-DD`. */
  readonly date: string;
  readonly name: string;
  readonly currency: string;
  readonly players: readonly {
    readonly name: string;
    readonly moneyIn: Amount;
    readonly moneyOut: Amount;
  }[];
}

const HEADINGS = ['Date', 'Game', 'Name', 'Buy-in', 'Cash-out', 'Net', 'Currency', 'Game ID'];
// Without it, Excel reads the file in the computer's old code page.
const BYTE_ORDER_MARK = '\uFEFF';

/** An adjustment can take a cash-out below 0. That is written as more put in, for the same net. */
function figuresOf(moneyIn: Amount, moneyOut: Amount): Amount[] {
  const net = minus(moneyOut, moneyIn);
  return moneyOut < 0 ? [negate(net), ZERO, net] : [moneyIn, moneyOut, net];
}

/** A row a player and game. Where decimals follow a comma, Excel expects semicolons. */
export function writeLedger(games: readonly ExportedGame[], decimalMark: DecimalMark): string {
  const figure = (amount: Amount): string => plainAmount(amount).replace('.', decimalMark);
  const rows = games.flatMap(({ id, date, name: gameName, currency, players }) =>
    players.map(({ name, moneyIn, moneyOut }) => [
      date,
      guardText(gameName),
      guardText(name),
      ...figuresOf(moneyIn, moneyOut).map(figure),
      currency,
      guardText(id),
    ]),
  );
  const csv = Papa.unparse([HEADINGS, ...rows], {
    delimiter: decimalMark === ',' ? ';' : ',',
    // A spreadsheet that splits on the other separator must not find a formula inside a name.
    quotes: (cell: string, column) => (column === 1 || column === 2) && /[,;]/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
