import { feltOf } from '@homepoker/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useState } from 'react';
import type { ClosableProps } from '@/features/game-menu/menu-item';
import { useCurrentGame } from '@/features/game/current-game';
import { Button, IconButton } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import { SheetList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { useSave } from '@/ui/use-save';

export function SeatOrderSheet({ onClose }: ClosableProps): ReactElement {
  const { game, nameOf, attempt } = useCurrentGame();
  const { table } = feltOf(game);
  const [seatIds, setSeatIds] = useState(() => table.seats.map(({ id }) => id));
  const { error, run } = useSave();

  function moveUp(seatId: string, place: number): void {
    const others = seatIds.filter((id) => id !== seatId);
    others.splice(place - 1, 0, seatId);
    setSeatIds(others);
  }
  const save = async (): Promise<unknown> =>
    (await run(() => attempt({ type: 'arrangeSeats', seatIds }))) && onClose();
  return (
    <Sheet
      title="Seat order"
      subtitle={
        table.handsDealt === 0
          ? 'Clockwise. The first has the button.'
          : 'Clockwise round the table'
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
        {seatIds.map((seatId, place) => (
          <ListRow
            key={seatId}
            title={nameOf(seatId)}
            actions={
              place > 0 && (
                <IconButton
                  label={`Move ${nameOf(seatId)} up`}
                  icon={ArrowUp}
                  onPress={() => moveUp(seatId, place)}
                />
              )
            }
          />
        ))}
      </SheetList>
    </Sheet>
  );
}
