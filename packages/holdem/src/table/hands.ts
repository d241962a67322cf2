import { contenders, type Hand, type Move } from '../betting/hand.ts';
import { play, startHand, withoutLastMove } from '../betting/play.ts';
import { awardPots, winningsOf } from '../betting/pots.ts';
import { type Illegal, illegal, isIllegal, itemAt } from '../illegal.ts';
import { type DealRules, nextLineup } from './rotation.ts';
import { HAND_IN_PLAY } from './seats.ts';
import { isInHand, runningHand, type Table, type TableHand, tableSeat } from './table.ts';

const NO_HAND = illegal('No hand is being played.');

/** What the hand has taken from the seat: its whole stack while it plays, and then its loss. */
export function chipsTaken(hand: TableHand | null, seatId: string): number {
  const player = hand?.seatIds.indexOf(seatId) ?? -1;
  if (!hand || player < 0) return 0;
  const brought = itemAt(hand.betting.setup.stacks, player);
  if (isInHand(hand, seatId)) return brought;
  const { stack } = itemAt(hand.betting.players, player);
  return brought - stack - winningsOf(hand.awards ?? [], player);
}

/** Every change to a hand passes through here, which moves chips between it and the seats. */
function withHand(table: Table, hand: TableHand | null): Table | Illegal {
  const due = (id: string): number => chipsTaken(table.hand, id) - chipsTaken(hand, id);
  const canPay = (id: string): boolean => {
    const seat = tableSeat(table, id);
    return seat ? seat.stack + due(id) >= 0 : due(id) === 0 && !isInHand(hand, id);
  };
  if (!(hand ?? table.hand)?.seatIds.every(canPay)) {
    return illegal('Chips from this hand have since left the table.');
  }
  const seats = table.seats.map((seat) =>
    due(seat.id) === 0 ? seat : { ...seat, stack: seat.stack + due(seat.id) },
  );
  return { ...table, seats, hand };
}

export function dealHand(table: Table, rules: DealRules): Table | Illegal {
  if (runningHand(table)) return HAND_IN_PLAY;
  const lineup = nextLineup(table, rules);
  if (!lineup) return illegal('A hand needs two players with chips.');
  const no = table.handsDealt + 1;
  const { seatIds, setup, rotation } = lineup;
  return withHand(
    { ...table, handsDealt: no, rotation, hand: null, previous: table.hand },
    { no, seatIds, betting: startHand(setup), awards: null, rotationBefore: table.rotation },
  );
}

/** `winners` holds each pot's winners, as players of the hand. */
export function awardHand(table: Table, winners: readonly (readonly number[])[]): Table | Illegal {
  const hand = runningHand(table);
  if (!hand) return NO_HAND;
  const awards = awardPots(hand.betting, winners);
  return isIllegal(awards) ? awards : withHand(table, { ...hand, awards });
}

function isUncontested(betting: Hand): boolean {
  return contenders(betting).length === 1;
}

/** The last player left in takes the pot at once. A showdown waits for `awardHand`. */
export function playMove(table: Table, seatId: string, move: Move): Table | Illegal {
  const hand = runningHand(table);
  if (!hand) return NO_HAND;
  const betting = play(hand.betting, hand.seatIds.indexOf(seatId), move);
  if (isIllegal(betting)) return betting;
  const next = withHand(table, { ...hand, betting });
  return isIllegal(next) || !isUncontested(betting) ? next : awardHand(next, [contenders(betting)]);
}

/** Takes back the award, or else the last move, or else the deal. */
export function takeBack(table: Table): Table | Illegal {
  const { hand } = table;
  if (!hand) return illegal('There is nothing to take back.');
  if (hand.awards && !isUncontested(hand.betting))
    return withHand(table, { ...hand, awards: null });
  if (hand.betting.moves.length > 0) {
    return withHand(table, { ...hand, betting: withoutLastMove(hand.betting), awards: null });
  }
  const undealt = withHand(table, null);
  if (isIllegal(undealt)) return undealt;
  const { previous } = table;
  const rotation = hand.rotationBefore;
  return { ...undealt, handsDealt: hand.no - 1, rotation, hand: previous, previous: null };
}
