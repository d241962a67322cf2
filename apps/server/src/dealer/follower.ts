import { feltOf, findSeat, type Game } from '@homepoker/core';
import { isSameTurn, seatToAct, turnOf } from '@homepoker/holdem';
import type { Writer } from '../db/database.ts';
import { startingVersion } from '../db/eras.ts';
import type { GameFollower } from '../games/store.ts';
import { notify } from '../push/notify.ts';
import { saveDealer } from './dealer-rows.ts';
import { sceneOf } from './game-venue.ts';
import { nextWait } from './waiting.ts';

async function tellPlayerToAct(writer: Writer, game: Game): Promise<void> {
  const actsOnOwnPhone = game.mode === 'dealt' || game.holdem?.ownPhones;
  const userId = findSeat(game, seatToAct(feltOf(game).table) ?? '')?.userId;
  if (actsOnOwnPhone && userId)
    await notify(writer, [userId], { type: 'yourTurn', gameId: game.id });
}

/** A start, a buy-in or the end of a pause may let a waiting dealer deal. */
async function wakeDealer(writer: Writer, game: Game, now: number): Promise<void> {
  const wait = await writer.sql
    .insertInto('dealers')
    .values({ id: game.id, version: await startingVersion(writer.sql) })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ id: game.id }))
    .returning(['awaits', 'dueAt'])
    .executeTakeFirstOrThrow();
  await saveDealer(writer, game.id, nextWait(wait, false, sceneOf(game, now), now));
}

export function dealerFollower(now: () => number): GameFollower {
  return async (writer, before, after) => {
    if (!after.felt) return;
    if (!isSameTurn(turnOf(feltOf(before ?? {}).table), turnOf(after.felt.table))) {
      // In a dealt game only the dealer moves the turn on, and it sets its own deadline.
      await tellPlayerToAct(writer, after);
    } else if (after.mode === 'dealt') {
      await wakeDealer(writer, after, now());
    }
  };
}
