import { TURN_MS } from '@homepoker/core';
import { expect, onTestFinished, test } from 'vitest';
import { DealtTable } from '../testing/dealt.ts';
import { emptyDatabase, startServer } from '../testing/server.ts';
import { gameDeadline, setDeadline } from './deadlines.ts';
import { DeadlineSweeper } from './sweeper.ts';

const HOUR_MS = 3_600_000;

/** Swaps the server's sweeper for one with the test's handlers. */
async function sweepWith(server, handlers) {
  await server.deadlines.stop();
  const errors = [];
  const sweeper = new DeadlineSweeper(server.services, handlers, (error) => errors.push(error));
  onTestFinished(() => sweeper.stop());
  return { sweeper, errors };
}

const handler = (fire) => ({ lock: async () => {}, fire: async (...given) => fire(...given) });

const set = ({ services }, kind, subjectId, dueAt) =>
  services.database.write((writer) => setDeadline(writer, kind, subjectId, dueAt));

test('a deadline fires by itself, once, and never early', async () => {
  const server = await startServer();
  const fired = [];
  const { sweeper } = await sweepWith(server, {
    turn: handler((_, id, dueAt) => fired.push([id, server.services.now() >= dueAt])),
  });
  await set(server, 'turn', 'in a year', Date.now() + 8_760 * HOUR_MS);
  await set(server, 'turn', 'soon', Date.now() + 40);
  await expect.poll(() => fired, { timeout: 10_000 }).toEqual([['soon', true]]);
  await sweeper.sweep();
  expect(fired).toHaveLength(1);
});

test('a deadline can be moved, cleared or rolled back, and outlives a restart', async () => {
  const server = await startServer();
  const at = Date.now() + HOUR_MS;
  for (const id of ['kept', 'moved', 'cleared']) await set(server, 'level', id, at);
  await set(server, 'level', 'moved', at + HOUR_MS);
  await set(server, 'level', 'cleared', null);
  const rolledBack = server.services.database.write(async (writer) => {
    await setDeadline(writer, 'level', 'rolled back', at);
    throw new Error('refused');
  });
  await expect(rolledBack).rejects.toThrow('refused');

  await server.restart();
  const fired = [];
  const { sweeper } = await sweepWith(server, {
    level: handler((_, id, dueAt) => fired.push([id, dueAt])),
  });
  server.skewMs += 1.5 * HOUR_MS;
  await sweeper.sweep();
  expect(fired).toEqual([['kept', at]]);
  server.skewMs += HOUR_MS;
  await sweeper.sweep();
  expect(fired.slice(1)).toEqual([['moved', at + HOUR_MS]]);
});

test('a failing handler backs off, keeps its row and holds up no other', async () => {
  let time = Date.now();
  const server = await startServer({}, { now: () => time });
  const fired = [];
  let isBroken = true;
  const { sweeper, errors } = await sweepWith(server, {
    broken: handler(() => {
      if (isBroken) throw new Error('bug');
      fired.push('mended');
    }),
    sound: handler(() => fired.push('sound')),
  });
  await set(server, 'broken', 'a', 0);
  await set(server, 'sound', 'b', 1);
  const failuresAfter = async (ms) => {
    time += ms;
    await sweeper.sweep();
    return errors.length;
  };
  expect(await failuresAfter(0)).toBe(1);
  expect(fired).toEqual(['sound']);
  expect([await failuresAfter(1_000), await failuresAfter(1_999)]).toEqual([2, 2]);
  isBroken = false;
  await failuresAfter(1);
  expect(fired).toEqual(['sound', 'mended']);
});

test('sweepers and commands that race for a game fire each deadline once', async ({ task }) => {
  const env = await emptyDatabase();
  const first = await startServer(env);
  // SQLite serves one process, so there two sweepers share a server.
  const second = task.file.projectName === 'postgres' ? await startServer(env) : first;
  const { id } = await (await first.signIn('Asha')).createGame();
  const fired = [];
  const sweepers = [];
  for (const server of [first, second]) {
    const level = gameDeadline(server.services, async (writer, { game }, dueAt) => {
      writer.afterCommit(() => fired.push(dueAt));
      if (dueAt < 30) await setDeadline(writer, 'level', game.id, dueAt + 1);
    });
    sweepers.push(await sweepWith(server, { level }));
  }
  await set(first, 'level', id, 1);
  // As a command does: the game first, then its deadline's row.
  const command = () =>
    first.services.database.write(async (writer) => {
      await first.services.games.lock(writer, id);
      await writer.sql.updateTable('deadlines').set({ failures: 0 }).execute();
    });
  await Promise.all([
    ...sweepers.map(({ sweeper }) => sweeper.sweep()),
    (async () => {
      for (let count = 0; count < 30; count += 1) await command();
    })(),
  ]);
  expect(fired.sort((a, b) => a - b)).toEqual(Array.from({ length: 30 }, (_, at) => at + 1));
  expect(sweepers.flatMap(({ errors }) => errors)).toEqual([]);
});

test('an outage is logged once, and nobody is folded for the time that it took', async () => {
  const logged = [];
  const server = await startServer({}, { logStream: { write: (line) => logged.push(line) } });
  const people = [await server.signIn('Asha'), await server.signIn('Ben')];
  const table = await DealtTable.sit(server, '2', people);
  await table.wait();
  const { hand } = await table.table();
  const rename = (from, to) =>
    server.services.database.write(({ sql }) => sql.schema.alterTable(from).renameTo(to).execute());

  await rename('deadlines', 'unreachable');
  for (let round = 0; round < 3; round += 1) await server.advance(TURN_MS);
  await rename('unreachable', 'deadlines');
  await server.deadlines.sweep();
  expect([logged.length, (await table.table()).hand]).toEqual([1, hand]);
  await server.advance(TURN_MS);
  expect((await table.table()).hand.betting.moves).toMatchObject([{ kind: 'fold' }]);
});
