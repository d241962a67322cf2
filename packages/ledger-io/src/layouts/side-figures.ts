import type { LedgerPlayer } from '../ledger.ts';
import { quoted } from '../problem.ts';
import { soundsWorkedOut } from '../table/vocabulary.ts';
import type { WrittenNight } from './nights.ts';
import { isBalanced } from './tally.ts';

function without(players: readonly LedgerPlayer[], names: readonly string[]): LedgerPlayer[] {
  return players.filter(({ name }) => !names.includes(name));
}

function namesIn(nights: readonly WrittenNight[]): Set<string> {
  const names = new Set<string>();
  for (const { players } of nights) for (const { name } of players) names.add(name);
  return names;
}

/** "Zero check" or "Biggest loss", where no night needs it in order to balance. */
function checkFigures(nights: readonly WrittenNight[]): string[] {
  const balancedWithout = (names: readonly string[]): number =>
    nights.filter(({ players }) => isBalanced(without(players, names))).length;
  // A formula fills its column, where a player called Zero misses nights.
  const suspects = [...namesIn(nights)].filter(soundsWorkedOut).filter((suspect) => {
    const own = nights.filter(({ players }) => players.some(({ name }) => name === suspect));
    return (
      own.length === nights.length ||
      own.every(({ players }) => isBalanced(without(players, [suspect])))
    );
  });
  if (suspects.length === 0) return [];
  const asWritten = balancedWithout([]);
  if (balancedWithout(suspects) >= Math.max(asWritten, 1)) return suspects;
  return suspects.filter((name) => balancedWithout([name]) >= Math.max(asWritten, 1));
}

/** Such as hands dealt: never a loss, and what keeps several nights from balancing. */
function counts(nights: readonly WrittenNight[]): string[] {
  const off = nights.filter(({ players }) => !isBalanced(players));
  if (off.length < 2) return [];
  const suspects = namesIn(off);
  for (const { players } of nights) {
    const balances = isBalanced(players);
    for (const { name, net } of players)
      if (net < 0 || (balances && net > 0)) suspects.delete(name);
  }
  const explains = (names: readonly string[]): boolean => {
    const mended = off.filter(({ players }) => {
      const rest = without(players, names);
      return rest.some(({ net }) => net !== 0) && isBalanced(rest);
    });
    return mended.length * 2 > off.length;
  };
  const [one, another] = [...suspects].filter((name) => explains([name]));
  if (one !== undefined) return another === undefined ? [one] : [];
  return explains([...suspects]) ? [...suspects] : [];
}

/** Drops the figures that pass for a player's, where the books show that they are not. */
export function withoutSideFigures(
  nights: readonly WrittenNight[],
  notes: string[],
): readonly WrittenNight[] {
  return [checkFigures, counts].reduce((soFar, find) => {
    const sides = find(soFar);
    if (sides.length === 0) return soFar;
    for (const name of sides)
      notes.push(`${quoted(name)} was left out, since the nights balance without it.`);
    return soFar.map((night) => ({ ...night, players: without(night.players, sides) }));
  }, nights);
}
