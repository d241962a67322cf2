import { statements } from './statements.ts';

export const dealer = statements(``);
