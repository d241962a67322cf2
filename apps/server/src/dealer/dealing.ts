// What a dealer does with a table and its cards. Nothing here reads or writes the database.
import {
  awardHand,
  changeSeat,
  dealHand,
  type Illegal,
  isIllegal,
  type Move,
  nextLineup,
  optionsOf,
  playMove,
  runningHand,
  seatToAct,
  type Table,
  tableSeat,
} from '@homepoker/holdem';
import { type Deal, dealCards, type RandomBelow, winnersOf } from '@homepoker/holdem/cards';
import type { Scene, Sitter } from './venue.ts';

const TIMEOUTS_TO_SIT_OUT = 2;

/** The cards of the table's `hand` and `previous`. */
export interface Deals {
  readonly hand: Deal | null;
  readonly previous: Deal | null;
}

export interface Dealing {
  readonly table: Table;
  readonly deals: Deals;
}

/** For steps that the dealer has already found to be legal. */
export function certain<Outcome extends object>(outcome: Outcome | Illegal): Outcome {
  if (isIllegal(outcome)) throw new Error(`The dealer broke a rule: ${outcome.message}`);
  return outcome;
}

function withShowdown({ table, deals }: Dealing): Dealing {
  const betting = runningHand(table)?.betting;
  if (betting?.toAct !== null || !deals.hand) return { table, deals };
  return { table: certain(awardHand(table, winnersOf(betting, deals.hand))), deals };
}

/** Bots and absent players do not play on by themselves. */
export function canDeal({ table, sitters, rules, isOpen }: Scene): boolean {
  const lineup = isOpen && !runningHand(table) ? nextLineup(table, rules) : null;
  return sitters.some(
    ({ seatId, isBot }) =>
      !isBot && lineup?.seatIds.includes(seatId) && !tableSeat(table, seatId)?.sittingOut,
  );
}

export function deal(scene: Scene, deals: Deals, randomBelow: RandomBelow): Dealing {
  const table = certain(dealHand(scene.table, scene.rules));
  const hand = dealCards(table.hand?.seatIds.length ?? 0, randomBelow);
  return withShowdown({ table, deals: { hand, previous: deals.hand } });
}

export function move({ table, deals }: Dealing, seatId: string, made: Move): Dealing | Illegal {
  const next = playMove(table, seatId, made);
  return isIllegal(next) ? next : withShowdown({ table: next, deals });
}

function checkElseFold({ hand }: Table): Move {
  return { kind: hand && optionsOf(hand.betting)?.call === 0 ? 'call' : 'fold' };
}

export function timeOut({ table, deals }: Dealing, seatId: string): Dealing {
  const timeouts = (tableSeat(table, seatId)?.timeouts ?? 0) + 1;
  const marked = changeSeat(table, seatId, {
    timeouts,
    sittingOut: timeouts >= TIMEOUTS_TO_SIT_OUT,
  });
  return certain(move({ table: marked, deals }, seatId, checkElseFold(table)));
}

/** Nobody waits for a player who is sitting out or leaving. */
export function playForAbsent(dealing: Dealing, sitters: readonly Sitter[]): Dealing {
  const { table } = dealing;
  const seatId = seatToAct(table);
  if (seatId === null || !tableSeat(table, seatId)?.sittingOut) return dealing;
  const isLeaving = sitters.some((sitter) => sitter.seatId === seatId && sitter.isLeaving);
  const made = isLeaving ? ({ kind: 'fold' } as const) : checkElseFold(table);
  return playForAbsent(certain(move(dealing, seatId, made)), sitters);
}
