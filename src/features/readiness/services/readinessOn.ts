import { repository } from '@/infrastructure/database';
import type { DayKey } from '@/shared/domain/day';

import { calculateReadiness } from '../domain/calculateReadiness';
import { morningsOf } from '../domain/mornings';
import { previewReadiness, previewStart } from '../domain/preview';
import type { Morning, Readiness } from '../domain/readiness.types';

const profileHr = async (): Promise<number | null> => (await repository.profile.get())?.hrRest ?? null;

let kept: { from: Parameters<typeof morningsOf>; mornings: Morning[] } | undefined;

/** The baselines are the costly part, and saving a session leaves what they come from untouched. */
function keptMornings(...from: Parameters<typeof morningsOf>): Morning[] {
  if (!kept?.from.every((source, index) => source === from[index]))
    kept = { from, mornings: morningsOf(...from) };
  return kept.mornings;
}

export async function readinessOn(today: DayKey): Promise<Readiness> {
  const [records, hrRest] = await Promise.all([repository.readiness.inputs(), profileHr()]);
  return calculateReadiness(
    records,
    hrRest,
    today,
    keptMornings(records.checkIns, records.healthDays, hrRest, today),
  );
}

export const previewOn = async (today: DayKey): Promise<Readiness | null> =>
  previewReadiness(
    await repository.readiness.inputs({ from: previewStart(today) }),
    await profileHr(),
    today,
  );
