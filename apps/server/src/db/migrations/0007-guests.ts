import { statements } from './statements.ts';

export const guests = statements(``);
