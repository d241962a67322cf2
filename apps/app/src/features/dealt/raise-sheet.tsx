import { isRefusal } from '@homepoker/core';
import { type Hand, isIllegal, play, type RaiseRange } from '@homepoker/holdem';
import { type ReactElement, useState } from 'react';
import { parseChips } from '@/features/chip-count/parse-chips';
import { Button } from '@/ui/button';
import { NumberPad } from '@/ui/number-pad';
import { Sheet } from '@/ui/sheet';
import { figure } from '@/ui/words';
import { raiseLabel } from './words';

interface RaiseSheetProps {
  readonly hand: Hand;
  readonly player: number;
  readonly playerName?: string;
  readonly range: RaiseRange;
  readonly onRaise: (to: number) => unknown;
  readonly onClose: () => void;
}

/** A bet of any size, typed on the keypad. */
export function RaiseSheet(props: RaiseSheetProps): ReactElement {
  const { hand, player, playerName, range, onRaise, onClose } = props;
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const to = text === '' ? range.min : parseChips(text);
  const title = hand.price === 0 ? 'Bet' : 'Raise to';

  function save(): void {
    if (isRefusal(to)) return setError(to.message);
    const played = play(hand, player, { kind: 'raise', to });
    if (isIllegal(played)) return setError(played.message);
    onClose();
    onRaise(to);
  }
  return (
    <Sheet
      title={title}
      subtitle={playerName}
      onClose={onClose}
      footer={
        <Button
          kind="gold"
          label={isRefusal(to) ? title : raiseLabel(hand, range, to)}
          onPress={save}
        />
      }
    >
      <NumberPad
        {...{ text, error }}
        label={title}
        placeholder={String(range.min)}
        reading=""
        extraKey="00"
        hint={`From ${figure(range.min)} to ${figure(range.max)}`}
        onChange={(next) => {
          setText(next);
          setError(null);
        }}
        onEnter={save}
      />
    </Sheet>
  );
}
