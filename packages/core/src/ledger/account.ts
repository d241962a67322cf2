import { type Amount, plus, ZERO } from '../money/amount.ts';
import { type Refusal, refuse } from '../refusal.ts';
import { type Entry, flowOf, isCashOut, isMoneyIn, isUndone } from './entry.ts';

/** One seat's standing, built by posting its entries in order. */
export interface Account {
  moneyIn: Amount;
  /** A 2× rebuy counts as two. */
  buyIns: number;
  /** The money out that counts: a correction takes the place of the cash-out it names. */
  readonly cashOuts: Entry[];
  /** Has chips that nobody has counted. */
  playing: boolean;
}

export function emptyAccount(): Account {
  return { moneyIn: ZERO, buyIns: 0, cashOuts: [], playing: false };
}

export function countsInResult(entry: Entry): boolean {
  return !isUndone(entry) && (flowOf(entry) === 'in' || flowOf(entry) === 'out');
}

/** Adds the entry to the account, or says why it cannot follow the ones before it. */
export function post(account: Account, entry: Entry): Refusal | null {
  if (isMoneyIn(entry)) {
    account.moneyIn = plus(account.moneyIn, entry.amount);
    account.buyIns += entry.multiplier ?? 1;
    const hasLeft = !account.playing && account.cashOuts.length > 0;
    account.playing = entry.kind === 'missedRebuy' ? !hasLeft : entry.kind !== 'boxIn';
  } else if (entry.replacesId !== null) {
    const index = account.cashOuts.findIndex((cashOut) => cashOut.id === entry.replacesId);
    if (index < 0) {
      return refuse('alreadyCorrected', 'That cash-out has since been corrected or undone.');
    }
    account.cashOuts[index] = entry;
  } else if (account.buyIns === 0 && entry.kind !== 'boxOut') {
    return refuse('notBoughtIn', 'This player has not bought in.');
  } else if (!isCashOut(entry)) {
    account.cashOuts.push(entry);
  } else if (!account.playing) {
    return refuse('alreadyCashedOut', 'This player has cashed out. Correct that cash-out instead.');
  } else {
    account.cashOuts.push(entry);
    account.playing = entry.kind === 'partCashout';
  }
  return null;
}

export interface Breach {
  readonly entry: Entry;
  readonly refusal: Refusal;
}

/** The first entry of these seats that breaks a rule. New entries and undos both face this check. */
export function firstBreach(entries: readonly Entry[], seatIds: readonly string[]): Breach | null {
  const accounts = new Map(seatIds.map((seatId) => [seatId, emptyAccount()]));
  for (const entry of entries) {
    const account = accounts.get(entry.seatId);
    const refusal = account && countsInResult(entry) && post(account, entry);
    if (refusal) return { entry, refusal };
  }
  return null;
}
