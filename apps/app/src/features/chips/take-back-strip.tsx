import { feltOf } from '@homepoker/core';
import { contenders, itemAt, type TableHand, turnOf } from '@homepoker/holdem';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { HandReview } from '@/features/dealt/hand-review';
import { describeMove } from '@/features/dealt/words';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius, size, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { TableFrame } from './table-frame';

function describeLastStep(
  { no, seatIds, betting, awards }: TableHand,
  nameOf: (seatId: string) => string,
): string {
  if (awards && contenders(betting).length > 1) return `Hand ${no} was awarded`;
  const last = betting.moves.at(-1);
  return last
    ? `${nameOf(itemAt(seatIds, last.player))} ${describeMove(last)}`
    : `Hand ${no} began`;
}

/** The last step of play, which the host can take back. It opens the last finished hand. */
export function TakeBackStrip({ nameOf }: Pick<TableFrame, 'nameOf'>): ReactElement {
  const styles = useStyles();
  const { game, isHost, act } = useCurrentGame();
  const [isOpen, setIsOpen] = useState(false);
  const { table } = feltOf(game);
  const { hand, previous } = table;
  const finished = hand?.awards ? hand : previous;
  return (
    <Row gap="none" testID="last step" style={styles.strip}>
      <Touchable onPress={() => setIsOpen(true)} style={styles.opener}>
        <Text aria-live="polite" variant="caption" numberOfLines={2}>
          {hand ? describeLastStep(hand, nameOf) : 'No hand yet'}
        </Text>
      </Touchable>
      {isHost && hand && (
        <Button
          kind="quiet"
          icon={Undo2}
          label="Take back"
          onPress={() => act({ type: 'takeBack', ...turnOf(table) })}
        />
      )}
      {isOpen && (
        <Sheet
          title="Last hand"
          subtitle={finished ? `Hand ${finished.no}` : 'No hand has finished yet'}
          onClose={() => setIsOpen(false)}
        >
          {finished && <HandReview hand={finished} cards={null} nameOf={nameOf} />}
        </Sheet>
      )}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: { borderWidth: 1, borderColor: theme.line, borderRadius: radius.control },
  opener: {
    flex: 1,
    minWidth: 0,
    minHeight: size.tap,
    justifyContent: 'center',
    paddingLeft: space.l,
    borderRadius: radius.control,
  },
}));
