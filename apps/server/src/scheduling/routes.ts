import { NO_SUCH_GAME } from '@homepoker/core';
import type { schedulingApi } from '@homepoker/protocol';
import { readVisibleGame } from '../games/access.ts';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';
import { calendarFile } from './calendar.ts';
import { nudge, readNudges } from './payment-reminders.ts';
import { listTimeZones } from './time-zones.ts';

export function schedulingRoutes(services: Services): Handlers<keyof typeof schedulingApi> {
  const { database, games, linkOrigin, now } = services;
  return {
    'GET /api/time-zones': () => Promise.resolve(listTimeZones()),

    async 'GET /api/games/:gameId/calendar'({ userId, params }) {
      const stored = await database.read((sql) =>
        readVisibleGame(games, sql, params.gameId, userId),
      );
      return stored ? calendarFile(stored, linkOrigin(), now()) : NO_SUCH_GAME;
    },

    'GET /api/nudges': ({ userId }) => database.read((sql) => readNudges(sql, userId, now())),

    async 'POST /api/nudges'({ userId, body }) {
      const people = { payeeId: userId, payerId: body.userId };
      return (await database.write((writer) => nudge(writer, people, now()))) ?? {};
    },
  };
}
