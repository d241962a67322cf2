import { findSeat, type Game } from '../game/game.ts';
import { partId, type Rules, type Tap } from '../game/rule.ts';
import { NO_SUCH_SEAT, type Player, seatPlayers } from '../game/seating.ts';
import { RECORDING } from '../game/status.ts';
import { LIMITS } from '../limits.ts';
import { type Amount, times } from '../money/amount.ts';
import { amountFault, positiveAmountFault } from '../money/check.ts';
import { formatMoney } from '../money/format.ts';
import { isRefusal, type Refusal, refuse } from '../refusal.ts';
import { firstBreach } from './account.ts';
import { type Entry, isMoneyIn, isUndone, newEntry, type RebuyMultiplier } from './entry.ts';

export type LedgerAction =
  | { readonly type: 'addPlayers'; readonly players: readonly Player[] }
  | { readonly type: 'rebuy'; readonly seatId: string; readonly multiplier: RebuyMultiplier }
  | { readonly type: 'buyIn'; readonly seatId: string; readonly amount: Amount }
  | {
      readonly type: 'cashOut';
      readonly seatId: string;
      readonly amount: Amount;
      readonly playsOn: boolean;
    }
  | { readonly type: 'correctCashOut'; readonly entryId: string; readonly amount: Amount }
  | { readonly type: 'undo'; readonly entryId: string };

const NO_SUCH_ENTRY = refuse('notFound', 'That entry is not in this game.');

export function record(game: Game, entry: Entry): Game | Refusal {
  if (!findSeat(game, entry.seatId)) return NO_SUCH_SEAT;
  if (game.entries.length >= LIMITS.entriesPerGame) {
    const limit = LIMITS.entriesPerGame.toLocaleString('en-US');
    return refuse('limit', `A game can have at most ${limit} entries.`);
  }
  const check = entry.kind === 'cashout' ? amountFault : positiveAmountFault;
  const entries = [...game.entries, entry];
  return (
    check(entry.amount, game.currency) ??
    firstBreach(entries, entry.seatId)?.refusal ?? { ...game, entries }
  );
}

function hasBoughtIn(game: Game, seatId: string): boolean {
  return game.entries.some(
    (entry) => entry.seatId === seatId && isMoneyIn(entry) && !isUndone(entry),
  );
}

function recordMoneyIn(
  game: Game,
  tap: Tap,
  details: Pick<Entry, 'seatId' | 'amount' | 'multiplier'>,
): Game | Refusal {
  const kind = hasBoughtIn(game, details.seatId) ? 'rebuy' : 'buyin';
  return record(game, newEntry(tap, { ...details, kind }));
}

/** Seats the players, and gives a first buy-in to each who has none. */
export function buyPlayersIn(game: Game, players: readonly Player[], tap: Tap): Game | Refusal {
  let next = seatPlayers(game, players, 'yes');
  for (const [index, { id: seatId }] of players.entries()) {
    if (isRefusal(next)) break;
    if (hasBoughtIn(next, seatId)) continue;
    const id = partId(tap, index);
    next = record(next, newEntry(tap, { id, seatId, kind: 'buyin', amount: game.buyIn }));
  }
  return next;
}

function undo(game: Game, entryId: string, tap: Tap): Game | Refusal {
  const target = game.entries.find((entry) => entry.id === entryId);
  if (!target) return NO_SUCH_ENTRY;
  if (isUndone(target)) return game;
  const entries = game.entries.map((entry) =>
    entry === target ? { ...entry, undoneBy: tap.userId, undoneAt: tap.at } : entry,
  );
  const blocker = firstBreach(entries, target.seatId)?.entry;
  if (!blocker) return { ...game, entries };
  const amount = formatMoney(blocker.amount, game.currency, tap.locale);
  const what = blocker.replacesId === null ? `cash-out of ${amount}` : `correction to ${amount}`;
  return refuse('undoBlocked', `Undo this player's ${what} first.`);
}

const hostWhileRecording = { by: 'host', during: RECORDING } as const;

export const ledgerRules: Rules<LedgerAction> = {
  addPlayers: {
    ...hostWhileRecording,
    apply: (game, { players }, tap) => buyPlayersIn(game, players, tap),
  },
  rebuy: {
    ...hostWhileRecording,
    apply: (game, { seatId, multiplier }, tap) =>
      recordMoneyIn(game, tap, { seatId, multiplier, amount: times(game.buyIn, multiplier) }),
  },
  buyIn: {
    ...hostWhileRecording,
    apply: (game, { seatId, amount }, tap) =>
      recordMoneyIn(game, tap, { seatId, multiplier: null, amount }),
  },
  cashOut: {
    ...hostWhileRecording,
    apply: (game, { seatId, amount, playsOn }, tap) =>
      record(game, newEntry(tap, { seatId, amount, kind: playsOn ? 'partCashout' : 'cashout' })),
  },
  correctCashOut: {
    ...hostWhileRecording,
    apply(game, { entryId, amount }, tap) {
      const wrong = game.entries.find((entry) => entry.id === entryId && !isMoneyIn(entry));
      if (!wrong) return NO_SUCH_ENTRY;
      const { seatId, kind } = wrong;
      return record(game, newEntry(tap, { seatId, kind, amount, replacesId: entryId }));
    },
  },
  undo: {
    ...hostWhileRecording,
    apply: (game, { entryId }, tap) => undo(game, entryId, tap),
  },
};
