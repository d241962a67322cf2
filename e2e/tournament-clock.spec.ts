import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { tournamentSetup } from '@homepoker/core/testing';
import { expect, guest, test } from './support/index.ts';

const MINUTE = 60_000;

test.use({
  serverEnv: { NODE_OPTIONS: `--import=${new URL('support/stopped-clock.js', import.meta.url)}` },
});

/** Time passes only when the test says, on the server and on each device, however wrong its clock. */
function timekeeper(server, start) {
  let now = start;
  const errors = new Map();
  return {
    async join(device, errorMs) {
      errors.set(device, errorMs);
      await device.page.clock.setFixedTime(now + errorMs);
      await device.page.reload();
    },
    // The server is down meanwhile, so that no device measures its clock halfway.
    async pass(ms) {
      await server.stop();
      now += ms;
      writeFileSync(join(server.dataDir, 'now'), String(now));
      for (const [{ page }, errorMs] of errors) await page.clock.setFixedTime(now + errorMs);
      await server.start();
      for (const [{ page }] of errors)
        await page.evaluate(() => dispatchEvent(new Event('online')));
    },
  };
}

async function listen({ page }) {
  await page.evaluate(() => {
    const { prototype } = AudioBufferSourceNode;
    const start = Reflect.get(prototype, 'start');
    window.chimes = 0;
    prototype.start = function () {
      window.chimes += 1;
      start.call(this);
    };
  });
  return () => page.evaluate(() => window.chimes);
}

test('acceptance 7: a 30-second pause leaves 10 seconds, and then the blinds go up with an alert', async ({
  server,
  open,
  group,
}) => {
  const { asha, ben, atTable } = group;
  const { id, startedAt } = await asha.startGame([asha.player, ben.player, guest('Carla')], {
    ...tournamentSetup(),
    ...atTable,
  });
  await asha.do(id, {
    type: 'moveClock',
    position: { level: 1, onBreak: false, elapsedMs: 15 * MINUTE - 9_900 },
  });
  const time = timekeeper(server, startedAt);
  const [host, member] = [await open(asha, `/game/${id}`), await open(ben, `/game/${id}`)];
  await time.join(host, -5 * MINUTE);
  await time.join(member, 5 * MINUTE);
  async function bothShow(level, left) {
    for (const device of [host, member]) {
      await expect(device.id('level')).toHaveText(level);
      await expect(device.id('time left')).toHaveText(left);
    }
  }

  await bothShow('Level 1 · Last minute', '0:10');
  await host.tap('Pause');
  await bothShow('Level 1 · Paused', '0:10');
  await time.pass(30_000);
  await host.page.reload();
  await bothShow('Level 1 · Paused', '0:10');
  await host.tap('Resume');
  await bothShow('Level 1 · Last minute', '0:10');

  await member.choose('Prizes');
  const chimes = [await listen(host), await listen(member)];
  await time.pass(10_000);
  await bothShow('Level 2', '15:00');
  for (const device of [host, member])
    await expect(device.text('Blinds up: 100 / 200')).toBeVisible();
  for (const heard of chimes) await expect.poll(heard).toBe(1);

  await test.step('a pause with no signal lands on the level that the host saw', async () => {
    await host.loseSignal();
    await host.tap('+1 min');
    await expect(host.id('time left')).toHaveText('16:00');
    await host.tap('Pause');
    await time.pass(45 * MINUTE);
    // Two levels and a break have passed for the member, who hears of them once.
    await expect(member.text(/^Blinds up/)).toHaveText('Blinds up: 200 / 400');
    expect(await chimes[1]()).toBe(2);
    await host.regainSignal();
    await bothShow('Level 2 · Paused', '16:00');
    await expect(member.text(/^Blinds up/)).toHaveCount(0);
  });

  await test.step('the alert reaches a player on another screen', async () => {
    await member.tap('Back');
    await host.tap('Next level');
    await expect(member.text('Blinds up: 150 / 300')).toBeVisible();
    await host.page.getByRole('status').getByRole('button', { name: 'Undo' }).click();
    await expect(host.id('time left')).toHaveText('16:00');
    await host.tap('Previous level');
    await expect(host.id('blinds')).toHaveText('50 / 100');
  });
});
