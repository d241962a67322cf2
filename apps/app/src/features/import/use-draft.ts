import { LIMITS, nameFault } from '@homepoker/core';
import { byDate, isProblem } from '@homepoker/ledger-io';
import {
  type ChangedNight,
  changedNights,
  matchNames,
  type NameMatch,
  newNights,
  type NightChoice,
  type PlannedNight,
  planNights,
  type Who,
} from '@homepoker/ledger-io/games';
import type { ImportHead, ImportMemory, Table } from '@homepoker/protocol';
import { useMemo, useState } from 'react';
import { useUser } from '@/data/session';
import { count } from '@/ui/words';
import type { Source } from './sources';

const MOST_CHANGES_NAMED = 3;
const TONIGHT_MS = 18 * 3_600_000;

/** The import as it stands, with the host's choices so far. */
export interface Draft {
  readonly table: Table;
  readonly title: string;
  /** Those that the table does not have yet. */
  readonly nights: readonly PlannedNight[];
  /** Those of them that are not left out. */
  readonly kept: readonly PlannedNight[];
  readonly knownCount: number;
  /** The files that could not be read, and add nothing. */
  readonly unread: readonly {
    readonly id: string;
    readonly name: string;
    readonly cause: string;
  }[];
  /** What the reader left out or assumed. */
  readonly notes: readonly string[];
  readonly matches: readonly NameMatch[];
  readonly currency: string;
  readonly arrival: ImportHead['arrival'];
  /** Where a night starts: its row, and its file if there are several. */
  readonly placeOf: (night: PlannedNight) => string;
  readonly setCurrency: (currency: string) => void;
  readonly setArrival: (arrival: ImportHead['arrival']) => void;
  readonly match: (key: string, who: Who) => void;
  readonly choose: (nights: readonly PlannedNight[], choice: NightChoice) => void;
}

function titleOf(sources: readonly Source[]): string {
  const read = sources.filter(({ reading }) => !isProblem(reading));
  const name = Array.from(read[0]?.name ?? '')
    .slice(0, LIMITS.nameCharacters)
    .join('');
  return read.length === 1 && !nameFault(name) ? name : count(read.length, 'file');
}

function notesOf(sources: readonly Source[]): string[] {
  return sources.flatMap(({ name, reading }) =>
    isProblem(reading)
      ? []
      : reading.notes.map((note) => (sources.length > 1 ? `${name}: ${note}` : note)),
  );
}

function placeOf({ game }: Pick<PlannedNight, 'game'>, sources: readonly Source[]): string {
  const source = sources.find(
    ({ reading }) => !isProblem(reading) && reading.nights.some((night) => night.game === game),
  );
  return source && sources.length > 1 ? `${source.name}, row ${game.row}` : `row ${game.row}`;
}

function changeNotes(changed: readonly ChangedNight[], sources: readonly Source[]): string[] {
  const notes = changed.slice(0, MOST_CHANGES_NAMED).map((night) => {
    const game = `The game at ${placeOf(night, sources)}`;
    return night.isImported
      ? `${game} was imported before with other figures. To use these, undo that import first.`
      : `${game} is in an earlier file with other figures. To use these, remove that file.`;
  });
  const more = changed.length - notes.length;
  return more > 0
    ? [...notes, `${count(more, 'more game differs', 'more games differ')} too.`]
    : notes;
}

export function useDraft(table: Table, sources: readonly Source[], memory: ImportMemory): Draft {
  const ownCurrency = useUser().currency;
  const [now] = useState(Date.now);
  const [chosenCurrency, setCurrency] = useState<string | null>(null);
  const [chosenArrival, setArrival] = useState<ImportHead['arrival'] | null>(null);
  const [chosenPeople, setChosenPeople] = useState<ReadonlyMap<string, Who>>(new Map());
  const [choices, setChoices] = useState<ReadonlyMap<string, NightChoice>>(new Map());

  const found = useMemo(
    () => sources.flatMap(({ reading }) => (isProblem(reading) ? [] : reading.nights)),
    [sources],
  );
  const fresh = useMemo(
    () => newNights(found, memory).sort((a, b) => byDate(a.game, b.game)),
    [found, memory],
  );
  const changed = useMemo(() => changedNights(found, memory), [found, memory]);
  const stated = fresh.find(({ game }) => game.currency !== null)?.game.currency;
  const currency = chosenCurrency ?? stated ?? table.lastGames[0]?.setup.currency ?? ownCurrency;

  const { nights, kept, arrival } = useMemo(() => {
    const plan = (mayBeUnbalanced: boolean): PlannedNight[] =>
      planNights(fresh, memory, { currency, nights: choices, mayBeUnbalanced }, now);
    const asHistory = plan(false);
    const [only, another] = asHistory.filter(({ isLeftOut }) => !isLeftOut);
    const isTonight = now - (only?.game.startedAt ?? 0) < TONIGHT_MS;
    const how =
      only && !another ? (chosenArrival ?? (isTonight ? 'settleUp' : 'history')) : 'history';
    const planned = how === 'settleUp' ? plan(true) : asHistory;
    return { nights: planned, kept: planned.filter(({ isLeftOut }) => !isLeftOut), arrival: how };
  }, [fresh, memory, currency, choices, chosenArrival, now]);

  const matches = useMemo(() => {
    const known = { people: [...table.members, ...table.guests], remembered: memory.matches };
    return matchNames(
      kept.map(({ game }) => game),
      known,
      chosenPeople,
    );
  }, [kept, table, memory, chosenPeople]);

  return {
    table,
    title: titleOf(sources),
    nights,
    kept,
    knownCount: found.length - fresh.length,
    unread: sources.flatMap(({ id, name, reading }) =>
      isProblem(reading) ? { id, name, cause: reading.message } : [],
    ),
    notes: [...changeNotes(changed, sources), ...notesOf(sources)],
    matches,
    currency,
    arrival,
    placeOf: (night) => placeOf(night, sources),
    setCurrency,
    setArrival,
    match: (key, who) => setChosenPeople(new Map(chosenPeople).set(key, who)),
    choose: (chosen, choice) =>
      setChoices(
        (before) =>
          new Map([
            ...before,
            ...chosen.map(({ key }) => [key, { ...before.get(key), ...choice }] as const),
          ]),
      ),
  };
}
