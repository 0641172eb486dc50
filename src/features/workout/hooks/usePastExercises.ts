import { repository } from '@/infrastructure/database';
import { latestExercises, type Exercise } from '@/shared/domain/strength';
import { useStored } from '@/shared/hooks/useStored';

/** About two years of lifting twice a week. */
const SESSIONS_SEARCHED = 200;
const NONE: Exercise[] = [];

async function readExercises(): Promise<Exercise[]> {
  const sessions = await repository.sessions.strengthSets({ limit: SESSIONS_SEARCHED });
  return latestExercises(sessions.map(({ sets }) => sets));
}

/** Each exercise as it was last done. They only prefill a form, so a failed read is the same as none. */
export const usePastExercises = (): Exercise[] =>
  useStored(['pastExercises'], ['sessions'], readExercises).data ?? NONE;
