import { writtenDate } from '../cells/written-date.ts';
import { isFilled } from '../grid/grid.ts';
import type { LedgerPlayer } from '../ledger.ts';
import type { WrittenNight } from './nights.ts';

interface Signs {
  /** The sheet has a column of dates or of games. */
  readonly hasLabels: boolean;
  /** Rows with a word such as "total" or "net" beside their figures. */
  readonly maySumUp: ReadonlySet<WrittenNight>;
}

function addTo(totals: Map<string, number>, players: readonly LedgerPlayer[]): void {
  for (const { name, net } of players) totals.set(name, (totals.get(name) ?? 0) + net);
}

/** Drops rows without a date that add up all the nights, those so far, or those since the last total. */
export function withoutTotals(
  nights: readonly WrittenNight[],
  { hasLabels, maySumUp }: Signs,
  notes: string[],
): WrittenNight[] {
  // Where no row has a date or a label, only the last of several can be told for a total.
  const isLabelled = (night: WrittenNight): boolean => {
    if (maySumUp.has(night)) return false;
    if (!hasLabels) return night !== nights.at(-1) || nights.length < 3;
    return isFilled(night.date) ? writtenDate(night.date) !== null : isFilled(night.label);
  };
  const [all, soFar, since] = [
    new Map<string, number>(),
    new Map<string, number>(),
    new Map<string, number>(),
  ];
  for (const night of nights) if (isLabelled(night)) addTo(all, night.players);
  const lastNight = nights.findLast(isLabelled);
  let isPastTheEnd = false;
  return nights.filter((night) => {
    if (isPastTheEnd) {
      notes.push(`Row ${night.row} is not a night, and was left out.`);
      return false;
    }
    const isSumOf = (totals: Map<string, number>): boolean =>
      totals.size > 0 && night.players.every(({ name, net }) => (totals.get(name) ?? 0) === net);
    if (!isLabelled(night) && night.players.every(({ net }) => net === 0)) return false;
    if (!isLabelled(night) && [all, soFar, since].some(isSumOf)) {
      notes.push(`Row ${night.row} adds up the nights, and was left out.`);
      since.clear();
      isPastTheEnd = night.row > (lastNight?.row ?? Infinity);
      return false;
    }
    addTo(soFar, night.players);
    addTo(since, night.players);
    return true;
  });
}
