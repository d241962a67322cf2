import { HOST } from '../testing/roles.ts';

export const rows = {
  'GET /api/games/:gameId/watch': [HOST],
  'POST /api/games/:gameId/watch': [HOST],
  'DELETE /api/games/:gameId/watch': [HOST],
};
