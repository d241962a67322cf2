import { nameKey } from '@homepoker/core';
import { spellingKey } from '../cells/names.ts';
import type { LedgerGame } from '../ledger.ts';
import { nameDigest } from './keys.ts';

/** A member or guest of the table, or a guest whom the import adds. */
export type Who = { readonly id: string } | { readonly newGuest: string };

export interface Person {
  readonly id: string;
  readonly name: string;
}

export interface NameMatch {
  readonly key: string;
  /** As the file has it. */
  readonly name: string;
  readonly aliases: readonly string[];
  readonly gameCount: number;
  readonly who: Who;
  /** Someone with a like name, who is offered and never assumed. */
  readonly perhaps: Person | null;
}

export interface KnownPeople {
  readonly people: readonly Person[];
  /** A person's id for each name digest. */
  readonly remembered: Readonly<Record<string, string>>;
}

export function whoKey(who: Who): string {
  return 'id' in who ? who.id : `new ${nameKey(who.newGuest)}`;
}

function looseWords(name: string): string[] {
  return (
    name
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase()
      .match(/[\p{L}\p{M}]+/gu) ?? []
  );
}

/** "Asha", "asha_99" and "Asha R." are all like "Asha Rao". */
function areAlike(a: readonly string[], b: readonly string[]): boolean {
  const [surnameA = '', surnameB = ''] = [a[1], b[1]];
  return (
    a[0] !== undefined &&
    a[0] === b[0] &&
    (surnameA.startsWith(surnameB) || surnameB.startsWith(surnameA))
  );
}

function onlyOne<Item>(items: readonly Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** The host's choice; else the match made last time; else the one person of that name; else a new guest. */
export function matchNames(
  games: readonly LedgerGame[],
  { people, remembered }: KnownPeople,
  chosen: ReadonlyMap<string, Who>,
): NameMatch[] {
  const names = new Map<string, { name: string; aliases: Set<string>; gameCount: number }>();
  for (const { name, aliases } of games.flatMap(({ players }) => players)) {
    const key = spellingKey(name);
    const seen = names.get(key) ?? { name, aliases: new Set(), gameCount: 0 };
    for (const alias of aliases) seen.aliases.add(alias);
    seen.gameCount += 1;
    names.set(key, seen);
  }
  const known = people.map((person) => ({
    ...person,
    key: spellingKey(person.name),
    words: looseWords(person.name),
  }));
  const ids = new Set(people.map(({ id }) => id));
  const matches = [...names].map(([key, { name, aliases, gameCount }]) => {
    const before = [name, ...aliases]
      .map((each) => remembered[nameDigest(each)] ?? '')
      .find((id) => ids.has(id));
    const id = before ?? onlyOne(known.filter((person) => person.key === key))?.id;
    return {
      key,
      name,
      aliases: [...aliases],
      gameCount,
      who: chosen.get(key) ?? (id ? { id } : { newGuest: name }),
    };
  });
  const taken = new Set(matches.map(({ who }) => whoKey(who)));
  return matches.map((match) => {
    const words = looseWords(match.name);
    const isOpen = !('id' in match.who) && !chosen.has(match.key);
    const alike = isOpen
      ? known.filter((person) => !taken.has(person.id) && areAlike(words, person.words))
      : [];
    return { ...match, perhaps: onlyOne(alike) ?? null };
  });
}
