import { runningHand } from '@homepoker/holdem';
import { type ReactElement, useEffect } from 'react';
import { useApiQuery } from '@/data/queries';
import { QueryState } from '@/features/shell/query-state';
import { Text } from '@/ui/text';
import { HandReview } from './hand-review';
import { type ShownTable, youOr } from './seats';

interface LastHandProps {
  readonly dealerId: string;
  readonly shown: ShownTable;
}

/** The last finished hand of a dealt table, read again as each one ends. */
export function LastHand({ dealerId, shown }: LastHandProps): ReactElement {
  const query = useApiQuery('GET /api/dealt/:dealerId/last-hand', { params: { dealerId } });
  const { data, refetch } = query;
  const finished = shown.table.handsDealt - (runningHand(shown.table) ? 1 : 0);
  useEffect(() => void refetch({ cancelRefetch: false }), [finished, refetch]);
  if (finished === 0) return <Text tone="muted">Each hand is shown here once it ends.</Text>;
  return data ? <HandReview {...data} nameOf={youOr(shown)} /> : <QueryState query={query} />;
}
