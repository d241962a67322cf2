import type { Contracts } from './contract.ts';

export const guestApi = {} as const satisfies Contracts;
