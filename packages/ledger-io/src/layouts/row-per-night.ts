import { isAmount, isBlank } from '../cells/figure.ts';
import { writtenDate } from '../cells/written-date.ts';
import { cellAt, isFilled, type Row } from '../grid/grid.ts';
import type { Answers, LedgerGame } from '../ledger.ts';
import { quoted, unreadable } from '../problem.ts';
import { findDateColumn } from '../table/columns.ts';
import { askForColumns } from '../table/money-columns.ts';
import { type Column, mostly, sampleOf, type Table, withRole } from '../table/table.ts';
import { headingKey, isStatisticLabel, roleOf } from '../table/vocabulary.ts';
import { gamesOfNights, type WrittenNight } from './nights.ts';
import { findPlayerColumns, type PlayerColumns } from './player-columns.ts';
import { checkWidth } from './player-rows.ts';
import { allColumns, hasFigures, ResultReader, type Sitting } from './results.ts';
import { isBalanced } from './tally.ts';

const NOT_NIGHTS = 'the columns of names and amounts cannot be told apart.';

function addTo(totals: Map<string, number>, sittings: readonly Sitting[]): void {
  for (const { name, net } of sittings) totals.set(name, (totals.get(name) ?? 0) + net);
}

/** Drops rows without a date that add up all the nights, those so far, or those since the last total. */
function withoutTotals(
  nights: readonly WrittenNight[],
  hasLabels: boolean,
  notes: string[],
): WrittenNight[] {
  // Where no row has a date or a label, only the last of several can be told for a total.
  const isLabelled = (night: WrittenNight): boolean => {
    if (!hasLabels) return night !== nights.at(-1) || nights.length < 3;
    return isFilled(night.date) ? writtenDate(night.date) !== null : isFilled(night.label);
  };
  const [all, soFar, since] = [
    new Map<string, number>(),
    new Map<string, number>(),
    new Map<string, number>(),
  ];
  for (const night of nights) if (isLabelled(night)) addTo(all, night.sittings);
  return nights.filter((night) => {
    const isSumOf = (totals: Map<string, number>): boolean =>
      totals.size > 0 && night.sittings.every(({ name, net }) => (totals.get(name) ?? 0) === net);
    if (!isLabelled(night) && night.sittings.every(({ net }) => net === 0)) return false;
    if (!isLabelled(night) && [all, soFar, since].some(isSumOf)) {
      notes.push(`Row ${night.row} adds up the nights, and was left out.`);
      since.clear();
      return false;
    }
    addTo(soFar, night.sittings);
    addTo(since, night.sittings);
    return true;
  });
}

/** A column of figures, such as hours played, that alone keeps several nights from balancing. */
function withoutSideFigures(nights: WrittenNight[], notes: string[]): WrittenNight[] {
  const off = nights.filter(({ sittings }) => !isBalanced(sittings));
  if (off.length < 2) return nights;
  const without = (sittings: readonly Sitting[], name: string): Sitting[] =>
    sittings.filter((sitting) => sitting.name !== name);
  const [side, another] = (off[0]?.sittings ?? []).filter(({ name }) =>
    nights.every(
      ({ sittings }) =>
        isBalanced(without(sittings, name)) &&
        sittings.every((sitting) => sitting.name !== name || sitting.net >= 0),
    ),
  );
  if (!side || another) return nights;
  notes.push(`Column ${quoted(side.name)} was left out: every night balances without it.`);
  return nights.map((night) => ({ ...night, sittings: without(night.sittings, side.name) }));
}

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
  const balanced = nights.filter(({ sittings }) => isBalanced(sittings));
  const hasLosers = nights.some(({ sittings }) => sittings.some(({ net }) => net < 0));
  return balanced.length * 2 >= nights.length || (date !== undefined && hasLosers);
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

export function readRowPerNight(
  table: Table,
  answers: Answers,
): { games: LedgerGame[]; rest: readonly Row[] } {
  const date = findDateColumn(table, answers.columns);
  const [label] = withRole(table.columns, 'game', 'gameId', 'date').filter(
    (column) => column !== date,
  );
  const guessed = findPlayerColumns({ ...table, notes: [] }, [date, label]).flatMap(({ money }) =>
    allColumns(money),
  );
  const end = nextHeaderAt(table, guessed, date);
  const own = end < 0 ? table : { ...table, body: table.body.slice(0, end) };
  const players = findPlayerColumns(own, [date, label]);
  if (players.length < 2) throw askForColumns(table, NOT_NIGHTS, answers);

  const figures = players.flatMap(({ money }) => allColumns(money));
  const results = new ResultReader(own, figures, answers);
  const first = table.columns.find((column) => !figures.includes(column));
  const written = own.body.flatMap((row): WrittenNight[] => {
    const night = {
      date: cellAt(row, date?.index),
      label: cellAt(row, label?.index),
    };
    if (!isFilled(night.date) || writtenDate(night.date) === null) {
      const labels = [night.date, night.label, cellAt(row, first?.index)];
      if (!hasFigures(row, figures) || labels.some(isStatisticLabel)) return [];
    }
    checkWidth(table, row);
    return [
      {
        row: row.number,
        date: night.date,
        label: night.label,
        sittings: sittingsOf(row, players, results),
      },
    ];
  });
  results.noteRounding();
  const played = written.filter(({ sittings }) => sittings.length > 0);
  const nights = withoutSideFigures(
    withoutTotals(played, Boolean(date ?? label), table.notes),
    table.notes,
  );
  if (!looksLikeNights(own, nights, date)) throw askForColumns(table, NOT_NIGHTS, answers);
  return {
    games: gamesOfNights(table, nights, answers),
    rest: end < 0 ? [] : table.body.slice(end),
  };
}
