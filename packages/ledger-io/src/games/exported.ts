import { booksOf, distinctNames, type Game, gameDate } from '@homepoker/core';
import { dayOf } from '@homepoker/core/figures';
import type { ExportedGame } from '../write.ts';

export interface ExportedPlayer {
  /** The same in every game: the user's id, or the guest's. */
  readonly id: string;
}

export interface GameResults extends Omit<ExportedGame, 'players'> {
  readonly players: readonly (ExportedGame['players'][number] & ExportedPlayer)[];
}

export function resultsForExport(game: Game): GameResults {
  const { id, name, currency } = game;
  const players = booksOf(game).players.map(({ seat, moneyIn, moneyOut }) => ({
    id: seat.userId ?? seat.guestId ?? seat.id,
    name: seat.name,
    moneyIn,
    moneyOut,
  }));
  return { id, name, currency, date: dayOf(gameDate(game), game.timeZone), players };
}

/** Numbers people who share a name, the same way in every game, so that they are read back as two. */
export function withDistinctNames(games: readonly GameResults[]): ExportedGame[] {
  const people = new Map(
    games.flatMap(({ players }) => players.map((player) => [player.id, player])),
  );
  const labels = distinctNames([...people.values()]);
  return games.map((game) => ({
    ...game,
    players: game.players.map((player) => ({
      ...player,
      name: labels.get(player.id) ?? player.name,
    })),
  }));
}
