import { resolve } from 'node:path';
import { restore } from '../backup/restore.ts';
import { readSettings } from '../settings.ts';
import { explainAs } from './explain.ts';

export async function restoreCommand(
  file: string,
  { replace = false }: { replace?: boolean },
): Promise<void> {
  const settings = readSettings(process.env);
  const kept = await restore(settings, resolve(file), { replace, now: Date.now() }).catch(
    explainAs('Nothing was restored'),
  );
  console.log(`Restored ${file} into ${settings.databaseUrl ? 'PostgreSQL' : settings.dataDir}`);
  if (kept) console.log(`What was there before is kept in ${kept}`);
}
