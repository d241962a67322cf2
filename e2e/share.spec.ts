import { readFileSync } from 'node:fs';
import { expect, guest, test } from './support/index.ts';
import { inspect } from './support/looks.ts';

/** The image's size, and how many of its pixels have each of these colours. */
async function readPixels({ base64, colours }) {
  const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  const image = await createImageBitmap(new Blob([bytes]));
  const { width, height } = image;
  const canvas = new OffscreenCanvas(width, height).getContext('2d');
  canvas.drawImage(image, 0, 0);
  const pixels = new DataView(canvas.getImageData(0, 0, width, height).data.buffer);
  const counts = colours.map(() => 0);
  for (let at = 0; at < pixels.byteLength; at += 4) {
    const index = colours.indexOf(pixels.getUint32(at) >>> 8);
    if (index >= 0) counts[index] += 1;
  }
  return { width, counts };
}

test('results leave as an image and as text, with or without a share sheet', async ({
  group: { asha, ben, atTable },
  open,
}) => {
  const results = [
    [asha.player, -20],
    [ben.player, 65],
    [guest('<b>Carla</b>'), -45],
    [guest('Dev'), 0],
  ];
  const game = await asha.playGame(results, { ...atTable, name: 'Thursday/game' });
  const paid = game.transfers.find(({ fromSeatId }) => fromSeatId === asha.id);
  await asha.do(game.id, { type: 'markPaid', transferId: paid.id, paid: true });

  const permissions = ['clipboard-read'];
  const phone = await open(ben, `/game/${game.id}`, { permissions, deviceScaleFactor: 2 });
  await phone.tap('Share results');
  await expect(phone.button('Save image')).toBeEnabled();
  await inspect(phone, 'share', 'Still to pay');
  await phone.tap('Copy text');
  const copied = await phone.page.evaluate(() => navigator.clipboard.readText());
  expect(copied.split('\n\n').slice(1)).toEqual([
    '1. Ben +$65\n2. Dev $0\n3. Asha −$20\n4. <b>Carla</b> −$45',
    'Still to pay\n<b>Carla</b> pays Ben $45',
  ]);

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Save image'),
  ]);
  expect(download.suggestedFilename()).toMatch(/^Thursday-game, .*\.png$/);
  const path = test.info().outputPath('results.png');
  await download.saveAs(path);
  const [gold, up, down] = [0xe6be6a, 0x74d6a8, 0xff9c8a];
  const { width, counts } = await phone.page.evaluate(readPixels, {
    base64: readFileSync(path, 'base64'),
    colours: [gold, up, down],
  });
  expect(width).toBe(1080);
  expect(Math.min(...counts)).toBeGreaterThan(500);

  // Desktop Chromium has no share sheet, so this stands in for a phone's.
  await phone.page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => void (window.shared = files[0].type);
  });
  await phone.page.reload();
  await phone.tap('Share results');
  await phone.tap('Share image');
  await expect.poll(() => phone.page.evaluate(() => window.shared)).toBe('image/png');
});
