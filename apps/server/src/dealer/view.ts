import type { TableHand } from '@homepoker/holdem';
import { cardsSeen, type Deal, type SeenCards } from '@homepoker/holdem/cards';
import type { DealtView } from '@homepoker/protocol';
import type { Room } from './rooms.ts';
import { sitterOf } from './venue.ts';

/** The cards that a seat, or an onlooker (null), may see of a hand. */
export function cardsFor(hand: TableHand, deal: Deal, seatId: string | null): SeenCards {
  return cardsSeen(hand.betting, deal, seatId === null ? null : hand.seatIds.indexOf(seatId));
}

export function sharedViewOf({ id, version, venue, deals, wait }: Room): DealtView['shared'] {
  const { table, sitters } = venue.scene;
  return {
    id,
    version,
    stakes: venue.scene.rules.stakes,
    // The hand before is sent only on request.
    table: { ...table, previous: null },
    cards: table.hand && deals.hand && cardsFor(table.hand, deals.hand, null),
    bots: sitters.filter(({ isBot }) => isBot).map(({ seatId }) => seatId),
    leaving: sitters.filter(({ isLeaving }) => isLeaving).map(({ seatId }) => seatId),
    turnEndsAt: wait.awaits === 'player' ? wait.dueAt : null,
  };
}

export function ownViewOf({ venue, deals }: Room, userId: string): DealtView['own'] {
  const seatId = sitterOf(venue, userId)?.seatId;
  if (seatId === undefined) return null;
  const player = venue.scene.table.hand?.seatIds.indexOf(seatId) ?? -1;
  return { seatId, cards: deals.hand?.holes[player] ?? null };
}

export function viewOf(room: Room, userId: string): DealtView {
  return { shared: sharedViewOf(room), own: ownViewOf(room, userId) };
}
