// Replays every .jsonl file in a folder through `homepoker replay`, and compares the answers that
// the files hold. Usage: npm run check:hands -- FOLDER
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { fail, ROOT } from './steps.ts';

interface Answer {
  readonly finishing_stacks?: unknown;
  readonly options?: unknown;
}

function answersIn(text: string): Answer[] {
  return text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as Answer);
}

function isRight(given: Answer | undefined, wanted: Answer): boolean {
  return (
    given?.finishing_stacks !== undefined &&
    isDeepStrictEqual(given.finishing_stacks, wanted.finishing_stacks) &&
    (wanted.options === undefined || isDeepStrictEqual(given.options, wanted.options))
  );
}

const folder = process.argv[2] ?? fail('Name the folder that holds the hands.');
const files = globSync('**/*.jsonl', { cwd: folder }).sort();
if (files.length === 0) fail(`There is no .jsonl file in ${folder}.`);

for (const file of files) {
  const path = join(folder, file);
  const wanted = answersIn(readFileSync(path, 'utf8'));
  const given = answersIn(
    execFileSync(process.execPath, [join(ROOT, 'bin/homepoker.js'), 'replay', path], {
      encoding: 'utf8',
      maxBuffer: Infinity,
    }),
  );
  const wrong = wanted.flatMap((answer, index) => (isRight(given[index], answer) ? [] : index));
  console.log(`${file}: ${wanted.length - wrong.length} of ${wanted.length} hands right`);
  for (const index of wrong.slice(0, 5)) {
    console.error(`  line ${index + 1} gave ${JSON.stringify(given[index])}`);
  }
  if (wrong.length > 0) process.exitCode = 1;
}
