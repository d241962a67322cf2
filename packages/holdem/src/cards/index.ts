export * from './card.ts';
export * from './deal.ts';
export * from './describe.ts';
export * from './evaluate.ts';
