import type { Amount } from '@homepoker/core';
import { z } from 'zod';
import type { Contracts } from './contract.ts';
import { id, instant, nothing } from './fields.ts';

/** What a notification carries to the app. The server words it when it is sent. */
export type PushMessage = { readonly gameId: string } & (
  | {
      readonly type: 'blindsUp';
      readonly level: number;
      readonly small: number;
      readonly big: number;
    }
  | { readonly type: 'invitation' | 'gameChanged' | 'gameCancelled' | 'gameReminder' | 'seatFreed' }
  | {
      readonly type: 'paymentReminder' | 'nudge';
      /** A user or a guest. The queue holds no name, so a deleted one leaves none behind. */
      readonly payeeId: string;
      readonly amount: Amount;
      readonly currency: string;
    }
  | { readonly type: 'yourTurn' }
);

export const pushSwitches = z.object({
  blinds: z.boolean(),
  turns: z.boolean(),
  invitations: z.boolean(),
  changes: z.boolean(),
  payments: z.boolean(),
});
export type PushSwitches = z.infer<typeof pushSwitches>;

/** Each has a switch in Settings, and a channel on Android. */
export type PushKind = keyof PushSwitches;

export const phone = z.discriminatedUnion('channel', [
  z.object({
    channel: z.enum(['apns', 'apnsSandbox']),
    token: z.string().regex(/^[0-9a-f]{64,400}$/i, 'Expected an APNs device token in hexadecimal'),
  }),
  z.object({
    channel: z.literal('fcm'),
    token: z.string().regex(/^[!-~]{1,2000}$/, 'Expected an FCM registration token'),
  }),
]);
export type Phone = z.infer<typeof phone>;

const ownAlerts = z
  .array(z.object({ gameId: id, level: z.int(), at: instant }))
  .max(64)
  .describe('The blinds alerts that the phone has scheduled itself. They are not pushed as well.');
export type OwnAlerts = z.infer<typeof ownAlerts>;

export const pushApi = {
  'PUT /api/phone': {
    summary: "Register or refresh this sign-in's push token",
    body: phone.and(z.object({ ringsFor: ownAlerts.optional() })),
    reply: z.object({ canPush: z.boolean().describe('False if this channel is not set up') }),
  },
  'DELETE /api/phone': { summary: "Drop this sign-in's push token", reply: nothing },
  'GET /api/notifications': {
    summary: 'Read the notification switches',
    reply: pushSwitches.extend({
      canPush: z.boolean().describe('False if neither APNs nor FCM is set up'),
    }),
  },
  'PATCH /api/notifications': {
    summary: 'Turn kinds of notification on or off',
    body: pushSwitches.partial(),
    reply: pushSwitches,
  },
} as const satisfies Contracts;
