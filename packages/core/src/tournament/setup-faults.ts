import Big from 'big.js';
import { type Amount, minus } from '../money/amount.ts';
import { amountFault, positiveAmountFault } from '../money/check.ts';
import { formatMoney } from '../money/format.ts';
import { type Refusal, refuse } from '../refusal.ts';
import { type Level, TOURNAMENT_LIMITS, type TopUp, type TournamentSetup } from './setup.ts';

export interface Stakes {
  readonly buyIn: Amount;
  readonly currency: string;
}

const invalid = (message: string): Refusal => refuse('invalid', message);
const figure = (number: number): string => number.toLocaleString('en-US');

/** `what` starts the sentence. */
export function rangeFault(what: string, value: number, min: number, max: number): Refusal | null {
  if (!Number.isInteger(value)) return invalid(`${what} must be a whole number.`);
  if (value < min) {
    return invalid(`${what} must be at least ${figure(min)}: ${figure(min - value)} too low.`);
  }
  return value > max
    ? refuse('limit', `${what} can be at most ${figure(max)}: ${figure(value - max)} too high.`)
    : null;
}

export function chipsFault(what: string, chips: number, min = 1): Refusal | null {
  return rangeFault(what, chips, min, TOURNAMENT_LIMITS.chips);
}

export function percentFault(percent: number, above: number | undefined): Refusal | null {
  if (percent <= 0) return invalid('A paid place needs more than 0%.');
  if (!new Big(percent).round(2).eq(percent)) return invalid('Use at most two decimal places.');
  if (above === undefined || percent <= above) return null;
  const excess = new Big(percent).minus(above).toString();
  return invalid(`A place cannot pay more than the one above: ${excess}% too much.`);
}

export function percentTotalFault(payoutPct: readonly number[]): Refusal | null {
  const total = payoutPct.reduce((soFar, percent) => soFar.plus(percent), new Big(0));
  if (total.eq(100)) return null;
  const gap = `${total.minus(100).abs().toString()}% ${total.lt(100) ? 'short' : 'over'}`;
  return invalid(`The prizes add up to ${total.toString()}%: ${gap}.`);
}

export function paidPlacesFault(paidPlaces: number, players: number): Refusal | null {
  if (paidPlaces <= players) return null;
  const field = players === 1 ? '1 player' : `${players} players`;
  return invalid(`${paidPlaces} paid places for ${field}: ${paidPlaces - players} too many.`);
}

export function bountyFault(bounty: Amount, stakes: Stakes, locale: string): Refusal | null {
  const { buyIn, currency } = stakes;
  if (bounty < buyIn) return amountFault(bounty, currency);
  const gap =
    bounty === buyIn
      ? 'this is all of it'
      : `this is ${formatMoney(minus(bounty, buyIn), currency, locale)} more`;
  const whole = formatMoney(buyIn, currency, locale);
  return invalid(`The bounty is part of the ${whole} buy-in, and must be less: ${gap}.`);
}

export function lastEntryLevelFault(level: number | null, levelCount: number): Refusal | null {
  return level === null ? null : rangeFault('The last level for entry', level, 1, levelCount);
}

export function levelFaults(level: Level): Record<keyof Level, Refusal | null> {
  const { minutes } = TOURNAMENT_LIMITS;
  return {
    small: chipsFault('The small blind', level.small),
    big: chipsFault('The big blind', level.big, Math.max(1, level.small)),
    ante: chipsFault('The ante', level.ante, 0),
    minutes: rangeFault('The minutes', level.minutes, 1, minutes),
    breakMinutes: rangeFault('The break', level.breakMinutes, 0, minutes),
  };
}

function firstFault(faults: readonly (Refusal | null)[]): Refusal | null {
  return faults.find(Boolean) ?? null;
}

function topUpFault(topUp: TopUp | null, currency: string): Refusal | null {
  return (
    topUp && (positiveAmountFault(topUp.price, currency) ?? chipsFault('The chips', topUp.chips))
  );
}

export function tournamentFault(
  setup: TournamentSetup,
  stakes: Stakes,
  locale: string,
): Refusal | null {
  const { payoutPct, levels } = setup;
  return firstFault([
    ...payoutPct.map((percent, index) => percentFault(percent, payoutPct[index - 1])),
    percentTotalFault(payoutPct),
    bountyFault(setup.bounty, stakes, locale),
    topUpFault(setup.rebuy, stakes.currency),
    topUpFault(setup.addOn, stakes.currency),
    chipsFault('The starting stack', setup.startingStack),
    rangeFault('The number of levels', levels.length, 1, TOURNAMENT_LIMITS.levels),
    ...levels.map((level, index) => {
      const fault = firstFault(Object.values(levelFaults(level)));
      return fault && { ...fault, message: `Level ${index + 1}: ${fault.message}` };
    }),
    lastEntryLevelFault(setup.lastEntryLevel, levels.length),
  ]);
}
