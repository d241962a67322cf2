// Money, names, days and payments without the rules of a game, for programs that must start quickly.
export * from './limits.ts';
export * from './money/amount.ts';
export * from './money/check.ts';
export * from './money/currency.ts';
export * from './money/parse.ts';
export * from './names.ts';
export * from './settlement/fewest.ts';
export * from './settlement/group-by.ts';
export * from './settlement/standard.ts';
export type { Payment } from './settlement/transfer.ts';
export * from './stats/day.ts';
