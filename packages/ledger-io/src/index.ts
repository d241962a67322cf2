export { plainAmount } from './cells/amounts.ts';
export { spellingKey } from './cells/names.ts';
export { openFile, type OpenFile } from './grid/open.ts';
export * from './ledger.ts';
export { IMPORT_LIMITS, TOO_MANY_BYTES } from './limits.ts';
export { type ColumnSample, isProblem, type Problem, type Question } from './problem.ts';
export { readLedger } from './read.ts';
export * from './write.ts';
