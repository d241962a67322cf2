import {
  booksOf,
  type Game,
  type GameStatus,
  isBeingPlayed,
  playerBooks,
  seatsInPlay,
  ZERO,
} from '@homepoker/core';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Tv from 'lucide-react-native/icons/tv';
import { type ComponentType, type ReactElement, useEffect } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { GameTimer } from '@/features/game/game-timer';
import { describeStakes } from '@/features/game/wording';
import { describeTime } from '@/features/scheduling/wording';
import { Results } from '@/features/settle/results';
import { BlindsBanner } from '@/features/tournament/blinds-banner';
import { BlindsAlarm } from '@/features/tournament/blinds-alarm';
import { Overview } from '@/features/tournament/overview';
import { Tabs } from '@/features/tournament/tabs';
import { setPageTitle } from '@/platform/page';
import { Avatar } from '@/ui/avatar';
import { IconButton } from '@/ui/button';
import { Column, List, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Money } from '@/ui/money';
import { Notice } from '@/ui/notice';
import { Placeholder } from '@/ui/placeholder';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { count, dotted } from '@/ui/words';
import { WatchedPayments } from './watched-payments';
import { NothingToWatch, useWatchedGame, WatchedGame } from './watched-game';

const STATUS_NAMES: Record<GameStatus, string> = {
  scheduled: 'Not started',
  live: 'Live',
  settling: 'Settling up',
  closed: 'Ended',
  cancelled: 'Cancelled',
};

function BeforeStart(): ReactElement {
  const { game, nameOf } = useCurrentGame();
  const going = game.seats.filter(({ rsvp }) => rsvp === 'yes');
  return (
    <>
      <Notice
        tone="pending"
        title={
          game.scheduledAt === null
            ? 'Not started yet'
            : describeTime(game.scheduledAt, 'dayTime', game.timeZone)
        }
        detail="This page turns into the live game when the host starts it."
      />
      <Section title={`${going.length} going`}>
        <List>
          {going.map(({ id, name }) => (
            <ListRow key={id} title={nameOf(id)} leading={<Avatar name={name} />} />
          ))}
        </List>
      </Section>
    </>
  );
}

function TournamentInPlay(): ReactElement {
  const { game } = useCurrentGame();
  return (
    <>
      <Overview />
      {isBeingPlayed(game) && <BlindsAlarm game={game} />}
    </>
  );
}

function WatchedPlayer({ seatId }: { readonly seatId: string }): ReactElement {
  const { game, nameOf, money } = useCurrentGame();
  const {
    moneyIn = ZERO,
    moneyOut = ZERO,
    playing = true,
    result = ZERO,
  } = playerBooks(game, seatId) ?? {};
  return (
    <ListRow
      testID={`player ${nameOf(seatId)}`}
      leading={<Avatar name={nameOf(seatId)} />}
      title={nameOf(seatId)}
      detail={dotted(`${money(moneyIn)} in`, moneyOut > 0 && `${money(moneyOut)} out`)}
      trailing={!playing && <Money signed amount={result} currency={game.currency} />}
    />
  );
}

function InPlay(): ReactElement {
  const { game } = useCurrentGame();
  const { pot, onTable } = booksOf(game);
  const seatIds = seatsInPlay(game);
  const isBox = game.type === 'diwali';
  return (
    <>
      <Row wrap spread>
        <Column>
          <Text variant="caption" tone="muted">
            {isBox ? 'In the box' : 'Pot'}
          </Text>
          <Money
            testID="pot"
            variant="display"
            amount={isBox ? onTable : pot}
            currency={game.currency}
          />
        </Column>
        <GameTimer game={game} variant="heading" />
      </Row>
      <Section title={count(seatIds.length, 'player')}>
        <List>
          {seatIds.map((seatId) => (
            <WatchedPlayer key={seatId} seatId={seatId} />
          ))}
        </List>
      </Section>
    </>
  );
}

const BODIES: Record<GameStatus, ComponentType> = {
  scheduled: BeforeStart,
  live: InPlay,
  settling: WatchedPayments,
  closed: WatchedPayments,
  cancelled: () => <Placeholder icon={CalendarX} title="This game was cancelled" />,
};

function GamePage({
  game,
  isOffline,
}: {
  readonly game: Game;
  readonly isOffline: boolean;
}): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  const hasTabs = game.type === 'tournament' && game.status === 'live';
  const Body = hasTabs ? TournamentInPlay : BODIES[game.status];
  return (
    <Screen
      title={game.name}
      subtitle={dotted(STATUS_NAMES[game.status], describeStakes(game))}
      actions={
        <IconButton label="TV view" icon={Tv} onPress={() => router.push(`/watch/${code}/tv`)} />
      }
      aside={hasTabs ? <Tabs /> : Body === WatchedPayments && <Results />}
      notices={
        <>
          <BlindsBanner />
          {isOffline && (
            <Notice
              tone="pending"
              icon={CloudOff}
              title="Offline"
              detail="These figures may be out of date."
            />
          )}
        </>
      }
    >
      <Body />
    </Screen>
  );
}

/** A game as anyone with its watch link sees it. */
export function WatchScreen(): ReactElement {
  const { code, me } = useLocalSearchParams<{ code: string; me?: string }>();
  const { game, connection, clock } = useWatchedGame(code);
  const title = game?.name ?? 'Watch a game';
  useEffect(() => setPageTitle(title), [title]);
  if (!game) {
    return (
      <Screen title="Home Poker">
        <NothingToWatch connection={connection} />
      </Screen>
    );
  }
  return (
    <WatchedGame game={game} clock={clock} mySeatId={me}>
      <GamePage game={game} isOffline={connection === 'offline'} />
    </WatchedGame>
  );
}
