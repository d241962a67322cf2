import {
  type Game,
  type GameSetup,
  type GameMode,
  type GameType,
  type Plan,
  type Rsvp,
  seatOfUser,
} from '@homepoker/core';
import { money } from '@/ui/money';
import { formatDuration } from '@/ui/time';

export const TYPE_NAMES: Record<GameType, string> = {
  cash: 'Cash',
  tournament: 'Tournament',
  diwali: 'Diwali',
};

export const MODE_NAMES: Record<GameMode, string> = {
  ledger: 'Ledger',
  chips: 'Chips',
  dealt: 'Dealt',
};

export const PLAN_NAMES: Record<Plan, string> = {
  standard: 'Standard',
  fewest: 'Fewest payments',
  banker: 'Through a banker',
};

export const RSVP_NAMES: Record<Rsvp, string> = {
  yes: 'Going',
  maybe: 'Maybe',
  no: 'Not going',
  invited: 'Invited',
  waiting: 'Waiting list',
};

export function describeStakes({ type, buyIn, currency, tournament }: GameSetup): string {
  if (type === 'diwali') return 'Diwali box';
  if (tournament?.bounty) {
    return `${money(buyIn, currency)} entry · ${money(tournament.bounty, currency)} bounty`;
  }
  return `${TYPE_NAMES[type]} · ${money(buyIn, currency)} buy-in`;
}

/** How long it ran. An imported game has no length, and says who imported it instead. */
export function describeLength(game: Game): string | null {
  const { startedAt, endedAt, entries } = game;
  const [first] = entries;
  if (first?.kind === 'imported') {
    return `Imported by ${seatOfUser(game, first.createdBy)?.name ?? 'a former host'}`;
  }
  return startedAt === null || endedAt === null ? null : formatDuration(endedAt - startedAt);
}
