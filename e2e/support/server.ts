import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const COMMAND = join(import.meta.dirname, '../../bin/homepoker.js');

/** The real `homepoker serve`, on a free port with a database of its own. */
export class TestServer {
  dataDir = mkdtempSync(join(tmpdir(), 'homepoker-e2e-'));
  url = '';
  /** What it has logged. Shown as it comes, unless the test expects faults. */
  log = '';
  isQuiet = false;
  #env;
  #command;
  #process;

  constructor(env = {}, command = COMMAND) {
    this.#command = command;
    this.#env = { PATH: process.env.PATH, AUTH_TEST: '1', DATA_DIR: this.dataDir, ...env };
  }

  /** Starts it, on the same port if it ran before. */
  async start(subcommand = 'serve') {
    const PORT = this.url ? new URL(this.url).port : '0';
    this.#process = spawn(process.execPath, [this.#command, subcommand], {
      env: { ...this.#env, PORT },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    this.#process.stderr.on('data', (text) => {
      this.log += text;
      if (!this.isQuiet) process.stderr.write(text);
    });
    for await (const line of createInterface(this.#process.stdout)) {
      this.url = /running at (\S+)/.exec(line)[1];
      this.#process.stdout.resume();
      return this;
    }
    throw new Error('The server did not start');
  }

  get pid() {
    return this.#process.pid;
  }

  /** Runs another command with this server's settings, to its end. */
  run(args, env = {}) {
    return spawnSync(process.execPath, [this.#command, ...args], {
      env: { ...this.#env, ...env },
      encoding: 'utf8',
      timeout: 60_000,
      maxBuffer: Infinity,
    });
  }

  /** Resolves to its exit status. */
  async stop(signal = 'SIGKILL') {
    if (this.#process?.kill(signal)) await once(this.#process, 'exit');
    return this.#process?.exitCode;
  }

  async dispose() {
    await this.stop();
    rmSync(this.dataDir, { recursive: true });
  }

  async request(route, body, session) {
    const [method, path] = route.split(' ');
    const response = await fetch(this.url + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(session && { authorization: `Bearer ${session}` }),
      },
    });
    const reply = await response.json();
    if (!response.ok)
      throw Object.assign(new Error(`${route}: ${reply.message}`), { status: response.status });
    return reply;
  }
}
