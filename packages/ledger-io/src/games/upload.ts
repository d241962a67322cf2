import { groupBy, sum } from '@homepoker/core/figures';
import { spellingKey } from '../cells/names.ts';
import type { ImportedNight } from './build.ts';
import { nameDigest } from './keys.ts';
import { type NameMatch, type Who, whoKey } from './matching.ts';
import type { PlannedNight } from './plan.ts';

export interface Upload {
  readonly people: { who: Who; nameDigests: string[] }[];
  readonly nights: (ImportedNight & { readonly key: string })[];
}

// A result takes at most 70 bytes and a night's own fields 400, well inside a request's limit.
const PART = { results: 1_500, resultsPerNight: 6 };

/** Names that were matched to one person become one result. */
export function prepareUpload(
  planned: readonly PlannedNight[],
  matches: readonly NameMatch[],
  defaultName: string,
): Upload {
  const groups = groupBy(matches, ({ who }) => whoKey(who));
  const places = new Map(groups.flatMap((group, place) => group.map(({ key }) => [key, place])));
  const personOf = (name: string): number => places.get(spellingKey(name)) ?? -1;
  return {
    people: groups.map((group) => ({
      who: group[0].who,
      nameDigests: group.flatMap(({ name, aliases }) => [name, ...aliases]).map(nameDigest),
    })),
    nights: planned.map(({ key, game, currency, startedAt, fix }) => ({
      key,
      name: game.name ?? defaultName,
      currency,
      startedAt: startedAt ?? 0,
      results: groupBy(game.players, ({ name }) => String(personOf(name))).map((own) => {
        const moneyIn = own.flatMap((player) => player.moneyIn ?? []);
        return {
          person: personOf(own[0].name),
          moneyIn: moneyIn.length === own.length ? sum(moneyIn) : null,
          net: sum(own.map(({ net }) => net)),
        };
      }),
      fix: fix === null || typeof fix === 'string' ? fix : { person: personOf(fix.name) },
    })),
  };
}

/** The nights in runs that each fit one request. */
export function partsOf({ nights }: Upload): { from: number; games: Upload['nights'] }[] {
  const parts: { from: number; games: Upload['nights'] }[] = [];
  let room = 0;
  for (const [from, night] of nights.entries()) {
    if (room <= 0) {
      parts.push({ from, games: [] });
      room = PART.results;
    }
    parts.at(-1)?.games.push(night);
    room -= night.results.length + PART.resultsPerNight;
  }
  return parts;
}
