import { newEntry } from '../ledger/entry.ts';
import { record } from '../ledger/log.ts';
import { ZERO } from '../money/amount.ts';
import { isRefusal, type Refusal } from '../refusal.ts';
import { type Game, seatOfUser } from './game.ts';
import type { Tap } from './rule.ts';
import { NOT_HOST, type Player, seatPlayers } from './seating.ts';
import { wrongStatus } from './status.ts';

/** Makes a member the host. It is not an action, since it must never wait in an outbox. */
export function handOver(game: Game, member: Player, tap: Tap): Game | Refusal {
  const hostSeat = seatOfUser(game, game.hostId);
  if (hostSeat?.userId !== tap.userId) return NOT_HOST;
  if (game.status === 'cancelled') return wrongStatus(game.status);
  if (member.id === game.hostId) return game;
  const seated = seatOfUser(game, member.id) ? game : seatPlayers(game, [member], 'invited');
  if (isRefusal(seated)) return seated;
  const handed = { ...seated, hostId: member.id };
  if (game.status === 'scheduled') return handed;
  const targetSeatId = seatOfUser(seated, member.id)?.id ?? member.id;
  return record(
    handed,
    newEntry(tap, { kind: 'handOver', seatId: hostSeat.id, targetSeatId, amount: ZERO }),
  );
}
