import { standingsOf } from '@homepoker/core';
import { bustOut, tournamentSetup, units } from '@homepoker/core/testing';
import { expect, guest, test } from './support/index.ts';
import { inspect } from './support/looks.ts';

const TV = { width: 1920, height: 1080 };
const GUESTS =
  'Carla Dev Elif Femi Gus Hana Ivo Jun Kai Lena Milo Nia Omar Pia Quinn Rosa Sam Tara'.split(' ');

test('a host sets up a tournament, is told what is wrong, and the table remembers it', async ({
  open,
  group,
  server,
}) => {
  const { asha, table } = group;
  const host = await open(asha, `/new-game?tableId=${table.id}`);
  await host.choose('Tournament');
  await host.field(/^Buy-in/).fill('20');

  await host.tap(/^Prizes/);
  await host.field('Players expected').fill('6');
  await host.tap('Usual for 6: pay 2 places');
  await host.field('2nd (%)').fill('29,5');
  await expect(host.text('The prizes add up to 99.5%: 0.5% short.')).toBeVisible();
  await host.field('1st (%)').fill('70.5');
  await expect(host.sheet.getByRole('radio')).toHaveText(['Exact', '$1', '$5', '$10']);
  await host.choose('$5');
  await inspect(host, 'prizes', '$85');
  await host.tap('Save');

  await host.tap(/^Blinds/);
  await host.tap('Fit to my night');
  await expect(host.field('Players')).toHaveValue('6');
  await host.field('Starting stack').fill('5,000');
  await host.tap('Make the levels');
  await host.id('level 1').click();
  await host.field('Big blind').fill('20');
  await host.tap('Done');
  await expect(host.text('The big blind must be at least 25: 5 too low.')).toBeVisible();
  await host.field('Big blind').fill('25');
  await host.field('Break after (minutes)').fill('5');
  await host.tap('Done');
  await host.tap('Save');

  await host.tap(/^Bounty and re-entry/);
  await host.field(/^Bounty/).fill('25');
  await host.tick('Re-entry');
  await host.tick('Rebuys');
  await host.tick('One add-on each');
  await host.field('Last level for entry').fill('4');
  await expect(host.text(/must be less: this is \$5 more/)).toBeVisible();
  await host.tap('Close');
  await host.tap('Not now');
  await host.field(/^Bounty/).fill('5');
  await host.tap('Save');

  await host.tap('Create game');
  await host.field('Add guests').fill('Carla, Dev, Elif');
  await host.tap(/^Start/);
  await expect(host.id('blinds')).toHaveText('25 / 25');
  await host.openPlayer('Elif');
  await host.tap(/^Did not play/);

  await test.step('the clock waits while a TV on the home network shows the seat draw', async () => {
    const gameId = new URL(host.page.url()).pathname.split('/').at(-1);
    const { code } = await asha.api(`POST /api/games/${gameId}/watch`);
    const baseURL = server.url.replace('127.0.0.1', 'poker.test');
    const tv = await open(null, `/watch/${code}/tv`, { baseURL, viewport: TV });
    await host.choose('Seats');
    await host.tap(/^Draw seats/);
    await expect(host.id('level')).toHaveText('Level 1 · Paused');
    await expect(tv.id(/^tv /)).toHaveText([/^\D+1$/, /^\D+2$/, /^\D+3$/]);
    // Plain HTTP has no wake lock, so a playing video is what keeps the screen on.
    await expect(tv.page.locator('video')).toHaveJSProperty('paused', false);
    await expect(tv.page.locator('video')).toHaveJSProperty('videoWidth', 2);
    await host.tap('Resume');
    await expect(tv.id('blinds')).toHaveText('25 / 25');
    await tv.page.close();
  });

  await host.tap('More');
  await host.tap(/^Add-ons/);
  for (const [name, taken] of [
    ['Carla', 1],
    ['Dev', 2],
    ['Carla', 1],
    ['Dev', 0],
  ]) {
    await host.tick(name);
    await expect(host.text(`${taken} of 3 taken`)).toBeVisible();
  }
  await host.tap('Done');
  await host.choose('Blinds');
  await expect(host.id('level 1')).toContainText('Now');
  await host.choose('Players');
  await host.tap('Rebuy: Dev');
  await expect(host.id('Prize pool')).toContainText('$65');

  await host.tap('More');
  await host.tap(/^Blinds and prizes/);
  await host.tap(/^Prizes/);
  for (const label of ['Pay one place more', 'Pay one place more']) await host.tap(label);
  await expect(host.text('4 paid places for 3 players: 1 too many.')).toBeVisible();
  for (const label of ['Close', 'Discard', 'Close', 'More', /^Close entry/, 'Close entry'])
    await host.tap(label);
  await expect(host.text('The host has closed entry.')).toBeVisible();
  await expect(host.button(/^Rebuy/)).toHaveCount(0);
  // Heads-up, nobody need say who won the bounty.
  for (const label of ['Bust out: Dev', 'Asha', 'Bust out: Carla']) await host.tap(label);

  await expect(host.text('Asha wins')).toBeVisible();
  await host.tap('Settle up');
  // $50 of the $65 pool after rounding, and three bounties, less her buy-in.
  await expect(host.id('result Asha')).toContainText(/1st.*\+\$45/);

  await host.page.goto(`/new-game?tableId=${table.id}`);
  await host.choose('Tournament');
  await expect(host.text('2 places paid · 70.5 / 29.5%')).toBeVisible();
  await expect(host.text(/^5,000 chips · from 25 \/ 25/)).toBeVisible();
  await expect(
    host.text('$5 bounty · Re-entry through level 4 · $20 rebuys · $20 add-on'),
  ).toBeVisible();
});

test('20 players with bounties play down to a three-way deal, with the TV beside them', async ({
  open,
  group,
}) => {
  const { asha, ben, atTable } = group;
  const players = [asha.player, ben.player, ...GUESTS.map(guest)];
  const idOf = (name) => players.find((player) => player.name === name).id;
  const setup = tournamentSetup({
    payoutPct: [45, 27, 18, 10],
    bounty: units(10),
    reentryAllowed: true,
  });
  const { id } = await asha.startGame(players.slice(0, -1), {
    ...setup,
    ...atTable,
    buyIn: units(50),
  });
  const host = await open(asha, `/game/${id}`);
  await host.tap('Watch link and TV view');
  await host.tap('Make a watch link');
  const link = await host.text(/\/watch\//).textContent();
  await host.tap('Close');
  const tv = await open(null, link, { viewport: TV });
  await tv.tap('TV view');
  await expect(tv.id('blinds')).toHaveText('50 / 100');

  async function knockOut(loser, winner) {
    await host.tap(`Bust out: ${loser}`);
    await host.tap(winner);
    await expect(host.id('last entry')).toContainText(`${winner} knocked out ${loser}`);
  }

  await test.step('late entry, a knockout, its undo and a re-entry, with no signal', async () => {
    await host.loseSignal();
    await host.tap('Late entry');
    await host.field('Name').fill('Tara');
    await host.tap('Add and buy in');
    await knockOut('Dev', 'Ben');
    await host.tap('Undo');
    await knockOut('Dev', 'Asha');
    await expect(host.id('player Dev')).toContainText(/20th so far.*Pending/);
    await host.tap('Re-enter: Dev');
    await host.regainSignal();
    await expect(tv.id('Players left')).toContainText('20 of 2021 entries');
    await expect(tv.id('Prize pool')).toContainText('$840');
    await expect(tv.id('Average stack')).toContainText('10,500');
    await host.tap('Next level');
    await expect(tv.id('level')).toHaveText('Level 2 · Blinds up');
    await inspect(tv, 'tv', '$378');
    await host.page
      .getByRole('status')
      .filter({ hasText: 'Blinds up' })
      .getByRole('button')
      .click();
  });

  await test.step('a shared knockout of two players on one hand', async () => {
    await host.tap('Bust out: Tara');
    await host.tap(/^Several/);
    await expect(host.text(/a bounty goes to the pool/)).toBeVisible();
    await host.tick('Ben');
    await host.tap('Another player went out');
    await host.tap('Sam');
    // Ticked for Tara alone, and Sam follows.
    await host.sheet.getByRole('checkbox', { name: 'Carla' }).first().click();
    for (const stack of await host.field('Chips before the hand').all()) await stack.fill('800');
    await host.tap('Bust out 2 players');
    await expect(host.id('player Sam')).toContainText('Tied 19th');
    await expect(host.id('player Ben')).toContainText('2 knockouts · $10');
    await host.tap(/^Open the log/);
    await expect(host.sheet.getByRole('listitem').filter({ hasText: /Sam|Tara/ })).toHaveText([
      /^Ben and Carla knocked out Sam for\s\$10.*Undo all 2$/,
      /^Ben and Carla knocked out Tara for\s\$10.*Undo all 2$/,
      /^Tara bought in/,
      /^Sam bought in/,
    ]);
    await host.tap('Close');
  });

  await test.step('a seat draw, and the prompt to close a table', async () => {
    await host.choose('Seats');
    await host.tap('Draw seats');
    await expect(host.text(/^Table \d · 9 players/)).toHaveCount(2);
    const drawn = async () => (await asha.game(id)).play.draw;
    await expect.poll(drawn).not.toBeNull();
    const { chairs } = await drawn();
    // The host's moves must reach the server before those players are put out behind its back.
    const tableSizes = async () => {
      const game = await asha.game(id);
      const { stillIn } = standingsOf(game);
      const taken = game.play.draw.chairs.filter(({ seatId }) => stillIn.includes(seatId));
      return Object.values(Object.groupBy(taken, ({ table }) => table)).map(({ length }) => length);
    };
    // The last four hold at most four of a table's nine chairs.
    const leaving = GUESTS.slice(2, -2).map(idOf);
    const [first, second] = leaving.filter((seatId) =>
      chairs.some((chair) => chair.seatId === seatId && chair.table === 1),
    );
    await asha.do(id, bustOut(first, asha.id), bustOut(second, asha.id));
    await expect(host.text(/^Move \w+ to table 1, seat \d/)).toBeVisible();
    await host.tap('Moved');
    await expect(host.text(/^Table \d · 8 players/)).toHaveCount(2);
    await expect.poll(tableSizes).toEqual([8, 8]);
    const rest = leaving.filter((seatId) => seatId !== first && seatId !== second);
    await asha.do(id, ...rest.slice(0, 7).map((seatId) => bustOut(seatId, asha.id)));
    await expect(host.text('Time for the final table')).toBeVisible();
    const isOneMove = await host.button('Moved').isVisible();
    for (const label of isOneMove ? ['Moved'] : ['See who', 'All moved']) await host.tap(label);
    await expect(host.text(/^Table \d · 9 players/)).toHaveCount(1);
    await expect.poll(tableSizes).toEqual([9]);
    await asha.do(id, ...rest.slice(7).map((seatId) => bustOut(seatId, asha.id)));
  });

  await host.choose('Players');
  await knockOut('Dev', 'Carla');
  await expect(host.id('player Dev')).toContainText('Out · 4th · $84 prize');
  await expect(host.button(/^Re-enter/)).toHaveCount(0);
  await expect(tv.id('Players left')).toContainText('3 of 20');
  await expect(tv.id('prize 4')).toHaveText('4th$84Dev');
  await inspect(host, 'live', '3 of 20');

  await test.step('the deal', async () => {
    await host.choose('Prizes');
    await host.tap('Make a deal');
    const stacks = { Asha: '105,000', Ben: '63000', Carla: '42000' };
    for (const [name, chips] of Object.entries(stacks))
      await host.field(`${name}: chips`).fill(chips);
    await expect(host.id('suggested Asha')).toHaveText('Asha$252$302.40$290.25');
    await host.choose('ICM');
    await host.field('Asha: share').fill('290');
    await inspect(host, 'deal', 'This is $0.25 short of the $756 left to win.');
    await expect(host.button('Review the deal')).toBeDisabled();
    await host.field('Ben: share').fill('246');
    await host.field('Carla: share').fill('220');
    await host.field('Carla: chips').fill('4200');
    await host.tap('Review the deal');
    await expect(host.text('They come to 172,200, and 210,000 are in play.')).toBeVisible();
    await host.tap('Make the deal');
  });

  // Her share, 15 bounties and her own, less her buy-in.
  await expect(host.id('result Asha')).toContainText('+$400');
  await expect(host.id('result Dev')).toContainText(/4th · won \$84.*−\$16/);
  await host.id('result Ben').click();
  await expect(host.id('statement line')).toHaveText([
    /^Buy-in.*−\$50/,
    /^Share of the dealOf \$756 left to win.*\+\$246/,
    /^Knocked out TaraShared bounty.*\+\$5/,
    /^Knocked out SamShared bounty.*\+\$5/,
    /^Own bounty.*\+\$10/,
    /^Result.*\+\$216/,
  ]);
  await host.tap('Close');
  await host.tap('End game');
  await host.tap('End game');
  await expect(host.text('Your result')).toBeVisible();
  await expect(tv.id('headline')).toHaveText('3 players made a deal');
  await expect(tv.id(/^tv 1st\s+Asha/)).toContainText('$450');
  await expect.poll(async () => (await asha.game(id)).status).toBe('closed');
  expect(standingsOf(await asha.game(id)).players.get(ben.id)).toMatchObject({
    place: 2,
    prize: units(246),
  });
});
