import { isPlainlyDate } from './cells/written-date.ts';
import { type Grid, isOneColumn } from './grid/grid.ts';
import { readColumnPerNight } from './layouts/column-per-night.ts';
import { readPokerNow } from './layouts/pokernow.ts';
import { readRowPerNight } from './layouts/row-per-night.ts';
import { readRowPerPlayer } from './layouts/row-per-player.ts';
import { readSideBySide } from './layouts/side-by-side.ts';
import { type Answers, discrepancyOf, type Ledger, type LedgerGame } from './ledger.ts';
import { attempt, Unreadable, unreadable } from './problem.ts';
import { findNameColumn } from './table/columns.ts';
import { findTable } from './table/find-table.ts';
import { type Table, withRole } from './table/table.ts';
import { repeatsResults } from './table/vocabulary.ts';

const MOST_TABLES = 100;
const ONE_COLUMN =
  'Each row is a single cell. Part the names from the amounts with commas, semicolons or tabs.';

/** Seasons one below another, each under its own row of names. */
function readStackedTables(first: Table, answers: Answers): LedgerGame[] {
  const seasons: LedgerGame[][] = [];
  let table = first;
  while (seasons.length < MOST_TABLES) {
    const { games, rest } = readRowPerNight(table, answers);
    seasons.push(games);
    if (rest.length === 0) return seasons.flat();
    table = { ...findTable({ ...first.grid, rows: rest }), notes: first.notes };
    if (table.layout !== 'rowPerNight' || withRole(table.columns, 'date', 'game').length === 0) {
      const stray = rest.find(({ cells }) => cells.some(isPlainlyDate));
      if (stray)
        throw unreadable(
          'a night here has no row of names above it that starts with "Date".',
          stray.number,
        );
      first.notes.push(`The table from row ${rest[0]?.number} was left out.`);
      return seasons.flat();
    }
  }
  throw unreadable(`A sheet can have at most ${MOST_TABLES} tables.`);
}

function readGames(table: Table, answers: Answers): LedgerGame[] {
  if (table.layout === 'pokerNow') return readPokerNow(table, answers);
  const { date: _, ...playerColumns } = answers.columns ?? {};
  if (Object.keys(playerColumns).length > 0) return readRowPerPlayer(table, answers);
  if (table.layout === 'columnPerNight') {
    const hasSubheadings = repeatsResults(table.body[0]?.cells ?? []);
    return (hasSubheadings ? readSideBySide : readColumnPerNight)(table, answers);
  }
  const hasUnheadedNames =
    withRole(table.columns, 'out', 'net').length > 0 && findNameColumn(table)?.heading === '';
  if (table.layout === 'rowPerNight' && !hasUnheadedNames) return readStackedTables(table, answers);
  return readRowPerPlayer(table, answers);
}

/** Rounding must not count against a reading, or 33.333 would be taken for thousands. */
function balancedGames(ledger: Ledger | Unreadable): number {
  return ledger instanceof Unreadable
    ? 0
    : ledger.games.filter((game) => Math.abs(discrepancyOf(game)) * 2 <= game.players.length)
        .length;
}

/** Where a sheet reads several ways, the books decide if they favour one. Otherwise the host must. */
export function readSheet(grid: Grid, answers: Answers): Ledger | Unreadable {
  const outcome = attempt((): Ledger => {
    const table = findTable(grid, answers.columns);
    if (isOneColumn(grid)) throw unreadable(ONE_COLUMN);
    const games = table.body.length > 0 ? readGames(table, answers) : [];
    if (games.length === 0) throw unreadable('There are no results under the headings.');
    return { games, notes: table.notes };
  });
  if (!(outcome instanceof Unreadable) || outcome.trials.length === 0) return outcome;

  const readings = outcome.trials.map((trial) => readSheet(grid, { ...answers, ...trial }));
  const [best, second] = readings
    .map((reading) => ({ reading, score: balancedGames(reading) }))
    .sort((a, b) => b.score - a.score);
  if (best && best.score > (second?.score ?? 0)) return best.reading;
  // The books cannot be tried until the dates are known, so that is asked first.
  const aboutDates = readings.find(
    (reading) =>
      reading instanceof Unreadable && ['dates', 'year'].includes(reading.question?.kind ?? ''),
  );
  return aboutDates ?? outcome;
}
