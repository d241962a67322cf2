import type { Contracts } from './contract.ts';

export const statsApi = {} as const satisfies Contracts;
