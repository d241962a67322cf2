import { booksOf, LIMITS } from '@homepoker/core';
import { expect, test } from 'vitest';
import { read } from '../testing/index.ts';
import {
  buildGame,
  changedNights,
  matchNames,
  nameDigest,
  newNights,
  nightsIn,
  partsOf,
  planNights,
  prepareUpload,
} from './index.ts';

const NOW = new Date(2025, 5, 1, 12).getTime();
const EMPTY = { keys: [], games: [] };
const NOBODY = { people: [], remembered: {} };
const nightsOf = async (file, answers) => nightsIn((await read(file, answers)).games);
const plan = (nights, choices, memory = EMPTY) =>
  planNights(
    nights,
    memory,
    { currency: 'USD', nights: new Map(), mayBeUnbalanced: false, ...choices },
    NOW,
  );

test('a name is matched by memory or by being the same, and a like one is only offered', async () => {
  const { games } = await read('Name,Net\nshark,0\nKIM,0\nlou_99,0\nBen,0\nOld,0');
  const people = ['Asha', 'Kim', 'Lou Reed', 'Ben', 'ben'].map((name, id) => ({
    id: `id${id}`,
    name,
  }));
  const remembered = { [nameDigest('Shark')]: 'id0', [nameDigest('Old')]: 'gone' };
  expect(
    matchNames(games, { people, remembered }, new Map()).map(({ who, perhaps }) => [
      who,
      perhaps?.id,
    ]),
  ).toEqual([
    [{ id: 'id0' }, undefined],
    [{ id: 'id1' }, undefined],
    [{ newGuest: 'lou_99' }, 'id2'],
    [{ newGuest: 'Ben' }, undefined],
    [{ newGuest: 'Old' }, undefined],
  ]);
});

test('a night is new unless the table or an earlier file has it; two that end alike both count', async () => {
  const nights = await nightsOf('Date,Kim,Lou\n2025-01-02,5,-5\n2025-01-02,5,-5\n2025-01-09,1,-1');
  expect(newNights([...nights, ...nights], { ...EMPTY, keys: [nights[2].key] })).toEqual(
    nights.slice(0, 2),
  );
  const exported = await nightsOf('Name,Net,Game ID\nKim,0,abc');
  expect(newNights(exported, { keys: [], games: [{ id: 'abc', startedAt: 0 }] })).toEqual([]);
});

test('a later download of a PokerNow game is not new, and is told apart if its figures differ', async () => {
  const download = async (name, net) => {
    const file = `player_nickname,session_start_at,net\n${name},2025-01-02T20:00Z,${net}\nLou,,${-net}`;
    return (await nightsOf(file, { units: 'whole' }))[0];
  };
  const [early, renamed, late] = await Promise.all([
    download('Kim', 5),
    download('K', 5),
    download('Kim', 9),
  ]);
  const memory = { ...EMPTY, keys: [early.key] };
  expect(newNights([renamed, late], memory)).toEqual([]);
  expect(changedNights([renamed, late], memory)).toEqual([{ ...late, isImported: true }]);
  expect(newNights([early, late], EMPTY)).toEqual([early]);
  expect(changedNights([early, late], EMPTY)).toEqual([{ ...late, isImported: false }]);
});

test('a season whose ids start again from 1 is new', async () => {
  const [old] = await nightsOf('Date,Name,Net,Game ID\n2024-01-04,Kim,0,1');
  const next = await nightsOf('Date,Name,Net,Game ID\n2025-01-02,Kim,0,1');
  expect(newNights(next, { ...EMPTY, keys: [old.key] })).toEqual(next);
});

test('each night says what it still needs', async () => {
  const nights = await nightsOf(
    'Date,Kim,Lou\n2025-01-02,-5,-4\n2025-01-09,0.5,-0.5\n2025-06-01,1,-1\n2025-06-02,2,-2\n,3,-3',
  );
  const needs = (choices) => plan(nights, choices).map((night) => night.needs);
  const all = (choice) => ({ nights: new Map(nights.map(({ key }) => [key, choice])) });
  expect(needs({ currency: 'JPY' })).toEqual(['fix', 'wholeUnits', null, 'pastDate', 'date']);
  expect(needs(all({ fix: 'winners', startedAt: 0 }))).toEqual(['fix', null, null, null, null]);
  expect(needs(all({ fix: 'everyone' }))[0]).toBe(null);
  expect(plan(nights)[2].startedAt).toBe(NOW);
  const memory = { keys: [], games: [{ id: 'live', startedAt: NOW - 1000 }] };
  expect(plan(nights, {}, memory).map(({ isDayTaken }) => isDayTaken)).toEqual([
    false,
    false,
    true,
    false,
    false,
  ]);
});

test('two names matched to one person become one result, and that person can take the difference', async () => {
  const nights = await nightsOf(
    'Date,Name,In,Out\n2025-01-02,Kim,20,0\n2025-01-02,Lou,20,15\n2025-01-02,Kimmy,20,50',
  );
  const matches = matchNames([nights[0].game], NOBODY, new Map([['kimmy', { newGuest: 'Kim' }]]));
  const upload = prepareUpload(
    plan(nights, { nights: new Map([[nights[0].key, { fix: { name: 'Kimmy' } }]]) }),
    matches,
    'Friday',
  );
  const people = upload.people.map(({ who }, id) => ({
    id: `guest${id}`,
    kind: 'guest',
    name: who.newGuest,
  }));
  const host = { id: 'host', kind: 'member', name: 'Host' };
  const game = buildGame(upload.nights[0], {
    gameId: 'game',
    tableId: 't',
    timeZone: 'UTC',
    host,
    people,
    arrival: 'history',
  });
  expect(
    booksOf(game).players.map(({ seat, moneyIn, result }) => [seat.name, moneyIn, result]),
  ).toEqual([
    ['Kim', 4000, 500],
    ['Lou', 2000, -500],
  ]);
  expect(game).toMatchObject({
    status: 'closed',
    buyIn: 2000,
    transfers: [{ amount: 500, paidSoFar: 500 }],
  });
});

test.each([1, 200])(
  'the largest nights of %i players are sent in parts that fit a request',
  (players) => {
    const results = Array.from({ length: players }, () => ({
      person: 499,
      moneyIn: 1e12,
      net: -1e12,
    }));
    const night = {
      key: `${nameDigest('')}ffffffff`,
      name: '🎲'.repeat(60),
      currency: 'USD',
      startedAt: NOW,
      results,
      fix: { person: 499 },
    };
    const parts = partsOf({ nights: Array.from({ length: 500 }, () => night) });
    expect(parts.at(-1).from + parts.at(-1).games.length).toBe(500);
    for (const part of parts)
      expect(Buffer.byteLength(JSON.stringify(part))).toBeLessThan(LIMITS.requestBytes);
  },
);
