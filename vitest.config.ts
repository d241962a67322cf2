import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';
import { findPostgres } from './scripts/programs.ts';

// Loading the modules afresh for each file would cost more than the tests do.
const shared = { isolate: false, testTimeout: 60_000, hookTimeout: 60_000 };
const server = { ...shared, include: ['apps/server/**/*.test.ts'] };

const onPostgres: TestProjectInlineConfiguration = {
  test: { ...server, name: 'postgres', globalSetup: 'apps/server/src/testing/postgres.ts' },
};

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      { test: { ...shared, name: 'packages', include: ['packages/**/*.test.ts'] } },
      { test: { ...server, name: 'sqlite' } },
      ...(findPostgres() ? [onPostgres] : []),
    ],
  },
});
