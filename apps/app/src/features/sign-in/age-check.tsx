import { type ReactElement, useState } from 'react';
import { Checkbox } from '@/ui/choices';
import { ErrorText } from '@/ui/field';
import { Column } from '@/ui/layout';

export interface AgeCheck {
  readonly isAdult: boolean;
  readonly field: ReactElement;
  /** Goes on only once the box is ticked; until then it says why not. */
  readonly guard: (proceed: () => unknown) => () => void;
}

export function useAgeCheck(): AgeCheck {
  const [isAdult, setIsAdult] = useState(false);
  const [wasStopped, setWasStopped] = useState(false);
  return {
    isAdult,
    guard: (proceed) => () => (isAdult ? void proceed() : setWasStopped(true)),
    field: (
      <Column>
        <Checkbox label="I am 18 or over" checked={isAdult} onChange={setIsAdult} />
        <ErrorText>
          {wasStopped && !isAdult
            ? 'Home Poker is only for people aged 18 or over. Tick the box if you are.'
            : null}
        </ErrorText>
      </Column>
    ),
  };
}
