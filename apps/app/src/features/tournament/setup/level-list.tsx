import type { Level } from '@homepoker/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from '@/ui/icon';
import { List, SheetList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { dotted } from '@/ui/words';
import { blindsAndAnte } from '../words';

interface LevelListProps {
  readonly levels: readonly Level[];
  /** The level being played. Given only on the game's own screen, and not in a sheet. */
  readonly present?: number;
  readonly onOpen?: (index: number) => void;
}

export function LevelList({ levels, present, onOpen }: LevelListProps): ReactElement {
  const Rows = present === undefined ? SheetList : List;
  return (
    <Rows>
      {levels.map((level, index) => {
        const then =
          index === levels.length - 1
            ? 'repeats'
            : level.breakMinutes > 0 && `then a ${level.breakMinutes} min break`;
        return (
          <ListRow
            key={index}
            testID={`level ${index + 1}`}
            leading={
              <Text figures variant="label" tone="muted" style={{ minWidth: 20, flexShrink: 0 }}>
                {index + 1}
              </Text>
            }
            title={blindsAndAnte(level)}
            detail={dotted(`${level.minutes} min`, then)}
            trailing={
              present === index + 1 ? (
                <Text variant="label" tone="accent">
                  Now
                </Text>
              ) : (
                onOpen && <Icon glyph={ChevronRight} tone="muted" />
              )
            }
            onPress={onOpen && (() => onOpen(index))}
          />
        );
      })}
    </Rows>
  );
}
