import { dateInTitle } from '../cells/title-date.ts';
import { cellAt, columnLetter, isFilled, type Row } from '../grid/grid.ts';
import type { Answers, LedgerGame } from '../ledger.ts';
import { quoted, unreadable } from '../problem.ts';
import { findNameColumn } from '../table/columns.ts';
import { askForColumns, findMoneyColumns } from '../table/money-columns.ts';
import { type Column, sampleOf, type Table, withRole } from '../table/table.ts';
import { headingKey, isGameLabel, isStatisticLabel, roleOf } from '../table/vocabulary.ts';
import { withoutFooter } from './footer.ts';
import { gamesOfNights, type WrittenNight, writtenNight } from './nights.ts';
import { readPlayerRows } from './player-rows.ts';

interface Span {
  title: string;
  readonly columns: Column[];
}

/** A night's columns end where a heading comes again, or the next title starts. */
function spansOf(columns: readonly Column[], titles: Row): Span[] {
  const spans: Span[] = [];
  for (const column of columns) {
    const title = String(cellAt(titles, column.index));
    let span = spans.at(-1);
    const isRepeat =
      column.role !== null &&
      span?.columns.some(({ heading }) => headingKey(heading) === headingKey(column.heading));
    if (!span || isRepeat || (isFilled(title) && isFilled(span.title) && title !== span.title))
      spans.push((span = { title, columns: [] }));
    span.title ||= title;
    span.columns.push(column);
  }
  return spans.filter((span) => withRole(span.columns, 'in', 'out', 'net').length > 0);
}

/** Nights across the top, each over several columns, with one column of names or one for each. */
export function readSideBySide(table: Table, answers: Answers): LedgerGame[] {
  const [header, ...body] = table.body;
  const titles = table.header;
  if (!header || !titles) return [];
  const columns = Array.from({ length: header.cells.length }, (_, index): Column => {
    const above = cellAt(titles, index);
    const heading = cellAt(header, index) || (roleOf(above) === 'name' ? above : '');
    return { index, heading, role: roleOf(heading) };
  });
  const whole = { ...table, above: [], header, columns, body };
  const hasOwnNames = withRole(columns, 'name').length > 1;
  const shared = hasOwnNames ? undefined : findNameColumn(whole);

  const nightColumns = columns.filter(({ index }) => index > (shared?.index ?? -1));
  const nights = spansOf(nightColumns, titles).flatMap(
    ({ title, columns: own }): WrittenNight[] => {
      const date = dateInTitle(title);
      const isPlayed = own.some(({ index }) => sampleOf(body, index).length > 0);
      if (!isPlayed || (!date && !isGameLabel(title) && isStatisticLabel(title))) return [];
      if (!date && !isGameLabel(title)) {
        const place = `above column ${columnLetter(own[0]?.index ?? 0)}`;
        throw unreadable(`${quoted(title)}, ${place}, is not a date.`, titles.number);
      }
      const night = {
        ...whole,
        columns: shared ? [shared, ...own] : own,
        body: body.filter(({ cells }) => cells.length > (own[0]?.index ?? 0)),
      };
      const name = shared ?? findNameColumn(night);
      if (!name) throw askForColumns(whole, 'no column of names was found.', answers);
      const money = findMoneyColumns(night, name, answers);
      const rows = readPlayerRows(night, { name, money }, answers);
      const sittings = withoutFooter(rows, undefined, table.notes);
      return [
        writtenNight({ row: titles.number, date, label: date ? '' : title }, sittings, table.notes),
      ];
    },
  );
  return gamesOfNights(table, nights, answers);
}
