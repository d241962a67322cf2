import type { Amount } from '../money/amount.ts';

export const FINISHES = ['ahead', 'behind', 'level'] as const;
export type Finish = (typeof FINISHES)[number];

export interface SharedResult {
  readonly mine: Amount;
  readonly theirs: Amount;
}

export interface Streak {
  readonly finish: Finish;
  readonly games: number;
}

export function finishOf({ mine, theirs }: SharedResult): Finish {
  if (mine === theirs) return 'level';
  return mine > theirs ? 'ahead' : 'behind';
}

/** The latest games that all ended the same way. `shared` is oldest first. */
export function streakOf(shared: readonly SharedResult[]): Streak {
  const finishes = shared.map(finishOf).reverse();
  const [finish = 'level'] = finishes;
  const broken = finishes.findIndex((earlier) => earlier !== finish);
  return { finish, games: broken < 0 ? finishes.length : broken };
}
