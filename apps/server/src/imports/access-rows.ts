import { newId } from '../secrets.ts';
import { HOST, MEMBERS, SIGNED_IN } from '../testing/roles.ts';

const head = {
  source: 'Secret file',
  arrival: 'history',
  timeZone: 'UTC',
  gameCount: 1,
  people: [{ who: { newGuest: 'Gus' }, nameDigests: [] }],
};
const results = [{ person: 0, moneyIn: null, net: 0 }];
const part = {
  from: 0,
  games: [{ key: 'a'.repeat(24), name: 'X', currency: 'USD', startedAt: 0, results, fix: null }],
};

export const rows = {
  'GET /api/tables/:tableId/imports': [MEMBERS],
  'GET /api/tables/:tableId/import-memory': [HOST],
  'PUT /api/tables/:tableId/imports/:importId': [HOST, () => head],
  'PUT /api/tables/:tableId/imports/:importId/games': [HOST, () => part],
  'POST /api/tables/:tableId/imports/:importId/save': [HOST],
  'DELETE /api/tables/:tableId/imports/:importId': [HOST],
  'GET /api/tables/:tableId/results': [MEMBERS],
  'GET /api/results': [SIGNED_IN],
};

/** An import that has been sent and not saved. */
export async function setUp({ people: { host }, ids }) {
  const importId = newId();
  await host.ok(`PUT /api/tables/${ids.tableId}/imports/${importId}`, head);
  await host.ok(`PUT /api/tables/${ids.tableId}/imports/${importId}/games`, part);
  return { importId };
}
