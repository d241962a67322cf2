import type { importApi } from '@homepoker/protocol';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';

export function importRoutes(_services: Services): Handlers<keyof typeof importApi> {
  return {};
}
