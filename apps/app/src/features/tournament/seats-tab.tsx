import {
  hasHadBustOut,
  playOf,
  standingsOf,
  startOf,
  tablesInUse,
  UNSTARTED_CLOCK,
} from '@homepoker/core';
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
import { hasLargeText } from '@/ui/theme';
import { count, dotted } from '@/ui/words';
import { RunSheet } from './run-sheet';
import { useFromClock } from './use-clock-reading';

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

  // The clock starts with the game, but nobody can play before the first draw.
  const level = useFromClock(game, (reading) => reading.level);
  const holdsClock = !draw && level === 1 && !hasHadBustOut(game);

  const drawSeats = async (): Promise<void> => {
    setIsRedrawing(false);
    if (!(await act({ type: 'drawSeats', chairsPerTable })) || !holdsClock) return;
    const position = startOf(UNSTARTED_CLOCK);
    const isRunning = playOf(game).clock.runningSince !== null;
    await act({ type: isRunning ? 'pauseClock' : 'moveClock', position });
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
        <Button
          icon={Shuffle}
          label="Draw seats"
          note={holdsClock ? 'The clock waits while everyone sits down' : undefined}
          onPress={drawSeats}
        />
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
                detail={hasLargeText() && `Seat ${chair}`}
                trailing={!hasLargeText() && <Text figures tone="muted">{`Seat ${chair}`}</Text>}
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
