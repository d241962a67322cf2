import { DESKTOP, expect, guest, test } from './support/index.ts';

async function liveGame({ asha, ben, atTable }, open) {
  const { id } = await asha.startGame([asha.player, ben.player, guest('Carla')], atTable);
  return { id, host: await open(asha, `/game/${id}`), member: await open(ben, `/game/${id}`) };
}

test('acceptance 2: a 2× rebuy adds 40 to the player and the pot', async ({ group, open }) => {
  const { host, member } = await liveGame(group, open);
  await expect(member.id('pot')).toHaveText('$60');
  await host.rebuy('Ben', 2);
  for (const device of [host, member]) {
    await expect(device.id('player Ben')).toContainText('$60 in');
    await expect(device.id('pot')).toHaveText('$100');
  }
  await expect(member.button(/rebuy|Undo|Settle up|Add player/)).toHaveCount(0);
});

test('acceptance 3: undo restores the totals and the entry shows as undone', async ({
  group,
  open,
}) => {
  const { host, member } = await liveGame(group, open);
  await host.rebuy('Ben', 2);
  await expect(member.id('pot')).toHaveText('$100');
  await host.button('Undo').dblclick();
  for (const device of [host, member]) {
    await expect(device.id('pot')).toHaveText('$60');
    await expect(device.id('player Ben')).toContainText('$20 in');
    await device.tap(/Open the log/);
    await expect(device.sheet.getByRole('listitem').first()).toContainText(
      /Ben rebought\s\$40Entered by Asha.*Undone by Asha/,
    );
  }
});

test('acceptance 4: nets of +60, −60, +20, −20 give two payments', async ({ signIn, open }) => {
  const [a, b] = [await signIn('A'), await signIn('B')];
  const table = await a.createTable('Letters', [b]);
  const { id } = await a.startGame([a.player, b.player, guest('C'), guest('D')], {
    tableId: table.id,
    buyIn: 10_000,
  });
  const [host, member] = [await open(a, `/game/${id}`), await open(b, `/game/${id}`)];
  await host.tap('Settle up');
  for (const [name, amount] of [
    ['A', 160],
    ['B', 40],
    ['C', 120],
  ]) {
    await expect(host.sheet).toContainText(`Cash out ${name}`);
    await host.key(amount);
    await host.tap('Save and next');
  }
  await expect(host.sheet).toContainText('Left to count: $80');
  await host.tap('Save');
  await expect(host.id('payment')).toHaveText([/B pays you\$60$/, /D pays C\$20$/]);
  await expect(member.id('payment')).toHaveText([/You pay A\$60$/, /D pays C\$20$/]);
});

test('acceptance 5: cash-outs 5 over the pot block End game', async ({
  group: { asha, ben, atTable },
  open,
}) => {
  const { id } = await asha.playToSettleUp(
    [
      [asha.player, 25],
      [ben.player, -20],
    ],
    atTable,
  );
  const [host, member] = [await open(asha, `/game/${id}`), await open(ben, `/game/${id}`)];
  await host.tap('End game');
  await expect(
    host.text('The game cannot end yet. Cash-outs are $5 more than the pot.'),
  ).toBeVisible();
  await expect(member.text('Cash-outs are $5 more than the pot.')).toBeVisible();
  expect((await asha.game(id)).status).toBe('settling');

  await host.id('result Asha').click();
  await host.key(120);
  await host.tap('Save correction');
  await expect(member.text('The books balance')).toBeVisible();
  await host.tap('End game');
  await host.tap('End game');
  await expect(member.text('1 payment open')).toBeVisible();
});

test('acceptance 6: the payee marks a payment paid, and the debt leaves Home', async ({
  group: { asha, ben, atTable },
  open,
}) => {
  await asha.playGame(
    [
      [asha.player, -60],
      [ben.player, 60],
    ],
    atTable,
  );
  const [host, payee] = [await open(asha), await open(ben)];
  await expect(host.text('You owe Ben $60')).toBeVisible();
  await payee.tap(/^Asha owes you \$60 .*nudge/);
  await payee.tap(/^Asha owes you \$60/);
  await payee.button('Mark paid: Asha pays you $60').dblclick();
  await expect(payee.id('payment')).toContainText('Paid');
  await expect(host.id('You owe')).toHaveText('You owe$0');
  await payee.tap('Done');
  await expect(payee.id('Owed to you')).toHaveText('Owed to you$0');
  await expect(payee.text('Asha owes you')).toHaveCount(0);
  await expect(host.text('You owe Ben')).toHaveCount(0);
});

test('Home nets debts by person, marks them paid offline, and undoes it', async ({
  group: { asha, ben, atTable },
  open,
}) => {
  await asha.playGame(
    [
      [asha.player, 60],
      [ben.player, -60],
    ],
    atTable,
  );
  await asha.playGame(
    [
      [asha.player, -25],
      [ben.player, 25],
    ],
    atTable,
  );
  const member = await open(ben);
  await expect(member.text('You owe Asha $35')).toBeVisible();
  await member.loseSignal();
  await member.tap(/^Mark paid/);
  await expect(member.id('You owe')).toHaveText('You owe$0');
  await member.tap('Undo');
  await member.tap(/^Mark paid/);
  await member.regainSignal();
  await expect.poll(async () => (await asha.api('GET /api/home')).debts).toEqual([]);
  await expect(member.id('You owe')).toHaveText('You owe$0');
});

test('the host changes who pays, and the rest is worked out again', async ({
  group: { asha, ben, atTable },
  open,
}) => {
  const { id } = await asha.playToSettleUp(
    [
      [asha.player, 60],
      [ben.player, -60],
      [guest('Carla'), 20],
      [guest('Dev'), -20],
    ],
    atTable,
  );
  const host = await open(asha, `/game/${id}`, { viewport: DESKTOP });
  await host.tap(/^Ben pays you/);
  await host.choose('Dev');
  await expect(host.field('Amount')).toHaveValue('20');
  await host.field('Amount').fill('25');
  await expect(host.text('The most this payment can be is $20.')).toBeVisible();
  await host.field('Amount').fill('12,5');
  await host.tap('Save payment');
  await expect(host.id('payment')).toHaveText([
    /Dev pays youSet by the host\$12\.50$/,
    /Ben pays you\$47\.50$/,
    /Ben pays Carla\$12\.50$/,
    /Dev pays Carla\$7\.50$/,
  ]);
  await host.tap(/Set by the host/);
  await host.tap('Go back to the proposal');
  await expect(host.id('payment')).toHaveCount(2);
});

test('late arrivals, custom amounts, part cash-outs and coming back', async ({ group, open }) => {
  const { host, member } = await liveGame(group, open);
  await host.tap('Add player');
  await host.field('Name').fill('Dev, carla');
  await host.tap('Add and buy in');
  await expect(member.id('player carla (2)')).toContainText('$20 in');
  await host.tap('More');
  await host.tap(/^Rename a guest/);
  await host.choose('carla (2)');
  await host.field('New name').fill('Carlos');
  await host.tap('Save name');
  await expect(member.id('player Carlos')).toContainText('$20 in');

  await host.openPlayer('Dev');
  await host.choose('Buy in');
  await host.key('7.5');
  await host.button('Save buy-in').dblclick();
  await host.openPlayer('Dev');
  await host.choose('Take some');
  await host.key(10);
  await host.tap('Save part cash-out');
  await expect(member.id('player Dev')).toContainText('$27.50 in · took out $10');

  await host.openPlayer('Dev');
  await host.page.keyboard.type('30');
  await host.page.keyboard.press('Enter');
  await expect(member.id('player Dev')).toContainText('cashed out $40+$12.50');
  await host.openPlayer('Dev');
  await host.choose('Buy back in');
  await host.tap('Save buy-in');
  await expect(member.id('pot')).toHaveText('$127.50');

  await host.button(/^1×/, host.id('player Ben')).dblclick();
  await expect(host.id('last entry')).toContainText('Entered twice?');
});

test('a write by someone who no longer hosts is rolled back', async ({
  group: { asha, ben, table, atTable },
  open,
}) => {
  const { id } = await ben.startGame([asha.player, ben.player], atTable);
  const formerHost = await open(ben, `/game/${id}`);
  await expect(formerHost.id('pot')).toHaveText('$40');
  await formerHost.loseSignal();
  await asha.api(`DELETE /api/tables/${table.id}/members/${ben.id}`);
  await formerHost.rebuy('Ben', 4);
  await expect(formerHost.id('pot')).toHaveText('$120');
  await formerHost.regainSignal();
  await expect(formerHost.text('Only the host can change this')).toBeVisible();
  await expect(formerHost.id('pot')).toHaveText('$40');

  await formerHost.page.reload();
  await formerHost.tap('Review');
  await expect(formerHost.sheet).toContainText('4× rebuy for Ben');
  await formerHost.tap('Dismiss');
  await expect(formerHost.text('not saved')).toHaveCount(0);
});
