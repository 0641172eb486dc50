import type { UseQueryResult } from '@tanstack/react-query';

import { useLanguage } from '@/i18n';
import { repository, type AthleteOverview } from '@/infrastructure/database';
import { useStored } from '@/shared/hooks/useStored';

/** By name, with A2 before A10. */
export function useAthletes(): UseQueryResult<AthleteOverview[]> {
  const language = useLanguage();
  return useStored(['athletes', language], async () => {
    const { compare } = new Intl.Collator(language, { numeric: true });
    return (await repository.athletes.list()).sort((a, b) => compare(a.alias, b.alias));
  });
}
