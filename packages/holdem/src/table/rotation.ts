import { FEWEST_PLAYERS, type HandSetup } from '../betting/hand.ts';
import { itemAt } from '../illegal.ts';
import type { Rotation, Stakes, Table, TableSeat } from './table.ts';

export interface DealRules {
  readonly stakes: Stakes;
  /** In a tournament, a player who sits out is dealt in and pays the blinds. */
  readonly dealsInEveryone: boolean;
}

export interface Lineup {
  readonly seatIds: readonly string[];
  readonly setup: HandSetup;
  readonly rotation: Rotation;
}

/** The seats clockwise from a position's left, ending with whoever is at it. */
function leftOf(position: number, seats: readonly TableSeat[]): TableSeat[] {
  return [
    ...seats.filter((seat) => seat.position > position),
    ...seats.filter((seat) => seat.position <= position),
  ];
}

/**
 * Who plays the next hand, and what each posts; null with too few players. The big blind moves one
 * player on, and the small blind falls where it was: on nobody, if that player has gone.
 */
export function nextLineup(table: Table, { stakes, dealsInEveryone }: DealRules): Lineup | null {
  const playing = table.seats.filter(
    ({ stack, sittingOut }) => stack > 0 && (dealsInEveryone || !sittingOut),
  );
  if (playing.length < FEWEST_PLAYERS) return null;
  const isHeadsUp = playing.length === 2;
  // The first hand gives the first seat the button.
  const lastBigAt = table.rotation.bigBlindAt ?? itemAt(playing, isHeadsUp ? 0 : 1).position;
  const fromBig = leftOf(lastBigAt, playing);
  const big = itemAt(fromBig, 0);
  const last = itemAt(fromBig, fromBig.length - 1);
  const small = isHeadsUp || last.position === lastBigAt ? last : null;
  // Heads-up, the small blind has the button and so comes last.
  const order = small && !isHeadsUp ? [small, ...fromBig.slice(0, -1)] : fromBig;

  const around = leftOf(lastBigAt, table.seats);
  const passed = around.slice(0, around.indexOf(big)).filter((seat) => seat.sittingOut);
  const { owing } = table.rotation;
  const blindOf = (seat: TableSeat): number => {
    if (seat === big || (!isHeadsUp && owing.includes(seat.id))) return stakes.big;
    return seat === small ? stakes.small : 0;
  };
  const seatIds = order.map(({ id }) => id);
  return {
    seatIds,
    setup: {
      stacks: order.map(({ stack }) => stack),
      blinds: order.map(blindOf),
      antes: order.map((seat) => (stakes.bigBlindAnte && seat !== big ? 0 : stakes.ante)),
      antesAreDead: stakes.bigBlindAnte,
      minBet: stakes.big,
      bigBlind: order.indexOf(big),
    },
    rotation: {
      bigBlindAt: big.position,
      owing: [...new Set([...owing, ...passed.map(({ id }) => id)])].filter(
        (id) => !seatIds.includes(id),
      ),
    },
  };
}
