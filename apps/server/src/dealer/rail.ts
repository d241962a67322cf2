import { ownView, sharedView } from '@homepoker/protocol';
import { z } from 'zod';
import { type Connection, Groups, send } from '../live/connection.ts';
import type { Services } from '../services.ts';
import { readRoom } from './rooms.ts';
import { ownViewOf, sharedViewOf } from './view.ts';

const MOST_TABLES_A_SOCKET = 10;
const NOTHING_SENT = -1;

const allowedShared = z.compile(sharedView);
const allowedOwn = z.compile(ownView);

/** Everyone who has a dealt table on screen, players and onlookers alike. */
export class Rail {
  readonly #services: Services;
  readonly #byTable = new Groups();
  /** The version of each table that a connection holds. */
  readonly #held = new Map<Connection, Map<string, number>>();

  constructor(services: Services) {
    this.#services = services;
  }

  async follow(connection: Connection, id: string): Promise<void> {
    const held = (this.#held.get(connection) ?? new Map<string, number>()).set(id, NOTHING_SENT);
    this.#held.set(connection, held);
    this.#byTable.add(id, connection);
    if (held.size > MOST_TABLES_A_SOCKET) return connection.socket.close();
    await this.push(id, [connection]);
  }

  unfollow(connection: Connection, id: string): void {
    this.#held.get(connection)?.delete(id);
    this.#byTable.remove(id, connection);
  }

  forget(connection: Connection): void {
    for (const id of this.#held.get(connection)?.keys() ?? []) this.unfollow(connection, id);
    this.#held.delete(connection);
  }

  /** Sends whatever a lost announcement left out. */
  async catchUp(connection: Connection): Promise<void> {
    for (const id of this.#held.get(connection)?.keys() ?? []) await this.push(id, [connection]);
  }

  /** Sends the committed table, checking access as it does so. Its shared part is written once. */
  async push(id: string, connections = this.#byTable.of(id)): Promise<void> {
    if (connections.length === 0) return;
    const { room, allowed } = await this.#services.database.read(async (sql) => {
      const found = await readRoom(this.#services, sql, id);
      const userIds = connections.map(({ userId }) => userId);
      return { room: found, allowed: await found?.venue.viewers(sql, userIds) };
    });
    let shared: string | undefined;
    for (const connection of connections) {
      const held = this.#held.get(connection);
      const since = held?.get(id);
      if (since === undefined) continue;
      if (!room || !allowed?.has(connection.userId)) {
        held?.set(id, NOTHING_SENT);
        send(connection.socket, { type: 'noDealer', dealerId: id });
      } else if (since < room.version) {
        shared ??= JSON.stringify(allowedShared.parse(sharedViewOf(room)));
        const own = JSON.stringify(allowedOwn.parse(ownViewOf(room, connection.userId)));
        held?.set(id, room.version);
        connection.socket.send(`{"type":"dealt","view":{"shared":${shared},"own":${own}}}`);
      }
    }
  }
}
