import { type Action, feltOf, playerBooks, stackValue, ZERO } from '@homepoker/core';
import { chipsBehind, tableSeat } from '@homepoker/holdem';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { PlayerSheet } from '@/features/player/player-sheet';
import { AmountPad, useTypedAmount } from '@/ui/amount-pad';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { useSave } from '@/ui/use-save';
import { count, dotted } from '@/ui/words';

interface StackSheetProps {
  readonly seatId: string;
  /** A button beside Save. */
  readonly other: ReactNode;
  readonly onClose: () => void;
}

/** What the host can do for one player of a cash game whose chips the app keeps. */
function StackSheet({ seatId, other, onClose }: StackSheetProps): ReactElement {
  const { game, nameOf, money, check, attempt } = useCurrentGame();
  const { table } = feltOf(game);
  const seat = tableSeat(table, seatId);
  const bought = useTypedAmount(game.currency, game.buyIn);
  const { error, run } = useSave();

  const save = async (action: Action): Promise<unknown> =>
    (await run(() => attempt(action))) && onClose();
  const buyIn = async (): Promise<unknown> =>
    (await bought.submit((amount) => attempt({ type: 'buyIn', seatId, amount }))) && onClose();
  const cashOut = { type: 'cashOutStack', seatId } as const;
  const cannotCashOut = check(cashOut);
  return (
    <Sheet
      title={nameOf(seatId)}
      subtitle={dotted(
        seat ? count(chipsBehind(table, seatId), 'chip') : 'Cashed out',
        `${money(playerBooks(game, seatId)?.moneyIn ?? ZERO)} in`,
      )}
      onClose={onClose}
      footer={
        <Row>
          {other}
          <Button grow kind="gold" label="Save buy-in" onPress={buyIn} />
        </Row>
      }
    >
      {seat && (
        <Row>
          <Button
            grow
            label="Cash out"
            note={cannotCashOut ? 'After this hand' : money(stackValue(game, seatId))}
            disabled={cannotCashOut !== null}
            onPress={() => save(cashOut)}
          />
          {game.mode === 'chips' && (
            <Button
              grow
              label={seat.sittingOut ? 'Deal in' : 'Sit out'}
              note="From the next hand"
              onPress={() => save({ type: 'sitOut', seatId, sittingOut: !seat.sittingOut })}
            />
          )}
        </Row>
      )}
      <ErrorText>{error}</ErrorText>
      <AmountPad
        label="Buy-in"
        hint="The chips play from the next hand"
        typed={bought}
        onEnter={buyIn}
      />
    </Sheet>
  );
}

/** What tapping a player opens: their stack for a cash game's host, and otherwise their figures. */
export function SeatSheet(props: Omit<StackSheetProps, 'other'>): ReactElement {
  const { game, isHost } = useCurrentGame();
  const [showsDetails, setShowsDetails] = useState(false);
  if (!isHost || game.tournament || showsDetails)
    return <PlayerSheet {...props} startAt="statement" />;
  return (
    <StackSheet
      {...props}
      other={<Button label="Details" onPress={() => setShowsDetails(true)} />}
    />
  );
}
