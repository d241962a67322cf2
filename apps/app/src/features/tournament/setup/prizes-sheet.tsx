import {
  decimalMark,
  LIMITS,
  minus,
  offeredSteps,
  paidPlacesFault,
  PAYOUT_STEPS,
  type PayoutStep,
  percentFault,
  percentTotalFault,
  prizesOf,
  times,
  toAmount,
} from '@homepoker/core';
import { suggestPaidPlaces, suggestPayoutPct } from '@homepoker/core/tournament';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { locale } from '@/platform/locale';
import { IconButton } from '@/ui/button';
import { Chip, ChipChoice } from '@/ui/choices';
import { Labelled } from '@/ui/field';
import { Row } from '@/ui/layout';
import { money } from '@/ui/money';
import { Text } from '@/ui/text';
import { useSave } from '@/ui/use-save';
import { count } from '@/ui/words';
import { FieldGrid } from '../field-grid';
import { ordinal } from '../place-name';
import { numberIn } from '../typed-number';
import { type EditorProps, expectedPlayers, playersFault } from './editing';
import { FormSheet } from './form-sheet';
import { NumberField } from './number-field';

interface PrizesForm {
  players: string;
  places: { percent: string }[];
  payoutStep: PayoutStep;
}

const asTyped = (payoutPct: readonly number[]): PrizesForm['places'] =>
  payoutPct.map((percent) => ({ percent: String(percent).replace('.', decimalMark(locale)) }));

export function PrizesSheet(props: EditorProps): ReactElement {
  const { setup, buyIn, currency, onSave, onClose } = props;
  const { error, run } = useSave();
  const { control, handleSubmit, setValue, formState } = useForm<PrizesForm>({
    mode: 'onTouched',
    defaultValues: {
      players: String(expectedPlayers(props)),
      places: asTyped(setup.payoutPct),
      payoutStep: setup.payoutStep,
    },
  });
  const { fields, replace } = useFieldArray({ control, name: 'places' });
  const [typedPlayers, places, payoutStep] = useWatch({
    control,
    name: ['players', 'places', 'payoutStep'],
  });

  const players = playersFault(numberIn(typedPlayers)) ? null : numberIn(typedPlayers);
  const payoutPct = places.map(({ percent }) => numberIn(percent));
  const isReadable = payoutPct.every((percent) => percent > 0);
  const fault =
    (players && paidPlacesFault(fields.length, players)) ||
    (isReadable ? percentTotalFault(payoutPct) : null);
  const guessedPool =
    players && buyIn && buyIn > setup.bounty ? times(minus(buyIn, setup.bounty), players) : null;
  const pool = isReadable && !fault ? (props.pool ?? guessedPool) : null;
  const prizes = pool ? prizesOf(pool, { payoutPct, payoutStep }, currency) : [];
  const steps = pool ? offeredSteps(pool, payoutPct, currency) : PAYOUT_STEPS;
  const shownStep = steps.filter((step) => step <= payoutStep).at(-1) ?? 0;
  const suggested = players && suggestPaidPlaces(players);

  const isUsual = suggested && String(payoutPct) === String(suggestPayoutPct(suggested));

  const pay = (paidPlaces: number): void => {
    if (paidPlaces >= 1 && paidPlaces <= LIMITS.seatsPerGame)
      replace(asTyped(suggestPayoutPct(paidPlaces)));
  };
  const save = handleSubmit(async () => {
    if (players) props.onGuess?.(players);
    if (!fault && (await run(() => onSave({ ...setup, payoutPct, payoutStep })))) onClose();
  });

  return (
    <FormSheet
      title="Prizes"
      subtitle={
        pool ? `From a pool of ${money(pool, currency)}` : 'Each place takes a share of the pool'
      }
      isChanged={formState.isDirty}
      error={fault?.message ?? error}
      onSave={() => save()}
      onClose={onClose}
    >
      <FieldGrid>
        {props.pool === null && (
          <NumberField
            control={control}
            name="players"
            label="Players expected"
            check={playersFault}
          />
        )}
        <Labelled label="Paid places">
          <Row spread>
            <IconButton
              label="Pay one place fewer"
              icon={Minus}
              onPress={() => pay(fields.length - 1)}
            />
            <Text figures variant="figure" aria-live="polite">
              {fields.length}
            </Text>
            <IconButton
              label="Pay one place more"
              icon={Plus}
              onPress={() => pay(fields.length + 1)}
            />
          </Row>
        </Labelled>
      </FieldGrid>
      {suggested && (
        <Row>
          <Chip
            icon={isUsual ? Check : WandSparkles}
            label={`Usual for ${players}: pay ${count(suggested, 'place')}`}
            onPress={() => pay(suggested)}
          />
        </Row>
      )}
      <FieldGrid even narrowest={96}>
        {fields.map(({ id }, index) => (
          <NumberField
            key={id}
            control={control}
            name={`places.${index}.percent`}
            label={`${ordinal(index + 1)} (%)`}
            inputMode="decimal"
            hint={prizes[index] === undefined ? ' ' : money(prizes[index], currency)}
            check={(percent, form) =>
              percentFault(percent, numberIn(form.places[index - 1]?.percent ?? '') || undefined)
            }
          />
        ))}
      </FieldGrid>
      <Labelled label="Round prizes to" hint="Lower places round down, and first takes the rest.">
        <ChipChoice
          label="Round prizes to"
          options={steps.map((step) => ({
            value: step,
            label: step === 0 ? 'Exact' : money(toAmount(step * 100), currency),
          }))}
          value={shownStep}
          onChange={(step) => setValue('payoutStep', step, { shouldDirty: true })}
        />
      </Labelled>
    </FormSheet>
  );
}
