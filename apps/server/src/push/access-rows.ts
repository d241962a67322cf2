import { SIGNED_IN } from '../testing/roles.ts';

export const rows = {
  'PUT /api/phone': [SIGNED_IN, () => ({ channel: 'fcm', token: 'x' })],
  'DELETE /api/phone': [SIGNED_IN],
  'GET /api/notifications': [SIGNED_IN],
  'PATCH /api/notifications': [SIGNED_IN, () => ({ blinds: false })],
};
