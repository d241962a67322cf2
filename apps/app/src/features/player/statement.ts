import {
  type Amount,
  type BalanceLine,
  balanceLines,
  type Entry,
  isMoneyIn,
  isUndone,
  negate,
  playerBooks,
  sum,
} from '@homepoker/core';
import type { CurrentGame } from '@/features/game/current-game';
import { entryDetail } from '@/features/game/entry-words';
import { winningLines } from '@/features/tournament/winnings';
import { formatInstant } from '@/ui/time';
import { count, dotted } from '@/ui/words';

export interface StatementLine {
  readonly title: string;
  readonly detail?: string;
  /** Above 0 when it is in the player's favour. */
  readonly amount: Amount;
  readonly entry?: Entry;
}

const ENTRY_NAMES: Partial<Record<Entry['kind'], string>> = {
  buyin: 'Buy-in',
  rebuy: 'Rebuy',
  missedRebuy: 'Rebuy, entered late',
  imported: 'Buy-ins, as imported',
  reentry: 'Re-entry',
  addon: 'Add-on',
  cashout: 'Cash-out',
  partCashout: 'Part cash-out',
  adjustment: 'Adjustment to balance the books',
  boxIn: 'Put in',
  boxOut: 'Taken out',
};

function timeOf({ createdAt }: Entry, { game }: CurrentGame): string {
  return formatInstant(createdAt, 'time', game.timeZone);
}

/** The lines that add up to a player's result. */
export function resultLines(seatId: string, current: CurrentGame): StatementLine[] {
  const player = playerBooks(current.game, seatId);
  if (!player) return [];
  const counts = (entry: Entry): boolean =>
    isMoneyIn(entry)
      ? entry.seatId === seatId && !isUndone(entry)
      : player.cashOuts.includes(entry);
  return [
    ...current.game.entries.filter(counts).map((entry) => ({
      entry,
      title: ENTRY_NAMES[entry.kind] ?? 'Entry',
      detail: dotted(
        timeOf(entry, current),
        entryDetail(entry, current),
        entry.replacesId && 'corrected',
      ),
      amount: isMoneyIn(entry) ? negate(entry.amount) : entry.amount,
    })),
    ...player.extras.flatMap((extra) =>
      extra.kind === 'chipRounding'
        ? { title: 'Rounding of the chip count', amount: extra.amount }
        : winningLines(extra, seatId, current),
    ),
  ];
}

function describe(line: BalanceLine, current: CurrentGame): Omit<StatementLine, 'amount'> | null {
  const { nameOf, money } = current;
  switch (line.kind) {
    case 'result':
      return null;
    case 'boxCash':
      return { title: 'Already settled in cash', detail: 'Through the box' };
    case 'paid':
      return {
        title: `Paid to ${nameOf(line.entry.targetSeatId ?? '')}`,
        detail: timeOf(line.entry, current),
      };
    case 'received':
      return {
        title: `Received from ${nameOf(line.entry.seatId)}`,
        detail: timeOf(line.entry, current),
      };
    case 'costPaid':
      return {
        title: `Paid for ${line.entry.note ?? 'a shared cost'}`,
        detail: timeOf(line.entry, current),
      };
    case 'costShare': {
      const names = new Set(line.costs.map(({ note }) => note ?? 'a cost'));
      const total = sum(line.costs.map(({ amount }) => amount));
      return {
        title: `Share of ${[...names].join(', ')}`,
        detail: `${money(total)} between ${count(line.costs[0].sharerIds.length, 'person', 'people')}`,
      };
    }
  }
}

/** The lines that lead from a player's result to what they owe or are owed. */
export function outlayLines(seatId: string, current: CurrentGame): StatementLine[] {
  const { game, nameOf } = current;
  const inTheGame = balanceLines(game).flatMap((line) => {
    const words = line.seatId === seatId && describe(line, current);
    return words ? { ...words, amount: line.amount } : [];
  });
  const detail = 'Marked paid after the game';
  const since = game.transfers.flatMap(({ fromSeatId, toSeatId, paidSoFar: amount }) => {
    if (amount === 0 || ![fromSeatId, toSeatId].includes(seatId)) return [];
    return fromSeatId === seatId
      ? { title: `Paid to ${nameOf(toSeatId)}`, detail, amount }
      : { title: `Received from ${nameOf(fromSeatId)}`, detail, amount: negate(amount) };
  });
  return [...inTheGame, ...since];
}

/** "You owe $20", "Ben is owed $5". */
export function describeBalance(seatId: string, balance: Amount, current: CurrentGame): string {
  const [who, owes, is] =
    seatId === current.mySeat?.id ? ['You', 'owe', 'are'] : [current.nameOf(seatId), 'owes', 'is'];
  if (balance === 0) return `${who} ${owes} nothing`;
  return balance < 0
    ? `${who} ${owes} ${current.money(negate(balance))}`
    : `${who} ${is} owed ${current.money(balance)}`;
}
