import type { Game } from '../game/game.ts';
import { stopPlay } from '../game/lifecycle.ts';
import type { Rules, Tap } from '../game/rule.ts';
import { type EntryDetails, newEntry } from '../ledger/entry.ts';
import { record, recordGroup } from '../ledger/log.ts';
import { type Amount, magnitude, minus, sum, ZERO } from '../money/amount.ts';
import { smallestUnit } from '../money/currency.ts';
import { formatMoney } from '../money/format.ts';
import { split } from '../money/split.ts';
import { isRefusal, type Refusal, refuse } from '../refusal.ts';
import { chipsFault } from './setup-faults.ts';
import { standingsOf } from './standings.ts';
import { tournamentOf } from './tournament.ts';

export interface BustOut {
  readonly seatId: string;
  /** Who knocked them out. With nobody named, the bounty goes to the prize pool. */
  readonly winnerIds: readonly string[];
  /** Their chips as the hand began, which orders those who went out together. */
  readonly stack: number | null;
}

export interface DealShare {
  readonly seatId: string;
  readonly amount: Amount;
}

export type PlayingAction =
  | { readonly type: 'bustOut'; readonly out: readonly BustOut[] }
  | { readonly type: 'reenter'; readonly seatId: string }
  | { readonly type: 'topUp'; readonly seatId: string; readonly kind: 'rebuy' | 'addon' }
  | { readonly type: 'deal'; readonly shares: readonly DealShare[] };

function bountyEntries(game: Game, { seatId, winnerIds }: BustOut): EntryDetails[] {
  const order = [...standingsOf(game).players.keys()];
  const winners = [...new Set(winnerIds)].sort((a, b) => order.indexOf(a) - order.indexOf(b));
  if (winners.length === 0) return [];
  const shares = split(
    tournamentOf(game).bounty,
    winners.map(() => 1),
    smallestUnit(game.currency),
  );
  return winners.map((winnerId, index) => ({
    kind: 'bounty',
    seatId: winnerId,
    targetSeatId: seatId,
    amount: shares[index] ?? ZERO,
  }));
}

function bustOut(game: Game, players: readonly BustOut[], tap: Tap): Game | Refusal {
  if (players.length === 0) return refuse('noPlayers', 'Name a player who went out.');
  if (players.length > 1 && players.some(({ stack }) => stack === null)) {
    return refuse('invalid', 'Players who go out on one hand need their starting stacks.');
  }
  const fault = players.map(({ stack }) => chipsFault('A stack', stack ?? 1)).find(Boolean);
  return (
    fault ??
    recordGroup(game, tap, [
      ...players.map(
        ({ seatId, stack }) => ({ kind: 'bustout', seatId, amount: ZERO, chips: stack }) as const,
      ),
      ...players.flatMap((player) => bountyEntries(game, player)),
    ])
  );
}

/** Why these shares are not a deal for what is left among those who are left. */
export function dealFault(
  game: Game,
  shares: readonly DealShare[],
  locale: string,
): Refusal | null {
  const { stillIn, prizesLeft } = standingsOf(game);
  const named = new Set(shares.map(({ seatId }) => seatId));
  if (stillIn.length < 2) return refuse('notAllowed', 'A deal needs at least 2 players.');
  if (shares.length !== stillIn.length || !stillIn.every((seatId) => named.has(seatId))) {
    return refuse('outOfDate', 'A deal must name each player who is still in, and nobody else.');
  }
  const gap = minus(sum(shares.map(({ amount }) => amount)), sum(prizesLeft));
  if (gap === 0) return null;
  const money = (amount: Amount): string => formatMoney(amount, game.currency, locale);
  const direction = gap < 0 ? 'short of' : 'more than';
  return refuse(
    'booksOff',
    `This is ${money(magnitude(gap))} ${direction} the ${money(sum(prizesLeft))} left to win.`,
  );
}

function deal(game: Game, shares: readonly DealShare[], tap: Tap): Game | Refusal {
  const entries = shares.map(({ seatId, amount }) => ({ kind: 'deal', seatId, amount }) as const);
  const recorded = recordGroup(game, tap, entries);
  if (isRefusal(recorded)) return recorded;
  return dealFault(game, shares, tap.locale) ?? stopPlay(recorded, tap);
}

export const hostInPlay = { by: 'host', during: ['live'], types: ['tournament'] } as const;

export const playingRules: Rules<PlayingAction> = {
  bustOut: { ...hostInPlay, apply: (game, { out }, tap) => bustOut(game, out, tap) },
  reenter: {
    ...hostInPlay,
    apply: (game, { seatId }, tap) =>
      tournamentOf(game).reentryAllowed
        ? record(game, newEntry(tap, { kind: 'reentry', seatId, amount: game.buyIn }))
        : refuse('notAllowed', 'This tournament has no re-entry.'),
  },
  topUp: {
    ...hostInPlay,
    apply(game, { seatId, kind }, tap) {
      const topUp = tournamentOf(game)[kind === 'rebuy' ? 'rebuy' : 'addOn'];
      return topUp
        ? record(game, newEntry(tap, { kind, seatId, amount: topUp.price, chips: topUp.chips }))
        : refuse('notAllowed', `This tournament has no ${kind === 'rebuy' ? 'rebuys' : 'add-on'}.`);
    },
  },
  deal: { ...hostInPlay, apply: (game, { shares }, tap) => deal(game, shares, tap) },
};
