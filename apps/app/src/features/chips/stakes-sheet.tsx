import {
  blindsFault,
  chipRateOf,
  chipsToMoney,
  type Game,
  isRefusal,
  type Refusal,
} from '@homepoker/core';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { parseChips } from '@/features/chip-count/parse-chips';
import type { ClosableProps } from '@/features/game-menu/menu-item';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { Segmented } from '@/ui/choices';
import { ErrorText, Labelled } from '@/ui/field';
import { FormField } from '@/ui/form-field';
import { Sheet } from '@/ui/sheet';
import { useSave } from '@/ui/use-save';

interface StakesForm {
  chips: string;
  small: string;
  big: string;
  ante: string;
  ownPhones: boolean;
}

const WHO_ACTS = [
  { value: false, label: 'The host' },
  { value: true, label: 'Each player' },
];

const BLIND_LABELS = { small: 'Small blind', big: 'Big blind', ante: 'Ante' } as const;

const read = (typed: string): number => Number(parseChips(typed));
const fault = (typed: string, least: 0 | 1): Refusal | null =>
  [parseChips(typed, least)].find(isRefusal) ?? null;

function formOf({ chipsPerBuyIn, holdem }: Game): StakesForm {
  const { small = 0, big = 0, ante = 0 } = holdem?.blinds ?? {};
  return {
    chips: String(chipsPerBuyIn),
    small: String(small),
    big: String(big),
    ante: String(ante),
    ownPhones: holdem?.ownPhones ?? false,
  };
}

/** A cash game's chip value and blinds, and who enters a chips game's moves. */
export function StakesSheet({ onClose }: ClosableProps): ReactElement {
  const { game, money, attempt } = useCurrentGame();
  const { control, handleSubmit } = useForm<StakesForm>({ defaultValues: formOf(game) });
  const typed = useWatch({ control });
  const { field: ownPhones } = useController({ control, name: 'ownPhones' });
  const { error, run } = useSave();
  const rate = chipRateOf(game);
  const setsChips = rate !== null && game.status === 'scheduled';

  async function apply(form: StakesForm): Promise<Refusal | null> {
    const blinds = rate && { small: read(form.small), big: read(form.big), ante: read(form.ante) };
    return (
      (blinds && blindsFault(blinds)) ??
      (setsChips
        ? await attempt({
            type: 'setChips',
            chipsPerBuyIn: read(form.chips),
            chipSet: game.chipSet,
          })
        : null) ??
      attempt({ type: 'setHoldem', holdem: { blinds, ownPhones: form.ownPhones } })
    );
  }
  const save = handleSubmit(async (form) => (await run(() => apply(form))) && onClose());

  function hint(name: keyof typeof BLIND_LABELS): string | undefined {
    const [chips = '', figure = ''] = [typed.chips, typed[name]];
    if (name === 'ante') return 'One as large as the big blind is paid by the big blind alone.';
    if (!rate || fault(chips, 1) || fault(figure, 1)) return undefined;
    return `Worth about ${money(chipsToMoney(read(figure), { ...rate, chips: read(chips) }))}`;
  }

  const numeric = { control, inputMode: 'numeric', autoComplete: 'off' } as const;
  return (
    <Sheet
      onSubmit={save}
      title="Table set-up"
      subtitle={game.status === 'live' && rate ? 'New blinds apply from the next hand' : undefined}
      onClose={onClose}
      footer={
        <>
          <ErrorText>{error}</ErrorText>
          <Button kind="gold" label="Save" onPress={() => save()} />
        </>
      }
    >
      {game.mode === 'chips' && (
        <Labelled label="Who enters the moves">
          <Segmented
            label="Who enters the moves"
            options={WHO_ACTS}
            value={ownPhones.value}
            onChange={ownPhones.onChange}
          />
        </Labelled>
      )}
      {setsChips && (
        <FormField
          {...numeric}
          name="chips"
          label={`Chips for a ${money(game.buyIn)} buy-in`}
          check={(text) => fault(text, 1)}
        />
      )}
      {rate &&
        (['small', 'big', 'ante'] as const).map((name) => (
          <FormField
            {...numeric}
            key={name}
            name={name}
            label={BLIND_LABELS[name]}
            hint={hint(name)}
            check={(text) => fault(text, name === 'ante' ? 0 : 1)}
          />
        ))}
    </Sheet>
  );
}
