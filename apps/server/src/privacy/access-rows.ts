import { SIGNED_IN } from '../testing/roles.ts';

export const rows = {
  'DELETE /api/account': [SIGNED_IN],
  'GET /api/my-data': [SIGNED_IN],
  'GET /api/my-data/games': [SIGNED_IN],
};
