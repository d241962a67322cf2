import { EVERYONE, SIGNED_IN } from '../testing/roles.ts';

export const rows = {
  'GET /auth/options': [EVERYONE],
  'POST /auth/login': [EVERYONE, () => ({ provider: 'apple', token: 'test:x', adult: true })],
  'POST /auth/key-accounts': [EVERYONE, () => ({ adult: true })],
  'DELETE /api/session': [SIGNED_IN],
  'PUT /api/profile': [SIGNED_IN, () => ({ displayName: 'X', currency: 'EUR' })],
  'POST /api/account-key': [SIGNED_IN],
  'POST /api/device-links': [SIGNED_IN],
};
