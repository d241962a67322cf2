import { type Card, cardName, rankOf, type Suit, suitOf } from '@homepoker/holdem/cards';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Appear } from './appear';
import { SUIT_COLOURS, TABLE_COLOURS } from './colours';

const PIPS: Record<Suit, string> = {
  h: 'M12 22C5 16 1 12.5 1 8a5.7 5.7 0 0 1 11-2 5.7 5.7 0 0 1 11 2c0 4.5-4 8-11 14Z',
  d: 'M12 0 21 12 12 24 3 12Z',
  s: 'M12 0c6 6 10.5 9 10.5 13.5a5 5 0 0 1-9.3 2.5L15.5 24h-7l2.3-8a5 5 0 0 1-9.3-2.5C1.5 9 6 6 12 0Z',
  c: 'M12 0a5.3 5.3 0 0 1 4 8.7 5.3 5.3 0 1 1-2.8 7.5L15.5 24h-7l2.3-7.8A5.3 5.3 0 1 1 8 8.7 5.3 5.3 0 0 1 12 0Z',
};

export const CARD_SHAPE = 1.38;

interface CardsProps {
  /** Null is a card that lies face down. */
  readonly cards: readonly (Card | null)[];
  readonly width: number;
  /** Anything lower than it is wide puts the rank beside the suit. */
  readonly height?: number;
  /** The cards of a winning hand, which are outlined. */
  readonly winning?: readonly Card[];
  /** Once a hand has won, the board's cards that are not part of it shrink. */
  readonly isBoard?: boolean;
  /** Empty places to draw after the cards. */
  readonly blanks?: number;
  readonly testID?: string;
}

function Face({ card, size }: { readonly card: Card; readonly size: number }): ReactElement {
  const color = SUIT_COLOURS[suitOf(card)];
  return (
    <>
      <Text
        variant="title"
        allowFontScaling={false}
        style={{ color, fontSize: size, lineHeight: size * 1.15, flexShrink: 0 }}
      >
        {rankOf(card).replace('T', '10')}
      </Text>
      <Svg width={size * 0.8} height={size * 0.8} viewBox="0 0 24 24">
        <Path d={PIPS[suitOf(card)]} fill={color} />
      </Svg>
    </>
  );
}

export function Cards(props: CardsProps): ReactElement {
  const {
    cards,
    width,
    height = width * CARD_SHAPE,
    winning = [],
    isBoard,
    blanks = 0,
    testID,
  } = props;
  const isFlat = height < width;
  const box = { width, height, borderRadius: Math.min(width, height) / 7 };
  const names = cards.map((card) => (card ? cardName(card) : 'a hidden card'));
  return (
    <Row
      accessible
      role="img"
      aria-label={names.join(', ') || 'No cards yet'}
      testID={testID}
      gap="none"
      style={{ gap: Math.max(2, width / 12) }}
    >
      {cards.map((card, place) => (
        <Appear key={card ?? place}>
          <View
            style={[
              box,
              card ? styles.face : styles.back,
              isFlat && styles.flat,
              card && winning.includes(card)
                ? styles.winning
                : isBoard && winning.length > 0 && styles.spare,
            ]}
          >
            {card && <Face card={card} size={isFlat ? width * 0.42 : width * 0.5} />}
          </View>
        </Appear>
      ))}
      {Array.from({ length: blanks }, (_, place) => (
        <View key={`blank ${place}`} style={[box, styles.blank]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: TABLE_COLOURS.hollow,
    backgroundColor: TABLE_COLOURS.cardFace,
  },
  flat: { flexDirection: 'row' },
  back: {
    borderWidth: 1,
    borderColor: TABLE_COLOURS.cardFace,
    backgroundColor: TABLE_COLOURS.cardBack,
  },
  blank: { backgroundColor: TABLE_COLOURS.hollow },
  winning: {
    outlineWidth: 2,
    outlineOffset: -1,
    outlineStyle: 'solid',
    outlineColor: TABLE_COLOURS.winning,
  },
  spare: { transform: [{ scale: 0.72 }] },
});
