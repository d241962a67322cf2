import { booksOf, formatForTyping, playerBooks, quickAmounts, ZERO } from '@homepoker/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { locale } from '@/platform/locale';
import { AmountPad, useTypedAmount } from '@/ui/amount-pad';
import { Button } from '@/ui/button';
import { Chip, Segmented } from '@/ui/choices';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { dotted } from '@/ui/words';

const WAYS = [
  { value: 'boxIn', label: 'Put in' },
  { value: 'boxOut', label: 'Take out' },
] as const;

type Way = (typeof WAYS)[number]['value'];

interface BoxSheetProps {
  readonly seatId: string;
  readonly startAt: Way;
  /** A button beside Save. */
  readonly other: ReactNode;
  readonly onClose: () => void;
}

export function BoxSheet({ seatId, startAt, other, onClose }: BoxSheetProps): ReactElement {
  const { game, nameOf, money, attempt } = useCurrentGame();
  const [type, setType] = useState(startAt);
  const typed = useTypedAmount(game.currency);
  const { moneyIn = ZERO, moneyOut = ZERO } = playerBooks(game, seatId) ?? {};
  const held = booksOf(game).onTable;
  const isOut = type === 'boxOut';
  const quick = quickAmounts(game)
    .filter((amount) => !isOut || amount < held)
    .map((amount) => ({ amount, label: money(amount) }));
  if (isOut && held > 0) quick.push({ amount: held, label: 'The rest' });
  const save = async (): Promise<unknown> =>
    (await typed.submit((amount) => attempt({ type, seatId, amount }))) && onClose();
  return (
    <Sheet
      title={nameOf(seatId)}
      subtitle={dotted(`${money(moneyIn)} in`, `${money(moneyOut)} out`)}
      onClose={onClose}
      footer={
        <Row>
          {other}
          <Button grow kind="gold" label={isOut ? 'Save take-out' : 'Save put-in'} onPress={save} />
        </Row>
      }
    >
      <Segmented label="Kind of entry" options={WAYS} value={type} onChange={setType} />
      {quick.length > 0 && (
        <Row wrap gap="xs">
          {quick.map(({ amount, label }) => (
            <Chip
              key={label}
              label={label}
              onPress={() => typed.setText(formatForTyping(amount, locale))}
            />
          ))}
        </Row>
      )}
      <AmountPad
        label="Amount"
        typed={typed}
        hint={`The box holds ${money(held)}`}
        onEnter={save}
      />
    </Sheet>
  );
}
