// npm runs this to make the package, for `npm pack` and for an install from git. It also runs it
// after installing a checkout's own dependencies, where there is nothing to make.
import { realpathSync } from 'node:fs';

const { npm_command: command, npm_config_local_prefix: project = '.' } = process.env;

if (command === 'pack' || command === 'publish' || realpathSync(project) !== realpathSync('.')) {
  process.argv.push('build:package');
  await import('./run.js');
}
