import { type Amount, booksOf, minus, quickAmounts, ZERO } from '@homepoker/core';
import { memo, type ReactElement } from 'react';
import { type CurrentGame, useCurrentGame } from '@/features/game/current-game';
import { matchesSearch } from '@/features/game/person-choice';
import { PendingMark } from '@/features/shell/sync-status';
import { Button } from '@/ui/button';
import { Card, List, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Money, money } from '@/ui/money';
import { Text } from '@/ui/text';
import { dotted } from '@/ui/words';

export interface OpenSeat {
  readonly seatId: string;
  readonly startAt?: 'boxOut';
}

// Only plain values and stable functions, so that an entry redraws one row.
interface GuestRowProps extends Pick<CurrentGame, 'act' | 'isHost'> {
  readonly seatId: string;
  readonly name: string;
  readonly currency: string;
  readonly moneyIn: Amount;
  readonly moneyOut: Amount;
  /** What one tap puts in. */
  readonly quick: Amount | undefined;
  readonly isPending: boolean;
  readonly onOpen: (open: OpenSeat) => void;
}

const GuestRow = memo(function GuestRow(props: GuestRowProps): ReactElement {
  const { seatId, name, currency, moneyIn, moneyOut, quick, isPending, isHost, act, onOpen } =
    props;
  const putIn = quick === undefined ? 'Put in' : `+${money(quick, currency)}`;
  return (
    <ListRow
      testID={`player ${name}`}
      title={name}
      detail={
        <Row wrap>
          <Text variant="caption" tone="muted">
            {dotted(
              `${money(moneyIn, currency)} in`,
              moneyOut > 0 && `${money(moneyOut, currency)} out`,
            )}
          </Text>
          {isPending && <PendingMark />}
        </Row>
      }
      trailing={!isHost && <Money signed amount={minus(moneyOut, moneyIn)} currency={currency} />}
      onPress={() => onOpen({ seatId })}
      actions={
        isHost && (
          <>
            <Button
              label={putIn}
              spoken={`${putIn} for ${name}`}
              onPress={() =>
                quick === undefined
                  ? onOpen({ seatId })
                  : act({ type: 'boxIn', seatId, amount: quick })
              }
            />
            <Button
              label="Take"
              spoken={`Take out for ${name}`}
              onPress={() => onOpen({ seatId, startAt: 'boxOut' })}
            />
          </>
        )
      }
    />
  );
});

interface GuestRowsProps extends Pick<GuestRowProps, 'onOpen'> {
  readonly seatIds: readonly string[];
  readonly search: string;
}

export function GuestRows({ seatIds, search, onOpen }: GuestRowsProps): ReactElement {
  const { game, isHost, waiting, nameOf, act } = useCurrentGame();
  const books = new Map(booksOf(game).players.map((player) => [player.seat.id, player]));
  const [quick] = quickAmounts(game);
  const shown = seatIds.filter((id) => matchesSearch(nameOf(id), search));
  if (shown.length === 0) {
    return (
      <Card>
        <Text tone="muted">Nobody here has that name.</Text>
      </Card>
    );
  }
  return (
    <List>
      {shown.map((seatId) => (
        <GuestRow
          key={seatId}
          {...{ seatId, quick, isHost, act, onOpen }}
          name={nameOf(seatId)}
          currency={game.currency}
          moneyIn={books.get(seatId)?.moneyIn ?? ZERO}
          moneyOut={books.get(seatId)?.moneyOut ?? ZERO}
          isPending={waiting.seatIds.has(seatId)}
        />
      ))}
    </List>
  );
}
