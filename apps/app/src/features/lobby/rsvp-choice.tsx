import { playerOf, type Rsvp, seatOfUser } from '@homepoker/core';
import type { ReactElement } from 'react';
import { act } from '@/data/commands';
import { useSession, useUser } from '@/data/session';
import { type Option, Segmented } from '@/ui/choices';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

const ANSWERS: readonly Option<Rsvp>[] = [
  { value: 'yes', label: 'Going' },
  { value: 'maybe', label: 'Maybe' },
  { value: 'no', label: "Can't" },
];
const WAITING: Option<Rsvp> = { value: 'yes', label: 'Waiting' };

export function RsvpChoice({
  gameId,
  value,
}: {
  readonly gameId: string;
  readonly value: Rsvp;
}): ReactElement {
  const { client } = useSession();
  const user = useUser();
  const answer = (rsvp: Rsvp): Promise<boolean> => {
    const { game } = client.game(gameId);
    const seat = game && seatOfUser(game, user.id);
    const player = seat
      ? playerOf(seat)
      : ({ id: user.id, kind: 'member', name: user.displayName } as const);
    return act(client, gameId, { type: 'rsvp', player, rsvp });
  };
  const isWaiting = value === 'waiting';
  return (
    <Column gap="s">
      <Segmented
        label="Are you going?"
        options={isWaiting ? [WAITING, ...ANSWERS.slice(1)] : ANSWERS}
        value={isWaiting ? 'yes' : value}
        onChange={answer}
      />
      {isWaiting && (
        <Text role="status" variant="caption" tone="pending">
          It is full. You are on the waiting list.
        </Text>
      )}
    </Column>
  );
}
