import { readFile } from 'node:fs/promises';
import { expect, guest, test } from './support/index.ts';
import { inspect } from './support/looks.ts';

test('a weekly night in another zone fills up, is moved, and is followed by the next', async ({
  group: { asha, ben, table },
  signIn,
  open,
}) => {
  const carla = await signIn('Carla');
  await carla.api(`POST /api/invites/${table.inviteCode}`);
  const [host, member] = [await open(asha, `/new-game?tableId=${table.id}`), await open(ben)];
  await host.field(/Buy-in/).fill('20');
  await host.choose('Later');
  await host.page.getByLabel('Date and time').fill('2099-03-05T20:00');
  await host.tap('Time zone: UTC');
  await host.field(/^Search/).fill('kolkata');
  await expect(host.button(/^Kolkata/)).toContainText('India Standard Time');
  await host.field(/^Search/).fill('los ang');
  await host.tap(/^Los Angeles/);
  await host.field('Place').fill('12 Hill Road');
  await host.field('Seat limit').fill('1');
  await host.choose('Weekly');
  await host.tap('Create game');
  await inspect(host, 'schedule', 'A seat limit is a whole number from 2 to 200.');
  await host.field('Seat limit').fill('2');
  await host.tap('Create game');
  await expect(host.text(/Thu, Mar 5, 8:00\sPM Los Angeles time · 2099/)).toBeVisible();

  await expect(member.text(/1 of 2 going/)).toBeVisible();
  const [{ id }] = (await carla.api('GET /api/home')).games;
  const carlaSays = (rsvp) => carla.do(id, { type: 'rsvp', player: carla.player, rsvp });
  await carlaSays('yes');
  await member.choose('Going');
  await expect(member.text('You are on the waiting list')).toBeVisible();
  await carlaSays('no');
  await expect(member.page.getByRole('radio', { name: 'Going' })).toBeChecked();
  await expect(member.text('You are on the waiting list')).toHaveCount(0);

  await host.tap('Edit');
  await host.page.getByLabel('Date and time').fill('2099-03-06T19:00');
  await expect(host.text('The next night is Thu, Mar 12')).toBeVisible();
  await expect(host.page.getByRole('radio', { name: 'Now' })).toHaveCount(0);
  await host.tap('Save');
  await member.tap(/Friday game.*Fri 7:00\sPM Los Angeles time/);
  await inspect(member, 'invited', '12 Hill Road');
  const downloading = member.page.waitForEvent('download');
  await member.tap('Add to calendar');
  expect(await readFile(await (await downloading).path(), 'utf8')).toContain(
    'DTSTART:20990307T030000Z',
  );

  await host.tap('Cancel game');
  await host.tap('Cancel game');
  await member.tap('Back');
  // The clocks went forward on 8 March.
  await expect(member.button(/Thursday game.*Thu 8:00\sPM Los Angeles time/)).toContainText('12');
});

test('a nudge reaches the payer, and Same as last time starts a game with no signal', async ({
  group: { asha, ben, atTable },
  open,
}) => {
  const results = [
    [asha.player, 15],
    [ben.player, -15],
    [guest('Elif'), 0],
    [guest('Femi'), 0],
  ];
  await asha.playGame(results, atTable);
  await asha.createGame({ ...atTable, name: 'Missed night', scheduledAt: Date.now() - 86_400_000 });
  const [host, member] = [await open(asha), await open(ben)];
  await host.tap(/tap to nudge/);
  await host.tap(/^Nudge Ben/);
  await expect(host.button(/^Nudged Ben/)).toBeDisabled();
  await host.tap('Close');
  await expect(member.text('sent a reminder')).toBeVisible();
  await expect(member.text('Missed night')).toHaveCount(0);
  await expect(host.button(/Missed night/)).toContainText('Never started');
  await inspect(host, 'home', 'Same as last time');

  await host.loseSignal();
  await host.tap(/^Same as last time/);
  await host.tick('Femi');
  await host.tap(/^Start/);
  await expect(host.id('pot')).toHaveText('$300');
  await host.regainSignal();
  await expect(member.button(/^Live/)).toContainText('$300');
  expect((await asha.api('GET /api/home')).tables[0].guests).toHaveLength(2);
});
