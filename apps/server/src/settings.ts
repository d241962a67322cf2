import { existsSync, statSync } from 'node:fs';
import { homedir } from 'node:os';
import { resolve } from 'node:path';
import { describeIssues } from '@homepoker/protocol';
import envPaths from 'env-paths';
import { z } from 'zod';
import { type PhoneAppSettings, phoneAppSettings } from './phone-apps/settings.ts';

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|::1)$/;

const proxy = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((range) => !range.endsWith('/0'));

function isFolderOrMissing(path: string): boolean {
  return !existsSync(path) || statSync(path).isDirectory();
}

/** PostgreSQL allows a user with no host, for a local socket. */
function isPostgresUrl(url: string): boolean {
  return /^postgres(ql)?:\/\//.test(url) && URL.canParse(url.replace('@/', '@localhost/'));
}

const environment = z
  .object({
    PORT: z.coerce.number('Expected a port number').int().min(0).max(65_535).default(8080),
    HOST: z
      .union([z.hostname(), z.ipv6()], 'Expected an address or a host name')
      .default('127.0.0.1'),
    DATA_DIR: z
      .string()
      .refine(isFolderOrMissing, 'Expected a folder, and this is a file')
      .default(envPaths('homepoker', { suffix: '' }).data),
    DATABASE_URL: z
      .string()
      .refine(
        isPostgresUrl,
        'Expected a postgres:// URL, with any / ? or # in its password percent-encoded',
      )
      .optional(),
    PUBLIC_URL: z
      .string()
      .regex(/^https?:\/\/[^/?#@\s]+\/?$/, 'Expected an address such as https://poker.example.com')
      .pipe(z.url())
      .optional(),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(',').map((item) => item.trim()))
      .refine(
        (items) => items.every((item) => proxy.safeParse(item).success),
        "Expected your proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/8",
      )
      .optional(),
    LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'Expected error, warn or info').default('warn'),
    AUTH_TEST: z.enum(['0', '1'], 'Expected 1 or 0').default('0'),
  })
  .refine((env) => env.AUTH_TEST === '0' || (LOOPBACK.test(env.HOST) && !env.PUBLIC_URL), {
    path: ['AUTH_TEST'],
    error: 'It lets anyone sign in as anyone, so it needs a loopback HOST and no PUBLIC_URL',
  });

export interface Settings {
  readonly port: number;
  readonly host: string;
  readonly dataDir: string;
  readonly databaseUrl: string | null;
  readonly publicOrigin: string | null;
  /** Only these may say whom a request is from. */
  readonly trustedProxies: string[] | null;
  readonly logLevel: 'error' | 'warn' | 'info';
  readonly authTest: boolean;
  readonly phoneApps: PhoneAppSettings;
}

/** A fault that the operator can mend. It is printed without a stack. */
export class StartupError extends Error {}

/** An env file keeps stray spaces and Windows line ends, and no shell expands its `~`. */
function tidy(value = ''): string | undefined {
  return value.trim().replace(/^~(?=$|[/\\])/, () => homedir()) || undefined;
}

function read<Value>(schema: z.ZodType<Value>, env: NodeJS.ProcessEnv): Value {
  const parsed = schema.safeParse(
    Object.fromEntries(Object.entries(env).map(([name, value]) => [name, tidy(value)])),
  );
  if (!parsed.success) throw new StartupError(`Bad setting. ${describeIssues(parsed.error)}.`);
  return parsed.data;
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const { PORT, HOST, DATA_DIR, DATABASE_URL, PUBLIC_URL, TRUST_PROXY, LOG_LEVEL, AUTH_TEST } =
    read(environment, env);
  return {
    port: PORT,
    host: HOST,
    dataDir: resolve(DATA_DIR),
    databaseUrl: DATABASE_URL ?? null,
    publicOrigin: PUBLIC_URL ? new URL(PUBLIC_URL).origin : null,
    trustedProxies: TRUST_PROXY ?? null,
    logLevel: LOG_LEVEL,
    authTest: AUTH_TEST === '1',
    phoneApps: read(phoneAppSettings, env),
  };
}
