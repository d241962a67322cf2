import type { z } from 'zod';

export interface RouteContract {
  readonly summary: string;
  readonly params?: z.ZodObject;
  readonly query?: z.ZodObject;
  readonly body?: z.ZodType;
  readonly reply: z.ZodType;
}

/** One feature's routes, keyed by `METHOD /path`. */
export type Contracts = Record<string, RouteContract>;
