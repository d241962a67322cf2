import { globSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { APP, run } from './steps.ts';

const WEB_DIR = join(APP, 'dist/web');

/** Browsers accept Brotli only over HTTPS and on localhost, so a local network needs gzip. */
async function precompress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
}

export async function buildWeb(): Promise<void> {
  run('expo', ['export', '--platform=web', '--output-dir=dist/web'], APP);
  await generateSW({
    globDirectory: WEB_DIR,
    globPatterns: ['**/*.{html,js,css,woff2,png,svg,webmanifest}'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: /^_expo\//,
    swDest: join(WEB_DIR, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api\/|auth\/|healthz|openapi\.json|\.well-known\/)/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
  });
  const files = globSync('**/*.{js,css,html}', { cwd: WEB_DIR });
  await Promise.all(files.map((file) => precompress(join(WEB_DIR, file))));
}
