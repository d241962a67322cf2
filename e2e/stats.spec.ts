import { units } from '@homepoker/core/testing';
import { expect, guest, test } from './support/index.ts';
import { inspect } from './support/looks.ts';

test('a season fills History, Stats, the rival page and the standings', async ({ group, open }) => {
  const { asha, ben, table, atTable } = group;
  const phone = await open(asha, '/stats');
  await expect(phone.text('No results yet')).toBeVisible();

  const night = (name, [mine, bens], setup = atTable) =>
    asha.playGame(
      [
        [asha.player, mine],
        [ben.player, bens],
        [guest('Carla'), -mine - bens],
      ],
      { name, ...setup },
    );
  await night('Opening night', [-20, 50]);
  await night('Level night', [0, 0]);
  await night('Big night', [65, -40]);
  await night('Last night', [15, 5]);
  await night('Goa trip', [-70, 10], { currency: 'INR', buyIn: units(100) });

  await expect(phone.page.getByRole('radio', { name: '−₹70' })).toBeVisible();
  await expect(phone.id('net')).toHaveText('+$60');
  await expect(phone.id('Games')).toHaveText('Games4');
  await expect(phone.id('Win rate')).toContainText('50%');
  await expect(phone.id('Best night')).toContainText('+$65');
  await expect(phone.id('Worst night')).toContainText('−$20');
  await inspect(phone, 'stats', 'Rivals');

  const chart = phone.page.getByRole('slider', { name: 'Net over time' });
  await chart.press('ArrowLeft');
  await expect(chart).toHaveAttribute('aria-valuetext', /\+\$65 · total \+\$45$/);
  await chart.hover({ position: { x: 2, y: 40 } });
  await expect(phone.id('chart point')).toContainText('−$20 · total −$20');

  await phone.tap('Filter');
  await phone.choose('One-off games');
  await phone.tap('Done');
  await phone.page.reload();
  await expect(phone.id('net')).toHaveText('−₹70');
  await phone.tap('Period: All time');
  await phone.tap('Count all');
  await phone.tap('Done');

  await phone.id('rival Ben').getByText('Ahead in 2 of 4').click();
  await expect(phone.id('record')).toContainText('behind in 1 · level in 1');
  await expect(phone.id('record')).toContainText('You finished ahead in the last 2.');
  await expect(phone.id('total You')).toContainText('+$60');
  await expect(phone.id('total Ben')).toContainText('+$15');
  await inspect(phone, 'rival', 'You +$65 · they −$40');

  await phone.page.goto(`/table/${table.id}`);
  await expect(phone.id(/^standing /)).toHaveText([
    '1Asha (you)4 games · 2 wins+$60',
    '2Ben4 games · 2 wins+$15',
    '3Carla4 games · 0 wins−$75',
  ]);
  await phone.tap('See all games');
  await expect(phone.text('Opening night')).toBeVisible();
  await expect(phone.text('Goa trip')).toBeHidden();
  await phone.tap('Table: Thursday crew');
  await phone.choose('All games');
  await inspect(phone, 'history', 'Goa trip');

  await phone.loseSignal();
  await phone.page.goto('/stats');
  await expect(phone.id('net')).toHaveText('+$60');
});

test('History loads older games a page at a time', async ({ signIn, open }) => {
  const asha = await signIn('Asha');
  for (let number = 1; number <= 21; number += 1) {
    await asha.playGame([[asha.player, 0]], { name: `Night ${number}` });
  }
  const phone = await open(asha, '/history');
  await expect(phone.text(/^Night \d+$/)).toHaveCount(20);
  await phone.tap('Show older games');
  await expect(phone.text(/^Night \d+$/)).toHaveCount(21);
  await expect(phone.button('Show older games')).toBeHidden();
  await phone.text(/^Night 1$/).click();
  await expect(phone.text('Your result')).toBeVisible();
});
