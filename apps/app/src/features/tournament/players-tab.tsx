import { type Chair, playOf, type Standing, standingsOf, tournamentOf } from '@homepoker/core';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useCallback, useState } from 'react';
import { type CurrentGame, useCurrentGame } from '@/features/game/current-game';
import { matchesSearch, MOST_WITHOUT_SEARCH } from '@/features/game/person-choice';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/choices';
import { Field } from '@/ui/field';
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

export function PlayersTab(props: PlayersTabProps & OutFilter): ReactElement {
  const { onStatement, onLateEntry, hidesOut, onHideOut } = props;
  const current = useCurrentGame();
  const { game, isHost, mySeat, waiting, nameOf, act } = current;
  const { bounty, reentryAllowed, rebuy } = tournamentOf(game);
  const { players, isOver } = standingsOf(game);
  const whyClosed = useEntryClosed(game);
  const [search, setSearch] = useState('');
  const [open, setOpen] = useState<{ tap: RowTap; seatId: string } | null>(null);
  const close = (): void => setOpen(null);

  const onTap = useCallback(
    (tap: RowTap, seatId: string): void => {
      // Bust out and Re-enter take each other's place.
      if (tap === 'bustOut' || tap === 'reenter') noteUncovered();
      if (tap === 'reenter') void act({ type: 'reenter', seatId });
      else if (tap === 'rebuy') void act({ type: 'topUp', seatId, kind: 'rebuy' });
      else if (tap === 'bustOut' && bounty === 0)
        void act({ type: 'bustOut', out: [{ seatId, winnerIds: [], stack: null }] });
      else if (tap === 'statement') onStatement?.(seatId);
      else setOpen({ tap, seatId });
    },
    [act, bounty, onStatement, setOpen],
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
      {players.size > MOST_WITHOUT_SEARCH && (
        <Field
          label={`Search ${count(players.size, 'player')}`}
          placeholder="Name"
          autoComplete="off"
          selectTextOnFocus
          value={search}
          onChangeText={setSearch}
          action={<Checkbox label="Still in" checked={hidesOut} onChange={onHideOut} />}
        />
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
      {isHost && !whyClosed && onLateEntry && (
        <Button icon={UserPlus} label="Late entry" onPress={onLateEntry} />
      )}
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
