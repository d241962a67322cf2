import { newEntry } from '../ledger/entry.ts';
import { record } from '../ledger/log.ts';
import { ZERO } from '../money/amount.ts';
import { isRefusal, type Refusal } from '../refusal.ts';
import { findSeat, type Game, type Seat, seatOfUser } from './game.ts';
import type { Tap } from './rule.ts';
import { NOT_HOST, type Player, seatPlayers } from './seating.ts';
import { wrongStatus } from './status.ts';

/** Someone seated while they were away from the table has a guest's seat, under their own id. */
function seatFor(game: Game, userId: string): Seat | undefined {
  return seatOfUser(game, userId) ?? findSeat(game, userId);
}

/** Makes a member the host. It is not an action, since it must never wait in an outbox. */
export function handOver(game: Game, member: Player, tap: Tap): Game | Refusal {
  const hostSeat = seatFor(game, game.hostId);
  if (!hostSeat || game.hostId !== tap.userId) return NOT_HOST;
  if (game.status === 'cancelled') return wrongStatus(game.status);
  if (member.id === game.hostId) return game;
  const seated = seatFor(game, member.id) ? game : seatPlayers(game, [member], 'invited');
  if (isRefusal(seated)) return seated;
  const handed = { ...seated, hostId: member.id };
  if (game.status === 'scheduled') return handed;
  const targetSeatId = seatOfUser(seated, member.id)?.id ?? member.id;
  return record(
    handed,
    newEntry(tap, { kind: 'handOver', seatId: hostSeat.id, targetSeatId, amount: ZERO }),
  );
}
