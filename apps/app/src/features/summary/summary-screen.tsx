import { booksOf, gameDate, type Transfer } from '@homepoker/core';
import Check from 'lucide-react-native/icons/check';
import ListIcon from 'lucide-react-native/icons/list';
import { type ReactElement, useState } from 'react';
import { GameMenu } from '@/features/game-menu/game-menu';
import { useCurrentGame } from '@/features/game/current-game';
import { LogSheet } from '@/features/game/log';
import { describeLength } from '@/features/game/wording';
import { GuestCodes } from '@/features/guests/guest-codes';
import { PaymentRow, paymentWords, viewersFirst } from '@/features/settle/payment-row';
import { NoPayments } from '@/features/settle/proposal';
import { Results } from '@/features/settle/results';
import { ShareResults } from '@/features/share/share-sheet';
import { AppScreen } from '@/features/shell/app-screen';
import { goHome } from '@/features/shell/navigation';
import { PendingMark } from '@/features/shell/sync-status';
import { Button, IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, List, Row, Section } from '@/ui/layout';
import { Money } from '@/ui/money';
import { noteUncovered, Steady } from '@/ui/steady';
import { Text } from '@/ui/text';
import { formatInstant } from '@/ui/time';
import { count, dotted } from '@/ui/words';

function Headline(): ReactElement {
  const { game, mySeat, money } = useCurrentGame();
  const { players, pot } = booksOf(game);
  const mine = players.find(({ seat }) => seat === mySeat);
  return (
    <Column>
      <Text variant="caption" tone="muted">
        {mine ? 'Your result' : 'Pot'}
      </Text>
      <Money
        variant="display"
        signed={Boolean(mine)}
        amount={mine?.result ?? pot}
        currency={game.currency}
      />
      <Text variant="caption" tone="muted">
        {dotted(count(players.length, 'player'), mine && `${money(pot)} pot`, describeLength(game))}
      </Text>
    </Column>
  );
}

function TransferRow({ transfer }: { readonly transfer: Transfer }): ReactElement {
  const current = useCurrentGame();
  const { waiting, money, act, check } = current;
  const isPaid = transfer.paidAt !== null;
  const flip = { type: 'markPaid', transferId: transfer.id, paid: !isPaid } as const;
  const label = isPaid ? 'Mark unpaid' : 'Mark paid';
  const sentence = [...paymentWords(transfer, current), money(transfer.amount)].join(' ');
  return (
    <PaymentRow
      withAmount
      payment={transfer}
      detail={
        <Row wrap gap="xs">
          {isPaid && <Icon glyph={Check} tone="up" size={16} />}
          <Text variant="caption" tone={isPaid ? 'up' : 'muted'}>
            {isPaid ? 'Paid' : 'Open'}
          </Text>
          {waiting.actions.some(
            (action) => action.type === 'markPaid' && action.transferId === transfer.id,
          ) && <PendingMark />}
        </Row>
      }
      actions={
        !check(flip) && (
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
  );
}

export function SummaryScreen(): ReactElement {
  const { game, mySeat } = useCurrentGame();
  const [showsLog, setShowsLog] = useState(false);
  const open = game.transfers.filter(({ paidAt }) => paidAt === null).length;
  return (
    <AppScreen
      title={game.name}
      subtitle={`Ended · ${formatInstant(gameDate(game), 'date', game.timeZone)}`}
      actions={
        <>
          <IconButton label="Open the log" icon={ListIcon} onPress={() => setShowsLog(true)} />
          <GameMenu />
        </>
      }
      aside={
        <>
          <Results />
          <GuestCodes />
        </>
      }
      footer={
        <Row>
          <ShareResults />
          <Button grow kind="gold" label="Done" onPress={goHome} />
        </Row>
      }
    >
      <Headline />
      {game.transfers.length === 0 ? (
        <NoPayments />
      ) : (
        <Section title={open === 0 ? 'All paid' : `${count(open, 'payment')} open`}>
          <List>
            {viewersFirst(game.transfers, mySeat?.id).map((transfer) => (
              <TransferRow key={transfer.id} transfer={transfer} />
            ))}
          </List>
        </Section>
      )}
      {showsLog && <LogSheet onClose={() => setShowsLog(false)} />}
    </AppScreen>
  );
}
