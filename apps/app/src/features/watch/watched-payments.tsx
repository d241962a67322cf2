import { booksOf, type Game, type Payment } from '@homepoker/core';
import { router } from 'expo-router';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { involves, PaymentRow, viewersFirst } from '@/features/settle/payment-row';
import { inNameOrder } from '@/features/tournament/name-order';
import { Button } from '@/ui/button';
import { ChipChoice } from '@/ui/choices';
import { Card, Column, List, Row, Section } from '@/ui/layout';
import { Money, money } from '@/ui/money';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { count } from '@/ui/words';
import { type ShownPayment, shownPayments } from './shown-payments';

function noteOn({ amount, left }: ShownPayment, game: Game): string {
  if (game.status !== 'closed') return 'Not final yet';
  if (left === 0) return 'Paid';
  return left < amount ? `${money(left, game.currency)} to go` : 'Open';
}

function MyStanding({ payments }: { readonly payments: readonly Payment[] }): ReactElement {
  const { game, mySeat } = useCurrentGame();
  const mine = booksOf(game).players.find(({ seat }) => seat === mySeat);
  return (
    <Column>
      <Text variant="caption" tone="muted">
        {mine ? 'Your result' : 'You did not play.'}
      </Text>
      {mine && <Money variant="display" signed amount={mine.result} currency={game.currency} />}
      {!payments.some((payment) => involves(payment, mySeat?.id)) && (
        <Text variant="caption" tone="muted">
          You have nothing to pay or collect.
        </Text>
      )}
    </Column>
  );
}

/** The choice is kept in the address, so that it outlasts a reload. */
function WhoAreYou({ payments }: { readonly payments: readonly Payment[] }): ReactElement {
  const current = useCurrentGame();
  const { game, mySeat, nameOf } = current;
  const [isOpen, setIsOpen] = useState(false);
  const choose = (me: string): void => {
    setIsOpen(false);
    router.setParams({ me });
  };
  return (
    <>
      {mySeat ? (
        <Row wrap spread>
          <MyStanding payments={payments} />
          <Button kind="quiet" label="Not you?" onPress={() => setIsOpen(true)} />
        </Row>
      ) : (
        <Button
          kind="gold"
          icon={UserSearch}
          label="See who I pay"
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet title="Who are you?" onClose={() => setIsOpen(false)}>
          <ChipChoice
            label="Your name"
            options={inNameOrder(
              game.seats.map(({ id }) => id),
              current,
            ).map((id) => ({ value: id, label: nameOf(id) }))}
            value={mySeat?.id ?? ''}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
}

export function WatchedPayments(): ReactElement {
  const { game, mySeat } = useCurrentGame();
  const payments = viewersFirst(shownPayments(game), mySeat?.id);
  if (payments.length === 0) {
    return (
      <Card>
        <Text tone="muted">
          {booksOf(game).onTable === 0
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
            <PaymentRow key={index} withAmount payment={payment} detail={noteOn(payment, game)} />
          ))}
        </List>
      </Section>
    </>
  );
}
