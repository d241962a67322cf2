import type { Contracts } from './contract.ts';

export const dealerApi = {} as const satisfies Contracts;
