import { clockAt, comingLevels, type Game, isBeingPlayed, standingsOf } from '@homepoker/core';
import type { Writer } from '../db/database.ts';
import { type DeadlineHandler, gameDeadline, setDeadline } from '../deadlines/deadlines.ts';
import type { GameFollower } from '../games/store.ts';
import { notify } from '../push/notify.ts';
import type { Services } from '../services.ts';

export const BLINDS_UP = 'blindsUp';

/** Those still at a table, and the host, who runs the clock whether playing or not. */
function listeners(game: Game): string[] {
  const stillIn = new Set(standingsOf(game).stillIn);
  return game.seats.flatMap(({ id, userId }) =>
    userId !== null && (stillIn.has(id) || userId === game.hostId) ? userId : [],
  );
}

/** Of levels that passed while the server was down, only the present one is announced. */
async function announceLevel(writer: Writer, game: Game, now: number): Promise<void> {
  const { level, onBreak, blinds } = clockAt(game, now);
  if (onBreak) return;
  const isNew = await writer.sql
    .updateTable('tournamentPlay')
    .set({ announcedLevel: level })
    .where('gameId', '=', game.id)
    .where('announcedLevel', '<', level)
    .returning('gameId')
    .executeTakeFirst();
  if (!isNew) return;
  const { small, big } = blinds;
  await notify(writer, listeners(game), { type: 'blindsUp', gameId: game.id, level, small, big });
}

async function followClock(writer: Writer, game: Game, now: number): Promise<void> {
  if (isBeingPlayed(game)) await announceLevel(writer, game, now);
  await setDeadline(writer, BLINDS_UP, game.id, comingLevels(game, now)[0]?.at ?? null);
}

export function blindsFollower(now: () => number): GameFollower {
  return async (writer, before, after) => {
    const wasPlayed = before !== null && isBeingPlayed(before);
    const isMoved =
      before?.play?.clock !== after.play?.clock || before?.tournament !== after.tournament;
    if (wasPlayed !== isBeingPlayed(after) || (wasPlayed && isMoved)) {
      await followClock(writer, after, now());
    }
  };
}

export function blindsDeadline(services: Services): DeadlineHandler {
  return gameDeadline(services, (writer, { game }) => followClock(writer, game, services.now()));
}
