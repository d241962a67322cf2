import type { ChipSetup } from '../ledger/chips.ts';
import type { Amount } from '../money/amount.ts';
import type { HoldemSetup } from '../play/felt.ts';
import type { Schedule } from '../scheduling/schedule.ts';
import type { PlanSetup } from '../settlement/transfer.ts';
import type { TournamentSetup } from '../tournament/setup.ts';

export const GAME_TYPES = ['cash', 'tournament', 'diwali'] as const;
export const GAME_MODES = ['ledger', 'chips', 'dealt'] as const;

export type GameType = (typeof GAME_TYPES)[number];
export type GameMode = (typeof GAME_MODES)[number];

/** What the host chooses, and a table's next game starts from. Times are epoch milliseconds. */
export interface GameSetup extends ChipSetup, PlanSetup, Schedule {
  readonly tableId: string | null;
  readonly name: string;
  readonly type: GameType;
  readonly mode: GameMode;
  readonly currency: string;
  /** 0 in a Diwali game that has none. */
  readonly buyIn: Amount;
  /** Only in a tournament. */
  readonly tournament?: TournamentSetup;
  /** Only in a chips or dealt game. */
  readonly holdem?: HoldemSetup;
}

/** What a first game has without being asked. */
export const PLAIN_SETUP = {
  type: 'cash',
  mode: 'ledger',
  scheduledAt: null,
  place: null,
  seatLimit: null,
  repeat: null,
  repeatFrom: null,
  chipsPerBuyIn: null,
  chipSet: [],
  plan: 'standard',
  bankerSeatId: null,
} as const satisfies Partial<GameSetup>;

/** The set-up alone, out of a game or a line about one. */
export function setupOf(game: GameSetup): GameSetup {
  return {
    tableId: game.tableId,
    name: game.name,
    type: game.type,
    mode: game.mode,
    currency: game.currency,
    buyIn: game.buyIn,
    scheduledAt: game.scheduledAt,
    timeZone: game.timeZone,
    place: game.place,
    seatLimit: game.seatLimit,
    repeat: game.repeat,
    repeatFrom: game.repeatFrom,
    chipsPerBuyIn: game.chipsPerBuyIn,
    chipSet: game.chipSet,
    plan: game.plan,
    bankerSeatId: game.bankerSeatId,
    ...(game.tournament && { tournament: game.tournament }),
    ...(game.holdem && { holdem: game.holdem }),
  };
}
