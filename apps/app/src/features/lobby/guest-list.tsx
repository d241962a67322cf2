import { type Player, playerOf, type Rsvp, waitingList } from '@homepoker/core';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTable } from '@/data/home';
import { type CurrentGame, useCurrentGame } from '@/features/game/current-game';
import { unseated } from '@/features/game/newcomers';
import { RSVP_NAMES } from '@/features/game/wording';
import { describeGoing } from '@/features/scheduling/wording';
import { Avatar } from '@/ui/avatar';
import { IconButton } from '@/ui/button';
import { Tick } from '@/ui/choices';
import { List, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { noteUncovered, Steady } from '@/ui/steady';
import { dotted } from '@/ui/words';

interface Invitee {
  readonly player: Player;
  readonly label: string;
  readonly avatarUrl: string | null;
  readonly rsvp: Rsvp;
}

/** Members in the table's order, then everyone else, so that ticking a name never moves it. */
function useInvitees(): Invitee[] {
  const { game, nameOf } = useCurrentGame();
  const table = useTable(game.tableId);
  const members = new Map(table?.members.map((member, place) => [member.id, { ...member, place }]));
  const placeOf = ({ player }: Invitee): number => members.get(player.id)?.place ?? members.size;
  return [
    ...game.seats.map((seat) => ({
      player: playerOf(seat),
      label: nameOf(seat.id),
      avatarUrl: seat.avatarUrl,
      rsvp: seat.rsvp,
    })),
    ...unseated(game, table)
      .filter(({ kind }) => kind === 'member')
      .map((player): Invitee => ({
        player,
        label: player.name,
        avatarUrl: members.get(player.id)?.avatarUrl ?? null,
        rsvp: 'invited',
      })),
  ].sort((a, b) => placeOf(a) - placeOf(b));
}

// Only plain values and stable functions, so that a tick redraws one row.
type InviteeRowProps = Player &
  Pick<Invitee, 'label' | 'avatarUrl'> &
  Pick<CurrentGame, 'isHost' | 'act'> & {
    readonly detail: string;
    readonly isGoing: boolean;
    readonly canRemove: boolean;
  };

const InviteeRow = memo(function InviteeRow(props: InviteeRowProps): ReactElement {
  const { label, avatarUrl, isHost, act, detail, isGoing, canRemove, ...player } = props;
  if (!isHost)
    return (
      <ListRow
        title={label}
        detail={detail}
        leading={<Avatar name={player.name} url={avatarUrl} />}
      />
    );
  return (
    <ListRow
      role="checkbox"
      aria-checked={isGoing}
      title={label}
      detail={detail}
      leading={<Tick checked={isGoing} />}
      onPress={() => act({ type: 'invite', players: [player], rsvp: isGoing ? 'no' : 'yes' })}
      actions={
        canRemove && (
          <Steady>
            <IconButton
              label={`Remove ${label}`}
              icon={X}
              tone="muted"
              onPress={() => {
                noteUncovered();
                return act({ type: 'removeSeat', seatId: player.id });
              }}
            />
          </Steady>
        )
      }
    />
  );
});

export function GuestList(): ReactElement {
  const { game, isHost, act } = useCurrentGame();
  const invitees = useInvitees();
  const waitingIds = waitingList(game).map(({ id }) => id);
  const going = invitees.filter(({ rsvp }) => rsvp === 'yes').length;
  return (
    <Section title={describeGoing(going, game.seatLimit)}>
      <List>
        {invitees.map(({ player, label, avatarUrl, rsvp }) => {
          const isGameHost = player.id === game.hostId;
          const detail = dotted(
            RSVP_NAMES[rsvp],
            rsvp === 'waiting' && `number ${waitingIds.indexOf(player.id) + 1}`,
            player.kind === 'guest' && 'guest',
            isGameHost && 'host',
          );
          return (
            <InviteeRow
              key={player.id}
              {...player}
              {...{ label, detail, avatarUrl, isHost, act }}
              isGoing={rsvp === 'yes'}
              canRemove={!isGameHost && (player.kind === 'guest' || game.tableId === null)}
            />
          );
        })}
      </List>
    </Section>
  );
}
