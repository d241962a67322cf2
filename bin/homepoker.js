#!/usr/bin/env node
import { onNewEnoughNode } from './node-version.js';

await onNewEnoughNode(() => import('../apps/server/src/cli/main.ts'));
