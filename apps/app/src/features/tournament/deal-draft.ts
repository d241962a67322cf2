import {
  type Amount,
  type DealShare,
  formatForTyping,
  type Game,
  isRefusal,
  parseAmount,
  type Refusal,
  standingsOf,
} from '@homepoker/core';
import { chipCountDeal, equalDeal, icmDeal } from '@homepoker/core/tournament';
import { chipsBehind } from '@homepoker/holdem';
import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { locale } from '@/platform/locale';
import { numberIn, stackFault } from './typed-number';

export const WAYS = ['Equal', 'Chip count', 'ICM'] as const;
export type Way = (typeof WAYS)[number];

type BySeat = Readonly<Record<string, string>>;

interface Draft {
  readonly stacks: BySeat;
  readonly way: Way;
  /** Once the host has changed a figure, these stand in place of the suggestion. */
  readonly edited: BySeat | null;
}

const BLANK: Draft = { stacks: {}, way: 'Equal', edited: null };

// Outlasts the sheet, since a deal is argued over for a while. A bust-out starts it afresh.
const drafts = createStore<Readonly<Record<string, Draft>>>(() => ({}));

export interface DealDraft extends Draft {
  /** In the order of `stillIn`. Null until every stack is counted. */
  readonly suggestions: Record<Way, readonly Amount[] | null>;
  readonly typedShares: BySeat;
  readonly readShare: (seatId: string) => Amount | Refusal;
  /** Null while any cannot be read. */
  readonly shares: readonly DealShare[] | null;
  readonly change: (changes: Partial<Draft>) => void;
}

export function useDealDraft(game: Game): DealDraft {
  const { currency } = game;
  const { stillIn, prizesLeft } = standingsOf(game);
  const key = `${game.id} ${stillIn.join()}`;
  const draft = useStore(drafts, (all) => all[key] ?? BLANK);
  const { way, edited } = draft;
  // Where the app is the chips, it has counted them already.
  const stacks = useMemo(() => {
    const table = game.felt?.table;
    const counted = table?.seats.map(({ id }) => [id, String(chipsBehind(table, id))] as const);
    return { ...Object.fromEntries(counted ?? []), ...draft.stacks };
  }, [game.felt, draft.stacks]);

  const suggestions = useMemo(() => {
    const typed = stillIn.map((seatId) => stacks[seatId] ?? '');
    const chips = typed.some(stackFault) ? null : typed.map(numberIn);
    return {
      Equal: equalDeal(stillIn.length, prizesLeft, currency),
      'Chip count': chips && chipCountDeal(chips, prizesLeft, currency),
      ICM: chips && icmDeal(chips, prizesLeft, currency),
    };
  }, [stacks, stillIn, prizesLeft, currency]);

  const suggested = suggestions[way]?.map((amount) => formatForTyping(amount, locale));
  const typedShares =
    edited ?? Object.fromEntries(stillIn.map((seatId, at) => [seatId, suggested?.[at] ?? '']));
  const readShare = (seatId: string): Amount | Refusal =>
    parseAmount(typedShares[seatId] ?? '', currency, locale);
  const shares = stillIn.flatMap((seatId) => {
    const amount = readShare(seatId);
    return isRefusal(amount) ? [] : { seatId, amount };
  });
  return {
    ...draft,
    stacks,
    suggestions,
    typedShares,
    readShare,
    shares: shares.length === stillIn.length ? shares : null,
    change: (changes) => drafts.setState({ [key]: { ...draft, ...changes } }, true),
  };
}
