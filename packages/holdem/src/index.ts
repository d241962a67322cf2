// Betting and seating. Cards have their own entry point, since a game with real cards needs none.
export * from './illegal.ts';
export * from './betting/hand.ts';
export * from './betting/options.ts';
export * from './betting/play.ts';
export * from './betting/pots.ts';
export * from './table/hands.ts';
export * from './table/rotation.ts';
export * from './table/seats.ts';
export * from './table/table.ts';
