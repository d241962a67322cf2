import type { FastifyInstance } from 'fastify';
import { serveAppleCallback } from './accounts/apple-browser.ts';
import { accountRoutes } from './accounts/routes.ts';
import { Database } from './db/database.ts';
import { deadlineHandlers } from './deadlines/handlers.ts';
import { DeadlineSweeper } from './deadlines/sweeper.ts';
import { gameFollowers } from './games/followers.ts';
import { gameRoutes } from './games/routes.ts';
import { GameStore } from './games/store.ts';
import { homeRoutes } from './home/routes.ts';
import { startHousekeeping } from './housekeeping.ts';
import { createApp } from './http/app.ts';
import { addGuards } from './http/guards.ts';
import type { LogStream } from './http/logs.ts';
import { describeApi } from './http/openapi.ts';
import { addRoutes } from './http/routes.ts';
import { serveWebApp } from './http/web-app.ts';
import { inviteRoutes } from './invites/routes.ts';
import { Hub } from './live/hub.ts';
import { serveSockets, type SocketLimits } from './live/sockets.ts';
import type { Services } from './services.ts';
import type { Settings } from './settings.ts';
import { tableRoutes } from './tables/routes.ts';
import { serveAssociations } from './phone-apps/associations.ts';
import { PushDispatcher } from './push/dispatcher.ts';
import type { PushSender } from './push/push-sender.ts';
import { pushRoutes } from './push/routes.ts';
import { configuredSender } from './push/senders.ts';
import { watchRoutes } from './watch/routes.ts';
import { schedulingRoutes } from './scheduling/routes.ts';
import { guestRoutes } from './guests/routes.ts';
import { privacyRoutes } from './privacy/routes.ts';
import { statsRoutes } from './stats/routes.ts';
import { importRoutes } from './imports/routes.ts';
import { grantFreshTurns } from './dealer/deadline.ts';
import { dealerRoutes } from './dealer/routes.ts';
import { publicTableRoutes } from './public-tables/routes.ts';

export interface ServerOptions {
  readonly webDir?: string;
  readonly logStream?: LogStream;
  readonly socketLimits?: SocketLimits;
  readonly now?: () => number;
  readonly linkOrigin?: () => string | null;
  readonly pushSender?: PushSender;
}

export interface Server {
  readonly app: FastifyInstance;
  readonly services: Services;
  readonly hub: Hub;
  readonly deadlines: DeadlineSweeper;
  readonly pushes: PushDispatcher;
}

export async function buildServer(
  settings: Settings,
  options: ServerOptions = {},
): Promise<Server> {
  const app = createApp(settings, options.logStream);
  const logError = (error: unknown): void => app.log.error({ err: error });
  const database = await Database.open(settings, logError);
  const now = options.now ?? Date.now;
  const services: Services = {
    settings,
    database,
    games: new GameStore(gameFollowers(now), logError),
    now,
    logError,
    linkOrigin: options.linkOrigin ?? (() => settings.publicOrigin),
  };
  database.announcements.on('gap', () => services.games.forgetAll());
  const hub = new Hub(services, logError);
  await grantFreshTurns(services);
  const deadlines = new DeadlineSweeper(services, deadlineHandlers(services), logError, () =>
    grantFreshTurns(services),
  );
  const pushSender = options.pushSender ?? configuredSender(settings.phoneApps);
  const pushes = new PushDispatcher(database, pushSender, logError);
  const stopHousekeeping = startHousekeeping(services, logError);
  app.addHook('onClose', async () => {
    await stopHousekeeping();
    await deadlines.stop();
    await pushes.stop();
    await hub.idle();
    await database.close();
  });

  await addGuards(app, settings);
  await describeApi(app);
  await serveSockets(app, services, hub, options.socketLimits);
  addRoutes(app, services, {
    ...accountRoutes(services),
    ...homeRoutes(services),
    ...tableRoutes(services),
    ...inviteRoutes(services),
    ...gameRoutes(services),
    ...pushRoutes(services),
    ...watchRoutes(services),
    ...schedulingRoutes(services),
    ...guestRoutes(services),
    ...privacyRoutes(services),
    ...statsRoutes(services),
    ...importRoutes(services),
    ...dealerRoutes(services),
    ...publicTableRoutes(services),
    async 'GET /healthz'() {
      // As a write, so that it meets the faults that a write would.
      await database.write(({ sql }) => sql.selectFrom('users').select('id').limit(1).execute());
      return { ok: true };
    },
  });
  await serveAppleCallback(app, services);
  serveAssociations(app, settings.phoneApps);
  await serveWebApp(app, options.webDir ?? null);
  return { app, services, hub, deadlines, pushes };
}
