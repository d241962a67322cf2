import { formatMoney } from '@homepoker/core';
import { blindsUpWords } from '@homepoker/core/tournament';
import type { PushMessage } from '@homepoker/protocol';
import type { Sql } from '../db/database.ts';

const LOCALE = 'en-US';

export interface Words {
  readonly title: string;
  readonly body: string;
}

function describeTime(time: number, timeZone: string): string {
  return new Date(time).toLocaleString(LOCALE, {
    timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

async function readName(sql: Sql, personId: string): Promise<string> {
  const person = await sql
    .selectFrom('users')
    .select('displayName as name')
    .where('id', '=', personId)
    .union(sql.selectFrom('guests').select('name').where('id', '=', personId))
    .executeTakeFirst();
  return person?.name ?? 'a player';
}

/** Reads the game as it is now, so a late push never gives an old time. */
export async function wordsFor(sql: Sql, message: PushMessage): Promise<Words> {
  const game = await sql
    .selectFrom('games')
    .innerJoin('users', 'users.id', 'games.hostId')
    .select(['name', 'scheduledAt', 'timeZone', 'displayName as hostName'])
    .where('games.id', '=', message.gameId)
    .executeTakeFirst();
  const name = game?.name ?? 'Your table';
  const night = game?.scheduledAt
    ? `${name}, ${describeTime(game.scheduledAt, game.timeZone)}`
    : name;

  switch (message.type) {
    case 'blindsUp':
      return blindsUpWords(message, name);
    case 'yourTurn':
      return { title: 'Your turn', body: name };
    case 'invitation':
      return { title: `${game?.hostName ?? 'The host'} invited you`, body: night };
    case 'gameChanged':
      return { title: 'Game changed', body: night };
    case 'gameCancelled':
      return { title: 'Game cancelled', body: night };
    case 'gameReminder':
      return { title: 'Coming up', body: night };
    case 'seatFreed':
      return { title: 'You have a seat', body: night };
    case 'paymentReminder':
    case 'nudge': {
      const { type, payeeId, amount, currency } = message;
      const payeeName = await readName(sql, payeeId);
      return {
        title: type === 'nudge' ? `${payeeName} sent a reminder` : 'A payment is still open',
        body: `You pay ${payeeName} ${formatMoney(amount, currency, LOCALE)}`,
      };
    }
  }
}
