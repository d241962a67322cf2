import {
  CHIP_COLOURS,
  type ChipColour,
  type ChipSetup,
  chipsToMoney,
  isRefusal,
  UNFINISHED,
} from '@homepoker/core';
import Coins from 'lucide-react-native/icons/coins';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import type { ClosableProps, MenuItem } from '@/features/game-menu/menu-item';
import { useCurrentGame } from '@/features/game/current-game';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { ErrorText, Labelled } from '@/ui/field';
import { FormField } from '@/ui/form-field';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { useSave } from '@/ui/use-save';
import { count } from '@/ui/words';
import { ChipDisc, colourName } from './chip-disc';
import { parseChips } from './parse-chips';

interface ChipsForm {
  perBuyIn: string;
  kinds: { colour: ChipColour; value: string }[];
}

const USUAL_VALUES: Partial<Record<ChipColour, string>> = {
  white: '1',
  red: '5',
  blue: '10',
  green: '25',
  black: '100',
  purple: '500',
  yellow: '1000',
};

const fault = (typed: string): { message: string } | null =>
  [parseChips(typed, 1)].find(isRefusal) ?? null;
const chipsIn = (typed: string): number => Number(parseChips(typed, 1));

function ChipsSheet({ onClose }: ClosableProps): ReactElement {
  const { game, money, attempt } = useCurrentGame();
  const { control, handleSubmit } = useForm<ChipsForm>({
    defaultValues: {
      perBuyIn: String(game.chipsPerBuyIn ?? ''),
      kinds: game.chipSet.map(({ colour, value }) => ({ colour, value: String(value) })),
    },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'kinds' });
  const [perBuyIn, kinds] = useWatch({ control, name: ['perBuyIn', 'kinds'] });
  const { error, run } = useSave();

  const set = async (setup: ChipSetup): Promise<unknown> =>
    (await run(() => attempt({ type: 'setChips', ...setup }))) && onClose();
  const save = handleSubmit((form) =>
    set({
      chipsPerBuyIn: chipsIn(form.perBuyIn),
      chipSet: form.kinds.map(({ colour, value }) => ({ colour, value: chipsIn(value) })),
    }),
  );
  const worth = (typed: string): string | undefined => {
    if (fault(perBuyIn) || fault(typed)) return undefined;
    const rate = { chips: chipsIn(perBuyIn), amount: game.buyIn, currency: game.currency };
    return `${count(chipsIn(typed), 'chip')}: ${money(chipsToMoney(chipsIn(typed), rate))}`;
  };
  const unused = CHIP_COLOURS.filter((colour) => !fields.some((kind) => kind.colour === colour));

  return (
    <Sheet
      onSubmit={save}
      title="Chips"
      subtitle="The next game starts with the same set"
      onClose={onClose}
      footer={
        <>
          <ErrorText>{error}</ErrorText>
          <Button kind="gold" label="Save chips" onPress={() => save()} />
          {game.chipsPerBuyIn !== null && (
            <Button
              kind="quiet"
              label="Count in money only"
              onPress={() => set({ chipsPerBuyIn: null, chipSet: game.chipSet })}
            />
          )}
        </>
      }
    >
      <FormField
        control={control}
        name="perBuyIn"
        check={fault}
        label={`Chip total for a ${money(game.buyIn)} buy-in`}
        hint={worth(perBuyIn) ?? 'Add up the values of one starting stack.'}
        inputMode="numeric"
        autoComplete="off"
      />
      {fields.map(({ id, colour }, index) => (
        <FormField
          key={id}
          control={control}
          name={`kinds.${index}.value`}
          check={fault}
          label={`${colourName(colour)} counts as`}
          hint={worth(kinds[index]?.value ?? '')}
          inputMode="numeric"
          autoComplete="off"
          action={
            <>
              <ChipDisc colour={colour} />
              <IconButton
                label={`Remove ${colour}`}
                icon={X}
                tone="muted"
                onPress={() => remove(index)}
              />
            </>
          }
        />
      ))}
      {unused.length > 0 && (
        <Labelled label="Colours to count by">
          <Row wrap>
            {unused.map((colour) => (
              <Chip
                key={colour}
                icon={Plus}
                label={colourName(colour)}
                spoken={`Add ${colourName(colour)}`}
                onPress={() =>
                  append({ colour, value: USUAL_VALUES[colour] ?? '' }, { shouldFocus: false })
                }
              />
            ))}
          </Row>
        </Labelled>
      )}
    </Sheet>
  );
}

export const chipsItem: MenuItem = {
  title: 'Chips',
  detail: 'Cash out by chip total or by colour',
  icon: Coins,
  isOffered: ({ game, isHost }) =>
    isHost && game.type === 'cash' && game.mode === 'ledger' && UNFINISHED.includes(game.status),
  Sheet: ChipsSheet,
};
