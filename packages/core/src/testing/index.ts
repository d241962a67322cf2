import { decide, endGameAsShown, isRefusal, PLAIN_SETUP, toAmount } from '../index.ts';

export * from './felt.ts';
export * from './tournament.ts';

export const SEED = 20_270_106;

/** Whole units to hundredths, for readable examples. */
export const units = (figure) => toAmount(Math.round(figure * 100));

export const guest = (name) => ({ id: name, kind: 'guest', name });
export const member = (name) => ({ id: name, kind: 'member', name });

export const CASH_SETUP = {
  ...PLAIN_SETUP,
  tableId: null,
  name: 'Thursday game',
  currency: 'USD',
  buyIn: units(20),
  timeZone: 'UTC',
};

/** A game that tests play through `decide`. Its host is A, and a seat's id is its name. */
export class Night {
  game = null;
  nowMs = Date.UTC(2027, 0, 7, 20);
  #taps = 0;

  constructor(setup = {}) {
    this.do({ type: 'createGame', setup: { ...CASH_SETUP, ...setup }, hostName: 'A' });
  }

  /** A live game with one buy-in for each letter. */
  static started(letters = 'ABCD', setup = {}) {
    const night = new Night(setup);
    night.do({ type: 'start', players: letters.split('').map(member) });
    return night;
  }

  /** A game being settled, in which A, B, C and so on have these results. */
  static withResults(results, setup = {}) {
    const letters = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.slice(0, results.length);
    const night = Night.started(letters, { buyIn: units(1000), ...setup });
    results.forEach((result, index) => night.cashOut(letters[index], 1000 + result));
    night.do({ type: 'settle' });
    return night;
  }

  /** Returns the refusal, or null once the action is applied. */
  try(action, { by = 'A', deviceId = 'phone', afterMs = 60_000 } = {}) {
    this.nowMs += afterMs;
    const id = `tap${(this.#taps += 1)}`;
    const tap = { id, gameId: 'game', at: this.nowMs, userId: by, deviceId, locale: 'en-US' };
    const outcome = decide(this.game, action, tap);
    if (isRefusal(outcome)) return outcome;
    this.game = outcome;
    return null;
  }

  /** Returns the tap's id, which is the id of what it made. */
  do(action, options) {
    const refusal = this.try(action, options);
    if (refusal) throw new Error(`${action.type} was refused: ${refusal.message}`);
    return `tap${this.#taps}`;
  }

  cashOut(seatId, figure, playsOn = false) {
    return this.do({ type: 'cashOut', seatId, amount: units(figure), playsOn });
  }

  end() {
    return this.do(endGameAsShown(this.game));
  }
}

/** "B→A 60", for comparing payments at a glance. */
export const sentences = (payments) =>
  payments.map(({ fromSeatId, toSeatId, amount }) => `${fromSeatId}→${toSeatId} ${amount / 100}`);
