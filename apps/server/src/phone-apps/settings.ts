// The owner's registrations with Apple and Google. Each part is off until its settings are given.
import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const standIn = z.url({ hostname: /^(127\.0\.0\.1|localhost)$/, error: 'Expected a loopback URL' });

const endpoints = z.object({
  apple: standIn,
  googleKeys: standIn,
  googleWeb: standIn,
  googleToken: standIn,
  fcm: standIn,
  apns: standIn,
  apnsSandbox: standIn,
});
export type Endpoints = z.infer<typeof endpoints>;

const LIVE_ENDPOINTS: Endpoints = {
  apple: 'https://appleid.apple.com',
  googleKeys: 'https://www.googleapis.com/oauth2/v3/certs',
  googleWeb: 'https://accounts.google.com/gsi/',
  googleToken: 'https://oauth2.googleapis.com/token',
  fcm: 'https://fcm.googleapis.com',
  apns: 'https://api.push.apple.com',
  apnsSandbox: 'https://api.sandbox.push.apple.com',
};

/** How long any of them is waited for. Two in a row must fit in the app's own wait. */
export const TIME_OUT_MS = 5_000;

/** The message never repeats the cause, which could quote a key. */
function parsed<Value>(
  expected: string,
  parse: (text: string) => Value,
): z.ZodType<Value | undefined> {
  const read = z.string().transform((text, context) => {
    try {
      return parse(text);
    } catch (error) {
      const { syscall, code } = error as NodeJS.ErrnoException;
      context.addIssue(syscall ? `The file cannot be read (${code})` : `Expected ${expected}`);
      return z.NEVER;
    }
  });
  return read.optional();
}

const appleKeyFile = parsed('the path of a .p8 key from Apple', (path) => {
  const key = createPrivateKey(readFileSync(path));
  z.literal('prime256v1').parse(key.asymmetricKeyDetails?.namedCurve);
  return key;
});

const fcmKeyFile = parsed("the path of a Firebase service account's JSON key", (path) => {
  const account = z
    .object({ project_id: z.string(), client_email: z.string(), private_key: z.string() })
    .parse(JSON.parse(readFileSync(path, 'utf8')));
  const key = createPrivateKey(account.private_key);
  return { projectId: account.project_id, email: account.client_email, key };
});

const matching = (pattern: RegExp, expected: string): z.ZodOptional<z.ZodString> =>
  z.string().regex(pattern, `Expected ${expected}`).optional();
const appleId = matching(/^[A-Z0-9]{10}$/, '10 capital letters and digits');
const appId = matching(/^[\w-]+(\.[\w-]+)+$/, 'an id such as com.example.poker');
const googleId = matching(/^[\w-]+\.apps\.googleusercontent\.com$/, 'an OAuth client id');

const variables = z.object({
  PUBLIC_URL: z.string().optional(),
  KEY_ACCOUNTS: z.enum(['0', '1'], 'Expected 1 or 0').optional(),
  APPLE_TEAM_ID: appleId,
  IOS_BUNDLE_ID: appId,
  APPLE_SERVICES_ID: appId,
  APPLE_KEY_ID: appleId,
  APPLE_KEY_FILE: appleKeyFile,
  APNS_KEY_ID: appleId,
  APNS_KEY_FILE: appleKeyFile,
  GOOGLE_WEB_CLIENT_ID: googleId,
  GOOGLE_IOS_CLIENT_ID: googleId,
  FCM_KEY_FILE: fcmKeyFile,
  ANDROID_PACKAGE: appId,
  ANDROID_CERT_SHA256: parsed('SHA-256 fingerprints such as AB:CD:…, with commas between', (list) =>
    z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/)).parse(
      list
        .toUpperCase()
        .trim()
        .split(/[\s,]+/),
    ),
  ),
  TEST_ENDPOINTS: parsed('JSON that gives every service a loopback URL', (text) =>
    endpoints.parse(JSON.parse(text)),
  ),
});
type Variables = z.infer<typeof variables>;

const NEEDS: Partial<Record<keyof Variables, (keyof Variables)[]>> = {
  IOS_BUNDLE_ID: ['APPLE_TEAM_ID'],
  APPLE_KEY_ID: ['APPLE_KEY_FILE', 'APPLE_TEAM_ID'],
  APPLE_KEY_FILE: ['APPLE_KEY_ID'],
  APPLE_SERVICES_ID: ['APPLE_KEY_ID', 'PUBLIC_URL'],
  APNS_KEY_ID: ['APNS_KEY_FILE', 'IOS_BUNDLE_ID'],
  APNS_KEY_FILE: ['APNS_KEY_ID'],
  GOOGLE_IOS_CLIENT_ID: ['GOOGLE_WEB_CLIENT_ID'],
  ANDROID_PACKAGE: ['ANDROID_CERT_SHA256'],
  ANDROID_CERT_SHA256: ['ANDROID_PACKAGE'],
};

function checkTogether(env: Variables, context: z.RefinementCtx): void {
  const fault = (name: string, message: string): void =>
    context.addIssue({ code: 'custom', path: [name], message });
  for (const [name, needs] of Object.entries(NEEDS)) {
    const missing = needs.filter((need) => env[need] === undefined);
    if (env[name as keyof Variables] && missing.length > 0) {
      fault(name, `It also needs ${missing.join(' and ')}`);
    }
  }
  if (env.APPLE_KEY_ID && !env.IOS_BUNDLE_ID && !env.APPLE_SERVICES_ID) {
    fault('APPLE_KEY_ID', 'It also needs IOS_BUNDLE_ID or APPLE_SERVICES_ID');
  }
  if (env.APPLE_SERVICES_ID && env.PUBLIC_URL?.startsWith('http:') && !env.TEST_ENDPOINTS) {
    fault('APPLE_SERVICES_ID', 'Apple answers only to a PUBLIC_URL that uses HTTPS');
  }
}

export interface AppleKey {
  readonly teamId: string;
  readonly keyId: string;
  readonly key: KeyObject;
}

export interface AppleSignInSettings extends AppleKey {
  /** The client id of the iOS app. */
  readonly bundleId: string | undefined;
  /** The client id of browsers, and so of Android. */
  readonly servicesId: string | undefined;
}

export interface PhoneAppSettings {
  readonly endpoints: Endpoints;
  readonly newKeyAccounts: boolean;
  readonly apple?: AppleSignInSettings;
  readonly google?: { readonly webClientId: string; readonly iosClientId: string | undefined };
  readonly apns?: AppleKey & { readonly bundleId: string };
  readonly fcm?: { readonly projectId: string; readonly email: string; readonly key: KeyObject };
  readonly iosAppId?: string;
  readonly android?: { readonly packageName: string; readonly fingerprints: readonly string[] };
}

function gather(env: Variables): PhoneAppSettings {
  const { APPLE_TEAM_ID: teamId, IOS_BUNDLE_ID: bundleId, APPLE_SERVICES_ID: servicesId } = env;
  const { GOOGLE_WEB_CLIENT_ID: webClientId, GOOGLE_IOS_CLIENT_ID: iosClientId } = env;
  const { ANDROID_PACKAGE: packageName, ANDROID_CERT_SHA256: fingerprints } = env;
  const appleKey = (keyId?: string, key?: KeyObject): AppleKey | undefined =>
    teamId && keyId && key ? { teamId, keyId, key } : undefined;
  const signInKey = appleKey(env.APPLE_KEY_ID, env.APPLE_KEY_FILE);
  const pushKey = appleKey(env.APNS_KEY_ID, env.APNS_KEY_FILE);
  return {
    endpoints: env.TEST_ENDPOINTS ?? LIVE_ENDPOINTS,
    newKeyAccounts: env.KEY_ACCOUNTS ? env.KEY_ACCOUNTS === '1' : !signInKey && !webClientId,
    apple: signInKey && { ...signInKey, bundleId, servicesId },
    google: webClientId ? { webClientId, iosClientId } : undefined,
    apns: pushKey && bundleId ? { ...pushKey, bundleId } : undefined,
    fcm: env.FCM_KEY_FILE,
    iosAppId: bundleId && `${teamId}.${bundleId}`,
    android: packageName && fingerprints ? { packageName, fingerprints } : undefined,
  };
}

export const phoneAppSettings: z.ZodType<PhoneAppSettings> = variables
  .superRefine(checkTogether)
  .transform(gather);
