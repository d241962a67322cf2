import {
  debtsByPerson,
  type Game,
  gameDate,
  isRefusal,
  openDebts,
  type Refusal,
  refuse,
  seatOfUser,
  summarise,
} from '@homepoker/core';
import { claimGuest, seatOfGuest } from '@homepoker/core/guests';
import type { Claim } from '@homepoker/protocol';
import type { Sql, Writer } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import { changeAll, lockGames } from '../games/change-all.ts';
import type { GameStore } from '../games/store.ts';
import { tidyCode } from '../secrets.ts';
import { lockTable } from '../tables/queries.ts';
import { dropGuestIfUnseated, linkGuest, readGuest, readPastGameIds } from './queries.ts';

const WRONG_CODE = refuse(
  'notFound',
  'That code is not right. Check it, or ask the host for a new one.',
);
const USED_CODE = refuse('outOfDate', 'That code has already been used.');
const USED_BY_YOU = refuse('outOfDate', 'That code has already been used, by you. See History.');

interface Offer {
  readonly guest: Schema['guests'];
  readonly gameIds: readonly string[];
}

async function findOffer(sql: Sql, code: string, userId: string): Promise<Offer | Refusal> {
  const row = await sql
    .selectFrom('guestCodes')
    .selectAll()
    .where('code', '=', code)
    .executeTakeFirst();
  if (!row) return WRONG_CODE;
  const guest = row.guestId === null ? undefined : await readGuest(sql, row.guestId);
  if (!guest) return row.claimedBy === userId ? USED_BY_YOU : USED_CODE;
  const gameIds = row.gameId ? [row.gameId] : await readPastGameIds(sql, guest.id);
  return { guest, gameIds };
}

/** None for a wrong code. */
export async function readOfferedGameIds(
  sql: Sql,
  typed: string,
  userId: string,
): Promise<readonly string[]> {
  const offer = await findOffer(sql, tidyCode(typed), userId);
  return isRefusal(offer) ? [] : offer.gameIds;
}

/** What the claim would bring, or why it cannot be made. */
function describeClaim(games: readonly Game[], { guest }: Offer, userId: string): Claim | Refusal {
  const seatedIn = games.filter((game) => seatOfGuest(game, guest.id));
  if (seatedIn.length === 0) return USED_CODE;
  const claimed: Game[] = [];
  for (const game of seatedIn) {
    const outcome = claimGuest(game, guest.id, userId);
    if (isRefusal(outcome)) return outcome;
    if (!seatOfUser(game, userId) && seatOfUser(outcome, userId)) claimed.push(outcome);
  }
  if (claimed.length === 0) return WRONG_CODE;
  const debts = debtsByPerson(claimed.flatMap((game) => openDebts(game, userId)));
  return {
    guestName: guest.name,
    games: claimed
      .map((game) => ({
        ...game,
        playedAt: gameDate(game),
        result: summarise(game, userId).myResult,
      }))
      .sort((a, b) => b.playedAt - a.playedAt),
    openPayments: debts
      .filter(({ amount }) => amount !== 0)
      .map(({ person, amount, currency }) => ({ personName: person.name, amount, currency })),
  };
}

export async function previewClaim(
  games: GameStore,
  sql: Sql,
  typed: string,
  userId: string,
): Promise<Claim | Refusal> {
  const offer = await findOffer(sql, tidyCode(typed), userId);
  if (isRefusal(offer)) return offer;
  const nights: Game[] = [];
  for (const gameId of offer.gameIds) {
    const stored = await games.read(sql, gameId);
    if (stored) nights.push(stored.game);
  }
  return describeClaim(nights, offer, userId);
}

export async function makeClaim(
  games: GameStore,
  writer: Writer,
  typed: string,
  userId: string,
): Promise<Claim | Refusal> {
  const { sql } = writer;
  const code = tidyCode(typed);
  const glimpse = await findOffer(sql, code, userId);
  if (isRefusal(glimpse)) return glimpse;
  if (glimpse.guest.tableId !== null) await lockTable(sql, glimpse.guest.tableId);
  // A merge or another claim may have gone ahead while this waited for the table.
  const offer = await findOffer(sql, code, userId);
  if (isRefusal(offer)) return offer;
  const locked = await lockGames(games, writer, offer.gameIds);
  const nights = locked.map(({ game }) => game);
  const claim = describeClaim(nights, offer, userId);
  if (isRefusal(claim)) return claim;

  const taken = await sql
    .updateTable('guestCodes')
    .set({ guestId: null, claimedBy: userId })
    .where('code', '=', code)
    .where('claimedBy', 'is', null)
    .returning('code')
    .executeTakeFirst();
  if (!taken) return WRONG_CODE;
  await linkGuest(sql, offer.guest.id, userId);
  await changeAll(games, writer, locked, (game) => claimGuest(game, offer.guest.id, userId));
  await dropGuestIfUnseated(sql, offer.guest.id, userId);
  return claim;
}
