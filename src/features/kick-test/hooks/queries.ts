import type { UseQueryResult } from '@tanstack/react-query';

import { repository } from '@/infrastructure/database';
import type { KickTest } from '@/shared/domain/kickTest.types';
import { PROTOCOL_IDS, type ProtocolId } from '@/shared/domain/protocol';
import { useStored } from '@/shared/hooks/useStored';

import type { TestFile } from '../domain/comparison';
import { readDraft } from '../services/draft';

export const useSavedTest = (id: string): UseQueryResult<KickTest | null> =>
  useStored(['savedTest', id], ['tests'], () => repository.tests.get(id));

export const useDraftTest = (): UseQueryResult<KickTest | null> =>
  useStored(['draftTest'], ['drafts'], readDraft);

/** All of one subject's tests, by protocol. An `athleteId` of null means the owner. */
export const useTestFiles = (athleteId: string | null): UseQueryResult<Record<ProtocolId, TestFile>> =>
  useStored(['testFiles', athleteId], ['tests'], async () => {
    const all = (await repository.tests.list(athleteId)).reverse();
    const files = {} as Record<ProtocolId, TestFile>;
    for (const id of PROTOCOL_IDS) {
      const tests = all.filter(({ protocol }) => protocol.id === id);
      files[id] = {
        tests,
        baseline: tests.length > 0 ? await repository.tests.baseline(athleteId, id) : null,
      };
    }
    return files;
  });
