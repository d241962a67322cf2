import type { Game } from '../game/game.ts';
import { partId, type Rules, type Tap } from '../game/rule.ts';
import { type Player, seatPlayers } from '../game/seating.ts';
import { RECORDING, UNFINISHED } from '../game/status.ts';
import { type Amount, times } from '../money/amount.ts';
import { isRefusal, type Refusal, refuse } from '../refusal.ts';
import { booksOf } from './books.ts';
import {
  chipCountFault,
  chipRateOf,
  type ChipSetup,
  chipSetupFault,
  chipsToMoney,
} from './chips.ts';
import {
  type Entry,
  type EntryDetails,
  isCashOut,
  isMoneyIn,
  isUndone,
  newEntry,
  type RebuyMultiplier,
} from './entry.ts';
import { NO_SUCH_ENTRY, record } from './log.ts';

/** A cash-out as the host saw it: the money, and the chip total if it was counted in chips. */
export interface Count {
  readonly amount: Amount;
  readonly chips?: number;
}

export type LedgerAction =
  | { readonly type: 'addPlayers'; readonly players: readonly Player[] }
  | { readonly type: 'rebuy'; readonly seatId: string; readonly multiplier: RebuyMultiplier }
  | { readonly type: 'buyIn'; readonly seatId: string; readonly amount: Amount }
  | { readonly type: 'missedRebuy'; readonly seatId: string; readonly amount: Amount }
  | (Count & { readonly type: 'cashOut'; readonly seatId: string; readonly playsOn: boolean })
  | (Count & { readonly type: 'correctCashOut'; readonly entryId: string })
  | (ChipSetup & { readonly type: 'setChips' });

function boughtIn(game: Game): Set<string> {
  return new Set(
    game.entries
      .filter((entry) => isMoneyIn(entry) && !isUndone(entry))
      .map(({ seatId }) => seatId),
  );
}

function recordMoneyIn(
  game: Game,
  tap: Tap,
  details: Pick<Entry, 'seatId' | 'amount' | 'multiplier'>,
): Game | Refusal {
  const isRebuy = game.entries.some(
    (entry) => entry.seatId === details.seatId && isMoneyIn(entry) && !isUndone(entry),
  );
  const kind = isRebuy ? 'rebuy' : 'buyin';
  return record(game, newEntry(tap, { ...details, kind }));
}

/** Seats the players, and gives a first buy-in to each who has none. Diwali has no buy-ins. */
export function buyPlayersIn(game: Game, players: readonly Player[], tap: Tap): Game | Refusal {
  const seated = seatPlayers(game, players, 'yes');
  if (isRefusal(seated) || game.type === 'diwali') return seated;
  const playing = boughtIn(game);
  const entries = players.flatMap(({ id: seatId }, index) => {
    if (playing.has(seatId)) return [];
    playing.add(seatId);
    return newEntry(tap, { id: partId(tap, index), seatId, kind: 'buyin', amount: game.buyIn });
  });
  return record(seated, ...entries);
}

function recordCount(
  game: Game,
  tap: Tap,
  { amount, chips }: Count,
  details: Omit<EntryDetails, 'amount'>,
): Game | Refusal {
  if (chips !== undefined) {
    const fault = chipCountFault(chips);
    if (fault) return fault;
    const rate = chipRateOf(game);
    if (!rate || chipsToMoney(chips, rate) !== amount) {
      return refuse('outOfDate', 'The chip value has changed. Enter this cash-out again.');
    }
  }
  return record(game, newEntry(tap, { ...details, amount, chips: chips ?? null }));
}

function setChips(game: Game, { chipsPerBuyIn, chipSet }: ChipSetup): Game | Refusal {
  const counted = (entry: Entry): boolean => entry.chips !== null && !isUndone(entry);
  if (chipsPerBuyIn !== game.chipsPerBuyIn && game.entries.some(counted)) {
    return refuse('undoBlocked', 'Undo the cash-outs that were counted in chips first.');
  }
  return chipSetupFault({ chipsPerBuyIn, chipSet }) ?? { ...game, chipsPerBuyIn, chipSet };
}

/** The cash-outs that have been neither corrected nor undone. */
export function standingCashOuts(game: Game): Entry[] {
  return booksOf(game).players.flatMap(({ cashOuts }) => cashOuts.filter(isCashOut));
}

const hostInCashGame = { by: 'host', during: RECORDING, types: ['cash'] } as const;

export const ledgerRules: Rules<LedgerAction> = {
  addPlayers: {
    by: 'host',
    during: RECORDING,
    apply: (game, { players }, tap) => buyPlayersIn(game, players, tap),
  },
  rebuy: {
    ...hostInCashGame,
    apply: (game, { seatId, multiplier }, tap) =>
      recordMoneyIn(game, tap, { seatId, multiplier, amount: times(game.buyIn, multiplier) }),
  },
  buyIn: {
    ...hostInCashGame,
    apply: (game, { seatId, amount }, tap) =>
      recordMoneyIn(game, tap, { seatId, multiplier: null, amount }),
  },
  missedRebuy: {
    ...hostInCashGame,
    modes: ['ledger'],
    apply: (game, { seatId, amount }, tap) =>
      record(game, newEntry(tap, { seatId, amount, kind: 'missedRebuy' })),
  },
  cashOut: {
    ...hostInCashGame,
    apply: (game, { seatId, playsOn, ...count }, tap) =>
      recordCount(game, tap, count, { seatId, kind: playsOn ? 'partCashout' : 'cashout' }),
  },
  correctCashOut: {
    ...hostInCashGame,
    apply(game, { entryId, ...count }, tap) {
      const wrong = game.entries.find((entry) => entry.id === entryId && isCashOut(entry));
      if (!wrong) return NO_SUCH_ENTRY;
      const { seatId, kind } = wrong;
      return recordCount(game, tap, count, { seatId, kind, replacesId: entryId });
    },
  },
  setChips: { ...hostInCashGame, during: UNFINISHED, apply: setChips },
};
