import {
  type Action,
  type Amount,
  distinctNames,
  type Game,
  type Refusal,
  type Seat,
  seatOfUser,
} from '@homepoker/core';
import { type LocalGame, pendingEntryIds } from '@homepoker/sync';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { act, attempt } from '@/data/commands';
import { useSession } from '@/data/session';
import { useIsWaiting } from '@/features/shell/sync-status';
import { money } from '@/ui/money';

/** A game as its screens use it. */
export interface CurrentGame {
  readonly game: Game;
  readonly isHost: boolean;
  readonly mySeat: Seat | undefined;
  /** What to mark as Pending. Empty while the server is keeping up. */
  readonly waiting: {
    readonly entryIds: ReadonlySet<string>;
    readonly seatIds: ReadonlySet<string>;
    readonly actions: readonly Action[];
  };
  readonly nameOf: (seatId: string) => string;
  readonly money: (amount: Amount) => string;
  /** Why the action would be refused now. Buttons are enabled by this. */
  readonly check: (action: Action) => Refusal | null;
  /** Records the action, or shows why not. */
  readonly act: (action: Action) => Promise<boolean>;
  /** Records the action, or hands back why not, for a sheet to show beside its field. */
  readonly attempt: (action: Action) => Promise<Refusal | null>;
}

const NOTHING_WAITING: CurrentGame['waiting'] = {
  entryIds: new Set(),
  seatIds: new Set(),
  actions: [],
};

function waitingIn(game: Game, local: LocalGame): CurrentGame['waiting'] {
  const entryIds = pendingEntryIds(local);
  const seatIds = new Set(
    game.entries.filter(({ id }) => entryIds.has(id)).map(({ seatId }) => seatId),
  );
  return { entryIds, seatIds, actions: local.pending.map(({ action }) => action) };
}

// A store, since a changing context value makes React search every row for its readers.
const CurrentGameContext = createContext<StoreApi<CurrentGame> | null>(null);

interface CurrentGameProviderProps {
  readonly value: CurrentGame;
  readonly children: ReactNode;
}

export function CurrentGameProvider({ value, children }: CurrentGameProviderProps): ReactElement {
  const [store] = useState(() => createStore(() => value));
  useLayoutEffect(() => store.setState(value, true), [store, value]);
  return <CurrentGameContext value={store}>{children}</CurrentGameContext>;
}

function useGameStore(): StoreApi<CurrentGame> {
  const store = useContext(CurrentGameContext);
  if (!store) throw new Error('This must be inside a game screen');
  return store;
}

export function useCurrentGame(): CurrentGame {
  return useStore(useGameStore());
}

/** Only a part of the game, so that a frame is not redrawn for every entry. */
export function useGamePart<Part>(select: (current: CurrentGame) => Part): Part {
  return useStore(useGameStore(), useShallow(select));
}

/** For a button that needs the game only once it is pressed, and so need not be redrawn with it. */
export function useGameOnPress(): () => CurrentGame {
  return useGameStore().getState;
}

export function useCurrentGameValue(game: Game, local: LocalGame): CurrentGame {
  const { client } = useSession();
  const { id, seats } = game;
  const isWaiting = useIsWaiting(local.pending.length > 0);
  const names = useMemo(() => distinctNames(seats), [seats]);
  const actOnGame = useCallback((action: Action) => act(client, id, action), [client, id]);
  return {
    game,
    isHost: game.hostId === client.userId,
    mySeat: seatOfUser(game, client.userId),
    waiting: isWaiting ? waitingIn(game, local) : NOTHING_WAITING,
    nameOf: (seatId) => names.get(seatId) ?? 'A player',
    money: (amount) => money(amount, game.currency),
    check: (action) => client.check(id, action),
    act: actOnGame,
    attempt: (action) => attempt(client, id, action),
  };
}
