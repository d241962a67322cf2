// What each npm script does. Every one sets up what it needs first.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { findChromium, findPostgres } from './programs.ts';
import { APP, fail, ROOT, run, runAlongside, whenChanged } from './steps.ts';

const WEB_INPUTS = [
  'package-lock.json',
  'scripts/build-web.ts',
  'packages/*/src/**',
  'apps/app/*.*',
  'apps/app/{src,public,assets}/**',
];

function install(): Promise<void> {
  return whenChanged('node_modules/.installed', ['package-lock.json'], () => {
    const how = existsSync(join(ROOT, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
    // Every native module comes built. Their scripts would only ask for Python and a compiler.
    run('npm', [
      ...how,
      '--include=dev',
      '--ignore-scripts',
      '--no-audit',
      '--no-fund',
      '--loglevel=error',
    ]);
  });
}

function build(): Promise<void> {
  return whenChanged('apps/app/dist/web/.built', WEB_INPUTS, async () =>
    (await import('./build-web.ts')).buildWeb(),
  );
}

function requireChromium(): void {
  if (findChromium()) return;
  fail(
    'The browser tests need Chromium. Install it (on Debian: apt-get install chromium), ' +
      'or set CHROMIUM_PATH to a Chromium or Chrome program.',
  );
}

function lint(): void {
  run('prettier', ['--check', '--cache', '--log-level=warn', '.']);
  run('oxlint', ['--type-aware', '--deny-warnings']);
  run('knip', ['--no-progress']);
  run('tsc', ['-p', '.']);
  run('tsc', ['-p', 'apps/app']);
}

function unit(args: string[]): void {
  if (!findPostgres()) {
    if (process.env.CI)
      fail('CI runs the server tests on PostgreSQL too, and it is not installed.');
    console.warn('PostgreSQL is not installed, so the server tests run on SQLite only.');
  }
  run('vitest', ['run', '--reporter=dot', ...args]);
}

async function e2e(args: string[]): Promise<void> {
  requireChromium();
  await build();
  run('playwright', ['test', ...args]);
}

/** With arguments, it runs only the Jest tests that they select. */
function checkNative(args: string[]): Promise<void> {
  // Each further worker would compile every file again, so the other cores make the bundles.
  const tests = runAlongside('jest', ['--runInBand', ...args], APP);
  if (args.length > 0) return tests;
  run(process.execPath, ['scripts/check-prebuild.ts']);
  run('expo', ['export', '--platform=ios', '--platform=android', '--output-dir=dist/native'], APP);
  return tests;
}

async function launch(command: string, args: string[]): Promise<void> {
  await build();
  process.argv.splice(2, Infinity, command, ...args);
  await import('../apps/server/src/cli/main.ts');
}

const TASKS: Record<string, (args: string[]) => unknown> = {
  build,
  lint,
  unit,
  e2e,
  'check:native': checkNative,
  'check:ledgers': (args) => run(process.execPath, ['scripts/check-ledgers.ts', ...args]),
  'check:hands': (args) => run(process.execPath, ['scripts/check-hands.ts', ...args]),
  'check:evaluator': () => run(process.execPath, ['scripts/check-evaluator.ts']),
  fixtures: () => run(process.execPath, ['apps/server/src/testing/make-fixtures.ts']),
  format: () => run('prettier', ['--write', '--cache', '--log-level=warn', '.']),

  async 'build:package'() {
    await build();
    await (await import('./build-server.ts')).buildServerBundle();
  },

  start: (args) => launch('serve', args),
  demo: (args) => launch('demo', args),

  async screenshots() {
    requireChromium();
    await build();
    run(process.execPath, ['e2e/screenshots.ts']);
  },

  async test() {
    requireChromium();
    lint();
    unit([]);
    await e2e([]);
  },

  async bench(args) {
    await build();
    run(process.execPath, ['bench/index.ts', ...args]);
  },
};

const [name = '', ...args] = process.argv.slice(2);
const task = TASKS[name] ?? fail(`There is no task named "${name}".`);
await install();
await task(args);
