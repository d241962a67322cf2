import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { enterDemo } from './support/demo.ts';
import { expect, SMALL_PHONE, test } from './support/index.ts';
import { inspect } from './support/looks.ts';
import { TestServer } from './support/server.ts';

test('the demo fills every screen, ignores real settings and leaves nothing', async ({
  browser,
}) => {
  const TMPDIR = mkdtempSync(join(tmpdir(), 'homepoker-e2e-'));
  const demo = new TestServer({
    TMPDIR,
    NODE_DISABLE_COMPILE_CACHE: '1',
    HOST: '::1',
    PUBLIC_URL: 'https://poker.test',
  });
  try {
    await demo.start('demo');
    expect(demo.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
    const host = await enterDemo(browser, demo, { viewport: SMALL_PHONE, appearance: 'light' });
    const tab = (name) => host.page.getByRole('link', { name }).click();
    await expect(host.text(/^Live$/)).toHaveCount(3);

    await host.text('Thursday crew').click();
    await inspect(host, 'table', 'Standings');
    await expect(host.id(/^standing /)).toHaveCount(8);
    await host.tap('Back');

    await tab('History');
    await expect(host.button('Show older games')).toBeVisible();

    await tab('Stats');
    await inspect(host, 'stats', 'Rivals');
    await expect(host.id('Cashes')).toContainText(/[1-9] of 9\d+ knockouts/);
    await host.tap('Filter');
    await inspect(host, 'filter', 'Last 12 months');
    await host.choose('Diwali');
    await host.tap('Done');
    await expect(host.id('net')).toContainText('₹');

    expect(host.errors).toEqual([]);
    await host.context.close();
    expect(readdirSync(TMPDIR)).toHaveLength(1);
    await demo.stop('SIGINT');
    expect([readdirSync(TMPDIR), readdirSync(demo.dataDir), demo.log]).toEqual([[], [], '']);
  } finally {
    await demo.dispose();
    rmSync(TMPDIR, { recursive: true });
  }
});
