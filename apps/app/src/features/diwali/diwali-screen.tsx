import { booksOf, seatsInPlay } from '@homepoker/core';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useCurrentGame, useGamePart } from '@/features/game/current-game';
import { MOST_WITHOUT_SEARCH } from '@/features/game/person-choice';
import { LiveFigure, LiveFrame } from '@/features/live/live-frame';
import { PlayerSheet } from '@/features/player/player-sheet';
import { IconButton } from '@/ui/button';
import { BareField } from '@/ui/field';
import { Text } from '@/ui/text';
import { count, dotted } from '@/ui/words';
import { GuestRows, type OpenSeat } from './guest-rows';

function Box({ search }: { readonly search: string }): ReactElement {
  const { game, money } = useCurrentGame();
  const { pot, cashedOut, onTable } = booksOf(game);
  const [open, setOpen] = useState<OpenSeat | null>(null);
  const seatIds = seatsInPlay(game);
  return (
    <>
      <LiveFigure label="In the box" amount={onTable} detail={count(seatIds.length, 'guest')} />
      <Text figures tone="muted">
        {dotted(`${money(pot)} put in`, `${money(cashedOut)} taken out`)}
      </Text>
      <GuestRows seatIds={seatIds} search={search} onOpen={setOpen} />
      {open && <PlayerSheet {...open} onClose={() => setOpen(null)} />}
    </>
  );
}

export function DiwaliScreen(): ReactElement {
  const isCrowd = useGamePart(({ game }) => seatsInPlay(game).length > MOST_WITHOUT_SEARCH);
  const [search, setSearch] = useState('');
  return (
    <LiveFrame
      pinned={
        isCrowd && (
          <BareField
            label="Find a guest"
            placeholder="Find a guest"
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
        )
      }
    >
      <Box search={isCrowd ? search : ''} />
    </LiveFrame>
  );
}
