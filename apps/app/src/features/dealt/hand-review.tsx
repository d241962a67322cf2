import { chipsTaken, itemAt, STREETS, type TableHand } from '@homepoker/holdem';
import { BOARD_SIZES, type SeenCards } from '@homepoker/holdem/cards';
import type { ReactElement } from 'react';
import { textScale } from '@/platform/type-scale';
import { Column, Row, Section, SheetList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { signedFigure } from '@/ui/words';
import { Cards } from './playing-card';
import { PotMessages } from './table-message';
import { describeHolding, describeMove, potResults, STREET_NAMES } from './words';

// Wide enough that the cards beside it line up from row to row.
const NET = { minWidth: 76 * textScale(), textAlign: 'right' } as const;

interface ReviewProps {
  readonly hand: TableHand;
  readonly cards: SeenCards | null;
  readonly nameOf: (seatId: string) => string;
}

/** A finished hand: who won, what each player held and made, and every move. */
export function HandReview({ hand, cards, nameOf }: ReviewProps): ReactElement {
  const { seatIds, betting } = hand;
  const results = potResults(hand, cards, nameOf);
  const board = cards?.board ?? [];
  return (
    <>
      <PotMessages results={results} />
      {board.length > 0 && (
        <Column align="centred">
          <Cards isBoard cards={board} width={44} winning={results[0]?.cards} />
        </Column>
      )}
      <SheetList>
        {seatIds.map((seatId, player) => {
          const held = cards?.holes[player];
          const net = 0 - chipsTaken(hand, seatId);
          const unfolded = held ? describeHolding(held, board) : cards && 'Did not show';
          return (
            <ListRow
              key={seatId}
              title={nameOf(seatId)}
              detail={betting.players[player]?.folded ? 'Folded' : unfolded}
              trailing={
                <Row gap="m">
                  {held && <Cards cards={held} width={28} />}
                  <Text
                    figures
                    variant="strong"
                    style={NET}
                    tone={net > 0 ? 'up' : net < 0 ? 'down' : 'muted'}
                  >
                    {signedFigure(net)}
                  </Text>
                </Row>
              }
            />
          );
        })}
      </SheetList>
      {STREETS.map((street) => {
        const moves = betting.moves.filter((move) => move.street === street);
        const dealt = board.slice(0, BOARD_SIZES[street]);
        return (
          moves.length > 0 && (
            <Section key={street} title={STREET_NAMES[street]}>
              {dealt.length > 0 && <Cards cards={dealt} width={36} height={24} />}
              <Text variant="caption">
                {moves
                  .map((move) => `${nameOf(itemAt(seatIds, move.player))} ${describeMove(move)}`)
                  .join('\n')}
              </Text>
            </Section>
          )
        );
      })}
    </>
  );
}
