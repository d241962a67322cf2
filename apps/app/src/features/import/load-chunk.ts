import type * as Chunk from './chunk';

export function loadChunk(): Promise<typeof Chunk> {
  return import('./chunk').catch(() => {
    throw new Error('This needs a connection the first time.');
  });
}
