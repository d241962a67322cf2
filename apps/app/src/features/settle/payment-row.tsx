import { findSeat, type Payment } from '@homepoker/core';
import type { ReactElement } from 'react';
import { type CurrentGame, useGamePart } from '@/features/game/current-game';
import { Avatar } from '@/ui/avatar';
import { ListRow, type ListRowProps } from '@/ui/list-row';
import { Text } from '@/ui/text';

export function involves({ fromSeatId, toSeatId }: Payment, seatId: string | undefined): boolean {
  return fromSeatId === seatId || toSeatId === seatId;
}

export function viewersFirst<Item extends Payment>(
  payments: readonly Item[],
  seatId: string | undefined,
): Item[] {
  return [...payments].sort((a, b) => Number(involves(b, seatId)) - Number(involves(a, seatId)));
}

/** "Ben", "pays", "you". */
export function paymentWords(
  { fromSeatId, toSeatId }: Payment,
  { mySeat, nameOf }: CurrentGame,
): [string, string, string] {
  const payee = toSeatId === mySeat?.id ? 'you' : nameOf(toSeatId);
  return fromSeatId === mySeat?.id ? ['You', 'pay', payee] : [nameOf(fromSeatId), 'pays', payee];
}

interface PaymentRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  readonly payment: Payment;
  /** Ends the sentence with the amount, for a row that has no room for it at the side. */
  readonly withAmount?: boolean;
}

export function PaymentRow({ payment, withAmount, ...row }: PaymentRowProps): ReactElement {
  const [payer, verb, payee] = useGamePart((current) => paymentWords(payment, current));
  const { name, avatarUrl, figure } = useGamePart(({ game, money }) => ({
    ...findSeat(game, payment.fromSeatId),
    figure: money(payment.amount),
  }));
  return (
    <ListRow
      {...row}
      testID="payment"
      leading={<Avatar name={name ?? payer} url={avatarUrl} />}
      title={
        <Text variant="strong">
          {payer} <Text tone="muted">{verb}</Text> {payee}
          {withAmount && ` ${figure}`}
        </Text>
      }
    />
  );
}
