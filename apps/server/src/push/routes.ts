import type { pushApi } from '@homepoker/protocol';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';

export function pushRoutes(_services: Services): Handlers<keyof typeof pushApi> {
  return {};
}
