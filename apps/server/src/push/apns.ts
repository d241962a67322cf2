import { type ClientHttp2Session, connect } from 'node:http2';
import { text } from 'node:stream/consumers';
import { signForApple } from '../phone-apps/apple-jwt.ts';
import { type PhoneAppSettings, TIME_OUT_MS } from '../phone-apps/settings.ts';
import type { Push, PushSender } from './push-sender.ts';
import { RenewedToken } from './renewed-token.ts';

/** Apple refuses a token renewed within 20 minutes, or older than 60. */
const TOKEN_LIFE_MS = 40 * 60_000;
/** Routers forget a quiet connection without saying so, which would cost the next push. */
const IDLE_MS = 5 * 60_000;

type ApnsSettings = NonNullable<PhoneAppSettings['apns']>;

function payloadOf({ title, body, message, isUrgent }: Push): string {
  return JSON.stringify({
    aps: {
      alert: { title, body },
      sound: 'default',
      ...(isUrgent && { 'interruption-level': 'time-sensitive' }),
    },
    // expo-notifications takes a notification's data from here and nowhere else.
    body: message,
  });
}

export class ApnsSender implements PushSender {
  readonly #bundleId: string;
  readonly #url: string;
  readonly #token: RenewedToken;
  #session: ClientHttp2Session | null = null;

  constructor(settings: ApnsSettings, url: string) {
    this.#bundleId = settings.bundleId;
    this.#url = url;
    this.#token = new RenewedToken(async () => ({
      token: await signForApple(settings),
      lifeMs: TOKEN_LIFE_MS,
    }));
  }

  async send(push: Push): Promise<'sent' | 'gone'> {
    const { status, body } = await this.#post(push, await this.#token.get());
    if (status === 200) return 'sent';
    if (status === 410) return 'gone';
    if (body.includes('ExpiredProviderToken')) this.#token.forget();
    // BadDeviceToken can mean a wrong setting here, so the phone's token is kept.
    throw new Error(`APNs answered ${status} ${body.slice(0, 200)}`);
  }

  close(): void {
    this.#session?.destroy();
  }

  #connect(): ClientHttp2Session {
    if (this.#session && !this.#session.closed && !this.#session.destroyed) return this.#session;
    const session = connect(this.#url);
    // Each request in flight is given the same error.
    session.on('error', () => undefined);
    session.setTimeout(IDLE_MS, () => session.close());
    return (this.#session = session);
  }

  async #post(push: Push, token: string): Promise<{ status: number; body: string }> {
    const session = this.#connect();
    const signal = AbortSignal.timeout(TIME_OUT_MS);
    const headers = {
      ':method': 'POST',
      ':path': `/3/device/${push.phone.token}`,
      authorization: `bearer ${token}`,
      'apns-topic': this.#bundleId,
      'apns-push-type': 'alert',
      'apns-priority': '10',
      'apns-collapse-id': push.tag,
      'apns-expiration': String(Math.floor(push.expiresAt / 1000)),
    };
    const stream = session.request(headers, { signal }).end(payloadOf(push));
    let status: number | undefined;
    stream.once('response', (answer) => (status = answer[':status']));
    try {
      const body = await text(stream);
      if (status === undefined) throw new Error('The connection closed');
      return { status, body };
    } catch (cause) {
      // The connection may be dead, so the next push gets a new one.
      session.close();
      throw new Error('APNs did not answer', { cause });
    }
  }
}
