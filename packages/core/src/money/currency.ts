import iso4217 from 'currency-codes';
import { type Amount, toAmount } from './amount.ts';

/** The currency of a game with no money: it has results, and no payments. */
export const POINTS = 'PTS';

export interface Currency {
  readonly code: string;
  readonly name: string;
  readonly wholeUnitsOnly: boolean;
}

// ISO 4217 also lists metals, funds and test codes, which nobody brings to a table.
const NOT_CASH = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export const CURRENCIES: readonly Currency[] = [
  { code: POINTS, name: 'Points, no money', wholeUnitsOnly: false },
  ...iso4217.data
    .filter(({ code }) => !NOT_CASH.test(code))
    .map(({ code, currency, digits }) => ({ code, name: currency, wholeUnitsOnly: digits === 0 })),
];

const BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function findCurrency(code: string): Currency | undefined {
  return BY_CODE.get(code);
}

/** The dinars and the Omani rial are written with three places, though only two are counted. */
export function isWrittenInThousandths(code: string): boolean {
  return iso4217.code(code)?.digits === 3;
}

/** The smallest amount that can be entered or paid. */
export function smallestUnit(currency: string): Amount {
  return toAmount(findCurrency(currency)?.wholeUnitsOnly ? 100 : 1);
}
