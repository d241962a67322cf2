import { defineConfig } from '@playwright/test';
import { findChromium, findHeadlessShell } from './scripts/programs.ts';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // Tests spend part of their time waiting, so three keep two cores busy.
  workers: 3,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findHeadlessShell() ?? findChromium(),
      // A name that is not localhost stands in for a local network, where pages are insecure.
      args: ['--host-resolver-rules=MAP poker.test 127.0.0.1', '--disable-quic'],
    },
  },
});
