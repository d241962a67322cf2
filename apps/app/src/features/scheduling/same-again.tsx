import { distinctNames, type GameSummary, type LastGame, nameOn, RECORDING } from '@homepoker/core';
import type { Table } from '@homepoker/protocol';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { act } from '@/data/commands';
import { useSession, useUser } from '@/data/session';
import { describeStakes } from '@/features/game/wording';
import { newId } from '@/platform/ids';
import { deviceTimeZone } from '@/platform/locale';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/choices';
import { Icon } from '@/ui/icon';
import { Column, List } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { count, dotted } from '@/ui/words';
import { useLastGame } from './last-game';

/** A night planned for within this long is the one to start. */
const TONIGHT_MS = 12 * 3_600_000;

function SameAgainSheet({
  last,
  onClose,
}: {
  readonly last: LastGame;
  readonly onClose: () => void;
}): ReactElement {
  const { client } = useSession();
  const { id: hostId, displayName: hostName } = useUser();
  const [gameId] = useState(newId);
  const [absentIds, setAbsentIds] = useState<readonly string[]>([]);
  const [isStarting, setIsStarting] = useState(false);
  const players = last.players.filter(({ id }) => !absentIds.includes(id));

  async function start(): Promise<void> {
    setIsStarting(true);
    const now = { scheduledAt: null, timeZone: deviceTimeZone(), repeat: null, repeatFrom: null };
    const name = nameOn(last.setup.name, client.clock.now(), now.timeZone);
    const setup = { ...last.setup, ...now, name };
    if (!(await act(client, gameId, { type: 'createGame', setup, hostName }))) return onClose();
    if (!players.some(({ id }) => id === hostId)) {
      const host = { id: hostId, kind: 'member', name: hostName } as const;
      await act(client, gameId, { type: 'invite', players: [host], rsvp: 'no' });
    }
    // Refused, as when too few are left for the prizes, it waits in the lobby with them ticked.
    if (!(await act(client, gameId, { type: 'start', players })))
      await act(client, gameId, { type: 'invite', players, rsvp: 'yes' });
    router.push(`/game/${gameId}`);
    onClose();
  }

  return (
    <Sheet
      title="Same as last time"
      subtitle={describeStakes(last.setup)}
      onClose={onClose}
      footer={
        <Button
          kind="gold"
          label="Start"
          note={`${count(players.length, 'player')}. Others can join once it is live.`}
          disabled={players.length === 0}
          busy={isStarting}
          onPress={start}
        />
      }
    >
      <Column>
        {[...distinctNames(last.players)].map(([id, label]) => (
          <Checkbox
            key={id}
            label={label}
            checked={!absentIds.includes(id)}
            onChange={(isHere) =>
              setAbsentIds((ids) => (isHere ? ids.filter((other) => other !== id) : [...ids, id]))
            }
          />
        ))}
      </Column>
    </Sheet>
  );
}

interface SameAgainProps {
  readonly table: Table;
  readonly games: readonly GameSummary[];
}

/** From Home to a live game. It stands aside while the table has one on, or planned for tonight. */
export function SameAgain({ table, games }: SameAgainProps): ReactElement {
  const { clock } = useSession().client;
  const last = useLastGame(table);
  const [offered, setOffered] = useState<LastGame | null>(null);
  const hasGameOn = games.some(
    ({ tableId, status, scheduledAt }) =>
      tableId === table.id &&
      (RECORDING.includes(status) ||
        (status === 'scheduled' && Math.abs((scheduledAt ?? 0) - clock.now()) < TONIGHT_MS)),
  );
  return (
    <>
      {last && !hasGameOn && (
        <List>
          <ListRow
            leading={<Icon glyph={RotateCw} tone="accent" size={24} />}
            title="Same as last time"
            detail={dotted(table.name, count(last.players.length, 'player'))}
            trailing={<Icon glyph={ChevronRight} tone="muted" />}
            onPress={() => setOffered(last)}
          />
        </List>
      )}
      {offered && <SameAgainSheet last={offered} onClose={() => setOffered(null)} />}
    </>
  );
}
