import { isUndone, standingsOf, tournamentOf } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import type { ClosableProps } from '@/features/game-menu/menu-item';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/choices';
import { ErrorText } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { count, dotted } from '@/ui/words';
import { FieldGrid } from './field-grid';
import { inNameOrder } from './name-order';

const LONGEST_IN_TWO_COLUMNS = 12;

/** Most of the room takes the add-on in one break, so each is one tick. */
export function AddOnSheet({ onClose }: ClosableProps): ReactElement | null {
  const current = useCurrentGame();
  const { game, nameOf, money, attempt } = current;
  const [error, setError] = useState<string>();
  const { addOn } = tournamentOf(game);
  const { players, stillIn } = standingsOf(game);
  if (!addOn) return null;

  const hasAddOn = (seatId: string): boolean => players.get(seatId)?.hasAddOn ?? false;
  async function change(seatId: string, takes: boolean): Promise<void> {
    const taken = game.entries
      .filter((entry) => entry.kind === 'addon' && entry.seatId === seatId && !isUndone(entry))
      .at(-1);
    const refusal = await attempt(
      taken && !takes
        ? { type: 'undo', entryId: taken.id }
        : { type: 'topUp', seatId, kind: 'addon' },
    );
    setError(refusal?.message);
  }
  return (
    <Sheet
      title="Who takes the add-on?"
      subtitle={dotted(
        `${money(addOn.price)} for ${count(addOn.chips, 'chip')}`,
        `${stillIn.filter(hasAddOn).length} of ${stillIn.length} taken`,
      )}
      onClose={onClose}
      footer={
        <>
          <ErrorText>{error}</ErrorText>
          <Button kind="gold" label="Done" onPress={onClose} />
        </>
      }
    >
      <FieldGrid
        narrowest={
          stillIn.some((seatId) => nameOf(seatId).length > LONGEST_IN_TWO_COLUMNS) ? 300 : 150
        }
      >
        {inNameOrder(stillIn, current).map((seatId) => (
          <Checkbox
            key={seatId}
            label={nameOf(seatId)}
            checked={hasAddOn(seatId)}
            onChange={(takes) => change(seatId, takes)}
          />
        ))}
      </FieldGrid>
    </Sheet>
  );
}
