import type { RouteInput, RouteReply } from '@homepoker/protocol';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useSession } from '@/data/session';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';

type PagedRoute = 'GET /api/history' | 'GET /api/rivals/:rivalId/games';
type PagedGame<R extends PagedRoute> = RouteReply<R>['games'][number];

/** Games a page at a time, starting from the first page as this device last saved it. */
export function usePagedGames<R extends PagedRoute>(
  route: R,
  input: RouteInput<R> & { readonly query: object },
): UseInfiniteQueryResult<PagedGame<R>[]> {
  const { api, saved } = useSession();
  const name = `${route} ${JSON.stringify(input)}`;
  return useInfiniteQuery({
    queryKey: [name],
    initialPageParam: undefined as string | undefined,
    initialData() {
      const first = saved.get<RouteReply<R>>(name);
      return first && { pages: [first.reply], pageParams: [undefined] };
    },
    initialDataUpdatedAt: 0,
    async queryFn({ pageParam: before }): Promise<RouteReply<R>> {
      const askedAt = Date.now();
      const reply = await api(route, { ...input, query: { ...input.query, before } });
      if (before === undefined) await saved.set(name, { askedAt, reply });
      return reply;
    },
    getNextPageParam: (page: RouteReply<R>) => page.next,
    select: ({ pages }) => pages.flatMap((page): PagedGame<R>[] => page.games),
  });
}

export function OlderGames({
  query,
}: {
  readonly query: UseInfiniteQueryResult<unknown>;
}): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <>
      <ErrorText>{query.isFetchNextPageError ? query.error.message : null}</ErrorText>
      <Button
        compact
        label="Show older games"
        busy={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </>
  );
}
