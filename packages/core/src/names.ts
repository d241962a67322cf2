import { LIMITS } from './limits.ts';
import { type Refusal, refuse } from './refusal.ts';

// Control characters, broken surrogates and direction overrides, which could disguise an amount.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/u;
const VISIBLE = /[\p{L}\p{N}\p{P}\p{S}]/u;

/** The name left on the seats of a deleted account. */
export const FORMER_PLAYER = 'Former player';

// Normalising a run of accents takes quadratic time, and text this long is past every limit.
const LONGEST_NORMALISED = 1_000;

export function tidyName(typed: string): string {
  const spaced = typed.replace(/\s+/g, ' ').trim();
  return spaced.length > LONGEST_NORMALISED ? spaced : spaced.normalize('NFC');
}

export function isPrintable(text: string): boolean {
  return !UNPRINTABLE.test(text);
}

export function nameFault(typed: string): Refusal | null {
  const name = tidyName(typed);
  if (!VISIBLE.test(name)) return refuse('invalid', 'Enter a name.');
  if (Array.from(name).length > LIMITS.nameCharacters) {
    return refuse('limit', `A name can have at most ${LIMITS.nameCharacters} characters.`);
  }
  if (!isPrintable(name)) return refuse('invalid', 'A name cannot hold control characters.');
  return null;
}

/** Equal for names that people would call the same. */
export function nameKey(name: string): string {
  return tidyName(name).toLowerCase();
}

/** Reads several names typed or pasted at once. */
export function splitNames(typed: string): string[] {
  const names = typed.split(/[,;\n\t，、،]/).map(tidyName);
  // "Ben, Carla and Dev" is three people. By itself, "Ann and Bo" may be two who share a seat.
  const last = names.length > 1 ? (names.pop()?.split(/(?:^| )(?:and|&) /) ?? []) : [];
  return [...names, ...last].filter((name) => name !== '');
}

/** Numbers the later holders of a repeated name: Ben, Ben (2). */
export function distinctNames(
  people: readonly { id: string; name: string }[],
): Map<string, string> {
  const typed = new Set(people.map((person) => nameKey(person.name)));
  const lastNumber = new Map<string, number>();
  const labels = new Map<string, string>();
  for (const { id, name } of people) {
    const key = nameKey(name);
    let number = (lastNumber.get(key) ?? 0) + 1;
    while (number > 1 && typed.has(`${key} (${number})`)) number += 1;
    lastNumber.set(key, number);
    labels.set(id, number === 1 ? name : `${name} (${number})`);
  }
  return labels;
}
