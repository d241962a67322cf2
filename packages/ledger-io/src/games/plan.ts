import { type Amount, smallestUnit } from '@homepoker/core';
import { isoDate } from '../cells/dates.ts';
import { discrepancyOf, type LedgerGame } from '../ledger.ts';
import { gameKeys, nightOfKey } from './keys.ts';

/** Who takes the difference. One person is named as the file names them. */
export type NightFix = 'everyone' | 'winners' | { readonly name: string };

export interface NightChoice {
  readonly isLeftOut?: boolean;
  readonly startedAt?: number;
  readonly fix?: NightFix;
}

export interface FoundNight {
  readonly key: string;
  readonly game: LedgerGame;
}

export interface ChangedNight extends FoundNight {
  /** Its other copy is at the table, and not in an earlier file. */
  readonly isImported: boolean;
}

export interface PlannedNight extends FoundNight {
  readonly startedAt: number | null;
  readonly currency: string;
  readonly discrepancy: Amount;
  readonly fix: NightFix | null;
  readonly isLeftOut: boolean;
  /** What the host must settle before it can be imported. */
  readonly needs: 'date' | 'pastDate' | 'wholeUnits' | 'fix' | null;
  /** The table has another game on its date, which may be the same night. */
  readonly isDayTaken: boolean;
}

/** What a table already holds. */
export interface TableMemory {
  readonly keys: readonly string[];
  readonly games: readonly { readonly id: string; readonly startedAt: number }[];
}

export interface PlanChoices {
  /** For the games whose file does not say. */
  readonly currency: string;
  readonly nights: ReadonlyMap<string, NightChoice>;
  /** A game that opens at Settle-up can be fixed there. */
  readonly mayBeUnbalanced: boolean;
}

const EVENING_HOUR = 20;

function localDay(moment: number): string {
  const date = new Date(moment);
  return isoDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

export function nightsIn(games: readonly LedgerGame[]): FoundNight[] {
  const keys = gameKeys(games);
  return games.map((game, index) => ({ key: keys[index] ?? '', game }));
}

/** Without those imported before, those exported from this table, and those in an earlier file. */
export function newNights(found: readonly FoundNight[], memory: TableMemory): FoundNight[] {
  const known = new Set([...memory.keys.map(nightOfKey), ...memory.games.map(({ id }) => id)]);
  return found.filter(
    ({ key, game }) =>
      !known.has(nightOfKey(key)) && !known.has(game.sourceId ?? '') && known.add(nightOfKey(key)),
  );
}

/** Those that are not new, and yet have other figures: a later download of a ledger, say. */
export function changedNights(found: readonly FoundNight[], memory: TableMemory): ChangedNight[] {
  const imported = new Map(memory.keys.map((key) => [nightOfKey(key), key]));
  const first = new Map(imported);
  return found.flatMap(({ key, game }) => {
    const night = nightOfKey(key);
    if (!first.has(night)) first.set(night, key);
    return first.get(night) === key ? [] : { key, game, isImported: imported.has(night) };
  });
}

/** On the device's clock. Games on one date are a second apart, which keeps their order. */
function eveningOf(date: string, place: number, now: number): number {
  const [year = 0, month = 1, day] = date.split('-').map(Number);
  const evening = new Date(year, month - 1, day, EVENING_HOUR, 0, place % 3600).getTime();
  return date === localDay(now) ? Math.min(evening, now) : evening;
}

function canTake(fix: NightFix | undefined, { players }: LedgerGame): fix is NightFix {
  return fix === 'winners' ? players.some(({ net }) => net > 0) : fix !== undefined;
}

export function planNights(
  nights: readonly FoundNight[],
  memory: TableMemory,
  choices: PlanChoices,
  now: number,
): PlannedNight[] {
  const takenDays = new Set(memory.games.map(({ startedAt }) => localDay(startedAt)));
  let place = 0;
  return nights.map(({ key, game }, index) => {
    const choice = choices.nights.get(key) ?? {};
    place = game.date === nights[index - 1]?.game.date ? place + 1 : 0;
    const startedAt =
      choice.startedAt ??
      game.startedAt ??
      (game.date === null ? null : eveningOf(game.date, place, now));
    const currency = game.currency ?? choices.currency;
    const discrepancy = discrepancyOf(game);
    const fix = discrepancy !== 0 && canTake(choice.fix, game) ? choice.fix : null;
    const unit = smallestUnit(currency);
    const needs = (): PlannedNight['needs'] => {
      if (startedAt === null) return 'date';
      if (startedAt > now && localDay(startedAt) !== localDay(now)) return 'pastDate';
      if (game.players.some(({ net, moneyIn }) => net % unit !== 0 || (moneyIn ?? 0) % unit !== 0))
        return 'wholeUnits';
      return discrepancy !== 0 && fix === null && !choices.mayBeUnbalanced ? 'fix' : null;
    };
    const isLeftOut = choice.isLeftOut ?? false;
    const isDayTaken = startedAt !== null && takenDays.has(localDay(startedAt));
    return {
      key,
      game,
      startedAt,
      currency,
      discrepancy,
      fix,
      isLeftOut,
      isDayTaken,
      needs: isLeftOut ? null : needs(),
    };
  });
}
