import { distinctNames, nameKey, type Player } from '@homepoker/core';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Chip } from '@/ui/choices';
import { Row } from '@/ui/layout';

const MOST_SHOWN = 24;

interface PeoplePickerProps {
  readonly people: readonly Player[];
  /** Narrows a long list to the name being typed. */
  readonly search: string;
  readonly onPick: (player: Player) => unknown;
}

export function PeoplePicker({ people, search, onPick }: PeoplePickerProps): ReactElement | null {
  const labels = distinctNames(people);
  const shown = people
    .filter(({ name }) => nameKey(name).includes(nameKey(search)))
    .slice(0, MOST_SHOWN);
  if (shown.length === 0) return null;
  return (
    <Row wrap>
      {shown.map((player) => {
        const label = labels.get(player.id) ?? player.name;
        return (
          <Chip
            key={player.id}
            icon={Plus}
            label={label}
            spoken={`Add ${label}`}
            onPress={() => onPick(player)}
          />
        );
      })}
    </Row>
  );
}
