import { bankerOf, type Refusal, seatsPresent, sum, upFrontPayments, ZERO } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { PersonChoice } from '@/features/game/person-choice';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useSave } from '@/ui/use-save';
import { count, dotted } from '@/ui/words';
import { PeopleTicks } from './people-ticks';

export function UpFrontSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { game, nameOf, money, attempt } = useCurrentGame();
  const [bankerSeatId, setBanker] = useState(() => bankerOf(game));
  const [onCredit, setOnCredit] = useState<readonly string[]>([]);
  const { error, run } = useSave();
  const due = upFrontPayments(game, bankerSeatId);
  const dueFrom = new Map(due.map(({ fromSeatId, amount }) => [fromSeatId, amount]));
  const payments = due.filter(({ fromSeatId }) => !onCredit.includes(fromSeatId));
  // Whoever holds the money is the banker for leavers and for the plan as well.
  const nameBanker = (): Promise<Refusal | null> | null =>
    bankerSeatId === bankerOf(game)
      ? null
      : attempt({ type: 'setPlan', plan: game.plan, bankerSeatId });
  const record = async (): Promise<Refusal | null> =>
    (await nameBanker()) ?? attempt({ type: 'recordPayments', payments });
  const save = async (): Promise<unknown> => (await run(record)) && onClose();
  return (
    <Sheet
      title="Paid up front"
      subtitle="Untick anyone who plays on credit"
      onClose={onClose}
      footer={
        <>
          <ErrorText>{error}</ErrorText>
          <Button
            kind="gold"
            label={`Record ${count(payments.length, 'payment')}`}
            note={`${money(sum(payments.map(({ amount }) => amount)))} to ${nameOf(bankerSeatId)}`}
            disabled={payments.length === 0}
            onPress={save}
          />
        </>
      }
    >
      <PersonChoice
        label="Banker"
        seatIds={seatsPresent(game).map(({ id }) => id)}
        value={bankerSeatId}
        onChange={setBanker}
      />
      {due.length === 0 ? (
        <Text tone="muted">Everyone has paid {nameOf(bankerSeatId)} for what they bought.</Text>
      ) : (
        <PeopleTicks
          title="Who paid"
          seatIds={[...dueFrom.keys()]}
          leftOut={onCredit}
          onChange={setOnCredit}
          labelOf={(id) => dotted(nameOf(id), money(dueFrom.get(id) ?? ZERO))}
        />
      )}
    </Sheet>
  );
}
