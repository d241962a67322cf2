// Apple's sign-in and push services as their documentation describes them. Not checked against Apple.
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { createServer as createHttp2Server } from 'node:http2';
import { jwtVerify } from 'jose';
import { MockService, SigningKeys } from './mock-service.ts';

export const TEAM_ID = 'TEAM123456';
export const BUNDLE_ID = 'com.example.poker';
export const SERVICES_ID = 'com.example.poker.web';
const ISSUER = 'https://appleid.apple.com';

const ownerKey = (id) => ({ id, ...generateKeyPairSync('ec', { namedCurve: 'P-256' }) });
export const SIGN_IN_KEY = ownerKey('SIGNIN1234');
export const PUSH_KEY = ownerKey('PUSH123456');

async function ownerClaims(token, key, options) {
  const checks = { algorithms: ['ES256'], issuer: TEAM_ID, requiredClaims: ['iat'], ...options };
  const verified = await jwtVerify(token, key.publicKey, checks).catch(() => null);
  return verified?.protectedHeader.kid === key.id ? verified.payload : null;
}

export class MockAppleId extends MockService {
  keys = new SigningKeys(0);
  /** Who signs in at the authorization page. */
  visitor = { sub: 'apple.asha', firstName: 'Asha' };
  /** The refresh tokens that have not been revoked. */
  grants = new Map();
  #codes = new Map();

  start() {
    return this.listen(createServer, {
      '/auth/keys': () => this.keys.published(),
      '/auth/authorize': ({ query }) => this.#page(query),
      '/auth/token': (request) => this.#asClient(request, (form) => this.#redeem(form)),
      '/auth/revoke': (request) => this.#asClient(request, (form) => this.#revoke(form)),
    });
  }

  /** What an authorization gives the device. */
  async authorize({ redirect = null, ...given }, signing) {
    const claims = { iss: ISSUER, aud: BUNDLE_ID, sub: this.visitor.sub, ...given };
    const code = randomUUID();
    this.#codes.set(code, { ...claims, redirect });
    return { token: await this.keys.sign(claims, signing), code };
  }

  /** The form that the browser posts back, or null if the request breaks a rule. */
  async answer(query) {
    const isSound =
      query.get('client_id') === SERVICES_ID &&
      query.get('response_type') === 'code id_token' &&
      query.get('response_mode') === 'form_post';
    if (!isSound) return null;
    const { token, code } = await this.authorize({
      aud: SERVICES_ID,
      nonce: query.get('nonce'),
      redirect: query.get('redirect_uri'),
    });
    const user = JSON.stringify({ name: { firstName: this.visitor.firstName, lastName: 'Rao' } });
    const isNameAsked = query.get('scope')?.split(' ').includes('name');
    return { state: query.get('state'), id_token: token, code, ...(isNameAsked && { user }) };
  }

  async #page(query) {
    const answer = await this.answer(query);
    if (!answer) return [400, 'invalid_request'];
    const form = (label, fields) =>
      `<form method=post action="${query.get('redirect_uri')}">${Object.entries(fields)
        .map(([name, value]) => `<input type=hidden name=${name} value='${String(value)}'>`)
        .join('')}<button>${label}</button></form>`;
    const cancelled = { state: answer.state, error: 'user_cancelled_authorize' };
    const page = form('Continue with Apple', answer) + form('Cancel', cancelled);
    return [200, page, { 'content-type': 'text/html' }];
  }

  async #asClient({ method, headers, body }, proceed) {
    const form = new URLSearchParams(body);
    const isForm = headers['content-type']?.startsWith('application/x-www-form-urlencoded');
    if (method !== 'POST' || !isForm) return [400, { error: 'invalid_request' }];
    const secret = await ownerClaims(form.get('client_secret'), SIGN_IN_KEY, {
      audience: ISSUER,
      subject: form.get('client_id'),
    });
    const isInDate = secret?.exp <= Date.now() / 1000 + 15_777_000;
    return isInDate ? proceed(form) : [400, { error: 'invalid_client' }];
  }

  async #redeem(form) {
    const { redirect, ...claims } = this.#codes.get(form.get('code')) ?? {};
    this.#codes.delete(form.get('code'));
    const isSound =
      form.get('grant_type') === 'authorization_code' &&
      form.get('client_id') === claims.aud &&
      form.get('redirect_uri') === redirect;
    if (!isSound) return [400, { error: 'invalid_grant' }];
    const refreshToken = randomUUID();
    this.grants.set(refreshToken, claims.aud);
    return [200, { refresh_token: refreshToken, id_token: await this.keys.sign(claims) }];
  }

  #revoke(form) {
    const isOwn = this.grants.get(form.get('token')) === form.get('client_id');
    if (isOwn && form.get('token_type_hint') === 'refresh_token')
      this.grants.delete(form.get('token'));
    return [200];
  }
}

const MINUTE_SEC = 60;

export class MockApns extends MockService {
  /** Device tokens of this environment: `live` or `dead`. */
  devices = new Map();
  delivered = [];
  #latest = null;

  start() {
    return this.listen(createHttp2Server, { '/3/device/': (request) => this.#push(request) });
  }

  async #push({ method, headers, pathname, body }) {
    const refuse = (status, reason) => [status, { reason }];
    if (method !== 'POST') return refuse(405, 'MethodNotAllowed');
    const jwt = headers.authorization?.replace(/^bearer /, '');
    const claims = await ownerClaims(jwt, PUSH_KEY);
    if (!claims) return refuse(403, 'InvalidProviderToken');
    if (Date.now() / 1000 - claims.iat > 60 * MINUTE_SEC)
      return refuse(403, 'ExpiredProviderToken');
    if (this.#latest && this.#latest.jwt !== jwt && claims.iat - this.#latest.iat < 20 * MINUTE_SEC)
      return refuse(429, 'TooManyProviderTokenUpdates');
    this.#latest = { jwt, iat: claims.iat };

    const token = pathname.split('/').at(-1);
    if (!this.devices.has(token)) return refuse(400, 'BadDeviceToken');
    if (headers['apns-topic'] !== BUNDLE_ID) return refuse(400, 'DeviceTokenNotForTopic');
    if (headers['apns-push-type'] !== 'alert') return refuse(400, 'InvalidPushType');
    if (!['10', '5'].includes(headers['apns-priority'])) return refuse(400, 'BadPriority');
    if (!/^\d+$/.test(headers['apns-expiration'])) return refuse(400, 'BadExpirationDate');
    if (headers['apns-collapse-id']?.length > 64) return refuse(400, 'BadCollapseId');
    if (Buffer.byteLength(body) > 4_096) return refuse(413, 'PayloadTooLarge');
    if (this.devices.get(token) === 'dead') return refuse(410, 'Unregistered');
    this.delivered.push({ token, headers, payload: JSON.parse(body) });
    return [200];
  }
}
