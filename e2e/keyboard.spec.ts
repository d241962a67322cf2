import { DEALT_SETUP, tournamentSetup } from '@homepoker/core/testing';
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

/** Notes how many cards were on the board when the page first said who won. */
function watchForWinner() {
  new MutationObserver(() => {
    if (!/(Asha|Ben) wins|You win| split /.test(document.body.innerText)) return;
    const board = document.querySelector('[data-testid=board]');
    globalThis.cardsAtResult ??= board.getAttribute('aria-label').split(', ').length;
  }).observe(document.body, { subtree: true, childList: true, characterData: true });
}

test('a dealt all-in works by keyboard, and the ledger beside it waits for the river', async ({
  group: { asha, ben, atTable },
  open,
}) => {
  const { id } = await asha.createGame({
    ...tournamentSetup({ payoutPct: [100] }),
    mode: DEALT_SETUP.mode,
    holdem: { blinds: null, ownPhones: true },
    ...atTable,
  });
  await ben.do(id, { type: 'rsvp', player: ben.player, rsvp: 'yes' });
  await asha.do(id, { type: 'start', players: [asha.player, ben.player] });
  const host = await open(asha, `/game/${id}`, { viewport: DESKTOP });
  await reach(host, { role: 'slider', label: 'Amount' }, 'End');
  await reach(host, /^All in /);
  await reach(host, 'All in');
  await expect(host.text('Waiting for Ben')).toBeVisible();

  await host.page.evaluate(watchForWinner);
  await ben.api(`POST /api/dealt/${id}/moves`, { handNo: 1, turn: 1, move: { kind: 'call' } });
  await expect.poll(() => host.page.evaluate(() => globalThis.cardsAtResult)).toBe(5);
});
