import { LIMITS, nameFault, plus } from '@homepoker/core/figures';
import { currencyOfUnit, unitsClash } from '../cells/currency.ts';
import { isAmount } from '../cells/figure.ts';
import { textOf } from '../cells/names.ts';
import type { Cell } from '../grid/grid.ts';
import type { LedgerGame, LedgerPlayer } from '../ledger.ts';
import { unreadable } from '../problem.ts';
import type { Sitting } from './results.ts';

const NO_ALIASES: readonly string[] = [];

export function isBalanced(results: readonly Pick<Sitting, 'net'>[]): boolean {
  return results.reduce((total, { net }) => total + net, 0) === 0;
}

/** A label that can stand as a game's name: not a bare number, and not too long. */
export function gameName(label: Cell): string | null {
  const text = isAmount(label) ? '' : textOf(label);
  return text === '' || nameFault(text) ? null : text;
}

/** Adds up one game's sittings by player. */
export function tally(
  sittings: readonly Sitting[],
  details: Partial<LedgerGame>,
  notes: string[],
): LedgerGame {
  const players = new Map<string, LedgerPlayer>();
  let gameUnit = '';
  let volume = 0;
  for (const { name, moneyIn, net, unit, row } of sittings) {
    if (unitsClash(gameUnit, unit))
      throw unreadable(`one game mixes ${gameUnit} and ${unit}.`, row);
    gameUnit ||= unit;
    volume += Math.abs(net) + (moneyIn ?? 0);
    if (!Number.isSafeInteger(volume))
      throw unreadable('the amounts of one game are too large to add up.', row);
    const soFar = players.get(name);
    players.set(name, {
      name,
      aliases: NO_ALIASES,
      moneyIn: !soFar
        ? moneyIn
        : soFar.moneyIn === null || moneyIn === null
          ? null
          : plus(soFar.moneyIn, moneyIn),
      net: soFar ? plus(soFar.net, net) : net,
    });
    if (players.size > LIMITS.seatsPerGame) {
      throw unreadable(`a game can have at most ${LIMITS.seatsPerGame} players.`, row);
    }
  }
  // A blank is a zero only when the books balance without it.
  if (!isBalanced(sittings)) {
    for (const { name, missing, row } of sittings) {
      if (missing) notes.push(`Row ${row} has no ${missing} for ${name}.`);
    }
  }
  return {
    date: details.date ?? null,
    startedAt: details.startedAt ?? null,
    name: details.name ?? null,
    sourceId: details.sourceId ?? null,
    currency: gameUnit === '' ? null : currencyOfUnit(gameUnit),
    row: sittings[0]?.row ?? 0,
    players: [...players.values()],
  };
}
