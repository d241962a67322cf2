export * from './record.ts';
export * from './replay.ts';
export * from './write.ts';
