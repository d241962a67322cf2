import { type Game, type Rsvp, waitingList } from '@homepoker/core';
import type { Sql, Writer } from '../db/database.ts';
import { setDeadline } from '../deadlines/deadlines.ts';
import { notify } from '../push/notify.ts';
import { readMemberIds } from '../tables/queries.ts';

const REMIND_BEFORE_MS = 3 * 3_600_000;
const WORTH_TELLING = ['scheduledAt', 'place', 'buyIn'] as const;

function usersWho({ seats }: Game, ...answers: Rsvp[]): string[] {
  return seats.flatMap(({ userId, rsvp }) => (userId && answers.includes(rsvp) ? userId : []));
}

/** A table's members are all invited. */
async function readInvitees(sql: Sql, game: Game, besides: readonly string[]): Promise<string[]> {
  const seated = game.seats.flatMap(({ userId }) => userId ?? []);
  const invitees = new Set([...(await readMemberIds(sql, game.tableId)), ...seated]);
  return [...invitees].filter((userId) => userId !== game.hostId && !besides.includes(userId));
}

async function tellOfChange(writer: Writer, before: Game | null, after: Game): Promise<void> {
  const wasAnnounced = before !== null && before.scheduledAt !== null;
  const tell = async (
    type: 'invitation' | 'gameChanged' | 'gameCancelled',
    besides: readonly string[],
  ): Promise<void> =>
    notify(writer, await readInvitees(writer.sql, after, besides), { type, gameId: after.id });

  if (after.status === 'cancelled') {
    if (wasAnnounced) await tell('gameCancelled', usersWho(after, 'no'));
  } else if (!wasAnnounced) {
    if (after.scheduledAt !== null) await tell('invitation', []);
  } else if (WORTH_TELLING.some((field) => before[field] !== after[field])) {
    // A new time may suit those who could not make the old one.
    await tell(
      'gameChanged',
      before.scheduledAt === after.scheduledAt ? usersWho(after, 'no') : [],
    );
  }
}

async function tellAdmitted(writer: Writer, before: Game, after: Game): Promise<void> {
  const waited = new Set(waitingList(before).map(({ userId }) => userId));
  const admitted = usersWho(after, 'yes').filter((userId) => waited.has(userId));
  await notify(writer, admitted, { type: 'seatFreed', gameId: after.id });
}

function remindAt(game: Game | null): number | null {
  return game?.status === 'scheduled' && game.scheduledAt !== null
    ? game.scheduledAt - REMIND_BEFORE_MS
    : null;
}

export async function followInvitations(
  writer: Writer,
  before: Game | null,
  after: Game,
  now: number,
): Promise<void> {
  const dueAt = remindAt(after);
  if (dueAt !== remindAt(before))
    await setDeadline(writer, 'gameReminder', after.id, dueAt && dueAt > now ? dueAt : null);

  const isPlanning = (before?.status ?? 'scheduled') === 'scheduled' && after.startedAt === null;
  if (!isPlanning) return;
  await tellOfChange(writer, before, after);
  if (before) await tellAdmitted(writer, before, after);
}

export async function remindOfGame(writer: Writer, game: Game, now: number): Promise<void> {
  // The server may have been off when it was due.
  if ((game.scheduledAt ?? 0) <= now) return;
  await notify(writer, usersWho(game, 'yes', 'maybe'), { type: 'gameReminder', gameId: game.id });
}
