import {
  type Action,
  freeChairAt,
  isUndone,
  playOf,
  standingsOf,
  tablesInUse,
  tournamentOf,
} from '@homepoker/core';
import type { ReactElement } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { ErrorText, Labelled } from '@/ui/field';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Steady } from '@/ui/steady';
import { useSave } from '@/ui/use-save';
import { count, dotted } from '@/ui/words';
import { useEntryClosed } from './use-clock-reading';
import { chairName } from './words';

interface RunSheetProps {
  readonly seatId: string;
  readonly onBustOut?: () => void;
  readonly onStatement?: (seatId: string) => void;
  readonly onClose: () => void;
}

/** All that the host can do for one player. */
export function RunSheet({ seatId, onBustOut, onStatement, onClose }: RunSheetProps): ReactElement {
  const { game, nameOf, money, check, attempt } = useCurrentGame();
  const { error, run } = useSave();
  const { rebuy, addOn } = tournamentOf(game);
  const { stillIn, isOver } = standingsOf(game);
  const { draw } = playOf(game);
  const isIn = stillIn.includes(seatId) && !isOver;
  const save = async (action: Action): Promise<void> => {
    if (await run(() => attempt(action))) onClose();
  };

  const tables = draw && isIn ? tablesInUse(draw, new Set(stillIn)) : null;
  const chair = tables && draw?.chairs.find((each) => each.seatId === seatId);
  const moves = [...(tables ?? [])].flatMap(([table, seated]) =>
    tables && table !== chair?.table && seated.length < (draw?.chairsPerTable ?? 0)
      ? freeChairAt(tables, table, seatId)
      : [],
  );
  const buyIn = game.entries.find(
    (entry) => entry.kind === 'buyin' && entry.seatId === seatId && !isUndone(entry),
  );
  const withdrawal = buyIn && ({ type: 'undo', entryId: buyIn.id } as const);
  // Once entry has closed, a slip of the thumb could not be put right.
  const isEntryOpen = useEntryClosed(game) === null;
  const topUps = [
    { kind: 'rebuy', label: 'Rebuy', topUp: rebuy },
    { kind: 'addon', label: 'Add-on', topUp: addOn },
  ] as const;
  return (
    <Sheet title={nameOf(seatId)} subtitle={chair ? chairName(chair) : undefined} onClose={onClose}>
      <Steady>
        {topUps.map(({ kind, label, topUp }) => {
          if (!topUp || !isIn) return null;
          const action = { type: 'topUp', seatId, kind } as const;
          const refusal = check(action);
          const note = refusal?.message ?? dotted(money(topUp.price), count(topUp.chips, 'chip'));
          return (
            <Button
              key={kind}
              {...{ label, note }}
              disabled={refusal !== null}
              onPress={() => save(action)}
            />
          );
        })}
        {isIn && onBustOut && (
          <Button
            label="Knocked out"
            note="By whom, and who else went out on the hand"
            onPress={onBustOut}
          />
        )}
        {moves.length > 0 && (
          <Labelled label="Move to">
            <Row wrap>
              {moves.map((to) => (
                <Chip
                  key={to.table}
                  label={chairName(to)}
                  onPress={() => save({ type: 'moveSeats', chairs: [to] })}
                />
              ))}
            </Row>
          </Labelled>
        )}
        {isEntryOpen && withdrawal && !check(withdrawal) && (
          <Button
            kind="quiet"
            label="Did not play"
            note={`Undoes the ${money(buyIn.amount)} buy-in`}
            onPress={() => save(withdrawal)}
          />
        )}
        {onStatement && (
          <Button
            kind="quiet"
            label="Money in and out"
            onPress={() => {
              onClose();
              onStatement(seatId);
            }}
          />
        )}
      </Steady>
      <ErrorText>{error}</ErrorText>
    </Sheet>
  );
}
