import { tournamentSetup, units } from '@homepoker/core/testing';
import { expect, guest, test } from './support/index.ts';

test('a full field of 200 finds a winner at another table, and can still close entry', async ({
  open,
  signIn,
}) => {
  const asha = await signIn('Asha');
  const guests = Array.from({ length: 199 }, (_, at) => guest(`Guest ${at}`));
  const setup = tournamentSetup({ bounty: units(5), addOn: { price: units(10), chips: 5_000 } });
  const { id } = await asha.startGame([asha.player, ...guests], setup);
  const { chairs } = (await asha.do(id, { type: 'drawSeats', chairsPerTable: 10 })).play.draw;
  const tableOf = (player) => chairs.find(({ seatId }) => seatId === player.id).table;
  const { name } = guests.find((player) => tableOf(player) !== tableOf(asha.player));

  const host = await open(asha, `/game/${id}`);
  await host.tap('Bust out: Asha');
  await host.tap('Other tables');
  await host.field('Find the player').fill(name);
  await host.tap(name);
  await expect(host.id('last entry')).toContainText(`${name} knocked out Asha`);
  // The button that opened the sheet is gone, and the keyboard carries on from its place.
  await expect(host.id('player Asha')).toHaveAttribute('tabindex', '-1');
  await host.page.keyboard.press('Tab');
  await expect(host.id('player Asha').getByRole('button')).toBeFocused();

  await host.tap('More');
  await expect(host.button(/^Add-ons/, host.sheet)).toBeVisible();
  await host.tap(/^Close entry/);
  await host.tap('Close entry');
  await expect(host.id('player Asha')).toContainText(/Out · 200th$/);
});
