// Two servers on one PostgreSQL, with a clock that the test moves. e2e/faults.spec.ts kills real ones.
import { TURN_MS } from '@homepoker/core';
import { tournamentSetup } from '@homepoker/core/testing';
import { CODE_GUESSES } from '@homepoker/protocol';
import { describe, expect, inject, test } from 'vitest';
import { DealtTable } from './testing/dealt.ts';
import { Person } from './testing/person.ts';
import { emptyDatabase, startServer } from './testing/server.ts';

const DAY_MS = 86_400_000;
const LEVEL_MS = 15 * 60_000;
const PATIENCE = { timeout: 20_000 };

/** Asha hosts from one server, and Ben plays from the other. */
async function twoServers() {
  const env = await emptyDatabase();
  const servers = await Promise.all([startServer(env), startServer(env)]);
  const [asha, ben] = [await servers[0].signIn('Asha'), await servers[1].signIn('Ben')];
  const table = await asha.ok('POST /api/tables', { name: 'Thursday' });
  await ben.ok(`POST /api/invites/${table.inviteCode}`);
  return {
    servers,
    asha,
    ben,
    atTable: { tableId: table.id },
    benOnTheFirst: new Person(servers[0], { session: ben.session, user: { id: ben.id } }),
    advance: (ms) => Promise.all(servers.map((server) => server.advance(ms))),
    takePushes: async () =>
      (await Promise.all(servers.map((server) => server.takePushes()))).flat(),
  };
}

/** What arrives unasked. A ping would fetch whatever an announcement had failed to bring. */
async function listen(person, message) {
  const socket = await person.connect();
  socket.send(message);
  await socket.take();
  return (type) => socket.inbox.filter((each) => each.type === type);
}

describe.runIf(inject('postgresUrl'))('two servers', () => {
  test('updates, Home, removals and sign-outs reach sockets on the other', async () => {
    const { asha, ben, benOnTheFirst, atTable } = await twoServers();
    const { id } = await asha.startGame([asha.player], atTable);
    const heard = await listen(ben, { type: 'watch', gameId: id, since: 0 });
    await asha.do(id, { type: 'rebuy', seatId: asha.id, multiplier: 2 });
    await expect
      .poll(() => heard('game'), PATIENCE)
      .toMatchObject([{ update: { game: { entries: [{ multiplier: 2 }] } } }]);
    await asha.ok(`DELETE /api/tables/${atTable.tableId}/members/${ben.id}`);
    await asha.do(id, { type: 'settle' });
    await expect
      .poll(() => [heard('gone').length > 0, heard('homeChanged').length > 0], PATIENCE)
      .toEqual([true, true]);
    expect(heard('game')).toHaveLength(1);

    await benOnTheFirst.ok('DELETE /api/session');
    expect((await ben.request('GET /api/home')).status).toBe(401);
    await expect.poll(() => heard('signedOut'), PATIENCE).toHaveLength(1);
  });

  test('a command sent to both at once is applied once', async () => {
    const { ben, benOnTheFirst } = await twoServers();
    const { id } = await ben.startGame([ben.player]);
    const commands = Array.from({ length: 20 }, () =>
      ben.command(id, { type: 'rebuy', seatId: ben.id, multiplier: 1 }),
    );
    await Promise.all(
      commands.flatMap((command) => [ben.post([command]), benOnTheFirst.post([command])]),
    );
    const [one, other] = [await ben.game(id), await benOnTheFirst.game(id)];
    expect([one.entries.length, one]).toEqual([21, other]);
  });

  test('guesses count against one allowance', async () => {
    const { ben, benOnTheFirst } = await twoServers();
    const guesses = Array.from({ length: CODE_GUESSES.perUser }, () => [ben, benOnTheFirst]).flat();
    const replies = await Promise.all(
      guesses.map((person) => person.request('GET /api/invites/AAAAAAAAAAAAAAAA')),
    );
    expect(replies.filter(({ status }) => status !== 429)).toHaveLength(CODE_GUESSES.perUser);
  });

  test('each level of each clock is announced once, also after the host’s server stops', async () => {
    const { servers, asha, ben, atTable, advance, takePushes } = await twoServers();
    const gameIds = [];
    for (let count = 0; count < 8; count += 1)
      gameIds.push(
        (await asha.startGame([asha.player, ben.player], { ...tournamentSetup(), ...atTable })).id,
      );
    const alertsToBen = (pushes) =>
      pushes
        .filter(({ userId, message }) => userId === ben.id && message.type === 'blindsUp')
        .map(({ message }) => `${message.gameId} ${message.level}`)
        .sort();
    const level = (number) => gameIds.map((id) => `${id} ${number}`).sort();

    await advance(LEVEL_MS);
    expect(alertsToBen(await takePushes())).toEqual(level(2));
    await servers[0].app.close();
    await servers[1].advance(LEVEL_MS);
    expect(alertsToBen(await servers[1].takePushes())).toEqual(level(3));
  });

  test('each reminder is sent once, and a series makes one next night', async () => {
    const { asha, ben, atTable, advance, takePushes } = await twoServers();
    await asha.playGame(
      [
        [asha.player, 10],
        [ben.player, -10],
      ],
      atTable,
    );
    const { id } = await asha.createGame({
      ...atTable,
      scheduledAt: Date.now() + 2 * DAY_MS,
      repeat: 'weekly',
    });
    await ben.do(id, { type: 'rsvp', player: ben.player, rsvp: 'yes' });
    await takePushes();
    const toBenAfter = async (ms) => {
      await advance(ms);
      return (await takePushes())
        .filter(({ userId }) => userId === ben.id)
        .map(({ message }) => message.type);
    };
    expect(await toBenAfter(DAY_MS)).toEqual(['paymentReminder']);
    expect(await toBenAfter(DAY_MS - LEVEL_MS)).toEqual(['gameReminder']);
    expect(await toBenAfter(DAY_MS)).toEqual(['invitation']);
    expect((await ben.home()).games.filter(({ status }) => status === 'scheduled')).toHaveLength(2);
  });

  test('a hand is dealt once, and a turn times out once', async () => {
    const { servers, asha, ben, advance } = await twoServers();
    const table = await DealtTable.sit(servers[0], '2', [
      asha,
      ben,
      await servers[0].signIn('Carla'),
    ]);
    const heard = await listen(ben, { type: 'follow', dealerId: '2' });
    const shown = () => heard('dealt').at(-1)?.view.shared.table;
    await advance(TURN_MS / 2);
    await expect
      .poll(shown, PATIENCE)
      .toMatchObject({ handsDealt: 1, hand: { betting: { moves: [] } } });
    await advance(TURN_MS);
    await expect
      .poll(shown, PATIENCE)
      .toMatchObject({ hand: { betting: { moves: [{ kind: 'fold' }] } } });
    expect(await table.table()).toEqual(shown());
  });
});
