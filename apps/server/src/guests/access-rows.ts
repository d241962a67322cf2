import { newGuest } from '../testing/person.ts';
import { HOST } from '../testing/roles.ts';

const wrongCode = () => ({ code: 'AAAA-AAAA' });

export const rows = {
  'PATCH /api/tables/:tableId/guests/:guestId': [HOST, () => ({ name: 'X' })],
  'POST /api/tables/:tableId/guests/:guestId/merge': [HOST, ({ intoId }) => ({ intoId })],
  // The host gets as far as hearing that this guest has played.
  'DELETE /api/tables/:tableId/guests/:guestId': [[401, 404, 404, 403, 409]],
  'PATCH /api/games/:closedGameId/seats/:seatId': [HOST, () => ({ name: 'X' })],
  'GET /api/games/:closedGameId/seats/:seatId/code': [HOST],
  'POST /api/games/:closedGameId/seats/:seatId/code': [HOST, () => ({ allNights: true })],
  'POST /api/claims/preview': [[401, 404, 404, 404, 404], wrongCode],
  'POST /api/claims': [[401, 404, 404, 404, 404], wrongCode],
};

export async function setUp({ people: { host }, ids: { tableId } }) {
  const play = (name) => host.playGame([[newGuest(name), 0]], { tableId, name: 'Secret' });
  const [first, second] = [await play('Elif'), await play('Ellie')];
  const { id: seatId, guestId } = first.seats[1];
  return { closedGameId: first.id, seatId, guestId, intoId: second.seats[1].guestId };
}
