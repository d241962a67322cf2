import { expect, test } from 'vitest';
import { startServer } from '../testing/server.ts';
import { prepared } from './prepared.ts';

test('a query is built once for each set of keys, and runs with each call’s own values', async () => {
  const { database } = (await startServer()).services;
  let builds = 0;
  const insert = prepared((sql, ...rows) => {
    builds += 1;
    const guests = rows.map((row) => ({ ...row, createdAt: 7 }));
    return sql.insertInto('guests').values(guests).returning(['id', 'name', 'createdAt']);
  });
  const run = (...rows) => database.write(({ sql }) => insert(sql, ...rows));
  const guest = (id, name = `Guest ${id}`) => ({ id, name });
  const saved = (...rows) => rows.map((row) => ({ ...row, createdAt: 7 }));

  expect(await run(guest('a'))).toEqual(saved(guest('a')));
  expect(await run({ ...guest('b', 'id'), tableId: undefined })).toEqual(saved(guest('b', 'id')));
  expect([await run(), builds]).toEqual([[], 1]);
  expect(await run({ name: 'Backwards', id: 'c' })).toEqual(saved(guest('c', 'Backwards')));
  expect(await run(guest('d'), guest('e'))).toEqual(saved(guest('d'), guest('e')));
  expect([await run(guest('f'), guest('g')), builds]).toEqual([saved(guest('f'), guest('g')), 3]);

  const backwards = (id) => ({ name: `Guest ${id}`, id });
  expect(await run(guest('h'), backwards('i'))).toEqual(saved(guest('h'), guest('i')));
  expect(await run(backwards('j'), guest('k'))).toEqual(saved(guest('j'), guest('k')));
  const crowd = Array.from({ length: 40 }, (_, index) => guest(`crowd ${index}`));
  expect(await run(...crowd)).toEqual(saved(...crowd));
});
