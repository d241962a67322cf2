import { booksOf, type Game, type Payment, proposePayments } from '@homepoker/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { involves, PaymentRow, viewersFirst } from '@/features/settle/payment-row';
import { Button } from '@/ui/button';
import { ChipChoice } from '@/ui/choices';
import { Card, Column, List, Row, Section } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Text } from '@/ui/text';
import { count } from '@/ui/words';

interface ShownPayment extends Payment {
  readonly note: string;
}

function paymentsOf(game: Game): ShownPayment[] {
  return game.status === 'closed'
    ? game.transfers.map((paid) => ({ ...paid, note: paid.paidAt === null ? 'Open' : 'Paid' }))
    : proposePayments(game).map((payment) => ({ ...payment, note: 'Not final yet' }));
}

/** The choice is kept in the address, so that it outlasts a reload. */
function WhoAreYou({ payments }: { readonly payments: readonly Payment[] }): ReactElement {
  const { game, mySeat, nameOf } = useCurrentGame();
  const { players } = booksOf(game);
  const mine = players.find(({ seat }) => seat === mySeat);
  const choose = (me: string | undefined): void => router.setParams({ me });
  if (!mine) {
    return (
      <Section title="Tap your name to see who you pay">
        <ChipChoice
          label="Your name"
          options={players.map(({ seat }) => ({ value: seat.id, label: nameOf(seat.id) }))}
          value=""
          onChange={choose}
        />
      </Section>
    );
  }
  return (
    <Row wrap spread>
      <Column>
        <Text variant="caption" tone="muted">
          Your result
        </Text>
        <Money variant="display" signed amount={mine.result} currency={game.currency} />
        {!payments.some((payment) => involves(payment, mine.seat.id)) && (
          <Text variant="caption" tone="muted">
            You have nothing to pay or collect.
          </Text>
        )}
      </Column>
      <Button kind="quiet" label="Not you?" onPress={() => choose(undefined)} />
    </Row>
  );
}

export function WatchedPayments(): ReactElement {
  const { game, mySeat } = useCurrentGame();
  const payments = viewersFirst(paymentsOf(game), mySeat?.id);
  if (booksOf(game).onTable !== 0 || payments.length === 0) {
    return (
      <Card>
        <Text tone="muted">
          {game.status === 'closed'
            ? 'Nobody owes anything.'
            : 'The host is counting up. Who pays whom will appear here.'}
        </Text>
      </Card>
    );
  }
  return (
    <>
      <WhoAreYou payments={payments} />
      <Section title={count(payments.length, 'payment')}>
        <List>
          {payments.map((payment, index) => (
            <PaymentRow key={index} withAmount payment={payment} detail={payment.note} />
          ))}
        </List>
      </Section>
    </>
  );
}
