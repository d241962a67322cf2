import { createReadStream } from 'node:fs';
import { extname } from 'node:path';
import { parse, TomlError } from 'smol-toml';

const LONGEST_LINE = 256_000;
const LONGEST_TOML = 50_000_000;

/** The whole file is at fault, not one hand of it. */
export class Unreadable extends Error {}

/** Stands for a line that could not be parsed, so that each line still gets its answer. */
export const NOT_JSON = Symbol('not JSON');

/** Windows saves "Unicode" text as UTF-16, after a byte order mark. */
function encodingOf(start: Buffer): string {
  const mark = start.toString('hex', 0, 2);
  return mark === 'fffe' ? 'utf-16le' : mark === 'feff' ? 'utf-16be' : 'utf-8';
}

async function* textOf(path: string): AsyncGenerator<string> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  try {
    for await (const bytes of createReadStream(path) as AsyncIterable<Buffer>) {
      decoder ??= new TextDecoder(encodingOf(bytes));
      yield decoder.decode(bytes, { stream: true });
    }
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Unreadable(code === 'ENOENT' ? 'there is no such file.' : message);
  }
}

/** Not `readline`, which also breaks at U+2028, a character that a JSON string may hold. */
async function* linesOf(path: string): AsyncGenerator<string> {
  let rest = '';
  for await (const text of textOf(path)) {
    const lines = (rest + text).split(/[\r\n]/);
    if (lines.some(({ length }) => length > LONGEST_LINE)) {
      throw new Unreadable('a line is longer than 256 kB. Put one hand on each line.');
    }
    rest = lines.pop() ?? '';
    yield* lines;
  }
  yield rest;
}

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return NOT_JSON;
  }
}

async function readToml(path: string): Promise<object> {
  let whole = '';
  for await (const text of textOf(path)) {
    whole += text;
    if (whole.length > LONGEST_TOML) throw new Unreadable('it is larger than 50 MB.');
  }
  try {
    return parse(whole);
  } catch (error) {
    throw error instanceof TomlError ? new Unreadable(`line ${error.line} is not TOML.`) : error;
  }
}

/** Each hand, still unchecked: of a PHH file, or else of a file with one JSON object a line. */
export async function* handsIn(path: string): AsyncGenerator {
  switch (extname(path).toLowerCase()) {
    case '.phh':
      return yield await readToml(path);
    case '.phhs':
      return yield* Object.values(await readToml(path));
    default:
      for await (const line of linesOf(path)) {
        // Trimming also drops the byte order marks of files that were joined together.
        if (line.trim() !== '') yield parseLine(line.trim());
      }
  }
}
