import type { UseQueryResult } from '@tanstack/react-query';

import { repository } from '@/infrastructure/database';
import type { DayKey } from '@/shared/domain/day';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import type { SessionSummary } from '@/shared/domain/session.types';
import { useStored } from '@/shared/hooks/useStored';

export interface Training {
  sessions: SessionSummary[];
  tests: KickTestSummary[];
}

async function readTraining(from: DayKey, to: DayKey): Promise<Training> {
  const [sessions, tests] = await Promise.all([
    repository.sessions.list({ from, to }),
    repository.tests.list(null, { from, to }),
  ]);
  return { sessions, tests };
}

/** The owner's sessions and tests in a span of days. */
export const useTraining = (from: DayKey, to: DayKey): UseQueryResult<Training> =>
  useStored(['training', from, to], ['sessions', 'tests'], () => readTraining(from, to));
