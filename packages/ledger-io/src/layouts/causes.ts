import { isAmount } from '../cells/figure.ts';
import { isFilled } from '../grid/grid.ts';
import { discrepancyOf, type LedgerGame } from '../ledger.ts';
import { quoted } from '../problem.ts';
import { type Column, mostly, sampleOf, type Table } from '../table/table.ts';

const MANY_TIMES = 4;

function paysOutManyTimes(game: LedgerGame): boolean {
  const moneyIn = game.players.reduce((total, player) => total + (player.moneyIn ?? 0), 0);
  return moneyIn + discrepancyOf(game) >= moneyIn * MANY_TIMES;
}

/** Where most games do not balance, the columns are a likelier cause than the host's counting. */
export function likelyCauses(
  { body }: Table,
  unread: readonly Column[],
  games: readonly LedgerGame[],
): string[] {
  const off = games.filter((game) => discrepancyOf(game) !== 0);
  if (off.length * 2 <= games.length) return [];
  if (off.every(paysOutManyTimes))
    return ['Cash-outs are many times the buy-ins. One of them may be in chips, or a count.'];
  return unread
    .filter(({ heading, role }) => isFilled(heading) && (role === null || role === 'takings'))
    .filter(({ index }) => mostly(sampleOf(body, index), isAmount))
    .map(({ heading }) => `The figures under ${quoted(heading)} were not counted.`);
}
