import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

const COMMAND = join(import.meta.dirname, '../../../../bin/homepoker.js');
const replay = (path) =>
  spawnSync(process.execPath, [COMMAND, 'replay', path], { encoding: 'utf8' });

test('replay answers each line, and carries on after a bad one', () => {
  const folder = mkdtempSync(join(tmpdir(), 'homepoker-replay-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const hand = {
    antes: [0, 0],
    blinds_or_straddles: [1, 2],
    min_bet: 2,
    starting_stacks: [50, 80],
    actions: ['d dh p1 AhAd', 'd dh p2 7c2d', 'p2 f'],
    finishing_stacks: [0, 130],
  };
  const lines = [{ ...hand, starting_stacks: [50, 0.5] }, { ...hand, antes: [0] }, hand];
  const path = join(folder, 'hands.jsonl');
  writeFileSync(path, `\uFEFF${lines.map((line) => JSON.stringify(line)).join('\r\n')}\r\n\r\n{`);

  const { stdout, status } = replay(path);
  expect(status).toBe(0);
  expect(stdout.trim().split('\n').map(JSON.parse)).toEqual([
    { error: expect.stringContaining('starting_stacks[1]') },
    { error: expect.stringContaining('one value for each of starting_stacks') },
    {
      finishing_stacks: [51, 79],
      options: [{ actor: 2, call: 1, min_raise_to: 4, max_raise_to: 80 }],
    },
    { error: 'This line is not JSON.' },
  ]);
  expect(replay(join(folder, 'missing.jsonl'))).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('missing.jsonl cannot be read'),
  });
});
