export * from './client.ts';
export * from './home.ts';
export type { NotSaved } from './outbox.ts';
export type * from './ports.ts';
export { type LocalGame, pendingEntryIds } from './replay.ts';
export { takingTurns } from './turns.ts';
