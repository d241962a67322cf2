import { DESKTOP, expect, test } from './support/index.ts';

const MOST_STOPS = 40;

/** Tabs to the control whose name matches, which must show its focus, and presses Enter. */
async function reach({ page }, name, key = 'Enter') {
  const control = page
    .locator('body:not(:has([aria-modal])), [aria-modal]')
    .last()
    .getByRole(name.role ?? 'button', { name: name.label ?? name })
    .first();
  await expect(control).toBeEnabled();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let stop = 0; stop < MOST_STOPS && !(await hasFocus()); stop += 1)
    await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
  await expect(control).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press(key);
}

test('a whole night works by keyboard alone', async ({ signIn, open }) => {
  const host = await open(await signIn('Asha'), '/', { viewport: DESKTOP });
  const enter = async (field, text) => {
    await expect(host.field(field)).toBeFocused();
    await host.page.keyboard.type(text);
    await host.page.keyboard.press('Enter');
  };
  await reach(host, 'New game');
  await expect(host.field(/^Buy-in/)).toBeFocused();
  await reach(host, { role: 'radio', label: 'Cash' }, 'ArrowLeft');
  await expect(host.page.getByRole('radio', { name: 'Diwali', checked: true })).toBeFocused();
  await host.page.keyboard.press('ArrowRight');
  await reach(host, { role: 'textbox', label: /^Buy-in/ }, 'End');
  await enter(/^Buy-in/, '20');
  await reach(host, { role: 'textbox', label: 'Add guests' }, 'End');
  await enter('Add guests', 'Ben, Carla');
  await reach(host, { role: 'checkbox', label: 'Carla' }, 'Space');
  await reach(host, /^Start 2 players/);
  await reach(host, /^2× .* Ben/, 'Space');
  await expect(host.id('pot')).toHaveText('$80');

  await reach(host, /^Ben/);
  await expect(host.field('Amount')).toBeFocused();
  await host.page.keyboard.press('Escape');
  await expect(host.button(/^Ben/).first()).toBeFocused();

  await reach(host, 'More');
  await reach(host, /^Chips/);
  await reach(host, { role: 'textbox', label: /^Chip total/ }, 'End');
  await enter(/^Chip total/, '200');
  await expect(host.sheet).toBeHidden();
  await expect(host.button('More')).toBeFocused();

  await reach(host, 'Settle up');
  await enter('Chip total', '700');
  await expect(host.text('Cash out Ben')).toBeVisible();
  await enter('Chip total', '100');
  await reach(host, 'End game');
  await reach(host, 'End game');
  await reach(host, /^Mark paid: Ben pays you \$50/);
  await expect(host.text('All paid')).toBeVisible();
  await reach(host, { role: 'link', label: 'History' });
  await expect(host.button(/2 players.*\+\$50/)).toBeVisible();
});
