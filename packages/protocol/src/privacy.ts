import type { Contracts } from './contract.ts';

export const privacyApi = {} as const satisfies Contracts;
