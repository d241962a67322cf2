// Loaded into a server before it starts: its time stands at the instant in its data folder.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const file = join(process.env.DATA_DIR, 'now');
const now = existsSync(file) ? Number(readFileSync(file, 'utf8')) : Date.now();
Date.now = () => now;
