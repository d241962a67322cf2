import { HOST } from '../testing/roles.ts';

export const rows = {
  'PUT /api/games/:gameId/host': [HOST, ({ userId }) => ({ userId })],
};

export const actionFields = {
  chipsPerBuyIn: null,
  chipSet: [],
  adjustments: [],
  box: 'paper',
  sharerIds: [],
  note: null,
  plan: 'fewest',
  bankerSeatId: null,
  paidSoFar: 100,
};

export const memberRefusals = { markPartPaid: 'wrongStatus' };
