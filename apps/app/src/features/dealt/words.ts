import {
  type Award,
  itemAt,
  type PlayedMove,
  type Stakes,
  type Street,
  type TableHand,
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
  readonly reason: string;
  /** The cards that won it. */
  readonly cards: readonly Card[];
}

function headlineOf(award: Award, nameOf: (player: number) => string): string {
  const names = award.map(({ player }) => nameOf(player));
  const chips = figure(award.reduce((sum, share) => sum + share.chips, 0));
  if (names.length > 1) return `${names.join(' and ')} split ${chips}`;
  return `${names.join()} ${names[0] === 'You' ? 'win' : 'wins'} ${chips}`;
}

/** Who won each pot, and why. With real cards there are no `seen` ones to explain it. */
export function potResults(
  { awards, seatIds, betting }: TableHand,
  seen: SeenCards | null,
  nameOf: (seatId: string) => string,
): PotResult[] {
  const stillIn = seatIds.flatMap((_, player) => (betting.players[player]?.folded ? [] : player));
  const cardsOf = (player: number): Card[] | null => {
    const held = stillIn.length > 1 && seen?.holes[player];
    return held ? [...held, ...seen.board] : null;
  };
  const values = stillIn.flatMap((player) => {
    const cards = cardsOf(player);
    return cards ? evaluate(cards) : [];
  });
  return (awards ?? []).map((award, index, all) => {
    const cards = cardsOf(itemAt(award, 0).player);
    const value = cards && evaluate(cards);
    const beaten = values.filter((other) => value !== null && other < value);
    const why =
      value === null
        ? stillIn.length === 1 && 'Everyone else folded'
        : describeWin(value, beaten.length > 0 ? Math.max(...beaten) : null);
    return {
      headline: headlineOf(award, (player) => nameOf(itemAt(seatIds, player))),
      reason: dotted(all.length > 1 && potName(index, all.length), why),
      cards: award.flatMap(({ player }) => bestFive(cardsOf(player) ?? [])),
    };
  });
}
