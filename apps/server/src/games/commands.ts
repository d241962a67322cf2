import {
  decide,
  type Game,
  isRefusal,
  LIMITS,
  NO_SUCH_GAME,
  outboxName,
  type Refusal,
  refuse,
} from '@homepoker/core';
import {
  action,
  type CommandBatch,
  type CommandReply,
  describeIssues,
  type Envelope,
  type Receipt,
} from '@homepoker/protocol';
import { lockUser } from '../accounts/users.ts';
import type { Sql, Writer } from '../db/database.ts';
import type { Services } from '../services.ts';
import { canSee } from './access.ts';
import { admitNewcomers, voidInviteAfterRemoval } from './newcomers.ts';
import { Receipts } from './receipts.ts';
import { type StoredGame, updateSince } from './stored-game.ts';

/** How long a run may keep other writes waiting. The rest of it then queues behind them. */
const LONGEST_RUN_MS = 250;

interface Sender {
  readonly userId: string;
  readonly deviceId: string;
}

/** Neighbouring commands for one game, which share a transaction. */
interface Run {
  readonly gameId: string;
  readonly commands: Envelope[];
}

function removesSeat(command: Envelope | undefined): boolean {
  return (command?.action as { type?: unknown } | null | undefined)?.type === 'removeSeat';
}

function runsOf(commands: readonly Envelope[]): Run[] {
  const runs: Run[] = [];
  for (const command of commands) {
    const last = runs.at(-1);
    // A seat's removal is saved before another seat can take its guest.
    if (last?.gameId === command.gameId && !removesSeat(last.commands.at(-1)))
      last.commands.push(command);
    else runs.push({ gameId: command.gameId, commands: [command] });
  }
  return runs;
}

async function lockForCommands(
  { games }: Services,
  writer: Writer,
  gameId: string,
  userId: string,
): Promise<StoredGame | null> {
  const stored = await games.lock(writer, gameId);
  if (stored) return stored;
  // A new game has no row to lock, so a retry that races its first attempt waits on the user's.
  await lockUser(writer.sql, userId);
  return games.lock(writer, gameId);
}

async function applyCommand(
  sql: Sql,
  game: Game | null,
  command: Envelope,
  sender: Sender,
  now: number,
): Promise<Game | Refusal> {
  const parsed = action.safeParse(command.action);
  if (!parsed.success) return refuse('invalid', describeIssues(parsed.error));
  const { id, gameId } = command;
  const tap = { ...sender, id, gameId, at: Math.min(command.at, now), locale: 'en-US' };
  const decided = decide(game, parsed.data, tap);
  return isRefusal(decided) ? decided : admitNewcomers(sql, game, decided, now);
}

/** Every update carries all of a game's marks, and a device id costs nothing to make up. */
function hasRoomForMark(applied: StoredGame['applied'], sender: Sender): boolean {
  if (outboxName(sender) in applied) return true;
  const own = outboxName({ ...sender, deviceId: '' });
  return Object.keys(applied).filter((name) => name.startsWith(own)).length < LIMITS.signInsPerUser;
}

async function applyRun(
  services: Services,
  writer: Writer,
  { gameId, commands }: Run,
  sender: Sender,
): Promise<{ answers: Receipt[]; visible: StoredGame | null }> {
  const { sql } = writer;
  const now = services.now();
  const stored = await lockForCommands(services, writer, gameId, sender.userId);
  const isHidden = stored !== null && !(await canSee(sql, stored.game, sender.userId));
  const receipts = await Receipts.load(sql, sender.userId, commands);
  const outbox = outboxName(sender);
  const before = stored?.game ?? null;

  let game = before;
  let seq = stored?.applied[outbox] ?? 0;
  const answers: Receipt[] = [];
  for (const command of commands) {
    let answer = receipts.find(command);
    if (!answer) {
      const outcome = isHidden ? NO_SUCH_GAME : await applyCommand(sql, game, command, sender, now);
      if (!isRefusal(outcome)) game = outcome;
      answer = receipts.add(command, isRefusal(outcome) ? outcome : null, now);
      seq = Math.max(seq, command.seq);
    }
    answers.push(answer);
    if (services.now() - now > LONGEST_RUN_MS) break;
  }
  await receipts.save(sql);
  if (!game || isHidden) return { answers, visible: null };
  await voidInviteAfterRemoval(sql, before, game);
  const mark = hasRoomForMark(stored?.applied ?? {}, sender) ? { outbox, seq } : undefined;
  return { answers, visible: await services.games.save(writer, stored, game, mark) };
}

/** Applies each command once, in order. A command seen before gets the answer it got then. */
export async function applyCommands(
  services: Services,
  userId: string,
  { deviceId, commands, have }: CommandBatch,
): Promise<CommandReply> {
  const receipts: Receipt[] = [];
  const latest = new Map<string, StoredGame | null>();
  for (const run of runsOf(commands)) {
    while (run.commands.length > 0) {
      const { answers, visible } = await services.database.write((writer) =>
        applyRun(services, writer, run, { userId, deviceId }),
      );
      receipts.push(...answers);
      latest.set(run.gameId, visible);
      run.commands.splice(0, answers.length);
    }
  }
  const held = new Map(Object.entries(have ?? {}));
  return {
    receipts,
    updates: [...latest].flatMap(([gameId, stored]) =>
      stored ? updateSince(stored, held.get(gameId) ?? 0) : [],
    ),
    gone: [...latest].flatMap(([gameId, stored]) => (stored ? [] : gameId)),
  };
}
