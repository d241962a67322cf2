import { statements } from './statements.ts';

export const watch = statements(``);
