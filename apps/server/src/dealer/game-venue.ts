import {
  clockAt,
  feltedPlayers,
  feltOf,
  type Game,
  isRefusal,
  recordBustOuts,
  type Refusal,
  stakesAt,
  type Tap,
  withTable,
} from '@homepoker/core';
import type { Sql, Writer } from '../db/database.ts';
import { allowedViewers } from '../games/access.ts';
import type { GameStore } from '../games/store.ts';
import type { StoredGame } from '../games/stored-game.ts';
import { newId } from '../secrets.ts';
import type { Dealing } from './dealing.ts';
import { keepFinishedHand } from './hand-history.ts';
import type { Scene, Venue } from './venue.ts';

const TIME_TO_REBUY_MS = 20_000;

/** Nothing is dealt, and nobody loses the chance to rebuy, while a tournament's clock is paused or on a break. */
export function sceneOf(game: Game, now: number): Scene {
  const { table, paused } = feltOf(game);
  const clock = game.tournament && clockAt(game, now);
  const isPlaying = game.status === 'live' && !paused;
  const hasRebuysDue = isPlaying && feltedPlayers(game).length > 0;
  const isClockPaused = clock?.levelEndsAt === null;
  const breakEndsAt = isPlaying && clock?.onBreak ? clock.levelEndsAt : null;
  const rebuysEndAt = hasRebuysDue && !isClockPaused ? now + TIME_TO_REBUY_MS : null;
  return {
    table,
    sitters: table.seats.map(({ id: seatId }) => ({
      seatId,
      userId: game.seats.find(({ id }) => id === seatId)?.userId ?? null,
      isBot: false,
      isLeaving: false,
    })),
    rules: { stakes: stakesAt(game, now), dealsInEveryone: game.tournament !== undefined },
    isOpen: isPlaying && !hasRebuysDue && !clock?.onBreak && !isClockPaused,
    recheckAt: breakEndsAt ?? rebuysEndAt,
  };
}

function certainGame(outcome: Game | Refusal): Game {
  if (isRefusal(outcome)) throw new Error(`The game refused its dealer: ${outcome.message}`);
  return outcome;
}

/** A dealt private game, whose table is part of the game itself. */
export class GameVenue implements Venue {
  readonly scene: Scene;
  readonly #games: GameStore;
  readonly #stored: StoredGame;
  readonly #now: number;
  readonly #game: Game;

  constructor(games: GameStore, stored: StoredGame, now: number, game = stored.game) {
    this.scene = sceneOf(game, now);
    this.#games = games;
    this.#stored = stored;
    this.#now = now;
    this.#game = game;
  }

  viewers(sql: Sql, userIds: readonly string[]): Promise<ReadonlySet<string>> {
    return allowedViewers(sql, this.#game, userIds);
  }

  betweenHands(isDue: boolean): GameVenue {
    if (!isDue) return this;
    const game = certainGame(recordBustOuts(this.#game, this.#tap()));
    return new GameVenue(this.#games, this.#stored, this.#now, game);
  }

  async save(writer: Writer, dealing: Dealing): Promise<GameVenue> {
    const isSame = dealing.table === this.scene.table;
    const game = isSame
      ? this.#game
      : certainGame(withTable(this.#game, dealing.table, this.#tap()));
    await keepFinishedHand(writer.sql, game.id, this.scene.table, dealing, this.#now);
    return new GameVenue(
      this.#games,
      await this.#games.save(writer, this.#stored, game),
      this.#now,
    );
  }

  /** The dealer records bust-outs in the host's name. */
  #tap(): Tap {
    const { id: gameId, hostId: userId } = this.#game;
    return { id: newId(), gameId, at: this.#now, userId, deviceId: 'dealer', locale: 'en-US' };
  }
}
