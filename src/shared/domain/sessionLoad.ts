import { MINUTE_MS } from './day';
import type { HeartRateFigures } from './heartRate';
import type { LoadSource, SessionSummary } from './session.types';

/** With a pulse over this much of a session, its gaps are ignored and the pulse speaks for all of it. */
export const FULL_COVERAGE = 0.95;

const rpeLoad = (rpe: number, durationMs: number): number => (rpe * (durationMs / MINUTE_MS)) / 10;

/** TRIMP for the minutes with a pulse, and the effort load for those without. */
export function sessionLoad(
  { trimp, coverage }: Pick<HeartRateFigures, 'trimp' | 'coverage'>,
  rpe: number,
  durationMs: number,
): { load: number; loadSource: LoadSource } {
  if (trimp === null) return { load: rpeLoad(rpe, durationMs), loadSource: 'rpe' };
  const felt = coverage > FULL_COVERAGE ? 0 : rpeLoad(rpe, durationMs * (1 - coverage));
  return { load: trimp + felt, loadSource: felt ? 'mixed' : 'trimp' };
}

/** The minutes behind the effort part of a stored load, whichever rule made it. */
export function effortMinutes({ load, loadSource, trimp, rpe, startedAt, endedAt }: SessionSummary): number {
  const felt = load - (loadSource === 'rpe' ? 0 : (trimp ?? 0));
  return rpe ? (10 * felt) / rpe : (endedAt - startedAt) / MINUTE_MS;
}
