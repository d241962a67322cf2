import { DESKTOP, expect, test } from './support/index.ts';
import { inspect } from './support/looks.ts';

async function createAccount(device, name) {
  await device.tick('I am 18 or over');
  await device.tap('Create an account');
  const key = await device.id('account key').textContent();
  await device.field('Display name').fill(name);
  await device.tap('Continue');
  return key;
}

test('acceptance 1: a new Google user lands on the empty Home', async ({ open }) => {
  const phone = await open(null, '/', { locale: 'en-IN' });
  await phone.tap('Sign in with Google');
  await expect(phone.text('only for people aged 18 or over')).toBeVisible();
  await expect(phone.sheet).toHaveCount(0);

  await phone.tick('I am 18 or over');
  await phone.tap('Sign in with Google');
  await phone.field('Test name').fill('Asha');
  await phone.tap('Continue');
  await expect(phone.field('Display name')).toHaveValue('Asha');
  await expect(phone.button(/^Currency: INR/)).toBeVisible();
  await phone.tap('Continue');
  await expect(phone.text('Create a table or start a game.')).toBeVisible();
});

test.describe('on a server with default settings', () => {
  test.use({ serverEnv: { AUTH_TEST: '' } });

  test('an account key adds a device, and recovers the account', async ({ open, server }) => {
    const laptop = await open(null, '/', { viewport: DESKTOP });
    await expect(laptop.button('Sign in with Apple Not set up on this server')).toBeDisabled();
    const key = await createAccount(laptop, 'Asha');
    await laptop.page.getByRole('link', { name: 'Settings' }).click();
    await laptop.tap(/^Notifications/);
    await expect(laptop.text('Only blinds alerts work here')).toBeVisible();
    await laptop.tap('Close');
    await expect(laptop.button(/^Apple and Google/)).toHaveCount(0);
    await laptop.tap(/^Add a device/);

    const phone = await open(null, `/link#${await laptop.id('device code').textContent()}`);
    await inspect(phone, 'device link', 'Add this device to your account');
    await phone.tick('I am 18 or over');
    await phone.tap('Sign in on this device');
    await expect(phone.text('Hi, Asha')).toBeVisible();

    await laptop.page.keyboard.press('Escape');
    await laptop.tap('Sign out');
    await laptop.tap('Sign out');
    await laptop.tick('I am 18 or over');
    await laptop.tap('I have an account key or code');
    await laptop.tap('Continue');
    await expect(laptop.text('Enter the account key or device code.')).toBeVisible();
    await laptop.field('Account key or device code').fill(`${key}X`);
    await laptop.tap('Continue');
    await expect(laptop.text('No account has that key')).toBeVisible();
    await laptop.field('Account key or device code').fill(key.toLowerCase());
    await laptop.tap('Continue');
    await laptop.tap('Your profile');
    await laptop.tap(/Profile · USD/);
    await laptop.field('Display name').fill('Asha R');
    await laptop.tap('Save');
    await expect(phone.text('Hi, Asha R')).toBeVisible();

    await laptop.tap(/^Other devices/);
    await laptop.tap('Sign them out');
    await expect(laptop.text('1 device signed out')).toBeVisible();
    await laptop.tap(/^Add a device/);
    const link = `${server.url}/link#${await laptop.id('device code').textContent()}`;
    await phone.tap(/^Sign in/);
    await phone.tick('I am 18 or over');
    await phone.tap('I have an account key or code');
    await phone.field('Account key or device code').fill(link);
    await phone.tap('Continue');
    await expect(phone.button(/^Sign in/)).toHaveCount(0);
  });

  test('sign-in says when the server is down, and retries', async ({ open, server }) => {
    const phone = await open(null);
    await expect(phone.text('Not set up on this server')).toHaveCount(2);
    await phone.page.locator('html[data-offline-ready]').waitFor();
    await server.stop();
    await phone.tick('I am 18 or over');
    await phone.tap('Create an account');
    await expect(phone.text('Sign-in unavailable, retry')).toBeVisible();
    await server.start();
    await phone.tap('Create an account');
    await expect(phone.text('Save your account key')).toBeVisible();
  });

  test('an invite outlasts sign-in, and the host manages the table', async ({ open }) => {
    const host = await open(null);
    await createAccount(host, 'Asha');
    await host.tap('Create a table');
    await host.field('Table name').fill('<b>Crew</b>');
    await host.tap('Create table');
    await host.button('Invite').click();
    const oldLink = await host.id('invite link').textContent();
    await host.tap('Replace link');
    await expect(host.id('invite link')).not.toHaveText(oldLink);
    const link = await host.id('invite link').textContent();
    await host.tap('Close');

    const member = await open(null, link);
    await createAccount(member, 'Ben');
    await member.tap('Join table');
    await expect(member.page.getByRole('heading', { name: '<b>Crew</b>' })).toBeVisible();

    await host.tap('Rename table');
    await host.field('Table name').fill('Thursday crew');
    await host.tap('Save');
    await expect(member.page.getByRole('heading', { name: 'Thursday crew' })).toBeVisible();
    await host.tap('Ben');
    await host.tap(/^Remove from the table/);
    await expect(member.text('You are not at this table')).toBeVisible();
    await member.page.goto(link);
    await expect(member.text('This invite link no longer works')).toBeVisible();

    await host.tap('Leave table');
    await host.tap('Leave table');
    await expect(host.text('Create a table or start a game.')).toBeVisible();
  });
});

test.describe('on a server closed to newcomers', () => {
  test.use({ serverEnv: { AUTH_TEST: '', KEY_ACCOUNTS: '0' } });

  test('someone with an invite is told why they cannot make an account', async ({ open }) => {
    const phone = await open(null, '/join/ABCDEFGH');
    await expect(phone.text('This server takes no new accounts')).toBeVisible();
    await expect(phone.button('Create an account')).toHaveCount(0);
  });
});
