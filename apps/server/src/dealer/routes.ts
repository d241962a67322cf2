import type { dealerApi } from '@homepoker/protocol';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';

export function dealerRoutes(_services: Services): Handlers<keyof typeof dealerApi> {
  return {};
}
