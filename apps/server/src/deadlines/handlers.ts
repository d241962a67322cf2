import { dealerDeadline } from '../dealer/deadline.ts';
import { DEALER } from '../dealer/dealer-rows.ts';
import { IMPORT_WORK, importDeadline } from '../imports/work.ts';
import { scheduleDeadlines } from '../scheduling/follower.ts';
import type { Services } from '../services.ts';
import { BLINDS_UP, blindsDeadline } from '../tournaments/blinds-up.ts';
import type { DeadlineHandler } from './deadlines.ts';

/** What happens at each kind of deadline. */
export function deadlineHandlers(services: Services): Record<string, DeadlineHandler> {
  return {
    ...scheduleDeadlines(services),
    [IMPORT_WORK]: importDeadline(services),
    [BLINDS_UP]: blindsDeadline(services),
    [DEALER]: dealerDeadline(services),
  };
}
