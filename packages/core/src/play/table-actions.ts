import {
  arrange,
  awardHand,
  dealHand,
  isSameTurn,
  type Move,
  playMove,
  setSittingOut,
  type Stakes,
  type Table,
  tableSeat,
  takeBack,
  type Turn,
  turnOf,
} from '@homepoker/holdem';
import { findSeat, type Game } from '../game/game.ts';
import type { Rule, Rules, Tap } from '../game/rule.ts';
import { NO_SUCH_SEAT, NOT_HOST } from '../game/seating.ts';
import { isRefusal, type Refusal, refuse } from '../refusal.ts';
import { standingsOf } from '../tournament/standings.ts';
import { recordBustOuts, undoBustOuts, withTable } from './bust-outs.ts';
import { blindsFault, feltOf, type HoldemSetup, withFelt } from './felt.ts';
import { cashOutStack } from './stacks.ts';

/**
 * A deal carries the stakes that the host saw, so that one made offline holds on the server. A move
 * carries the bet that it faced, since a take-back or a second phone can change what a turn means.
 */
export type TableAction =
  | (Turn & { readonly type: 'dealHand'; readonly stakes: Stakes })
  | (Turn & {
      readonly type: 'playMove';
      readonly seatId: string;
      readonly move: Move;
      readonly price: number;
    })
  | (Turn & { readonly type: 'awardPots'; readonly potWinners: readonly (readonly string[])[] })
  | (Turn & { readonly type: 'takeBack' })
  | { readonly type: 'sitOut'; readonly seatId: string; readonly sittingOut: boolean }
  | { readonly type: 'arrangeSeats'; readonly seatIds: readonly string[] }
  | { readonly type: 'cashOutStack'; readonly seatId: string }
  | { readonly type: 'pauseDealing'; readonly paused: boolean }
  | { readonly type: 'setHoldem'; readonly holdem: HoldemSetup };

export const TURN_HAS_PASSED: Refusal = refuse('outOfDate', 'That turn has passed.');
const BET_HAS_CHANGED = refuse('outOfDate', 'The bet has changed since that move was made.');

const inChipsGame = { by: 'host', during: ['live'], modes: ['chips'] } as const;

/** A rule for one moment of one hand. */
function onTurn<Action extends Turn>(
  step: (game: Game, table: Table, action: Action, tap: Tap) => Game | Refusal,
): Rule<Action> {
  return {
    ...inChipsGame,
    apply(game, action, tap) {
      const { table } = feltOf(game);
      return isSameTurn(action, turnOf(table)) ? step(game, table, action, tap) : TURN_HAS_PASSED;
    },
  };
}

function mayActFor(game: Game, seatId: string, { userId }: Tap): boolean {
  if (userId === game.hostId) return true;
  return game.holdem?.ownPhones === true && findSeat(game, seatId)?.userId === userId;
}

function deal(game: Game, table: Table, stakes: Stakes, tap: Tap): Game | Refusal {
  const ready = blindsFault(stakes) ?? recordBustOuts(game, tap);
  if (isRefusal(ready)) return ready;
  // Those who did not rebuy may leave a winner, and nothing to deal.
  if (ready !== game && standingsOf(ready).isOver) return ready;
  return withTable(ready, dealHand(table, { stakes, dealsInEveryone: !!game.tournament }), tap);
}

export const tableRules: Rules<TableAction> = {
  dealHand: onTurn((game, table, { stakes }, tap) => deal(game, table, stakes, tap)),
  playMove: {
    ...onTurn((game, table, { seatId, move, price }, tap) => {
      if (!mayActFor(game, seatId, tap)) return NOT_HOST;
      if (price !== table.hand?.betting.price) return BET_HAS_CHANGED;
      return withTable(game, playMove(table, seatId, move), tap);
    }),
    by: 'anyone',
  },
  awardPots: onTurn((game, table, { potWinners }, tap) => {
    const winners = potWinners.map((ids) => ids.map((id) => table.hand?.seatIds.indexOf(id) ?? -1));
    return withTable(game, awardHand(table, winners), tap);
  }),
  takeBack: onTurn((game, table, _, tap) => {
    const earlier = takeBack(table);
    if (isRefusal(earlier)) return earlier;
    const restored = undoBustOuts(game, tap);
    return isRefusal(restored) ? restored : withFelt(restored, { table: earlier });
  }),
  sitOut: {
    ...inChipsGame,
    by: 'anyone',
    types: ['cash'],
    apply(game, { seatId, sittingOut }, tap) {
      const { table } = feltOf(game);
      if (!mayActFor(game, seatId, tap)) return NOT_HOST;
      if (!tableSeat(table, seatId)) return NO_SUCH_SEAT;
      return withFelt(game, { table: setSittingOut(table, seatId, sittingOut) });
    },
  },
  arrangeSeats: {
    ...inChipsGame,
    apply: (game, { seatIds }, tap) => withTable(game, arrange(feltOf(game).table, seatIds), tap),
  },
  cashOutStack: {
    ...inChipsGame,
    types: ['cash'],
    modes: ['chips', 'dealt'],
    apply: (game, { seatId }, tap) => cashOutStack(game, seatId, tap),
  },
  pauseDealing: {
    ...inChipsGame,
    modes: ['dealt'],
    apply: (game, { paused }) => withFelt(game, { paused }),
  },
  setHoldem: {
    by: 'host',
    during: ['scheduled', 'live'],
    modes: ['chips', 'dealt'],
    apply: (game, { holdem }) => ({ ...game, holdem }),
  },
};
