import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import {
  IMPORT_LIMITS,
  MOST_FILLED_ROWS,
  MOST_ROWS,
  tooManyColumns,
  tooManyRows,
} from '../limits.ts';
import { Unreadable, unreadable } from '../problem.ts';
import { type Cell, columnOfLetter, type Grid, isFilled, NO_RESULT } from './grid.ts';

const NEEDED = /^xl\/(?!drawings|charts|pivot|theme|calcChain|externalLinks).*\.(xml|rels)$/;
const FILLED_CELL = /<(?:\w+:)?c\s(?=[^<>]*[^/<>]>)(?:[^<>]*?\s)?r=["']([A-Z]+)(\d+)/g;
const ROW_NUMBER = /<(?:\w+:)?row\s(?:[^<>]*?\s)?r=["']([^"']*)/g;
const BARE_FORMULA =
  /<c (r="\w+")(?: s="\d+")?(?: t="n")?><f[^<>]*>[^<>]*<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;
const MOST_CELLS = 5_000_000;
const LAST_EXCEL_ROW = 1_048_576;

/** The library fills in every cell up to the furthest one, so a sheet is measured first. */
function cellsSpanned(xml: string): number {
  for (const [, row] of xml.matchAll(ROW_NUMBER)) {
    if (!(Number(row) <= LAST_EXCEL_ROW)) throw tooManyRows();
  }
  let width = 0;
  let lastRow = 0;
  let filledRows = 0;
  for (const [, letters = '', digits] of xml.matchAll(FILLED_CELL)) {
    const row = Number(digits);
    if (row !== lastRow) filledRows += 1;
    lastRow = Math.max(lastRow, row);
    width = Math.max(width, columnOfLetter(letters) + 1);
    if (filledRows > MOST_FILLED_ROWS || row > MOST_ROWS) throw tooManyRows();
    if (width > IMPORT_LIMITS.columns) throw tooManyColumns(row);
  }
  return width * lastRow;
}

function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  let unpacked = 0;
  // The sizes are checked before anything is inflated, and no part can outgrow its stated size.
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (NEEDED.test(name)) unpacked += originalSize;
      return false;
    },
  });
  if (unpacked > IMPORT_LIMITS.unpackedBytes) {
    throw unreadable('A workbook can unpack to at most 50 MB. Save the one sheet as CSV.');
  }
  const parts = unzipSync(bytes, { filter: ({ name }) => NEEDED.test(name) });
  if (!parts['xl/workbook.xml']) {
    throw unreadable('This is not an .xlsx workbook. Save it as .xlsx or as CSV.');
  }
  return parts;
}

/** Checked and stored uncompressed: the library would inflate in a worker, which phones lack. */
function repack(bytes: Uint8Array): Uint8Array {
  const parts = unpack(bytes);
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    // The library knows only Excel's way of saying that days are counted from 1904.
    if (name === 'xl/workbook.xml')
      parts[name] = strToU8(xml.replace('date1904="true"', 'date1904="1"'));
    if (!xml.includes('sheetData')) continue;
    cells += cellsSpanned(xml);
    if (cells > MOST_CELLS) throw unreadable('A workbook can span at most 5,000,000 cells.');
    // The library reads an error such as #REF!, or a formula with no result, as a blank: "absent".
    const marked = xml
      .replaceAll(' t="e"', ' t="str"')
      .replace(BARE_FORMULA, `<c $1 t="str"><v>${NO_RESULT}</v></c>`);
    if (marked !== xml) parts[name] = strToU8(marked);
  }
  return zipSync(parts, { level: 0 });
}

/** A time of day by itself is stored as a moment in 1899. */
function dateText(date: Date): string {
  const text = date.toJSON() ?? '#DATE!';
  return text.startsWith('1899') ? text.slice(11, 16) : text;
}

function toCell(value: unknown, dates: Map<number, string>): Cell {
  if (typeof value === 'number' || typeof value === 'string') return value;
  if (!(value instanceof Date)) return typeof value === 'boolean' ? String(value) : '';
  const text = dates.get(value.getTime()) ?? dateText(value);
  dates.set(value.getTime(), text);
  return text;
}

export async function gridsOfWorkbook(bytes: Uint8Array): Promise<Grid[]> {
  try {
    const sheets = await readXlsxFile(repack(bytes).buffer as ArrayBuffer);
    const dates = new Map<number, string>();
    // A tab that is only a chart has no data, whatever the library's types say.
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      separator: null,
      rows: ((data as typeof data | undefined) ?? [])
        .map((values, index) => ({
          number: index + 1,
          cells: values.map((value) => toCell(value, dates)),
        }))
        .filter(({ cells }) => cells.some(isFilled)),
    }));
  } catch (error) {
    if (error instanceof Unreadable) throw error;
    throw unreadable('This workbook is damaged. Open it and save it again, as .xlsx or as CSV.');
  }
}
