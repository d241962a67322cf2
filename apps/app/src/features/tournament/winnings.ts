import { type Extra, isUndone, standingsOf, sum, tournamentOf } from '@homepoker/core';
import type { CurrentGame } from '@/features/game/current-game';
import type { StatementLine } from '@/features/player/statement';
import { count, dotted, figure } from '@/ui/words';
import { placeName } from './place-name';

function prizeLine({ amount }: Extra, seatId: string, { game, money }: CurrentGame): StatementLine {
  const { players, pool, prizesLeft } = standingsOf(game);
  const player = players.get(seatId);
  if (player?.dealt !== null) {
    return {
      title: 'Share of the deal',
      detail: `Of ${money(sum(prizesLeft))} left to win`,
      amount,
    };
  }
  const { payoutPct, payoutStep } = tournamentOf(game);
  const sharers = [...players.values()].filter(({ place }) => place === player.place).length;
  const percents = payoutPct.slice((player.place ?? 1) - 1).slice(0, sharers);
  return {
    title: `${placeName(player)} prize`,
    detail: dotted(
      `${percents.map((percent) => `${figure(percent)}%`).join(' + ')} of ${money(pool)}`,
      payoutStep > 0 && 'rounded',
      sharers > 1 && `between ${count(sharers, 'player')}`,
    ),
    amount,
  };
}

function bountyLines(seatId: string, { game, nameOf }: CurrentGame): StatementLine[] {
  const won = game.entries
    .filter((entry) => entry.kind === 'bounty' && entry.seatId === seatId && !isUndone(entry))
    .map(({ targetSeatId, amount }) => ({
      title: `Knocked out ${nameOf(targetSeatId ?? '')}`,
      detail: amount < tournamentOf(game).bounty ? 'Shared bounty' : undefined,
      amount,
    }));
  const amount = standingsOf(game).players.get(seatId)?.ownBounty;
  return amount
    ? [...won, { title: 'Own bounty', detail: 'Kept by those who are in at the end', amount }]
    : won;
}

/** Where a player's prize, or each of their bounties, came from. */
export function winningLines(extra: Extra, seatId: string, current: CurrentGame): StatementLine[] {
  return extra.kind === 'prize'
    ? [prizeLine(extra, seatId, current)]
    : bountyLines(seatId, current);
}
