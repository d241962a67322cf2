import { expect, SMALL_PHONE, test } from './support/index.ts';
import { inspect } from './support/looks.ts';

test('acceptance 10: a public hand moves play chips and Public stats, and not Friends stats', async ({
  server,
  group: { asha, ben },
  open,
}) => {
  await asha.playGame([
    [asha.player, 60],
    [ben.player, -60],
  ]);
  const friendsBefore = await asha.api('GET /api/stats');
  const first = await open(asha, '/public');
  const second = await open(ben, '/public', { reducedMotion: 'reduce' });
  await expect(first.id('play chips')).toHaveText('10,000');
  await inspect(first, 'lobby', 'Open tables');
  await first.tap('Sit at Table 3');
  await expect(first.text('Waiting for another player')).toBeVisible();
  await second.tap('Sit at Table 3');

  // The first to sit has the button. The slider works by keyboard.
  await expect(first.button('Call 25')).toBeEnabled();
  await first.page.getByRole('slider', { name: 'Amount' }).press('ArrowRight');
  await first.page.keyboard.press('ArrowRight');
  await first.tap('Raise to 150');
  await second.tap('Raise to 250');
  await expect(first.id('my seat')).toContainText('150 in');
  await first.tap('Call 100');
  await expect(second.button('Bet 50')).toBeEnabled();
  await expect(first.page.getByRole('textbox')).toHaveCount(0);
  await expect(first.text(/Ben|Asha/)).toHaveCount(0);
  const cardsOf = (device, id) => device.id(id).getAttribute('aria-label');
  const [held, flop] = [await cardsOf(second, 'my cards'), await cardsOf(second, 'board')];
  expect(flop.split(', ')).toHaveLength(3);
  await expect(first.page.getByRole('img', { name: held.split(', ')[0] })).toHaveCount(0);

  // The hand outlasts the server.
  await server.stop();
  await expect(second.text('Dealt play needs a connection')).toBeVisible();
  await server.start();
  await Promise.all(
    [first, second].map(({ page }) => page.evaluate(() => dispatchEvent(new Event('online')))),
  );
  await expect(second.button('Bet 50')).toBeEnabled();
  expect([await cardsOf(second, 'my cards'), await cardsOf(second, 'board')]).toEqual([held, flop]);

  await first.tick('Check/fold');
  await second.choose('½ pot');
  await inspect(second, 'heads-up', 'Pot 500');
  await second.tap('Bet 250');
  await expect(second.text('You win 500')).toBeVisible();
  await second.tap('Table menu');
  await second.tap(/^Last hand/);
  await expect(second.sheet).toContainText('You bet 250');
  await inspect(second, 'last hand', 'Before the flop');

  // A second hand may have been dealt by now, so each figure is checked against the server's own.
  await first.tap('Table menu');
  await first.tap(/^Leave the table/);
  await ben.api('DELETE /api/public/tables/3/seat');
  const { hands, net, chipsOverTime } = await asha.api('GET /api/public/stats');
  expect(chipsOverTime.slice(0, 2).map(({ chips }) => chips)).toEqual([10_000, 9_750]);
  await first.page.getByRole('link', { name: 'Stats' }).click();
  await expect(first.id('net')).toHaveText('+$60');
  await first.choose('Public');
  await expect(first.id('public net')).toHaveText(`−${-net}`);
  await expect(first.id('Hands')).toHaveText(`Hands${hands}`);
  await inspect(first, 'public stats', 'Play chips won or lost');
  await first.page.getByRole('link', { name: 'Public' }).click();
  await expect(first.id('play chips')).toHaveText((10_000 + net).toLocaleString('en-US'));
  expect(await asha.api('GET /api/stats')).toEqual(friendsBefore);
});

test('nine seats fit a small phone, and a showdown says who won and why', async ({
  signIn,
  open,
}) => {
  const players = [];
  for (const name of 'ABCDEFGHI') players.push(await signIn(name));
  const phone = await open(players[0], '/public-table/4', {
    viewport: SMALL_PHONE,
    appearance: 'light',
  });
  await expect(phone.text('Sit to play the next hand')).toBeVisible();
  await Promise.all(players.map((player) => player.api('PUT /api/public/tables/4/seat')));
  await expect(phone.id('my cards')).toBeVisible();

  async function playOthers() {
    for (;;) {
      const views = await Promise.all(players.map((player) => player.api('GET /api/dealt/4')));
      const { hand } = views[0].shared.table;
      const index = views.findIndex(({ own }) => own.seatId === hand.seatIds[hand.betting.toAct]);
      if (index <= 0) return;
      const turn = { handNo: hand.no, turn: hand.betting.moves.length, move: { kind: 'call' } };
      await players[index].api('POST /api/dealt/4/moves', turn);
    }
  }
  await playOthers();
  await phone.choose('All in');
  await inspect(phone, 'nine seats', /^Pot /);
  const boxes = await phone.page
    .locator('[data-testid^="seat "], [data-testid="my seat"], [data-testid="board"]')
    .evaluateAll((all) => all.map((each) => each.getBoundingClientRect().toJSON()));
  const overlaps = (a, b) =>
    a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  expect(boxes).toHaveLength(10);
  expect(boxes.filter((a) => boxes.some((b) => overlaps(a, b)))).toEqual([]);

  await phone.tap('All in 10,000');
  await phone.tap('All in');
  await expect(phone.id('my seat')).toContainText('All in');
  await playOthers();
  await expect(phone.text(/(wins?|split) 90,000/)).toBeVisible();
  await expect(phone.page.getByRole('status').filter({ hasText: /90,000/ })).toContainText(
    /pair|kind|straight|flush|house|high/i,
  );
  await phone.page.screenshot({ path: test.info().outputPath('showdown.png') });
});
