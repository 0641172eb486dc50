import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import type { HrSource } from '@/shared/domain/heartRate.types';
import type { SessionType } from '@/shared/domain/session.types';

import { locationSource } from '../native/location';
import { createWorkout, type Workout } from '../store/workout.store';

let live: Workout | null = null;

export const liveWorkout = (): Workout | null => live;

/** True from Start until the session is saved or discarded. */
export const isWorkoutLive = (): boolean => live !== null;

/** False when a session is live already. */
export function openWorkout(type: SessionType, hrSource: HrSource): boolean {
  if (live) return false;
  live = createWorkout({ id: randomUUID(), type, hrSource }, () => Date.now());
  return true;
}

export function closeWorkout(): void {
  live = null;
}

/** Starts a session from outside the picker. False when one is live, or for an outdoor run without location. */
export async function startWorkout(type: SessionType, hrSource: HrSource): Promise<boolean> {
  if (type === 'run_outdoor' && (await locationSource.check()) !== 'granted') return false;
  if (!openWorkout(type, hrSource)) return false;
  router.push('/live');
  return true;
}
