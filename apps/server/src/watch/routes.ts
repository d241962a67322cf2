import type { watchApi } from '@homepoker/protocol';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';

export function watchRoutes(_services: Services): Handlers<keyof typeof watchApi> {
  return {};
}
