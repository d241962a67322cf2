import { booksOf, POINTS, type ProposedPayment, proposePayments } from '@homepoker/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { ErrorText } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Card, List, Row, Section } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Text } from '@/ui/text';
import { count } from '@/ui/words';
import { PaymentRow, viewersFirst } from './payment-row';
import { PaymentSheet } from './payment-sheet';

export function NoPayments(): ReactElement {
  const { game } = useCurrentGame();
  const whenBalanced =
    game.currency === POINTS ? 'This game is for points, so nobody pays.' : 'Nobody owes anything.';
  return (
    <Section title="Payments">
      <Card>
        <Text tone="muted">
          {booksOf(game).onTable === 0
            ? whenBalanced
            : 'Who pays whom appears once the books balance.'}
        </Text>
      </Card>
    </Section>
  );
}

function noteFor({ tooLarge, manualId }: ProposedPayment): ReactElement | string | undefined {
  if (tooLarge) return <ErrorText>Now too large. Change or remove it.</ErrorText>;
  return manualId === null ? undefined : 'Set by the host';
}

export function Proposal(): ReactElement {
  const { game, isHost, mySeat } = useCurrentGame();
  const [editing, setEditing] = useState<ProposedPayment | null>(null);
  const payments = viewersFirst(proposePayments(game), mySeat?.id);
  if (payments.length === 0) return <NoPayments />;
  return (
    <Section title={count(payments.length, 'payment')}>
      <List>
        {payments.map((payment) => (
          <PaymentRow
            key={payment.manualId ?? payment.fromSeatId + payment.toSeatId}
            payment={payment}
            detail={noteFor(payment)}
            trailing={
              <Row>
                <Money variant="heading" amount={payment.amount} currency={game.currency} />
                {isHost && <Icon glyph={Pencil} tone="muted" size={18} />}
              </Row>
            }
            onPress={isHost ? () => setEditing(payment) : undefined}
          />
        ))}
      </List>
      {editing && <PaymentSheet payment={editing} onClose={() => setEditing(null)} />}
    </Section>
  );
}
