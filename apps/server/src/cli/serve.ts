import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { renderUnicodeCompact } from 'uqr';
import { lockDataFolder } from '../db/folder-lock.ts';
import { drain } from '../http/shutdown.ts';
import { buildServer } from '../server.ts';
import { readSettings, type Settings, StartupError } from '../settings.ts';
import { explainAs } from './explain.ts';

const WEB_DIR = fileURLToPath(new URL('../../../app/dist/web', import.meta.url));

const cannotStart = explainAs('Home Poker could not start');

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((list) => list ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Home routers hand out 192.168; the other ranges are more often a VPN or a container bridge.
  const address = addresses.find((each) => each.startsWith('192.168.')) ?? addresses[0];
  if (!address) throw new StartupError('This computer is not on a network, so --lan cannot work.');
  return address;
}

export function builtWebDir(): string {
  if (!existsSync(WEB_DIR)) throw new StartupError('The web app is not built. Run: npm run build');
  return WEB_DIR;
}

export function cannotListen({ host, port }: Settings): (error: unknown) => never {
  const reasons: Record<string, string> = {
    EADDRINUSE: `Port ${port} is in use on ${host}. Stop what is using it, or set PORT to another.`,
    EACCES: `This user may not listen on port ${port}. Set PORT to 1024 or above.`,
    EADDRNOTAVAIL: `${host} is not an address of this computer. Check HOST.`,
  };
  return (error) => {
    const reason = reasons[(error as NodeJS.ErrnoException).code ?? ''];
    return cannotStart(reason ? new StartupError(reason) : error);
  };
}

async function open(settings: Settings, linkOrigin: () => string | null): Promise<FastifyInstance> {
  const webDir = builtWebDir();
  const unlock = settings.databaseUrl ? null : lockDataFolder(settings.dataDir);
  const { app } = await buildServer(settings, { webDir, linkOrigin });
  process.on('exit', () => unlock?.());
  return app;
}

export async function serve({ lan }: { lan?: boolean }): Promise<void> {
  const settings = readSettings({ ...process.env, ...(lan && { HOST: '0.0.0.0' }) });
  const lanHost = lan ? lanAddress() : null;
  // A log on a full disk must not take the server down with it.
  process.stderr.on('error', () => undefined);

  let linkOrigin = settings.publicOrigin;
  const app = await open(settings, () => linkOrigin).catch(cannotStart);
  const address = await app
    .listen({ host: settings.host, port: settings.port })
    .catch(cannotListen(settings));
  if (lanHost) linkOrigin ??= `http://${lanHost}:${(app.server.address() as AddressInfo).port}`;
  let stopping: Promise<void> | null = null;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void (stopping ??= drain(app)));

  if (settings.publicOrigin?.startsWith('https:') && !settings.trustedProxies)
    app.log.warn('TRUST_PROXY is not set, so everyone behind the proxy shares one rate limit');
  console.log(`Home Poker is running at ${linkOrigin ?? address}`);
  console.log(
    settings.databaseUrl ? 'Its data is in PostgreSQL.' : `Its data is in ${settings.dataDir}`,
  );
  if (lan && linkOrigin) {
    console.log(`\nScan this on a phone on the same network:\n${renderUnicodeCompact(linkOrigin)}`);
  }
}
