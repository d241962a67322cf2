import { type Action, LIMITS, type Refusal } from '@homepoker/core';
import { z } from 'zod';
import { errorBody, id, instant, version } from './fields.ts';
import { gameUpdate } from './game-view.ts';

const envelope = z.object({
  id,
  seq: z.int().min(1).describe("The command's place in its device's outbox"),
  gameId: id,
  at: instant,
  // Checked one by one, so that an unreadable action is refused alone and the rest carry on.
  action: z.unknown().meta({ $ref: '#/components/schemas/ActionInput' }),
});
export type Envelope = z.infer<typeof envelope>;

export interface Command extends Envelope {
  readonly action: Action;
}

// Counted before it is read, so that thousands of bad keys are one fault.
const versions = z.preprocess(
  (held, context) => {
    if (Object.keys(held ?? {}).length > LIMITS.commandsPerRequest)
      context.addIssue(`Name at most ${LIMITS.commandsPerRequest} games`);
    return held;
  },
  z.record(id, version),
);

export const commandBatch = z.object({
  deviceId: id,
  commands: z
    .array(envelope)
    .max(LIMITS.commandsPerRequest, `Send at most ${LIMITS.commandsPerRequest} commands at once`),
  have: versions.optional().describe('The version of each game that the device holds'),
});
export type CommandBatch = z.infer<typeof commandBatch>;

export const commandReply = z.object({
  receipts: z.array(
    z.object({ id: z.string(), refusal: (errorBody as z.ZodType<Refusal>).nullable() }),
  ),
  updates: z.array(gameUpdate),
  gone: z.array(z.string()).describe('Games in the batch that the sender cannot see'),
});
export type CommandReply = z.infer<typeof commandReply>;
export type Receipt = CommandReply['receipts'][number];
