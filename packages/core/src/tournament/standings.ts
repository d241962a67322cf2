import type { Game } from '../game/game.ts';
import { type Amount, minus, sum, times, ZERO } from '../money/amount.ts';
import { smallestUnit } from '../money/currency.ts';
import { split } from '../money/split.ts';
import { type Field, fieldOf, type Run } from './field.ts';
import { prizesOf } from './payouts.ts';
import { tournamentOf } from './tournament.ts';

export interface Standing extends Readonly<Run> {
  /** Null while they play on. Tied players all have the best of the places that they share. */
  readonly place: number | null;
  readonly isTied: boolean;
  /** For their place, or from the deal. */
  readonly prize: Amount;
  /** Kept by the champion, and by everyone in a deal. */
  readonly ownBounty: Amount;
}

export interface Standings extends Readonly<Pick<Field, 'deal' | 'breach'>> {
  /** By seat id, in seat order, which places every odd cent. */
  readonly players: ReadonlyMap<string, Standing>;
  /** The seats of those who have not bust out, in the same order. */
  readonly stillIn: readonly string[];
  /** Buy-ins and re-entries. */
  readonly entryCount: number;
  readonly chipsInPlay: number;
  readonly pool: Amount;
  /** For each paid place. */
  readonly prizes: readonly Amount[];
  /** Those that no bust-out has won. */
  readonly prizesLeft: readonly Amount[];
  /** One player is left, or there is a deal. */
  readonly isOver: boolean;
}

/** Runs in finishing order, best first. Those in one list are tied. */
function finishingOrder(runs: readonly Run[], field: Field, oddCent: Amount): Run[][] {
  const { bustOuts, deal, stillIn } = field;
  const hands = new Map(bustOuts.map(({ groupId }, index) => [groupId, index]));
  const ranked = runs
    .filter(({ bustOut }) => bustOut ?? deal ?? stillIn === 1)
    .map((run) => ({
      run,
      hand: run.bustOut ? (hands.get(run.bustOut.groupId) ?? 0) : bustOuts.length,
      size: run.bustOut?.chips ?? run.dealt ?? 0,
    }))
    .sort((a, b) => b.hand - a.hand || b.size - a.size);
  const ties: Run[][] = [];
  let best: (typeof ranked)[number] | undefined;
  for (const each of ranked) {
    // The odd cent of an even deal wins nobody a place.
    const slack = each.run.bustOut ? 0 : oddCent;
    if (best?.hand !== each.hand || best.size - each.size > slack) {
      best = each;
      ties.push([]);
    }
    ties.at(-1)?.push(each.run);
  }
  return ties;
}

function workOut(game: Game): Standings {
  const setup = tournamentOf(game);
  const field = fieldOf(game.entries);
  const runs = game.seats.flatMap(({ id }) => field.runs.get(id) ?? []);
  const entryCount = runs.reduce((count, run) => count + run.entries, 0);
  // A bounty that nobody claimed is neither won nor on a head, so it stays in the pool.
  const bounties = [times(setup.bounty, field.stillIn), ...runs.map((run) => run.bountiesWon)];
  const pool = minus(field.paidIn, sum(bounties));
  const prizes = prizesOf(pool, setup, game.currency);
  const isOver = field.deal !== null || field.stillIn === 1;

  const players = new Map<string, Standing>(
    runs.map((run) => [
      run.seatId,
      { ...run, place: null, isTied: false, prize: ZERO, ownBounty: ZERO },
    ]),
  );
  let above = isOver ? 0 : field.stillIn;
  const unit = smallestUnit(game.currency);
  for (const tied of finishingOrder(runs, field, unit)) {
    const won = sum(prizes.slice(above, above + tied.length));
    const shares = won === 0 ? [] : split(won, Array<number>(tied.length).fill(1), unit);
    for (const [index, run] of tied.entries()) {
      players.set(run.seatId, {
        ...run,
        place: above + 1,
        isTied: tied.length > 1,
        prize: run.dealt ?? shares[index] ?? ZERO,
        ownBounty: run.bustOut ? ZERO : setup.bounty,
      });
    }
    above += tied.length;
  }
  return {
    players,
    stillIn: runs.filter(({ bustOut }) => !bustOut).map(({ seatId }) => seatId),
    entryCount,
    chipsInPlay: entryCount * setup.startingStack + field.topUpChips,
    pool,
    prizes,
    prizesLeft: prizes.slice(0, field.stillIn),
    isOver,
    deal: field.deal,
    breach: field.breach,
  };
}

// A log never changes in place, and moving the clock or a chair leaves it as it is.
const known = new WeakMap<object, Pick<Game, 'tournament' | 'seats'> & { standings: Standings }>();

/** Whether anyone has gone out yet, even if they came back. */
export function hasHadBustOut(game: Game): boolean {
  const { entryCount, stillIn } = standingsOf(game);
  return entryCount > stillIn.length;
}

/** Who is in, who placed where, and what they won. */
export function standingsOf(game: Game): Standings {
  const { entries, tournament, seats } = game;
  const cached = known.get(entries);
  if (cached && cached.tournament === tournament && cached.seats === seats) return cached.standings;
  const standings = workOut(game);
  known.set(entries, { tournament, seats, standings });
  return standings;
}
