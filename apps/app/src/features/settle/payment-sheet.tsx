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
import { locale } from '@/platform/locale';
import { Button } from '@/ui/button';
import { ChipChoice, type Option } from '@/ui/choices';
import { Field, Labelled } from '@/ui/field';
import { Sheet } from '@/ui/sheet';

interface PaymentSheetProps {
  readonly payment: ProposedPayment;
  readonly onClose: () => void;
}

export function PaymentSheet({ payment, onClose }: PaymentSheetProps): ReactElement {
  const { game, nameOf, money, act, attempt, check } = useCurrentGame();
  const { manualId } = payment;
  const [pair, setPair] = useState({ fromSeatId: payment.fromSeatId, toSeatId: payment.toSeatId });
  const [typed, setTyped] = useState(formatForTyping(payment.amount, locale));
  const [failure, setFailure] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  const amount = parseAmount(typed, game.currency, locale);
  const action = isRefusal(amount)
    ? amount
    : ({ type: 'setPayment', ...pair, amount, replacesId: manualId } as const);
  const refusal = isRefusal(action) ? action : check(action);
  const people = (sign: 1 | -1): Option<string>[] =>
    [...balancesOf(game)]
      .filter(([, balance]) => Math.sign(balance) === sign)
      .map(([value]) => ({ value, label: nameOf(value) }));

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
      title="Change this payment"
      subtitle="The others are worked out around it"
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
      <Labelled label="Who pays">
        <ChipChoice
          label="Who pays"
          options={people(-1)}
          value={pair.fromSeatId}
          onChange={(fromSeatId) => choose({ fromSeatId })}
        />
      </Labelled>
      <Labelled label="Who is paid">
        <ChipChoice
          label="Who is paid"
          options={people(1)}
          value={pair.toSeatId}
          onChange={(toSeatId) => choose({ toSeatId })}
        />
      </Labelled>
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
