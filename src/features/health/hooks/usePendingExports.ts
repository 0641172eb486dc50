import { repository } from '@/infrastructure/database';
import { usePreference } from '@/infrastructure/preferences';
import type { SessionSummary } from '@/shared/domain/session.types';
import { useStored } from '@/shared/hooks/useStored';

import { healthConnected } from '../store/health.store';

/** The sessions that wait for the health store, read again after every save. */
export function usePendingExports(): SessionSummary[] | undefined {
  const connected = usePreference(healthConnected);
  return useStored(['pendingExports', connected], ['exports'], async () =>
    connected ? repository.health.pendingExports() : [],
  ).data;
}
