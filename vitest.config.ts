import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';
import { findPostgres } from './scripts/programs.ts';

const server = { include: ['apps/server/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 };

const onPostgres: TestProjectInlineConfiguration = {
  test: { ...server, name: 'postgres', globalSetup: 'apps/server/src/testing/postgres.ts' },
};

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'packages', include: ['packages/**/*.test.ts'], testTimeout: 60_000 } },
      { test: { ...server, name: 'sqlite' } },
      ...(findPostgres() ? [onPostgres] : []),
    ],
  },
});
