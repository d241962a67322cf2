import type { privacyApi } from '@homepoker/protocol';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';

export function privacyRoutes(_services: Services): Handlers<keyof typeof privacyApi> {
  return {};
}
