import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { Topic } from '@/infrastructure/database';

/**
 * The base of each feature's query hooks. It reads again after a write that changed one of `reads`.
 * `keepLast` holds the old answer while the key changes.
 */
export function useStored<T>(
  key: QueryKey,
  reads: readonly Topic[],
  read: () => Promise<T>,
  options?: { keepLast: boolean },
): UseQueryResult<T> {
  return useQuery({
    queryKey: key,
    queryFn: read,
    meta: { reads },
    placeholderData: options?.keepLast ? keepPreviousData : undefined,
  });
}
