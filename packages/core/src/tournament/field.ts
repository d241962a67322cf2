import { type Entry, flowOf, isUndone } from '../ledger/entry.ts';
import { type Amount, plus, ZERO } from '../money/amount.ts';
import { type Refusal, refuse } from '../refusal.ts';

/** One player's run, built by posting the log in order. */
export interface Run {
  readonly seatId: string;
  /** The buy-in and each re-entry. */
  entries: number;
  rebuys: number;
  /** Since their latest entry. */
  hasAddOn: boolean;
  /** A shared knockout counts for each winner. */
  knockouts: number;
  bountiesWon: Amount;
  /** The bust-out that they have not come back from. */
  bustOut: Entry | null;
  dealt: Amount | null;
}

export interface Field {
  readonly runs: Map<string, Run>;
  readonly bustOuts: Entry[];
  stillIn: number;
  paidIn: Amount;
  topUpChips: number;
  deal: Entry | null;
  /** The first entry that cannot follow the ones before it. */
  breach: { readonly entry: Entry; readonly refusal: Refusal } | null;
}

const notNow = (message: string): Refusal => refuse('notAllowed', message);

function postFor(run: Run, field: Field, entry: Entry): Refusal | null {
  const { kind, amount } = entry;
  if (kind === 'reentry' || kind === 'buyin') {
    if (run.entries > 0 && !run.bustOut) return notNow('This player is still in.');
    Object.assign(run, { entries: run.entries + 1, bustOut: null, hasAddOn: false });
    field.stillIn += 1;
    field.paidIn = plus(field.paidIn, amount);
  } else if (run.bustOut) {
    return notNow(
      kind === 'bounty' ? 'A player who is out cannot win a hand.' : 'This player is out.',
    );
  } else if (kind === 'rebuy' || kind === 'addon') {
    if (kind === 'rebuy') run.rebuys += 1;
    else if (run.hasAddOn) return notNow('This player has had their add-on.');
    else run.hasAddOn = true;
    field.paidIn = plus(field.paidIn, amount);
    field.topUpChips += entry.chips ?? 0;
  } else if (kind === 'bustout') {
    if (field.stillIn === 1) return notNow('The last player in is the winner.');
    run.bustOut = entry;
    field.bustOuts.push(entry);
    field.stillIn -= 1;
  } else if (kind === 'bounty') {
    run.knockouts += 1;
    run.bountiesWon = plus(run.bountiesWon, amount);
  } else {
    if (run.dealt !== null) return refuse('invalid', 'A deal names each player once.');
    run.dealt = amount;
    field.deal ??= entry;
  }
  return null;
}

function post(field: Field, entry: Entry): Refusal | null {
  const { seatId, kind, groupId } = entry;
  if (field.deal && field.deal.groupId !== groupId) return notNow('A deal has ended play.');
  if (kind === 'buyin' && !field.runs.has(seatId)) {
    field.runs.set(seatId, {
      seatId,
      entries: 0,
      rebuys: 0,
      hasAddOn: false,
      knockouts: 0,
      bountiesWon: ZERO,
      bustOut: null,
      dealt: null,
    });
  }
  const run = field.runs.get(seatId);
  return run ? postFor(run, field, entry) : refuse('notBoughtIn', 'This player has not bought in.');
}

export function fieldOf(entries: readonly Entry[]): Field {
  const field: Field = {
    runs: new Map(),
    bustOuts: [],
    stillIn: 0,
    paidIn: ZERO,
    topUpChips: 0,
    deal: null,
    breach: null,
  };
  for (const entry of entries) {
    if (isUndone(entry) || !['in', 'play'].includes(flowOf(entry))) continue;
    const refusal = post(field, entry);
    if (refusal) field.breach ??= { entry, refusal };
  }
  return field;
}
