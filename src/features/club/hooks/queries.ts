import type { UseQueryResult } from '@tanstack/react-query';

import { useLanguage } from '@/i18n';
import { repository, type AthleteOverview } from '@/infrastructure/database';
import type { ClubAthlete } from '@/shared/domain/person.types';
import { useStored } from '@/shared/hooks/useStored';

import { toldApart } from '../domain/toldApart';

type Listed = AthleteOverview & ClubAthlete;

/** By name, with A2 before A10. */
export async function readAthletes(language: string): Promise<Listed[]> {
  const { compare } = new Intl.Collator(language, { numeric: true });
  return toldApart(await repository.athletes.list()).sort((a, b) => compare(a.alias, b.alias));
}

export function useAthletes(): UseQueryResult<Listed[]> {
  const language = useLanguage();
  return useStored(['athletes', language], ['athletes', 'tests'], () => readAthletes(language));
}

export const useAthlete = (id: string): UseQueryResult<ClubAthlete | null> =>
  useStored(
    ['athlete', id],
    ['athletes'],
    async () => toldApart(await repository.athletes.list()).find((athlete) => athlete.id === id) ?? null,
  );
