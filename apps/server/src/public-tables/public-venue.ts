import { BIG_BLINDS_PER_BUY_IN, PRACTICE_TABLE_ID } from '@homepoker/core';
import { addChips, isInHand, setSittingOut, standUp, tableSeat } from '@homepoker/holdem';
import type { Sql, Writer } from '../db/database.ts';
import { certain, type Dealing } from '../dealer/dealing.ts';
import type { Scene, Venue } from '../dealer/venue.ts';
import { recordResults } from './results.ts';
import { loadTable, type SavedTable, saveTable } from './table-rows.ts';
import { addToWallet } from './wallets.ts';

export const BOTS: readonly string[] = ['Bot Ada', 'Bot Max', 'Bot Zoe'];

const LONGEST_ABSENCE_MS = 5 * 60_000;

export class PublicVenue implements Venue {
  readonly scene: Scene;
  readonly #saved: SavedTable;
  readonly #now: number;

  constructor(saved: SavedTable, now: number, table = saved.table, sitters = saved.sitters) {
    const { smallBlind: small, bigBlind: big } = saved.head;
    const rules = { stakes: { small, big, ante: 0, bigBlindAnte: false }, dealsInEveryone: false };
    const awaySince = saved.seatRows.flatMap(({ sittingOutSince }) => sittingOutSince ?? []);
    const recheckAt = awaySince.length > 0 ? Math.min(...awaySince) + LONGEST_ABSENCE_MS : null;
    this.scene = { table, sitters, rules, isOpen: true, recheckAt };
    this.#saved = saved;
    this.#now = now;
  }

  get buyIn(): number {
    return BIG_BLINDS_PER_BUY_IN * this.scene.rules.stakes.big;
  }

  async viewers(_sql: Sql, userIds: readonly string[]): Promise<ReadonlySet<string>> {
    return new Set(userIds);
  }

  /** The caller has checked that a seat is free. */
  withSitter(seatId: string, userId: string | null, chips: number): PublicVenue {
    const others = this.scene.sitters.filter((sitter) => sitter.seatId !== seatId);
    const sitter = { seatId, userId, isBot: userId === null, isLeaving: false };
    const table = certain(addChips(this.scene.table, seatId, chips));
    return new PublicVenue(this.#saved, this.#now, table, [...others, sitter]);
  }

  withLeaver(seatId: string): PublicVenue {
    const sitters = this.scene.sitters.map((sitter) =>
      sitter.seatId === seatId ? { ...sitter, isLeaving: true } : sitter,
    );
    return new PublicVenue(
      this.#saved,
      this.#now,
      setSittingOut(this.scene.table, seatId, true),
      sitters,
    );
  }

  /** Each bot starts every hand with one buy-in. */
  withBots(): PublicVenue {
    return (this.#saved.head.id === PRACTICE_TABLE_ID ? BOTS : []).reduce<PublicVenue>(
      (venue, bot) =>
        venue.withSitter(bot, null, this.buyIn - (tableSeat(this.scene.table, bot)?.stack ?? 0)),
      this,
    );
  }

  betweenHands(): PublicVenue {
    const now = this.#now;
    return this.#saved.seatRows
      .filter(({ userId }) => userId !== null)
      .filter((row) => row.stack === 0 || now - (row.sittingOutSince ?? now) >= LONGEST_ABSENCE_MS)
      .reduce((venue, { id }) => venue.withLeaver(id), this.withBots());
  }

  async save({ sql }: Writer, dealing: Dealing): Promise<PublicVenue> {
    const now = this.#now;
    await recordResults(sql, this.scene.table, dealing.table, this.scene.sitters, now);

    let { table } = dealing;
    for (const { seatId, userId, isLeaving } of this.scene.sitters) {
      if (!isLeaving || userId === null || isInHand(table.hand, seatId)) continue;
      await addToWallet(sql, userId, tableSeat(table, seatId)?.stack ?? 0);
      await sql.deleteFrom('publicSeats').where('userId', '=', userId).execute();
      table = certain(standUp(table, seatId));
    }

    return new PublicVenue(await saveTable(sql, this.#saved, table, this.scene.sitters, now), now);
  }
}

export async function loadPublicVenue(
  sql: Sql,
  id: string,
  now: number,
): Promise<PublicVenue | null> {
  const saved = await loadTable(sql, id);
  return saved && new PublicVenue(saved, now);
}
