import { extname } from 'node:path';
import { openInput } from './input.ts';

const LONGEST_LINE = 256_000;
const LONGEST_TOML = 50_000_000;

/** The whole file is at fault, not one hand of it. */
export class Unreadable extends Error {}

/** Stands for a line that could not be parsed, so that each line still gets its answer. */
export const NOT_JSON = Symbol('not JSON');

async function* textOf(path: string): AsyncGenerator<string> {
  try {
    for await (const text of openInput(path).setEncoding('utf8') as AsyncIterable<string>) {
      if (text.includes('\0')) throw new Unreadable('it is not UTF-8 text. Save it as UTF-8.');
      yield text;
    }
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Unreadable(code === 'ENOENT' ? 'there is no such file.' : message);
  }
}

/** Not `readline`, which also breaks at U+2028, a character that a JSON string may hold. */
async function* linesOf(path: string): AsyncGenerator<string[]> {
  let rest = '';
  for await (const text of textOf(path)) {
    const lines = (rest + text).split(/[\r\n]/);
    if (lines.some(({ length }) => length > LONGEST_LINE)) {
      throw new Unreadable('a line is longer than 256 kB. Put one hand on each line.');
    }
    rest = lines.pop() ?? '';
    yield lines;
  }
  yield [rest];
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
  const { parse, TomlError } = await import('smol-toml');
  try {
    return parse(whole.replace(/^\uFEFF/, ''));
  } catch (error) {
    throw error instanceof TomlError ? new Unreadable(`line ${error.line} is not TOML.`) : error;
  }
}

/** Hands in batches, still unchecked: of a PHH file, or else of one JSON object a line. */
export async function* handsIn(path: string): AsyncGenerator<unknown[]> {
  switch (extname(path).toLowerCase()) {
    case '.phh':
      return yield [await readToml(path)];
    case '.phhs':
      return yield Object.values(await readToml(path));
    default:
      for await (const lines of linesOf(path)) {
        // Trimming also drops byte order marks, even those of files that were joined together.
        yield lines
          .map((line) => line.trim())
          .filter(Boolean)
          .map(parseLine);
      }
  }
}
