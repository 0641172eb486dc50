import type { UseQueryResult } from '@tanstack/react-query';

import { repository } from '@/infrastructure/database';
import type { Competition } from '@/shared/domain/wellness.types';
import { useToday } from '@/shared/hooks/useNow';
import { useStored } from '@/shared/hooks/useStored';

/** Earliest first. */
export const useCompetitions = (): UseQueryResult<Competition[]> =>
  useStored(['competitions'], ['competitions'], () => repository.competitions.list());

/** Today's, or else the next to come. */
export function useNextCompetition(): Competition | undefined {
  const today = useToday();
  return useCompetitions().data?.find(({ day }) => day >= today);
}
