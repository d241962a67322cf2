import type { Route, RouteInput, RouteReply, User } from '@homepoker/protocol';
import { SyncClient } from '@homepoker/sync';
import { QueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { onNetworkHint } from '@/platform/network';
import { storage } from '@/platform/storage';
import { accountStore, saveAccount, updateAccount } from './account';
import { ApiError, request } from './api';
import { ports } from './ports';
import { refresh } from './refresh';
import { SavedReplies } from './saved-replies';
import { revokeSession } from './sign-outs';

/** Everything that the app holds for the signed-in user. */
export interface Session {
  readonly client: SyncClient;
  readonly queries: QueryClient;
  readonly saved: SavedReplies;
  readonly api: <R extends Route>(route: R, input: RouteInput<R>) => Promise<RouteReply<R>>;
  readonly close: () => void;
}

export async function openSession(userId: string): Promise<Session> {
  const [client, saved] = await Promise.all([
    SyncClient.open(ports, userId),
    SavedReplies.load(userId),
  ]);
  // The sync client knows when the server is back, so queries neither pause nor retry by themselves.
  const queries = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 5_000 },
      mutations: { networkMode: 'always' },
    },
  });

  let token: string | null = null;
  const followToken = (): void => {
    const account = accountStore.getState();
    const next = account?.user.id === userId ? account.session : null;
    if (next !== token) client.setSession((token = next));
  };
  followToken();

  const stops = [
    accountStore.subscribe(followToken),
    onNetworkHint((mayBeOnline) => client.networkChanged(mayBeOnline)),
    client.on('home', () => void refresh(queries)),
    client.on('change', () => {
      if (token !== null && client.connection === 'signedOut')
        void updateAccount(userId, { session: null });
    }),
  ];

  return {
    client,
    queries,
    saved,
    async api(route, input) {
      const sentWith = token;
      return request(route, input, sentWith).catch((error: unknown) => {
        if (error instanceof ApiError && error.status === 401 && sentWith === token)
          client.setSession(null);
        throw error;
      });
    },
    close() {
      for (const stop of stops) stop();
      client.close();
      saved.close();
      queries.clear();
    },
  };
}

/** Ends the sign-in and clears the user's games from this device. */
export async function signOut(session: Session, unsent: 'keep' | 'discard'): Promise<void> {
  const { userId, outboxKey } = session.client;
  session.close();
  const token = accountStore.getState()?.session;
  if (token) await revokeSession(token);
  await saveAccount(null);
  const keys = (await storage.keys()).filter(
    (key) => key.startsWith(`${userId}/`) && !(unsent === 'keep' && key === outboxKey),
  );
  await Promise.all(keys.map((key) => storage.remove(key)));
}

export const SessionContext = createContext<{ session: Session; user: User } | null>(null);

function useSignedIn(): { session: Session; user: User } {
  const signedIn = useContext(SessionContext);
  if (!signedIn) throw new Error('This screen must be inside the signed-in layout');
  return signedIn;
}

export function useSession(): Session {
  return useSignedIn().session;
}

export function useUser(): User {
  return useSignedIn().user;
}

/** Follows one value of the sync client. `select` must return the same object while nothing changes. */
export function useSync<Value>(select: (client: SyncClient) => Value): Value {
  const { client } = useSession();
  const subscribe = useCallback((listener: () => void) => client.on('change', listener), [client]);
  return useSyncExternalStore(subscribe, () => select(client));
}
