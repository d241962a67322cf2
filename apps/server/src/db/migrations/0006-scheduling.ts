import { statements } from './statements.ts';

export const scheduling = statements(``);
