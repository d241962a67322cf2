import type { Contracts } from './contract.ts';

export const pushApi = {} as const satisfies Contracts;
