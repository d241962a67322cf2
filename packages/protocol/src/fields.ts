import {
  type Amount,
  findCurrency,
  isTimeZone,
  LIMITS,
  nameFault,
  tidyName,
} from '@homepoker/core';
import { z } from 'zod';

/** An id that a device or the server makes. */
export const id = z.string().regex(/^[\w-]{8,40}$/, 'Expected 8 to 40 letters, digits, _ or -');

/** An id, or one of the several things that a command made: `<command id>.<n>`. */
export const reference = z.string().regex(/^[\w-]{8,40}(\.\d{1,4})?$/, 'Expected an id');

/** Core checks the range, since it depends on what the amount is for. */
export const amount = z
  .int()
  .describe(
    'Whole hundredths of the currency, even for one without minor units',
  ) as unknown as z.ZodType<Amount, number>;

export const instant = z.int().min(0).lt(LIMITS.instant).describe('Epoch milliseconds');

export const tableParams = z.object({ tableId: id });
export const gameParams = z.object({ gameId: id });

export const version = z.int().min(0);

export const name = z
  .string()
  .superRefine((typed, context) => {
    const fault = nameFault(typed);
    if (fault) context.addIssue(fault.message);
  })
  .overwrite(tidyName)
  .describe(`1 to ${LIMITS.nameCharacters} characters`);

export const currency = z
  .string()
  .refine((code) => findCurrency(code) !== undefined, 'Expected an ISO 4217 code, or PTS')
  .describe('An ISO 4217 code, or PTS for points');

export const timeZone = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Expected an IANA time zone')
  .describe('An IANA time zone');

export function perSeat<Item extends z.ZodType>(item: Item, each = 1): z.ZodArray<Item> {
  const limit = `A game can have at most ${LIMITS.seatsPerGame} seats.`;
  return z.array(item).max(LIMITS.seatsPerGame * each, limit);
}

/** For a list that can hold thousands of values: a fault for each would take seconds to word. */
export function upToFirstFault<List extends z.ZodArray>(list: List): z.ZodType<z.output<List>> {
  return z.preprocess((items) => {
    if (!Array.isArray(items)) return items;
    const bad = items.findIndex((item) => !z.validate(list.element, item));
    return bad < 0 ? items : items.slice(0, bad + 1);
  }, list);
}

export const errorBody = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBody>;

export const nothing = z.object({});

/** One line that names each bad field. */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
