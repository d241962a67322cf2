import type { Game } from '@homepoker/core';
import type { Table, TableHand } from '@homepoker/holdem';
import type { Deal } from '@homepoker/holdem/cards';
import { writeHand } from '@homepoker/holdem/phh';
import { stringify } from 'smol-toml';
import type { Sql } from '../db/database.ts';
import type { Dealing } from './dealing.ts';
import { fromStoredJson, toStoredJson } from './stored-json.ts';

interface KeptHand {
  readonly hand: TableHand;
  readonly deal: Deal;
}

export async function keepFinishedHand(
  sql: Sql,
  gameId: string,
  before: Table,
  { table: { hand }, deals }: Dealing,
  endedAt: number,
): Promise<void> {
  if (!hand?.awards || !deals.hand || hand === before.hand) return;
  const record = toStoredJson({ hand, deal: deals.hand } satisfies KeptHand);
  await sql.insertInto('dealtHands').values({ gameId, handNo: hand.no, endedAt, record }).execute();
}

/** The hands that a seat played, as a PHH file of several hands, with only the cards it saw. */
export async function readHandHistory(
  sql: Sql,
  game: Game,
  seatId: string,
): Promise<{ hands: number; phh: string }> {
  const rows = await sql
    .selectFrom('dealtHands')
    .select(['endedAt', 'record'])
    .where('gameId', '=', game.id)
    .orderBy('handNo')
    .execute();
  const names = new Map(game.seats.map(({ id, name }) => [id, name]));
  const written = rows.flatMap(({ endedAt, record }) => {
    const { hand, deal } = fromStoredJson<KeptHand>(record);
    const viewer = hand.seatIds.indexOf(seatId);
    if (viewer < 0 || !hand.awards) return [];
    const day = new Date(endedAt);
    return {
      ...writeHand(hand.betting, hand.awards, deal, viewer),
      event: game.name,
      hand: hand.no,
      players: hand.seatIds.map((id) => names.get(id) ?? ''),
      year: day.getUTCFullYear(),
      month: day.getUTCMonth() + 1,
      day: day.getUTCDate(),
      time_zone: 'UTC',
    };
  });
  const sections = Object.fromEntries(written.map((hand, index) => [index + 1, hand]));
  return { hands: written.length, phh: stringify(sections) };
}
