import { potsOf, potTotal, runningHand, type Table, total } from '@homepoker/holdem';
import { BOARD_SIZES, type Card } from '@homepoker/holdem/cards';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/ui/layout';
import { Text, type TextProps } from '@/ui/text';
import { hasLargeText, radius, space } from '@/ui/theme';
import { figure } from '@/ui/words';
import { TABLE_COLOURS } from './colours';
import { ListedTable } from './listed-table';
import { OvalTable } from './oval-table';
import { Cards } from './playing-card';
import type { SeatChoice } from './seat-marks';
import { type ShownSeat, shownSeats, type ShownTable } from './seats';
import { potResults } from './words';

export function ClothText({ style, ...text }: TextProps): ReactElement {
  return <Text centred {...text} style={[styles.onCloth, style]} />;
}

/** The pots that all-ins have cut so far, leaving out this street's bets. */
function cutPots({ hand }: Table): number[] {
  if (!hand) return [];
  const players = hand.betting.players.map((each) => ({ ...each, staked: each.staked - each.bet }));
  return potsOf({ ...hand.betting, players })
    .map(({ chips }) => chips)
    .filter(Boolean);
}

function Pots({ table }: { readonly table: Table }): ReactElement | null {
  const hand = runningHand(table);
  if (!hand) return null;
  const [main = 0, ...sides] = cutPots(table);
  return (
    <Column align="centred" style={styles.pots}>
      <View style={styles.pill}>
        <ClothText figures testID="table pot" variant="strong">
          Pot {figure(potTotal(hand.betting))}
        </ClothText>
      </View>
      {sides.length > 0 && (
        <ClothText figures variant="small">
          Main {figure(main)} · side {figure(total(sides))}
        </ClothText>
      )}
    </Column>
  );
}

interface PokerTableProps {
  readonly shown: ShownTable;
  /** Stands where the board would, when the cards are real. */
  readonly prompt?: ReactNode;
  readonly own?: (seat: ShownSeat, cardWidth: number, winning: readonly Card[]) => ReactNode;
  readonly choice?: SeatChoice;
}

export function PokerTable({ shown, prompt, own, choice }: PokerTableProps): ReactElement {
  const { table, cards, mySeatId, nameOf, turnEndsAt } = shown;
  const seats = shownSeats(shown);
  const mine = seats.find(({ id }) => id === mySeatId);
  const winning = (table.hand && potResults(table.hand, cards, nameOf)[0]?.cards) ?? [];
  const board = cards?.board ?? [];
  const Layout = hasLargeText() ? ListedTable : OvalTable;
  return (
    <Layout
      {...{ seats, turnEndsAt, winning, choice }}
      hasCards={!prompt}
      own={own && mine && ((cardWidth) => own(mine, cardWidth, winning))}
      centre={(cardWidth) => (
        <Column gap="xs" align="centred">
          <Pots table={table} />
          {prompt ?? (
            <Cards
              isBoard
              testID="board"
              cards={board}
              blanks={BOARD_SIZES.river - board.length}
              width={cardWidth}
              winning={winning}
            />
          )}
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  onCloth: { color: TABLE_COLOURS.onCloth },
  pots: { marginBottom: 2 },
  pill: {
    paddingHorizontal: space.m,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: TABLE_COLOURS.hollow,
  },
});
