import { balanceLeft, balancesOf, booksOf } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { List } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { PlayerSheet } from './player-sheet';
import { describeBalance } from './statement';

/** The viewer's own figure, which opens the lines that make it. */
export function MyBalance(): ReactElement | null {
  const current = useCurrentGame();
  const { game, mySeat } = current;
  const [isOpen, setIsOpen] = useState(false);
  if (!mySeat || !balancesOf(game).has(mySeat.id) || booksOf(game).onTable !== 0) return null;
  return (
    <>
      <List>
        <ListRow
          testID="my balance"
          title={describeBalance(mySeat.id, balanceLeft(game, mySeat.id), current)}
          trailing={
            <Text variant="label" tone="accent">
              Why?
            </Text>
          }
          onPress={() => setIsOpen(true)}
        />
      </List>
      {isOpen && (
        <PlayerSheet seatId={mySeat.id} startAt="statement" onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
