import { expect, guest, test } from './support/index.ts';

test('a scheduled game takes answers and roster guests, then starts', async ({
  group: { asha, ben, atTable },
  open,
}) => {
  await asha.playGame(
    [
      [asha.player, 0],
      [guest('Elif'), 0],
    ],
    atTable,
  );
  const [host, member] = [await open(asha, '/new-game'), await open(ben)];
  await expect(host.field(/Buy-in/)).toHaveValue('100');
  for (const [typed, reason] of [
    ['0', 'above 0'],
    ['-5', 'negative'],
    ['1e3', 'Enter a number'],
    ['1.005', 'two decimal places'],
  ]) {
    await host.field(/Buy-in/).fill(typed);
    await host.tap('Create game');
    await expect(host.page.getByRole('alert')).toContainText(reason);
  }
  await host.field(/Buy-in/).fill('1,000');
  await host.choose('Later');
  await host.page.getByLabel('Date and time').fill('2099-01-17T19:30');
  await host.tap(/^More/);
  await host.tap(/^Currency/);
  await host.field('Search all currencies').fill('yen');
  // A stray tap outside the sheet loses nothing that was typed.
  await host.page.mouse.click(4, 4);
  await host.tap(/^JPY/);
  await host.tap('Create game');

  await expect(member.text(/Sat 7:30\sPM · ¥1,000 · 1 going/)).toBeVisible();
  await member.choose('Going');
  await expect(host.page.getByRole('checkbox', { name: 'Ben Going' })).toBeChecked();
  await host.tap('Add Elif');
  await host.field('Add guests').fill('asha, Femi and Gus');
  await host.tap(/^Start/);
  await expect(host.page.getByRole('alert')).toContainText('Asha is already going');
  await host.field('Add guests').fill('Femi, Gus');
  await host.tap('Add');
  await host.tap('Remove Gus');
  await host.tick('Asha');
  await host.tap('Start 3 players, ¥1,000 each');
  await expect(member.button(/^Live/)).toContainText('¥3,000');
});

test('a one-off game has its own link, and can be cancelled', async ({ signIn, open }) => {
  const [asha, sam] = [await signIn('Asha'), await signIn('Sam')];
  const { id } = await asha.createGame();
  const [host, friend] = [await open(asha, `/game/${id}`), await open(sam, `/game/${id}`)];
  await expect(friend.text('You are not in this game')).toBeVisible();
  await host.tap('Invite');
  await friend.page.goto(await host.id('invite link').textContent());
  await host.tap('Close');
  await friend.tap('Join game');
  await friend.choose('Maybe');
  await expect(host.page.getByRole('checkbox', { name: 'Sam Maybe' })).not.toBeChecked();

  await host.tap('Cancel game');
  await host.tap('Cancel game');
  await expect(friend.text('This game was cancelled')).toBeVisible();
});

test('over plain HTTP, Copy still copies', async ({ group: { asha, table }, open, server }) => {
  const host = await open(asha, `/table/${table.id}`, {
    baseURL: server.url.replace('127.0.0.1', 'poker.test'),
  });
  await host.tap('Invite');
  await host.tap('Copy invite link');
  await host.tap('Close');
  await host.tap('Rename table');
  await host.field('Table name').clear();
  await host.page.keyboard.press('ControlOrMeta+V');
  await expect(host.field('Table name')).toHaveValue(new RegExp(`/join/${table.inviteCode}$`));
});
