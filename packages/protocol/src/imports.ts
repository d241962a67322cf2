import type { Contracts } from './contract.ts';

export const importApi = {} as const satisfies Contracts;
