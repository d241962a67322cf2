import { booksOf } from '@homepoker/core';
import { expect, test } from './support/index.ts';

test('acceptance 11: an offline cash-out shows as pending, then syncs', async ({
  group: { asha, ben, atTable },
  open,
}) => {
  const { id } = await asha.startGame([asha.player, ben.player], atTable);
  const [host, member] = [await open(asha, `/game/${id}`), await open(ben, `/game/${id}`)];
  await expect(host.id('pot')).toHaveText('$40');
  await host.waitForServiceWorker();
  await host.loseSignal();
  await host.openPlayer('Ben');
  await host.key(35);
  await host.tap('Save cash-out');
  await expect(host.id('player Ben')).toContainText('cashed out $35Pending');

  await host.page.reload();
  await expect(host.id('player Ben')).toContainText('cashed out $35Pending');
  await expect(member.id('player Ben')).toContainText('1 buy-in');

  await host.regainSignal();
  await expect(member.id('player Ben')).toContainText('cashed out $35');
  await expect(host.text('Pending')).toHaveCount(0);
  expect((await asha.game(id)).entries).toHaveLength(3);
});

test('over plain HTTP, an open page runs a whole night with no signal', async ({
  group: { asha, ben },
  open,
  server,
}) => {
  const baseURL = server.url.replace('127.0.0.1', 'poker.test');
  const host = await open(asha, '/', { baseURL });
  expect(await host.page.evaluate(() => isSecureContext)).toBe(false);
  await expect(host.text('Thursday crew')).toBeVisible();
  await host.loseSignal();

  await host.tap('New game');
  await host.field(/Buy-in/).fill('20');
  await host.tap('Create game');
  await host.tick('Ben');
  await host.field('Add guests').fill('Carla');
  await host.tap(/^Start/);
  await host.rebuy('Ben', 2);
  await host.tap('Settle up');
  await host.key(100);
  await host.tap('Save and next');
  await host.tap('End game');
  await host.tap('End game');
  await host.tap(/^Mark paid: Carla/);
  await host.tap('Done');
  await expect(host.id('Owed to you')).toHaveText('Owed to you$60');

  // The page closes with everything unsent, and loads again once there is a signal.
  await host.page.goto('about:blank');
  await host.regainSignal();
  await host.page.goto('/');
  await expect
    .poll(async () => (await ben.api('GET /api/home')).debts)
    .toMatchObject([{ amount: -6_000 }]);
  await expect(host.text(/to send|not saved/)).toHaveCount(0);
  await expect(host.id('Owed to you')).toHaveText('Owed to you$60');
});

test('two tabs and a killed server lose and repeat nothing', async ({
  group: { asha, ben, atTable },
  open,
  server,
}) => {
  const { id } = await asha.startGame([asha.player, ben.player], atTable);
  const host = await open(asha, `/game/${id}`);
  const otherTab = await host.context.newPage();
  await otherTab.goto(`/game/${id}`);
  await expect(otherTab.getByTestId('pot')).toHaveText('$40');
  await server.stop();

  await host.rebuy('Ben', 1);
  await otherTab.getByRole('button', { name: '4× $80 rebuy for Asha' }).click();
  await expect(host.id('pot')).toHaveText('$140');
  await otherTab.close();
  await server.start();
  await expect.poll(async () => booksOf(await asha.game(id)).pot, { timeout: 30_000 }).toBe(14_000);
  await expect(host.text('Pending')).toHaveCount(0);
  await expect(host.id('pot')).toHaveText('$140');
});

test('an ended sign-in pauses the queue until its user is back', async ({
  group: { asha, ben, atTable },
  open,
}) => {
  const { id } = await asha.startGame([asha.player, ben.player], atTable);
  const host = await open(asha, `/game/${id}`);
  await expect(host.id('pot')).toHaveText('$40');
  await host.loseSignal();
  await host.rebuy('Ben', 1);
  await asha.api('DELETE /api/session');
  await host.regainSignal();
  await expect(host.text('1 change will be sent once you sign in.')).toBeVisible();
  await expect(host.button(/^1×/).first()).toBeDisabled();

  await host.tap('Sign in');
  await host.tick('I am 18 or over');
  await host.tap('Sign in with Google');
  await host.field('Test name').fill('Asha');
  await host.tap('Continue');
  await expect.poll(async () => booksOf(await ben.game(id)).pot).toBe(6_000);
});

test('signing out with unsent entries needs a choice, and can keep them', async ({
  group: { asha, ben, atTable },
  open,
}) => {
  const { id } = await asha.startGame([asha.player, ben.player], atTable);
  const host = await open(asha, `/game/${id}`);
  await expect(host.id('pot')).toHaveText('$40');
  await host.loseSignal();
  await host.rebuy('Ben', 1);
  await host.tap('Back');
  await host.tap('Your profile');
  await host.tap('Sign out');
  await host.tap(/^Sign out and keep them/);
  await expect(host.text('Sign-in unavailable, retry')).toBeVisible();

  await host.regainSignal();
  await host.page.reload();
  await host.tick('I am 18 or over');
  await host.tap('Sign in with Google');
  await host.field('Test name').fill('Asha');
  await host.tap('Continue');
  await expect.poll(async () => booksOf(await ben.game(id)).pot).toBe(6_000);
});
