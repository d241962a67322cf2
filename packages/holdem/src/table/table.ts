import type { Hand } from '../betting/hand.ts';
import type { Award } from '../betting/pots.ts';

export interface Stakes {
  readonly small: number;
  readonly big: number;
  readonly ante: number;
  /** The big blind pays the ante once for the table. */
  readonly bigBlindAnte: boolean;
}

export interface TableSeat {
  readonly id: string;
  /** Clockwise, from 0. */
  readonly position: number;
  /** Chips that are in no hand. Those added during one wait here for the next. */
  readonly stack: number;
  readonly sittingOut: boolean;
  /** Turns in a row that ran out of time. */
  readonly timeouts: number;
}

/** Where the blinds have got to. */
export interface Rotation {
  readonly bigBlindAt: number | null;
  /** Seats that the big blind passed while they sat out. They post one when they return. */
  readonly owing: readonly string[];
}

export interface TableHand {
  readonly no: number;
  /** The seat of each of the hand's players. */
  readonly seatIds: readonly string[];
  readonly betting: Hand;
  /** Null until the pots are won. */
  readonly awards: readonly Award[] | null;
  readonly rotationBefore: Rotation;
}

/** A table from hand to hand. Like a hand's betting, it holds no cards. */
export interface Table {
  /** In order of position. */
  readonly seats: readonly TableSeat[];
  readonly handsDealt: number;
  readonly rotation: Rotation;
  /** A finished hand stays until the next is dealt, and then becomes `previous`. */
  readonly hand: TableHand | null;
  readonly previous: TableHand | null;
}

export const EMPTY_TABLE: Table = {
  seats: [],
  handsDealt: 0,
  rotation: { bigBlindAt: null, owing: [] },
  hand: null,
  previous: null,
};

export function tableSeat(table: Table, seatId: string): TableSeat | undefined {
  return table.seats.find(({ id }) => id === seatId);
}

export function runningHand({ hand }: Table): TableHand | null {
  return hand && !hand.awards ? hand : null;
}

export function seatToAct({ hand }: Table): string | null {
  return hand?.seatIds[hand.betting.toAct ?? -1] ?? null;
}

/** Whether the seat can still win or lose in the hand. */
export function isInHand(hand: TableHand | null, seatId: string): boolean {
  return !hand?.awards && hand?.betting.players[hand.seatIds.indexOf(seatId)]?.folded === false;
}

/** The seat's chips, leaving out those it has put in the pot. */
export function chipsBehind(table: Table, seatId: string): number {
  const { hand } = table;
  const player = isInHand(hand, seatId) && hand?.betting.players[hand.seatIds.indexOf(seatId)];
  return (tableSeat(table, seatId)?.stack ?? 0) + (player ? player.stack : 0);
}

/** Names the moment that an action is meant for, so that a late or repeated one is refused. */
export interface Turn {
  readonly handNo: number;
  readonly turn: number;
}

export function turnOf({ hand, handsDealt }: Table): Turn {
  const turn = (hand?.betting.moves.length ?? 0) + (hand?.awards ? 1 : 0);
  return { handNo: handsDealt, turn };
}

export function isSameTurn(a: Turn, b: Turn): boolean {
  return a.handNo === b.handNo && a.turn === b.turn;
}
