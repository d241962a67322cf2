export * from './code.ts';
export * from './identity.ts';
