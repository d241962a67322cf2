import { isAmount, isBlank, isNegative } from '../cells/figure.ts';
import { writtenDate } from '../cells/written-date.ts';
import { cellAt, type Row } from '../grid/grid.ts';
import type { Answers, LedgerGame } from '../ledger.ts';
import { attempt, quoted, Unreadable, unreadable } from '../problem.ts';
import { checkForCashOutRows, findDateColumn } from '../table/columns.ts';
import { askForColumns } from '../table/money-columns.ts';
import { allColumns } from '../table/money-headings.ts';
import { type Column, mostly, sampleOf, type Table, withRole } from '../table/table.ts';
import {
  headingKey,
  isStatisticLabel,
  isSurelyStatistic,
  isTotalLabel,
  roleOf,
} from '../table/vocabulary.ts';
import { neededByBooks } from './doubtful-names.ts';
import { gamesOfNights, type WrittenNight, writtenNight } from './nights.ts';
import { findPlayerColumns, isDoubtfulLabel, type PlayerColumns } from './player-columns.ts';
import { checkWidth } from './player-rows.ts';
import { hasFigures, ResultReader, type Sitting } from './results.ts';
import { withoutSideFigures } from './side-figures.ts';
import { isBalanced } from './tally.ts';
import { withoutTotals } from './total-rows.ts';

const NOT_NIGHTS = 'the columns of names and amounts cannot be told apart.';

/** Unknown headings over a row a player would otherwise pass for players' names. */
function looksLikeNights(
  table: Table,
  nights: readonly WrittenNight[],
  date: Column | undefined,
): boolean {
  const hasTextColumn = table.columns.some(
    (column) =>
      column !== date &&
      column.role === null &&
      mostly(sampleOf(table.body, column.index), (cell) => !isAmount(cell) && !isBlank(cell)),
  );
  const dateCount = new Set(nights.map((night) => night.date)).size;
  if (hasTextColumn && nights.length > 1 && dateCount * 2 <= nights.length) return false;
  const balanced = nights.filter(({ players }) => isBalanced(players));
  const hasLosers = nights.some(({ players }) => players.some(({ net }) => net < 0));
  return balanced.length * 2 >= nights.length || (date !== undefined && hasLosers);
}

/** One remark in place of the results, such as "No game". */
function isCalledOff(row: Row, figures: readonly Column[]): boolean {
  let remarks = 0;
  for (const { index } of figures) {
    const cell = cellAt(row, index);
    if (isBlank(cell)) continue;
    if (!/^[\p{L} .!'-]+$/u.test(String(cell)) || isAmount(cell)) return false;
    remarks += 1;
  }
  return remarks === 1;
}

/** The row after which there are only summaries: the first total or leaderboard past the last date. */
function footerStart(
  body: readonly Row[],
  date: Column | undefined,
  players: readonly PlayerColumns[],
): number {
  const last = body.findLastIndex((row) => writtenDate(cellAt(row, date?.index)) !== null);
  const first = body.slice(last + 1).find((row) => {
    const label = cellAt(row, date?.index);
    return isTotalLabel(label) || players.some(({ name }) => name === label);
  });
  return last >= 0 && first ? first.number - 1 : Infinity;
}

function balances(read: () => Sitting[]): boolean {
  const sittings = attempt(read);
  return !(sittings instanceof Unreadable) && isBalanced(sittings);
}

function sittingsOf(row: Row, players: readonly PlayerColumns[], results: ResultReader): Sitting[] {
  const sittings = new Map<string, Sitting>();
  for (const { name, money } of players) {
    const result = results.read(row, money, name);
    if (!result) continue;
    if (sittings.has(name))
      throw unreadable(
        `two columns are headed ${quoted(name)}, and both have a figure.`,
        row.number,
      );
    sittings.set(name, result);
  }
  return [...sittings.values()];
}

/** The same headings again are skipped; other names for the same columns start another table. */
function nextHeaderAt(table: Table, figures: readonly Column[], date: Column | undefined): number {
  return table.body.findIndex((row) => {
    const texts = figures.filter(
      ({ index }) => !isBlank(cellAt(row, index)) && !isAmount(cellAt(row, index)),
    );
    if (texts.length === 0 || hasFigures(row, figures)) return false;
    const first = cellAt(row, date?.index ?? table.columns[0]?.index);
    const isSame = table.columns.every(
      ({ index, heading }) => headingKey(cellAt(row, index)) === headingKey(heading),
    );
    const isUnits = row === table.body[0];
    return (
      !isSame &&
      !isUnits &&
      writtenDate(first) === null &&
      (texts.length > 1 || roleOf(first) !== null)
    );
  });
}

function winnersUnderHeadings(
  table: Table,
  figures: readonly Column[],
  date: Column | undefined,
  answers: Answers,
): readonly Column[] {
  // Buy-ins and cash-outs do not add up to 0 as nets do.
  if (withRole(figures, 'in', 'totalIn').length > 0) return [];
  const doubtful = table.columns.filter(
    (column) =>
      column !== date && isDoubtfulLabel(column.heading, sampleOf(table.body, column.index)),
  );
  return neededByBooks(
    table,
    {
      nights: table.body,
      players: figures,
      doubtful,
      cellOf: (row, { index }) => cellAt(row, index),
      labelOf: ({ heading }) => heading,
    },
    answers,
  );
}

export function readRowPerNight(
  table: Table,
  answers: Answers,
): { games: LedgerGame[]; rest: readonly Row[] } {
  const date = findDateColumn(table, answers.columns);
  const labelColumns = withRole(table.columns, 'game', 'gameId', 'date').filter(
    (column) => column !== date && !sampleOf(table.body, column.index).some(isNegative),
  );
  const guessed = findPlayerColumns({ ...table, notes: [] }, [date, labelColumns[0]]).flatMap(
    ({ money }) => allColumns(money),
  );
  const end = nextHeaderAt(table, guessed, date);
  const own = end < 0 ? table : { ...table, body: table.body.slice(0, end) };
  const winners = winnersUnderHeadings(own, guessed, date, answers);
  const label = labelColumns.find((column) => !winners.includes(column));
  const players = findPlayerColumns(own, [date, label], winners);
  if (players.length < 2) throw askForColumns(table, NOT_NIGHTS, answers);

  const figures = players.flatMap(({ money }) => allColumns(money));
  const results = new ResultReader(own, figures, answers);
  const beside = table.columns.filter((column) => !figures.includes(column));
  checkForCashOutRows(own, beside);
  const footerAt = footerStart(own.body, date, players);
  const maySumUp = new Set<WrittenNight>();
  const written = own.body.flatMap((row): WrittenNight[] => {
    const head = {
      row: row.number,
      date: cellAt(row, date?.index),
      label: cellAt(row, label?.index),
    };
    const isDated = writtenDate(head.date) !== null;
    const labels = isDated ? [] : [head.date, head.label, cellAt(row, beside[0]?.index)];
    if (!isDated && (!hasFigures(row, figures) || labels.some(isSurelyStatistic))) return [];
    const isFooter = !isDated && row.number > footerAt;
    const read = (): Sitting[] => sittingsOf(row, players, results);
    // "Win rate" is not a night, and "Max's place" is.
    const hasSummaryWord = labels.some(isStatisticLabel);
    if (isFooter || isCalledOff(row, figures) || (hasSummaryWord && !balances(read))) {
      table.notes.push(`Row ${row.number} is not a night, and was left out.`);
      return [];
    }
    checkWidth(table, row);
    const night = writtenNight(head, read(), table.notes);
    const saysTotal = beside.some(
      (column) => column !== date && isTotalLabel(cellAt(row, column.index)),
    );
    if (hasSummaryWord || saysTotal) maySumUp.add(night);
    return night.players.length > 0 ? [night] : [];
  });
  results.noteRounding();
  const signs = { hasLabels: Boolean(date ?? label), maySumUp };
  const nights = withoutSideFigures(withoutTotals(written, signs, table.notes), table.notes);
  if (!looksLikeNights(own, nights, date)) throw askForColumns(table, NOT_NIGHTS, answers);
  return {
    games: gamesOfNights(table, nights, answers),
    rest: end < 0 ? [] : table.body.slice(end),
  };
}
