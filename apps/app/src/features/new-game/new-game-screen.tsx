import { GAME_TYPES, isRefusal, nameFault } from '@homepoker/core';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { act } from '@/data/commands';
import { useHomeQuery, useTables } from '@/data/home';
import { useSession, useUser } from '@/data/session';
import { TYPE_NAMES } from '@/features/game/wording';
import { CurrencyField } from '@/features/settings/currency-field';
import { AppScreen } from '@/features/shell/app-screen';
import { newId } from '@/platform/ids';
import { Button } from '@/ui/button';
import { ChipChoice, Segmented } from '@/ui/choices';
import { Labelled } from '@/ui/field';
import { FormField } from '@/ui/form-field';
import { Column } from '@/ui/layout';
import { Loading } from '@/ui/placeholder';
import { BuyInField } from './buy-in-field';
import { type GameForm, modeOf, suggestedName, toSetup, usualStakes } from './game-form';
import { ModeField } from './mode-field';
import { TournamentField } from './tournament-field';
import { useUsualSetup } from './usual-setup';
import { WhenField } from './when-field';

/** The form starts from the host's table and its stakes, so it waits for one try at reading them. */
export function NewGameScreen(): ReactElement {
  const { data, isFetched } = useHomeQuery();
  if (data || isFetched) return <NewGameForm />;
  return (
    <AppScreen title="New game">
      <Loading />
    </AppScreen>
  );
}

function NewGameForm(): ReactElement {
  const { client } = useSession();
  const user = useUser();
  const tables = useTables();
  const usual = useUsualSetup();
  const params = useLocalSearchParams<{ tableId?: string }>();
  const [gameId] = useState(newId);
  const [showsMore, setShowsMore] = useState(false);

  // A game at a table that the host has left would be refused only after the night was played.
  const firstTable =
    tables.find(({ id }) => id === params.tableId) ??
    tables.find(({ hostId }) => hostId === user.id);
  const first = { tableId: firstTable?.id ?? null, type: 'cash' } as const;
  const { control, handleSubmit, setValue, getValues, formState } = useForm<GameForm>({
    defaultValues: {
      ...first,
      name: '',
      schedule: {},
      ...usualStakes(usual, first, user.currency),
    },
  });
  const { dirtyFields, isSubmitting, isSubmitted } = formState;
  const [tableId, type, chosenMode, currency, schedule] = useWatch({
    control,
    name: ['tableId', 'type', 'mode', 'currency', 'schedule'],
  });
  const mode = modeOf({ type, mode: chosenMode }, usual(tableId, type));
  const tucksModeAway = mode === 'ledger' && !chosenMode;

  /** Stakes that the host has not touched follow the table and the type. */
  function choose(kind: Pick<GameForm, 'tableId' | 'type'>): void {
    setValue('tableId', kind.tableId);
    setValue('type', kind.type);
    const stakes =
      dirtyFields.buyIn || dirtyFields.currency
        ? getValues()
        : usualStakes(usual, kind, user.currency);
    setValue('currency', stakes.currency);
    setValue('buyIn', stakes.buyIn, { shouldValidate: isSubmitted });
  }

  function chooseCurrency(code: string): void {
    setValue('currency', code, { shouldDirty: true });
    setValue('buyIn', getValues('buyIn'), { shouldValidate: isSubmitted });
  }

  const create = handleSubmit(async (form) => {
    const setup = toSetup(form, usual(form.tableId, form.type));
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
        <Segmented
          label="Type of game"
          options={GAME_TYPES.map((value) => ({
            value,
            label: TYPE_NAMES[value],
          }))}
          value={type}
          onChange={(next) => choose({ tableId, type: next })}
        />
        <BuyInField control={control} last={usual(tableId, type)} onEnter={create} />
        {type === 'tournament' && <TournamentField control={control} last={usual(tableId, type)} />}
        {tables.length > 0 && (
          <Labelled label="Table">
            <ChipChoice
              label="Table"
              options={[
                ...tables.map(({ id, name }) => ({ value: id, label: name })),
                { value: null, label: 'One-off game' },
              ]}
              value={tableId}
              onChange={(next) => choose({ tableId: next, type })}
            />
          </Labelled>
        )}
        <WhenField control={control} last={usual(tableId, type)} />
        {type !== 'diwali' && (showsMore || !tucksModeAway) && (
          <ModeField value={mode} onChange={(next) => setValue('mode', next)} />
        )}
        {showsMore ? (
          <>
            <CurrencyField value={currency} onChange={chooseCurrency} />
            <FormField
              control={control}
              name="name"
              check={(name) => (name.trim() === '' ? null : nameFault(name))}
              label="Name"
              placeholder={suggestedName({ type, schedule })}
            />
          </>
        ) : (
          <Button
            kind="quiet"
            icon={ChevronDown}
            label={`More: ${type !== 'diwali' && tucksModeAway ? 'play mode, ' : ''}currency and name`}
            onPress={() => setShowsMore(true)}
          />
        )}
      </Column>
    </AppScreen>
  );
}
