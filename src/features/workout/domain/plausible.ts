import { MINUTE_MS } from '@/shared/domain/day';
import { LIMITS } from '@/shared/domain/limits';
import { KM } from '@/shared/domain/route';
import type { SessionSummary } from '@/shared/domain/session.types';

/** Nobody has held more than this for five minutes. */
const SUSTAINED = { ms: 5 * MINUTE_MS, kmh: 27 };

export const isTooFast = (metres: number, durationMs: number): boolean =>
  metres / KM / (durationMs / (60 * MINUTE_MS)) >
  (durationMs < SUSTAINED.ms ? LIMITS.treadmillKmh.max : SUSTAINED.kmh);

/** Whether one may be the other entered again: they share half of the shorter, or lack a time and are alike. */
export function mayRepeat(a: SessionSummary, b: SessionSummary): boolean {
  if (a.id === b.id) return false;
  const [shorter, longer] = [a, b].map(({ startedAt, endedAt }) => endedAt - startedAt).sort((x, y) => x - y);
  if (!a.hasStartTime || !b.hasStartTime)
    return a.day === b.day && a.type === b.type && shorter >= 0.75 * longer;
  return 2 * (Math.min(a.endedAt, b.endedAt) - Math.max(a.startedAt, b.startedAt)) >= Math.max(1, shorter);
}
