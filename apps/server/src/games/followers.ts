import { followResults } from '../stats/follower.ts';
import type { GameFollower } from './store.ts';

/** What other features keep in step with games. */
export function gameFollowers(_now: () => number): GameFollower[] {
  return [followResults];
}
