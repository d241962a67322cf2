import { isRefusal, nameFault } from '@homepoker/core';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { act } from '@/data/commands';
import { useLocalHome, useTables } from '@/data/home';
import { useSession, useUser } from '@/data/session';
import { CurrencyField } from '@/features/settings/currency-field';
import { AppScreen } from '@/features/shell/app-screen';
import { newId } from '@/platform/ids';
import { Button } from '@/ui/button';
import { ChipChoice } from '@/ui/choices';
import { Labelled } from '@/ui/field';
import { FormField } from '@/ui/form-field';
import { Column } from '@/ui/layout';
import { money } from '@/ui/money';
import { type GameForm, readBuyIn, suggestedName, toSetup, usualStakes } from './game-form';
import { WhenField } from './when-field';

export function NewGameScreen(): ReactElement {
  const { client } = useSession();
  const user = useUser();
  const tables = useTables();
  const { games } = useLocalHome();
  const params = useLocalSearchParams<{ tableId?: string }>();
  const [gameId] = useState(newId);
  const [showsMore, setShowsMore] = useState(false);

  const firstTableId =
    params.tableId ?? tables.find(({ hostId }) => hostId === user.id)?.id ?? null;
  const { control, handleSubmit, setValue, formState } = useForm<GameForm>({
    defaultValues: {
      tableId: firstTableId,
      name: '',
      scheduledAt: null,
      ...usualStakes(games, firstTableId, user.currency),
    },
  });
  const { dirtyFields, isSubmitting, isSubmitted } = formState;
  const [tableId, buyIn, currency, scheduledAt] = useWatch({
    control,
    name: ['tableId', 'buyIn', 'currency', 'scheduledAt'],
  });
  const amount = readBuyIn({ buyIn, currency });

  function chooseTable(id: string | null): void {
    setValue('tableId', id);
    if (dirtyFields.buyIn || dirtyFields.currency) return;
    const usual = usualStakes(games, id, user.currency);
    setValue('buyIn', usual.buyIn);
    setValue('currency', usual.currency);
  }

  function chooseCurrency(code: string): void {
    setValue('currency', code, { shouldDirty: true });
    setValue('buyIn', buyIn, { shouldValidate: isSubmitted });
  }

  const create = handleSubmit(async (form) => {
    const setup = toSetup(form);
    if (isRefusal(setup)) return;
    if (await act(client, gameId, { type: 'createGame', setup, hostName: user.displayName }))
      router.replace(`/game/${gameId}`);
  });

  return (
    <AppScreen
      title="New game"
      footer={
        <Button kind="gold" label="Create game" busy={isSubmitting} onPress={() => create()} />
      }
    >
      <Column gap="xl">
        <FormField
          control={control}
          name="buyIn"
          check={(_, form) => [readBuyIn(form)].find(isRefusal) ?? null}
          label={`Buy-in (${currency})`}
          hint={
            isRefusal(amount)
              ? 'What each player starts with.'
              : `Everyone starts with ${money(amount, currency)}.`
          }
          inputMode="decimal"
          autoComplete="off"
          autoFocus={buyIn === ''}
          onSubmitEditing={() => void create()}
        />
        {tables.length > 0 && (
          <Labelled label="Table">
            <ChipChoice
              label="Table"
              options={[
                ...tables.map(({ id, name }) => ({ value: id, label: name })),
                { value: null, label: 'One-off game' },
              ]}
              value={tableId}
              onChange={chooseTable}
            />
          </Labelled>
        )}
        <WhenField control={control} />
        {showsMore ? (
          <>
            <CurrencyField value={currency} onChange={chooseCurrency} />
            <FormField
              control={control}
              name="name"
              check={(name) => (name.trim() === '' ? null : nameFault(name))}
              label="Name"
              placeholder={suggestedName(scheduledAt)}
            />
          </>
        ) : (
          <Button
            kind="quiet"
            icon={ChevronDown}
            label="More: currency and name"
            onPress={() => setShowsMore(true)}
          />
        )}
      </Column>
    </AppScreen>
  );
}
