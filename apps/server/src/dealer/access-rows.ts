import { SIGNED_IN } from '../testing/roles.ts';

export async function setUp({ people }) {
  await people.host.ok('PUT /api/public/tables/2/seat');
  return { dealerId: '2' };
}

export const rows = {
  'GET /api/dealt/:dealerId': [SIGNED_IN],
  'POST /api/dealt/:dealerId/moves': [
    [401, 403, 403, 403, 409],
    () => ({ handNo: 0, turn: 0, move: { kind: 'fold' } }),
  ],
  'PUT /api/dealt/:dealerId/sitting-out': [[401, 403, 403, 403, 200], () => ({ sittingOut: true })],
  'GET /api/dealt/:dealerId/last-hand': [[401, 404, 404, 404, 404]],
};
