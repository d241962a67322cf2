import {
  type Amount,
  buyInFault,
  chipCountFault,
  chipRateOf,
  chipsToMoney,
  formatForTyping,
  type GameSetup,
  type GameType,
  isRefusal,
  moneyToChips,
  parseAmount,
  PLAIN_SETUP,
  type Refusal,
  tidyName,
  type TournamentSetup,
  ZERO,
} from '@homepoker/core';
import { deviceTimeZone, locale } from '@/platform/locale';
import type { UsualSetup } from './usual-setup';

export interface GameForm {
  tableId: string | null;
  type: GameType;
  name: string;
  buyIn: string;
  currency: string;
  scheduledAt: number | null;
  /** Unset until the host changes the table's usual one. */
  tournament?: TournamentSetup;
  /** For a table that has no usual one. */
  firstTournament?: TournamentSetup;
}

/** The stakes of the last such game. A table's first game of a type keeps only its currency. */
export function usualStakes(
  usual: UsualSetup,
  { tableId, type }: Pick<GameForm, 'tableId' | 'type'>,
  ownCurrency: string,
): Pick<GameForm, 'buyIn' | 'currency'> {
  const last = usual(tableId, type);
  return {
    buyIn: last?.buyIn ? formatForTyping(last.buyIn, locale) : '',
    currency: (last ?? usual(tableId))?.currency ?? ownCurrency,
  };
}

export function readBuyIn(form: Pick<GameForm, 'type' | 'buyIn' | 'currency'>): Amount | Refusal {
  const isLeftOut = form.type === 'diwali' && form.buyIn.trim() === '';
  const buyIn = isLeftOut ? ZERO : parseAmount(form.buyIn, form.currency, locale);
  return isRefusal(buyIn) ? buyIn : (buyInFault({ ...form, buyIn }) ?? buyIn);
}

/** A chip is worth what it was last time, unless the new buy-in is not a whole number of them. */
export function chipsFor(buyIn: Amount, last: GameSetup | undefined): number | null {
  const rate = last && chipRateOf(last);
  if (!rate) return null;
  const chips = moneyToChips(buyIn, rate);
  return !chipCountFault(chips, 1) && chipsToMoney(chips, rate) === buyIn ? chips : null;
}

export function suggestedName({
  type,
  scheduledAt,
}: Pick<GameForm, 'type' | 'scheduledAt'>): string {
  if (type === 'diwali') return 'Diwali night';
  return `${new Date(scheduledAt || Date.now()).toLocaleDateString('en', { weekday: 'long' })} game`;
}

export function nextEvening(): number {
  const evening = new Date();
  if (evening.getHours() >= 20) evening.setDate(evening.getDate() + 1);
  return evening.setHours(20, 0, 0, 0);
}

/** Whatever the form does not ask for is as it was in the last such game. */
export function toSetup(form: GameForm, last: GameSetup | undefined): GameSetup | Refusal {
  const buyIn = readBuyIn(form);
  if (isRefusal(buyIn)) return buyIn;
  const { tableId, type, currency, scheduledAt } = form;
  return {
    ...PLAIN_SETUP,
    ...last,
    tableId,
    name: tidyName(form.name) || suggestedName(form),
    type,
    currency,
    buyIn,
    chipsPerBuyIn: chipsFor(buyIn, last),
    tournament:
      type === 'tournament'
        ? (form.tournament ?? last?.tournament ?? form.firstTournament)
        : undefined,
    scheduledAt,
    timeZone: deviceTimeZone(),
  };
}
