import { MEMBERS, SIGNED_IN } from '../testing/roles.ts';

export const rows = {
  'GET /api/time-zones': [SIGNED_IN],
  'GET /api/games/:plannedGameId/calendar': [MEMBERS],
  'GET /api/nudges': [SIGNED_IN],
  'POST /api/nudges': [[401, 404, 404, 404, 200], ({ payerId }) => ({ userId: payerId })],
};

export const actionFields = { changes: { place: 'X' } };

export async function setUp({ people: { host, member }, ids: { tableId } }) {
  const planned = await host.createGame({ tableId, name: 'Secret', scheduledAt: Date.now() });
  const results = [
    [host.player, 5],
    [member.player, -5],
  ];
  await host.playGame(results, { tableId });
  return { plannedGameId: planned.id, payerId: member.id };
}
