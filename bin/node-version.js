// Runs under any Node, so it is plain JavaScript and imports nothing of ours.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, join } from 'node:path';

const NEEDED = 24;
const folder = join(
  process.env.XDG_CACHE_HOME || join(homedir(), '.cache'),
  'homepoker',
  `node${NEEDED}`,
);

/** @returns {boolean} */
function fetchNode() {
  // Written last, so that an interrupted download is done again.
  const marker = join(folder, '.complete');
  if (existsSync(marker)) return true;
  if (spawnSync('micromamba', ['--version']).status !== 0) return false;
  console.error(`Installing Node ${NEEDED} from conda-forge into ${folder}`);
  mkdirSync(join(folder, '..'), { recursive: true });
  const install = [
    'create',
    '--yes',
    '--quiet',
    '-p',
    folder,
    '-c',
    'conda-forge',
    `nodejs=${NEEDED}`,
  ];
  if (spawnSync('micromamba', install, { stdio: ['ignore', 2, 2] }).status !== 0) return false;
  writeFileSync(marker, '');
  return true;
}

/**
 * Calls `run` on a new enough Node, starting this script again on one if need be.
 * @param {() => Promise<unknown>} run
 * @returns {Promise<unknown>}
 */
export async function onNewEnoughNode(run) {
  if (Number.parseInt(process.versions.node, 10) >= NEEDED) return run();

  const tooOld = `Home Poker needs Node ${NEEDED} or newer, and this is ${process.version}.`;
  if (!fetchNode()) {
    console.error(`${tooOld} Install Node ${NEEDED} from https://nodejs.org and try again.`);
    process.exit(1);
  }
  console.error(`${tooOld} Using conda-forge's Node ${NEEDED}.`);
  const bin = join(folder, 'bin');
  const child = spawn(join(bin, 'node'), process.argv.slice(1), {
    stdio: 'inherit',
    env: { ...process.env, PATH: `${bin}${delimiter}${process.env.PATH}` },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => child.kill(signal));
  return child.on('exit', (status) => process.exit(status ?? 1));
}
