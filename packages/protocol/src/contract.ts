import type { z } from 'zod';
import type { RateLimit } from './rate-limits.ts';

export interface RouteContract {
  readonly summary: string;
  readonly params?: z.ZodObject;
  readonly query?: z.ZodObject;
  readonly body?: z.ZodType;
  readonly reply: z.ZodType;
  readonly rateLimit?: RateLimit;
}

/** One feature's routes, keyed by `METHOD /path`. */
export type Contracts = Record<string, RouteContract>;
