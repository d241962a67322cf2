import {
  type Amount,
  booksOf,
  magnitude,
  type PlayerBooks,
  type Standing,
  standingsOf,
  uncountedPlayers,
} from '@homepoker/core';
import { memo, type ReactElement, useState } from 'react';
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
import { useTopFirst } from '@/ui/use-top-first';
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

// Only plain values and stable functions, so that a change redraws only its own rows.
interface ResultRowProps {
  readonly seatId: string;
  readonly name: string;
  readonly detail: string;
  /** Null until they are counted. */
  readonly result: Amount | null;
  /** Of the largest result. Null where there is no room for bars. */
  readonly share: number | null;
  readonly currency: string;
  readonly isPending: boolean;
  readonly onOpen: (seatId: string) => void;
}

const ResultRow = memo(function ResultRow(props: ResultRowProps): ReactElement {
  const { seatId, name, detail, result, share, currency, isPending, onOpen } = props;
  const styles = useStyles();
  return (
    <Touchable testID={`result ${name}`} style={styles.row} onPress={() => onOpen(seatId)}>
      <Column style={styles.who}>
        <Row wrap>
          <Text numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {isPending && <PendingMark />}
        </Row>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </Column>
      {result === null ? (
        <Text variant="label" tone="accent">
          Not counted
        </Text>
      ) : (
        <View style={share !== null ? styles.outcome : styles.loneFigure}>
          {share !== null && <Bar share={share} />}
          <Money signed amount={result} currency={currency} style={styles.figure} />
        </View>
      )}
    </Touchable>
  );
});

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
      : [
          `${money(player.moneyIn)} in`,
          !uncounted.has(player) && `${money(player.moneyOut)}\u00A0out`,
        ];
  const shown = useTopFirst(players);

  return (
    <Section title="Results">
      <Card gap="none" style={styles.card}>
        {players.length === 0 && <Text tone="muted">Nobody bought in.</Text>}
        {shown.map((player) => (
          <ResultRow
            key={player.seat.id}
            seatId={player.seat.id}
            name={nameOf(player.seat.id)}
            detail={dotted(...detailsOf(player))}
            result={uncounted.has(player) ? null : player.result}
            share={showsBars ? player.result / largest : null}
            currency={game.currency}
            isPending={waiting.seatIds.has(player.seat.id)}
            onOpen={setOpenSeatId}
          />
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
