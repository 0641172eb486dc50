import { LIMITS } from '@/shared/domain/limits';
import { clamp, roundTo } from '@/shared/domain/numbers';
import type { SpeedEntry } from '@/shared/domain/session.types';

/** Taps this close together are one change of speed. */
const SAME_CHANGE_MS = 3000;

export function withSpeed(entries: SpeedEntry[], t: number, speed: number): SpeedEntry[] {
  const kmh = roundTo(clamp(speed, LIMITS.treadmillKmh.min, LIMITS.treadmillKmh.max), 2);
  const last = entries.at(-1);
  if (kmh === (last?.kmh ?? 0)) return entries;
  if (last && t - last.t < SAME_CHANGE_MS) return [...entries.slice(0, -1), { t: last.t, kmh }];
  return [...entries, { t, kmh }];
}
