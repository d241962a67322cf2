// What only a tournament's own screens need. `decide` does without it, so it loads later.
export * from './alert-words.ts';
export * from './balancing.ts';
export * from './chimes.ts';
export * from './deals.ts';
export * from './structures.ts';
export * from './suggested-payouts.ts';
