import { type Payment, refuse, seatsPresent } from '@homepoker/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { PersonChoice } from '@/features/game/person-choice';
import { AmountField } from '@/ui/amount-field';
import { useTypedAmount } from '@/ui/amount-pad';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';

interface RecordPaymentSheetProps {
  /** What to start from. */
  readonly offered?: Partial<Payment>;
  /** A button beside Save. */
  readonly other?: ReactNode;
  readonly onClose: () => void;
}

export function RecordPaymentSheet({
  offered,
  other,
  onClose,
}: RecordPaymentSheetProps): ReactElement {
  const { game, nameOf, attempt } = useCurrentGame();
  const seatIds = seatsPresent(game).map(({ id }) => id);
  const [fromSeatId, setFrom] = useState(offered?.fromSeatId ?? null);
  const [toSeatId, setTo] = useState(offered?.toSeatId ?? null);
  const typed = useTypedAmount(game.currency, offered?.amount);
  const save = async (): Promise<unknown> =>
    (await typed.submit((amount) =>
      fromSeatId === null || toSeatId === null
        ? refuse('invalid', 'Choose who paid, and who got the money.')
        : attempt({ type: 'recordPayments', payments: [{ fromSeatId, toSeatId, amount }] }),
    )) && onClose();
  return (
    <Sheet
      title="Record a payment"
      subtitle="It changes what is owed, not the results"
      onClose={onClose}
      footer={
        <Row>
          {other}
          <Button grow kind="gold" label="Save payment" onPress={save} />
        </Row>
      }
    >
      <AmountField
        label="Amount"
        typed={typed}
        reading={(figure) =>
          fromSeatId && toSeatId
            ? `${nameOf(fromSeatId)} handed ${nameOf(toSeatId)} ${figure}.`
            : figure
        }
        onEnter={save}
      />
      <PersonChoice label="Who paid" seatIds={seatIds} value={fromSeatId} onChange={setFrom} />
      <PersonChoice label="Who got it" seatIds={seatIds} value={toSeatId} onChange={setTo} />
    </Sheet>
  );
}
