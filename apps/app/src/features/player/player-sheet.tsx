import { type Entry, RECORDING, settlingNow } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { BoxSheet } from '@/features/diwali/box-sheet';
import { useCurrentGame } from '@/features/game/current-game';
import { recordsOutlays } from '@/features/outlays/menu-items';
import { RecordPaymentSheet } from '@/features/outlays/record-payment-sheet';
import { Button } from '@/ui/button';
import { AmountsSheet } from './amounts-sheet';
import { StatementSheet } from './statement-sheet';

type View = 'amounts' | 'statement' | 'settle' | Entry;

interface PlayerSheetProps {
  readonly seatId: string;
  readonly startAt?: 'statement' | 'boxOut';
  readonly onClose: () => void;
}

/** What tapping a player opens: a keypad for the host, and the lines of their figure for anyone. */
export function PlayerSheet({ seatId, startAt, onClose }: PlayerSheetProps): ReactElement {
  const current = useCurrentGame();
  const { game, isHost } = current;
  const isRecording = isHost && RECORDING.includes(game.status);
  const typesAmounts = isRecording && game.mode === 'ledger';
  const [view, setView] = useState<View>(startAt === 'statement' ? startAt : 'amounts');
  const onTheSpot = recordsOutlays(current) ? settlingNow(game, seatId) : null;
  const settleNow = onTheSpot && <Button label="Settle now" onPress={() => setView('settle')} />;
  const details = <Button label="Details" onPress={() => setView('statement')} />;
  const shared = { seatId, onClose };

  if (isRecording && view === 'settle') {
    return (
      <RecordPaymentSheet offered={onTheSpot ?? undefined} other={details} onClose={onClose} />
    );
  }
  if (isRecording && view !== 'statement' && game.type === 'diwali') {
    return (
      <BoxSheet {...shared} startAt={startAt === 'boxOut' ? startAt : 'boxIn'} other={details} />
    );
  }
  if (typesAmounts && view !== 'statement' && game.type === 'cash') {
    return (
      <AmountsSheet
        {...shared}
        correcting={typeof view === 'string' ? undefined : view}
        other={(game.status === 'live' && settleNow) || details}
      />
    );
  }
  return (
    <StatementSheet {...shared} onCorrect={typesAmounts ? setView : undefined} footer={settleNow} />
  );
}
