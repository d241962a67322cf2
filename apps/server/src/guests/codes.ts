import { booksOf, type Game, isRefusal, type Refusal, refuse } from '@homepoker/core';
import { GUEST_CODE_LENGTH } from '@homepoker/core/guests';
import type { GuestCode } from '@homepoker/protocol';
import type { Sql } from '../db/database.ts';
import { inGroupsOfFour, newCode } from '../secrets.ts';
import { countNightsPlayed, hostsTable } from './queries.ts';

function guestIdOf(game: Game, seatId: string): string | Refusal {
  if (game.status !== 'closed') return refuse('wrongStatus', 'End the game first.');
  const player = booksOf(game).players.find(({ seat }) => seat.id === seatId);
  return player?.seat.guestId ?? refuse('notFound', 'No guest played in that seat.');
}

export async function readGuestCode(
  sql: Sql,
  game: Game,
  seatId: string,
): Promise<GuestCode | Refusal> {
  const guestId = guestIdOf(game, seatId);
  if (isRefusal(guestId)) return guestId;
  const isTableHost = await hostsTable(sql, game);
  const codes = await sql
    .selectFrom('guestCodes')
    .selectAll()
    .where('guestId', '=', guestId)
    .execute();
  const found = codes.find(({ gameId }) => gameId === game.id || (gameId === null && isTableHost));
  return {
    code: found ? inGroupsOfFour(found.code) : null,
    allNights: found?.gameId === null,
    nights: isTableHost ? await countNightsPlayed(sql, guestId) : 1,
  };
}

/** A seat has one code at most, so the new one voids any that it overlaps. */
export async function issueGuestCode(
  sql: Sql,
  game: Game,
  seatId: string,
  allNights: boolean,
): Promise<GuestCode | Refusal> {
  const guestId = guestIdOf(game, seatId);
  if (isRefusal(guestId)) return guestId;
  if (allNights && !(await hostsTable(sql, game)))
    return refuse('notAllowed', "Only a table's host can make a code for all of a guest's nights.");
  await sql
    .deleteFrom('guestCodes')
    .where('guestId', '=', guestId)
    .$if(!allNights, (codes) =>
      codes.where((is) => is('gameId', '=', game.id).or('gameId', 'is', null)),
    )
    .execute();
  const gameId = allNights ? null : game.id;
  await sql
    .insertInto('guestCodes')
    .values({ code: newCode(GUEST_CODE_LENGTH), guestId, gameId, claimedBy: null })
    .execute();
  return readGuestCode(sql, game, seatId);
}
