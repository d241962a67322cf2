import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';

/** A file, or standard input for `-`. */
export function openInput(path: string): Readable {
  return path === '-' ? process.stdin : createReadStream(path);
}
