import { endGameAsShown } from '@homepoker/core';
import { CASH_SETUP, units } from '@homepoker/core/testing';
import { expect, onTestFinished } from 'vitest';
import { newId } from '../secrets.ts';

export const newGuest = (name) => ({ id: newId(), kind: 'guest', name });

/** A signed-in user on one device, who talks to the server as the app does. */
export class Person {
  deviceId = newId();
  #seq = 0;

  constructor(server, { session, user }) {
    this.server = server;
    this.session = session;
    this.id = user.id;
    this.player = { id: user.id, kind: 'member', name: user.displayName };
  }

  request(route, body) {
    return this.server.request(route, { session: this.session, body });
  }

  async ok(route, body) {
    const reply = await this.request(route, body);
    expect(reply).toMatchObject({ status: 200 });
    return reply.body;
  }

  command(gameId, action) {
    return { id: newId(), seq: (this.#seq += 1), gameId, at: this.server.services.now(), action };
  }

  post(commands, have) {
    return this.ok('POST /api/commands', { deviceId: this.deviceId, commands, have });
  }

  /** Returns the refusal, or null once the action is applied. */
  async try(gameId, action) {
    return (await this.post([this.command(gameId, action)])).receipts[0].refusal;
  }

  /** Returns the game afterwards. */
  async do(gameId, ...actions) {
    const { receipts, updates } = await this.post(
      actions.map((action) => this.command(gameId, action)),
    );
    expect(receipts.map(({ refusal }) => refusal)).toEqual(actions.map(() => null));
    return updates[0].game;
  }

  home() {
    return this.ok('GET /api/home');
  }

  async game(gameId) {
    return (await this.ok(`GET /api/games/${gameId}`)).game;
  }

  createGame(setup = {}) {
    return this.do(newId(), {
      type: 'createGame',
      setup: { ...CASH_SETUP, ...setup },
      hostName: this.player.name,
    });
  }

  async startGame(players, setup) {
    return this.do((await this.createGame(setup)).id, { type: 'start', players });
  }

  /** Plays a whole game at a buy-in of 100, given `[player, result]` pairs. */
  async playGame(results, setup) {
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
    return this.do(id, endGameAsShown(await this.do(id, ...cashOuts, { type: 'settle' })));
  }

  /** A WebSocket. `take()` returns what has arrived since it was last called. */
  async connect(greeting = { type: 'hello', session: this.session }) {
    await this.server.app.ready();
    const socket = await this.server.app.injectWS('/api/live');
    onTestFinished(() => socket.terminate());
    const inbox = [];
    let caughtUp = () => {};
    let isClosed = false;
    socket.on('message', (data) => {
      const message = JSON.parse(data.toString());
      if (message.type !== 'pong') inbox.push(message);
      isClosed ||= message.type === 'signedOut';
      if (isClosed || message.type === 'pong') caughtUp();
    });
    socket.on('close', () => {
      isClosed = true;
      caughtUp();
    });
    const send = (message) => socket.send(JSON.stringify(message));
    const take = async () => {
      await this.server.hub.idle();
      if (!isClosed) {
        await new Promise((resolve) => {
          caughtUp = resolve;
          send({ type: 'ping' });
        });
      }
      return inbox.splice(0);
    };
    send(greeting);
    return { send, take, inbox, isClosed: () => isClosed };
  }
}
