import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { logError } from '@/infrastructure/errorLog';

import { readDraft } from '../services/draft';

const DRAFT_ROUTE = '/test-draft';

/** At launch, brings back a result that was neither saved nor discarded. */
export function useReopenedTest(): void {
  const [launchedAt] = useState(usePathname());
  useEffect(() => {
    if (launchedAt === DRAFT_ROUTE) return;
    // A browser that reloads is still on the test's own screen, whose camera must not run on underneath.
    const open = launchedAt.startsWith('/test-') ? router.replace : router.push;
    readDraft()
      .then((draft) => draft && open(DRAFT_ROUTE))
      .catch((error) => logError('test.draft', error));
  }, [launchedAt]);
}
