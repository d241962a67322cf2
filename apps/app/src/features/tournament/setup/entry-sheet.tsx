import {
  type Amount,
  bountyFault,
  chipsFault,
  formatForTyping,
  isRefusal,
  lastEntryLevelFault,
  parseAmount,
  positiveAmountFault,
  type Refusal,
  type TopUp,
  ZERO,
} from '@homepoker/core';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { locale } from '@/platform/locale';
import { Checkbox } from '@/ui/choices';
import { FormField } from '@/ui/form-field';
import { Column } from '@/ui/layout';
import { money } from '@/ui/money';
import { useSave } from '@/ui/use-save';
import { FieldGrid } from '../field-grid';
import { numberIn } from '../typed-number';
import type { EditorProps } from './editing';
import { FormSheet } from './form-sheet';
import { NumberField } from './number-field';

interface TopUpForm {
  isOn: boolean;
  price: string;
  chips: string;
}

interface EntryForm {
  bounty: string;
  reentryAllowed: boolean;
  lastEntryLevel: string;
  rebuy: TopUpForm;
  addOn: TopUpForm;
}

const TOP_UPS = [
  { key: 'rebuy', label: 'Rebuys while still in', noun: 'Rebuy' },
  { key: 'addOn', label: 'One add-on each', noun: 'Add-on' },
] as const;

const asTyped = (amount: Amount | null): string => (amount ? formatForTyping(amount, locale) : '');

export function EntrySheet({ setup, buyIn, currency, onSave, onClose }: EditorProps): ReactElement {
  const { error, run } = useSave();
  const topUpForm = (topUp: TopUp | null): TopUpForm => ({
    isOn: topUp !== null,
    price: asTyped(topUp?.price ?? buyIn),
    chips: String(topUp?.chips ?? setup.startingStack),
  });
  const { control, handleSubmit, setValue, formState } = useForm<EntryForm>({
    mode: 'onTouched',
    defaultValues: {
      bounty: asTyped(setup.bounty),
      reentryAllowed: setup.reentryAllowed,
      lastEntryLevel: String(setup.lastEntryLevel ?? ''),
      rebuy: topUpForm(setup.rebuy),
      addOn: topUpForm(setup.addOn),
    },
  });
  const [bounty, reentryAllowed, rebuy, addOn] = useWatch({
    control,
    name: ['bounty', 'reentryAllowed', 'rebuy', 'addOn'],
  });

  const read = (typed: string): Amount | Refusal =>
    typed.trim() === '' ? ZERO : parseAmount(typed, currency, locale);
  const amountIn = (typed: string): Amount =>
    [read(typed)].find((amount): amount is Amount => !isRefusal(amount)) ?? ZERO;
  const faultIn = (typed: string, check: (amount: Amount) => Refusal | null): Refusal | null =>
    [read(typed)].find(isRefusal) ?? check(amountIn(typed));
  const topUpIn = ({ isOn, price, chips }: TopUpForm): TopUp | null =>
    isOn ? { price: amountIn(price), chips: numberIn(chips) } : null;

  const save = handleSubmit(async (form) => {
    const changed = {
      ...setup,
      bounty: amountIn(form.bounty),
      reentryAllowed: form.reentryAllowed,
      lastEntryLevel: numberIn(form.lastEntryLevel) || null,
      rebuy: topUpIn(form.rebuy),
      addOn: topUpIn(form.addOn),
    };
    if (await run(() => onSave(changed))) onClose();
  });

  return (
    <FormSheet
      title="Bounty and re-entry"
      isChanged={formState.isDirty}
      error={error}
      onSave={() => save()}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="bounty"
        label={`Bounty (${currency})`}
        placeholder="None"
        hint={`${amountIn(bounty) > 0 ? money(amountIn(bounty), currency) : 'This part'} of each buy-in goes to whoever knocks that player out.`}
        inputMode="decimal"
        autoComplete="off"
        check={(typed) =>
          faultIn(typed, (amount) =>
            buyIn ? bountyFault(amount, { buyIn, currency }, locale) : null,
          )
        }
      />
      <Column gap="xs">
        <Checkbox
          label="Re-entry after going out"
          checked={reentryAllowed}
          onChange={(isOn) => setValue('reentryAllowed', isOn, { shouldDirty: true })}
        />
        {TOP_UPS.map(({ key, label, noun }) => {
          const { isOn, price } = { rebuy, addOn }[key];
          return (
            <Column key={key} gap="xs">
              <Checkbox
                label={label}
                checked={isOn}
                onChange={(next) => setValue(`${key}.isOn`, next, { shouldDirty: true })}
              />
              {isOn && (
                <FieldGrid>
                  <FormField
                    control={control}
                    name={`${key}.price`}
                    label={`${noun} price`}
                    hint={`${money(amountIn(price), currency)} to the pool`}
                    inputMode="decimal"
                    autoComplete="off"
                    check={(typed) =>
                      faultIn(typed, (amount) => positiveAmountFault(amount, currency))
                    }
                  />
                  <NumberField
                    control={control}
                    name={`${key}.chips`}
                    label={`${noun} chips`}
                    check={(chips) => chipsFault('The chips', chips)}
                  />
                </FieldGrid>
              )}
            </Column>
          );
        })}
      </Column>
      <NumberField
        isOptional
        control={control}
        name="lastEntryLevel"
        label="Last level for entry"
        placeholder="Until a prize is won"
        hint="After it and its break there is no late entry, re-entry, rebuy or add-on."
        check={(level) => lastEntryLevelFault(level, setup.levels.length)}
      />
    </FormSheet>
  );
}
