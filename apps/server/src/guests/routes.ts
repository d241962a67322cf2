import type { guestApi } from '@homepoker/protocol';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';

export function guestRoutes(_services: Services): Handlers<keyof typeof guestApi> {
  return {};
}
