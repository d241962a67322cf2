import { type Game, isBeingPlayed, seatOfUser, standingsOf } from '@homepoker/core';
import type { ReactElement } from 'react';
import { useSession, useSync } from '@/data/session';
import { later } from '@/features/shell/later';

const BlindsAlarm = later('BlindsAlarm', 'part');

export function isAtTheTables(game: Game, userId: string): boolean {
  const seatId = seatOfUser(game, userId)?.id ?? '';
  return game.hostId === userId || standingsOf(game).stillIn.includes(seatId);
}

/** Rings on every screen for the tournaments that the user runs or is still in. */
export function MyAlarms(): ReactElement[] {
  const { client } = useSession();
  useSync(({ revision }) => revision);
  return client.gameIds().flatMap((gameId) => {
    const { game } = client.game(gameId);
    const rings = game && isBeingPlayed(game) && isAtTheTables(game, client.userId);
    return rings ? <BlindsAlarm key={gameId} game={game} /> : [];
  });
}
