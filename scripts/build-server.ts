// Node will not run TypeScript under node_modules, so the installable package holds a bundle.
import { join } from 'node:path';
import { build } from 'rolldown';
import license from 'rollup-plugin-license';
import manifest from '../package.json' with { type: 'json' };
import { ROOT } from './steps.ts';

// As deep as src/cli, so that paths relative to a command hold in both.
const BUNDLE_DIR = join(ROOT, 'apps/server/dist/cli');
const ENTRIES = ['cli/main.ts', 'backup/soundness-worker.ts'];

export async function buildServerBundle(): Promise<void> {
  await build({
    input: ENTRIES.map((entry) => join(ROOT, 'apps/server/src', entry)),
    platform: 'node',
    // The package's own dependencies hold native code. pg loads pg-native only when asked to.
    external: [...Object.keys(manifest.dependencies), 'pg-native'],
    plugins: [license({ cwd: ROOT, thirdParty: { output: join(BUNDLE_DIR, 'LICENSES.txt') } })],
    output: { dir: BUNDLE_DIR, cleanDir: true, keepNames: true },
  });
}
