// Runs every file in a folder through `homepoker settle`, and compares the answers in the folder's
// expected.json. Usage: npm run check:ledgers -- FOLDER
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { fail, ROOT } from './steps.ts';

interface Game {
  readonly date?: string | null;
  readonly nets: Record<string, string>;
  readonly discrepancy: string;
  readonly transfers?: readonly { from: string; to: string; amount: string }[];
}

interface Expected {
  readonly args: readonly string[];
  readonly games?: readonly Game[];
}

const ANSWERS = 'expected.json';
const hundredths = (amount: string): number => Number(amount.replace('.', ''));

function paysEveryone({ nets, discrepancy, transfers = [] }: Game): boolean {
  if (discrepancy !== '0.00') return transfers.length === 0;
  const left = new Map(Object.entries(nets).map(([name, net]) => [name, hundredths(net)]));
  for (const { from, to, amount } of transfers) {
    left.set(from, (left.get(from) ?? NaN) + hundredths(amount));
    left.set(to, (left.get(to) ?? NaN) - hundredths(amount));
  }
  return [...left.values()].every((net) => net === 0);
}

function faultIn(path: string, { args, games: wanted }: Expected): string | null {
  const command = [join(ROOT, 'bin/homepoker.js'), 'settle', path, ...args, '--json'];
  const { status, stdout, stderr } = spawnSync(process.execPath, command, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  const wantedStatus = !wanted
    ? 2
    : Number(wanted.some(({ discrepancy }) => discrepancy !== '0.00'));
  if (status !== wantedStatus) return `exit status ${status}, not ${wantedStatus}. ${stderr}`;
  if (!wanted) return stdout === '' && stderr !== '' ? null : 'refused without a cause';

  const { games } = JSON.parse(stdout) as { games: Game[] };
  if (games.length !== wanted.length) return `${games.length} games, not ${wanted.length}`;
  const wrong = games.find(
    (game, index) => !paysEveryone(game) || !isDeepStrictEqual(game, { ...game, ...wanted[index] }),
  );
  return wrong ? `wrong game ${JSON.stringify(wrong)}` : null;
}

const folder = process.argv[2] ?? fail('Name the folder that holds the ledgers.');
const expected = JSON.parse(readFileSync(join(folder, ANSWERS), 'utf8')) as Record<
  string,
  Expected
>;
const files = new Set([...Object.keys(expected), ...readdirSync(folder)]);
files.delete(ANSWERS);
if (files.size === 0) fail(`There is no ledger in ${folder}.`);

for (const file of files) {
  const answer = expected[file];
  const path = join(folder, file);
  const fault = !answer
    ? `not in ${ANSWERS}`
    : existsSync(path)
      ? faultIn(path, answer)
      : 'missing';
  console.log(`${file}: ${fault ?? 'right'}`);
  if (fault) process.exitCode = 1;
}
