import { chipsTaken, itemAt, STREETS, type TableHand } from '@homepoker/holdem';
import { BOARD_SIZES, type SeenCards } from '@homepoker/holdem/cards';
import type { ReactElement } from 'react';
import { useApiQuery } from '@/data/queries';
import { QueryState } from '@/features/shell/query-state';
import { Column, Row, Section, SheetList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { signedFigure } from '@/ui/words';
import { Cards } from './playing-card';
import { Results } from './table-message';
import { describeHolding, describeMove, potResults, STREET_NAMES } from './words';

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
      <Results results={results} />
      {board.length > 0 && (
        <Column align="centred">
          <Cards cards={board} width={44} winning={results[0]?.cards} />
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
                  <Text figures variant="strong" tone={net > 0 ? 'up' : net < 0 ? 'down' : 'muted'}>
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

interface LastHandProps extends Pick<ReviewProps, 'nameOf'> {
  readonly dealerId: string;
  readonly onClose: () => void;
}

export function LastHandSheet({ dealerId, nameOf, onClose }: LastHandProps): ReactElement {
  const query = useApiQuery('GET /api/dealt/:dealerId/last-hand', { params: { dealerId } });
  return (
    <Sheet
      title="Last hand"
      subtitle={query.data && `Hand ${query.data.hand.no}`}
      onClose={onClose}
    >
      {query.data ? <HandReview {...query.data} nameOf={nameOf} /> : <QueryState query={query} />}
    </Sheet>
  );
}
