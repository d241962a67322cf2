import { distinctNames, groupBy } from '@homepoker/core/figures';
import { parseISO } from 'date-fns/parseISO';
import { isoDate, readDates } from '../cells/dates.ts';
import { isBlank } from '../cells/figure.ts';
import { isSpreadsheetError, textOf } from '../cells/names.ts';
import { cellAt, isFilled } from '../grid/grid.ts';
import type { Answers, LedgerGame } from '../ledger.ts';
import { badCell, unreadable } from '../problem.ts';
import { chosenColumns, findNameColumn } from '../table/columns.ts';
import { askForColumns, findMoneyColumns } from '../table/money-columns.ts';
import { type Column, dateSetting, type Table } from '../table/table.ts';
import { headingKey } from '../table/vocabulary.ts';
import { type PlayerRow, readPlayerRows } from './player-rows.ts';
import { tally } from './tally.ts';

const TIMESTAMP = /^(\d{4}-\d\d-\d\d)[T ](\d\d:[\d:.]+) ?(?:UTC|(Z|[+-]\d\d:?\d\d))?$/;
const LONGEST_GAME_MS = 2 * 86_400_000;
const TIME_ALONE = /^\d+:[\d:.]+$/;

function headed({ columns }: Table, key: string): Column | undefined {
  return columns.find(({ heading }) => headingKey(heading) === key);
}

/** A spreadsheet turns every id that starts with a minus into the same #NAME?. */
function idOf({ source }: PlayerRow, column: Column | undefined): string {
  const cell = cellAt(source, column?.index);
  return isSpreadsheetError(cell) ? '' : textOf(cell);
}

/** For each list of keys, the first list that it is linked to through shared ones. */
function firstLinked(links: readonly (readonly string[])[]): number[] {
  const parents = links.map((_, at) => at);
  const root = (start: number): number => {
    let at = start;
    while (parents[at] !== at) at = parents[at] = parents[parents[at] ?? at] ?? at;
    return at;
  };
  const firstWith = new Map<string, number>();
  for (const [at, keys] of links.entries()) {
    for (const key of keys) {
      const [a, b] = [root(firstWith.get(key) ?? at), root(at)];
      parents[Math.max(a, b)] = Math.min(a, b);
      firstWith.set(key, at);
    }
  }
  return links.map((_, at) => root(at));
}

interface Person {
  readonly id: string;
  readonly name: string;
  readonly aliases: readonly string[];
  readonly rows: readonly PlayerRow[];
}

/** In order of first appearance, each under their first nickname. */
function peopleOf(
  rows: readonly PlayerRow[],
  idColumn: Column | undefined,
  { keepApart }: Answers,
): Person[] {
  const seats = groupBy(rows, (row) => `${cellAt(row.source, idColumn?.index)}\n${row.name}`).map(
    (own) => ({
      id: idOf(own[0], idColumn),
      name: own[0].name,
      rows: own,
    }),
  );
  const roots = firstLinked(
    seats.map(({ id, name }) =>
      keepApart ? [] : [id && `id ${id}`, name && `name ${name}`].filter(isFilled),
    ),
  );
  const linked = seats.map((seat, at) => ({ ...seat, root: String(roots[at]) }));
  return groupBy(linked, ({ root }) => root).map((own) => {
    const [name = own[0].id, ...aliases] = new Set(own.map((seat) => seat.name).filter(isFilled));
    if (name === '') throw unreadable('the player has no nickname or id.', own[0].rows[0].row);
    return { id: own[0].root, name, aliases, rows: own.flatMap((seat) => seat.rows) };
  });
}

function startOf(
  table: Table,
  rows: readonly PlayerRow[],
  answers: Answers,
): Pick<LedgerGame, 'date' | 'startedAt'> {
  const column =
    chosenColumns(table, answers.columns?.date)?.[0] ?? headed(table, 'sessionstartat');
  const cells = rows
    .map(({ source, row }) => ({ cell: cellAt(source, column?.index), row }))
    .filter(({ cell }) => !isBlank(cell));
  let startedAt = Infinity;
  let latest = 0;
  for (const { cell, row } of cells) {
    const [, day, time, zone = 'Z'] = TIMESTAMP.exec(String(cell)) ?? [];
    if (!day) {
      // A spreadsheet has rewritten the times, and only their days can be trusted.
      const days = cells.filter((each) => !TIME_ALONE.test(String(each.cell)));
      const [date = null] = [...readDates(days, dateSetting(table), answers).values()].sort();
      return { date, startedAt: null };
    }
    const moment = parseISO(`${day}T${time}${zone}`).getTime();
    if (!(moment >= 0)) throw badCell(cell, 'is not a date.', row);
    startedAt = Math.min(startedAt, moment);
    latest = Math.max(latest, moment);
  }
  if (cells.length === 0) return { date: null, startedAt: null };
  if (latest - startedAt > LONGEST_GAME_MS)
    table.notes.push('The sittings are days apart. A file is one game, so they were added up.');
  const start = new Date(startedAt);
  const localDate = isoDate(start.getFullYear(), start.getMonth() + 1, start.getDate());
  return {
    startedAt,
    date: answers.clock === 'local' ? localDate : start.toISOString().slice(0, 10),
  };
}

export function readPokerNow(table: Table, answers: Answers): LedgerGame[] {
  const nicknames = answers.columns?.name ? undefined : headed(table, 'playernickname');
  const name = nicknames ?? findNameColumn(table, answers.columns);
  if (!name) throw askForColumns(table, 'no column of names was found.', answers);
  const id = headed(table, 'playerid');
  const rows = readPlayerRows(
    table,
    { name, id, money: findMoneyColumns(table, name, answers) },
    answers,
  );
  const [first] = rows;
  if (!first) return [];
  if (!answers.units) {
    const example = Math.abs(first.moneyIn ?? first.net) / 100;
    throw unreadable(
      'A PokerNow ledger does not say whether its amounts are cents or whole units.',
      undefined,
      { kind: 'units', example },
    );
  }

  const joint = rows.find(({ after }) => after === 'heading');
  if (joint)
    table.notes.push(
      `Another ledger starts at row ${joint.row}. A file is one game, so they were added up.`,
    );

  const people = peopleOf(rows, id, answers);
  const labels = distinctNames(people);
  const personOf = new Map(people.flatMap((person) => person.rows.map((row) => [row, person.id])));
  const sittings = rows.map((own) => {
    const { row, moneyIn, net, unit, missing } = own;
    return { name: labels.get(personOf.get(own) ?? '') ?? '', row, moneyIn, net, unit, missing };
  });
  const game = tally(sittings, startOf(table, rows, answers), table.notes);
  return [
    {
      ...game,
      players: game.players.map((player, index) => ({
        ...player,
        aliases: people[index]?.aliases ?? [],
      })),
    },
  ];
}
