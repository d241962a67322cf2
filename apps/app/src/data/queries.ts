import type { Route, RouteInput, RouteReply } from '@homepoker/protocol';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { refresh } from './refresh';
import type { Answered } from './saved-replies';
import { useSession } from './session';

/** Reads a route, and reads it again whenever the server says that something changed. */
export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
): UseQueryResult<RouteReply<R>> {
  const { api } = useSession();
  return useQuery({ queryKey: [route, input], queryFn: () => api(route, input), gcTime: 0 });
}

/**
 * The same, starting from the last reply that this device saved. A row of a long list passes
 * `select`, so that it is redrawn only when its own part changes.
 */
export function useSavedQuery<R extends Route, Part = Answered<RouteReply<R>>>(
  route: R,
  input: RouteInput<R>,
  select?: (answered: Answered<RouteReply<R>>) => Part,
): UseQueryResult<Part> {
  const { api, saved } = useSession();
  const name = `${route} ${JSON.stringify(input)}`;
  return useQuery({
    queryKey: [name],
    initialData: () => saved.get<RouteReply<R>>(name),
    initialDataUpdatedAt: 0,
    select,
    async queryFn() {
      const answered = { askedAt: Date.now(), reply: await api(route, input) };
      await saved.set(name, answered);
      return answered;
    },
  });
}

/** A change that needs a connection. It succeeds once the screens show it. */
export function useApiMutation<R extends Route>(
  route: R,
  onDone?: (reply: RouteReply<R>) => unknown,
): UseMutationResult<RouteReply<R>, Error, RouteInput<R>> {
  const { api, queries } = useSession();
  return useMutation({
    mutationFn: (input: RouteInput<R>) => api(route, input),
    async onSuccess(reply) {
      await refresh(queries);
      await onDone?.(reply);
    },
  });
}
