import { booksOf, seatsInPlay } from '@homepoker/core';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { MOST_WITHOUT_SEARCH } from '@/features/game/person-choice';
import { LiveFigure, LiveFrame } from '@/features/live/live-frame';
import { PlayerSheet } from '@/features/player/player-sheet';
import { IconButton } from '@/ui/button';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';
import { count, dotted } from '@/ui/words';
import { GuestRows, type OpenSeat } from './guest-rows';

function Box(): ReactElement {
  const { game, money } = useCurrentGame();
  const { pot, cashedOut, onTable } = booksOf(game);
  const [open, setOpen] = useState<OpenSeat | null>(null);
  const [search, setSearch] = useState('');
  const seatIds = seatsInPlay(game);
  return (
    <>
      <LiveFigure label="In the box" amount={onTable} detail={count(seatIds.length, 'guest')} />
      <Text figures tone="muted">
        {dotted(`${money(pot)} put in`, `${money(cashedOut)} taken out`)}
      </Text>
      {seatIds.length > MOST_WITHOUT_SEARCH && (
        <Field
          label="Find a guest"
          placeholder="Name"
          autoComplete="off"
          selectTextOnFocus
          value={search}
          onChangeText={setSearch}
          action={
            search !== '' && (
              <IconButton label="Clear the search" icon={X} onPress={() => setSearch('')} />
            )
          }
        />
      )}
      <GuestRows seatIds={seatIds} search={search} onOpen={setOpen} />
      {open && <PlayerSheet {...open} onClose={() => setOpen(null)} />}
    </>
  );
}

export function DiwaliScreen(): ReactElement {
  return (
    <LiveFrame>
      <Box />
    </LiveFrame>
  );
}
