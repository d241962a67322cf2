import {
  booksOf,
  type ChipColour,
  chipCountFault,
  type ChipKind,
  type ChipRate,
  chipRateOf,
  chipsOnTable,
  chipsToMoney,
  type Count,
  type Game,
  isRefusal,
  type Refusal,
  refuse,
} from '@homepoker/core';
import { useState } from 'react';
import { type TypedAmount, useTypedAmount } from '@/ui/amount-pad';
import { useSave } from '@/ui/use-save';
import { parseChips } from './parse-chips';

export type CountWay = 'money' | 'total' | 'colours';
export type ChipTexts = Readonly<Partial<Record<ChipColour | 'total', string>>>;

/** A cash-out being entered, in whichever way the host counts. */
export interface TypedCount {
  readonly way: CountWay;
  readonly ways: readonly CountWay[];
  readonly setWay: (way: CountWay) => void;
  readonly money: TypedAmount;
  readonly texts: ChipTexts;
  readonly setText: (key: keyof ChipTexts, text: string) => void;
  /** In the chip ways. */
  readonly counted: Required<Count> | Refusal;
  /** Stands in until a chip total is typed. */
  readonly offeredChips: number | null;
  /** Whether saving now would take the offer. */
  readonly takesOffer: boolean;
  readonly error: string | null;
  readonly submit: (save: (count: Count) => Promise<Refusal | null>) => Promise<boolean>;
}

// The next player is counted the way the last one was.
let lastWay: CountWay = 'total';

function totalByColour(texts: ChipTexts, chipSet: readonly ChipKind[]): number | Refusal {
  const typed = chipSet.filter(({ colour }) => texts[colour]);
  if (typed.length === 0) return refuse('invalid', 'Count at least one colour.');
  let total = 0;
  for (const { colour, value } of typed) {
    const pieces = parseChips(texts[colour] ?? '');
    if (isRefusal(pieces)) return pieces;
    total += pieces * value;
  }
  return chipCountFault(total) ?? total;
}

function valued(chips: number | Refusal, rate: ChipRate | null): Required<Count> | Refusal {
  if (isRefusal(chips)) return chips;
  return rate
    ? { chips, amount: chipsToMoney(chips, rate) }
    : refuse('invalid', 'Set a chip value.');
}

/** The last player to be counted is offered all that is left. */
export function useCount(game: Game, isLast = false): TypedCount {
  const { onTable } = booksOf(game);
  const offered = isLast && onTable > 0 ? onTable : null;
  const offeredChips = offered && chipsOnTable(game);
  const rate = chipRateOf(game);
  const ways: CountWay[] = ['money'];
  if (rate) ways.push('total');
  if (rate && game.chipSet.length > 0) ways.push('colours');
  const [wanted, setWanted] = useState(lastWay);
  const way = ways.includes(wanted) ? wanted : (ways.at(-1) ?? 'money');
  const money = useTypedAmount(game.currency, offered);
  const [texts, setTexts] = useState<ChipTexts>({});
  const { error, clearError, run } = useSave();
  const chips =
    way === 'colours'
      ? totalByColour(texts, game.chipSet)
      : parseChips(texts.total || String(offeredChips ?? ''));
  const counted = valued(chips, rate);
  return {
    way,
    ways,
    money,
    texts,
    counted,
    offeredChips,
    takesOffer:
      offered !== null && way !== 'colours' && !(way === 'money' ? money.text : texts.total),
    error,
    setWay(next) {
      lastWay = next;
      setWanted(next);
      clearError();
    },
    setText(key, text) {
      setTexts({ ...texts, [key]: text });
      clearError();
    },
    submit: (save) =>
      way === 'money'
        ? money.submit((amount) => save({ amount }))
        : run(() => (isRefusal(counted) ? counted : save(counted))),
  };
}
