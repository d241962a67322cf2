import Papa from 'papaparse';
import {
  IMPORT_LIMITS,
  MOST_FILLED_ROWS,
  MOST_ROWS,
  tooManyColumns,
  tooManyRows,
} from '../limits.ts';
import { attempt, Unreadable, unreadable } from '../problem.ts';
import { roleOf } from '../table/vocabulary.ts';
import { type Cell, type Grid, isFilled, isOneColumn, type Row } from './grid.ts';

// Commas come last, since they also turn up inside amounts and titles.
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE = { characters: 30_000, rows: 60 };

/** The separator that shows the most known headings, or else splits nearly as many rows as any. */
function chooseSeparator(text: string): string {
  const sample = text.slice(0, SAMPLE.characters);
  const tried = SEPARATORS.map((delimiter) => {
    const options = { delimiter, newline: '\n', preview: SAMPLE.rows } as const;
    const split = Papa.parse<string[]>(sample, options).data.filter((cells) => cells.length > 1);
    const known = split.map((cells) => cells.filter((cell) => roleOf(cell) !== null).length);
    return { delimiter, rows: split.length, headings: Math.max(0, ...known) };
  });
  const mostRows = Math.max(...tried.map(({ rows }) => rows));
  const likely = tried.filter(({ rows, headings }) => rows * 2 >= mostRows || headings >= 2);
  return likely.sort((a, b) => b.headings - a.headings)[0]?.delimiter ?? ',';
}

/** Spreadsheets write a row of bare separators for every cell that was ever formatted. */
function withoutEmptyTail(text: string): string {
  let end = text.length;
  while (end > 0 && '\n\t ,;'.includes(text.charAt(end - 1))) end -= 1;
  const lineEnd = text.indexOf('\n', end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}

export function gridOfText(raw: string): Grid {
  const text = withoutEmptyTail(raw.replace(/\r\n?/g, '\n').replaceAll('\0', ''))
    // A quote after a space would be read as part of the cell.
    .replace(/([,;\t]) +"(?![",;\t\n])/g, '$1"');
  const separator = chooseSeparator(text);
  const rows: Row[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: '\n',
    step({ data, errors }) {
      number += 1;
      // A nickname's own quotes, left single, do no harm while the row keeps its shape.
      const isWhole = (): boolean =>
        data.length === rows.at(-1)?.cells.length && !data.join().includes('\n');
      if (errors.some(({ code }) => code !== 'InvalidQuotes' || !isWhole()))
        throw unreadable('a quotation mark is not closed properly.', number);
      if (data.length > IMPORT_LIMITS.columns) throw tooManyColumns(number);
      const cells = data.map((cell) => cell.trim());
      if (cells.some(isFilled)) rows.push({ number, cells });
      if (rows.length > MOST_FILLED_ROWS || number > MOST_ROWS) throw tooManyRows();
    },
  });
  return { name: null, separator, rows };
}

/** A spreadsheet that expects another separator opens a CSV file with each line in one cell. */
export function withLinesSplit(grid: Grid): Grid {
  if (grid.rows.length < 2 || !isOneColumn(grid)) return grid;
  const lines: Cell[] = [];
  for (const { number, cells } of grid.rows) lines[number - 1] = cells.find(isFilled) ?? '';
  const split = attempt(() => gridOfText(lines.join('\n')));
  return split instanceof Unreadable ? grid : { ...split, name: grid.name };
}
