declare const hundredths: unique symbol;

/** Whole hundredths of a currency's unit, whatever the currency. */
export type Amount = number & { readonly [hundredths]: true };

export function toAmount(wholeHundredths: number): Amount {
  if (!Number.isSafeInteger(wholeHundredths)) {
    throw new RangeError(`${wholeHundredths} is not a whole number of hundredths`);
  }
  // Adding 0 turns −0 into 0.
  return (wholeHundredths + 0) as Amount;
}

export const ZERO: Amount = toAmount(0);

export function plus(a: Amount, b: Amount): Amount {
  return toAmount(a + b);
}

export function minus(a: Amount, b: Amount): Amount {
  return toAmount(a - b);
}

export function times(amount: Amount, count: number): Amount {
  return toAmount(amount * count);
}

export function negate(amount: Amount): Amount {
  return minus(ZERO, amount);
}

export function magnitude(amount: Amount): Amount {
  return toAmount(Math.abs(amount));
}

export function smaller(a: Amount, b: Amount): Amount {
  return a < b ? a : b;
}

export function sum(amounts: Iterable<Amount>): Amount {
  let total = ZERO;
  for (const amount of amounts) total = plus(total, amount);
  return total;
}
