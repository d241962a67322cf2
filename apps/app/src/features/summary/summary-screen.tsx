import { booksOf, gameDate } from '@homepoker/core';
import ListIcon from 'lucide-react-native/icons/list';
import { type ReactElement, useState } from 'react';
import { GameMenu } from '@/features/game-menu/game-menu';
import { useCurrentGame } from '@/features/game/current-game';
import { LogSheet } from '@/features/game/log';
import { describeLength } from '@/features/game/wording';
import { GuestCodes } from '@/features/guests/guest-codes';
import { potName } from '@/features/home/pot-name';
import { OutlayList } from '@/features/outlays/outlay-list';
import { MyBalance } from '@/features/player/my-balance';
import { viewersFirst } from '@/features/settle/payment-row';
import { NoPayments } from '@/features/settle/proposal';
import { Results } from '@/features/settle/results';
import { ShareResults } from '@/features/share/share-sheet';
import { AppScreen } from '@/features/shell/app-screen';
import { goHome } from '@/features/shell/navigation';
import { Button, IconButton } from '@/ui/button';
import { Column, List, Row, Section } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Text } from '@/ui/text';
import { formatInstant } from '@/ui/time';
import { count, dotted } from '@/ui/words';
import { TransferRow } from './transfer-row';

function Headline(): ReactElement {
  const { game, mySeat, money } = useCurrentGame();
  const { players, pot } = booksOf(game);
  const isBox = game.type === 'diwali';
  const mine = players.find(({ seat }) => seat === mySeat);
  return (
    <Column>
      <Text variant="caption" tone="muted">
        {mine ? 'Your result' : isBox ? 'Put in the box' : 'Pot'}
      </Text>
      <Money
        variant="display"
        signed={Boolean(mine)}
        amount={mine?.result ?? pot}
        currency={game.currency}
      />
      <Text variant="caption" tone="muted">
        {dotted(
          count(players.length, 'player'),
          mine && `${money(pot)} ${potName(game)}`,
          describeLength(game),
        )}
      </Text>
    </Column>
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
          <>
            <Results />
            <OutlayList />
          </>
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
      <MyBalance />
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
