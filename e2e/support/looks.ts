import { readFileSync } from 'node:fs';
import { units } from '@homepoker/core/testing';
import { DESKTOP, expect, PHONE, SMALL_PHONE, test } from './index.ts';

const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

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

/** Options for `open`, guest names and stakes. */
export const LOOKS = {
  phone: [{ viewport: PHONE }, SHORT_NAMES],
  'small phone': [
    { viewport: SMALL_PHONE, locale: 'en-IN', appearance: 'light' },
    LONG_NAMES,
    LAKH,
  ],
  'large text': [{ viewport: PHONE, locale: 'en-IN', textScale: 2 }, LONG_NAMES, LAKH],
  desktop: [{ viewport: DESKTOP }, SHORT_NAMES],
};

/** The look for tests that run in only one. `LOOK='large text' npm run e2e` picks another. */
export const [look] = LOOKS[process.env.LOOK ?? 'phone'];

/** Text that runs off either side of the window. */
function overflowingText() {
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 0 && (left < -1 || right > innerWidth + 1);
    })
    .map((element) => element.textContent);
}

/** Amounts, counts and times that start on one line and end on another. */
function brokenFigures() {
  const FIGURE = /[+−]?\p{Sc}?\d(?:[\d.,:\u00a0\u202f]*[\d\p{Sc}])?/gu;
  const broken = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    // A link or a key is one long word, which has to break somewhere.
    if (/\S{24}/.test(text.data)) continue;
    for (const { 0: figure, index } of text.data.matchAll(FIGURE)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + figure.length);
      const [first, ...rest] = range.getClientRects();
      if (rest.some(({ top }) => top > first.top + first.height / 2))
        broken.push(`${figure} in "${text.data}"`);
    }
  }
  return broken;
}

async function axeViolations() {
  const options = { rules: { 'target-size': { enabled: true } }, resultTypes: ['violations'] };
  const { violations } = await globalThis.axe.run(document, options);
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Checks that the screen fits and passes axe. Outside CI, it saves a picture under test-results/. */
export async function inspect(device, name, landmark) {
  const { page } = device;
  await expect(device.text(landmark).first()).toBeVisible();
  if (!process.env.CI) await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  expect.soft(await page.evaluate(overflowingText), name).toEqual([]);
  expect.soft(await page.evaluate(brokenFigures), name).toEqual([]);
  // Sending axe to the page costs more than running it.
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(AXE);
  expect.soft(await page.evaluate(axeViolations), name).toEqual([]);
}
