import { playerOf, type Rsvp, seatOfUser } from '@homepoker/core';
import type { ReactElement } from 'react';
import { act } from '@/data/commands';
import { useSession, useUser } from '@/data/session';
import { type Option, Segmented } from '@/ui/choices';

const ANSWERS: readonly Option<Rsvp>[] = [
  { value: 'yes', label: 'Going' },
  { value: 'maybe', label: 'Maybe' },
  { value: 'no', label: "Can't" },
];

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
  return <Segmented label="Are you going?" options={ANSWERS} value={value} onChange={answer} />;
}
