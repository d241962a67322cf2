import { type Amount, magnitude } from '@homepoker/core';
import type { PlannedNight } from '@homepoker/ledger-io/games';
import { deviceTimeZone } from '@/platform/locale';
import { money, signedMoney } from '@/ui/money';
import { formatInstant } from '@/ui/time';

export function dateOf({ startedAt }: PlannedNight, format: 'date' | 'dayYear' = 'date'): string {
  return startedAt === null ? 'No date' : formatInstant(startedAt, format, deviceTimeZone());
}

/** A line may otherwise break between "−" and "$", which shows a loss as a win. */
export function unbrokenNet(net: Amount, currency: string): string {
  return signedMoney(net, currency).replace(/[+−-]/, '$&\u2060');
}

export function discrepancyWords({ discrepancy, currency }: PlannedNight): string {
  return `Cash-outs are ${money(magnitude(discrepancy), currency)} ${discrepancy > 0 ? 'more' : 'less'} than the pot`;
}

/** What the host should know about a night before importing it, if anything. */
export function remarkOn(night: PlannedNight): string | null {
  const { needs, fix, discrepancy, currency } = night;
  if (night.isLeftOut) return 'Left out';
  if (needs === 'date') return 'Needs a date';
  if (needs === 'pastDate') return 'Its date is in the future';
  if (needs === 'wholeUnits') return `It has fractions, and ${currency} has none`;
  if (fix !== null) {
    const who =
      typeof fix === 'string' ? { everyone: 'everyone', winners: 'the winners' }[fix] : fix.name;
    return `Adjusted by ${money(magnitude(discrepancy), currency)}, on ${who}`;
  }
  if (discrepancy !== 0) return discrepancyWords(night);
  return night.isDayTaken ? 'The table already has a game that day' : null;
}
