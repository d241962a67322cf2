import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, inject, onTestFinished, test } from 'vitest';

const COMMAND = join(import.meta.dirname, '../../../../bin/homepoker.js');

function settle(content, ...args) {
  const folder = mkdtempSync(join(tmpdir(), 'homepoker-settle-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  if (content !== null) writeFileSync(join(folder, 'night.csv'), content);
  const command = [COMMAND, 'settle', 'night.csv', ...args];
  return spawnSync(process.execPath, command, { cwd: folder, encoding: 'utf8' });
}

// The command uses no database, so once is enough.
const once = test.skipIf(inject('postgresUrl'));

once('prints a table whose columns line up in any script', () => {
  expect(settle('Name,Net\n민준,112.5\nBo,-112.5\n')).toMatchObject({
    status: 0,
    stdout: 'No date\n  민준  +112.50\n  Bo    -112.50\n\n  Bo  pays  민준  112.50\n',
  });
});

once('prints JSON in seat order, with no payments for a game that does not balance', () => {
  const file = 'Day,Who,Gain\n2/5/2025,Kim,5\n2/5/2025,77,-5\n1/5/2025,Kim,1\n';
  const { stdout, status } = settle(file, '--json', '--dates', 'dmy', '--columns', 'net=Gain');
  expect(status).toBe(1);
  expect(stdout).toBe(
    '{"games":[{"date":"2025-05-01","nets":{"Kim":"1.00"},"discrepancy":"1.00","transfers":[]},' +
      '{"date":"2025-05-02","nets":{"Kim":"5.00","77":"-5.00"},"discrepancy":"0.00",' +
      '"transfers":[{"from":"77","to":"Kim","amount":"5.00"}]}]}\n',
  );
});

once('reads standard input, up to the limit', () => {
  const piped = (input) =>
    spawnSync(process.execPath, [COMMAND, 'settle', '-'], { input, encoding: 'utf8' });
  expect(piped('Name,Net\nKim,5\nLou,-5').stdout).toContain('Lou  pays  Kim  5.00');
  expect(piped('x'.repeat(5_000_001))).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('at most 5 MB'),
  });
});

once('--fewest saves a payment', () => {
  const file = 'Name,Net\nA,-50\nB,-40\nC,30\nD,20\nE,20\nF,20';
  const count = (...args) =>
    JSON.parse(settle(file, '--json', ...args).stdout).games[0].transfers.length;
  expect([count(), count('--fewest')]).toEqual([5, 4]);
});

once.each([
  [
    'Date,Name,Net\n5/6/2025,Kim,0',
    [],
    /night.csv: Row 2: .*day-first or month-first.\nAdd --dates/,
  ],
  [null, [], /no such file/],
  ['Name,Net\nKim,0', ['--units', 'euros'], /cents, whole/],
  ['Name,Net\nKim,0', ['--columns', 'who=Name'], /--columns takes/],
])('exits with 2 and the cause: %s %s', (file, args, cause) => {
  expect(settle(file, ...args)).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringMatching(cause),
  });
});
