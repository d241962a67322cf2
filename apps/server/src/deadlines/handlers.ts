import type { Services } from '../services.ts';
import type { DeadlineHandler } from './deadlines.ts';

/** What happens at each kind of deadline. */
export function deadlineHandlers(_services: Services): Record<string, DeadlineHandler> {
  return {};
}
