import { distinctNames, findSeat, type Game, NOT_HOST } from '@homepoker/core';
import { Spectator, type WatchedState } from '@homepoker/sync/spectator';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactElement, type ReactNode, useEffect, useMemo, useSyncExternalStore } from 'react';
import { type Clock, ClockContext } from '@/data/clock';
import { ports } from '@/data/ports';
import { type CurrentGame, CurrentGameProvider } from '@/features/game/current-game';
import { onNetworkHint } from '@/platform/network';
import { money } from '@/ui/money';
import { Loading, Placeholder } from '@/ui/placeholder';

export interface Watched extends WatchedState {
  readonly clock: Clock;
}

/** The game behind a watch link, kept live, and the server's time. */
export function useWatchedGame(code: string): Watched {
  const spectator = useMemo(() => new Spectator(ports, code), [code]);
  useEffect(() => onNetworkHint((hint) => spectator.networkChanged(hint)), [spectator]);
  const state = useSyncExternalStore(spectator.subscribe, spectator.state);
  // The first answer measures the clock, so nothing is timed by the device's own.
  return {
    ...state,
    game: state.connection === 'connecting' ? null : state.game,
    clock: spectator.clock,
  };
}

interface WatchedGameProps {
  readonly game: Game;
  readonly clock: Clock;
  /** The seat that the spectator says is theirs. */
  readonly mySeatId?: string;
  readonly children: ReactNode;
}

/** Lets the game's own components draw a watched game, read-only. */
export function WatchedGame({ game, clock, mySeatId, children }: WatchedGameProps): ReactElement {
  const current = useMemo((): CurrentGame => {
    const names = distinctNames(game.seats);
    return {
      game,
      isHost: false,
      mySeat: findSeat(game, mySeatId ?? ''),
      waiting: { entryIds: new Set(), seatIds: new Set(), actions: [] },
      nameOf: (seatId) => names.get(seatId) ?? 'A player',
      money: (amount) => money(amount, game.currency),
      check: () => NOT_HOST,
      act: () => Promise.resolve(false),
      attempt: () => Promise.resolve(NOT_HOST),
    };
  }, [game, mySeatId]);
  return (
    <ClockContext value={clock}>
      <CurrentGameProvider value={current}>{children}</CurrentGameProvider>
    </ClockContext>
  );
}

/** Stands in while there is no game to show. */
export function NothingToWatch({ connection }: Pick<Watched, 'connection'>): ReactElement {
  if (connection === 'linkOff') {
    return (
      <Placeholder icon={Unlink} title="This link is off" detail="Ask the host for a new one." />
    );
  }
  if (connection !== 'offline') return <Loading />;
  return (
    <Placeholder
      icon={CloudOff}
      title="No connection"
      detail="The game will open as soon as you have one."
    />
  );
}
