import { endGameAsShown } from '@homepoker/core';
import { units } from '@homepoker/core/testing';
import { expect, test } from 'vitest';
import { newGuest } from '../testing/person.ts';
import { startTable } from '../testing/server.ts';

const names = (people) => people.map(({ name }) => name);
const claim = (person, code) => person.request('POST /api/claims', { code });

async function regularTable() {
  const made = await startTable();
  const { asha, table } = made;
  const roster = async () => (await asha.home()).tables[0].guests;
  const idOf = async (name) => (await roster()).find((guest) => guest.name === name).id;
  const guestPath = async (name) => `/api/tables/${table.id}/guests/${await idOf(name)}`;
  /** A level night for one guest, after Asha. */
  const play = (name) => asha.playGame([[newGuest(name), 0]], { tableId: table.id });
  const issue = async ({ id, seats }, allNights) =>
    (await asha.ok(`POST /api/games/${id}/seats/${seats[1].id}/code`, { allNights })).code;
  /** Reopens the guest's night, and ends it with someone else in their place. */
  const replace = async ({ id, entries }, player) => {
    const settling = await asha.do(
      id,
      { type: 'reopen' },
      ...entries.toReversed().map((entry) => ({ type: 'undo', entryId: entry.id })),
      { type: 'addPlayers', players: [player] },
      { type: 'cashOut', seatId: player.id, amount: units(100), playsOn: false },
    );
    return asha.do(id, endGameAsShown(settling));
  };
  return { ...made, roster, idOf, guestPath, play, issue, replace };
}

test('a name whose buy-in was undone leaves the roster, and stays in the log', async () => {
  const { server, asha, roster, guestPath, play, replace } = await regularTable();
  const night = await replace(await play('Mkie'), newGuest('Mike'));
  expect((await asha.request(`DELETE ${await guestPath('Mkie')}`)).body).toEqual({});
  await server.restart();
  expect(names(await roster())).toEqual(['Mike']);
  const { seats, entries } = await asha.game(night.id);
  expect([names(seats), entries]).toEqual([['Asha', 'Mkie', 'Mike'], night.entries]);
});

test.each([
  ['Mike', 'Michael'],
  ['Michael', 'Mike'],
])('an undone buy-in does not stop %s being merged into %s', async (from, into) => {
  const { asha, table, roster, idOf, guestPath, play, replace } = await regularTable();
  await play('Mike');
  await replace(await play('Mike'), newGuest('Michael'));
  const intoId = await idOf(into);
  expect((await asha.request(`POST ${await guestPath(from)}/merge`, { intoId })).body).toEqual({});
  expect(names(await roster())).toEqual([into]);
  const { standings } = await asha.ok(`GET /api/tables/${table.id}/standings`);
  expect(standings[0].rows).toMatchObject([{ person: { id: intoId }, games: 2 }]);
});

test('an undone buy-in does not stop a claim, and its name goes with the account', async () => {
  const { asha, ben, roster, play, issue, replace } = await regularTable();
  const played = await play('Benny');
  const mistaken = await replace(await play('Benny'), ben.player);
  const { body } = await claim(ben, await issue(played, true));
  expect(body).toMatchObject({ games: [{ id: played.id }] });
  expect(await roster()).toEqual([]);
  await ben.ok('DELETE /api/account');
  expect(JSON.stringify(await asha.game(mistaken.id))).not.toContain('Benny');
});

test('a code is void once a correction takes its guest out of the game', async () => {
  const { server, play, issue, replace } = await regularTable();
  const night = await play('Elif');
  const code = await issue(night, false);
  await replace(night, newGuest('Dev'));
  expect((await claim(await server.signIn('Sam'), code)).body.message).toMatch(/not right/);
});

test('a code for all nights covers one that is reopened, and none still to end', async () => {
  const { server, asha, table, play, issue } = await regularTable();
  const night = await play('Elif');
  const code = await issue(night, true);
  await asha.startGame([newGuest('Elif')], { tableId: table.id });
  const reopened = await asha.do(night.id, { type: 'reopen' });
  const sam = await server.signIn('Sam');
  expect((await claim(sam, code)).body).toMatchObject({ games: [{ id: night.id }] });
  await asha.do(night.id, endGameAsShown(reopened));
  expect((await sam.ok('GET /api/history')).games).toMatchObject([{ id: night.id, myResult: 0 }]);
});
