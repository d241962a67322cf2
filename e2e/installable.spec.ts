import { findChromium } from '../scripts/programs.ts';
import { expect, guest, test } from './support/index.ts';

// Only the whole browser judges whether an app can be installed.
test.use({ launchOptions: { executablePath: findChromium() } });

test('the app is installable, and opens with no network', async ({
  group: { asha, atTable },
  open,
}) => {
  await asha.startGame([asha.player, guest('Carla')], atTable);
  const host = await open(asha);
  await expect(host.text('Thursday game')).toBeVisible();
  await host.waitForServiceWorker();
  const browser = await host.context.newCDPSession(host.page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await host.loseSignal();
  await host.page.goto('/');
  await host.tap(/Thursday game/);
  await host.rebuy('Carla', 1);
  await expect(host.id('pot')).toHaveText('$60');
});
