import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, List, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { count } from '@/ui/words';
import { TABLE_COLOURS } from './colours';
import type { TableProps } from './oval-table';
import { Cards } from './playing-card';
import { ButtonDisc, SeatStatusText } from './seat-marks';

const CARD_WIDTH = 48;

/** The table for large text, which would not fit round an oval. */
export function ListedTable({ seats, centre, own, ...extras }: TableProps): ReactElement {
  const { choice, winning } = extras;
  return (
    <>
      <View style={styles.cloth}>{centre(CARD_WIDTH)}</View>
      {own && <Column align="centred">{own(CARD_WIDTH)}</Column>}
      <List>
        {seats.slice(own ? 1 : 0).map((seat) => (
          <ListRow
            key={seat.id}
            testID={`seat ${seat.name}`}
            role={choice?.chosen ? 'checkbox' : undefined}
            aria-checked={choice?.chosen?.includes(seat.id)}
            title={seat.name}
            leading={seat.hasButton && <ButtonDisc />}
            detail={
              <Row wrap gap="none" style={styles.detail}>
                <Text figures variant="caption" tone="muted">
                  {count(seat.chips, 'chip')}
                </Text>
                <SeatStatusText {...extras} seat={seat} variant="label" />
              </Row>
            }
            trailing={
              seat.shownCards && <Cards cards={seat.shownCards} width={36} winning={winning} />
            }
            onPress={choice?.offers(seat.id) ? () => choice.onPress(seat.id) : undefined}
          />
        ))}
      </List>
    </>
  );
}

const styles = StyleSheet.create({
  detail: { columnGap: space.s },
  cloth: {
    alignItems: 'center',
    padding: space.m,
    borderRadius: radius.card,
    backgroundColor: TABLE_COLOURS.clothEdge,
  },
});
