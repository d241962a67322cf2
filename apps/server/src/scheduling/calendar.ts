import { formatMoney, type Refusal, refuse } from '@homepoker/core';
import ical, { ICalEventStatus } from 'ical-generator';
import { shortVersion } from '../db/eras.ts';
import type { StoredGame } from '../games/stored-game.ts';

const USUAL_LENGTH_MS = 4 * 3_600_000;

/** One night as an event. Adding it again after an edit updates the one already in a calendar. */
export function calendarFile(
  { game, version }: StoredGame,
  origin: string | null,
  now: number,
): { text: string } | Refusal {
  if (game.scheduledAt === null) return refuse('notAllowed', 'This game has no date and time.');
  const calendar = ical({ prodId: { company: 'Home Poker', product: 'Home Poker' } });
  calendar.createEvent({
    id: `${game.id}@homepoker`,
    sequence: shortVersion(version),
    stamp: new Date(now),
    start: new Date(game.scheduledAt),
    end: new Date(game.scheduledAt + USUAL_LENGTH_MS),
    summary: game.name,
    location: game.place,
    description:
      game.buyIn > 0 ? `Buy-in: ${formatMoney(game.buyIn, game.currency, 'en-US')}` : null,
    url: origin && `${origin}/game/${game.id}`,
    status: game.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return { text: `${calendar.toString()}\r\n` };
}
