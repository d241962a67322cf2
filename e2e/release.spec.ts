import {
  cpSync,
  globSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { expect, test as base } from './support/index.ts';
import { inspect } from './support/looks.ts';
import { TestServer } from './support/server.ts';

const ROOT = join(import.meta.dirname, '..');
const NEXT_ENTRY = 'entry-next.js';

/** What a later build changes: the entry script's name, and the two files that list it. */
function makeNextRelease(webDir) {
  const [entry] = globSync(join(webDir, '_expo/**/entry-*.js'));
  renameSync(entry, entry.replace(basename(entry), NEXT_ENTRY));
  for (const name of ['index.html', 'sw.js']) {
    const text = readFileSync(join(webDir, name), 'utf8')
      .replace(basename(entry), NEXT_ENTRY)
      .replace(/(url:"index.html",revision:")/, '$1next');
    writeFileSync(join(webDir, name), text);
    for (const packed of ['br', 'gz']) rmSync(join(webDir, `${name}.${packed}`));
  }
}

const test = base.extend({
  // The server finds the web app beside its own source, so it runs from a copy of both.
  async server({ serverEnv }, use) {
    const root = mkdtempSync(join(tmpdir(), 'homepoker-release-'));
    for (const part of ['package.json', 'bin', 'apps/server/src', 'apps/app/dist/web'])
      cpSync(join(ROOT, part), join(root, part), { recursive: true });
    for (const part of ['node_modules', 'apps/server/node_modules'])
      symlinkSync(join(ROOT, part), join(root, part));
    const server = await new TestServer(serverEnv, join(root, 'bin/homepoker.js')).start();
    await use(Object.assign(server, { webDir: join(root, 'apps/app/dist/web') }));
    await server.dispose();
    rmSync(root, { recursive: true });
  },
});

test('open pages take up a new release, and keep what they have not sent', async ({
  group: { asha, ben, atTable },
  open,
  server,
}) => {
  const { id } = await asha.startGame([asha.player, ben.player], atTable);
  const installed = await open(asha, `/game/${id}`);
  const overPlainHttp = await open(asha, `/game/${id}`, {
    baseURL: server.url.replace('127.0.0.1', 'poker.test'),
  });
  const idle = await open(ben, '/');
  const hosts = [installed, overPlainHttp];
  const runsNext = ({ page }) => page.locator(`script[src$="${NEXT_ENTRY}"]`);
  for (const { page } of [installed, idle])
    await page.waitForFunction(() => navigator.serviceWorker.controller);
  for (const host of hosts) {
    await host.page.locator('html[data-offline-ready]').waitFor();
    await expect(host.id('pot')).toHaveText('$40');
  }
  await expect(idle.text('A new version')).toHaveCount(0);

  await server.stop('SIGTERM');
  makeNextRelease(server.webDir);
  for (const host of hosts) {
    await host.context.route('**/api/commands', (route) => route.abort());
    await host.rebuy('Ben', 1);
  }
  await server.start();

  for (const host of hosts) {
    await host.tap('Back');
    await host.tap('Update');
    await expect(runsNext(host)).toHaveCount(1);
    await expect(host.text('1 to send')).toBeVisible();
    await expect(host.text('A new version')).toHaveCount(0);
    await host.context.unroute('**/api/commands');
    await host.page.reload();
  }
  await expect.poll(async () => (await asha.game(id)).entries.length).toBe(4);

  await inspect(idle, 'new-release', 'A new version is ready');
  await idle.page.evaluate(() => {
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(runsNext(idle)).toHaveCount(1);
});
