import { SignJWT } from 'jose';
import { z } from 'zod';
import { type Endpoints, type PhoneAppSettings, TIME_OUT_MS } from '../phone-apps/settings.ts';
import type { Push, PushSender } from './push-sender.ts';
import { RenewedToken } from './renewed-token.ts';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const RENEW_EARLY_MS = 5 * 60_000;

type FcmSettings = NonNullable<PhoneAppSettings['fcm']>;

const grant = z.object({ access_token: z.string(), expires_in: z.number() });

const failure = z.object({
  error: z.object({
    status: z.string().optional(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

/** Data only, under the names that expo-notifications reads. Every value must be a string. */
function messageOf({ phone, title, body, message, kind, tag, expiresAt }: Push): object {
  const lifeSec = Math.max(0, Math.ceil((expiresAt - Date.now()) / 1000));
  return {
    token: phone.token,
    android: { priority: 'high', ttl: `${lifeSec}s` },
    data: { title, message: body, body: JSON.stringify(message), channelId: kind, tag },
  };
}

async function requestAccess(
  { email, key }: FcmSettings,
  { googleToken }: Endpoints,
): Promise<{ token: string; lifeMs: number }> {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(email)
    .setAudience(googleToken)
    .setIssuedAt()
    .setExpirationTime('30 minutes')
    .sign(key);
  const response = await fetch(googleToken, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(TIME_OUT_MS),
  });
  if (!response.ok) {
    const reason = (await response.text()).slice(0, 200);
    throw new Error(`Google answered ${response.status} to the FCM key: ${reason}`);
  }
  const { access_token: token, expires_in: lifeSec } = grant.parse(await response.json());
  return { token, lifeMs: lifeSec * 1000 - RENEW_EARLY_MS };
}

export function fcmSender(settings: FcmSettings, endpoints: Endpoints): PushSender {
  const access = new RenewedToken(() => requestAccess(settings, endpoints));
  const url = `${endpoints.fcm}/v1/projects/${settings.projectId}/messages:send`;
  return {
    async send(push) {
      const authorization = `Bearer ${await access.get()}`;
      const response = await fetch(url, {
        method: 'POST',
        headers: { authorization, 'content-type': 'application/json' },
        body: JSON.stringify({ message: messageOf(push) }),
        signal: AbortSignal.timeout(TIME_OUT_MS),
      });
      const answer: unknown = await response.json().catch(() => null);
      if (response.ok) return 'sent';
      if (response.status === 401) access.forget();
      const error = failure.safeParse(answer).data?.error;
      const reason = error?.details.find(({ errorCode }) => errorCode)?.errorCode ?? error?.status;
      // A wrong project id is a 404 too, and must not cost every phone its token.
      if (reason === 'UNREGISTERED') return 'gone';
      throw new Error(`FCM answered ${response.status} ${reason ?? ''}`);
    },
  };
}
