import type { UseQueryResult } from '@tanstack/react-query';

import { repository } from '@/infrastructure/database';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import { useStored } from '@/shared/hooks/useStored';

import type { References } from '../domain/comparison';

/** The baseline and the test before, both of this test's own subject. */
export function useReferences({ athleteId, startedAt }: KickTestSummary): UseQueryResult<References> {
  return useStored(['testReferences', athleteId, startedAt], async () => {
    const [baseline, [previous = null]] = await Promise.all([
      repository.tests.baseline(athleteId),
      repository.tests.list(athleteId, { until: startedAt - 1, limit: 1 }),
    ]);
    return { baseline, previous };
  });
}
