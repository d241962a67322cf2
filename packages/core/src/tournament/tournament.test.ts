import { describe, expect, test } from 'vitest';
import { booksOf, clockAt, comingLevels, standingsOf, tablesInUse } from '../index.ts';
import { bustOut, member, Night, sentences, tournamentSetup, units } from '../testing/index.ts';

const MINUTE = 60_000;
const started = (letters, changes, setup) =>
  Night.started(letters, { ...tournamentSetup(changes), ...setup });
const nets = ({ game }) => booksOf(game).players.map(({ result }) => result / 100);
const each = ({ game }, key) =>
  [...standingsOf(game).players.values()].map((player) => player[key]);
const play = (night, ...actions) => actions.map((action) => night.do(action));
const undo = (tapId) => ({ type: 'undo', entryId: `${tapId}.0` });
const reenter = (seatId) => ({ type: 'reenter', seatId });
const late = (name) => ({ type: 'addPlayers', players: [member(name)] });
const edit = ({ game }, changes) => ({
  type: 'setTournament',
  tournament: { ...game.tournament, ...changes },
});
const sameHand = (stacks) => ({
  type: 'bustOut',
  out: Object.entries(stacks).map(([seatId, stack]) => ({ seatId, stack, winnerIds: [] })),
});
const deal = (figures) => ({
  type: 'deal',
  shares: Object.entries(figures).map(([seatId, figure]) => ({ seatId, amount: units(figure) })),
});

describe('bounties', () => {
  test('4 × 20 with a bounty of 5 at 70/30 nets +37, +3, −20, −20, and settles like a cash game', () => {
    const night = started('ABCD', { bounty: units(5) });
    play(night, bustOut('D', 'A'), bustOut('C', 'B'), bustOut('B', 'A'), { type: 'settle' });
    expect(standingsOf(night.game).pool).toBe(units(60));
    expect(nets(night)).toEqual([37, 3, -20, -20]);
    expect(each(night, 'place')).toEqual([1, 2, 3, 4]);
    expect(each(night, 'knockouts')).toEqual([2, 1, 0, 0]);
    night.end();
    expect(sentences(night.game.transfers)).toEqual(['C→B 3', 'D→A 20', 'C→A 17']);
  });

  test('several winners share one, and with none named it goes to the pool', () => {
    const night = started('ABCDE', { bounty: units(5) });
    play(night, bustOut('E', 'C', 'A', 'B'), bustOut('D'));
    expect(each(night, 'bountiesWon')).toEqual([167, 167, 166, 0, 0]);
    expect(standingsOf(night.game).pool).toBe(units(80));
  });

  test('a knockout is undone whole, and only a player who is in can win one', () => {
    const night = started('ABCD', { bounty: units(5) });
    const [knockout] = play(night, bustOut('D', 'A'));
    expect(night.try(bustOut('C', 'D')).message).toBe('A player who is out cannot win a hand.');
    expect(night.try(bustOut('C', 'C')).message).toBe('A player who is out cannot win a hand.');
    expect(night.try(edit(night, { bounty: 0 })).message).toBe(
      'The bounty cannot change after a knockout.',
    );
    night.do({ type: 'undo', entryId: `${knockout}.1` });
    expect(standingsOf(night.game).stillIn).toEqual(['A', 'B', 'C', 'D']);
    expect(nets(night)).toEqual([-20, -20, -20, -20]);
  });

  test('in the lobby, the buy-in cannot drop to the bounty', () => {
    const night = new Night(tournamentSetup({ bounty: units(5) }));
    const buyIn = (figure) => ({ type: 'editGame', changes: { buyIn: units(figure) } });
    expect(night.try(buyIn(5)).message).toMatch(/must be less: this is all of it/);
    expect(night.try(buyIn(6))).toBeNull();
  });

  test('a re-entry funds a bounty, and rebuys and add-ons go whole to the pool', () => {
    const [rebuy, addOn] = [
      { price: units(20), chips: 10_000 },
      { price: units(10), chips: 7_000 },
    ];
    const night = started('ABCD', { bounty: units(5), reentryAllowed: true, rebuy, addOn });
    const topUp = (kind) => ({ type: 'topUp', seatId: 'B', kind });
    play(night, bustOut('D', 'A'), reenter('D'), topUp('rebuy'), topUp('addon'));
    expect(standingsOf(night.game)).toMatchObject({ pool: units(105), chipsInPlay: 67_000 });
    expect(booksOf(night.game).pot).toBe(units(130));
    expect(night.try(topUp('addon')).message).toBe('This player has had their add-on.');
  });
});

describe('places', () => {
  test('a player who re-enters is ranked once', () => {
    const night = started('ABCD', { reentryAllowed: true });
    play(night, bustOut('D'), bustOut('C'), reenter('D'), late('E'));
    expect(each(night, 'place')).toEqual([null, null, 5, null, null]);
    play(night, bustOut('A'), bustOut('E'), bustOut('B'));
    expect(each(night, 'place')).toEqual([4, 2, 5, 1, 3]);
  });

  test('on one hand the larger stack places higher, and equal stacks share their prizes', () => {
    const night = started('ABCDE', { payoutPct: [50, 30, 20] });
    play(night, sameHand({ B: 900, C: 900, D: 100, E: 4_000 }));
    expect(each(night, 'place')).toEqual([1, 3, 3, 5, 2]);
    expect(nets(night)).toEqual([30, -10, -10, -20, 10]);
  });

  test('an odd cent goes by seat order, even to a player who bought in last', () => {
    const night = new Night(tournamentSetup({ bounty: 501, payoutPct: [50, 30, 20] }));
    night.do({ type: 'invite', players: ['B', 'C', 'D', 'E'].map(member), rsvp: 'yes' });
    night.do({ type: 'start', players: ['A', 'C', 'D', 'E'].map(member) });
    play(night, late('B'), bustOut('E', 'C', 'B'), sameHand({ D: 500, C: 500, B: 500 }));
    const won = (key) =>
      booksOf(night.game).players.map(
        ({ seat }) => standingsOf(night.game).players.get(seat.id)[key],
      );
    expect(won('bountiesWon')).toEqual([0, 251, 250, 0, 0]);
    // Second and third come to 44.99, shared three ways.
    expect(won('prize')).toEqual([4499, 1500, 1500, 1499, 0]);
  });

  test('somebody is always left, and play cannot be settled before that', () => {
    const night = started('ABC');
    expect(night.try(sameHand({ A: 1, B: 2, C: 3 })).message).toBe(
      'The last player in is the winner.',
    );
    expect(night.try({ type: 'settle' }).message).toBe(
      '3 players are still in. Play on to a winner, or make a deal.',
    );
  });

  test('an undo that would break a later entry names it', () => {
    const night = started('ABCD', { reentryAllowed: true });
    const [out, back] = play(night, bustOut('D'), reenter('D'), bustOut('C', 'D'));
    expect(night.try(undo(out)).message).toBe("Undo this player's later re-entry first.");
    expect(night.try({ type: 'undo', entryId: back }).message).toBe(
      "Undo this player's later knockout first.",
    );
  });

  test('paid places are checked against the players at Start and on every edit', () => {
    const night = new Night(tournamentSetup({ payoutPct: [40, 30, 20, 10] }));
    const start = (letters) => ({ type: 'start', players: [...letters].map(member) });
    expect(night.try(start('ABC')).message).toBe('4 paid places for 3 players: 1 too many.');
    const [first] = play(night, start('ABCD'));
    expect(night.try(undo(first)).message).toBe('4 paid places for 3 players: 1 too many.');
    expect(night.try(edit(night, { payoutPct: Array(5).fill(20) })).message).toBe(
      '5 paid places for 4 players: 1 too many.',
    );
  });

  test.each([
    [
      { bounty: units(25) },
      'The bounty is part of the $20 buy-in, and must be less: this is $5 more.',
    ],
    [{ payoutPct: [40, 60] }, 'A place cannot pay more than the one above: 20% too much.'],
    [{ payoutPct: [] }, 'The prizes add up to 0%: 100% short.'],
    [{ lastEntryLevel: 7 }, 'The last level for entry can be at most 4: 3 too high.'],
    [
      { levels: [{ small: 50, big: 20, ante: 0, minutes: 5, breakMinutes: 0 }] },
      'Level 1: The big blind must be at least 50: 30 too low.',
    ],
  ])('a set-up with %j is refused', (changes, message) => {
    expect(() => new Night(tournamentSetup(changes))).toThrow(message);
  });
});

describe('entry closes', () => {
  const withOneOut = (changes) => {
    const night = started('ABCD', { reentryAllowed: true, ...changes });
    night.do(bustOut('D'), { afterMs: 0 });
    return night;
  };

  test('after the chosen level and its break', () => {
    const night = withOneOut({ lastEntryLevel: 3 });
    expect(night.try(late('E'), { afterMs: 55 * MINUTE - 1 })).toBeNull();
    expect(night.try(reenter('D'), { afterMs: 1 }).message).toBe('Entry closed after level 3.');
    expect(night.try(late('F')).message).toBe('Entry closed after level 3.');
  });

  test('when the host says, until the host opens it again', () => {
    const night = withOneOut();
    night.do({ type: 'closeEntry', closed: true });
    expect(night.try(reenter('D')).message).toBe('The host has closed entry.');
    night.do({ type: 'closeEntry', closed: false });
    expect(night.try(reenter('D'))).toBeNull();
  });

  test('at the first bust-out in a paid place', () => {
    const night = withOneOut({ payoutPct: [50, 30, 20] });
    night.do(bustOut('C'));
    expect(night.try(reenter('D')).message).toBe('Entry closed when a paid place was decided.');
  });
});

describe('a deal', () => {
  const threeLeft = () => {
    const night = started(
      'ABCDE',
      { bounty: units(10), payoutPct: [50, 30, 20] },
      { buyIn: units(110) },
    );
    return [night, play(night, bustOut('E', 'A'), bustOut('D', 'A'))];
  };

  test('of 200 + 150 + 149.99 is 0.01 short of 500', () => {
    const [night] = threeLeft();
    expect(night.try(deal({ A: 200, B: 150, C: 149.99 })).message).toBe(
      'This is $0.01 short of the $500 left to win.',
    );
    expect(night.try(deal({ A: 250, B: 250 })).code).toBe('outOfDate');
  });

  test('ends play, and everyone in it keeps their own bounty', () => {
    const [night] = threeLeft();
    night.do(deal({ A: 150, B: 200, C: 150 }));
    expect(night.game.status).toBe('settling');
    expect(nets(night)).toEqual([70, 100, 50, -110, -110]);
    expect(each(night, 'place')).toEqual([2, 1, 2, 4, 5]);
  });

  test('places its players alike when only the odd cent parts them', () => {
    const [even] = threeLeft();
    even.do(deal({ A: 166.67, B: 166.67, C: 166.66 }));
    expect(each(even, 'place')).toEqual([1, 1, 1, 4, 5]);
    expect(each(even, 'prize')).toEqual([166_67, 166_67, 166_66, 0, 0]);
    const [uneven] = threeLeft();
    uneven.do(deal({ A: 166.68, B: 166.66, C: 166.66 }));
    expect(each(uneven, 'place')).toEqual([1, 2, 2, 4, 5]);
  });

  test('shares only what bust-outs have not won', () => {
    const [night] = threeLeft();
    play(night, bustOut('C', 'B'), deal({ A: 200, B: 200 }));
    expect(each(night, 'prize')).toEqual([200, 200, 100, 0, 0].map(units));
  });

  test('is undone first, and undoing it goes back to play with the clock paused', () => {
    const [night, [knockout]] = threeLeft();
    const [made] = play(night, deal({ A: 150, B: 200, C: 150 }));
    expect(night.try(undo(knockout)).message).toBe('Undo the deal first.');
    night.do(undo(made), { afterMs: 60 * MINUTE });
    expect(night.game).toMatchObject({ status: 'live', endedAt: null });
    expect(clockAt(night.game, night.nowMs)).toMatchObject({
      level: 1,
      pausedRemainingSec: 12 * 60,
    });
  });
});

test('the coming levels are listed with their times, while the clock runs', () => {
  const night = started('AB');
  const coming = () =>
    comingLevels(night.game, night.nowMs).map(({ level, big, at }) => [
      level,
      big,
      (at - night.nowMs) / MINUTE,
    ]);
  expect(coming()).toEqual([
    [2, 200, 15],
    [3, 300, 30],
    [4, 400, 55],
  ]);
  night.do({ type: 'pauseClock', position: { level: 3, onBreak: false, elapsedMs: 0 } });
  expect(coming()).toEqual([]);
  night.do({ type: 'resumeClock' });
  expect(coming()).toEqual([[4, 400, 25]]);
  night.do(bustOut('B'));
  expect(coming()).toEqual([]);
});

test('a late entry gets a chair, an undo gives one back, and nobody moves to a taken one', () => {
  const night = started('ABCDE');
  const tables = () => tablesInUse(night.game.play.draw, new Set(standingsOf(night.game).stillIn));
  play(night, { type: 'drawSeats', chairsPerTable: 3 }, late('F'));
  const drawn = tables();
  expect(drawn.get(2).at(-1)).toEqual({ seatId: 'F', table: 2, chair: 3 });
  night.do(undo(night.do(bustOut('B'))));
  expect(tables()).toEqual(drawn);
  const move = { type: 'moveSeats', chairs: [{ seatId: 'F', table: 1, chair: 1 }] };
  expect(night.try(move).message).toBe('Seat 1 at table 1 is taken.');
});
