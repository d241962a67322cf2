import {
  type Amount,
  booksOf,
  minus,
  nameKey,
  quickAmounts,
  seatsInPlay,
  ZERO,
} from '@homepoker/core';
import { memo, type ReactElement, useState } from 'react';
import { type CurrentGame, useCurrentGame } from '@/features/game/current-game';
import { matchesSearch } from '@/features/game/person-choice';
import { PlayerSheet } from '@/features/player/player-sheet';
import { PendingMark } from '@/features/shell/sync-status';
import { Button } from '@/ui/button';
import { List, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Money, money } from '@/ui/money';
import { Text } from '@/ui/text';
import { dotted } from '@/ui/words';
import { NoSuchGuest } from './no-such-guest';

interface OpenSeat {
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

/** "ra" finds Raj and Anil Rao. It finds Meera only if no name begins that way. */
function findGuests(
  seatIds: readonly string[],
  search: string,
  nameOf: CurrentGame['nameOf'],
): string[] {
  const found = seatIds.filter((id) => matchesSearch(nameOf(id), search));
  const beginning = found.filter((id) => ` ${nameKey(nameOf(id))}`.includes(` ${nameKey(search)}`));
  return beginning.length > 0 ? beginning : found;
}

/** Everyone at the party, in the order they came, with or without money in the box. */
export function GuestRows({ search }: { readonly search: string }): ReactElement {
  const { game, isHost, waiting, nameOf, act } = useCurrentGame();
  const [open, setOpen] = useState<OpenSeat | null>(null);
  const books = new Map(booksOf(game).players.map((player) => [player.seat.id, player]));
  const [quick] = quickAmounts(game);
  const seatIds = seatsInPlay(game);
  const shown = findGuests(seatIds, search, nameOf);
  if (shown.length === 0) return <NoSuchGuest search={search} seatIds={seatIds} />;
  return (
    <>
      <List>
        {shown.map((seatId) => (
          <GuestRow
            key={seatId}
            {...{ seatId, quick, isHost, act }}
            onOpen={setOpen}
            name={nameOf(seatId)}
            currency={game.currency}
            moneyIn={books.get(seatId)?.moneyIn ?? ZERO}
            moneyOut={books.get(seatId)?.moneyOut ?? ZERO}
            isPending={waiting.seatIds.has(seatId)}
          />
        ))}
      </List>
      {open && <PlayerSheet {...open} onClose={() => setOpen(null)} />}
    </>
  );
}
