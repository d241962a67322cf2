import { readFileSync } from 'node:fs';
import { workbook } from '../packages/ledger-io/src/testing/index.ts';
import { expect, test } from './support/index.ts';
import { inspect, LOOKS } from './support/looks.ts';

const SEASON = `Thursday nights

Date;Shark;ben_77;Priya;Total
05/06/2025;60,00 €;(45,00 €);-15,00 €;0
12/06/2025;-20,00 €;;20,00 €;0
03/07/2025;30,00 €;10,00 €;-36,00 €;4
;70;-35;-31;4`;

async function chooseFiles(device, files, button = 'Choose files') {
  const chooser = device.page.waitForEvent('filechooser');
  await device.tap(button);
  const payloads = Object.entries(files).map(([name, content]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  }));
  await (await chooser).setFiles(payloads);
}

async function download(device, button) {
  const saved = device.page.waitForEvent('download');
  await device.tap(button);
  return readFileSync(await (await saved).path(), 'utf8');
}

test('a season is imported with its names matched, shows in Stats, and is exported and undone', async ({
  group,
  open,
}) => {
  const { asha, ben, table } = group;
  const phone = await open(asha, `/table/${table.id}`);
  await phone.tap(/^Import games/);
  await inspect(phone, 'start', 'What it reads');
  await chooseFiles(phone, { 'season.csv': SEASON });
  await inspect(phone, 'question', 'Day first, or month first?');
  await phone.tap(/^Day first/);

  await expect(phone.id('night').last()).toContainText('Cash-outs are €4 more than the pot');
  await expect(phone.text('Row 7 adds up the nights, and was left out.')).toBeVisible();
  await phone.id('name Shark').click();
  await phone.tap(/Asha/);
  await phone.tap(/^Ben\?/);
  await inspect(phone, 'preview', 'ben_77 is Ben');
  await phone.tap('Review 1 game');
  await phone.choose('Winners in proportion');
  await expect(phone.id('net Shark')).toContainText('+€27');
  await inspect(phone, 'fix', 'Who takes the difference?');
  await phone.tap('Done');
  expect((await asha.api('GET /api/results')).games).toEqual([]);
  await phone.tap('Import 3 games');
  await inspect(phone, 'done', '3 games imported');
  await phone.tap('Done');

  const csv = await download(phone, /^Export games/);
  expect(csv).toContain('2025-06-05,Thursday crew,Ben,45.00,0.00,-45.00,EUR,');
  await phone.page.goto('/stats');
  await expect(phone.id('net')).toHaveText('+€67');

  const bens = await open(ben, `/game/${(await ben.api('GET /api/results')).games[0].id}`);
  await expect(bens.text(/Imported by Asha/)).toBeVisible();
  await expect(bens.text('All paid')).toBeVisible();
  await bens.tap('More');
  await bens.tap(/^Export/);
  expect(await download(bens, 'Save as CSV')).toContain(
    '2025-07-03,Thursday crew,Asha,0.00,27.00,27.00',
  );

  // The file again, the table's own export, and a workbook with one new night.
  await phone.page.goto(`/import/${table.id}`);
  await chooseFiles(phone, { 'season.csv': SEASON, 'export.csv': csv });
  await phone.tap(/^Day first/);
  await expect(phone.text('Nothing new')).toBeVisible();
  const autumn = workbook({
    Autumn: [
      ['Date', 'shark', 'Priya'],
      [new Date('2025-09-04'), 5, -5],
    ],
  });
  await chooseFiles(phone, { 'autumn.xlsx': autumn }, 'Add files');
  await expect(phone.id('name shark')).toContainText('shark is Asha');
  await expect(phone.id('name Priya')).toContainText('Guest');

  await phone.page.reload();
  await phone.tap('Undo season.csv');
  await phone.tap('Undo import');
  await expect(phone.text(/^Undone/)).toBeVisible();
  await expect(bens.text('This game was cancelled')).toBeVisible();
  await phone.page.goto('/stats');
  await expect(phone.text('No results yet')).toBeVisible();
});

test('tonight’s pasted PokerNow ledger opens at Settle-up, after a bad file and a lost signal', async ({
  group,
  open,
}) => {
  const { asha, table } = group;
  const phone = await open(asha, `/import/${table.id}`, LOOKS['small phone'][0]);
  await chooseFiles(phone, { 'night.csv': 'Name,In,Out\nAsha,20,lots' });
  await expect(phone.text('Row 2: "lots" is not an amount.')).toBeVisible();
  await phone.tap('Remove night.csv');

  const start = new Date(Date.now() - 3_600_000).toISOString();
  await phone.tap('Paste');
  await phone
    .field('Cells')
    .fill(
      [
        'player_nickname\tplayer_id\tsession_start_at\tbuy_in\tbuy_out\tstack\tnet',
        `asha\ta\t${start}\t2000\t\t5050\t3050`,
        `Ben\tb\t${start}\t2000\t\t950\t-1050`,
        `Benji\tb\t${start}\t2000\t0\t0\t-2000`,
      ].join('\n'),
    );
  await phone.tap('Read');
  await phone.tap(/^Cents/);
  await inspect(phone, 'tonight', /also Benji/);

  await phone.loseSignal();
  await phone.tap('Import and settle up');
  await expect(phone.text('This needs a connection')).toBeVisible();
  await phone.regainSignal();
  // The server commits it this time, but its reply is lost.
  await phone.page.route('**/save', (route) => route.fetch().then(() => route.abort()));
  await phone.tap('Import and settle up');
  await expect(phone.text('The books balance')).toBeVisible();
  await expect(phone.id('result Ben')).toContainText('30.50');

  await phone.page.goto(`/import/${table.id}`);
  await chooseFiles(phone, {
    'later.csv': `player_nickname,session_start_at,net\nasha,${start},4000\nBen,${start},-4000`,
  });
  await phone.tap(/^Cents/);
  await expect(phone.text('Nothing new')).toBeVisible();
  await inspect(phone, 'later download', /imported before with other figures/);
});
