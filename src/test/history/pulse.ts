import type { HrSample, Physiology } from '../../shared/domain/heartRate.types';
import type { Random } from '../kicker/random';

/** A strap's samples, about one a second, as the pulse follows `effortAt` (a share of reserve) with a lag. */
export function pulseTrace(
  random: Random,
  { hrRest, hrMax }: Physiology,
  durationMs: number,
  effortAt: (t: number) => number,
): HrSample[] {
  const samples: HrSample[] = [];
  let reserve = 0.3;
  for (let second = 0; second < durationMs / 1000; second++) {
    const t = second * 1000 + Math.round(20 + random.within(20));
    const gap = effortAt(t) - reserve;
    reserve += gap / (gap > 0 ? 20 : 70) + random.within(0.008);
    samples.push({ t, bpm: Math.round(hrRest + Math.min(1, reserve) * (hrMax - hrRest)) });
  }
  return samples;
}
