import { formatForTyping, isRefusal, nameFault, nameOn, tidyName } from '@homepoker/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { ClosableProps, MenuItem } from '@/features/game-menu/menu-item';
import { useCurrentGame } from '@/features/game/current-game';
import { readBuyIn } from '@/features/new-game/game-form';
import { locale } from '@/platform/locale';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/choices';
import { ErrorText } from '@/ui/field';
import { FormField } from '@/ui/form-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { describeNextNight } from './repeat-names';
import { draftFaults, draftOf, hasFaults, readDraft } from './schedule-draft';
import { ScheduleFields } from './schedule-fields';

export function EditGameSheet({ onClose }: ClosableProps): ReactElement {
  const { game, money, attempt } = useCurrentGame();
  const [draft, setDraft] = useState(() => draftOf(game));
  const [movesSeries, setMovesSeries] = useState(false);
  const [error, setError] = useState<string>();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      name: game.name,
      buyIn: game.buyIn ? formatForTyping(game.buyIn, locale) : '',
    },
  });
  const buyIn = readBuyIn({ ...game, buyIn: useWatch({ control, name: 'buyIn' }) });
  const faults = draftFaults(draft, game.scheduledAt);
  const movedTo = draft.scheduledAt === game.scheduledAt ? null : draft.scheduledAt || null;
  const keepsPattern =
    game.repeat !== null && draft.repeat === game.repeat && draft.timeZone === game.timeZone;
  const repeatFrom =
    keepsPattern && !(movesSeries && movedTo) ? (game.repeatFrom ?? game.scheduledAt) : null;
  const schedule = { ...readDraft(draft, game.tableId), repeatFrom };
  const nextNight = movedTo && !faults.scheduledAt && describeNextNight(schedule);

  const save = handleSubmit(async (typed) => {
    if (isRefusal(buyIn) || hasFaults(faults))
      return setError('Not saved. A field above says what is wrong.');
    const name =
      movedTo && typed.name === game.name
        ? nameOn(game.name, movedTo, draft.timeZone)
        : tidyName(typed.name);
    const changes = { ...schedule, name, buyIn };
    const refusal = await attempt({ type: 'editGame', changes });
    if (refusal) setError(refusal.message);
    else onClose();
  });

  return (
    <Sheet
      onSubmit={save}
      title="Edit game"
      onClose={onClose}
      footer={
        <>
          <ErrorText>{error}</ErrorText>
          <Button kind="gold" label="Save" onPress={() => save()} />
        </>
      }
    >
      <ScheduleFields
        draft={draft}
        faults={formState.isSubmitted ? faults : {}}
        repeatFrom={repeatFrom}
        canRepeat={game.tableId !== null}
        keepsDate={game.scheduledAt !== null}
        onChange={(changes) => setDraft((now) => ({ ...now, ...changes }))}
      >
        {keepsPattern && movedTo && (
          <Checkbox label="Move later nights too" checked={movesSeries} onChange={setMovesSeries} />
        )}
        {nextNight && (
          <Text variant="caption" tone="muted">
            {nextNight}
          </Text>
        )}
      </ScheduleFields>
      <FormField
        control={control}
        name="buyIn"
        check={(typed) => [readBuyIn({ ...game, buyIn: typed })].find(isRefusal) ?? null}
        label="Buy-in"
        hint={isRefusal(buyIn) ? undefined : money(buyIn)}
        inputMode="decimal"
      />
      <FormField control={control} name="name" check={nameFault} label="Name" />
    </Sheet>
  );
}

export const editGameItem: MenuItem = {
  title: 'Edit game',
  detail: 'Time, place, seat limit, buy-in and name',
  icon: Pencil,
  isOffered: ({ game, isHost }) => isHost && game.status === 'scheduled',
  Sheet: EditGameSheet,
};
