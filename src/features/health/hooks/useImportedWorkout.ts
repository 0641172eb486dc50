import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { repository } from '@/infrastructure/database';
import { logError } from '@/infrastructure/errorLog';
import { healthStore } from '@/native/health-store';
import { DAY_MS } from '@/shared/domain/day';
import type { HrSample } from '@/shared/domain/heartRate.types';
import type { ImportedWorkout } from '@/shared/domain/wellness.types';
import { useStored } from '@/shared/hooks/useStored';

import { pulseDuring } from '../domain/healthDays';
import { inTime } from '../services/inTime';
import { healthConnected } from '../store/health.store';

/** Health Connect finds a series of readings by its start, which can be well before the workout's. */
const SERIES_LEAD_MS = DAY_MS / 12;

export const useImportedWorkout = (id: string): UseQueryResult<ImportedWorkout | null> =>
  useStored(['importedWorkout', id], ['importedWorkouts'], () => repository.health.workout(id));

async function readPulse(workout: ImportedWorkout): Promise<HrSample[] | null> {
  if (!healthStore || !healthConnected.get()) return [];
  try {
    return pulseDuring(
      workout,
      await inTime(
        healthStore.read('pulse', { start: workout.startedAt - SERIES_LEAD_MS, end: workout.endedAt }),
      ),
    );
  } catch (error) {
    logError('health.read.pulse', error);
    return null;
  }
}

/** The pulse that the health store holds for a workout: undefined while it is read, and null if that failed. */
export function useWorkoutPulse(workout: ImportedWorkout): HrSample[] | null | undefined {
  // Each opening asks anew, since permission may have been given or the watch may have caught up.
  const opening = useId();
  return useStored(['workoutPulse', workout.id, opening], [], () => readPulse(workout)).data;
}
