import { units } from '@homepoker/core/testing';
import { expect, guest, test } from './support/index.ts';
import { inspect } from './support/looks.ts';

test('a guest follows a game by its watch link, until the host turns it off', async ({
  group: { asha, ben, atTable },
  open,
}) => {
  const elif = guest('Elif');
  const { id } = await asha.startGame([asha.player, ben.player, elif], atTable);
  const host = await open(asha, `/game/${id}`);
  const openWatchLink = () => host.tap('More').then(() => host.tap(/^Watch link/));
  await openWatchLink();
  await host.tap('Make a watch link');
  const visitor = await open(null, await host.id('watch link').textContent());
  await host.tap('Close');
  await expect(visitor.id('pot')).toHaveText('$60');
  await asha.do(id, { type: 'rebuy', seatId: elif.id, multiplier: 1 });
  await expect(visitor.id('player Elif')).toContainText('$40 in');
  await inspect(visitor, 'watching', 'Pot');

  await visitor.loseSignal();
  await expect(visitor.text('These figures may be out of date')).toBeVisible();
  const cashOuts = [
    [asha, 55],
    [ben, 15],
    [elif, 10],
  ].map(([{ id: seatId }, figure]) => ({
    type: 'cashOut',
    seatId,
    amount: units(figure),
    playsOn: false,
  }));
  await asha.endGame(await asha.do(id, ...cashOuts, { type: 'settle' }));
  await visitor.regainSignal();
  await visitor.tap('See who I pay');
  await visitor.choose('Elif');
  await expect(visitor.id('payment').first()).toContainText('You pay Asha $30');
  await visitor.page.reload();
  await inspect(visitor, 'watched payments', 'You pay Asha $30');
  await visitor.tap('TV view');
  await expect(visitor.id(/^tv /)).toHaveText([
    'Asha+$35',
    'Ben−$5',
    'Elif−$30',
    'Ben pays Asha$5',
    'Elif pays Asha$30',
  ]);

  await openWatchLink();
  await host.tap(/^Turn off/);
  await expect(visitor.text('This link is off')).toBeVisible();
  await expect(visitor.text('Asha')).toHaveCount(0);

  await host.page.goto('/watch');
  await inspect(host, 'link cut short', 'There is nothing at this address');
});
