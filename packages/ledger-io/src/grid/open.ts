import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { IMPORT_LIMITS, MOST_FILLED_ROWS, TOO_MANY_BYTES, tooManyRows } from '../limits.ts';
import { type Problem, Unreadable, unreadable } from '../problem.ts';
import type { Grid } from './grid.ts';
import { gridOfText, withLinesSplit } from './text.ts';

/** A file's cells. It is opened once, and can then be read with different answers. */
export interface OpenFile {
  readonly sheets: readonly Grid[];
}

const OTHER_FORMATS = [
  ['\xD0\xCF\x11\xE0', 'an old .xls workbook, or one with a password'],
  ['%PDF', 'a PDF'],
  ['\x89PNG', 'a picture'],
  ['\xFF\xD8\xFF', 'a picture'],
] as const;

async function sheetsOf(content: Uint8Array | string): Promise<Grid[]> {
  if (content.length > IMPORT_LIMITS.bytes) throw unreadable(TOO_MANY_BYTES);
  if (typeof content === 'string') return [gridOfText(content)];
  const start = String.fromCharCode(...content.subarray(0, 4));
  if (start === 'PK\x03\x04') return (await import('./workbook.ts')).gridsOfWorkbook(content);
  const [, format] = OTHER_FORMATS.find(([signature]) => start.startsWith(signature)) ?? [];
  if (format) throw unreadable(`This is ${format}. Save the sheet as .xlsx or as CSV.`);
  return [gridOfText(legacyHookDecode(content, 'utf-8'))];
}

/** Opens a file's bytes, or text. Files that are imported together share the limit on rows. */
export async function openFile(
  content: Uint8Array | string,
  others: readonly OpenFile[] = [],
): Promise<OpenFile | Problem> {
  try {
    const sheets = (await sheetsOf(content))
      .map(withLinesSplit)
      .filter(({ rows }) => rows.length > 0);
    if (sheets.length === 0) throw unreadable('The file is empty.');
    const all = [...sheets, ...others.flatMap((other) => other.sheets)];
    const rowCount = all.reduce((count, { rows }) => count + rows.length, 0);
    if (rowCount > MOST_FILLED_ROWS) throw tooManyRows();
    return { sheets };
  } catch (error) {
    if (error instanceof Unreadable) return { message: error.message, question: null };
    throw error;
  }
}
