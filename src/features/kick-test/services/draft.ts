import { repository } from '@/infrastructure/database';
import { logError } from '@/infrastructure/errorLog';
import type { KickTest } from '@/shared/domain/kickTest.types';

/** Null drops it. A failure costs only the safety net: the result is still on screen. */
export const keepDraft = (test: KickTest | null): Promise<void> =>
  repository.drafts.save('test', test).catch((error) => logError('test.draft', error));

/** The result that was on screen when the app was killed, unless its Save had gone through. */
export async function readDraft(): Promise<KickTest | null> {
  const draft = await repository.drafts.get<KickTest>('test');
  if (!draft) return null;
  const orphan = draft.athleteId !== null && !(await repository.athletes.get(draft.athleteId));
  if (!orphan && !(await repository.tests.get(draft.id))) return draft;
  await keepDraft(null);
  return null;
}
