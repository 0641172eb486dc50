import { repository } from '@/infrastructure/database';
import type { DayKey } from '@/shared/domain/day';
import type { CheckIn, ImportedWorkout } from '@/shared/domain/wellness.types';
import { useWrite, type Writer } from '@/shared/hooks/useWrite';

/** Null takes the day's check-in back. */
export const useSaveCheckIn = (day: DayKey): Writer<CheckIn | null> =>
  useWrite('checkIn.save', (checkIn: CheckIn | null) =>
    checkIn ? repository.checkIns.save(checkIn) : repository.checkIns.remove(day),
  );

/** Leaves another app's workout out of the load, or takes it back in. */
export const useToggleImport = (): Writer<ImportedWorkout> =>
  useWrite('import.toggle', ({ id, excluded }: ImportedWorkout) =>
    repository.health.setExcluded(id, !excluded),
  );
