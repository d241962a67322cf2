import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ApiError } from '@/data/api';
import { Button } from '@/ui/button';
import { Loading, Placeholder } from '@/ui/placeholder';

interface QueryStateProps {
  readonly query: { readonly error: Error | null; readonly refetch: () => unknown };
  /** What is missing, where it is only a part of the screen. */
  readonly what?: string;
}

/** Stands in for a query that has nothing to show yet. */
export function QueryState({ query, what = 'this' }: QueryStateProps): ReactElement {
  const { error, refetch } = query;
  if (!error) return <Loading />;
  if (error instanceof ApiError && error.status === 400)
    return (
      <Placeholder
        icon={SearchX}
        title="This link is not right"
        detail="It may have been cut short. Go back, or ask for it again."
      />
    );
  if (error instanceof ApiError && !error.isUnavailable)
    return <Placeholder icon={SearchX} title={error.message} />;
  return (
    <Placeholder icon={CloudOff} title={`Could not load ${what}`} detail={error.message}>
      <Button compact label="Try again" onPress={refetch} />
    </Placeholder>
  );
}
