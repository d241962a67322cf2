import { units } from '@homepoker/core/testing';
import { guest } from './support/account.ts';
import { SMALL_PHONE } from './support/device.ts';
import { expect, test } from './support/index.ts';
import { inspect, look } from './support/looks.ts';

const EN_US = { ...look, locale: 'en-US' };

const pick = (device, group, name) =>
  device.sheet.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click();

async function fromMenu(device, item) {
  await device.tap('More');
  await device.tap(new RegExp(`^${item}`));
}

test('acceptance 9: a take-out above the Diwali box is rejected', async ({ signIn, open }) => {
  const host = await open(await signIn('Asha', 'INR'), '/new-game', { ...look, locale: 'en-IN' });
  await host.choose('Diwali');
  await host.tap('Create game');
  const names = Array.from({ length: 57 }, (_, index) => `Guest ${index}`);
  await host.field('Add guests').fill(['Raj', 'Raj', 'Meera', ...names].join(', '));
  await host.tap(/^Start/);

  await host.tap('Put in for Raj');
  await host.key(50);
  await host.tap('Save put-in');
  await host.field('Find a guest').fill('ra');
  await expect(host.id(/^player /)).toHaveText([/^Raj₹50 in/, /^Raj \(2\)₹0 in/]);
  await host.tap('Take out for Raj (2)');
  await host.key(60);
  await host.tap('Save take-out');
  await inspect(host, 'box-refusal', 'The box holds only ₹50.');
  await host.tap('Close');
  await expect(host.id('pot')).toHaveText('₹50');

  await host.tap('+₹50 for Raj (2)');
  await host.openPlayer('Raj');
  await host.key(100000);
  await host.tap('Save put-in');
  await host.tap('Clear the search');
  await expect(host.page.getByTestId('player Guest 56')).toBeAttached();
  await inspect(host, 'diwali', '₹1,00,100 put in');
  await host.tap('Settle up');
  await host.tap('End game');
  await expect(host.text('The game cannot end yet. The box still holds ₹1,00,100.')).toBeVisible();
  await host.field('Find a guest').fill('Bunty');
  await host.tap('Add Bunty');
  await host.tap('Take out for Bunty');
  await host.tap('The rest');
  await host.tap('Save take-out');
  await inspect(host, 'diwali-settle', 'The cash went through the box');
  await host.tick('The box was on paper');
  await expect(host.id('payment')).toHaveText([
    /Raj pays Bunty₹1,00,050/,
    /Raj \(2\) pays Bunty₹50/,
  ]);
});

test('a messy night, offline: prepaid and credit, pizza, chips and books that are off', async ({
  signIn,
  open,
}) => {
  const [asha, ben] = [await signIn('Asha'), await signIn('Ben')];
  const table = await asha.createTable('Thursday', [ben]);
  const players = [asha.player, ben.player, guest('Carla'), guest('Dev')];
  const { id } = await asha.startGame(players, { tableId: table.id });
  const host = await open(asha, `/game/${id}`, EN_US);
  await expect(host.id('pot')).toHaveText('$80');
  await host.loseSignal();

  await host.tap('More');
  await inspect(host, 'menu', 'Shared cost');
  await host.tap(/^Paid up front/);
  await host.tick('Ben');
  await inspect(host, 'up-front', '$40 to Asha');
  await host.tap(/^Record 2 payments/);
  await expect(host.id('last entry')).toContainText('2 players paid Asha $40');

  await fromMenu(host, 'Shared cost');
  await host.field('Amount').fill('12');
  await host.field('What for').fill('Pizza');
  await pick(host, 'Who paid', 'Carla');
  await inspect(host, 'cost', 'Carla paid $12.');
  await host.tap(/^Save cost/);

  await fromMenu(host, 'Chips');
  await host.field(/^Chip total/).fill('200');
  await host.tap('Add Red');
  await host.tap('Add Green');
  await inspect(host, 'chips', '25 chips: $2.50');
  await host.tap('Save chips');

  await host.openPlayer('Dev');
  await host.choose('By colour');
  await host.key(10);
  await pick(host, 'Colour', 'Green');
  await host.key(2);
  await inspect(host, 'by-colour', '100 chips in all');
  await host.tap('Save cash-out');
  await host.openPlayer('Dev');
  await host.tap('Settle now');
  await inspect(host, 'settle-now', 'Asha handed Dev $7.');
  await host.tap('Save payment');

  await host.tap('Settle up');
  await host.choose('Chip total');
  for (const [name, chips] of Object.entries({ Asha: 500, Ben: 0, Carla: 240 })) {
    await expect(host.text(`Cash out ${name}`)).toBeVisible();
    await host.key(chips);
    await host.tap(/^Save/);
  }
  await inspect(host, 'books-off', 'Cash-outs are $4 more than the pot.');
  await host.tap('Fix the books');
  await host.choose('Winners in proportion');
  await expect(host.id('adjustment')).toHaveText(['Asha−$3.53', 'Carla−$0.47']);
  await inspect(host, 'fix', 'probably miscounted');
  await host.tap(/^Record the adjustment/);
  await host.tap('Plan: Standard');
  await pick(host, 'Plan', 'Through a banker');
  await inspect(host, 'plan', 'Banker');
  await host.tap('Done');
  await expect(host.id('payment')).toHaveText([/Ben pays you\$23/, /You pay Carla\$32.53/]);
  await inspect(host, 'settle-up', 'Already paid');
  await host.tap('End game');
  await host.tap('End game');
  await host.regainSignal();

  const member = await open(ben, `/game/${id}`, EN_US);
  await member.tap(/^You owe \$23/);
  await expect(member.id('statement line')).toHaveText([
    /^Buy-in.*−\$20$/,
    /^Cash-out.*0 chips\$0$/,
    'Result−$20',
    'Share of Pizza$12 between 4 people−$3',
    'Left to settle−$23',
  ]);
  await inspect(member, 'why', 'Share of Pizza');

  await host.page.goto('/new-game');
  await host.field('Buy-in (USD)').fill('50');
  await expect(host.text('Everyone starts with $50, as 500 chips.')).toBeVisible();
});

test('whoever took the money up front stays the banker, tonight and next time', async ({
  signIn,
  open,
}) => {
  const asha = await signIn('Asha');
  const table = await asha.createTable('Thursday');
  const [carla, dev] = [guest('Carla'), guest('Dev')];
  const { id } = await asha.startGame([asha.player, carla, dev], { tableId: table.id });
  const nextWeek = Date.now() + 7 * 86_400_000;
  await asha.createGame({ tableId: table.id, scheduledAt: nextWeek });
  await asha.do(id, { type: 'cashOut', seatId: dev.id, amount: units(5), playsOn: false });
  const host = await open(asha, `/game/${id}`, { ...EN_US, viewport: SMALL_PHONE });
  await fromMenu(host, 'Paid up front');
  await pick(host, 'Banker', 'Carla');
  await host.tap(/^Record 2 payments/);
  await fromMenu(host, 'Paid up front');
  await expect(host.text('Everyone has paid Carla for what they bought.')).toBeVisible();
  await host.tap('Close');

  await host.openPlayer('Dev');
  await host.tap('Settle now');
  await inspect(host, 'early-leaver', 'Carla handed Dev $5.');
  await host.tap('Details');
  await expect(host.id('statement line').last()).toHaveText('Left to settle+$5');

  const { guestId } = (await asha.game(id)).seats.find((seat) => seat.id === carla.id);
  await host.page.goto('/new-game');
  await expect(host.field('Buy-in (USD)')).toHaveValue('20');
  await host.tap('Create game');
  await host.page.waitForURL(/\/game\//);
  const nextId = host.page.url().split('/').at(-1);
  const nextGame = async () =>
    (await asha.api('GET /api/home')).games.find((game) => game.id === nextId);
  await expect.poll(nextGame).toMatchObject({ bankerSeatId: guestId });
});

test('after the night: a handle, a part payment, Reopen, fewest payments and hand-over', async ({
  signIn,
  open,
}) => {
  const [asha, ben] = [await signIn('Asha'), await signIn('Ben')];
  const table = await asha.createTable('Thursday', [ben]);
  const others = ['Carla', 'Dev', 'Elif', 'Femi'].map(guest);
  const nets = [65, -55, 35, 20, -50, -15];
  const { id } = await asha.playToSettleUp(
    [asha.player, ben.player, ...others].map((player, index) => [player, nets[index]]),
    { tableId: table.id, currency: 'EUR' },
  );
  const host = await open(asha, '/settings', EN_US);
  await host.tap(/Profile/);
  await host.field('Payment handle').fill('DE02 1203 0000 0000 2020 51');
  await host.tap('Save');
  await expect(host.sheet).toBeHidden();
  await host.page.goto(`/game/${id}`);
  await host.tap(/Saves 1 payment/);
  await expect(host.id('payment')).toHaveCount(4);
  await host.tap('Plan: Fewest payments');
  await pick(host, 'Plan', 'Through a banker');
  await host.tap('Done');
  await host.tap('End game');
  await host.tap('End game');

  const member = await open(ben, `/game/${id}`, { ...look, locale: 'de-DE' });
  await member.tap(/^You pay Asha/);
  await expect(member.id('handle')).toHaveText('DE02 1203 0000 0000 2020 51');
  await member.field('Amount paid now').fill('20,5');
  await inspect(member, 'part-payment', 'Marks 20,50 € of 55 € paid.');
  await member.tap('Mark paid');
  await inspect(member, 'summary', '20,50 € paid, 34,50 € to go');
  await member.tap('Done');
  await member.tap(/^Mark paid: You owe Asha 34,50/);
  await member.tap('Undo');
  await member.tap(/^You owe Asha 34,50/);
  await expect(member.id('amount')).toHaveText('34,50');
  await inspect(member, 'home-debt', '20,50 € already paid');

  await expect.poll(async () => (await asha.game(id)).transfers[0].paidSoFar).toBe(units(20.5));
  await expect(host.text('€20.50 paid')).toBeVisible();
  await fromMenu(host, 'Reopen');
  await host.tap('Reopen');
  await expect(host.id('last entry')).toContainText('Asha reopened the game');
  await expect(host.id('payment').first()).toHaveText(/Ben pays you€34.50/);

  await fromMenu(host, 'Hand over');
  await host.choose('Ben');
  await inspect(host, 'hand-over', 'Make Ben the host');
  await host.tap('Make Ben the host');
  await expect(host.id('last entry')).toContainText('Asha handed the game to Ben');
  await expect(host.button('End game')).toBeHidden();
  await member.page.goto(`/game/${id}`);
  await member.tap('Keep playing');
  await expect(host.text('on the table')).toBeVisible();
});

test('at Settle-up, a held Enter takes no offer, and a missed rebuy or an earlier cash-out is put right', async ({
  signIn,
  open,
}) => {
  const asha = await signIn('Asha');
  const dev = guest('Dev');
  const { id } = await asha.startGame([asha.player, dev]);
  await asha.do(id, { type: 'cashOut', seatId: dev.id, amount: units(9), playsOn: true });
  const host = await open(asha, `/game/${id}`, EN_US);
  await host.tap('Settle up');
  await host.field('Cash-out').fill('30');
  await host.page.clock.setFixedTime(Date.now());
  await host.page.keyboard.down('Enter');
  await expect(host.sheet).toContainText('last to count');
  let now = await host.page.evaluate(() => Date.now());
  for (const repeatMs of [500, 400, 400]) {
    await host.page.clock.setFixedTime((now += repeatMs));
    await host.page.keyboard.down('Enter');
  }
  await host.page.keyboard.up('Enter');
  await host.key(24);
  await host.tap('Save');

  await host.id('result Dev').click();
  await pick(host, 'Cash-out to correct', '$9');
  await host.key(6);
  await host.tap('Save correction');
  await host.tap('Fix the books');
  await host.tap('Add it');
  await host.choose('Dev');
  await host.tap('Save rebuy');
  await expect(host.id('result Dev')).toContainText('$40 in · $30 out');
  await expect(host.id('payment')).toHaveText([/Dev pays you\$10$/]);
});
