// Between ledgers and the product's games. Kept apart, since reading a file needs no game rules.
export * from './build.ts';
export * from './exported.ts';
export * from './keys.ts';
export * from './matching.ts';
export * from './plan.ts';
export * from './upload.ts';
