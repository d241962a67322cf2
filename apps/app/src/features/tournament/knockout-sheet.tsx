import { tournamentOf } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { ErrorText } from '@/ui/field';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Steady } from '@/ui/steady';
import { useSave } from '@/ui/use-save';
import { HandSheet } from './hand-sheet';
import { Rivals } from './rivals';

interface KnockoutSheetProps {
  readonly seatId: string;
  readonly onClose: () => void;
}

/** The usual knockout takes one tap on the winner. */
export function KnockoutSheet({ seatId, onClose }: KnockoutSheetProps): ReactElement {
  const { game, nameOf, money, attempt } = useCurrentGame();
  const { error, run } = useSave();
  const [isTangled, setIsTangled] = useState(false);
  const { bounty } = tournamentOf(game);
  if (isTangled) return <HandSheet seatId={seatId} onClose={onClose} />;

  async function save(...winnerIds: string[]): Promise<void> {
    if (await run(() => attempt({ type: 'bustOut', out: [{ seatId, winnerIds, stack: null }] })))
      onClose();
  }

  return (
    <Sheet
      title={`Who knocked out ${nameOf(seatId)}?`}
      subtitle={bounty > 0 ? `They win the ${money(bounty)} bounty` : undefined}
      onClose={onClose}
      footer={
        <Row>
          <Button
            grow
            label="Nobody"
            note={bounty > 0 ? 'Bounty to the pool' : 'Leave it unsaid'}
            onPress={() => save()}
          />
          <Button
            grow
            label="Several"
            note="Winners, or players out"
            onPress={() => setIsTangled(true)}
          />
        </Row>
      }
    >
      <Steady>
        <Rivals outIds={[seatId]}>
          {(id) => <Chip key={id} label={nameOf(id)} onPress={() => save(id)} />}
        </Rivals>
      </Steady>
      <ErrorText>{error}</ErrorText>
    </Sheet>
  );
}
