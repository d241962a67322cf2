import { booksOf, decide, openDebts, outboxName } from '@homepoker/core';
import { CASH_SETUP, member, Night, units } from '@homepoker/core/testing';
import { beforeEach, expect, test } from 'vitest';
import { overlayHome, pendingEntryIds, SyncClient } from './index.ts';
import { drain, ManualTime, MemoryDisk } from './testing/index.ts';

// Here the test plays the network by hand. The server's simulation runs this client against the real thing.
let disk, time, posts, sockets, ids;

beforeEach(() => {
  [disk, time, posts, sockets, ids] = [new MemoryDisk(), new ManualTime(), [], [], 0];
});

async function openTab(userId = 'A') {
  const transport = {
    post: (batch) => new Promise((resolve, reject) => posts.push({ batch, resolve, reject })),
    connect(events) {
      const socket = { events, sent: [], send: (message) => socket.sent.push(message), close() {} };
      sockets.push(socket);
      return socket;
    },
  };
  const newId = () => `id${(ids += 1)}`;
  const client = await SyncClient.open(
    { storage: disk.tab(), transport, time, newId, random: () => 0.5, locale: 'en-US' },
    userId,
  );
  client.setSession('session');
  return client;
}

async function startedOffline() {
  const client = await openTab();
  await client.submit('g', { type: 'createGame', setup: CASH_SETUP, hostName: 'A' });
  await client.submit('g', { type: 'start', players: [member('A'), member('B')] });
  return client;
}

const REBUY = { type: 'rebuy', seatId: 'B', multiplier: 1 };
const potOf = (client) => booksOf(client.game('g').game).pot;

function updateAfter(commands, version) {
  const author = { userId: 'A', deviceId: posts[0].batch.deviceId, locale: 'en-US' };
  const game = commands.reduce(
    (held, command) => decide(held, command.action, { ...command, ...author }),
    null,
  );
  return { since: 0, version, game, applied: { [outboxName(author)]: commands.at(-1).seq } };
}

test('taps show at once, and outlast a restart', async () => {
  const client = await startedOffline();
  await client.submit('g', REBUY);
  expect(potOf(client)).toBe(units(60));
  client.close();
  const restarted = await openTab();
  expect(potOf(restarted)).toBe(units(60));
  expect(pendingEntryIds(restarted.game('g')).size).toBe(3);
  expect(overlayHome({ games: [], debts: [] }, time.now(), restarted).games).toMatchObject([
    { status: 'live', pot: units(60) },
  ]);
  expect((await openTab('B')).unsent).toEqual([]);
});

test('a tap that cannot be stored fails visibly and is not shown', async () => {
  const client = await startedOffline();
  disk.isFull = true;
  expect((await client.submit('g', REBUY)).code).toBe('deviceStorage');
  expect(potOf(client)).toBe(units(40));
});

test('a double tap on Save is checked against the first', async () => {
  const client = await startedOffline();
  const cashOut = { type: 'cashOut', seatId: 'B', amount: units(5), playsOn: false };
  const [, second] = await Promise.all([client.submit('g', cashOut), client.submit('g', cashOut)]);
  expect(second.code).toBe('alreadyCashedOut');
});

test('a push that beats the reply does not show an entry twice', async () => {
  const client = await startedOffline();
  await client.submit('g', REBUY);
  sockets[0].events.message({ type: 'game', update: updateAfter(client.unsent, 3) });
  expect(potOf(client)).toBe(units(60));
  expect(client.game('g').pending).toEqual([]);
});

test('a game that comes by push and by reply at once is stored once', async () => {
  const client = await startedOffline();
  const written = [];
  disk.tab().onChangeElsewhere((key) => written.push(key));
  const update = updateAfter(client.unsent, 2);
  const receipts = client.unsent.map(({ id }) => ({ id, refusal: null }));
  sockets[0].events.message({ type: 'game', update });
  sockets[0].events.message({ type: 'game', update });
  posts[0].resolve({ receipts, updates: [update], gone: [] });
  await drain();
  expect(written).toEqual(['A/game/g', 'A/outbox']);
  expect(potOf(await openTab())).toBe(units(40));
});

test('two tabs share one queue, in order', async () => {
  const first = await startedOffline();
  const second = await openTab();
  await Promise.all([first.submit('g', REBUY), second.submit('g', REBUY)]);
  await drain();
  expect([potOf(first), potOf(second)]).toEqual([units(80), units(80)]);
  expect(second.unsent.map(({ seq }) => seq)).toEqual([1, 2, 3, 4]);
});

test('failures are retried later and later; a 401 pauses the queue whole', async () => {
  const client = await startedOffline();
  for (const delayMs of [375, 750, 1_500]) {
    const tries = posts.length;
    posts.at(-1).reject(new Error('no signal'));
    await drain();
    time.advance(delayMs - 1);
    expect(posts).toHaveLength(tries);
    time.advance(1);
    expect(posts).toHaveLength(tries + 1);
  }
  posts.at(-1).resolve('signedOut');
  await drain();
  time.advance(60_000);
  expect([client.connection, posts.length]).toEqual(['signedOut', 4]);
  client.setSession('new session');
  expect(posts.at(-1).batch.commands).toHaveLength(2);
});

test('a refusal is rolled back and listed until dismissed', async () => {
  const client = await startedOffline();
  const id = await client.submit('g', REBUY);
  const [create, start] = client.unsent;
  const refusal = { code: 'notHost', message: 'Only the host can change this' };
  const receipts = [
    { id: create.id, refusal: null },
    { id: start.id, refusal: null },
    { id, refusal },
  ];
  posts[0].resolve({ receipts, updates: [updateAfter([create, start], 2)], gone: [] });
  await drain();
  expect(potOf(client)).toBe(units(40));
  expect((await openTab()).notSaved).toMatchObject([{ command: { id }, refusal }]);
  await client.dismiss([id]);
  expect(client.notSaved).toEqual([]);
});

test('heartbeats correct the clock, and reveal a missed update or a dead socket', async () => {
  const client = await openTab();
  client.watch('g');
  const [socket] = sockets;
  socket.events.opened();
  socket.sent.length = 0;
  socket.events.message({ type: 'pong', now: time.now() + 300_000, versions: { g: 4 } });
  expect(client.clock.now()).toBe(time.now() + 300_000);
  expect(socket.sent).toEqual([{ type: 'watch', gameId: 'g', since: 0 }]);
  time.advance(15_000);
  time.advance(10_000);
  expect(client.connection).toBe('offline');
  time.advance(500);
  expect(sockets).toHaveLength(2);
});

test.each(['live', 'closed', 'since reopened'])(
  'a debt is marked paid from Home, and that is undone, over an older, %s copy of its game',
  async (copy) => {
    const night = Night.withResults([30, -20, -10]);
    const live = { ...night.game, status: 'live' };
    night.end();
    const client = await openTab();
    client.receive({
      since: 0,
      version: 1,
      applied: {},
      game: copy === 'live' ? live : night.game,
    });
    if (copy === 'since reopened') {
      night.do({ type: 'reopen' });
      night.end();
    }
    night.do({ type: 'markPartPaid', transferId: night.game.transfers[0].id, paidSoFar: 500 });
    // The other payment has since been paid, so Home lists only this one.
    const [debt] = openDebts(night.game, 'A');
    time.advance(1_000);
    const home = () => overlayHome({ games: [], debts: [debt] }, time.now(), client);
    const mark = { type: 'markPaid', transferId: debt.transferId, paid: true };
    expect(await client.submit('game', mark)).toBeTypeOf('string');
    expect(home()).toEqual({ games: [], debts: [] });
    expect(await client.submit('game', { ...mark, paid: false, backTo: 500 })).toBeTypeOf('string');
    expect(home()).toEqual({ games: [], debts: [debt] });
  },
);
