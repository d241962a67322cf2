import { MEMBERS, SIGNED_IN } from '../testing/roles.ts';

export const rows = {
  'GET /api/history': [SIGNED_IN],
  'GET /api/stats': [SIGNED_IN],
  'GET /api/rivals/:rivalId': [MEMBERS],
  'GET /api/rivals/:rivalId/games': [SIGNED_IN],
  'GET /api/tables/:tableId/standings': [MEMBERS],
};

/** A closed game that the host and the member both played against Carla. */
export async function setUp({ people: { host, member }, ids }) {
  const carla = { id: ids.userId, kind: 'member', name: 'Carla' };
  const results = [
    [host.player, 30],
    [member.player, -10],
    [carla, -20],
  ];
  await host.playGame(results, { tableId: ids.tableId, name: 'Secret result' });
  return { rivalId: carla.id };
}
