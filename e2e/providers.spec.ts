import { startProviders } from '../apps/server/src/testing/mock-providers.ts';
import { expect, test as base } from './support/index.ts';
import { inspect, LOOKS } from './support/looks.ts';
import { TestServer } from './support/server.ts';

const test = base.extend({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  async providers({}, use) {
    const providers = await startProviders();
    await use(providers);
    providers.close();
  },

  /** Apple answers to PUBLIC_URL, so a first start finds the port. */
  async server({ providers }, use) {
    const scout = await new TestServer().start();
    await scout.dispose();
    const server = new TestServer({ ...providers.env, PUBLIC_URL: scout.url });
    await use(await Object.assign(server, { url: scout.url, isQuiet: true }).start());
    await server.dispose();
  },
});

const googleButton = ({ page }) => page.frameLocator('iframe').getByRole('button');

test('Google and Apple sign in on the web, link to one account, and keep an invite', async ({
  open,
  providers: { google, apple },
}) => {
  const ben = await open(null, '/', LOOKS['small phone'][0]);
  await ben.tap('Sign in with Google');
  await expect(ben.text('only for people aged 18 or over')).toBeVisible();
  await expect(ben.button('Create an account')).toHaveCount(0);
  expect(google.paths).toEqual([]);

  google.faults.push([503]);
  await ben.tick('I am 18 or over');
  await inspect(ben, 'sign-in', 'Sign-in unavailable, retry');
  await ben.tap('Sign in with Google');
  await googleButton(ben).click();
  await expect(ben.field('Display name')).toHaveValue('Ben');
  await ben.tap('Continue');
  await ben.tap('Create a table');
  await ben.field('Table name').fill('Crew');
  await ben.tap('Create table');
  await ben.button('Invite').click();
  const invite = await ben.id('invite link').textContent();

  const asha = await open(null, invite);
  const visitApple = async (device, choice) => {
    await device.tap('Sign in with Apple');
    await device.page.waitForURL(`${apple.url}/**`);
    await device.button(choice).click();
  };
  await asha.tick('I am 18 or over');
  await visitApple(asha, 'Cancel');
  await asha.page.waitForURL(invite);
  await asha.tick('I am 18 or over');
  await expect(asha.page.getByRole('alert')).toHaveCount(0);
  await visitApple(asha, 'Continue with Apple');
  await expect(asha.field('Display name')).toHaveValue('Asha');
  await asha.tap('Continue');
  await inspect(asha, 'invitation', 'Join table');

  await ben.page.goto('/settings');
  await ben.tap(/^Apple and Google/);
  await inspect(ben, 'linking', 'Google is linked');
  await visitApple(ben, 'Continue with Apple');
  await inspect(ben, 'link refused', 'has a Home Poker account of its own');
  await ben.tap('Go back');
  await ben.tap(/^Apple and Google/);
  apple.visitor = { sub: 'apple.ben', firstName: 'Benjamin' };
  await visitApple(ben, 'Continue with Apple');
  await inspect(ben, 'settings', 'Apple is linked');

  await ben.tap(/^Notifications/);
  const blinds = ben.page.getByRole('checkbox', { name: 'Blinds up' });
  const saved = ben.page.waitForResponse((reply) => reply.request().method() === 'PATCH');
  await blinds.click();
  expect(await (await saved).json()).toMatchObject({ blinds: false, turns: true });
  await expect(blinds).not.toBeChecked();
  await inspect(ben, 'notifications', 'Payment reminders');
  await expect(ben.text('Only blinds alerts work here')).toHaveCount(0);

  await ben.page.goto('/delete-account');
  await ben.tap('Delete my account');
  apple.faults.push([503]);
  await ben.tap('Delete for good');
  await inspect(ben, 'deleted', 'Apple could not be told');
});
