import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import {
  chooseHeartRateSource,
  currentHeartRateSource,
  recordHeartRate,
  type HeartRateRecording,
} from '@/features/heart-rate';
import { datedAt } from '@/shared/domain/day';
import type { HrSource } from '@/shared/domain/heartRate.types';
import type { SessionType } from '@/shared/domain/session.types';

import { locationSource } from '../native/location';
import { createWorkout, type Workout } from '../store/workout.store';

let live: { workout: Workout; pulse: HeartRateRecording } | null = null;

export const liveWorkout = (): Workout | null => live?.workout ?? null;

/** True from Start until the session is saved or discarded. */
export const isWorkoutLive = (): boolean => live !== null;

/** Starts a session on the heart-rate source in use. One that is live already goes on instead. */
export function openWorkout(type: SessionType): void {
  if (live) return;
  const dated = datedAt(Date.now());
  const pulse = recordHeartRate(dated.startedAt);
  const opening = {
    id: randomUUID(),
    type,
    ...dated,
    hrSource: currentHeartRateSource(),
    hrSamples: pulse.samples,
  };
  live = { workout: createWorkout(opening, () => Date.now()), pulse };
}

export function closeWorkout(): void {
  live?.pulse.stop();
  live = null;
}

/** Starts a session from outside the picker. False when one is live, or for an outdoor run without location. */
export async function startWorkout(type: SessionType, hrSource: HrSource): Promise<boolean> {
  if (type === 'run_outdoor' && (await locationSource.check()) !== 'granted') return false;
  if (live) return false;
  chooseHeartRateSource(hrSource);
  openWorkout(type);
  router.push('/live');
  return true;
}
