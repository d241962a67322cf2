import type { Amount } from '../money/amount.ts';
import { standardPayments } from './standard.ts';
import type { Balances, Payment } from './transfer.ts';

/** The search looks at every subset, so its work doubles with each balance. */
const MOST_FOR_EXACT = 20;

type Party = readonly [seatId: string, balance: Amount];

/** Takes out two who cancel each other. Some best plan always pairs them. */
function takePairs(left: Set<Party>): Party[][] {
  const pairs: Party[][] = [];
  for (const one of left) {
    const other = [...left].find(([, balance]) => balance + one[1] === 0);
    if (other && left.delete(one) && left.delete(other)) pairs.push([one, other]);
  }
  return pairs;
}

/** Takes out threes that cancel, until few enough are left to search. This part is a guess. */
function takeTriples(left: Set<Party>): Party[][] {
  const triples: Party[][] = [];
  for (const one of left) {
    if (left.size <= MOST_FOR_EXACT) break;
    const others = [...left].filter((party) => party !== one);
    const byBalance = new Map<number, Party>(others.map((party) => [party[1], party]));
    for (const two of others) {
      const three = byBalance.get(-(one[1] + two[1]));
      if (!three || three === two) continue;
      triples.push([one, two, three]);
      for (const party of [one, two, three]) left.delete(party);
      break;
    }
  }
  return triples;
}

/** Cuts parties that sum to 0 into as many groups that sum to 0 as there can be. */
function mostGroups(parties: readonly Party[]): Party[][] {
  // The last party joins whoever is left over, which halves the search.
  const count = Math.max(0, parties.length - 1);
  const sums = new Float64Array(2 ** count);
  const groupsWithin = new Uint8Array(2 ** count);
  const indexOf = (bit: number): number => 31 - Math.clz32(bit);
  const bitToDrop = (subset: number): number => {
    const lowest = subset & -subset;
    const withoutLowest = groupsWithin[subset ^ lowest] ?? 0;
    // Dropping a party loses at most one group, so the first that does better is the best.
    for (let rest = subset ^ lowest; rest !== 0; rest &= rest - 1) {
      if ((groupsWithin[subset ^ (rest & -rest)] ?? 0) > withoutLowest) return rest & -rest;
    }
    return lowest;
  };
  for (let subset = 1; subset < sums.length; subset += 1) {
    const bit = bitToDrop(subset);
    sums[subset] = (sums[subset ^ bit] ?? 0) + (parties[indexOf(bit)]?.[1] ?? 0);
    groupsWithin[subset] = (groupsWithin[subset ^ bit] ?? 0) + (sums[subset] === 0 ? 1 : 0);
  }

  const groups = [parties.slice(count)];
  for (let subset = sums.length - 1; subset !== 0;) {
    if (sums[subset] === 0) groups.push([]);
    const bit = bitToDrop(subset);
    groups.at(-1)?.push(...parties.slice(indexOf(bit), indexOf(bit) + 1));
    subset ^= bit;
  }
  return groups;
}

/**
 * The true minimum for up to 20 balances, and never more than the standard plan for any number.
 * Where it saves nothing it is the standard plan, which gives more winners a single payer.
 */
export function fewestPayments(balances: Balances): Payment[] {
  const parties = [...balances].filter(([, balance]) => balance !== 0);
  const left = new Set<Party>(parties);
  const groups = [...takePairs(left), ...takeTriples(left)];
  groups.push(...(left.size <= MOST_FOR_EXACT ? mostGroups([...left]) : [[...left]]));
  const payments = groups.flatMap((group) =>
    standardPayments(new Map(parties.filter((party) => group.includes(party)))),
  );
  const standard = standardPayments(balances);
  return payments.length < standard.length ? payments : standard;
}
