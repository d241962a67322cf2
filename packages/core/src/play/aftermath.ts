import { HAND_IN_PLAY, runningHand } from '@homepoker/holdem';
import type { Game } from '../game/game.ts';
import { resumePlay } from '../game/lifecycle.ts';
import type { Tap } from '../game/rule.ts';
import { type Entry, isUndone } from '../ledger/entry.ts';
import { undoRules } from '../ledger/undo.ts';
import { isRefusal, type Refusal, refuse } from '../refusal.ts';
import { feltOf, modeFault, withFelt } from './felt.ts';
import { cashOutEveryone, chipsOf, followEntries } from './stacks.ts';

const STACKS_CASH_OUT = 'In this game, stacks become the cash-outs.';
const ONE_TABLE = 'This game is played at one table.';
// A dealer leaves only seconds between hands, so waiting would not be enough.
const PAUSE_FIRST = 'Choose Pause dealing in the table menu, and wait until this hand is over.';
const DONE_BY_THE_TABLE: Readonly<Record<string, string>> = {
  cashOut: STACKS_CASH_OUT,
  correctCashOut: STACKS_CASH_OUT,
  bustOut: 'In this game, bust-outs follow from the hands.',
  drawSeats: ONE_TABLE,
};

function changedEntries(before: Game, after: Game): Entry[] {
  if (before.entries === after.entries) return [];
  return after.entries.filter((entry, index) => entry !== before.entries[index]);
}

function changeFault(before: Game, after: Game, actionType: string): Refusal | null {
  const changed = changedEntries(before, after);
  const notNow = (message: string): Refusal => refuse('notAllowed', message);
  const doneByTheTable = DONE_BY_THE_TABLE[actionType];
  if (doneByTheTable) return notNow(doneByTheTable);
  if (actionType === 'undo' && changed.some(({ kind }) => kind === 'bustout')) {
    return refuse('undoBlocked', 'A bust-out follows from its hand, and cannot be undone alone.');
  }
  if (
    after.mode === 'dealt' &&
    after.seats.slice(before.seats.length).some((seat) => !seat.userId)
  ) {
    return notNow('Everyone in a dealt game needs an account. Send them the invite link.');
  }
  const buysOtherChips =
    before.chipsPerBuyIn !== after.chipsPerBuyIn ||
    before.tournament?.startingStack !== after.tournament?.startingStack;
  if (before.felt && buysOtherChips)
    return notNow('The chips for a buy-in are fixed at the start.');
  const { table, paused } = feltOf(after);
  if (after.status !== 'live' && runningHand(table)) {
    return after.mode === 'dealt' && !paused ? notNow(PAUSE_FIRST) : HAND_IN_PLAY;
  }
  return modeFault(after);
}

/** Settle up turns the stacks into cash-outs, and Keep playing or Undo turns them back. */
function followStatus(before: Game, after: Game, tap: Tap): Game | Refusal {
  if (before.status === 'live' && after.status === 'settling' && !after.tournament) {
    return cashOutEveryone(after, tap);
  }
  if (before.status !== 'settling') return after;
  const entryId = feltOf(after).closingEntryId;
  const resumed = withFelt(after, { closingEntryId: null });
  if (after.status === 'live') {
    return entryId ? undoRules.undo.apply(resumed, { type: 'undo', entryId }, tap) : after;
  }
  const changed = changedEntries(before, after);
  if (changed.some((entry) => entry.id === entryId && isUndone(entry))) {
    return resumePlay(resumed, tap);
  }
  return changed.some((entry) => chipsOf(after, entry) !== null)
    ? refuse('wrongStatus', 'Choose Keep playing before changing anyone’s chips.')
    : after;
}

/** Holds any action on a chips or dealt game to its rules, and keeps the stacks in step. */
export function feltAftermath(
  before: Game,
  after: Game,
  actionType: string,
  tap: Tap,
): Game | Refusal {
  const next = changeFault(before, after, actionType) ?? followStatus(before, after, tap);
  if (isRefusal(next)) return next;
  const changed = changedEntries(before, next);
  return changed.length > 0 ? followEntries(next, changed) : next;
}
