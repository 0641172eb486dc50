import { useStore } from 'zustand';

import { useNow } from '@/shared/hooks/useNow';

import type { Workout } from '../store/workout.store';

/** Often enough that no shown second is skipped or visibly late. */
const TICK_MS = 250;

/** The session's time in ms. Call it in the smallest component that shows it. */
export function useElapsed(workout: Workout): number {
  const now = useNow(TICK_MS);
  return useStore(workout.store, () => workout.elapsedMs(now));
}
