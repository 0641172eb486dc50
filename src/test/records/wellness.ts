import { dayOf, MINUTE_MS } from '../../shared/domain/day';
import type { CheckIn, HealthDay, ImportedWorkout } from '../../shared/domain/wellness.types';
import { nextId, when } from './common';

const noReadings = () => ({ day: dayOf(Date.now()), sleepMin: null, restingHr: null, hrvMs: null });

/** Today, with no readings. */
export const aCheckIn = (given: Partial<CheckIn> = {}): CheckIn => ({
  ...noReadings(),
  hrvKind: given.hrvMs ? 'rmssd' : null,
  unwell: false,
  weightKg: null,
  sore: null,
  ...given,
});

/** Today, with no readings. */
export const aHealthDay = (given: Partial<HealthDay> = {}): HealthDay => ({
  ...noReadings(),
  hrvKind: given.hrvMs ? 'rmssd' : null,
  vo2: null,
  ...given,
});

/** Half an hour. */
export function anImportedWorkout(given: Partial<ImportedWorkout> = {}): ImportedWorkout {
  const dated = when(given);
  return {
    id: nextId('imported'),
    ...dated,
    endedAt: dated.startedAt + 30 * MINUTE_MS,
    sourceName: 'Other app',
    type: null,
    excluded: false,
    ...given,
  };
}
