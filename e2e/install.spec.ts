import { execFile } from 'node:child_process';
import { cpSync, existsSync, globSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { Account } from './support/account.ts';
import { Device } from './support/device.ts';
import { expect, test as base } from './support/index.ts';
import { TestServer } from './support/server.ts';

const ROOT = join(import.meta.dirname, '..');
// As in a user's shell, with nothing left over from the npm script that runs this.
const SHELL_ENV = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !name.startsWith('npm_')),
);

async function run(cwd, program, ...args) {
  return (await promisify(execFile)(program, args, { cwd, env: SHELL_ENV, maxBuffer: Infinity }))
    .stdout;
}

const test = base.extend({
  async folder({ serverEnv: _ }, use) {
    const folder = mkdtempSync(join(tmpdir(), 'homepoker-install-'));
    await use(folder);
    rmSync(folder, { recursive: true });
  },
});
test.describe.configure({ timeout: 480_000 });

/** The installed command serves the app, with its data in the user's own folder. */
async function expectWholeProduct(folder, command, browser) {
  const packages = globSync('installed/**/node_modules/*/package.json', { cwd: folder }).map(
    (path) => basename(join(path, '..')),
  );
  expect(packages.sort()).toEqual(['better-sqlite3', 'homepoker', 'node-addon-api']);

  const server = new TestServer({ HOME: join(folder, 'home'), DATA_DIR: '' }, command);
  try {
    const asha = await Account.signIn(await server.start(), 'Asha');
    const { id } = await asha.startGame([asha.player]);
    const host = await Device.open(browser, server.url, { account: asha, path: `/game/${id}` });
    await host.rebuy('Asha', 2);
    await expect.poll(async () => (await asha.game(id)).entries.length).toBe(2);
    await host.context.close();
    expect(host.errors).toEqual([]);
    expect((await server.request('GET /openapi.json')).paths).toHaveProperty(['/api/commands']);
    const databases = readdirSync(folder, { recursive: true }).filter((path) =>
      path.endsWith('.sqlite'),
    );
    expect(databases).toEqual([expect.stringMatching(/^home\/.*homepoker\/homepoker.sqlite$/)]);

    const backup = join(folder, 'evening.backup');
    expect(server.run(['backup', backup]).status).toBe(0);
    await asha.do(id, { type: 'rebuy', seatId: asha.id, multiplier: 1 });
    await server.stop('SIGTERM');
    expect(server.run(['restore', backup])).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('--replace'),
    });
    expect(server.run(['restore', backup, '--replace']).status).toBe(0);
    await server.start();
    expect((await asha.game(id)).entries).toHaveLength(2);
  } finally {
    await server.dispose();
  }
}

async function install(folder, source) {
  await run(folder, 'npm', 'install', '--global', '--prefix=installed', '--prefer-offline', source);
  return join(folder, 'installed/bin/homepoker');
}

test('the file from npm pack installs the whole product', async ({ folder, browser }) => {
  await run(ROOT, 'npm', 'pack', `--pack-destination=${folder}`);
  const [file] = globSync(join(folder, '*.tgz'));
  await expectWholeProduct(folder, await install(folder, file), browser);
});

test('a git URL installs the whole product', async ({ folder, browser }) => {
  const repository = join(folder, 'repository');
  const files = (
    await run(ROOT, 'git', 'ls-files', '-z', '--cached', '--others', '--exclude-standard')
  ).split('\0');
  // The built web app goes in too, which spares a second Expo export. Every other step is the real one.
  for (const path of [
    ...files.filter((file) => file && existsSync(join(ROOT, file))),
    'apps/app/dist/web',
  ])
    cpSync(join(ROOT, path), join(repository, path), { recursive: true });
  const git = (...args) =>
    run(repository, 'git', '-c', 'user.name=Test', '-c', 'user.email=test@example.com', ...args);
  await git('init');
  await git('add', '--force', '.');
  await git('commit', '--no-gpg-sign', '--no-verify', '--message=Release');
  const command = await install(folder, `git+${pathToFileURL(repository).href}`);
  rmSync(repository, { recursive: true });
  await expectWholeProduct(folder, command, browser);
});
