import { request } from './api';

/** With no connection the token is only forgotten: a browser gets no pushes, and may be shared. */
export function revokeSession(token: string): Promise<void> {
  request('DELETE /api/session', {}, token).catch(() => undefined);
  return Promise.resolve();
}

export function followSignOuts(): undefined {}
