import { EMPTY_TABLE, type Stakes, type Table } from '@homepoker/holdem';
import type { Game } from '../game/game.ts';
import type { GameSetup } from '../game/setup.ts';
import { type Refusal, refuse } from '../refusal.ts';
import { levelFaults } from '../tournament/setup-faults.ts';
import type { Blinds } from '../tournament/setup.ts';
import { clockAt } from '../tournament/timing.ts';

export interface HoldemSetup {
  /** Null in a tournament, whose clock sets them. */
  readonly blinds: Blinds | null;
  /** In a chips game, players may act on their own phones. The host can always act for them. */
  readonly ownPhones: boolean;
}

/** The chips and the betting of a chips or dealt game. A dealt game's cards stay on the server. */
export interface Felt {
  readonly table: Table;
  /** The dealer starts no new hand. */
  readonly paused: boolean;
  /** The latest hands that put players out, so that taking one back undoes its entries. */
  readonly bustOuts: readonly { readonly handNo: number; readonly entryId: string }[];
  /** One of the cash-outs that Settle up made of the stacks. */
  readonly closingEntryId: string | null;
}

const BARE_FELT: Felt = { table: EMPTY_TABLE, paused: false, bustOuts: [], closingEntryId: null };

export function feltOf(game: Pick<Game, 'felt'>): Felt {
  return game.felt ?? BARE_FELT;
}

export function withFelt(game: Game, changes: Partial<Felt>): Game {
  return { ...game, felt: { ...feltOf(game), ...changes } };
}

/** The stakes of a hand dealt now. An ante as large as the big blind is a big-blind ante. */
export function stakesAt(game: Game, now: number): Stakes {
  const { small, big, ante } = game.holdem?.blinds ?? clockAt(game, now).blinds;
  return { small, big, ante, bigBlindAnte: ante >= big };
}

export function blindsFault(blinds: Blinds): Refusal | null {
  const { small, big, ante } = levelFaults({ ...blinds, minutes: 1, breakMinutes: 0 });
  return small ?? big ?? ante;
}

export function modeFault({ type, mode, holdem, chipsPerBuyIn }: GameSetup): Refusal | null {
  if ((mode === 'ledger') !== (holdem === undefined)) {
    return refuse('invalid', 'A chips or dealt game, and no other, has a Hold’em set-up.');
  }
  if (!holdem) return null;
  if (type === 'diwali') return refuse('invalid', 'A Diwali game keeps a ledger only.');
  if (type === 'tournament') {
    return holdem.blinds && refuse('invalid', 'A tournament’s clock sets its blinds.');
  }
  return holdem.blinds && chipsPerBuyIn !== null
    ? blindsFault(holdem.blinds)
    : refuse('invalid', 'Set the blinds, and the chips that a buy-in gets.');
}
