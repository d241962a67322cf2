import { booksOf, type Game, POINTS, type ProposedPayment } from '@homepoker/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { PLAN_NAMES } from '@/features/game/wording';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/choices';
import { ErrorText } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Card, List, Row, Section } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Text } from '@/ui/text';
import { count, dotted } from '@/ui/words';
import { PaymentRow, viewersFirst } from './payment-row';
import { PaymentSheet } from './payment-sheet';
import { PlanSheet } from './plan-sheet';
import { paymentsSaved, useProposals } from './use-proposals';

export function whyNoPayments(game: Game): string {
  if (game.currency === POINTS) return 'This game is for points, so nobody pays.';
  if (booksOf(game).onTable !== 0)
    return `Who pays whom appears once ${game.type === 'diwali' ? 'the box is empty' : 'the books balance'}.`;
  return game.type === 'diwali' && game.box === 'cash'
    ? 'The cash went through the box, so nobody owes anything.'
    : 'Nobody owes anything.';
}

export function NoPayments(): ReactElement {
  return (
    <Section title="Payments">
      <Card>
        <Text tone="muted">{whyNoPayments(useCurrentGame().game)}</Text>
      </Card>
    </Section>
  );
}

function BoxSwitch(): ReactElement | null {
  const { game, check, act } = useCurrentGame();
  const isOnPaper = game.box === 'paper';
  const flip = { type: 'setBox', box: isOnPaper ? 'cash' : 'paper' } as const;
  if (check(flip) || game.currency === POINTS) return null;
  return (
    <Card gap="none">
      <Checkbox label="The box was on paper" checked={isOnPaper} onChange={() => act(flip)} />
      <Text variant="caption" tone="muted">
        Tick this if no cash changed hands, so that losers pay winners now.
      </Text>
    </Card>
  );
}

function noteFor({ tooLarge, manualId }: ProposedPayment): ReactElement | string | undefined {
  if (tooLarge) return <ErrorText>Now too large. Change or remove it.</ErrorText>;
  return manualId === null ? undefined : 'Set by the host';
}

interface PaymentListProps {
  readonly payments: readonly ProposedPayment[];
}

function PaymentList({ payments }: PaymentListProps): ReactElement {
  const { game, isHost, mySeat } = useCurrentGame();
  const [editing, setEditing] = useState<ProposedPayment | null>(null);
  return (
    <>
      <List>
        {viewersFirst(payments, mySeat?.id).map((payment) => (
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
    </>
  );
}

function PlannedPayments(): ReactElement {
  const { game, isHost, act } = useCurrentGame();
  const [isChoosing, setIsChoosing] = useState(false);
  const proposals = useProposals(game);
  const payments = proposals[game.plan];
  const saved = paymentsSaved(proposals);
  if (proposals.standard.length === 0) return <NoPayments />;
  return (
    <Section
      title={dotted(
        payments ? count(payments.length, 'payment') : 'Payments',
        !isHost && game.plan !== 'standard' && PLAN_NAMES[game.plan],
      )}
      action={
        isHost && (
          <Button
            kind="quiet"
            icon={ChevronDown}
            label={PLAN_NAMES[game.plan]}
            spoken={`Plan: ${PLAN_NAMES[game.plan]}`}
            onPress={() => setIsChoosing(true)}
          />
        )
      }
    >
      {payments && <PaymentList payments={payments} />}
      {isHost && game.plan === 'standard' && saved > 0 && (
        <Button
          label="Use the fewest payments"
          note={`Saves ${count(saved, 'payment')}`}
          onPress={() => act({ type: 'setPlan', plan: 'fewest', bankerSeatId: game.bankerSeatId })}
        />
      )}
      {isChoosing && <PlanSheet proposals={proposals} onClose={() => setIsChoosing(false)} />}
    </Section>
  );
}

export function Proposal(): ReactElement {
  return (
    <>
      <BoxSwitch />
      <PlannedPayments />
    </>
  );
}
