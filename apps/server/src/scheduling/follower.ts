import { type DeadlineHandler, gameDeadline } from '../deadlines/deadlines.ts';
import type { GameFollower } from '../games/store.ts';
import type { Services } from '../services.ts';
import { followInvitations, remindOfGame } from './invitations.ts';
import { followPayments, remindOfPayments } from './payment-reminders.ts';
import { followSeries, makeNextNight } from './series.ts';

export function followSchedule(now: () => number): GameFollower {
  return async (writer, before, after) => {
    await followInvitations(writer, before, after, now());
    await followSeries(writer, before, after);
    await followPayments(writer, before, after, now());
  };
}

export function scheduleDeadlines(services: Services): Record<string, DeadlineHandler> {
  return {
    gameReminder: gameDeadline(services, (writer, { game }) =>
      remindOfGame(writer, game, services.now()),
    ),
    nextNight: gameDeadline(services, (writer, stored) => makeNextNight(services, writer, stored)),
    paymentReminder: gameDeadline(services, (writer, { game }) => remindOfPayments(writer, game)),
  };
}
