import { type ClientMessage, gameUpdate } from '@homepoker/protocol';
import { type StoredGame, updateSince } from '../games/stored-game.ts';
import { Groups, send, type Socket } from '../live/connection.ts';
import { tidyCode } from '../secrets.ts';
import type { Services } from '../services.ts';
import { findWatchedGameId, readWatchCode } from './links.ts';
import { watchedGame } from './view.ts';

/** A socket with no sign-in, which follows one game through its watch link. */
export interface Spectator {
  readonly socket: Socket;
  readonly gameId: string;
  readonly code: string;
  /** The version it holds. */
  since: number;
}

function dismiss(socket: Socket): void {
  send(socket, { type: 'linkOff' });
  socket.close();
}

/** Each update is serialised once for all who hold the same version. */
function updateTexts(stored: StoredGame, code: string): (since: number) => string {
  const texts = new Map<number, string>();
  return (since) => {
    const known = texts.get(since);
    if (known) return known;
    const watched = { ...stored, game: watchedGame(stored.game, code), applied: {} };
    const update = gameUpdate.parse(updateSince(watched, since));
    const text = JSON.stringify({ type: 'game', update });
    texts.set(since, text);
    return text;
  };
}

/** Everyone who has a watch link open. */
export class Audience {
  readonly #services: Services;
  readonly #byGame = new Groups<Spectator>();

  constructor(services: Services) {
    this.#services = services;
  }

  async admit(socket: Socket, typedCode: string): Promise<Spectator | null> {
    const code = tidyCode(typedCode);
    const gameId = await this.#services.database.read((sql) => findWatchedGameId(sql, code));
    if (gameId === null) {
      dismiss(socket);
      return null;
    }
    const spectator = { socket, gameId, code, since: 0 };
    this.#byGame.add(gameId, spectator);
    return spectator;
  }

  forget(spectator: Spectator): void {
    this.#byGame.remove(spectator.gameId, spectator);
  }

  /** A spectator may only ping, which also brings it up to date. */
  async handle(spectator: Spectator, message: ClientMessage): Promise<void> {
    if (message.type !== 'ping') return spectator.socket.close();
    await this.push(spectator.gameId, [spectator]);
    send(spectator.socket, { type: 'pong', now: this.#services.now(), versions: {} });
  }

  /** Sends the committed game, checking the link as it does so. */
  async push(gameId: string, spectators = this.#byGame.of(gameId)): Promise<void> {
    if (spectators.length === 0) return;
    const { database, games } = this.#services;
    const { stored, code } = await database.read(async (sql) => ({
      stored: await games.read(sql, gameId),
      code: await readWatchCode(sql, gameId),
    }));
    const textSince = stored && code && updateTexts(stored, code);
    for (const spectator of spectators) {
      if (!textSince || spectator.code !== code) {
        this.forget(spectator);
        dismiss(spectator.socket);
      } else if (spectator.since < stored.version) {
        spectator.socket.send(textSince(spectator.since));
        spectator.since = stored.version;
      }
    }
  }
}
