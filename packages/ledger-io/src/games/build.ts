import {
  type Action,
  advance,
  type Amount,
  booksOf,
  createGame,
  decide,
  endGameAsShown,
  type Game,
  isRefusal,
  negate,
  newEntry,
  partId,
  PLAIN_SETUP,
  type Player,
  plus,
  proposeAdjustments,
  record,
  type Refusal,
  refuse,
  seatPlayers,
  smallestUnit,
  type Tap,
  toAmount,
  ZERO,
} from '@homepoker/core';

export interface ImportedResult {
  /** A place in the import's list of people. */
  readonly person: number;
  /** Null where the file gives only the net. */
  readonly moneyIn: Amount | null;
  readonly net: Amount;
}

/** A night as the host approved it. */
export interface ImportedNight {
  readonly name: string;
  readonly currency: string;
  readonly startedAt: number;
  readonly results: readonly ImportedResult[];
  /** Who takes the difference, if the nets do not add up to 0. */
  readonly fix: 'everyone' | 'winners' | { readonly person: number } | null;
}

export interface ImportTarget {
  readonly gameId: string;
  readonly tableId: string;
  readonly timeZone: string;
  readonly host: Player;
  readonly people: readonly Player[];
  /** History is closed with every payment paid. */
  readonly arrival: 'history' | 'settleUp';
}

type Step = (game: Game, tap: Tap) => Game | Refusal;

const NO_SUCH_PERSON = refuse('invalid', 'A result names a person who is not in the import.');
const SEATED_TWICE = refuse('invalid', 'A person has two results in one game.');
const NO_WINNERS = refuse(
  'booksOff',
  'Nobody won this game, so the winners cannot take the difference.',
);

/** With only a net, the least that explains it: a loser put in their loss, and a winner nothing. */
function moneyInOf({ moneyIn, net }: ImportedResult): Amount {
  return moneyIn ?? (net < 0 ? negate(net) : ZERO);
}

/** The least that anyone put in or, with only nets, the most that anyone lost. */
function likelyBuyIn({ results, currency }: ImportedNight): Amount {
  const stated = results.flatMap(({ moneyIn }) => moneyIn || []);
  const likely = stated.length > 0 ? Math.min(...stated) : Math.max(...results.map(moneyInOf));
  return toAmount(likely || smallestUnit(currency));
}

function inTurn(start: Game | Refusal, tap: Tap, steps: readonly Step[]): Game | Refusal {
  // What a step creates takes its id from the tap, so each has its own.
  return steps.reduce(
    (game, step, index) =>
      isRefusal(game) ? game : step(game, { ...tap, id: `${tap.id}-${index}` }),
    start,
  );
}

function taking(actionFor: (game: Game) => Action): Step {
  return (game, tap) => decide(game, actionFor(game), tap);
}

function seating(players: readonly Player[], host: Player): Step {
  return (game) => {
    const withoutHost = seatPlayers(game, [host], 'no');
    const seated = isRefusal(withoutHost) ? withoutHost : seatPlayers(withoutHost, players, 'yes');
    if (isRefusal(seated)) return seated;
    const seats = seated.seats.map((seat) => (seat.userId ? seat : { ...seat, guestId: seat.id }));
    return { ...seated, seats };
  };
}

function recording({ results }: ImportedNight, people: readonly Player[]): Step {
  return (game, tap) => {
    const details = (['imported', 'cashout'] as const).flatMap((kind) =>
      results.map((result) => ({
        kind,
        seatId: people[result.person]?.id ?? '',
        amount: kind === 'imported' ? moneyInOf(result) : plus(moneyInOf(result), result.net),
      })),
    );
    return record(
      game,
      ...details.map((entry, index) => newEntry(tap, { ...entry, id: partId(tap, index) })),
    );
  };
}

function fixing({ fix }: ImportedNight, people: readonly Player[]): Step {
  return (game, tap) => {
    if (fix === null || booksOf(game).onTable === 0) return game;
    const seatId = typeof fix === 'string' ? '' : (people[fix.person]?.id ?? '');
    const adjustments = proposeAdjustments(game, typeof fix === 'string' ? fix : { seatId });
    if (adjustments.length === 0) return fix === 'winners' ? NO_WINNERS : NO_SUCH_PERSON;
    return decide(game, { type: 'adjust', adjustments }, tap);
  };
}

const payingAll: Step = (game, tap) =>
  inTurn(
    game,
    tap,
    game.transfers.map(({ id }) =>
      taking(() => ({ type: 'markPaid', transferId: id, paid: true })),
    ),
  );

/** Plays a night through the rules of a cash game, so that it is a game like any other. */
export function buildGame(night: ImportedNight, target: ImportTarget): Game | Refusal {
  const { name, currency, startedAt, results } = night;
  const { gameId, tableId, timeZone, host, people, arrival } = target;
  const players = results.flatMap(({ person }) => people[person] ?? []);
  if (players.length < results.length) return NO_SUCH_PERSON;
  if (new Set(players.map(({ id }) => id)).size < players.length) return SEATED_TWICE;

  const buyIn = likelyBuyIn(night);
  const setup = { ...PLAIN_SETUP, tableId, name, currency, buyIn, timeZone };
  const tap = {
    id: gameId,
    gameId,
    at: startedAt,
    userId: host.id,
    deviceId: 'import',
    locale: 'en-US',
  };
  return inTurn(createGame({ type: 'createGame', setup, hostName: host.name }, tap), tap, [
    seating(players, host),
    (game) => advance(game, 'start', { startedAt }),
    recording(night, people),
    taking(() => ({ type: 'settle' })),
    fixing(night, people),
    ...(arrival === 'history' ? [taking(endGameAsShown), payingAll] : []),
  ]);
}
