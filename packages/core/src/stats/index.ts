export * from './day.ts';
export * from './head-to-head.ts';
export * from './performance.ts';
export * from './results.ts';
export * from './running-totals.ts';
