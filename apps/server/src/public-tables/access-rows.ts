import { SIGNED_IN } from '../testing/roles.ts';

export const setUp = () => ({ dealerId: '2' });

export const rows = {
  'GET /api/public': [SIGNED_IN],
  'GET /api/public/stats': [SIGNED_IN],
  'PUT /api/public/tables/:dealerId/seat': [SIGNED_IN],
  'DELETE /api/public/tables/:dealerId/seat': [SIGNED_IN],
  'POST /api/public/top-up': [[401, 409, 409, 409, 409]],
};
