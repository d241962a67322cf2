import { GAME_MODES, type GameMode } from '@homepoker/core';
import type { ReactElement } from 'react';
import { MODE_NAMES } from '@/features/game/wording';
import { Segmented } from '@/ui/choices';
import { Labelled } from '@/ui/field';
import { Text } from '@/ui/text';

const OPTIONS = GAME_MODES.map((value) => ({ value, label: MODE_NAMES[value] }));

const HINTS: Record<GameMode, string> = {
  ledger: 'Real cards and real chips. The app keeps the score.',
  chips: 'Real cards, and the app is the chips. Hold’em for up to 9.',
  dealt: 'The app deals Hold’em to up to 9. Everyone needs an account and a connection.',
};

interface ModeFieldProps {
  readonly value: GameMode;
  readonly onChange: (mode: GameMode) => void;
}

export function ModeField(props: ModeFieldProps): ReactElement {
  return (
    <Labelled label="Play mode">
      <Segmented label="Play mode" options={OPTIONS} {...props} />
      <Text variant="caption" tone="muted">
        {HINTS[props.value]}
      </Text>
    </Labelled>
  );
}
