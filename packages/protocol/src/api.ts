import { z } from 'zod';
import {
  accountKey,
  ageConfirmation,
  deviceLink,
  login,
  profile,
  signedIn,
  signInOptions,
  user,
} from './accounts.ts';
import { commandBatch, commandReply } from './commands.ts';
import { id, nothing } from './fields.ts';
import { gameLine, gameUpdate } from './game-view.ts';
import { home } from './home.ts';
import { invitation, inviteCode, table, tableName } from './tables.ts';

export interface RouteContract {
  readonly summary: string;
  readonly params?: z.ZodObject;
  readonly query?: z.ZodObject;
  readonly body?: z.ZodType;
  readonly reply: z.ZodType;
}

const tableParams = z.object({ tableId: id });
const gameParams = z.object({ gameId: id });

/** Every HTTP route. Those under /api need `Authorization: Bearer <session>`. */
export const API = {
  'GET /healthz': {
    summary: 'Check the server and its database',
    reply: z.object({ ok: z.literal(true) }),
  },

  'GET /auth/options': { summary: 'List the ways to sign in', reply: signInOptions },
  'POST /auth/login': { summary: 'Sign in', body: login, reply: signedIn },
  'POST /auth/key-accounts': {
    summary: 'Make an account that signs in with a key',
    body: ageConfirmation,
    reply: signedIn.extend(accountKey.shape),
  },
  'DELETE /api/session': { summary: 'Sign out', reply: nothing },
  'PUT /api/profile': { summary: 'Set the display name and currency', body: profile, reply: user },
  'POST /api/account-key': {
    summary: 'Make a new account key, voiding the old',
    reply: accountKey,
  },
  'POST /api/device-links': {
    summary: 'Make a code that signs in one more device',
    reply: deviceLink,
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
  },
  'POST /api/invites/:code': { summary: 'Accept an invite', params: inviteCode, reply: invitation },

  'POST /api/commands': {
    summary: 'Apply commands to games, in order',
    body: commandBatch,
    reply: commandReply,
  },
  'GET /api/games/:gameId': { summary: 'Read a whole game', params: gameParams, reply: gameUpdate },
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
} as const satisfies Record<string, RouteContract>;

export type Route = keyof typeof API;

type Part = 'params' | 'query' | 'body';

export type RouteInput<R extends Route> = {
  readonly [P in Part & keyof (typeof API)[R]]: z.output<(typeof API)[R][P]>;
};

export type RouteReply<R extends Route> = z.output<(typeof API)[R]['reply']>;
