import { type Refusal, refuse } from '../refusal.ts';

export const GUEST_CODE_LENGTH = 8;

const IN_LINK = /\/claim\/([\w-]+)/;
const AS_SHOWN = /\b[A-Z\d]{4}[-–][A-Z\d]{4}\b/;

/** People paste the link, or a whole message around it, as often as they type the code. */
export function findGuestCode(typed: string): string | Refusal {
  const text = typed.normalize('NFKC');
  const code = (IN_LINK.exec(text)?.[1] ?? AS_SHOWN.exec(text)?.[0] ?? text).replace(
    /[^a-z\d]/gi,
    '',
  );
  return code.length === GUEST_CODE_LENGTH
    ? code.toUpperCase()
    : refuse('invalid', `A code has ${GUEST_CODE_LENGTH} letters and digits, such as ABCD-2345.`);
}
