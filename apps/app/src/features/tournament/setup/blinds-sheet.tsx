import { chipsFault, type Level, levelAt, TOURNAMENT_LIMITS } from '@homepoker/core';
import {
  expectedMinutes,
  generateLevels,
  levelAfter,
  type Preset,
  presetLevels,
  PRESETS,
  type StructureWish,
  withAntesFrom,
} from '@homepoker/core/tournament';
import Plus from 'lucide-react-native/icons/plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/ui/button';
import { Checkbox, Segmented } from '@/ui/choices';
import { formatDuration } from '@/ui/time';
import { useSave } from '@/ui/use-save';
import { count } from '@/ui/words';
import { numberIn, stackFault } from '../typed-number';
import { type EditorProps, expectedPlayers } from './editing';
import { FormSheet } from './form-sheet';
import { GeneratorSheet } from './generator-sheet';
import { LevelList } from './level-list';
import { LevelSheet } from './level-sheet';
import { NumberField } from './number-field';

const PRESET_NAMES: Record<Preset, string> = { turbo: 'Turbo', standard: 'Standard', slow: 'Slow' };
const PRESET_OPTIONS = (Object.keys(PRESETS) as Preset[]).map((value) => ({
  value,
  label: PRESET_NAMES[value],
}));
const FIRST_ANTE_LEVEL = 3;
const USUAL_MINUTES = 180;

/** The preset that these levels are, antes aside. */
function presetOf(levels: readonly Level[], stack: number): Preset | undefined {
  const plain = JSON.stringify(withAntesFrom(levels, null));
  return PRESET_OPTIONS.find(({ value }) => JSON.stringify(presetLevels(value, stack)) === plain)
    ?.value;
}

export function BlindsSheet(props: EditorProps): ReactElement {
  const { setup, onSave, onClose } = props;
  const { error, run } = useSave();
  const { control, handleSubmit, setValue, formState } = useForm({
    mode: 'onTouched',
    defaultValues: { stack: String(setup.startingStack) },
  });
  const typedStack = useWatch({ control, name: 'stack' });
  const stack = stackFault(typedStack) ? setup.startingStack : numberIn(typedStack);
  // Levels made for one stack. While they are a preset, they follow the stack as it is typed.
  const [made, setMade] = useState({ levels: setup.levels, stack });
  const [wish, setWish] = useState({
    players: expectedPlayers(props),
    smallestChip: 25,
    targetMinutes: USUAL_MINUTES,
  });
  const [open, setOpen] = useState<number | 'generator' | null>(null);

  const firstAnte = made.levels.findIndex(({ ante }) => ante > 0) + 1 || null;
  const preset = presetOf(made.levels, made.stack);
  const levels =
    preset && stack !== made.stack
      ? withAntesFrom(presetLevels(preset, stack), firstAnte)
      : made.levels;
  const setLevels = (next: readonly Level[]): void => setMade({ levels: next, stack });

  function generate(asked: StructureWish): void {
    setWish(asked);
    props.onGuess?.(asked.players);
    setValue('stack', String(asked.startingStack), { shouldValidate: true });
    setMade({
      levels: withAntesFrom(generateLevels(asked), firstAnte),
      stack: asked.startingStack,
    });
    setOpen(null);
  }

  const save = handleSubmit(async () => {
    const lastEntryLevel = setup.lastEntryLevel && Math.min(setup.lastEntryLevel, levels.length);
    if (await run(() => onSave({ ...setup, startingStack: stack, levels, lastEntryLevel })))
      onClose();
  });

  const back = (): void => setOpen(null);
  if (open === 'generator')
    return (
      <GeneratorSheet
        wish={{ ...wish, startingStack: stack }}
        onGenerate={generate}
        onClose={back}
      />
    );
  if (open !== null)
    return <LevelSheet levels={levels} index={open} onChange={setLevels} onClose={back} />;

  const minutes = expectedMinutes(levels, wish.players * stack);
  const field = count(wish.players, 'player');
  return (
    <FormSheet
      title="Blinds"
      subtitle={
        minutes === null
          ? `Too low to end play for ${field}`
          : `About ${formatDuration(minutes * 60_000)} for ${field}`
      }
      isChanged={formState.isDirty || levels !== setup.levels}
      error={error}
      onSave={() => save()}
      onClose={onClose}
    >
      <NumberField
        control={control}
        name="stack"
        label="Starting stack"
        check={(chips) => chipsFault('The starting stack', chips)}
      />
      <Segmented
        label="Preset"
        options={PRESET_OPTIONS}
        value={preset}
        onChange={(next) => next && setLevels(withAntesFrom(presetLevels(next, stack), firstAnte))}
      />
      <Button
        compact
        icon={WandSparkles}
        label="Fit to my night"
        onPress={() => setOpen('generator')}
      />
      <Checkbox
        label={`Antes from level ${firstAnte ?? FIRST_ANTE_LEVEL}`}
        checked={firstAnte !== null}
        onChange={(hasAntes) =>
          setLevels(withAntesFrom(levels, hasAntes ? FIRST_ANTE_LEVEL : null))
        }
      />
      <LevelList levels={levels} onOpen={setOpen} />
      {levels.length < TOURNAMENT_LIMITS.levels && (
        <Button
          kind="quiet"
          icon={Plus}
          label="Add a level"
          onPress={() => setLevels([...levels, levelAfter(levelAt(levels, levels.length))])}
        />
      )}
    </FormSheet>
  );
}
