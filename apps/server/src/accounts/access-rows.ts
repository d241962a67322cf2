import { newId } from '../secrets.ts';
import { EVERYONE, SIGNED_IN } from '../testing/roles.ts';

export const rows = {
  'GET /auth/options': [EVERYONE],
  'POST /auth/nonces': [EVERYONE],
  // Apple is not set up on this server.
  'POST /auth/apple/attempts': [[403, 403, 403, 403, 403], () => ({ returnTo: 'web' })],
  'POST /api/identities': [SIGNED_IN, () => ({ provider: 'apple', token: `test:${newId()}` })],
  'POST /auth/login': [EVERYONE, () => ({ provider: 'apple', token: 'test:x', adult: true })],
  'POST /auth/key-accounts': [EVERYONE, () => ({ adult: true })],
  'DELETE /api/session': [SIGNED_IN],
  'DELETE /api/other-sessions': [SIGNED_IN],
  'PUT /api/profile': [SIGNED_IN, () => ({ displayName: 'X', currency: 'EUR' })],
  'POST /api/account-key': [SIGNED_IN],
  'POST /api/device-links': [SIGNED_IN],
};
