import { playOf, standingsOf, tablesInUse } from '@homepoker/core';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { ChipChoice } from '@/ui/choices';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Labelled } from '@/ui/field';
import { Card, List, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { count, dotted } from '@/ui/words';
import { RunSheet } from './run-sheet';

const TABLE_SIZES = [4, 5, 6, 7, 8, 9, 10, 11, 12].map((value) => ({
  value,
  label: String(value),
}));
const USUAL_SIZE = 9;

export function SeatsTab(): ReactElement {
  const { game, isHost, mySeat, nameOf, act } = useCurrentGame();
  const { stillIn } = standingsOf(game);
  const { draw } = playOf(game);
  const [chairsPerTable, setChairsPerTable] = useState(draw?.chairsPerTable ?? USUAL_SIZE);
  const [isRedrawing, setIsRedrawing] = useState(false);
  const [movingId, setMovingId] = useState<string | null>(null);

  const drawSeats = async (): Promise<void> => {
    await act({ type: 'drawSeats', chairsPerTable });
    setIsRedrawing(false);
  };
  const tableCount = count(Math.ceil(stillIn.length / chairsPerTable), 'table');
  const sizeChoice = (
    <Labelled label="Seats at a table" hint={`${count(stillIn.length, 'player')} at ${tableCount}`}>
      <ChipChoice
        label="Seats at a table"
        options={TABLE_SIZES}
        value={chairsPerTable}
        onChange={setChairsPerTable}
      />
    </Labelled>
  );

  if (!draw) {
    return (
      <Card>
        {sizeChoice}
        <Button icon={Shuffle} label="Draw seats" onPress={drawSeats} />
      </Card>
    );
  }
  return (
    <>
      {[...tablesInUse(draw, new Set(stillIn))].map(([table, chairs]) => (
        <Section key={table} title={dotted(`Table ${table}`, count(chairs.length, 'player'))}>
          <List>
            {chairs.map(({ seatId, chair }) => (
              <ListRow
                key={seatId}
                title={dotted(nameOf(seatId), seatId === mySeat?.id && 'you')}
                trailing={<Text figures tone="muted">{`Seat ${chair}`}</Text>}
                onPress={isHost ? () => setMovingId(seatId) : undefined}
              />
            ))}
          </List>
        </Section>
      ))}
      {isHost && (
        <Button
          kind="quiet"
          icon={Shuffle}
          label="Draw again"
          onPress={() => setIsRedrawing(true)}
        />
      )}
      {isHost && movingId && <RunSheet seatId={movingId} onClose={() => setMovingId(null)} />}
      {isHost && isRedrawing && (
        <ConfirmSheet
          title="Draw seats again?"
          message="Everyone who is still in gets a new seat."
          confirm={{ kind: 'gold', label: 'Draw seats', onPress: drawSeats }}
          onClose={() => setIsRedrawing(false)}
        >
          {sizeChoice}
        </ConfirmSheet>
      )}
    </>
  );
}
