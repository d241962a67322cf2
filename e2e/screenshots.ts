// Makes the README's picture from the demo. Usage: npm run screenshots
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../scripts/programs.ts';
import { enterDemo } from './support/demo.ts';
import { PHONE } from './support/device.ts';
import { TestServer } from './support/server.ts';

const PICTURE = join(import.meta.dirname, '../docs/screenshot.png');
const GAP = 20;

/** Each screen's address, or what to tap on Home, and words that show it is ready. */
const SCREENS = [
  { path: '/', ready: 'Upcoming' },
  { path: '/', tap: 'Cash game', ready: 'on the table' },
  { path: '/', tap: / tournament$/, ready: 'Prize pool' },
  { path: '/stats', ready: 'Win rate' },
];

const demo = await new TestServer().start('demo');
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const host = await enterDemo(browser, demo, { deviceScaleFactor: 2 });
  const images = [];
  for (const { path, tap, ready } of SCREENS) {
    await host.page.goto(path);
    if (tap) await host.text(tap).first().click();
    await host.text(ready).first().waitFor();
    await host.page.mouse.move(0, 0);
    await host.page.locator('html[data-offline-ready]').waitFor();
    const png = (await host.page.screenshot()).toString('base64');
    images.push(
      `<img src="data:image/png;base64,${png}" width="${PHONE.width}" style="border-radius: 24px">`,
    );
  }
  const strip = await browser.newPage({
    viewport: { width: SCREENS.length * (PHONE.width + GAP) + GAP, height: PHONE.height + 2 * GAP },
  });
  await strip.setContent(
    `<body style="display: flex; gap: ${GAP}px; margin: ${GAP}px; background: #2a2f2c">${images.join('')}`,
  );
  await strip.screenshot({ path: PICTURE });
  console.log(`Wrote ${PICTURE}`);
} finally {
  await browser.close();
  await demo.stop('SIGINT');
  await demo.dispose();
}
