import {
  isRefusal,
  nameKey,
  type Player,
  playerOf,
  type Refusal,
  refuse,
  splitNames,
} from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useTable } from '@/data/home';
import { TableSetupRow } from '@/features/chips/setup-row';
import { GameMenu } from '@/features/game-menu/game-menu';
import { useCurrentGame } from '@/features/game/current-game';
import { readPlayers, sittingOut, unseated } from '@/features/game/newcomers';
import { PeoplePicker } from '@/features/game/people-picker';
import { InviteButton } from '@/features/game/share-game';
import { describeStakes } from '@/features/game/wording';
import { CancelGameSheet } from '@/features/scheduling/cancel-game-sheet';
import { ScheduleCard } from '@/features/scheduling/schedule-card';
import { AppScreen } from '@/features/shell/app-screen';
import { GameSetupRows } from '@/features/tournament/game-setup';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Column } from '@/ui/layout';
import { count } from '@/ui/words';
import { GuestList } from './guest-list';
import { TickLastPlayers } from './last-players';
import { MemberLobby } from './member-lobby';

export function LobbyScreen(): ReactElement {
  return useCurrentGame().isHost ? <HostLobby /> : <MemberLobby />;
}

function HostLobby(): ReactElement {
  const { game, money, act, attempt } = useCurrentGame();
  const table = useTable(game.tableId);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [isCancelling, setIsCancelling] = useState(false);
  const ticked = game.seats.filter(({ rsvp }) => rsvp === 'yes').map(playerOf);

  // A host who lists everyone at the table must not buy a member in twice.
  function typedPlayers(): Player[] | Refusal {
    const players = readPlayers(
      game,
      typed,
      sittingOut(game, table, new Set(ticked.map(({ id }) => id))),
    );
    if (isRefusal(players)) return players;
    const guestNames = players.flatMap(({ kind, name }) => (kind === 'guest' ? nameKey(name) : []));
    const twin = ticked.find(
      ({ kind, name }) => kind === 'member' && guestNames.includes(nameKey(name)),
    );
    return twin
      ? refuse(
          'invalid',
          `${twin.name} is already going. For another ${twin.name}, add an initial.`,
        )
      : players;
  }

  async function add(players: Player[] | Refusal): Promise<void> {
    const refusal = Array.isArray(players)
      ? await attempt({ type: 'invite', players, rsvp: 'yes' })
      : players;
    setError(refusal?.message);
    // Whatever was typed meanwhile is the next name.
    if (!refusal) setTyped((now) => (now.startsWith(typed) ? now.slice(typed.length) : now));
  }

  // Names still in the field are meant to play too.
  async function start(): Promise<void> {
    const more = typedPlayers();
    if (isRefusal(more)) setError(more.message);
    else await act({ type: 'start', players: [...ticked, ...more] });
  }

  const hasNobodyToTick =
    game.scheduledAt === null && game.seats.length + unseated(game, table).length === 1;
  const playing = ticked.length + splitNames(typed).length;
  return (
    <AppScreen
      title={game.name}
      subtitle={describeStakes(game)}
      actions={
        <>
          <InviteButton />
          <GameMenu />
        </>
      }
      aside={
        <>
          <GuestList />
          <GameSetupRows />
          <Button kind="quiet" label="Cancel game" onPress={() => setIsCancelling(true)} />
        </>
      }
      footer={
        <Button
          kind="gold"
          label="Start"
          note={
            count(playing, 'player') + (game.type === 'diwali' ? '' : `, ${money(game.buyIn)} each`)
          }
          onPress={start}
        />
      }
    >
      <ScheduleCard />
      <TableSetupRow />
      {game.mode !== 'dealt' && (
        <Column gap="m">
          <Field
            label="Add guests"
            placeholder="Ben, Carla, Dev"
            hint="Separate names with commas. Guests need no account."
            autoFocus={hasNobodyToTick}
            autoCapitalize="words"
            autoComplete="off"
            submitBehavior="submit"
            blurOnSubmit={false}
            value={typed}
            error={error}
            onChangeText={setTyped}
            onSubmitEditing={() => void add(typedPlayers())}
            action={<Button compact label="Add" onPress={() => add(typedPlayers())} />}
          />
          <TickLastPlayers />
          <PeoplePicker
            people={unseated(game, table).filter(({ kind }) => kind === 'guest')}
            search={typed}
            onPick={(player) => add([player])}
          />
        </Column>
      )}
      {isCancelling && <CancelGameSheet onClose={() => setIsCancelling(false)} />}
    </AppScreen>
  );
}
