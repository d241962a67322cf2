import { guest } from './support/account.ts';
import { expect, test } from './support/index.ts';

const CASH_OUTS = { Asha: 80, Ben: 0, Carla: 35, Dev: 10, Elif: 60, Femi: 5, Gus: 45, Hana: 25 };

test('a regular night for nine takes at most 22 taps besides digits', async ({ signIn, open }) => {
  const asha = await signIn('Asha');
  const table = await asha.createTable('Thursday');
  const guests = [...Object.keys(CASH_OUTS).slice(1), 'Ivo'].map(guest);
  await asha.playGame(
    [asha.player, ...guests].map((player) => [player, 0]),
    { tableId: table.id },
  );
  const host = await open(asha, '/');
  await host.page.evaluate(() => {
    globalThis.taps = [];
    addEventListener('pointerdown', ({ target }) => globalThis.taps.push(target.textContent), true);
  });

  await host.tap(/^Same as last time/);
  await host.tap(/^Start/);
  for (const name of ['Ben', 'Dev', 'Ben', 'Hana', 'Asha', 'Ivo']) await host.rebuy(name, 1);
  await expect(host.id('pot')).toHaveText('$1,500');
  await host.tap('Settle up');
  for (const [name, figure] of Object.entries(CASH_OUTS)) {
    await expect(host.text(`Cash out ${name}`)).toBeVisible();
    await host.key(figure * 5);
    await host.tap('Save and next');
  }
  await host.tap('Save');
  await host.tap('End game');
  await host.tap('End game');
  await expect(host.text('Your result')).toBeVisible();
  await expect(host.id('result Ivo')).toContainText('$200 in · $200 out');

  const taps = (await host.page.evaluate(() => globalThis.taps)).filter((on) => !/^\d$/.test(on));
  // Fewer than one for each entry would mean that taps went uncounted.
  expect(taps.length).toBeGreaterThan(15);
  expect(taps.length).toBeLessThanOrEqual(22);
  console.log(`A regular night took ${taps.length} taps besides digits.`);
});
