import type { Card } from '@homepoker/holdem/cards';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { storage } from '@/platform/storage';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { figure } from '@/ui/words';
import { CARD_SHAPE, Cards } from './playing-card';
import { ButtonDisc, SeatStatusText } from './seat-marks';
import type { ShownSeat } from './seats';
import { describeHolding } from './words';

const HIDING_KEY = 'hidesHoleCards';

/** For friends in one room, who can see each other's screens. */
export const hidingCards = createStore<boolean>(() => false);
storage.get<boolean>(HIDING_KEY).then(
  (hides) => hidingCards.setState(hides ?? false, true),
  () => undefined,
);

export async function setHidingCards(hides: boolean): Promise<void> {
  hidingCards.setState(hides, true);
  await storage.update(HIDING_KEY, () => hides);
}

interface OwnHandProps {
  readonly seat: ShownSeat;
  readonly held: readonly Card[] | null;
  readonly board: readonly Card[];
  readonly winning: readonly Card[];
  readonly cardWidth: number;
  readonly turnEndsAt: number | null;
  readonly onOpen?: () => void;
}

export function OwnHand({
  seat,
  held,
  board,
  winning,
  cardWidth,
  turnEndsAt,
  onOpen,
}: OwnHandProps): ReactElement {
  const styles = useStyles();
  const hides = useStore(hidingCards);
  const [isPeeking, setIsPeeking] = useState(false);
  const isFaceUp = !hides || isPeeking || seat.shownCards !== null;
  const isFolded = seat.hasFolded;
  const cards = held && (
    <Cards
      testID="my cards"
      cards={isFaceUp ? held : [null, null]}
      width={isFolded ? cardWidth * 0.7 : cardWidth}
      winning={winning}
    />
  );
  const plate = (
    <Column align="centred" style={[styles.plate, seat.isToAct && styles.toAct]}>
      <Row wrap gap="xs" style={styles.line}>
        {seat.hasButton && <ButtonDisc />}
        <Text figures variant="label">
          You · {figure(seat.chips)}
        </Text>
        <SeatStatusText seat={seat} turnEndsAt={turnEndsAt} variant="caption" />
      </Row>
      <Text variant="small" tone="muted" centred>
        {held && !isFolded
          ? isFaceUp
            ? describeHolding(held, board)
            : 'Hold your cards to see them'
          : seat.name}
      </Text>
    </Column>
  );
  return (
    <Column testID="my seat" gap="xs" align="centred">
      <View style={[styles.cards, { minHeight: cardWidth * CARD_SHAPE }]}>
        {cards && hides ? (
          <Touchable
            aria-label={isFaceUp ? undefined : 'Hold to see your cards'}
            onPressIn={() => setIsPeeking(true)}
            onPressOut={() => setIsPeeking(false)}
          >
            {cards}
          </Touchable>
        ) : (
          cards
        )}
      </View>
      {onOpen ? <Touchable onPress={onOpen}>{plate}</Touchable> : plate}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  cards: { justifyContent: 'flex-end' },
  line: { justifyContent: 'center' },
  plate: {
    minWidth: 140,
    paddingHorizontal: space.s,
    borderWidth: 2,
    borderColor: theme.page,
    borderRadius: radius.control,
    backgroundColor: theme.page,
  },
  toAct: { borderColor: theme.accent },
}));
