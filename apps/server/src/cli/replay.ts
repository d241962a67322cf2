import { open } from 'node:fs/promises';
import { FEWEST_PLAYERS, isIllegal, MOST_PLAYERS } from '@homepoker/holdem';
import { type PhhHand, replayHand } from '@homepoker/holdem/phh';
import { z } from 'zod';

// Nine such stacks still add up exactly.
const MOST_CHIPS = 1e15;
const PLAYER_COUNT = `A hand has ${FEWEST_PLAYERS} to ${MOST_PLAYERS} players`;

const chips = z.int().min(0).max(MOST_CHIPS);

const phhHand = z
  .object({
    variant: z.literal('NT', 'Only no-limit Texas Hold’em (NT) can be replayed').optional(),
    ante_trimming_status: z.boolean().default(false),
    antes: z.array(chips),
    blinds_or_straddles: z.array(z.int().min(-MOST_CHIPS).max(MOST_CHIPS)),
    min_bet: chips.min(1),
    starting_stacks: z
      .array(chips.min(1))
      .min(FEWEST_PLAYERS, PLAYER_COUNT)
      .max(MOST_PLAYERS, PLAYER_COUNT),
    actions: z.array(z.string()),
  })
  .refine(
    ({ antes, blinds_or_straddles, starting_stacks }) =>
      [antes, blinds_or_straddles].every(({ length }) => length === starting_stacks.length),
    'antes and blinds_or_straddles need one value for each of starting_stacks',
  ) satisfies z.ZodType<PhhHand>;

function answer(line: string): object {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch {
    return { error: 'This line is not JSON.' };
  }
  const record = phhHand.safeParse(json);
  if (!record.success) return { error: z.prettifyError(record.error) };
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

/** Prints a line for each hand. A hand that cannot be played gets an error, and the rest go on. */
export async function replay(path: string): Promise<void> {
  try {
    const file = await open(path);
    for await (const line of file.readLines()) {
      // Trimming also drops a byte order mark.
      if (line.trim() !== '') console.log(JSON.stringify(answer(line.trim())));
    }
  } catch (error) {
    if (!(error instanceof Error && 'syscall' in error)) throw error;
    console.error(`${path} cannot be read: ${error.message}`);
    process.exitCode = 2;
  }
}
