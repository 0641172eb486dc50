import type { UseQueryResult } from '@tanstack/react-query';

import { repository } from '@/infrastructure/database';
import type { DayKey } from '@/shared/domain/day';
import type { KickTest, KickTestSummary } from '@/shared/domain/kickTest.types';
import type { ProtocolId } from '@/shared/domain/protocol';
import { useStored } from '@/shared/hooks/useStored';

import type { References } from '../domain/comparison';

export const useSavedTest = (id: string): UseQueryResult<KickTest | null> =>
  useStored(['savedTest', id], ['tests'], () => repository.tests.get(id));

/** The baseline and the test before, both of this test's own subject and protocol. */
export function useReferences({
  athleteId,
  protocol,
  startedAt,
}: KickTestSummary): UseQueryResult<References> {
  return useStored(['testReferences', athleteId, protocol.id, startedAt], ['tests'], async () => {
    const [baseline, [previous = null]] = await Promise.all([
      repository.tests.baseline(athleteId, protocol.id),
      repository.tests.list(athleteId, { protocol: protocol.id, until: startedAt - 1, limit: 1 }),
    ]);
    return { baseline, previous };
  });
}

/** The owner's latest tests, newest first. */
export const useOwnTests = (query: {
  protocol: ProtocolId;
  from?: DayKey;
  limit: number;
}): UseQueryResult<{ tests: KickTestSummary[]; baseline: KickTestSummary | null }> =>
  useStored(['ownTests', query], ['tests'], async () => ({
    tests: await repository.tests.list(null, query),
    baseline: await repository.tests.baseline(null, query.protocol),
  }));
