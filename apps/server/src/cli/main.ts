import { Command } from 'commander';
import { StartupError } from '../settings.ts';
import { VERSION } from '../version.ts';

const SETTINGS_HELP = `
Settings, read from the environment:
  PORT          port to listen on (8080)
  HOST          address to listen on (127.0.0.1)
  DATA_DIR      folder for the SQLite database (your user data folder)
  DATABASE_URL  a postgres:// URL, to use PostgreSQL instead
  PUBLIC_URL    the address that people reach the server at
  AUTH_TEST     1 to sign in with test names; loopback only`;

const program = new Command('homepoker')
  .description('A scorekeeper for poker among friends.')
  .version(VERSION);

// Each command loads only what it needs, so that the small ones start quickly.
program
  .command('serve')
  .description('serve the app and its API on one port')
  .option('--lan', 'open it to the local network, and print a QR code')
  .addHelpText('after', SETTINGS_HELP)
  .action(async (options: { lan?: boolean }) => (await import('./serve.ts')).serve(options));

program
  .command('replay')
  .description('play recorded Hold’em hands, and print their stacks and options as JSON')
  .argument('<file>', 'one hand a line, as JSON with the field names of the PHH standard')
  .action(async (file: string) => (await import('./replay.ts')).replay(file));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  program.error(error.message);
}
