import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '@/ui/layout';
import { type Tone, useTheme } from '@/ui/theme';
import { TV, TvText, useTvScale } from './tv-parts';

export interface TvPerson {
  readonly id: string;
  readonly name: string;
  readonly figure: string;
  readonly tone: Tone;
}

const ROWS = 7;
const MOST_COLUMNS = 3;

/** Names with a figure each, in columns. Those who do not fit are counted. */
export function TvPeople({ people }: { readonly people: readonly TvPerson[] }): ReactElement {
  const scaled = useTvScale();
  const { card } = useTheme();
  const room = ROWS * MOST_COLUMNS;
  const rest = {
    id: 'rest',
    name: `and ${people.length - room + 1} more`,
    figure: '',
    tone: 'muted',
  } as const;
  const shown = people.length > room ? [...people.slice(0, room - 1), rest] : people;
  const columnCount = Math.ceil(shown.length / ROWS);
  const height = Math.ceil(shown.length / columnCount);
  const columns = Array.from({ length: columnCount }, (_, at) =>
    shown.slice(at * height, (at + 1) * height),
  );
  const size = columnCount === MOST_COLUMNS ? 44 : 54;
  const cell = {
    gap: scaled(24),
    height: scaled(76),
    paddingHorizontal: scaled(28),
    borderRadius: scaled(20),
    backgroundColor: card,
  };
  return (
    <Row style={{ alignItems: 'flex-start', justifyContent: 'center', gap: scaled(20) }}>
      {columns.map((column, index) => (
        <View
          key={index}
          style={{ flex: 1, minWidth: 0, maxWidth: scaled(TV.width / 2), gap: scaled(12) }}
        >
          {column.map(({ id, name, figure, tone }) => (
            <Row key={id} spread testID={`tv ${name}`} style={cell}>
              <TvText size={size} variant="body">
                {name}
              </TvText>
              <TvText size={size} tone={tone} style={{ flexShrink: 0 }}>
                {figure}
              </TvText>
            </Row>
          ))}
        </View>
      ))}
    </Row>
  );
}
