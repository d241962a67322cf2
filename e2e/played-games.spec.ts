import { readFile } from 'node:fs/promises';
import { CHIPS_SETUP, DEALT_SETUP, tournamentSetup, units } from '@homepoker/core/testing';
import { expect, test } from './support/index.ts';
import { inspect } from './support/looks.ts';

async function goAllIn(device) {
  await device.choose('All in');
  await device.tap(/^All in /);
  await device.tap('All in');
}

async function callAllIn(device, chips) {
  await device.tap(`Call ${chips}`);
  await device.tap('All in');
}

async function endGame(device) {
  await device.tap('End game');
  await device.tap('End game');
  await expect(device.button('Done')).toBeVisible();
}

test('a chips game runs from New game to End game with no signal', async ({
  group: { asha },
  open,
}) => {
  const host = await open(asha, '/new-game');
  await host.loseSignal();
  await host.field(/^Buy-in/).fill('20');
  await host.tap(/^More/);
  await host.choose('Chips');
  await host.tap('Create game');
  await host.tap(/^The host enters every move/);
  await host.field(/^Chips for/).fill('200');
  await host.field('Small blind').fill('1');
  await host.field('Big blind').fill('2');
  await inspect(host, 'table set-up', 'Worth about $0.20');
  await host.tap('Save');
  await host.field('Add guests').fill('Dev, Carla');
  await host.tap(/^Start/);
  await host.tap('Seat order');
  await host.tick(/^Asha/);
  await host.tick(/^Carla/);
  await host.tap('Save order');

  // Asha has the button. Carla loses 1 and Dev wins it.
  await host.tap('Start a hand');
  await host.tap('Type an amount');
  await host.page.mouse.click(4, 4);
  await expect(host.sheet).toBeHidden();
  await host.tap('Type an amount');
  await host.key(3);
  // Now that there is an amount to lose, a tap outside leaves the sheet open.
  await host.page.mouse.click(4, 4);
  await host.tap('Raise to 3');
  await expect(host.sheet).toContainText('The smallest raise is to 4.');
  await host.key(7);
  await host.tap('Raise to 37');
  await expect(host.id('seat Asha')).toContainText('163');
  await host.tap('Take back');
  await expect(host.id('prompt')).toContainText('Your turn');
  await host.button('Fold').press('Enter');
  await expect(host.id('prompt')).toContainText('Carla');
  await expect(host.button('Fold')).toBeFocused();
  await host.tap('Fold');
  await expect(host.text('Dev wins 2')).toBeVisible();
  await expect(host.id('prompt')).toHaveText('Next on the buttonCarla');

  // Three all-ins of 199, 201 and 200 make a side pot, and the host names the wrong winner first.
  await host.tap('Next hand');
  await goAllIn(host);
  await inspect(host, 'chips betting', 'Carla raised to 199, all in');
  await goAllIn(host);
  await callAllIn(host, 198);
  await host.tick(/^Dev/);
  await host.tap('Award 597 to Dev');
  await host.tap('Take back');
  await host.tick(/^Carla/);
  await inspect(host, 'chips showdown', 'Who won the main pot?');
  await host.tap('Award 597 to Carla');
  await host.tick(/^Asha/);
  await host.tap('Award 2 to Asha');

  await host.tap(/^Dev/);
  await host.tap('Save buy-in');
  await expect(host.id('seat Dev')).toContainText('201');
  await host.tap('Settle up');
  await endGame(host);
  await host.regainSignal();
  await expect
    .poll(async () => (await asha.api('GET /api/stats')).currencies.map(({ net }) => net))
    .toEqual([units(-19.8)]);
  await expect(host.text('Dev pays Carla')).toBeVisible();
});

test('a dealt cash game feeds Settle-up, and a player downloads their hands', async ({
  group: { asha, ben, atTable },
  open,
}) => {
  const { id } = await asha.createGame({ ...DEALT_SETUP, ...atTable });
  const [host, member] = await Promise.all(
    [asha, ben].map((account) => open(account, `/game/${id}`)),
  );
  await member.choose('Going');
  await host.tap(/^Start 2 players/);

  await expect(host.button('Call 1')).toBeEnabled();
  await host.tap('Ledger');
  await host.rebuy('Ben', 1);
  await host.tap('Settle up');
  await inspect(host, 'ledger', 'This is the last hand');
  await host.tap(/^Back to the table/);
  await host.tap('Ledger');
  await host.tap('Back');
  await host.choose('Pot');
  await host.tap('Raise to 6');
  await member.tap('Table menu');
  await member.tap(/^Hide my cards/);
  await expect(member.id('my cards')).toHaveAccessibleName('a hidden card, a hidden card');
  await member.tap('Fold');

  await expect(member.text('Dealing is paused')).toBeVisible();
  await expect(member.id('my seat')).toContainText('You · 398');
  await host.tap('Settle up');
  await endGame(host);
  await expect(member.button('Done')).toBeVisible();
  await expect(member.text('You pay Asha')).toBeVisible();
  expect((await ben.api('GET /api/stats')).currencies).toMatchObject([{ net: units(-0.2) }]);

  await member.tap('More');
  await member.tap(/^My hands/);
  const [download] = await Promise.all([
    member.page.waitForEvent('download'),
    member.tap('Save 1 hand'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /"d dh p1 \w{4}", "d dh p2 \?{4}", "p2 cbr 6", "p1 f"/,
  );
});

test('a chips tournament on two phones records its own bust-out', async ({
  group: { asha, ben, atTable },
  open,
}) => {
  const holdem = { blinds: null, ownPhones: true };
  const setup = {
    ...tournamentSetup({ payoutPct: [100], rebuy: { price: units(10), chips: 50 } }),
    mode: CHIPS_SETUP.mode,
    holdem,
    ...atTable,
  };
  const { id } = await asha.startGame([asha.player, ben.player], setup);
  const [host, member] = await Promise.all(
    [asha, ben].map((account) => open(account, `/game/${id}`)),
  );
  await host.tap('Start a hand');
  await expect(member.text('Waiting for Asha')).toBeVisible();
  await goAllIn(host);
  await callAllIn(member, '9,900');
  await host.tick(/^Ben/);
  await host.tap('Award 20,000 to Ben');
  await expect(member.text('Asha can still rebuy')).toBeVisible();
  await host.tap('Rebuy $10');
  await expect(member.id('seat Asha')).toContainText('Asha50');

  // Her big blind puts her all in, and Ben's small one already matches it.
  await host.tap('Next hand');
  await host.tick(/^Ben/);
  await host.tap('Award 100 to Ben');
  await host.tap('Next hand');
  await expect(member.text('Ben won the tournament')).toBeVisible();
  await host.tap('Settle up');
  await endGame(host);
  await expect(member.text('Asha pays you')).toBeVisible();
});
