#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { onNewEnoughNode } from './node-version.js';

// A checkout runs its source. The installed package holds only the bundle.
const source = new URL('../apps/server/src/cli/main.ts', import.meta.url);
const bundle = new URL('../apps/server/dist/cli/main.js', import.meta.url);

await onNewEnoughNode(() => import((existsSync(source) ? source : bundle).href));
