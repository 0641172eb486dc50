import {
  hashKey,
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useRef, useState } from 'react';

import type { Topic } from '@/infrastructure/database';

import { drawInTurn, inTurn, showRead } from './frontFirst';

interface Options {
  /** Holds the old answer while the key changes. */
  keepLast?: boolean;
  /** Reads again at once also while its screen is covered, as a report is by the form that edits it. */
  eager?: boolean;
}

/**
 * The base of each feature's query hooks. It reads again after a write that changed one of `reads`. With none, it
 * reads once for each screen that opens, which suits what only fills a form.
 */
export function useStored<T>(
  key: QueryKey,
  reads: readonly Topic[],
  read: () => Promise<T>,
  { keepLast, eager }: Options = {},
): UseQueryResult<T> {
  const screen = use(NavigationContext);
  const name = hashKey(key);
  useEffect(() => showRead(name, eager ? undefined : screen), [name, eager, screen]);

  const [, setDraws] = useState(0);
  const stopWaiting = useRef<(() => void) | null>(null);
  useEffect(() => () => stopWaiting.current?.(), []);

  /** No properties: the screen is not told of the change now. */
  function holdBackIfCovered(): [] | undefined {
    if (eager || !screen || screen.isFocused()) return undefined;
    stopWaiting.current ??= drawInTurn(screen, () => {
      stopWaiting.current?.();
      stopWaiting.current = null;
      setDraws((draws) => draws + 1);
    });
    return [];
  }

  return useQuery({
    queryKey: key,
    queryFn: () => inTurn(name, read),
    meta: { reads },
    notifyOnChangeProps: holdBackIfCovered,
    placeholderData: keepLast ? keepPreviousData : undefined,
    ...(!reads.length && { gcTime: 0 }),
  });
}
