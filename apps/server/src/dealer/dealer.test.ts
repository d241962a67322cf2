import { TURN_MS } from '@homepoker/core';
import { dealHand, optionsOf, seatToAct, turnOf } from '@homepoker/holdem';
import { DECK, dealCards } from '@homepoker/holdem/cards';
import {
  drawing,
  moveBy,
  SEED,
  someNumbers,
  someStacks,
  tableWith,
} from '@homepoker/holdem/testing';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DealtTable } from '../testing/dealt.ts';
import { startServer } from '../testing/server.ts';
import { botMove } from './bot.ts';
import { certain, move } from './dealing.ts';
import { cardsFor, viewOf } from './view.ts';

const BOARD = '2c 7d 9s Jc 3h';

async function dealtTo(...names) {
  const server = await startServer();
  const people = [];
  for (const name of names) people.push(await server.signIn(name));
  const table = await DealtTable.sit(server, '2', people);
  await table.wait();
  return { server, table, people };
}

const cardsIn = (value) => DECK.filter((card) => JSON.stringify(value).includes(`"${card}"`));

test('each socket gets its own cards, the board as it is dealt, and the hands shown', async () => {
  const { server, table, people } = await dealtTo('Asha', 'Ben', 'Carla');
  await table.stackDeck(['Ah Ad', 'Kh Kd', 'Qh Qd'], BOARD);
  const sockets = [];
  for (const person of [...people, await server.signIn('Sam')]) {
    sockets.push(await person.connect());
    sockets.at(-1).send({ type: 'follow', dealerId: '2' });
  }
  const seen = async () =>
    (await Promise.all(sockets.map(({ take }) => take()))).map((all) => cardsIn(all).join(' '));

  expect(await seen()).toEqual(['Qd Qh', 'Ad Ah', 'Kd Kh', '']);
  await table.play('fold', 'call', 'call');
  expect((await seen())[3]).toBe('2c 7d 9s');
  await table.play(...Array(6).fill('call'));
  // The small blind shows first, and the big blind mucks.
  expect(await seen()).toEqual([
    '2c 3h 7d 9s Jc Qd Qh Ad Ah',
    '2c 3h 7d 9s Jc Ad Ah',
    '2c 3h 7d 9s Jc Kd Kh Ad Ah',
    '2c 3h 7d 9s Jc Ad Ah',
  ]);
  expect((await table.table()).seats.map(({ stack }) => stack)).toEqual([1000, 1010, 990]);

  await table.wait();
  const review = await people[0].ok('GET /api/dealt/2/last-hand');
  expect([review.hand.no, review.cards.holes]).toEqual([1, [['Ah', 'Ad'], null, ['Qh', 'Qd']]]);
});

test('no viewer’s bytes, and no bot’s move, depend on cards hidden from them', async () => {
  const stakes = { small: 5, big: 10, ante: 0, bigBlindAnte: false };
  const rules = { stakes, dealsInEveryone: false };
  await fc.assert(
    fc.property(someStacks, someNumbers, fc.nat(9), (stacks, numbers, viewer) => {
      const draw = drawing(numbers);
      const table = certain(dealHand(tableWith(...stacks), rules));
      const { seatIds } = table.hand;
      const sitters = seatIds.map((seatId) => ({ seatId, userId: seatId }));
      const userId = seatIds[viewer] ?? 'onlooker';
      const bytes = (dealing) => {
        const venue = { scene: { table: dealing.table, sitters, rules } };
        const { betting } = dealing.table.hand;
        const bot =
          betting.toAct === viewer &&
          botMove(
            betting,
            cardsFor(dealing.table.hand, dealing.deals.hand, userId),
            drawing(numbers),
          );
        return JSON.stringify([viewOf({ venue, deals: dealing.deals, wait: {} }, userId), bot]);
      };

      let dealing = { table, deals: { hand: dealCards(seatIds.length, draw), previous: null } };
      while (seatToAct(dealing.table)) {
        const { street } = dealing.table.hand.betting;
        const { holes, board } = dealing.deals.hand;
        const faceUp = board.slice(0, { preflop: 0, flop: 3, turn: 4, river: 5 }[street]);
        const spare = DECK.filter((card) => ![...holes.flat(), ...board].includes(card));
        const swapped = {
          holes: holes.map((held, player) => (player === viewer ? held : spare.splice(0, 2))),
          board: [...faceUp, ...spare.splice(0, 5 - faceUp.length)],
        };
        expect(bytes({ ...dealing, deals: { hand: swapped, previous: swapped } })).toBe(
          bytes(dealing),
        );
        const made = moveBy(draw(1000), dealing.table.hand.betting);
        dealing = certain(move(dealing, seatToAct(dealing.table), made));
      }
    }),
    { seed: SEED, numRuns: 60 },
  );
});

test('a move names its turn, so one sent twice is made once', async () => {
  const { table, people } = await dealtTo('Asha', 'Ben');
  const [asha, ben] = people;
  const send = (person, turn, made) =>
    person.request('POST /api/dealt/2/moves', { handNo: 1, turn, move: made });
  expect((await send(ben, 0, { kind: 'call' })).body.message).toBe('It is another player’s turn.');
  expect((await send(asha, 0, { kind: 'raise', to: 15 })).body.message).toMatch(/smallest/);
  await table.play('call');
  // The big blind's check would be as legal on the flop.
  const replies = await Promise.all([1, 1].map((turn) => send(ben, turn, { kind: 'call' })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(turnOf(await table.table())).toEqual({ handNo: 1, turn: 2 });
});

test('a turn that times out checks, else folds, and two in a row sit the player out', async () => {
  const { table, people } = await dealtTo('Asha', 'Ben');
  await table.play('call');
  await table.wait();
  expect((await table.table()).seats[1]).toMatchObject({ timeouts: 1, sittingOut: false });
  await table.play('call', 10);
  await table.wait();
  const { hand, seats } = await table.table();
  expect(hand.betting.moves.map(({ kind }) => kind).join()).toBe('call,check,check,bet,fold');
  expect(seats[1]).toMatchObject({ timeouts: 1, sittingOut: false });

  await table.wait();
  await table.wait();
  await table.wait();
  expect(await table.table()).toMatchObject({ handsDealt: 2, seats: [{}, { sittingOut: true }] });
  await people[1].ok('PUT /api/dealt/2/sitting-out', { sittingOut: false });
  await table.wait();
  expect((await table.table()).handsDealt).toBe(3);
});

test('a restart resumes the hand and grants a fresh turn; a newcomer does not', async () => {
  const { server, table } = await dealtTo('Asha', 'Ben');
  await table.play(30);
  const before = await table.view();
  server.skewMs += 5_000;
  await (await server.signIn('Carla')).ok('PUT /api/public/tables/2/seat');
  expect((await table.view()).shared.turnEndsAt).toBe(before.shared.turnEndsAt);

  await server.deadlines.stop();
  server.skewMs += 10 * TURN_MS;
  const restartedAt = server.services.now();
  await server.restart();
  await server.deadlines.sweep();
  const { shared, own } = await table.view();
  expect([own, shared.table.hand]).toEqual([before.own, before.shared.table.hand]);
  expect(shared.turnEndsAt).toBeGreaterThanOrEqual(restartedAt + TURN_MS);
  expect(optionsOf(shared.table.hand.betting).call).toBe(20);
});
