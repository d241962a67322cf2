import { type Amount, type Entry, groupOf, magnitude, sum } from '@homepoker/core';
import { count } from '@/ui/words';
import type { CurrentGame } from './current-game';

/** An entry as a sentence. The amount, if it has one, ends it. */
export interface EntryWords {
  readonly words: string;
  readonly amount: Amount | null;
}

type Naming = Pick<CurrentGame, 'game' | 'nameOf'>;

/** A bounty is told in the line of the bust-out that it belongs to. */
export function hasOwnLine({ kind }: Entry): boolean {
  return kind !== 'bounty';
}

function knockoutWords(entry: Entry, { game, nameOf }: Naming): EntryWords {
  const outId = entry.targetSeatId ?? entry.seatId;
  const bounties = groupOf(game.entries, entry).filter(
    ({ targetSeatId }) => targetSeatId === outId,
  );
  if (bounties.length === 0) return { words: `${nameOf(outId)} went out`, amount: null };
  const words = `${bounties.map(({ seatId }) => nameOf(seatId)).join(' and ')} knocked out ${nameOf(outId)}`;
  const amount = sum(bounties.map((bounty) => bounty.amount));
  return amount === 0 ? { words, amount: null } : { words: `${words} for`, amount };
}

export function entryWords(entry: Entry, naming: Naming): EntryWords {
  const { nameOf } = naming;
  const name = nameOf(entry.seatId);
  const target = nameOf(entry.targetSeatId ?? '');
  const says = (words: string): EntryWords => ({ words, amount: magnitude(entry.amount) });
  if (entry.replacesId !== null) return says(`${name} corrected to`);
  switch (entry.kind) {
    case 'buyin':
      return says(`${name} bought in`);
    case 'rebuy':
      return says(`${name} rebought`);
    case 'missedRebuy':
      return says(`${name} had rebought`);
    case 'imported':
      return says(`Imported: ${name} put in`);
    case 'reentry':
      return says(`${name} re-entered`);
    case 'addon':
      return says(`${name} added on`);
    case 'bustout':
    case 'bounty':
      return knockoutWords(entry, naming);
    case 'deal':
      return says(`${name}'s share of the deal:`);
    case 'cashout':
      return says(`${name} cashed out`);
    case 'partCashout':
    case 'boxOut':
      return says(`${name} took out`);
    case 'boxIn':
      return says(`${name} put in`);
    case 'adjustment':
      return says(`${name} adjusted ${entry.amount < 0 ? 'down' : 'up'} by`);
    case 'payment':
      return says(`${name} paid ${target}`);
    case 'cost':
      return says(`${name} paid for ${entry.note ?? 'a shared cost'}:`);
    case 'reopen':
      return { words: `${name} reopened the game`, amount: null };
    case 'handOver':
      return { words: `${name} handed the game to ${target}`, amount: null };
  }
}

/** One sentence for all that an Undo of this entry would take back. */
export function groupWords(entry: Entry, naming: Naming): EntryWords {
  const group = groupOf(naming.game.entries, entry);
  const [first = entry] = group;
  if (group.length === 1) return entryWords(entry, naming);
  const total = sum(group.map(({ amount }) => amount));
  const says = (words: string): EntryWords => ({ words, amount: magnitude(total) });
  if (first.kind === 'adjustment') {
    return says(`Cash-outs ${total < 0 ? 'lowered' : 'raised'} by`);
  }
  if (first.kind === 'payment') {
    return says(`${count(group.length, 'player')} paid ${naming.nameOf(first.targetSeatId ?? '')}`);
  }
  if (first.kind === 'cashout') return says(`${group.length} players cashed out`);
  if (first.kind === 'deal') return says(`${group.length}-way deal for`);
  if (first.kind === 'bustout') {
    const named = (kind: Entry['kind']): string =>
      [...new Set(group.filter((each) => each.kind === kind).map(({ seatId }) => seatId))]
        .map(naming.nameOf)
        .join(' and ');
    const [winners, out] = [named('bounty'), named('bustout')];
    return { words: winners ? `${winners} knocked out ${out}` : `${out} went out`, amount: null };
  }
  return entryWords(first, naming);
}

/** What the sentence leaves out. */
export function entryDetail({ chips, sharerIds }: Entry, { nameOf }: Naming): string | null {
  if (chips !== null) return count(chips, 'chip');
  return sharerIds.length > 0 ? `Shared by ${sharerIds.map(nameOf).join(', ')}` : null;
}
