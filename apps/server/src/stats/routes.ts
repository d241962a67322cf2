import type { statsApi } from '@homepoker/protocol';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';

export function statsRoutes(_services: Services): Handlers<keyof typeof statsApi> {
  return {};
}
