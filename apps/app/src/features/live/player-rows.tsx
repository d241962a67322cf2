import {
  type Amount,
  booksOf,
  type Game,
  isMoneyIn,
  REBUY_MULTIPLIERS,
  type RebuyMultiplier,
  times,
  ZERO,
} from '@homepoker/core';
import { memo, type ReactElement } from 'react';
import { type CurrentGame, useCurrentGame } from '@/features/game/current-game';
import { PendingMark } from '@/features/shell/sync-status';
import { List, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Money, money } from '@/ui/money';
import { Text } from '@/ui/text';
import { radius, size, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { count } from '@/ui/words';

// Only plain values and stable functions, so that a rebuy redraws one row.
interface PlayerRowProps extends Pick<Game, 'buyIn' | 'currency'>, Pick<CurrentGame, 'act'> {
  readonly seatId: string;
  readonly name: string;
  readonly note: 'guest' | 'you' | null;
  readonly moneyIn: Amount;
  readonly buyIns: number;
  /** Null until they have a cash-out. */
  readonly moneyOut: Amount | null;
  /** Null while they are still playing. */
  readonly result: Amount | null;
  readonly isPending: boolean;
  /** The multipliers that would be accepted now, as digits. Null for those who only watch. */
  readonly rebuys: string | null;
  readonly onOpen: (seatId: string) => void;
}

// Longer figures would crowd out the name.
const LONGEST_FIGURE = 7;

/** What follows the money in. It wraps as a whole on a narrow phone. */
function describeStanding(row: PlayerRowProps): string | null {
  const { buyIns, moneyOut, result, isPending, currency } = row;
  if (moneyOut === null) return isPending ? null : count(buyIns, 'buy-in');
  return `${result === null ? 'took' : 'cashed'} out ${money(moneyOut, currency)}`;
}

interface RebuyButtonsProps extends Pick<
  PlayerRowProps,
  'seatId' | 'name' | 'buyIn' | 'currency' | 'act'
> {
  readonly rebuys: string;
}

const RebuyButtons = memo(function RebuyButtons(props: RebuyButtonsProps): ReactElement {
  const { seatId, name, rebuys, buyIn, currency, act } = props;
  const styles = useStyles();
  const figure = (multiplier: RebuyMultiplier): string => money(times(buyIn, multiplier), currency);
  const showsFigures = REBUY_MULTIPLIERS.every(
    (multiplier) => figure(multiplier).length <= LONGEST_FIGURE,
  );
  return (
    <Row gap="none" style={styles.rebuys}>
      {REBUY_MULTIPLIERS.map((multiplier) => (
        <Touchable
          key={multiplier}
          aria-label={`${multiplier}× ${figure(multiplier)} rebuy for ${name}`}
          disabled={!rebuys.includes(String(multiplier))}
          onPress={() => void act({ type: 'rebuy', seatId, multiplier })}
          style={styles.rebuy}
        >
          <Text variant="heading">{multiplier}×</Text>
          {showsFigures && (
            <Text variant="small" tone="muted">
              {figure(multiplier)}
            </Text>
          )}
        </Touchable>
      ))}
    </Row>
  );
});

const PlayerRow = memo(function PlayerRow(props: PlayerRowProps): ReactElement {
  const { seatId, name, note, result, isPending, rebuys, buyIn, currency, act, onOpen } = props;
  const styles = useStyles();
  const standing = describeStanding(props);
  return (
    <ListRow
      testID={`player ${name}`}
      title={
        <Text variant="strong" numberOfLines={2}>
          {name}
          {note && <Text variant="caption" tone="muted">{` ${note}`}</Text>}
        </Text>
      }
      detail={
        <Row wrap gap="none">
          <Text variant="caption" tone="muted">
            {`${money(props.moneyIn, currency)} in · `}
          </Text>
          {standing && (
            <Text variant="caption" tone="muted" style={isPending && styles.beforeMark}>
              {standing}
            </Text>
          )}
          {isPending && <PendingMark />}
        </Row>
      }
      trailing={result !== null && <Money signed amount={result} currency={currency} />}
      onPress={() => onOpen(seatId)}
      actions={
        rebuys !== null &&
        result === null && <RebuyButtons {...{ seatId, name, rebuys, buyIn, currency, act }} />
      }
    />
  );
});

/** A row for everyone who bought in. One whose buy-in was undone keeps it, so that no row moves. */
export function PlayerRows({ onOpen }: Pick<PlayerRowProps, 'onOpen'>): ReactElement {
  const { game, isHost, mySeat, waiting, nameOf, act, check } = useCurrentGame();
  const { buyIn, currency } = game;
  const books = new Map(booksOf(game).players.map((player) => [player.seat.id, player]));
  const seats = new Map(game.seats.map((seat) => [seat.id, seat]));
  const seatIds = [...new Set(game.entries.filter(isMoneyIn).map(({ seatId }) => seatId))];
  // Whether a rebuy is accepted does not depend on who it is for.
  const rebuys = isHost
    ? REBUY_MULTIPLIERS.filter(
        (multiplier) => !check({ type: 'rebuy', seatId: seatIds[0] ?? '', multiplier }),
      ).join('')
    : null;

  return (
    <List>
      {seatIds.map((seatId) => {
        const player = books.get(seatId);
        const guestNote = seats.get(seatId)?.userId === null ? 'guest' : null;
        return (
          <PlayerRow
            key={seatId}
            {...{ seatId, rebuys, buyIn, currency, act, onOpen }}
            name={nameOf(seatId)}
            note={seatId === mySeat?.id && !isHost ? 'you' : guestNote}
            moneyIn={player?.moneyIn ?? ZERO}
            buyIns={player?.buyIns ?? 0}
            moneyOut={player?.cashOuts.length ? player.moneyOut : null}
            result={player && !player.playing ? player.result : null}
            isPending={waiting.seatIds.has(seatId)}
          />
        );
      })}
    </List>
  );
}

const useStyles = themedStyles((theme) => ({
  beforeMark: { marginRight: space.s },
  rebuys: { columnGap: 6 },
  rebuy: {
    minWidth: size.live,
    minHeight: size.live,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    backgroundColor: theme.control,
  },
}));
