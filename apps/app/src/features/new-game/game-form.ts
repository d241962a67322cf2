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
import { draftOf, readDraft, type ScheduleDraft } from '@/features/scheduling/schedule-draft';
import { deviceTimeZone, locale } from '@/platform/locale';
import type { UsualSetup } from './usual-setup';

export interface GameForm {
  tableId: string | null;
  type: GameType;
  name: string;
  buyIn: string;
  currency: string;
  /** Only what the host has changed, so that the rest follows the table. */
  schedule: Partial<ScheduleDraft>;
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

export function suggestedName({ type, schedule }: Pick<GameForm, 'type' | 'schedule'>): string {
  if (type === 'diwali') return 'Diwali night';
  const date = new Date(schedule.scheduledAt || Date.now());
  return `${date.toLocaleDateString('en', { weekday: 'long', timeZone: schedule.timeZone })} game`;
}

export function scheduleDraft(
  changes: GameForm['schedule'],
  last: GameSetup | undefined,
): ScheduleDraft {
  const now = { scheduledAt: null, timeZone: deviceTimeZone(), repeat: null };
  return { ...draftOf({ ...PLAIN_SETUP, ...last, ...now }), ...changes };
}

/** Whatever the form does not ask for is as it was in the last such game. */
export function toSetup(form: GameForm, last: GameSetup | undefined): GameSetup | Refusal {
  const buyIn = readBuyIn(form);
  if (isRefusal(buyIn)) return buyIn;
  const { tableId, type, currency } = form;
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
    ...readDraft(scheduleDraft(form.schedule, last), tableId),
  };
}
