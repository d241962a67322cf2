import { type Amount, booksOf, gameDate, leftToPay } from '@homepoker/core';
import type { CurrentGame } from '@/features/game/current-game';
import { describeLength, describeStakes } from '@/features/game/wording';
import { signedMoney } from '@/ui/money';
import { formatInstant } from '@/ui/time';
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
  readonly lines: readonly RecapLine[];
  readonly openPayments: readonly string[];
}

export function recapOf({ game, nameOf, money }: CurrentGame): Recap {
  const { players, pot } = booksOf(game);
  const ranked = [...players].sort((a, b) => b.result - a.result);
  return {
    title: game.name,
    date: formatInstant(gameDate(game), 'date', game.timeZone),
    stakes: describeStakes(game),
    facts: dotted(count(players.length, 'player'), `${money(pot)} pot`, describeLength(game)),
    lines: ranked.map(({ seat, result }) => ({
      place: ranked.findIndex((player) => player.result === result) + 1,
      name: nameOf(seat.id),
      result,
      figure: signedMoney(result, game.currency),
    })),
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
