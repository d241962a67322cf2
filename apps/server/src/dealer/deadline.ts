import { randomInt } from 'node:crypto';
import { TURN_MS } from '@homepoker/core';
import { seatToAct } from '@homepoker/holdem';
import type { Writer } from '../db/database.ts';
import type { DeadlineHandler } from '../deadlines/deadlines.ts';
import type { Services } from '../services.ts';
import { botMove } from './bot.ts';
import { saveDealer } from './dealer-rows.ts';
import { canDeal, certain, deal, type Dealing, move, timeOut } from './dealing.ts';
import { lockRoom, readRoom, type Room, saveRoom } from './rooms.ts';
import { cardsFor } from './view.ts';
import { NO_WAIT } from './waiting.ts';

function takeTurn({ venue, deals, wait }: Room, seatId: string): Dealing {
  const { table } = venue.scene;
  const dealing = { table, deals };
  if (wait.awaits !== 'bot' || !table.hand || !deals.hand) return timeOut(dealing, seatId);
  const seen = cardsFor(table.hand, deals.hand, seatId);
  return certain(move(dealing, seatId, botMove(table.hand.betting, seen, randomInt)));
}

async function act(writer: Writer, room: Room, now: number): Promise<void> {
  const seatId = seatToAct(room.venue.scene.table);
  if (seatId !== null) {
    await saveRoom(writer, { ...room, wait: NO_WAIT }, takeTurn(room, seatId), now);
    return;
  }
  const venue = room.venue.betweenHands(room.wait.awaits === 'recheck');
  const next = canDeal(venue.scene)
    ? deal(venue.scene, room.deals, randomInt)
    : { table: venue.scene.table };
  await saveRoom(writer, { ...room, venue, wait: NO_WAIT }, next, now);
}

/** Times a turn out, plays a bot's, or deals the next hand. */
export function dealerDeadline(services: Services): DeadlineHandler {
  return {
    lock: (writer, id) => lockRoom(services, writer, id),
    async fire(writer, id) {
      const room = await readRoom(services, writer.sql, id);
      if (room) await act(writer, room, services.now());
    },
  };
}

/** Nobody could act while the server was down, so each turn starts again. Run it before sweeping. */
export function grantFreshTurns({ database, now }: Services): Promise<void> {
  return database.write(async (writer) => {
    const waiting = await writer.sql
      .updateTable('dealers')
      .set((column) => ({ version: column.ref('version') }))
      .where('awaits', '=', 'player')
      .returning('id')
      .execute();
    for (const { id } of waiting) {
      await saveDealer(writer, id, { awaits: 'player', dueAt: now() + TURN_MS });
    }
  });
}
