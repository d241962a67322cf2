import { runningHand } from '@homepoker/holdem';
import type { Game } from '../game/game.ts';
import { resumePlay } from '../game/lifecycle.ts';
import type { Tap } from '../game/rule.ts';
import { type EntryKind, isMoneyIn } from '../ledger/entry.ts';
import { feltOf } from '../play/felt.ts';
import { type Refusal, refuse } from '../refusal.ts';
import { seatArrivals } from './chairs.ts';
import { positionOf } from './clock.ts';
import { withClockEvent } from './directing.ts';
import { dealFault } from './playing.ts';
import { paidPlacesFault } from './setup-faults.ts';
import { standingsOf } from './standings.ts';
import { clockAt, entryClosedFault } from './timing.ts';
import { playOf, tournamentOf, withPlay } from './tournament.ts';

const NOUNS: Partial<Record<EntryKind, string>> = {
  reentry: 're-entry',
  addon: 'add-on',
  bustout: 'bust-out',
  bounty: 'knockout',
};

const UNDO_THE_DEAL = refuse('undoBlocked', 'Undo the deal first.');

/** New entries, undos and edits all face this check. */
function logFault(before: Game, after: Game, tap: Tap): Refusal | null {
  const added = after.entries.slice(before.entries.length);
  const isLate = before.status !== 'scheduled' && added.some(isMoneyIn);
  const closed = isLate ? entryClosedFault(before, tap.at) : null;
  if (closed) return closed;

  const { breach, deal, players } = standingsOf(after);
  if (breach && added.length > 0) return breach.refusal;
  const shares = [...players.values()].flatMap(({ seatId, dealt }) =>
    dealt === null ? [] : { seatId, amount: dealt },
  );
  if (deal && (breach ?? dealFault(after, shares, tap.locale))) return UNDO_THE_DEAL;
  if (breach) {
    const { kind, seatId } = breach.entry;
    const undone = after.entries.filter((entry, index) => entry !== before.entries[index]);
    const whose = undone.some((entry) => entry.seatId === seatId) ? "this player's" : 'the';
    return refuse('undoBlocked', `Undo ${whose} later ${NOUNS[kind] ?? kind} first.`);
  }
  if (players.size < 2) return refuse('noPlayers', 'A tournament needs at least 2 players.');
  return paidPlacesFault(tournamentOf(after).payoutPct.length, players.size);
}

/** A running clock is all that a dealer needs to start a hand. */
function isUnderWay(game: Game): boolean {
  return playOf(game).clock.runningSince !== null || Boolean(runningHand(feltOf(game).table));
}

function followStatus(before: Game, after: Game, tap: Tap): Game | Refusal {
  const { at } = tap;
  if (before.status === 'scheduled') return withClockEvent(after, { type: 'resume', at });
  const { isOver, stillIn, deal } = standingsOf(after);
  if (after.status !== 'settling') return deal && isUnderWay(after) ? UNDO_THE_DEAL : after;
  if (isOver) {
    return withClockEvent(after, { type: 'pause', at, position: positionOf(clockAt(after, at)) });
  }
  // An undo has put a player back in, so there is nothing to settle yet.
  if (before.status === 'settling') return resumePlay(after, tap);
  const left = `${stillIn.length} players are still in`;
  return refuse('notAllowed', `${left}. Play on to a winner, or make a deal.`);
}

/** Holds any action on a tournament to its rules, and keeps the clock and chairs in step. */
export function tournamentAftermath(before: Game, after: Game, tap: Tap): Game | Refusal {
  if (after.startedAt === null) return after;
  const fault = logFault(before, after, tap);
  if (fault) return fault;
  const { draw } = playOf(after);
  const wereIn = new Set(standingsOf(before).stillIn);
  const seated = withPlay(after, {
    draw: draw && seatArrivals(draw, wereIn, standingsOf(after).stillIn),
  });
  return followStatus(before, seated, tap);
}
