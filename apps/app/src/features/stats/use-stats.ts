import type { Stats } from '@homepoker/protocol';
import type { UseQueryResult } from '@tanstack/react-query';
import { useSavedQuery } from '@/data/queries';
import type { Answered } from '@/data/saved-replies';
import { type Choices, filterOf } from './filter';

/** Every currency comes at once, so that switching between them needs no connection. */
export function useStats(choices: Choices): UseQueryResult<Answered<Stats>> {
  return useSavedQuery('GET /api/stats', { query: filterOf({ ...choices, currency: undefined }) });
}

/** The chosen currency, or else the most played. */
export function inCurrency<Part extends { readonly currency: string }>(
  parts: readonly Part[] | undefined,
  currency: string | undefined,
): Part | undefined {
  return parts?.find((part) => part.currency === currency) ?? parts?.[0];
}
