import Big from 'big.js';
import { type Amount, sum, times } from '../money/amount.ts';
import { smallestUnit } from '../money/currency.ts';
import type { GameResult } from './results.ts';

const HOUR_MS = 3_600_000;
const SHORTEST_TIMED_MS = 10 * 60_000;

type Played = Omit<GameResult, 'personId' | 'currency' | 'startedAt' | 'moneyIn'>;
export type NotableNight = Pick<GameResult, 'gameId' | 'day' | 'result'>;

export interface Performance {
  readonly games: number;
  /** Games with a result above 0. */
  readonly wins: number;
  readonly net: Amount;
  readonly best: NotableNight;
  readonly worst: NotableNight;
  /** Null when no game was timed. */
  readonly hourlyRate: Amount | null;
  readonly timedMs: number;
  readonly tournaments: number;
  /** Tournaments with a prize, even one below what they cost. */
  readonly cashes: number;
  readonly knockouts: number;
}

/** A very short game was typed in afterwards, so its length says nothing. */
export function isTimed(lengthMs: number): boolean {
  return lengthMs >= SHORTEST_TIMED_MS;
}

/** One person's results in one currency, oldest first, and at least one. A tie goes to the later night. */
export function performanceOf(results: readonly Played[], currency: string): Performance {
  const timed = results.filter(({ lengthMs }) => isTimed(lengthMs));
  const timedMs = timed.reduce((total, { lengthMs }) => total + lengthMs, 0);
  return {
    games: results.length,
    wins: results.filter(({ result }) => result > 0).length,
    net: netOf(results),
    best: results.reduce((best, night) => (night.result >= best.result ? night : best)),
    worst: results.reduce((worst, night) => (night.result <= worst.result ? night : worst)),
    hourlyRate: timedMs === 0 ? null : perHour(netOf(timed), timedMs, currency),
    timedMs,
    tournaments: results.filter(({ type }) => type === 'tournament').length,
    cashes: results.filter(({ prize }) => prize > 0).length,
    knockouts: results.reduce((total, { knockouts }) => total + knockouts, 0),
  };
}

function netOf(results: readonly Played[]): Amount {
  return sum(results.map(({ result }) => result));
}

function perHour(net: Amount, durationMs: number, currency: string): Amount {
  const unit = smallestUnit(currency);
  return times(unit, new Big(net).times(HOUR_MS).div(durationMs).div(unit).round().toNumber());
}
