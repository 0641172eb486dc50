import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

/** Reads from the repository, and again after every write. `keepLast` holds the old answer while the key changes. */
export function useStored<T>(
  key: QueryKey,
  read: () => Promise<T>,
  options?: { keepLast: boolean },
): UseQueryResult<T> {
  return useQuery({
    queryKey: key,
    queryFn: read,
    placeholderData: options?.keepLast ? keepPreviousData : undefined,
  });
}
