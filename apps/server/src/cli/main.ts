import { Command } from 'commander';
import { VERSION } from '../version.ts';
import { addSettleCommand } from './settle-options.ts';

const SETTINGS_HELP = `
Settings, read from the environment:
  PORT          port to listen on (8080)
  HOST          address to listen on (127.0.0.1)
  DATA_DIR      folder for the SQLite database (your user data folder)
  DATABASE_URL  a postgres:// URL, to use PostgreSQL instead
  PUBLIC_URL    the address that people reach the server at
  TRUST_PROXY   addresses of the proxies whose X-Forwarded-For is believed
  LOG_LEVEL     error, warn or info, which logs every request (warn)
  KEY_ACCOUNTS  0 to stop new accounts being made with a key
  AUTH_TEST     1 to sign in with test names; loopback only

Those for Apple, Google and push are in docs/phone-apps.md.`;
const DATA_HELP = '\nIt finds the data by DATA_DIR or DATABASE_URL, as the server does.';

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

addSettleCommand(program);

program
  .command('demo')
  .description('serve a made-up year of games from a throw-away database, on this computer only')
  .addHelpText('after', '\nIt listens on PORT, or else on a free port. It reads no other setting.')
  .action(async () => (await import('./demo.ts')).demo());

program
  .command('replay')
  .description('play recorded Hold’em hands, and print their stacks and options as JSON')
  .argument('<file>', 'a .phh or .phhs file, or one hand a line as JSON; - is standard input')
  .action(async (file: string) => (await import('./replay.ts')).replay(file));

program
  .command('backup')
  .description('copy all data to one file, even while servers are running')
  .argument('<file>', 'the file to make')
  .addHelpText('after', DATA_HELP)
  .action(async (file: string) => (await import('./backup.ts')).backupCommand(file));

program
  .command('restore')
  .description('load a backup into SQLite or PostgreSQL, with the servers stopped')
  .argument('<file>', 'a backup, from either database')
  .option('--replace', 'replace data that is already there, keeping a copy of it')
  .addHelpText('after', DATA_HELP)
  .action(async (file: string, options: { replace?: boolean }) =>
    (await import('./restore.ts')).restoreCommand(file, options),
  );

try {
  await program.parseAsync();
} catch (error) {
  const { StartupError } = await import('../settings.ts');
  if (!(error instanceof StartupError)) throw error;
  program.error(error.message);
}
