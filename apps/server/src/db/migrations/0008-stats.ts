import { statements } from './statements.ts';

export const stats = statements(``);
