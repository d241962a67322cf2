import {
  type Action,
  type Chair,
  type Game,
  playOf,
  type Standing,
  standingsOf,
  tournamentOf,
} from '@homepoker/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { type CurrentGame, useCurrentGame, useGameOnPress } from '@/features/game/current-game';
import { matchesSearch, MOST_WITHOUT_SEARCH } from '@/features/game/person-choice';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/choices';
import { BareField } from '@/ui/field';
import { List } from '@/ui/layout';
import { noteUncovered, Steady } from '@/ui/steady';
import { Text } from '@/ui/text';
import { count, dotted } from '@/ui/words';
import { KnockoutSheet } from './knockout-sheet';
import { inNameOrder } from './name-order';
import { placeName } from './place-name';
import { PlayerRow, type PlayerRowProps, type RowTap } from './player-row';
import { RunSheet } from './run-sheet';
import { useEntryClosed } from './use-clock-reading';
import { chairName, describeEntry } from './words';

export interface PlayersTabProps {
  /** Opens the lines of a player's figure. */
  readonly onStatement?: (seatId: string) => void;
  readonly onLateEntry?: () => void;
}

function describeRun(
  run: Standing,
  chair: Chair | undefined,
  isFinal: boolean,
  { money }: CurrentGame,
): string {
  const { bustOut, entries, rebuys, hasAddOn, knockouts, bountiesWon, prize } = run;
  const place = placeName(run);
  return (
    dotted(
      bustOut && 'Out',
      place && (isFinal ? place : `${place} so far`),
      prize > 0 && `${money(prize)} prize`,
      knockouts > 0 && count(knockouts, 'knockout'),
      bountiesWon > 0 && money(bountiesWon),
      entries > 1 && `${entries} entries`,
      rebuys > 0 && count(rebuys, 'rebuy'),
      hasAddOn && 'Add-on',
      chair && !place && chairName(chair),
    ) || 'Playing'
  );
}

interface OutFilter {
  readonly hidesOut: boolean;
  readonly onHideOut: (hidesOut: boolean) => void;
}

interface SearchProps extends OutFilter {
  readonly search: string;
  readonly onSearch: (search: string) => void;
}

const Search = memo(function Search(props: SearchProps): ReactElement {
  const { search, onSearch, hidesOut, onHideOut } = props;
  return (
    <BareField
      label="Search players"
      placeholder="Search"
      autoComplete="off"
      selectTextOnFocus
      value={search}
      onChangeText={onSearch}
      action={<Checkbox label="Still in" checked={hidesOut} onChange={onHideOut} />}
    />
  );
});

const LateEntry = memo(function LateEntry({
  onPress,
}: {
  readonly onPress: () => void;
}): ReactElement {
  return <Button icon={UserPlus} label="Late entry" onPress={onPress} />;
});

/** What a row's button records at once. Null where the host must say who won the bounty. */
function actionFor(tap: RowTap, seatId: string, game: Game): Action | null {
  if (tap === 'reenter') return { type: 'reenter', seatId };
  if (tap === 'rebuy') return { type: 'topUp', seatId, kind: 'rebuy' };
  if (tap !== 'bustOut') return null;
  const hasBounty = tournamentOf(game).bounty > 0;
  const winnerIds = hasBounty ? standingsOf(game).stillIn.filter((id) => id !== seatId) : [];
  return winnerIds.length > 1
    ? null
    : { type: 'bustOut', out: [{ seatId, winnerIds, stack: null }] };
}

export function PlayersTab(props: PlayersTabProps & OutFilter): ReactElement {
  const { onStatement, onLateEntry, hidesOut, onHideOut } = props;
  const current = useCurrentGame();
  const { game, isHost, mySeat, waiting, nameOf } = current;
  const latest = useGameOnPress();
  const { reentryAllowed, rebuy } = tournamentOf(game);
  const { players, isOver } = standingsOf(game);
  const whyClosed = useEntryClosed(game);
  const [search, setSearch] = useState('');
  const [open, setOpen] = useState<{ tap: RowTap; seatId: string } | null>(null);
  const close = (): void => setOpen(null);

  const onTap = useCallback(
    (tap: RowTap, seatId: string): void => {
      if (tap === 'statement') return onStatement?.(seatId);
      const action = actionFor(tap, seatId, latest().game);
      if (!action) return setOpen({ tap, seatId });
      // Bust out and Re-enter take each other's place. Covering them any sooner costs a frame.
      void latest()
        .act(action)
        .then(tap === 'rebuy' ? undefined : noteUncovered);
    },
    [latest, onStatement, setOpen],
  );

  function mainFor({ bustOut }: Standing): PlayerRowProps['main'] {
    if (!isHost) return null;
    if (bustOut) return reentryAllowed && !whyClosed ? 'reenter' : null;
    return isOver || game.holdem ? null : 'bustOut';
  }

  function opensFor({ place }: Standing): PlayerRowProps['opens'] {
    if (!onStatement) return null;
    return isHost && place === null ? 'choices' : 'statement';
  }

  const chairs = new Map(playOf(game).draw?.chairs.map((chair) => [chair.seatId, chair]));
  const isMe = (seatId: string): boolean => seatId === mySeat?.id && !isHost;
  const shown = inNameOrder(players.keys(), current)
    .sort((a, b) => Number(isMe(b)) - Number(isMe(a)))
    .flatMap((seatId) => players.get(seatId) ?? [])
    .filter(
      ({ seatId, bustOut }) =>
        !(hidesOut && bustOut) && (!search || matchesSearch(nameOf(seatId), search)),
    );
  return (
    <>
      {(players.size > MOST_WITHOUT_SEARCH || search !== '' || hidesOut) && (
        <Search onSearch={setSearch} {...{ search, hidesOut, onHideOut }} />
      )}
      <Steady>
        <List>
          {shown.map((run) => (
            <PlayerRow
              key={run.seatId}
              seatId={run.seatId}
              name={nameOf(run.seatId)}
              isMe={isMe(run.seatId)}
              isOut={run.bustOut !== null}
              detail={describeRun(
                run,
                chairs.get(run.seatId),
                whyClosed !== null || !run.bustOut,
                current,
              )}
              isPending={waiting.seatIds.has(run.seatId)}
              opens={opensFor(run)}
              main={mainFor(run)}
              offersRebuy={rebuy !== null && !whyClosed && !run.bustOut}
              onTap={onTap}
            />
          ))}
        </List>
      </Steady>
      <Text variant="caption" tone="muted" centred>
        {shown.length === 0 ? 'Nobody matches.' : (whyClosed ?? `${describeEntry(game)}.`)}
      </Text>
      {isHost && !whyClosed && onLateEntry && <LateEntry onPress={onLateEntry} />}
      {isHost && open?.tap === 'bustOut' && <KnockoutSheet seatId={open.seatId} onClose={close} />}
      {isHost && open?.tap === 'choices' && (
        <RunSheet
          seatId={open.seatId}
          onBustOut={game.holdem ? undefined : () => setOpen({ ...open, tap: 'bustOut' })}
          onStatement={onStatement}
          onClose={close}
        />
      )}
    </>
  );
}
