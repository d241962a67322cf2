import {
  type Amount,
  booksOf,
  gameDate,
  leftToPay,
  type PlayerBooks,
  standingsOf,
} from '@homepoker/core';
import { isTimed } from '@homepoker/core/stats';
import type { CurrentGame } from '@/features/game/current-game';
import { describeStakes } from '@/features/game/wording';
import { signedMoney } from '@/ui/money';
import { formatDuration, formatInstant } from '@/ui/time';
import { count, dotted } from '@/ui/words';

export interface RecapLine {
  readonly place: number;
  readonly name: string;
  readonly result: Amount;
  readonly figure: string;
}

/** A finished game as the whole group reads it, so nobody in it is "you". */
export interface Recap {
  readonly title: string;
  readonly date: string;
  readonly stakes: string;
  readonly facts: string;
  /** What the first place is called. */
  readonly honour: string;
  readonly lines: readonly RecapLine[];
  readonly openPayments: readonly string[];
}

export function recapOf({ game, nameOf, money }: CurrentGame): Recap {
  const { players, pot } = booksOf(game);
  const lengthMs = (game.endedAt ?? 0) - gameDate(game);
  // A tournament is ranked by who lasted longest, whatever they paid to stay in.
  const placeOf = ({ seat, result }: PlayerBooks): number =>
    (game.tournament && standingsOf(game).players.get(seat.id)?.place) ??
    1 + players.filter((other) => other.result > result).length;
  return {
    title: game.name,
    date: formatInstant(gameDate(game), 'date', game.timeZone),
    stakes: describeStakes(game),
    facts: dotted(
      count(players.length, 'player'),
      `${money(pot)} pot`,
      isTimed(lengthMs) && formatDuration(lengthMs),
    ),
    honour: game.tournament ? 'Champion' : 'Biggest winner',
    lines: players
      .map((player) => ({
        place: placeOf(player),
        name: nameOf(player.seat.id),
        result: player.result,
        figure: signedMoney(player.result, game.currency),
      }))
      .sort((a, b) => a.place - b.place),
    openPayments: game.transfers
      .filter(({ paidAt }) => paidAt === null)
      .map(
        (transfer) =>
          `${nameOf(transfer.fromSeatId)} pays ${nameOf(transfer.toSeatId)} ${money(leftToPay(transfer))}`,
      ),
  };
}

export function recapText({ title, date, facts, lines, openPayments }: Recap): string {
  return [
    [dotted(title, date), facts],
    lines.map(({ place, name, figure }) => `${place}. ${name} ${figure}`),
    openPayments.length > 0 ? ['Still to pay', ...openPayments] : [],
  ]
    .filter((paragraph) => paragraph.length > 0)
    .map((paragraph) => paragraph.join('\n'))
    .join('\n\n');
}
