import {
  booksOf,
  formatSigned,
  gameDate,
  minus,
  type PlayerBooks,
  seatsInPlay,
  standingsOf,
} from '@homepoker/core';
import type { CurrentGame } from '@/features/game/current-game';
import { paymentWords } from '@/features/settle/payment-row';
import { inNameOrder } from '@/features/tournament/name-order';
import { ordinal } from '@/features/tournament/place-name';
import { describeWinner } from '@/features/tournament/words';
import { shownPayments } from '@/features/watch/shown-payments';
import { locale } from '@/platform/locale';
import { formatInstant } from '@/ui/time';
import { count } from '@/ui/words';
import type { TvList, TvRow } from './pages';

/** What the TV says of a game that has no blind clock running. */
export interface Board {
  readonly label: string;
  readonly headline: string;
  readonly lists: readonly TvList[];
}

function beforeStart({ game, nameOf }: CurrentGame): Board {
  if (game.status === 'cancelled') return { label: '', headline: 'Cancelled', lists: [] };
  const rows = game.seats
    .filter(({ rsvp }) => rsvp === 'yes')
    .map(({ id }): TvRow => ({ words: nameOf(id), figure: '', tone: 'text' }));
  return {
    label: '',
    headline:
      game.scheduledAt === null
        ? 'Starting soon'
        : formatInstant(gameDate(game), 'weekdayTime', game.timeZone),
    lists: [{ title: `${count(rows.length, 'player')} going`, across: 4, rows }],
  };
}

function payments(current: CurrentGame): TvList {
  const { game, money } = current;
  const all = shownPayments(game);
  const byPayer = inNameOrder(new Set(all.map(({ fromSeatId }) => fromSeatId)), current).flatMap(
    (seatId) => all.filter(({ fromSeatId }) => fromSeatId === seatId),
  );
  return {
    title: game.status === 'closed' ? 'Payments' : 'Payments, not final yet',
    across: 2,
    rows: byPayer.map((payment) => ({
      words: paymentWords(payment, current).join(' '),
      figure: payment.left === 0 ? 'Paid' : money(payment.left),
      tone: payment.left === 0 ? 'muted' : 'text',
    })),
  };
}

function finishers(current: CurrentGame): Board {
  const { game, nameOf, money } = current;
  const { players, pool } = standingsOf(game);
  const paidOut = new Map(booksOf(game).players.map(({ seat, moneyOut }) => [seat.id, moneyOut]));
  const bounties = minus(booksOf(game).pot, pool);
  const rows = [...players.values()]
    .sort((a, b) => (a.place ?? 0) - (b.place ?? 0))
    .map(({ seatId, place }): TvRow => {
      const won = paidOut.get(seatId);
      return {
        words: `${ordinal(place ?? 1)}  ${nameOf(seatId)}`,
        figure: won ? money(won) : '',
        tone: 'accent',
      };
    });
  return {
    label: `${money(pool)} in prizes${bounties > 0 ? ` and ${money(bounties)} in bounties` : ''}`,
    headline: describeWinner(current),
    lists: [{ title: 'Places and winnings', across: 3, rows }, payments(current)],
  };
}

function ledger(current: CurrentGame): Board {
  const { game, nameOf, money } = current;
  const { players, pot, onTable } = booksOf(game);
  const isLive = game.status === 'live';
  const isFinal = !isLive && onTable === 0;
  const isBox = game.type === 'diwali' && !isFinal;
  const books = new Map(players.map((player) => [player.seat.id, player]));
  const resultOf = (seatId: string): number => books.get(seatId)?.result ?? 0;
  const standing = (player: PlayerBooks | undefined): Omit<TvRow, 'words'> => {
    if (!player) return { figure: '', tone: 'muted' };
    const { moneyIn, result, playing } = player;
    if (playing && !isFinal) return { figure: `${money(moneyIn)} in`, tone: 'text' };
    return {
      figure: formatSigned(result, game.currency, locale),
      tone: (result > 0 && 'up') || (result < 0 && 'down') || 'muted',
    };
  };
  const rows = seatsInPlay(game)
    .sort((a, b) => (isFinal ? resultOf(b) - resultOf(a) : 0))
    .map((seatId) => ({ words: nameOf(seatId), ...standing(books.get(seatId)) }));
  const title = (isFinal && 'Results') || (isLive && count(rows.length, 'player')) || 'Counting up';
  return {
    label: isBox ? 'In the box' : 'Pot',
    headline: money(isBox ? onTable : pot),
    lists: [{ title, across: 3, rows }, payments(current)],
  };
}

export function boardOf(current: CurrentGame): Board {
  if (current.game.startedAt === null) return beforeStart(current);
  return current.game.tournament ? finishers(current) : ledger(current);
}
