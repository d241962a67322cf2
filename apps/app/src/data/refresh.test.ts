import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { refresh } from './refresh';

test("a change announced during a screen's first read is not lost", async () => {
  const queries = new QueryClient();
  let onServer = 'before';
  const screen = new QueryObserver(queries, { queryKey: ['home'], queryFn: async () => onServer });
  const leave = screen.subscribe(() => {});
  onServer = 'after';
  await refresh(queries);
  expect(screen.getCurrentResult().data).toBe('after');
  leave();
  queries.clear();
});
