import { findSeat, leftToPay, plus, type Transfer } from '@homepoker/core';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useCurrentGame, useGamePart } from '@/features/game/current-game';
import { PaymentRow, paymentWords } from '@/features/settle/payment-row';
import { PendingMark } from '@/features/shell/sync-status';
import { AmountField } from '@/ui/amount-field';
import { useTypedAmount } from '@/ui/amount-pad';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { noteUncovered, Steady } from '@/ui/steady';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { PaymentHandle, usePaymentHandle } from './payment-handle';

interface TransferProps {
  readonly transfer: Transfer;
}

function TransferSheet({
  transfer,
  onClose,
}: TransferProps & { readonly onClose: () => void }): ReactElement {
  const current = useCurrentGame();
  const { game, mySeat, nameOf, money, act, attempt } = current;
  const { id: transferId, fromSeatId, toSeatId, paidSoFar } = transfer;
  const left = leftToPay(transfer);
  const typed = useTypedAmount(game.currency, left);
  const handle = usePaymentHandle(findSeat(game, toSeatId)?.userId);

  async function save(): Promise<void> {
    const isSaved = await typed.submit((part) =>
      attempt({ type: 'markPartPaid', transferId, paidSoFar: plus(paidSoFar, part) }),
    );
    if (!isSaved) return;
    onClose();
    showToast({
      tone: 'up',
      title: 'Payment noted',
      undo: () => act({ type: 'markPaid', transferId, paid: false, backTo: paidSoFar }),
    });
  }

  const startOver = (): Promise<void> =>
    act({ type: 'markPaid', transferId, paid: false }).then(onClose);
  return (
    <Sheet
      title={[...paymentWords(transfer, current), money(transfer.amount)].join(' ')}
      subtitle={
        paidSoFar > 0 ? `${money(paidSoFar)} paid, ${money(left)} to go` : 'All of it, or a part'
      }
      onClose={onClose}
      footer={
        <>
          <Button kind="gold" label="Mark paid" onPress={save} />
          {paidSoFar > 0 && (
            <Button kind="quiet" label="Mark all of it unpaid" onPress={startOver} />
          )}
        </>
      }
    >
      {handle && fromSeatId === mySeat?.id && (
        <PaymentHandle name={nameOf(toSeatId)} handle={handle} amount={left} />
      )}
      <AmountField
        label="Amount paid now"
        typed={typed}
        reading={(figure) => `Marks ${figure} of ${money(left)} paid.`}
        onEnter={save}
      />
    </Sheet>
  );
}

function OneTransfer({ transfer }: TransferProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isPaid = transfer.paidAt !== null;
  const flip = { type: 'markPaid', transferId: transfer.id, paid: !isPaid } as const;
  const label = isPaid ? 'Mark unpaid' : 'Mark paid';
  const { act, mayMark, sentence, openState, payeeId, isMine, isPending } = useGamePart(
    (current) => {
      const { game, mySeat, waiting, money } = current;
      return {
        act: current.act,
        mayMark: !current.check(flip),
        sentence: [...paymentWords(transfer, current), money(transfer.amount)].join(' '),
        openState:
          transfer.paidSoFar > 0
            ? `${money(transfer.paidSoFar)} paid, ${money(leftToPay(transfer))} to go`
            : 'Open',
        payeeId: findSeat(game, transfer.toSeatId)?.userId,
        isMine: transfer.fromSeatId === mySeat?.id,
        isPending: waiting.actions.some(
          (action) => 'transferId' in action && action.transferId === transfer.id,
        ),
      };
    },
  );
  const handle = usePaymentHandle(payeeId);
  return (
    <>
      <PaymentRow
        withAmount
        payment={transfer}
        detail={
          <Row wrap gap="xs">
            {isPaid && <Icon glyph={Check} tone="up" size={16} />}
            <Text variant="caption" tone={isPaid ? 'up' : 'muted'}>
              {isPaid ? 'Paid' : openState}
              {!isPaid && mayMark && '\u00A0·'}
            </Text>
            {!isPaid && mayMark && (
              <Text variant="caption" tone="accent">
                {handle && isMine ? 'Copy handle' : 'Part paid?'}
              </Text>
            )}
            {isPending && <PendingMark />}
          </Row>
        }
        onPress={mayMark && !isPaid ? () => setIsOpen(true) : undefined}
        actions={
          mayMark && (
            <Steady>
              <Button
                compact
                kind={isPaid ? 'quiet' : 'plain'}
                label={label}
                spoken={`${label}: ${sentence}`}
                onPress={() => {
                  noteUncovered();
                  return act(flip);
                }}
              />
            </Steady>
          )
        }
      />
      {isOpen && <TransferSheet transfer={transfer} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Marking one payment redraws one row, though the server's reply copies them all. */
export const TransferRow = memo(OneTransfer, (a, b) => shallow(a.transfer, b.transfer));
