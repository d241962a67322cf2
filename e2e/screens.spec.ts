import { AxeBuilder } from '@axe-core/playwright';
import { units } from '@homepoker/core/testing';
import { fillTable } from './support/evening.ts';
import { DESKTOP, expect, PHONE, SMALL_PHONE, test } from './support/index.ts';

const SHORT_NAMES = ['Carla', 'Dev', 'Elif', 'Femi'];
const LONG_NAMES = [
  'Venkatanarasimharaju',
  'Alexandria Featherstonehaugh',
  'Krishnamurthy Subramaniam',
  'Maximiliano de la Cruz',
  'Oluwafunmilayo Adeyemi',
  'Bartholomew Higginbotham',
  'Lakshminarayanan Iyer',
];
const LAKH = { currency: 'INR', buyIn: units(100_000) };

const LOOKS = {
  phone: [{ viewport: PHONE }, SHORT_NAMES],
  'small phone': [
    { viewport: SMALL_PHONE, locale: 'en-IN', appearance: 'light' },
    LONG_NAMES,
    LAKH,
  ],
  'large text': [{ viewport: PHONE, locale: 'en-IN', textScale: 2 }, LONG_NAMES, LAKH],
  desktop: [{ viewport: DESKTOP }, SHORT_NAMES],
};

/** Text that runs off either side of the window. */
function overflowingText() {
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 0 && (left < -1 || right > innerWidth + 1);
    })
    .map((element) => element.textContent);
}

// Each screen is also saved as a picture under test-results/, to be looked at.
for (const [look, [options, names, stakes]] of Object.entries(LOOKS)) {
  test(`every screen fits and passes axe: ${look}`, async ({ signIn, open }, testInfo) => {
    const accounts = [await signIn('Asha'), await signIn('Ben')];
    const { table, live, closed, scheduled, settling } = await fillTable(accounts, names, stakes);

    async function inspect(device, name, landmark) {
      await expect(device.text(landmark).first()).toBeVisible();
      await device.page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
      expect.soft(await device.page.evaluate(overflowingText), name).toEqual([]);
      const { violations } = await new AxeBuilder({ page: device.page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
        .setLegacyMode()
        .analyze();
      expect
        .soft(
          violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
          name,
        )
        .toEqual([]);
    }

    await inspect(await open(null, '/', options), 'sign-in', 'Create an account');
    const host = await open(accounts[0], '/', options);
    const visit = async (name, path, landmark) => {
      await host.page.goto(path);
      await inspect(host, name, landmark);
    };
    await inspect(host, 'home', 'Upcoming');
    await visit('settings', '/settings', 'Appearance');
    await visit('new-game', '/new-game', 'One-off game');
    await visit('table', `/table/${table.id}`, 'Recent games');
    await host.tap('Invite');
    await inspect(host, 'invite', 'Replace link');
    await visit('lobby', `/game/${scheduled.id}`, 'Add guests');
    await visit('live', `/game/${live.id}`, 'on the table');
    await host.openPlayer('Ben');
    await host.key(45);
    await inspect(host, 'keypad', 'Save cash-out');
    await visit('settle-up', `/game/${(await settling()).id}`, 'The books balance');
    await host.id('payment').first().click();
    await inspect(host, 'payment', 'Who pays');
    await visit('summary', `/game/${closed.id}`, 'Your result');

    const member = await open(accounts[1], '/', options);
    await inspect(member, 'member-home', 'Upcoming');
    await member.page.goto(`/game/${live.id}`);
    await inspect(member, 'member-live', 'on the table');
  });
}
