import { MINUTE_MS } from './day';
import type { HeartRateFigures } from './heartRate';
import type { LoadSource } from './session.types';

/** With heart rate over less of a session than this, TRIMP alone would understate it. */
export const FULL_COVERAGE = 0.8;

const rpeLoad = (rpe: number, durationMs: number): number => (rpe * (durationMs / MINUTE_MS)) / 10;

export function sessionLoad(
  { trimp, coverage }: Pick<HeartRateFigures, 'trimp' | 'coverage'>,
  rpe: number,
  durationMs: number,
): { load: number; loadSource: LoadSource } {
  const felt = rpeLoad(rpe, durationMs);
  return trimp !== null && (coverage >= FULL_COVERAGE || trimp >= felt)
    ? { load: trimp, loadSource: 'trimp' }
    : { load: felt, loadSource: 'rpe' };
}
