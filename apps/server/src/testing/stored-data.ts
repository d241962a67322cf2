// What a release leaves behind, a database and a device's storage, kept for later releases to open.
import { join } from 'node:path';
import { booksOf } from '@homepoker/core';
import { SyncClient } from '@homepoker/sync';
import { drain, ManualTime, MemoryDisk } from '@homepoker/sync/testing';

export const FIXTURES = join(import.meta.dirname, '../../fixtures');
export const DATABASE_FILE = 'homepoker.sqlite.br';
export const DEVICE_FILE = 'device.json.br';
export const FIGURES_FILE = 'figures.json';

/** What nobody may ever see change, in words that do not depend on how a release stores it. */
export function figuresOf(game) {
  const nameOf = (seatId) => game.seats.find(({ id }) => id === seatId).name;
  const results = booksOf(game).players.map(
    ({ seat, moneyIn, moneyOut }) => `${seat.name} ${moneyIn}>${moneyOut}`,
  );
  const payments = game.transfers.map(
    ({ fromSeatId, toSeatId, amount, paidAt }) =>
      `${nameOf(fromSeatId)} ${paidAt === null ? 'owes' : 'paid'} ${nameOf(toSeatId)} ${amount}`,
  );
  return `${game.name}, ${game.status}, ${game.currency}: ${[...results, ...payments].join(', ')}`;
}

export function figuresOnDevice(client) {
  return Object.fromEntries(client.gameIds().map((id) => [id, figuresOf(client.game(id).game)]));
}

/** A device that sends through `post`, and whose socket brings only the given updates. */
export async function openDevice({ userId, session, at, stored = [], updates = [], newId, post }) {
  const disk = Object.assign(new MemoryDisk(), { values: new Map(stored) });
  const time = Object.assign(new ManualTime(), { nowMs: at });
  const connect = (events) => {
    queueMicrotask(() => updates.forEach((update) => events.message({ type: 'game', update })));
    return { send() {}, close() {} };
  };
  const transport = { post, connect };
  const ports = { storage: disk.tab(), transport, time, newId, random: () => 0.5, locale: 'en-US' };
  const client = await SyncClient.open(ports, userId);
  client.setSession(session);
  await drain();
  return { client, disk, time };
}
