import {
  type Award,
  contenders,
  type Hand,
  itemAt,
  type PlayedMove,
  type RaiseRange,
  type Stakes,
  type Street,
  type TableHand,
  total,
} from '@homepoker/holdem';
import {
  bestFive,
  type Card,
  describeValue,
  describeWin,
  evaluate,
  type SeenCards,
} from '@homepoker/holdem/cards';
import { dotted, figure } from '@/ui/words';

export const STREET_NAMES: Record<Street, string> = {
  preflop: 'Before the flop',
  flop: 'Flop',
  turn: 'Turn',
  river: 'River',
};

export function describeBlinds({ small, big, ante }: Stakes): string {
  return dotted(`blinds ${figure(small)} / ${figure(big)}`, ante > 0 && `ante ${figure(ante)}`);
}

export function potName(index: number, pots: number): string {
  if (pots === 1) return 'Pot';
  if (index === 0) return 'Main pot';
  return pots === 2 ? 'Side pot' : `Side pot ${index}`;
}

export function raiseLabel({ price }: Hand, { max }: RaiseRange, to: number): string {
  return `${to === max ? 'All in' : price === 0 ? 'Bet' : 'Raise to'} ${figure(to)}`;
}

/** What follows a player's name: "raised to 400". */
export function describeMove({ kind, to, allIn }: PlayedMove): string {
  const words = {
    fold: 'folded',
    check: 'checked',
    call: `called ${figure(to)}`,
    bet: `bet ${figure(to)}`,
    raise: `raised to ${figure(to)}`,
  }[kind];
  return allIn ? `${words}, all in` : words;
}

export function describeHolding(held: readonly Card[], board: readonly Card[]): string {
  return describeValue(evaluate([...held, ...board]));
}

export interface PotResult {
  /** "Ben wins 1,050". */
  readonly headline: string;
  /** Null where the same players won every pot. */
  readonly pots: string | null;
  readonly why: string | null;
  /** The cards that won it. */
  readonly cards: readonly Card[];
}

/** "Asha, Ben and Carla". */
export function listNames(names: readonly string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

function headlineOf(names: readonly string[], chips: number): string {
  const verb = names.length > 1 ? 'split' : names[0] === 'You' ? 'win' : 'wins';
  return `${listNames(names)} ${verb} ${figure(chips)}`;
}

interface Haul {
  readonly players: readonly number[];
  chips: number;
  pots: number;
}

/** Pots that went to the same players are one piece of news. */
function haulsOf(awards: readonly Award[]): Haul[] {
  const hauls: Haul[] = [];
  for (const award of awards) {
    const players = award.map(({ player }) => player);
    if (hauls.at(-1)?.players.join() !== players.join()) hauls.push({ players, chips: 0, pots: 0 });
    const haul = itemAt(hauls, hauls.length - 1);
    haul.chips += total(award.map(({ chips }) => chips));
    haul.pots += 1;
  }
  return hauls;
}

function nameOfPots({ pots }: Haul, hasMainPot: boolean): string {
  if (hasMainPot) return pots === 1 ? 'Main pot' : 'Main and side pot';
  return pots === 1 ? 'Side pot' : 'Side pots';
}

/** Who won what, and why. With real cards there are no `seen` ones to explain it. */
export function potResults(
  { awards, seatIds, betting }: TableHand,
  seen: SeenCards | null,
  nameOf: (seatId: string) => string,
): PotResult[] {
  if (!awards) return [];
  const stillIn = contenders(betting);
  const cardsOf = (player: number): Card[] | null => {
    const held = stillIn.length > 1 && seen?.holes[player];
    return held ? [...held, ...seen.board] : null;
  };
  const values = stillIn.flatMap((player) => {
    const cards = cardsOf(player);
    return cards ? evaluate(cards) : [];
  });
  function whyWon(player: number): string | null {
    const cards = cardsOf(player);
    if (!cards) return stillIn.length === 1 ? 'Everyone else folded' : null;
    const value = evaluate(cards);
    const beaten = values.filter((other) => other < value);
    return describeWin(value, beaten.length > 0 ? Math.max(...beaten) : null);
  }
  return haulsOf(awards).map((haul, index, all) => ({
    headline: headlineOf(
      haul.players.map((player) => nameOf(itemAt(seatIds, player))),
      haul.chips,
    ),
    pots: all.length > 1 ? nameOfPots(haul, index === 0) : null,
    why: whyWon(itemAt(haul.players, 0)),
    cards: haul.players.flatMap((player) => bestFive(cardsOf(player) ?? [])),
  }));
}
