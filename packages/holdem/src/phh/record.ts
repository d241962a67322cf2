import type { HandSetup } from '../betting/hand.ts';
import type { Options } from '../betting/options.ts';

/** A no-limit Hold'em hand, with the field names of the Poker Hand History (PHH) standard. */
export interface PhhHand {
  readonly ante_trimming_status: boolean;
  readonly antes: readonly number[];
  /** A negative one is a blind posted out of position, which does not move the opening turn. */
  readonly blinds_or_straddles: readonly number[];
  readonly min_bet: number;
  readonly starting_stacks: readonly number[];
  readonly actions: readonly string[];
}

export interface Replayed {
  readonly finishingStacks: readonly number[];
  /** What the player to act could do, at each decision. */
  readonly options: readonly Options[];
}

export const UNKNOWN_CARD = '??';

/** Heads-up, PHH lists the small blind first although the first player posts the big one. */
function headsUpReversed(chips: readonly number[]): number[] {
  return chips.length === 2 ? [...chips].reverse() : [...chips];
}

export function setupFromPhh(record: PhhHand): HandSetup {
  const listed = record.blinds_or_straddles;
  const largest = Math.max(...listed);
  const lastLargest = largest > 0 ? listed.lastIndexOf(largest) : listed.length - 1;
  return {
    stacks: record.starting_stacks,
    blinds: headsUpReversed(listed).map(Math.abs),
    antes: headsUpReversed(record.antes),
    antesAreDead: !record.ante_trimming_status,
    minBet: record.min_bet,
    bigBlind: listed.length === 2 && largest > 0 ? 1 - lastLargest : lastLargest,
  };
}

export function setupToPhh(setup: HandSetup): Omit<PhhHand, 'actions'> {
  const isOutOfPosition = (blind: number, player: number): boolean =>
    setup.stacks.length > 2 && blind > 0 && player > setup.bigBlind;
  return {
    ante_trimming_status: !setup.antesAreDead,
    antes: headsUpReversed(setup.antes),
    blinds_or_straddles: headsUpReversed(
      setup.blinds.map((blind, player) => (isOutOfPosition(blind, player) ? -blind : blind)),
    ),
    min_bet: setup.minBet,
    starting_stacks: setup.stacks,
  };
}
