import type { Contracts } from './contract.ts';

export const schedulingApi = {} as const satisfies Contracts;
