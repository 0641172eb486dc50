import type { UseQueryResult } from '@tanstack/react-query';

import { useLanguage } from '@/i18n';
import { repository, type AthleteOverview } from '@/infrastructure/database';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import type { Athlete } from '@/shared/domain/person.types';
import type { ProtocolId } from '@/shared/domain/protocol';
import { useStored } from '@/shared/hooks/useStored';

/** By name, with A2 before A10. */
export function useAthletes(): UseQueryResult<AthleteOverview[]> {
  const language = useLanguage();
  return useStored(['athletes', language], ['athletes', 'tests'], async () => {
    const { compare } = new Intl.Collator(language, { numeric: true });
    return (await repository.athletes.list()).sort((a, b) => compare(a.alias, b.alias));
  });
}

export const useAthlete = (id: string): UseQueryResult<Athlete | null> =>
  useStored(['athlete', id], ['athletes'], () => repository.athletes.get(id));

/** Newest first, with the ids of those that are their protocol's baseline. */
export const useAthleteTests = (
  id: string,
): UseQueryResult<{ tests: KickTestSummary[]; baselines: string[] }> =>
  useStored(['athleteTests', id], ['tests'], async () => {
    const tests = await repository.tests.list(id);
    const protocols = [...new Set<ProtocolId>(tests.map(({ protocol }) => protocol.id))];
    const baselines = await Promise.all(protocols.map((protocol) => repository.tests.baseline(id, protocol)));
    return { tests, baselines: baselines.flatMap((test) => test?.id ?? []) };
  });
