import { randomUUID } from 'node:crypto';
import { endGameAsShown, LIMITS } from '@homepoker/core';
import { CASH_SETUP, units } from '@homepoker/core/testing';

export const guest = (name) => ({ id: randomUUID(), kind: 'guest', name });

/** A user who works through the API, to set a scene quickly or to see what the server holds. */
export class Account {
  #deviceId = randomUUID();
  #seq = 0;

  static async signIn(server, name, currency = 'USD') {
    const login = { provider: 'google', token: `test:${name}`, adult: true };
    const { session } = await server.request('POST /auth/login', login);
    const user = await server.request('PUT /api/profile', { displayName: name, currency }, session);
    return Object.assign(new Account(), {
      server,
      session,
      user,
      id: user.id,
      player: { id: user.id, kind: 'member', name },
    });
  }

  api(route, body) {
    return this.server.request(route, body, this.session);
  }

  /** Returns the game afterwards. */
  async do(gameId, ...actions) {
    const commands = actions.splice(0, LIMITS.commandsPerRequest).map((action) => ({
      id: randomUUID(),
      seq: (this.#seq += 1),
      gameId,
      at: Date.now(),
      action,
    }));
    const { receipts, updates } = await this.api('POST /api/commands', {
      deviceId: this.#deviceId,
      commands,
    });
    const refused = receipts.find(({ refusal }) => refusal);
    if (refused) throw new Error(refused.refusal.message);
    return actions.length > 0 ? this.do(gameId, ...actions) : updates[0].game;
  }

  async game(gameId) {
    return (await this.api(`GET /api/games/${gameId}`)).game;
  }

  async createTable(name, members = []) {
    const table = await this.api('POST /api/tables', { name });
    for (const member of members) await member.api(`POST /api/invites/${table.inviteCode}`);
    return table;
  }

  createGame(setup) {
    return this.do(randomUUID(), {
      type: 'createGame',
      setup: { ...CASH_SETUP, ...setup },
      hostName: this.player.name,
    });
  }

  async startGame(players, setup) {
    return this.do((await this.createGame(setup)).id, { type: 'start', players });
  }

  /** A game at a buy-in of 100 that is being settled, given `[player, result]` pairs. */
  async playToSettleUp(results, setup) {
    const { id } = await this.startGame(
      results.map(([player]) => player),
      { buyIn: units(100), ...setup },
    );
    const cashOuts = results.map(([player, result]) => ({
      type: 'cashOut',
      seatId: player.id,
      amount: units(100 + result),
      playsOn: false,
    }));
    return this.do(id, ...cashOuts, { type: 'settle' });
  }

  endGame(game) {
    return this.do(game.id, endGameAsShown(game));
  }

  async playGame(results, setup) {
    return this.endGame(await this.playToSettleUp(results, setup));
  }
}
