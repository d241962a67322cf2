import { statements } from './statements.ts';

export const tournaments = statements(``);
