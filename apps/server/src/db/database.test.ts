import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startServer } from '../testing/server.ts';

test('commits wait for the disk', async () => {
  const { database, settings } = (await startServer()).services;
  const [query, durable] = settings.databaseUrl
    ? [sql`show synchronous_commit`, { synchronous_commit: 'on' }]
    : [sql`pragma synchronous`, { synchronous: 2 }];
  expect((await database.read((handle) => query.execute(handle))).rows).toEqual([durable]);
});

test('a failed write changes and announces nothing', async () => {
  const server = await startServer();
  const asha = await server.signIn('Asha');
  const { database } = server.services;
  const topics = [];
  database.announcements.on('topic', (topic) => topics.push(topic));
  const failing = database.write(async (writer) => {
    await writer.sql.updateTable('users').set({ displayName: 'Changed' }).execute();
    writer.announce('home', [asha.id]);
    await writer.sql
      .insertInto('members')
      .values({ tableId: 'none', userId: asha.id, joinedAt: 0 })
      .execute();
  });
  await expect(failing).rejects.toThrow(/foreign key/i);
  expect([(await asha.home()).user.displayName, topics]).toEqual(['Asha', []]);
});
