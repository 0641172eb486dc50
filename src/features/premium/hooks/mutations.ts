import { repository } from '@/infrastructure/database';
import type { Entitlement } from '@/shared/domain/person.types';
import { useWrite, type Writer } from '@/shared/hooks/useWrite';

import type { StoreProblem } from '../services/storeRequests';

/** Puts a request to the store, and keeps the entitlement that it grants. `onAnswer` gets null for one. */
export const useAskStore = (
  onAnswer: (problem: StoreProblem | null) => void,
): Writer<() => Promise<Entitlement | StoreProblem>> =>
  useWrite('entitlement.save', async (request: () => Promise<Entitlement | StoreProblem>) => {
    const answer = await request();
    if (typeof answer === 'string') return onAnswer(answer);
    await repository.entitlement.save(answer);
    return onAnswer(null);
  });
