import { type pushApi, type PushKind, type PushSwitches, pushSwitches } from '@homepoker/protocol';
import type { Sql } from '../db/database.ts';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';

const KINDS: readonly PushKind[] = pushSwitches.keyof().options;

async function readPushSwitches(sql: Sql, userId: string): Promise<PushSwitches> {
  const muted = await sql
    .selectFrom('mutedPushKinds')
    .select('kind')
    .where('userId', '=', userId)
    .execute();
  const isOn = (kind: PushKind): boolean => !muted.some((row) => row.kind === kind);
  return pushSwitches.parse(Object.fromEntries(KINDS.map((kind) => [kind, isOn(kind)])));
}

async function setSwitch(sql: Sql, userId: string, kind: PushKind, isOn: boolean): Promise<void> {
  const query = isOn
    ? sql.deleteFrom('mutedPushKinds').where('userId', '=', userId).where('kind', '=', kind)
    : sql
        .insertInto('mutedPushKinds')
        .values({ userId, kind })
        .onConflict((conflict) => conflict.doNothing());
  await query.execute();
}

async function dropPhone(sql: Sql, sessionHash: string): Promise<void> {
  await sql.deleteFrom('phones').where('sessionHash', '=', sessionHash).execute();
}

export function pushRoutes({ database, settings }: Services): Handlers<keyof typeof pushApi> {
  return {
    'PUT /api/phone': ({ tokenHash: sessionHash, body }) =>
      database.write(async ({ sql }) => {
        const { channel, token } = body;
        const phone = {
          sessionHash,
          channel,
          token,
          ringsFor: JSON.stringify(body.ringsFor ?? []),
        };
        await dropPhone(sql, sessionHash);
        // A phone that someone else signed in on stops getting the last user's pushes.
        await sql
          .insertInto('phones')
          .values(phone)
          .onConflict((conflict) => conflict.column('token').doUpdateSet(phone))
          .execute();
        return { canPush: settings.phoneApps[channel === 'fcm' ? 'fcm' : 'apns'] !== undefined };
      }),

    async 'DELETE /api/phone'({ tokenHash }) {
      await database.write(({ sql }) => dropPhone(sql, tokenHash));
      return {};
    },

    'GET /api/notifications': async ({ userId }) => ({
      ...(await database.read((sql) => readPushSwitches(sql, userId))),
      canPush: Boolean(settings.phoneApps.apns ?? settings.phoneApps.fcm),
    }),

    'PATCH /api/notifications': ({ userId, body }) =>
      database.write(async ({ sql }) => {
        for (const kind of KINDS) {
          const isOn = body[kind];
          if (isOn !== undefined) await setSwitch(sql, userId, kind, isOn);
        }
        return readPushSwitches(sql, userId);
      }),
  };
}
