import { statements } from './statements.ts';

export const imports = statements(``);
