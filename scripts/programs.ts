// Finds the programs that the tests need and npm does not install.
import { existsSync, globSync, realpathSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

function onPath(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, name))
    .find((path) => existsSync(path));
}

export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ||
    ['chromium', 'chromium-browser', 'google-chrome'].map(onPath).find(Boolean)
  );
}

/** The same engine without the browser's own windows, which take a third of the tests' time. */
export function findHeadlessShell(): string | undefined {
  return process.env.CHROMIUM_PATH ? undefined : onPath('chromium-headless-shell');
}

/** The folder of PostgreSQL's programs, which Debian keeps off PATH. */
export function findPostgres(): string | undefined {
  const initdb = onPath('initdb') ?? globSync('/usr/lib/postgresql/*/bin/initdb').at(-1);
  return initdb && dirname(realpathSync(initdb));
}
