import type { UseQueryResult } from '@tanstack/react-query';

import { repository } from '@/infrastructure/database';
import { useStored } from '@/shared/hooks/useStored';

/** Of these tests, those that the device has, each with its athlete's id or null for the owner. */
export const useHolders = (ids: string[]): UseQueryResult<Map<string, string | null>> =>
  useStored(['testHolders', ids], ['tests'], async () => {
    const stored = await Promise.all(ids.map(repository.tests.get));
    return new Map(stored.flatMap((test) => (test ? [[test.id, test.athleteId] as const] : [])));
  });
