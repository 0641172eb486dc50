import { repository } from '@/infrastructure/database';
import type { DayKey } from '@/shared/domain/day';

import { calculateReadiness } from '../domain/calculateReadiness';
import { previewReadiness, previewStart } from '../domain/preview';
import type { Readiness } from '../domain/readiness.types';

const profileHr = async (): Promise<number | null> => (await repository.profile.get())?.hrRest ?? null;

export const readinessOn = async (today: DayKey): Promise<Readiness> =>
  calculateReadiness(await repository.readiness.inputs(), await profileHr(), today);

export const previewOn = async (today: DayKey): Promise<Readiness | null> =>
  previewReadiness(
    await repository.readiness.inputs({ from: previewStart(today) }),
    await profileHr(),
    today,
  );
