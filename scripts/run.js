import { onNewEnoughNode } from '../bin/node-version.js';

await onNewEnoughNode(() => import('./tasks.ts'));
