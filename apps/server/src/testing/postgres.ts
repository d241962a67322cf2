import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { findPostgres } from '../../../../scripts/programs.ts';
import { migrate } from '../db/migrate.ts';
import { withPostgres } from '../db/postgres-pool.ts';

const NOBODY = 65_534;

/** Starts a throw-away PostgreSQL that listens only on a socket in its own folder. */
export function startPostgres(options = '') {
  const folder = mkdtempSync(join(tmpdir(), 'homepoker-pg-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (owner.uid) chownSync(folder, NOBODY, NOBODY);
  const run = (program, ...args) =>
    execFileSync(join(findPostgres(), program), ['-D', 'data', ...args], {
      ...owner,
      cwd: folder,
      stdio: 'pipe',
    });

  run(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C',
    '--no-sync',
  );
  const start = () =>
    run(
      'pg_ctl',
      '-l',
      'log',
      '-o',
      `-k ${folder} -c listen_addresses= -c max_connections=300 ${options}`,
      'start',
    );
  const crash = () => run('pg_ctl', '-m', 'immediate', 'stop');
  start();
  return {
    url: `postgres://postgres@localhost/postgres?host=${encodeURIComponent(folder)}`,
    start,
    crash,
    stop: () => {
      if (existsSync(join(folder, 'data/postmaster.pid'))) crash();
      rmSync(folder, { recursive: true });
    },
  };
}

/** For the tests that share one PostgreSQL. Those that crash it start their own, which syncs. */
export default async function setup(project) {
  const { url, stop } = startPostgres('-c fsync=off -c full_page_writes=off -c autovacuum=off');
  await withPostgres(url, (db) => sql`create database migrated`.execute(db));
  await withPostgres(url.replace('/postgres?', '/migrated?'), migrate);
  project.provide('postgresUrl', url);
  return stop;
}
