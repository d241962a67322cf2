// The engine counts whole chips, so a cash hand recorded in dollars and cents is played in cents.
import type { PhhHand, Replayed } from './record.ts';

const BET = /cbr\s+(\d+(?:\.\d+)?)/;

// Moving the point in the text is exact, where multiplying a float is not.
const hundredths = (amount: number | string): number => Number(`${amount}e2`);
const units = (amount: number): number => amount / 100;

export function hasCents({
  starting_stacks,
  blinds_or_straddles,
  antes,
  min_bet,
}: PhhHand): boolean {
  return ![starting_stacks, blinds_or_straddles, antes, [min_bet]].every((amounts) =>
    amounts.every(Number.isInteger),
  );
}

export function inHundredths(record: PhhHand): PhhHand {
  return {
    ante_trimming_status: record.ante_trimming_status,
    antes: record.antes.map(hundredths),
    blinds_or_straddles: record.blinds_or_straddles.map(hundredths),
    min_bet: hundredths(record.min_bet),
    starting_stacks: record.starting_stacks.map(hundredths),
    actions: record.actions.map((action) =>
      action.replace(BET, (_, to: string) => `cbr ${hundredths(to)}`),
    ),
  };
}

export function fromHundredths({ finishingStacks, options }: Replayed): Replayed {
  return {
    finishingStacks: finishingStacks.map(units),
    options: options.map(({ player, call, raise }) => ({
      player,
      call: units(call),
      raise: raise && { min: units(raise.min), max: units(raise.max) },
    })),
  };
}
