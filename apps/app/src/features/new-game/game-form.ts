import {
  type Amount,
  formatForTyping,
  gameDate,
  type GameSetup,
  type GameSummary,
  isRefusal,
  parseAmount,
  positiveAmountFault,
  type Refusal,
  tidyName,
} from '@homepoker/core';
import { deviceTimeZone, locale } from '@/platform/locale';

export interface GameForm {
  tableId: string | null;
  name: string;
  buyIn: string;
  currency: string;
  scheduledAt: number | null;
}

/** The stakes of the last game at this table, or of the last one-off. */
export function usualStakes(
  games: readonly GameSummary[],
  tableId: string | null,
  ownCurrency: string,
): Pick<GameForm, 'buyIn' | 'currency'> {
  const [last] = games
    .filter((game) => game.tableId === tableId)
    .sort((a, b) => gameDate(b) - gameDate(a));
  return last
    ? { buyIn: formatForTyping(last.buyIn, locale), currency: last.currency }
    : { buyIn: '', currency: ownCurrency };
}

export function readBuyIn({
  buyIn,
  currency,
}: Pick<GameForm, 'buyIn' | 'currency'>): Amount | Refusal {
  const amount = parseAmount(buyIn, currency, locale);
  return isRefusal(amount) ? amount : (positiveAmountFault(amount, currency) ?? amount);
}

export function suggestedName(scheduledAt: number | null): string {
  return `${new Date(scheduledAt || Date.now()).toLocaleDateString('en', { weekday: 'long' })} game`;
}

export function nextEvening(): number {
  const evening = new Date();
  if (evening.getHours() >= 20) evening.setDate(evening.getDate() + 1);
  return evening.setHours(20, 0, 0, 0);
}

export function toSetup(form: GameForm): GameSetup | Refusal {
  const buyIn = readBuyIn(form);
  if (isRefusal(buyIn)) return buyIn;
  const { tableId, currency, scheduledAt } = form;
  const name = tidyName(form.name) || suggestedName(scheduledAt);
  return {
    tableId,
    name,
    type: 'cash',
    mode: 'ledger',
    currency,
    buyIn,
    scheduledAt,
    timeZone: deviceTimeZone(),
  };
}
