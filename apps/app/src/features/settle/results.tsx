import {
  booksOf,
  magnitude,
  type PlayerBooks,
  type Standing,
  standingsOf,
  uncountedPlayers,
} from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCurrentGame } from '@/features/game/current-game';
import { PlayerSheet } from '@/features/player/player-sheet';
import { PendingMark } from '@/features/shell/sync-status';
import { placeName } from '@/features/tournament/place-name';
import { Card, Column, Row, Section } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Text } from '@/ui/text';
import { hasLargeText, radius, size, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { dotted } from '@/ui/words';

// Longer figures need the room that the bars would take.
const LONGEST_BESIDE_BAR = 7;

function Bar({ share }: { readonly share: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.axis}>
      <View
        style={[
          styles.bar,
          share > 0 ? styles.win : styles.loss,
          { width: `${Math.abs(share) * 50}%` },
        ]}
      />
    </View>
  );
}

/** Each player's result, winners first once everyone is counted. */
export function Results(): ReactElement {
  const [openSeatId, setOpenSeatId] = useState<string | null>(null);
  const styles = useStyles();
  const { game, waiting, nameOf, money } = useCurrentGame();
  const books = booksOf(game);
  const uncounted = new Set(uncountedPlayers(books));
  const standingOf = ({ seat }: PlayerBooks): Standing | undefined =>
    game.tournament && standingsOf(game).players.get(seat.id);
  const placeOf = (player: PlayerBooks): number => standingOf(player)?.place ?? 0;
  const players =
    uncounted.size > 0
      ? books.players
      : [...books.players].sort((a, b) => placeOf(a) - placeOf(b) || b.result - a.result);
  const largest = Math.max(
    1,
    ...players.map((player) => (uncounted.has(player) ? 0 : Math.abs(player.result))),
  );
  const showsBars =
    !hasLargeText() &&
    players.every(({ result }) => money(magnitude(result)).length <= LONGEST_BESIDE_BAR);

  const detailsOf = (player: PlayerBooks): (string | false | null)[] =>
    game.tournament
      ? [placeName(standingOf(player)), player.moneyOut > 0 && `won ${money(player.moneyOut)}`]
      : [`${money(player.moneyIn)} in`, !uncounted.has(player) && `${money(player.moneyOut)} out`];
  const cells = (player: PlayerBooks): ReactElement => (
    <>
      <Column style={styles.who}>
        <Row wrap>
          <Text numberOfLines={2} style={styles.name}>
            {nameOf(player.seat.id)}
          </Text>
          {waiting.seatIds.has(player.seat.id) && <PendingMark />}
        </Row>
        <Text variant="small" tone="muted">
          {dotted(...detailsOf(player))}
        </Text>
      </Column>
      {uncounted.has(player) ? (
        <Text variant="label" tone="accent">
          Not counted
        </Text>
      ) : (
        <View style={showsBars ? styles.outcome : styles.loneFigure}>
          {showsBars && <Bar share={player.result / largest} />}
          <Money signed amount={player.result} currency={game.currency} style={styles.figure} />
        </View>
      )}
    </>
  );

  return (
    <Section title="Results">
      <Card gap="none" style={styles.card}>
        {players.length === 0 && <Text tone="muted">Nobody bought in.</Text>}
        {players.map((player) => (
          <Touchable
            key={player.seat.id}
            testID={`result ${nameOf(player.seat.id)}`}
            style={styles.row}
            onPress={() => setOpenSeatId(player.seat.id)}
          >
            {cells(player)}
          </Touchable>
        ))}
      </Card>
      {openSeatId && (
        <PlayerSheet seatId={openSeatId} startAt="boxOut" onClose={() => setOpenSeatId(null)} />
      )}
    </Section>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { paddingVertical: space.s },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    minHeight: size.tap,
    paddingVertical: space.xs,
    borderRadius: space.s,
  },
  who: { flexGrow: 1, flexShrink: 1, flexBasis: hasLargeText() ? '100%' : 0, minWidth: 0 },
  name: { flexShrink: 1 },
  loneFigure: { marginLeft: 'auto' },
  figure: { minWidth: 80, textAlign: 'right' },
  outcome: { width: '58%', flexDirection: 'row', alignItems: 'center', gap: space.s },
  axis: { flex: 1, height: 12 },
  bar: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.control / 4 },
  win: { left: '50%', backgroundColor: theme.up },
  loss: { right: '50%', backgroundColor: theme.down },
}));
