import { dealerFollower } from '../dealer/follower.ts';
import { followOpenSeats } from '../home/open-seats.ts';
import { followSchedule } from '../scheduling/follower.ts';
import { followResults } from '../stats/follower.ts';
import { blindsFollower } from '../tournaments/blinds-up.ts';
import type { GameFollower } from './store.ts';

/** What other features keep in step with games. */
export function gameFollowers(now: () => number): GameFollower[] {
  return [
    followResults,
    followOpenSeats,
    blindsFollower(now),
    followSchedule(now),
    dealerFollower(now),
  ];
}
