import { gameDate, type GameSummary, isMissed, RECORDING } from '@homepoker/core';
import type { HistoryLine } from '@homepoker/protocol';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSession, useUser } from '@/data/session';
import { GameTimer } from '@/features/game/game-timer';
import { TYPE_NAMES } from '@/features/game/wording';
import { RsvpChoice } from '@/features/lobby/rsvp-choice';
import { describeGoing, describeTime } from '@/features/scheduling/wording';
import { Button } from '@/ui/button';
import { textScale } from '@/platform/type-scale';
import { Icon } from '@/ui/icon';
import { Column, List, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Money, money } from '@/ui/money';
import { Text } from '@/ui/text';
import { radius, size, space, themedStyles } from '@/ui/theme';
import { formatInstant } from '@/ui/time';
import { Touchable } from '@/ui/touchable';
import { count, dotted } from '@/ui/words';
import { potName } from './pot-name';

const RECENT_GAMES = 3;
/** In letters. A longer pot is set smaller, to stay beside the game's name on a small phone. */
const LONGEST_LARGE_POT = 7;

interface GamesProps {
  readonly games: readonly GameSummary[];
}

function open({ id }: { readonly id: string }): void {
  router.push(`/game/${id}`);
}

function newestFirst(a: GameSummary, b: GameSummary): number {
  return gameDate(b) - gameDate(a);
}

export function LiveGames({ games }: GamesProps): ReactElement[] {
  const styles = useStyles();
  const user = useUser();
  return games
    .filter(({ status }) => RECORDING.includes(status))
    .sort(newestFirst)
    .map((game) => (
      <Touchable key={game.id} onPress={() => open(game)} style={styles.liveCard}>
        <Row gap="m">
          <Row gap="xs" style={styles.pill}>
            <View style={styles.dot} />
            <Text variant="label" tone="up">
              {game.status === 'live' ? 'Live' : 'Settling'}
            </Text>
          </Row>
          <Column grow>
            <GameTimer game={game} variant="caption" tone="muted" />
          </Column>
          <Icon glyph={ChevronRight} tone="muted" />
        </Row>
        <Row wrap spread>
          <Column style={styles.liveWords}>
            <Text variant="heading">{game.name}</Text>
            <Text variant="caption" tone="muted">
              {dotted(
                TYPE_NAMES[game.type],
                count(game.playerCount, 'player'),
                game.hostId === user.id && 'you host',
              )}
            </Text>
          </Column>
          <Column align="trailing" style={styles.pot}>
            <Money
              variant={
                money(game.pot, game.currency).length > LONGEST_LARGE_POT ? 'heading' : 'figure'
              }
              amount={game.pot}
              currency={game.currency}
            />
            <Text variant="caption" tone="muted">
              {potName(game)}
            </Text>
          </Column>
        </Row>
      </Touchable>
    ));
}

function DateTile({ game }: { readonly game: HistoryLine }): ReactElement {
  const date = gameDate(game);
  return (
    <Column align="centred" style={useStyles().dateTile}>
      <Text variant="small" tone="accent">
        {formatInstant(date, 'month', game.timeZone).toUpperCase()}
      </Text>
      <Text variant="heading">{formatInstant(date, 'dayOfMonth', game.timeZone)}</Text>
    </Column>
  );
}

function describePlan(game: GameSummary): string {
  const { scheduledAt, timeZone, buyIn, currency, playerCount, seatLimit } = game;
  return dotted(
    scheduledAt === null ? 'Not started' : describeTime(scheduledAt, 'weekdayTime', timeZone),
    buyIn > 0 && money(buyIn, currency),
    describeGoing(playerCount, seatLimit),
  );
}

export function UpcomingGames({ games }: GamesProps): ReactElement | null {
  const styles = useStyles();
  const user = useUser();
  const now = useSession().client.clock.now();
  const planned = games
    .filter(({ status }) => status === 'scheduled')
    .sort((a, b) => newestFirst(b, a));
  // Only its host can do anything about a night that was never started.
  const missed = planned.filter((game) => isMissed(game, now) && game.hostId === user.id);
  const upcoming = [...planned.filter((game) => !isMissed(game, now)), ...missed];
  if (upcoming.length === 0) return null;
  return (
    <Section title="Upcoming">
      <List>
        {upcoming.map((game) => (
          <Column key={game.id} style={styles.roomy}>
            <ListRow
              leading={<DateTile game={game} />}
              title={game.name}
              detail={
                missed.includes(game) ? 'Never started. Start or cancel it.' : describePlan(game)
              }
              trailing={<Icon glyph={ChevronRight} tone="muted" />}
              onPress={() => open(game)}
            />
            {game.hostId !== user.id && (
              <View style={styles.rsvp}>
                <RsvpChoice gameId={game.id} value={game.myRsvp} />
              </View>
            )}
          </Column>
        ))}
      </List>
    </Section>
  );
}

export function ClosedGameRow({ game }: { readonly game: HistoryLine }): ReactElement {
  return (
    <ListRow
      leading={<DateTile game={game} />}
      title={game.name}
      detail={dotted(
        count(game.playerCount, 'player'),
        `${money(game.pot, game.currency)} ${potName(game)}`,
      )}
      trailing={
        game.myResult !== null && <Money signed amount={game.myResult} currency={game.currency} />
      }
      onPress={() => open(game)}
    />
  );
}

/** The latest few, and the way to the rest. */
export function ClosedGames({
  games,
  tableId,
}: GamesProps & { readonly tableId?: string }): ReactElement | null {
  const closed = games
    .filter(({ status }) => status === 'closed')
    .sort(newestFirst)
    .slice(0, RECENT_GAMES);
  if (closed.length === 0) return null;
  const openHistory = (): void => router.push({ pathname: '/history', params: { table: tableId } });
  return (
    <Section
      title="Recent games"
      action={<Button kind="quiet" label="See all" spoken="See all games" onPress={openHistory} />}
    >
      <List>
        {closed.map((game) => (
          <ClosedGameRow key={game.id} game={game} />
        ))}
      </List>
    </Section>
  );
}

const useStyles = themedStyles((theme) => ({
  liveCard: {
    gap: space.m,
    padding: space.l,
    borderWidth: 1,
    borderColor: `${theme.up}80`,
    borderRadius: radius.card,
    backgroundColor: theme.card,
  },
  pot: { marginLeft: 'auto' },
  liveWords: { flexGrow: 1, flexShrink: 1, flexBasis: 160 * textScale() },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: theme.upWash,
  },
  dot: { width: 9, height: 9, borderRadius: radius.round, backgroundColor: theme.up },
  dateTile: {
    minWidth: size.tap,
    minHeight: size.tap,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control - 2,
    backgroundColor: theme.control,
  },
  roomy: { paddingVertical: space.xs },
  rsvp: { paddingHorizontal: space.l, paddingBottom: space.m, paddingTop: space.xs },
}));
