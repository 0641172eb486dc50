import type { UseQueryResult } from '@tanstack/react-query';

import { useLanguage } from '@/i18n';
import { repository } from '@/infrastructure/database';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import type { ProtocolId } from '@/shared/domain/protocol';
import { useStored } from '@/shared/hooks/useStored';

import type { SquadRow } from '../domain/squad';
import { readSquad } from '../services/readSquad';

/** While another protocol is being read, the last one's rows stay, and say which they are. */
export function useSquad(protocol: ProtocolId): UseQueryResult<{ protocol: ProtocolId; rows: SquadRow[] }> {
  const language = useLanguage();
  const read = async () => ({ protocol, rows: await readSquad(protocol, language) });
  return useStored(['squad', protocol, language], ['athletes', 'tests'], read, { keepLast: true });
}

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
