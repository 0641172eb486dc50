import { repository } from '@/infrastructure/database';
import type { DayKey } from '@/shared/domain/day';
import type { Profile } from '@/shared/domain/person.types';
import type { CheckIn, Competition, ImportedWorkout } from '@/shared/domain/wellness.types';
import { useWrite, type Writer } from '@/shared/hooks/useWrite';

import { illnessAnswer } from '../domain/checkInForm';

/** Null takes the day's check-in back. */
export const useSaveCheckIn = (day: DayKey): Writer<CheckIn | null> =>
  useWrite('checkIn.save', (checkIn: CheckIn | null) =>
    checkIn ? repository.checkIns.save(checkIn) : repository.checkIns.remove(day),
  );

/** For a day without a check-in, onto which an illness was carried. */
export const useAnswerIllness = (day: DayKey): Writer<boolean> =>
  useWrite('checkIn.answer', (unwell: boolean) => repository.checkIns.save(illnessAnswer(day, unwell)));

export const useSaveWeightClass = (profile: Profile): Writer<number | null> =>
  useWrite('weightClass.save', (weightClassKg: number | null) =>
    repository.profile.save({ ...profile, weightClassKg }),
  );

export const useSaveCompetition = (): Writer<Competition> =>
  useWrite('competition.save', repository.competitions.save);

export const useRemoveCompetition = (): Writer<string> =>
  useWrite('competition.remove', repository.competitions.remove);

/** Leaves another app's workout out of the load, or takes it back in. */
export const useToggleImport = (): Writer<ImportedWorkout> =>
  useWrite('import.toggle', ({ id, excluded }: ImportedWorkout) =>
    repository.health.setExcluded(id, !excluded),
  );
