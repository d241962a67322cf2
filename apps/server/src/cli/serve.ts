import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { renderUnicodeCompact } from 'uqr';
import { buildServer } from '../server.ts';
import { readSettings, type Settings, StartupError } from '../settings.ts';

const WEB_DIR = fileURLToPath(new URL('../../../app/dist/web', import.meta.url));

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

function explain(error: unknown, { host, port }: Settings): StartupError {
  const { code, message } = error as NodeJS.ErrnoException;
  return new StartupError(
    code === 'EADDRINUSE'
      ? `Port ${port} is in use on ${host}. Stop what is using it, or set PORT to another.`
      : `Home Poker could not start: ${message || code}`,
  );
}

export async function serve({ lan }: { lan?: boolean }): Promise<void> {
  const settings = readSettings({ ...process.env, ...(lan && { HOST: '0.0.0.0' }) });
  if (!existsSync(WEB_DIR)) throw new StartupError('The web app is not built. Run: npm run build');
  const lanHost = lan ? lanAddress() : null;
  const fail = (error: unknown): never => {
    throw explain(error, settings);
  };

  let linkOrigin = settings.publicOrigin;
  const { app } = await buildServer(settings, {
    webDir: WEB_DIR,
    linkOrigin: () => linkOrigin,
  }).catch(fail);
  const address = await app.listen({ host: settings.host, port: settings.port }).catch(fail);
  if (lanHost) linkOrigin ??= `http://${lanHost}:${(app.server.address() as AddressInfo).port}`;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void app.close());

  console.log(`Home Poker is running at ${linkOrigin ?? address}`);
  console.log(
    settings.databaseUrl ? 'Its data is in PostgreSQL.' : `Its data is in ${settings.dataDir}`,
  );
  if (lan && linkOrigin) {
    console.log(`\nScan this on a phone on the same network:\n${renderUnicodeCompact(linkOrigin)}`);
  }
}
