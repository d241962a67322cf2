import { existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { backUp } from '../backup/backup.ts';
import { readSettings, StartupError } from '../settings.ts';
import { explainAs } from './explain.ts';

export async function backupCommand(file: string): Promise<void> {
  const path = resolve(file);
  if (!existsSync(dirname(path))) throw new StartupError(`There is no folder at ${dirname(path)}`);
  await backUp(readSettings(process.env), path).catch(explainAs('No backup was made'));
  console.log(`Backed up to ${path}`);
}
