// Google's sign-in and push services as their documentation describes them. Not checked against Google.
import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { jwtVerify } from 'jose';
import { MockService, rsaKey, SigningKeys } from './mock-service.ts';

export const WEB_CLIENT_ID = '1-web.apps.googleusercontent.com';
export const IOS_CLIENT_ID = '1-ios.apps.googleusercontent.com';

export const serviceAccount = () => ({
  project_id: 'poker-1',
  client_email: 'push@poker-1.iam.gserviceaccount.com',
  private_key: rsaKey(2).privateKey.export({ type: 'pkcs8', format: 'pem' }),
});

/** The two calls of Google's web library. Like the real one, it draws its button in a frame. */
const webLibrary = (url) => `{
  let config;
  const initialize = (given) => (config = given);
  function renderButton(parent) {
    const frame = Object.assign(document.createElement('iframe'), { title: 'Google', height: 44 });
    frame.src = '${url}/gsi/button?' + new URLSearchParams({ aud: config.client_id, nonce: config.nonce });
    parent.replaceChildren(frame);
  }
  addEventListener('message', ({ data }) => data.credential && config.callback(data));
  window.google = { accounts: { id: { initialize, renderButton } } };
}`;

export class MockGoogleId extends MockService {
  keys = new SigningKeys(1);
  visitor = { sub: '1001', name: 'Ben Okafor', given_name: 'Ben' };

  start() {
    return this.listen(createServer, {
      '/certs': () => this.keys.published(),
      '/gsi/client': () => [200, webLibrary(this.url), { 'content-type': 'text/javascript' }],
      '/gsi/button': async ({ query }) => {
        const { token } = await this.authorize(Object.fromEntries(query));
        const onClick = `parent.postMessage({ credential: '${token}' }, '*')`;
        const page = `<button onclick="${onClick}">Continue with Google</button>`;
        return [200, page, { 'content-type': 'text/html' }];
      },
    });
  }

  async authorize(given, signing) {
    const claims = { iss: 'https://accounts.google.com', aud: WEB_CLIENT_ID, ...this.visitor };
    return { token: await this.keys.sign({ ...claims, ...given }, signing) };
  }
}

export function fcmError(code, status, errorCode) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return [code, { error: { code, status, ...(errorCode && { details }) } }];
}

export class MockFcm extends MockService {
  /** Registration tokens: `live` or `dead`. */
  devices = new Map();
  delivered = [];
  /** Access tokens, and when each expires. */
  access = new Map();

  start() {
    return this.listen(createServer, {
      '/token': ({ body }) => this.#grant(new URLSearchParams(body)),
      '/v1/projects/poker-1/messages:send': (request) => this.#send(request),
    });
  }

  async #grant(form) {
    const { payload } = await jwtVerify(form.get('assertion'), rsaKey(2).publicKey, {
      algorithms: ['RS256'],
      issuer: serviceAccount().client_email,
      audience: `${this.url}/token`,
    }).catch(() => ({}));
    const isSound =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      payload?.scope === 'https://www.googleapis.com/auth/firebase.messaging' &&
      payload.exp - payload.iat <= 3_600;
    if (!isSound) return [400, { error: 'invalid_grant' }];
    const token = randomUUID();
    this.access.set(`Bearer ${token}`, Date.now() + 3_599_000);
    return [200, { access_token: token, expires_in: 3_599, token_type: 'Bearer' }];
  }

  #send({ headers, body }) {
    if (!(this.access.get(headers.authorization) > Date.now()))
      return fcmError(401, 'UNAUTHENTICATED');
    const { message } = JSON.parse(body);
    const isSound =
      this.devices.has(message.token) &&
      /^\d+s$/.test(message.android.ttl) &&
      Buffer.byteLength(JSON.stringify(message.data)) <= 4_096 &&
      Object.entries(message.data).every(
        ([key, value]) => typeof value === 'string' && !/^(from$|gcm|google)/.test(key),
      );
    if (!isSound) return fcmError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT');
    if (this.devices.get(message.token) === 'dead')
      return fcmError(404, 'NOT_FOUND', 'UNREGISTERED');
    this.delivered.push(message);
    return [200, { name: 'projects/poker-1/messages/1' }];
  }
}
