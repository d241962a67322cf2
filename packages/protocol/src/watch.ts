import type { Contracts } from './contract.ts';

export const watchApi = {} as const satisfies Contracts;
