import { UNFINISHED } from '@homepoker/core';
import type { Home, Table } from '@homepoker/protocol';
import { type LocalHome, overlayHome } from '@homepoker/sync';
import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { updateAccount } from './account';
import { useSavedQuery } from './queries';
import type { Answered } from './saved-replies';
import { useSession } from './session';

export function useHomeQuery(): UseQueryResult<Answered<Home>> {
  return useSavedQuery('GET /api/home', {});
}

/** Games and debts, with what this device has done since the server last answered. */
export function useLocalHome(): LocalHome {
  const { client } = useSession();
  const { data } = useHomeQuery();
  // Home stays mounted under a game, where every tap would draw it again.
  const [, setRevision] = useState(client.revision);
  useFocusEffect(
    useCallback(() => {
      const catchUp = (): void => setRevision(client.revision);
      catchUp();
      return client.on('change', catchUp);
    }, [client]),
  );
  return overlayHome(data?.reply ?? { games: [], debts: [] }, data?.askedAt ?? 0, client);
}

export function useTables(): readonly Table[] {
  return useHomeQuery().data?.reply.tables ?? [];
}

export function useTable(tableId: string | null): Table | undefined {
  return useTables().find(({ id }) => id === tableId);
}

/** Keeps the profile current, and every unfinished game on the device before the signal goes. */
export function useFollowHome(): void {
  const { client } = useSession();
  const { data, isFetchedAfterMount } = useHomeQuery();
  const freshUser = isFetchedAfterMount ? data?.reply.user : undefined;
  useEffect(() => {
    // The profile screen ends its own first run.
    if (freshUser?.hasProfile) void updateAccount(freshUser.id, { user: freshUser });
  }, [freshUser]);

  const gameIds = data?.reply.games
    .flatMap(({ id, status }) => (UNFINISHED.includes(status) ? id : []))
    .join(' ');
  useEffect(() => {
    const stops = gameIds ? gameIds.split(' ').map((gameId) => client.watch(gameId)) : [];
    return () => stops.forEach((stop) => stop());
  }, [client, gameIds]);
}
