import { playOf, standingsOf } from '@homepoker/core';
import { suggestMoves } from '@homepoker/core/tournament';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { SheetList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { noteUncovered } from '@/ui/steady';
import { count } from '@/ui/words';
import { chairName } from './words';

const MOST_TABLES_NAMED = 3;

function reasonFor(closes: readonly number[], fitOneTable: boolean): string {
  if (fitOneTable) return 'Time for the final table';
  if (closes.length === 0) return 'The tables are uneven';
  if (closes.length > MOST_TABLES_NAMED) return `${closes.length} tables can close`;
  return `${closes.length > 1 ? 'Tables' : 'Table'} ${closes.join(', ')} can close`;
}

/** Says who should move, for as long as the tables are uneven or one can close. */
export function MovePrompt(): ReactElement | null {
  const { game, nameOf, act } = useCurrentGame();
  const [isOpen, setIsOpen] = useState(false);
  const { draw } = playOf(game);
  const { stillIn, isOver } = standingsOf(game);
  const advice = draw && !isOver && suggestMoves(draw, new Set(stillIn));
  if (!advice) return null;

  const { closes, moves } = advice;
  const only = moves.length === 1 ? moves[0] : undefined;
  const reason = reasonFor(closes, stillIn.length <= draw.chairsPerTable);
  const move = (): Promise<boolean> => {
    noteUncovered();
    setIsOpen(false);
    return act({ type: 'moveSeats', chairs: moves.map(({ to }) => to) });
  };
  return (
    <>
      <Notice
        tone="pending"
        icon={ArrowRightLeft}
        title={
          only ? `Move ${nameOf(only.to.seatId)} to ${chairName(only.to).toLowerCase()}` : reason
        }
        detail={only ? reason : `${count(moves.length, 'player')} to move`}
        action={
          <Button
            kind="quiet"
            label={only ? 'Moved' : 'See who'}
            onPress={only ? move : () => setIsOpen(true)}
          />
        }
      />
      {isOpen && (
        <Sheet
          title={reason}
          onClose={() => setIsOpen(false)}
          footer={<Button kind="gold" label="All moved" onPress={move} />}
        >
          <SheetList>
            {[...moves]
              .sort((a, b) => a.from.table - b.from.table || a.from.chair - b.from.chair)
              .map(({ from, to }) => (
                <ListRow
                  key={to.seatId}
                  title={nameOf(to.seatId)}
                  detail={`From table ${from.table} to ${chairName(to).toLowerCase()}`}
                />
              ))}
          </SheetList>
        </Sheet>
      )}
    </>
  );
}
