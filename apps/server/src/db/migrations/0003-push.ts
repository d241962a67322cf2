import { statements } from './statements.ts';

export const push = statements(``);
