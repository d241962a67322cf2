// These run before anything is installed, so they use only Node itself.
import { spawn, type SpawnOptions, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  globSync,
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

export const ROOT: string = dirname(import.meta.dirname);
export const APP: string = join(ROOT, 'apps/app');

export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

function spawnOptions(cwd: string): SpawnOptions {
  return {
    cwd,
    stdio: 'inherit',
    shell: process.platform === 'win32',
    env: {
      ...process.env,
      PATH: [join(ROOT, 'node_modules/.bin'), process.env.PATH].join(delimiter),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  };
}

function failed(program: string, args: readonly string[], error?: Error): never {
  return fail(`${program} ${args.join(' ')} failed${error ? `: ${error.message}` : '.'}`);
}

/** Runs a program, ours or on PATH, and stops if it fails. */
export function run(program: string, args: readonly string[], cwd: string = ROOT): void {
  const { status, error } = spawnSync(program, args, spawnOptions(cwd));
  if (status !== 0) failed(program, args, error);
}

/** The same, while later steps run too. If one of those fails, it is stopped. */
export function runAlongside(program: string, args: readonly string[], cwd: string): Promise<void> {
  const child = spawn(program, args, spawnOptions(cwd));
  process.on('exit', () => child.kill());
  return new Promise((resolve) => {
    child.on('error', (error) => failed(program, args, error));
    child.on('exit', (status) => (status === 0 ? resolve() : failed(program, args)));
  });
}

function fingerprint(patterns: readonly string[]): string {
  const hash = createHash('sha256');
  for (const file of globSync(patterns, { cwd: ROOT, exclude: ['**/*.test.*'] }).sort()) {
    const path = join(ROOT, file);
    if (statSync(path).isFile()) hash.update(file).update(readFileSync(path));
  }
  return hash.digest('hex');
}

/** Does the work unless `stamp` shows that it was done for these very inputs. */
export async function whenChanged(
  stamp: string,
  inputs: readonly string[],
  work: () => unknown,
): Promise<void> {
  const path = join(ROOT, stamp);
  const current = fingerprint(inputs);
  if (existsSync(path) && readFileSync(path, 'utf8') === current) return;
  rmSync(path, { force: true });
  await work();
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, current);
}
