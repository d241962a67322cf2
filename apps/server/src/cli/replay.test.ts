import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stringify } from 'smol-toml';
import { expect, onTestFinished, test } from 'vitest';
import { handsIn } from './hand-files.ts';

const COMMAND = join(import.meta.dirname, '../../../../bin/homepoker.js');
const replay = (path, input) =>
  spawnSync(process.execPath, [COMMAND, 'replay', path], { encoding: 'utf8', input });

const hand = {
  antes: [0, 0],
  blinds_or_straddles: [1, 2],
  min_bet: 2,
  starting_stacks: [50, 80],
  actions: ['d dh p1 AhAd', 'd dh p2 7c2d', 'p2 f'],
  finishing_stacks: [0, 130],
};

function fileWith(name, content) {
  const folder = mkdtempSync(join(tmpdir(), 'homepoker-replay-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

test('replay answers each line, and carries on after a bad one', () => {
  const lines = [{ ...hand, starting_stacks: [50, 0.005] }, { ...hand, antes: [0] }, hand];
  const path = fileWith(
    'hands.jsonl',
    `\uFEFF${lines.map((line) => JSON.stringify(line)).join('\r\n')}\r\n\r\n{`,
  );

  const { stdout, status } = replay(path);
  expect(status).toBe(0);
  expect(stdout.trim().split('\n').map(JSON.parse)).toEqual([
    { error: 'starting_stacks[1]: Expected at most two decimals.' },
    { error: expect.stringContaining('one value for each of starting_stacks') },
    {
      finishing_stacks: [51, 79],
      options: [{ actor: 2, call: 1, min_raise_to: 4, max_raise_to: 80 }],
    },
    { error: 'This line is not JSON.' },
  ]);
  expect(replay('-', readFileSync(path)).stdout).toBe(stdout);
  expect(replay(`${path}.missing`)).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('.missing cannot be read: there is no such file.'),
  });
});

const named = { ...hand, players: ['Zoë\u2028', 'Ben'] };
const twoLines = `${JSON.stringify(named)}\r${JSON.stringify(hand)}`;
const utf16 = Buffer.from(`\uFEFF${twoLines}`, 'utf16le');

test.each([
  ['odd-line-ends.jsonl', twoLines, [named, hand]],
  ['empty.jsonl', '', []],
  ['one.phh', `\uFEFF${stringify(hand)}`, [hand]],
  ['several.PHHS', stringify({ 1: named, 2: hand }), [named, hand]],
])('%s is read', async (name, content, hands) => {
  expect((await Array.fromAsync(handsIn(fileWith(name, content)))).flat()).toEqual(hands);
});

test.each([
  ['long.jsonl', 'x'.repeat(256_001), 'longer than 256 kB'],
  ['wide.jsonl', utf16, 'Save it as UTF-8'],
  ['broken.phh', 'min_bet = 2\nantes = oops', 'line 2 is not TOML'],
])('%s is refused', async (name, content, reason) => {
  await expect(Array.fromAsync(handsIn(fileWith(name, content)))).rejects.toThrow(reason);
});
