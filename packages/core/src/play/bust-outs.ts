import { potsOf, type Table, tableSeat } from '@homepoker/holdem';
import type { Game } from '../game/game.ts';
import { partId, type Tap } from '../game/rule.ts';
import { undoRules } from '../ledger/undo.ts';
import { isRefusal, type Refusal } from '../refusal.ts';
import { type BustOut, playingRules } from '../tournament/playing.ts';
import { standingsOf } from '../tournament/standings.ts';
import { entryClosedFault } from '../tournament/timing.ts';
import { feltOf, withFelt } from './felt.ts';

/** A table keeps two hands, so no earlier one can be taken back. */
const HANDS_KEPT = 2;

/** Those still in who lost their last chip in the finished hand, to the winners of their last pot. */
export function feltedPlayers(game: Game): BustOut[] {
  const { table } = feltOf(game);
  const { hand } = table;
  if (!game.tournament || !hand?.awards) return [];
  const { seatIds, betting, awards } = hand;
  const { stillIn } = standingsOf(game);
  return seatIds.flatMap((seatId, player) => {
    if (tableSeat(table, seatId)?.stack !== 0 || !stillIn.includes(seatId)) return [];
    const pots = potsOf(betting).filter(({ players }) => players.includes(player));
    const winnerIds =
      awards[pots.length - 1]?.flatMap((share) => seatIds[share.player] ?? []) ?? [];
    return { seatId, winnerIds, stack: betting.setup.stacks[player] ?? null };
  });
}

export function recordBustOuts(game: Game, tap: Tap): Game | Refusal {
  const out = feltedPlayers(game);
  if (out.length === 0) return game;
  const { table, bustOuts } = feltOf(game);
  const noted = [...bustOuts, { handNo: table.handsDealt, entryId: partId(tap, 0) }];
  const marked = withFelt(game, { bustOuts: noted.slice(-HANDS_KEPT) });
  return playingRules.bustOut.apply(marked, { type: 'bustOut', out }, tap);
}

/** The game after a step of play. While rebuys are open, a player has until the next deal to buy one. */
export function withTable(game: Game, table: Table | Refusal, tap: Tap): Game | Refusal {
  if (isRefusal(table)) return table;
  const played = withFelt(game, { table });
  const mayRebuy = game.tournament?.rebuy && !entryClosedFault(game, tap.at);
  return mayRebuy ? played : recordBustOuts(played, tap);
}

/** Puts back whoever the table's hand put out. */
export function undoBustOuts(game: Game, tap: Tap): Game | Refusal {
  const { table, bustOuts } = feltOf(game);
  const latest = bustOuts.at(-1);
  if (latest?.handNo !== table.handsDealt) return game;
  const unmarked = withFelt(game, { bustOuts: bustOuts.slice(0, -1) });
  return undoRules.undo.apply(unmarked, { type: 'undo', entryId: latest.entryId }, tap);
}
