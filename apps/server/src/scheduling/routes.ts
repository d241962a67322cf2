import type { schedulingApi } from '@homepoker/protocol';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';

export function schedulingRoutes(_services: Services): Handlers<keyof typeof schedulingApi> {
  return {};
}
