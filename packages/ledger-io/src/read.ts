import { readDates } from './cells/dates.ts';
import { dateInTitle } from './cells/title-date.ts';
import type { Grid } from './grid/grid.ts';
import type { OpenFile } from './grid/open.ts';
import { type Answers, byDate, discrepancyOf, type Ledger } from './ledger.ts';
import { attempt, type Problem, quoted, Unreadable, unreadable } from './problem.ts';
import { readSheet } from './read-sheet.ts';
import { isGameLabel } from './table/vocabulary.ts';

const MOST_NOTES = 8;
const SUMMARY_SHEET = /summary|total|leaderboard|standings|stats|overview|ranking|template/i;

interface ReadSheet extends Ledger {
  readonly name: string;
}

function inSheet(name: string, message: string): string {
  return `Sheet ${quoted(name)}: ${message}`;
}

function chosenSheets({ sheets }: OpenFile, answers: Answers): readonly Grid[] {
  const names = sheets.flatMap(({ name }) => name ?? []);
  if (!answers.sheets || names.length === 0) return sheets;
  const unknown = answers.sheets.find((name) => !names.includes(name));
  if (unknown === undefined)
    return sheets.filter(({ name }) => answers.sheets?.includes(name ?? ''));
  throw unreadable(
    `No sheet is named ${quoted(unknown)}. The sheets are ${names.map(quoted).join(', ')}.`,
  );
}

/** A sheet of one night may have its date on its tab. */
function datedByTabs(sheets: readonly ReadSheet[], answers: Answers, notes: string[]): ReadSheet[] {
  const tabs = sheets.filter(
    ({ name, games }) => dateInTitle(name) && games.every(({ date }) => date === null),
  );
  const dates = readDates(
    tabs.map(({ name }) => ({ cell: dateInTitle(name), row: 1 })),
    { separator: null, titles: [], notes },
    answers,
  );
  return sheets.map((sheet) => {
    const date = tabs.includes(sheet) && dates.get(dateInTitle(sheet.name));
    return date ? { ...sheet, games: sheet.games.map((game) => ({ ...game, date })) } : sheet;
  });
}

/** Two sheets may show the same nights, so all are taken only when their dates or numbers differ. */
function holdDifferentNights(sheets: readonly ReadSheet[]): boolean {
  const dates = sheets.flatMap(({ name, games }) => [
    ...new Set(games.map(({ date }) => date ?? (isGameLabel(name) ? name : null))),
  ]);
  return !dates.includes(null) && new Set(dates).size === dates.length;
}

/** A tab named like a summary may yet be where the nights are kept: "2024 stats". */
function addsNights({ games }: ReadSheet, others: readonly ReadSheet[]): boolean {
  if (others.length === 0) return true;
  const known = new Set(others.flatMap((sheet) => sheet.games.map(({ date }) => date)));
  return (
    !others.some(({ name }) => isGameLabel(name)) &&
    games.every(({ date }) => date !== null && !known.has(date)) &&
    games.filter((game) => discrepancyOf(game) === 0).length * 2 >= games.length
  );
}

function readWorkbook(grids: readonly Grid[], answers: Answers): Ledger {
  const isSummary = (name: string): boolean => !answers.sheets && SUMMARY_SHEET.test(name);
  const read: ReadSheet[] = [];
  const problems: Unreadable[] = [];
  for (const grid of grids) {
    const name = grid.name ?? '';
    const outcome = readSheet(grid, answers);
    if (!(outcome instanceof Unreadable)) {
      read.push({ ...outcome, name });
      continue;
    }
    const problem = new Unreadable(inSheet(name, outcome.message), outcome.question);
    const holdsNoResults =
      (outcome.question?.kind === 'columns' && !dateInTitle(name) && !isGameLabel(name)) ||
      !(outcome.question ?? outcome.message.startsWith('Row'));
    if (answers.sheets || !(holdsNoResults || isSummary(name))) throw problem;
    // If no sheet can be read, the one that came nearest says why.
    if (holdsNoResults) problems.push(problem);
    else problems.unshift(problem);
  }
  if (read.length === 0 && problems[0]) throw problems[0];

  const ownNotes: string[] = [];
  const dated = datedByTabs(read, answers, ownNotes);
  const plain = dated.filter(({ name }) => !isSummary(name));
  const sheets = dated.filter((sheet) => plain.includes(sheet) || addsNights(sheet, plain));
  const names = sheets.map(({ name }) => name);
  if (!answers.sheets && sheets.length > 1 && !holdDifferentNights(sheets)) {
    const cause = `Several sheets hold results, which may be the same ones: ${names.map(quoted).join(', ')}.`;
    throw unreadable(cause, undefined, { kind: 'sheets', names });
  }
  return {
    games: sheets.flatMap(({ games }) => games),
    notes: [
      ...grids
        .filter(({ name }) => !names.includes(name ?? ''))
        .map(({ name }) => `Sheet ${quoted(name ?? '')} was left out.`),
      ...ownNotes,
      ...sheets.flatMap(({ name, notes }) => notes.map((note) => inSheet(name, note))),
    ],
  };
}

/** The games in a file, or the first thing that stops them being read for certain. */
export function readLedger(file: OpenFile, answers: Answers = {}): Ledger | Problem {
  const outcome = attempt(() => {
    const grids = chosenSheets(file, answers);
    const [only, another] = grids;
    return only && !another && !dateInTitle(only.name ?? '')
      ? readSheet(only, answers)
      : readWorkbook(grids, answers);
  });
  if (outcome instanceof Unreadable)
    return { message: outcome.message, question: outcome.question };
  const notes = [...new Set(outcome.notes)];
  const more = notes.length - MOST_NOTES;
  return {
    games: [...outcome.games].sort(byDate),
    notes:
      more > 1
        ? [...notes.slice(0, MOST_NOTES), `There are ${more} more notes like these.`]
        : notes,
  };
}
