import { z } from 'zod';
import { accountApi } from './accounts.ts';
import { settlement } from './actions.ts';
import type { Contracts } from './contract.ts';
import { commandBatch, commandReply } from './commands.ts';
import { amount, gameParams, id, nothing, tableParams } from './fields.ts';
import { gameLine, gameUpdate } from './game-view.ts';
import { home } from './home.ts';
import { CODE_GUESSES } from './rate-limits.ts';
import { invitation, inviteCode, table, tableName } from './tables.ts';
import { pushApi } from './push.ts';
import { watchApi } from './watch.ts';
import { schedulingApi } from './scheduling.ts';
import { guestApi } from './guests.ts';
import { privacyApi } from './privacy.ts';
import { statsApi } from './stats.ts';
import { importApi } from './imports.ts';
import { dealerApi } from './dealer.ts';

/** Every HTTP route. Those under /api need `Authorization: Bearer <session>`. */
export const API = {
  ...accountApi,
  ...pushApi,
  ...watchApi,
  ...schedulingApi,
  ...guestApi,
  ...privacyApi,
  ...statsApi,
  ...importApi,
  ...dealerApi,

  'GET /healthz': {
    summary: 'Check the server and its database',
    reply: z.object({ ok: z.literal(true) }),
  },

  'GET /api/home': { summary: 'Read tables, current games and open payments', reply: home },

  'POST /api/tables': { summary: 'Create a table', body: tableName, reply: table },
  'PATCH /api/tables/:tableId': {
    summary: 'Rename a table',
    params: tableParams,
    body: tableName,
    reply: nothing,
  },
  'GET /api/tables/:tableId/games': {
    summary: "List a table's latest closed games",
    params: tableParams,
    reply: z.object({ games: z.array(gameLine) }),
  },
  'POST /api/tables/:tableId/invite': {
    summary: "Replace a table's invite link",
    params: tableParams,
    reply: inviteCode,
  },
  'PUT /api/tables/:tableId/host': {
    summary: 'Hand a table to another member',
    params: tableParams,
    body: z.object({ userId: id }),
    reply: nothing,
  },
  'DELETE /api/tables/:tableId/members/:userId': {
    summary: 'Leave a table, or remove a member and replace the invite link',
    params: tableParams.extend({ userId: id }),
    reply: nothing,
  },

  'GET /api/invites/:code': {
    summary: 'See what an invite is for',
    params: inviteCode,
    reply: invitation,
    rateLimit: CODE_GUESSES,
  },
  'POST /api/invites/:code': {
    summary: 'Accept an invite',
    params: inviteCode,
    reply: invitation,
    rateLimit: CODE_GUESSES,
  },

  'POST /api/commands': {
    summary: 'Apply commands to games, in order',
    body: commandBatch,
    reply: commandReply,
  },
  'GET /api/games/:gameId': { summary: 'Read a whole game', params: gameParams, reply: gameUpdate },
  'GET /api/games/:gameId/settlement': {
    summary: 'Work out the results and who pays whom, as `endGame` must name them',
    params: gameParams,
    reply: settlement.extend({
      onTable: amount.describe('Money in less money out. No payment is proposed until it is 0'),
    }),
  },
  'PUT /api/games/:gameId/host': {
    summary: 'Hand a game to another member',
    params: gameParams,
    body: z.object({ userId: id }),
    reply: nothing,
  },
  'GET /api/games/:gameId/invite': {
    summary: "Read a one-off game's invite link",
    params: gameParams,
    reply: inviteCode,
  },
  'POST /api/games/:gameId/invite': {
    summary: "Replace a one-off game's invite link",
    params: gameParams,
    reply: inviteCode,
  },
} as const satisfies Contracts;

export type Route = keyof typeof API;

type Part = 'params' | 'query' | 'body';

export type RouteInput<R extends Route> = {
  readonly [P in Part & keyof (typeof API)[R]]: z.output<(typeof API)[R][P]>;
};

export type RouteReply<R extends Route> = z.output<(typeof API)[R]['reply']>;
