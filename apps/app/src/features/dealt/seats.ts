import {
  chipsBehind,
  isInHand,
  seatToAct,
  type Table,
  type TableHand,
  type TableSeat,
  winningsOf,
} from '@homepoker/holdem';
import type { Card, SeenCards } from '@homepoker/holdem/cards';
import type { Tone } from '@/ui/theme';
import { figure } from '@/ui/words';

/** A player's whole name, which gives their avatar the colour that it has elsewhere. */
export interface Likeness {
  readonly name: string;
  readonly url: string | null;
}

/** A table as one person has it on screen. */
export interface ShownTable {
  readonly table: Table;
  readonly mySeatId: string | null;
  readonly nameOf: (seatId: string) => string;
  readonly avatarOf?: (seatId: string) => Likeness;
  readonly isTournament?: boolean;
  readonly bots?: readonly string[];
  /** Null where the cards are real. */
  readonly cards: SeenCards | null;
  readonly turnEndsAt?: number | null;
}

export interface SeatStatus {
  readonly words: string;
  readonly tone: Tone;
}

export interface ShownSeat {
  readonly id: string;
  readonly name: string;
  readonly avatar: Likeness;
  readonly isBot: boolean;
  readonly chips: number;
  readonly status: SeatStatus | null;
  readonly hasButton: boolean;
  readonly isToAct: boolean;
  readonly isPlaying: boolean;
  readonly hasFolded: boolean;
  readonly shownCards: readonly Card[] | null;
}

const quiet = (words: string): SeatStatus => ({ words, tone: 'muted' });
const BET_WORDS = { call: 'Call', bet: 'Bet', raise: 'Raise' };

function statusInHand({ betting, awards }: TableHand, player: number): SeatStatus | null {
  const { folded, stack, bet = 0 } = betting.players[player] ?? {};
  const won = winningsOf(awards ?? [], player);
  if (won > 0) return { words: `Won ${figure(won)}`, tone: 'up' };
  if (folded) return quiet('Folded');
  if (awards) return quiet('Lost');
  if (stack === 0) return { words: bet > 0 ? `All in ${figure(bet)}` : 'All in', tone: 'accent' };
  const kind = betting.moves
    .filter((move) => move.player === player && move.street === betting.street)
    .at(-1)?.kind;
  if (bet === 0) return kind === 'check' && betting.toAct !== null ? quiet('Checked') : null;
  // "Call 400" on a player who must now decide would read as the price of calling.
  if (kind && betting.toAct === player) return quiet(`${figure(bet)} in`);
  const word = !kind || kind === 'check' || kind === 'fold' ? 'Blind' : BET_WORDS[kind];
  return { words: `${word} ${figure(bet)}`, tone: 'accent' };
}

function statusOf(
  { table: { hand }, isTournament }: ShownTable,
  seat: TableSeat,
): SeatStatus | null {
  const player = hand?.seatIds.indexOf(seat.id) ?? -1;
  const inHand = hand && player >= 0 ? statusInHand(hand, player) : null;
  if (player < 0 && seat.stack === 0) return quiet(isTournament ? 'Out' : 'No chips');
  if (seat.sittingOut && (inHand?.tone ?? 'muted') === 'muted') return quiet('Sitting out');
  if (player >= 0) return inHand;
  return hand && !hand.awards ? quiet('Next hand') : null;
}

/** Clockwise, starting from the viewer's own seat. */
export function shownSeats(shown: ShownTable): ShownSeat[] {
  const { table, mySeatId, nameOf, avatarOf, bots, cards } = shown;
  const { hand } = table;
  const seats = table.seats.map((seat): ShownSeat => {
    const { id } = seat;
    const player = hand?.seatIds.indexOf(id) ?? -1;
    return {
      id,
      name: nameOf(id),
      avatar: avatarOf?.(id) ?? { name: nameOf(id), url: null },
      isBot: bots?.includes(id) ?? false,
      chips: chipsBehind(table, id),
      status: statusOf(shown, seat),
      hasButton: hand?.seatIds.at(-1) === id,
      isToAct: seatToAct(table) === id,
      isPlaying: isInHand(hand, id),
      hasFolded: hand?.betting.players[player]?.folded ?? false,
      shownCards: cards?.holes[player] ?? null,
    };
  });
  const first = Math.max(
    0,
    seats.findIndex(({ id }) => id === mySeatId),
  );
  return [...seats.slice(first), ...seats.slice(0, first)];
}

export function youOr({
  mySeatId,
  nameOf,
}: Pick<ShownTable, 'mySeatId' | 'nameOf'>): (seatId: string) => string {
  return (seatId) => (seatId === mySeatId ? 'You' : nameOf(seatId));
}
