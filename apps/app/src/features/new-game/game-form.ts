import {
  type Amount,
  BIG_BLINDS_PER_BUY_IN,
  buyInFault,
  chipCountFault,
  chipRateOf,
  chipsToMoney,
  formatForTyping,
  type GameMode,
  type GameSetup,
  type GameType,
  isRefusal,
  moneyToChips,
  parseAmount,
  PLAIN_SETUP,
  type Refusal,
  tidyName,
  type TournamentSetup,
  USUAL_BLINDS,
  weekdayName,
  ZERO,
} from '@homepoker/core';
import { draftOf, readDraft, type ScheduleDraft } from '@/features/scheduling/schedule-draft';
import { deviceTimeZone, locale } from '@/platform/locale';
import type { UsualSetup } from './usual-setup';

export interface GameForm {
  tableId: string | null;
  type: GameType;
  /** Unset until the host changes the table's usual one. */
  mode?: GameMode;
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
function chipsFor(buyIn: Amount, last: GameSetup | undefined): number | null {
  const rate = last && chipRateOf(last);
  if (!rate) return null;
  const chips = moneyToChips(buyIn, rate);
  return !chipCountFault(chips, 1) && chipsToMoney(chips, rate) === buyIn ? chips : null;
}

export function modeOf(
  { type, mode }: Pick<GameForm, 'type' | 'mode'>,
  last: GameSetup | undefined,
): GameMode {
  return type === 'diwali' ? 'ledger' : (mode ?? last?.mode ?? 'ledger');
}

/** The mode, with the chips and blinds that it last had. The lobby can change those. */
export function playSetup(
  form: Pick<GameForm, 'type' | 'mode'>,
  buyIn: Amount,
  last: GameSetup | undefined,
): Pick<GameSetup, 'mode' | 'chipsPerBuyIn' | 'holdem'> {
  const mode = modeOf(form, last);
  const usualChips = chipsFor(buyIn, (mode === 'ledger') === !last?.holdem ? last : undefined);
  if (mode === 'ledger') return { mode, chipsPerBuyIn: usualChips, holdem: undefined };
  const blinds = form.type === 'cash' ? (last?.holdem?.blinds ?? USUAL_BLINDS) : null;
  return {
    mode,
    chipsPerBuyIn: blinds && (usualChips ?? BIG_BLINDS_PER_BUY_IN * blinds.big),
    holdem: { blinds, ownPhones: last?.holdem?.ownPhones ?? false },
  };
}

export function suggestedName({ type, schedule }: Pick<GameForm, 'type' | 'schedule'>): string {
  if (type === 'diwali') return 'Diwali night';
  return weekdayName(schedule.scheduledAt || Date.now(), schedule.timeZone);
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
    ...playSetup(form, buyIn, last),
    tournament:
      type === 'tournament'
        ? (form.tournament ?? last?.tournament ?? form.firstTournament)
        : undefined,
    ...readDraft(scheduleDraft(form.schedule, last), tableId),
  };
}
