import type { Doubt } from '@/shared/domain/doubt';
import { mean } from '@/shared/domain/numbers';

import type { Room } from '../../frame.types';
import { LIMITS } from './fitted';
import { slot } from './kickShape';
import { type Measured, USUAL_LENS_UP } from './pathInSpace';
import { depthOf, HEADING } from './reading';
import { ANKLE, KNEE, middle } from './take';

/** With frames farther apart the whip of the knee falls between two of them. */
const SLOWEST_FRAME_MS = 105;
/** Fewer kicks cannot outvote a misplaced foot. */
const FEWEST_KICKS = 4;
/** Nodes on each side of the peak that bear on its speed. */
const AROUND_PEAK = 3;

/** What most likely made the model misplace the foot. */
export const lostFootCause = (room?: Room): Doubt =>
  room?.peopleBehind ? 'peopleBehind' : room?.dark ? 'poorLight' : 'lostFoot';

function signsOf({ footage, path, peak }: Measured) {
  const nearPeak = (values: Float64Array) =>
    mean([...values.subarray(Math.max(0, peak.node - AROUND_PEAK), peak.node + AROUND_PEAK + 1)]) ?? 0;
  const scatters = (joint: number) => footage.legs.map(({ tracks }) => nearPeak(tracks[joint].scatter));
  const takes = footage.legs.flatMap((leg) => leg.takes);
  const frameMs = middle(takes, (take) => take.frameMs);
  const nearer =
    mean(footage.legs.map(({ side }) => -depthOf(path.values, side, slot(peak.topNode, ANKLE)))) ?? 0;
  return {
    kicks: takes.length,
    frameMs,
    stride: (peak.speed * frameMs) / footage.unitMs,
    away: -Math.sin(path.values[HEADING]),
    scatter: Math.min(...scatters(ANKLE)),
    kneeScatter: Math.min(...scatters(KNEE)),
    discord: Math.sqrt(mean(path.ankleMisses.map(nearPeak)) ?? 0),
    sharpness: peak.speed / peak.sustained,
    guessedHeight: footage.levelled
      ? 0
      : Math.abs(((path.lens.up - USUAL_LENS_UP) * nearer) / path.lens.range),
  };
}

/** Why a whole set's velocity or height cannot be trusted, if so. */
export function doubtsOf(
  measured: Measured,
  legM: number,
  lostFoot: Doubt,
): Record<'velocity' | 'height', Doubt | null> {
  const signs = signsOf(measured);
  const both = (doubt: Doubt) => ({ velocity: doubt, height: doubt });
  if (!Number.isFinite(measured.path.cost)) return both(lostFoot);
  if (signs.kicks < FEWEST_KICKS) return both('fewKicks');
  if (signs.away > LIMITS.away) return both('badAngle');
  if (signs.guessedHeight * legM > LIMITS.guessedHeightM) return both('tiltedCamera');
  if (signs.frameMs > SLOWEST_FRAME_MS) return both('fewFrames');
  const misplaced =
    signs.scatter > LIMITS.scatter || signs.discord > LIMITS.discord || signs.sharpness > LIMITS.sharpness;
  return { velocity: misplaced ? lostFoot : signs.stride > LIMITS.stride ? 'fewFrames' : null, height: null };
}
