import {
  balancesOf,
  formatForTyping,
  isRefusal,
  mostPayable,
  parseAmount,
  type ProposedPayment,
  smaller,
} from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { PersonChoice } from '@/features/game/person-choice';
import { locale } from '@/platform/locale';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';

interface PaymentSheetProps {
  readonly payment: ProposedPayment;
  readonly onClose: () => void;
}

export function PaymentSheet({ payment, onClose }: PaymentSheetProps): ReactElement {
  const { game, nameOf, money, act, attempt, check } = useCurrentGame();
  const { manualId } = payment;
  const skipsBanker = game.plan === 'banker' && manualId === null;
  const people = (sign: 1 | -1): string[] =>
    [...balancesOf(game)].flatMap(([id, balance]) => (Math.sign(balance) === sign ? id : []));
  // A banker pays or is paid whatever their own balance; a payment set by hand cannot do that.
  const among = (seatIds: string[], id: string): string =>
    seatIds.includes(id) ? id : (seatIds[0] ?? id);
  const [pair, setPair] = useState({
    fromSeatId: among(people(-1), payment.fromSeatId),
    toSeatId: among(people(1), payment.toSeatId),
  });
  const [typed, setTyped] = useState(() =>
    formatForTyping(
      payment.tooLarge
        ? payment.amount
        : smaller(payment.amount, mostPayable(game, pair, manualId)),
      locale,
    ),
  );
  const [failure, setFailure] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  const amount = parseAmount(typed, game.currency, locale);
  const action = isRefusal(amount)
    ? amount
    : ({ type: 'setPayment', ...pair, amount, replacesId: manualId } as const);
  const refusal = isRefusal(action) ? action : check(action);
  function choose(change: Partial<typeof pair>): void {
    const next = { ...pair, ...change };
    setPair(next);
    setTyped(
      formatForTyping(
        smaller(
          isRefusal(amount) || amount === 0 ? payment.amount : amount,
          mostPayable(game, next, manualId),
        ),
        locale,
      ),
    );
  }

  async function save(): Promise<void> {
    if (isRefusal(action) || isSaving) return;
    setIsSaving(true);
    const refused = await attempt(action);
    if (!refused) return onClose();
    setFailure(refused.message);
    setIsSaving(false);
  }

  return (
    <Sheet
      title={skipsBanker ? 'Skip the banker' : 'Change this payment'}
      subtitle={
        skipsBanker
          ? 'These two settle directly, and the rest through the banker'
          : 'The others are worked out around it'
      }
      onClose={onClose}
      footer={
        <>
          <Button kind="gold" label="Save payment" disabled={refusal !== null} onPress={save} />
          {manualId !== null && (
            <Button
              kind="quiet"
              label="Go back to the proposal"
              onPress={() => act({ type: 'clearPayment', transferId: manualId }).then(onClose)}
            />
          )}
        </>
      }
    >
      <PersonChoice
        label="Who pays"
        seatIds={people(-1)}
        value={pair.fromSeatId}
        onChange={(fromSeatId) => choose({ fromSeatId })}
      />
      <PersonChoice
        label="Who is paid"
        seatIds={people(1)}
        value={pair.toSeatId}
        onChange={(toSeatId) => choose({ toSeatId })}
      />
      <Field
        label="Amount"
        inputMode="decimal"
        autoComplete="off"
        value={typed}
        hint={
          isRefusal(amount)
            ? undefined
            : `${nameOf(pair.fromSeatId)} pays ${nameOf(pair.toSeatId)} ${money(amount)}.`
        }
        error={isSaving ? null : (refusal?.message ?? failure)}
        onChangeText={setTyped}
        onSubmitEditing={() => void save()}
      />
    </Sheet>
  );
}
