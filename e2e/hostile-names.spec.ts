import { expect, guest, test } from './support/index.ts';

const markup = (what) => `<img src=x id=planted onerror=alert(1)></b>${what}`;

test('markup in names stays text, and the page allows no script but its own', async ({
  signIn,
  open,
}) => {
  const [host, member] = [await signIn(markup('host')), await signIn('__proto__')];
  const table = await host.createTable(markup('table'), [member]);
  const setup = { tableId: table.id, name: markup('game') };
  const closed = await host.playGame(
    [
      [host.player, 30],
      [member.player, -10],
      [guest(markup('guest')), -20],
    ],
    setup,
  );
  const live = await host.startGame([host.player, member.player, guest(markup('guest'))], setup);
  const { code } = await host.api(`POST /api/games/${live.id}/watch`);

  const device = await open(member);
  const { page } = device;
  const alarms = [];
  page.on('dialog', (dialog) => alarms.push(dialog.message()));
  page.on(
    'console',
    (line) => /Content Security Policy/i.test(line.text()) && alarms.push(line.text()),
  );
  for (const [path, shown] of [
    ['/', 'table'],
    [`/table/${table.id}`, 'host'],
    [`/game/${closed.id}`, 'guest'],
    ['/history', 'game'],
    [`/watch/${code}`, 'guest'],
    [`/game/${live.id}`, 'guest'],
  ]) {
    await page.goto(path);
    await expect(device.text(markup(shown)).first()).toBeVisible();
    await expect(page.locator('#planted')).toHaveCount(0);
  }
  await expect(page).toHaveTitle(`${markup('game')} · Home Poker`);
  expect(alarms).toEqual([]);

  await page.evaluate((html) => document.body.insertAdjacentHTML('beforeend', html), markup(''));
  await expect.poll(() => alarms).toEqual([expect.stringMatching(/inline event handler/)]);
});
