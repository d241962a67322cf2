import { MOST_PLAYERS } from '../betting/hand.ts';
import { type Illegal, illegal } from '../illegal.ts';
import { isInHand, runningHand, type Table, type TableSeat, tableSeat } from './table.ts';

export const HAND_IN_PLAY: Illegal = illegal('Wait until this hand is over.');

export function changeSeat(table: Table, seatId: string, changes: Partial<TableSeat>): Table {
  const seats = table.seats.map((seat) => (seat.id === seatId ? { ...seat, ...changes } : seat));
  return { ...table, seats };
}

/** Takes the first free position. */
function sitDown(table: Table, id: string, stack: number): Table | Illegal {
  const gap = table.seats.findIndex((seat, index) => seat.position !== index);
  const position = gap < 0 ? table.seats.length : gap;
  if (position >= MOST_PLAYERS) return illegal(`A table seats at most ${MOST_PLAYERS} players.`);
  const seats = [...table.seats];
  seats.splice(position, 0, { id, position, stack, sittingOut: false, timeouts: 0 });
  return { ...table, seats };
}

/** Adds chips for the next hand, seating the player if need be. A negative number takes chips. */
export function addChips(table: Table, seatId: string, chips: number): Table | Illegal {
  const seat = tableSeat(table, seatId);
  const stack = (seat?.stack ?? 0) + chips;
  if (stack < 0) {
    return isInHand(table.hand, seatId)
      ? HAND_IN_PLAY
      : illegal('Those chips are no longer in the player’s stack.');
  }
  return seat ? changeSeat(table, seatId, { stack }) : sitDown(table, seatId, stack);
}

/** Frees the seat. The caller takes its stack. */
export function standUp(table: Table, seatId: string): Table | Illegal {
  if (isInHand(table.hand, seatId)) return HAND_IN_PLAY;
  const owing = table.rotation.owing.filter((id) => id !== seatId);
  const seats = table.seats.filter(({ id }) => id !== seatId);
  return { ...table, seats, rotation: { ...table.rotation, owing } };
}

export function setSittingOut(table: Table, seatId: string, sittingOut: boolean): Table {
  return changeSeat(table, seatId, { sittingOut, timeouts: 0 });
}

/** Seats the same players clockwise in this order. The big blind moves on from who last had it. */
export function arrange(table: Table, seatIds: readonly string[]): Table | Illegal {
  if (runningHand(table)) return HAND_IN_PLAY;
  if (
    seatIds.length !== table.seats.length ||
    table.seats.some(({ id }) => !seatIds.includes(id))
  ) {
    return illegal('The players have changed. Arrange the seats again.');
  }
  const seats = table.seats
    .map((seat) => ({ ...seat, position: seatIds.indexOf(seat.id) }))
    .sort((a, b) => a.position - b.position);
  const last = table.seats.find(({ position }) => position === table.rotation.bigBlindAt);
  const bigBlindAt = last ? seatIds.indexOf(last.id) : table.rotation.bigBlindAt;
  return { ...table, seats, rotation: { ...table.rotation, bigBlindAt } };
}
