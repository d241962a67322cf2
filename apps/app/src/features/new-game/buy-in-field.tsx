import { type GameSetup, isRefusal } from '@homepoker/core';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { FormField } from '@/ui/form-field';
import { money } from '@/ui/money';
import { count } from '@/ui/words';
import { type GameForm, playSetup, readBuyIn } from './game-form';

interface BuyInFieldProps {
  readonly control: Control<GameForm>;
  readonly last: GameSetup | undefined;
  readonly onEnter: () => unknown;
}

export function BuyInField({ control, last, onEnter }: BuyInFieldProps): ReactElement {
  const [type, mode, buyIn, currency] = useWatch({
    control,
    name: ['type', 'mode', 'buyIn', 'currency'],
  });
  const amount = readBuyIn({ type, buyIn, currency });

  function hint(): string {
    const figure = isRefusal(amount) || amount === 0 ? null : money(amount, currency);
    if (type === 'diwali') {
      return figure ? `One tap puts in ${figure}.` : 'Optional. It sets the quick buttons.';
    }
    if (type === 'tournament') return `Each entry costs ${figure ?? 'this'}, any bounty included.`;
    if (isRefusal(amount)) return 'What each player starts with.';
    const chips = playSetup({ type, mode }, amount, last).chipsPerBuyIn;
    return `Everyone starts with ${figure}${chips === null ? '' : `, as ${count(chips, 'chip')}`}.`;
  }

  return (
    <FormField
      control={control}
      name="buyIn"
      check={(_, form) => [readBuyIn(form)].find(isRefusal) ?? null}
      label={`${type === 'diwali' ? 'Usual put-in' : 'Buy-in'} (${currency})`}
      hint={hint()}
      inputMode="decimal"
      autoComplete="off"
      autoFocus={buyIn === ''}
      onSubmitEditing={() => void onEnter()}
    />
  );
}
