import { feltOf } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import type { ClosableProps } from '@/features/game-menu/menu-item';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { Tick } from '@/ui/choices';
import { ErrorText } from '@/ui/field';
import { SheetList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useSave } from '@/ui/use-save';

/** The host taps the players as they sit. Any who are left follow in the order that they had. */
export function SeatOrderSheet({ onClose }: ClosableProps): ReactElement {
  const { game, nameOf, attempt } = useCurrentGame();
  const { table } = feltOf(game);
  const [tapped, setTapped] = useState<readonly string[]>([]);
  const { error, run } = useSave();
  const seated = table.seats.map(({ id }) => id);
  const seatIds = [...new Set([...tapped, ...seated])];

  const toggle = (seatId: string): void =>
    setTapped(tapped.includes(seatId) ? tapped.filter((id) => id !== seatId) : [...tapped, seatId]);
  const save = async (): Promise<unknown> =>
    (await run(() => attempt({ type: 'arrangeSeats', seatIds }))) && onClose();
  return (
    <Sheet
      title="Seat order"
      subtitle={
        table.handsDealt === 0
          ? 'Tap the players clockwise, from the button'
          : 'Tap the players clockwise'
      }
      onClose={onClose}
      footer={
        <>
          <ErrorText>{error}</ErrorText>
          <Button kind="gold" label="Save order" onPress={save} />
        </>
      }
    >
      <SheetList>
        {seated.map((seatId) => (
          <ListRow
            key={seatId}
            role="checkbox"
            aria-checked={tapped.includes(seatId)}
            title={nameOf(seatId)}
            leading={<Tick checked={tapped.includes(seatId)} />}
            trailing={
              <Text figures variant="strong" tone={tapped.includes(seatId) ? 'accent' : 'muted'}>
                Seat {seatIds.indexOf(seatId) + 1}
              </Text>
            }
            onPress={() => toggle(seatId)}
          />
        ))}
      </SheetList>
    </Sheet>
  );
}
