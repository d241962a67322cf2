import { booksOf } from '@homepoker/core';
import { memo, type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { Chip } from '@/ui/choices';
import { Card, Row, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTopFirst } from '@/ui/use-top-first';
import { GuestCodeSheet } from './guest-code-sheet';

interface GuestChipProps {
  readonly seatId: string;
  readonly name: string;
  readonly onOpen: (seatId: string) => void;
}

const GuestChip = memo(function GuestChip({ seatId, name, onOpen }: GuestChipProps): ReactElement {
  return <Chip label={name} spoken={`Code for ${name}`} onPress={() => onOpen(seatId)} />;
});

/** The host's way to send each guest of a closed game their code. */
export function GuestCodes(): ReactElement | null {
  const { game, isHost, nameOf } = useCurrentGame();
  const [openSeatId, setOpenSeatId] = useState<string | null>(null);
  const seatIds = booksOf(game).players.flatMap(({ seat }) =>
    seat.userId === null ? seat.id : [],
  );
  const shownIds = useTopFirst(seatIds);
  if (!isHost || seatIds.length === 0) return null;
  return (
    <Section title="Guest codes">
      <Card>
        <Text variant="caption" tone="muted">
          A code adds a guest’s results to their own account.
        </Text>
        <Row wrap>
          {shownIds.map((seatId) => (
            <GuestChip key={seatId} seatId={seatId} name={nameOf(seatId)} onOpen={setOpenSeatId} />
          ))}
        </Row>
      </Card>
      {openSeatId && seatIds.includes(openSeatId) && (
        <GuestCodeSheet seatId={openSeatId} onClose={() => setOpenSeatId(null)} />
      )}
    </Section>
  );
}
