import { readFile } from 'node:fs/promises';
import { expect, guest, test } from './support/index.ts';
import { inspect } from './support/looks.ts';

async function enterCode(device, code) {
  await device.field('Guest code').fill(code);
  await device.tap('See the games');
}

const goTo = (device, tab) => device.page.getByRole('link', { name: tab, exact: true }).click();

test('acceptance 8: a guest code adds results to History and Friends stats, once', async ({
  group: { asha, ben, table, atTable },
  signIn,
  open,
}) => {
  const play = (guestName, result, name) =>
    asha.playGame(
      [
        [asha.player, -result],
        [guest(guestName), result],
      ],
      { ...atTable, name },
    );
  await play('Elif', -10, 'First night');
  const { id } = await play('Ellie', 45, 'Second night');

  const unplayed = await asha.createGame(atTable);
  await asha.do(unplayed.id, { type: 'invite', players: [guest('Typo')], rsvp: 'yes' });
  await asha.do(unplayed.id, { type: 'cancel' });

  const host = await open(asha, `/table/${table.id}`);
  await host.tap('Edit Typo');
  await host.tap('Remove this guest');
  await expect(host.text('Typo')).toHaveCount(0);
  await host.tap('Edit Elif');
  await host.field('Name').fill('Elif K');
  await host.tap('Save');
  await host.tap('Edit Ellie');
  await host.tap('Merge with another guest');
  await host.choose('Elif K');
  await host.tap(/^Merge into Elif K/);
  await expect(host.button('Edit Ellie')).toHaveCount(0);

  await host.page.goto(`/game/${id}`);
  await host.tap('Code for Elif K');
  await host.choose('All 2 nights');
  await host.tap('Make code');
  const code = await host.id('guest code').textContent();
  const link = await host.id('claim link').textContent();
  await inspect(host, 'guest code', code);

  const elif = await open(await signIn('Elif'), '/settings');
  await elif.tap(/^Claim guest games/);
  await enterCode(elif, 'AAAA');
  await expect(elif.text('A code has 8 letters and digits')).toBeVisible();
  await enterCode(elif, 'AAAA AAAA');
  await expect(elif.text('That code is not right')).toBeVisible();
  await enterCode(elif, ` ${code.toLowerCase()} `);
  await inspect(elif, 'claim', 'Asha owes you $35');
  await elif.tap('Claim 2 games');
  await expect(elif.text('2 games added')).toBeVisible();
  await elif.tap('Done');
  await goTo(elif, 'History');
  await expect(elif.button(/Second night/)).toContainText('+$45');
  await expect(elif.button(/First night/)).toContainText('−$10');
  await goTo(elif, 'Stats');
  await expect(elif.page.getByRole('radio', { name: 'Friends' })).toBeChecked();
  await expect(elif.text('+$35').first()).toBeVisible();

  await expect(host.id('result Elif')).toBeVisible();
  const latecomer = await open(ben, link);
  await expect(latecomer.text('That code has already been used.')).toBeVisible();
  await latecomer.tap('Enter another code');
  await expect(latecomer.field('Guest code')).toBeFocused();
});

test('a member downloads their data, sees what they owe, and deletes their account', async ({
  group: { asha, ben, atTable },
  open,
}) => {
  const { id } = await asha.playGame(
    [
      [asha.player, 20],
      [ben.player, -20],
    ],
    atTable,
  );
  const [host, member] = [await open(asha, `/game/${id}`), await open(ben, '/settings')];
  const downloading = member.page.waitForEvent('download');
  await member.tap(/^Download my data/);
  expect(JSON.parse(await readFile(await (await downloading).path(), 'utf8'))).toMatchObject({
    account: { displayName: 'Ben' },
    games: [{ id, transfers: [{ amount: 2000 }] }],
  });

  await member.tap('Delete account');
  await inspect(member, 'delete account', 'You owe Asha $20');
  await member.tap('Delete my account');
  await member.tap('Delete for good');
  await expect(member.page.getByRole('checkbox', { name: /18/ })).toBeVisible();
  await expect(host.id('payment')).toContainText('Former player pays you $20');
});
