import type { Entry, EntryKind, Game, GameType, Rsvp } from '@homepoker/core';
import { money } from '@/ui/money';
import { formatDuration } from '@/ui/time';

export const TYPE_NAMES: Record<GameType, string> = { cash: 'Cash' };

export const RSVP_NAMES: Record<Rsvp, string> = {
  yes: 'Going',
  maybe: 'Maybe',
  no: 'Not going',
  invited: 'Invited',
};

const ENTRY_VERBS: Record<EntryKind, string> = {
  buyin: 'bought in',
  rebuy: 'rebought',
  cashout: 'cashed out',
  partCashout: 'took out',
};

/** The words before the entry's amount. */
export function entryWords({ kind, replacesId }: Entry, name: string): string {
  return replacesId === null ? `${name} ${ENTRY_VERBS[kind]}` : `${name} corrected to`;
}

export function describeStakes({ type, buyIn, currency }: Game): string {
  return `${TYPE_NAMES[type]} · ${money(buyIn, currency)} buy-in`;
}

export function describeLength({ startedAt, endedAt }: Game): string | null {
  return startedAt === null || endedAt === null ? null : formatDuration(endedAt - startedAt);
}
