import { LIMITS } from '../limits.ts';
import { isPrintable, tidyName } from '../names.ts';
import { type Refusal, refuse } from '../refusal.ts';

/** A handle is any text that a payer can copy: a UPI id, a Venmo name, an IBAN. */
export function handleFault(typed: string): Refusal | null {
  const handle = tidyName(typed);
  if (Array.from(handle).length > LIMITS.handleCharacters) {
    return refuse('limit', `A handle can have at most ${LIMITS.handleCharacters} characters.`);
  }
  return isPrintable(handle) ? null : refuse('invalid', 'A handle cannot hold control characters.');
}
