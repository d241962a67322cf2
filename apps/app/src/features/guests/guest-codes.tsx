import { booksOf } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { Chip } from '@/ui/choices';
import { Card, Row, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { GuestCodeSheet } from './guest-code-sheet';

/** The host's way to send each guest of a closed game their code. */
export function GuestCodes(): ReactElement | null {
  const { game, isHost, nameOf } = useCurrentGame();
  const [openSeatId, setOpenSeatId] = useState<string | null>(null);
  const seatIds = booksOf(game).players.flatMap(({ seat }) =>
    seat.userId === null ? seat.id : [],
  );
  if (!isHost || seatIds.length === 0) return null;
  return (
    <Section title="Guest codes">
      <Card>
        <Text variant="caption" tone="muted">
          A code adds a guest’s results to their own account.
        </Text>
        <Row wrap>
          {seatIds.map((seatId) => (
            <Chip
              key={seatId}
              label={nameOf(seatId)}
              spoken={`Code for ${nameOf(seatId)}`}
              onPress={() => setOpenSeatId(seatId)}
            />
          ))}
        </Row>
      </Card>
      {openSeatId && seatIds.includes(openSeatId) && (
        <GuestCodeSheet seatId={openSeatId} onClose={() => setOpenSeatId(null)} />
      )}
    </Section>
  );
}
