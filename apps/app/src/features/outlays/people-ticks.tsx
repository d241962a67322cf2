import type { ReactElement } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/choices';
import { Column, Section } from '@/ui/layout';

interface PeopleTicksProps {
  readonly title: string;
  readonly seatIds: readonly string[];
  /** Everyone else is ticked. */
  readonly leftOut: readonly string[];
  readonly onChange: (leftOut: readonly string[]) => void;
  readonly labelOf?: (seatId: string) => string;
}

export function PeopleTicks(props: PeopleTicksProps): ReactElement {
  const { nameOf } = useCurrentGame();
  const { title, seatIds, leftOut, onChange, labelOf = nameOf } = props;
  const isAll = !seatIds.some((id) => leftOut.includes(id));
  return (
    <Section
      title={title}
      action={
        <Button
          kind="quiet"
          label={isAll ? 'Clear' : 'Everyone'}
          onPress={() => onChange(isAll ? seatIds : [])}
        />
      }
    >
      <Column>
        {seatIds.map((id) => (
          <Checkbox
            key={id}
            label={labelOf(id)}
            checked={!leftOut.includes(id)}
            onChange={(isTicked) =>
              onChange(isTicked ? leftOut.filter((other) => other !== id) : [...leftOut, id])
            }
          />
        ))}
      </Column>
    </Section>
  );
}
