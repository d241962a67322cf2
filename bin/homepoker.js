#!/usr/bin/env node
import { existsSync } from 'node:fs';
import module from 'node:module';
import { onNewEnoughNode } from './node-version.js';

// A checkout runs its source. The installed package holds only the bundle.
const source = new URL('../apps/server/src/cli/main.ts', import.meta.url);
const bundle = new URL('../apps/server/dist/cli/main.js', import.meta.url);

// Compiling is most of a short command's time. Node 20, which only relaunches, lacks this.
module.enableCompileCache?.();

await onNewEnoughNode(() => import((existsSync(source) ? source : bundle).href));
