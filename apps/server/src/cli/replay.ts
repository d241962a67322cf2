import { pipeline } from 'node:stream/promises';
import { FEWEST_PLAYERS, isIllegal, MOST_PLAYERS } from '@homepoker/holdem';
import { type PhhHand, replayHand } from '@homepoker/holdem/phh';
import { z } from 'zod';
import { handsIn, NOT_JSON, Unreadable } from './hand-files.ts';

// Nine such stacks still add up exactly, in hundredths too.
const MOST_CHIPS = 1e13;
const MOST_FAULTS_NAMED = 3;
const PLAYER_COUNT = `A hand has ${FEWEST_PLAYERS} to ${MOST_PLAYERS} players`;

const chipCount = z
  .number()
  .min(-MOST_CHIPS)
  .max(MOST_CHIPS)
  .refine(
    (amount) => Number.isInteger(amount) || Number(amount.toFixed(2)) === amount,
    'Expected at most two decimals',
  );
const chips = chipCount.min(0);

const phhHand = z
  .object({
    variant: z.literal('NT', 'Only no-limit Texas Hold’em (NT) can be replayed').optional(),
    ante_trimming_status: z.boolean().default(false),
    antes: z.array(chips),
    blinds_or_straddles: z.array(chipCount),
    min_bet: chipCount.positive(),
    starting_stacks: z
      .array(chipCount.positive())
      .min(FEWEST_PLAYERS, PLAYER_COUNT)
      .max(MOST_PLAYERS, PLAYER_COUNT),
    actions: z.array(z.string()),
  })
  .refine(
    ({ antes, blinds_or_straddles, starting_stacks }) =>
      [antes, blinds_or_straddles].every(({ length }) => length === starting_stacks.length),
    'antes and blinds_or_straddles need one value for each of starting_stacks',
  ) satisfies z.ZodType<PhhHand>;

function describeIssue({ path, message }: z.core.$ZodIssue): string {
  return path.length > 0 ? `${z.core.toDotPath(path)}: ${message}.` : `${message}.`;
}

function answer(hand: unknown): object {
  if (hand === NOT_JSON) return { error: 'This line is not JSON.' };
  const record = phhHand.safeParse(hand);
  if (!record.success) {
    return { error: record.error.issues.slice(0, MOST_FAULTS_NAMED).map(describeIssue).join(' ') };
  }
  const replayed = replayHand(record.data);
  if (isIllegal(replayed)) return { error: replayed.message };
  return {
    finishing_stacks: replayed.finishingStacks,
    options: replayed.options.map(({ player, call, raise }) => ({
      actor: player + 1,
      call,
      min_raise_to: raise?.min ?? null,
      max_raise_to: raise?.max ?? null,
    })),
  };
}

async function* answersTo(path: string): AsyncGenerator<string> {
  for await (const hands of handsIn(path))
    yield hands.map((hand) => `${JSON.stringify(answer(hand))}\n`).join('');
}

/** Prints a line for each hand. A hand that cannot be played gets an error, and the rest go on. */
export async function replay(path: string): Promise<void> {
  try {
    await pipeline(answersTo(path), process.stdout, { end: false });
  } catch (error) {
    // The reader has had enough, as `head` does.
    if ((error as NodeJS.ErrnoException).code === 'EPIPE') return;
    if (!(error instanceof Unreadable)) throw error;
    console.error(`${path} cannot be read: ${error.message}`);
    process.exitCode = 2;
  }
}
