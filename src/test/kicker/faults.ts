import { LANDMARK_STRIDE } from '../../engine';
import { LEFT } from './figure';
import type { Random } from './random';

/** What a pose model and a busy phone do wrong. Apart from the first two, each is a chance for every frame. */
export interface Faults {
  /** Standard deviation of each landmark. The model's depth is five times as noisy. */
  noisePx?: number;
  /** Frames come up to this much early or late. */
  jitterMs?: number;
  /** The frame never arrives. */
  dropped?: number;
  /** No body is found. */
  lost?: number;
  /** The legs trade labels. */
  swapped?: number;
  /** Both legs are drawn on the standing one. */
  collapsed?: number;
}

const LEG_PARTS = [LEFT.knee, LEFT.ankle, LEFT.heel, LEFT.toe];
const landmark = (points: Float32Array, i: number) =>
  points.subarray(i * LANDMARK_STRIDE, (i + 1) * LANDMARK_STRIDE);

export function swapLegs(points: Float32Array) {
  for (const part of [LEFT.hip, ...LEG_PARTS]) {
    const left = landmark(points, part).slice();
    landmark(points, part).set(landmark(points, part + 1));
    landmark(points, part + 1).set(left);
  }
}

export function collapseLegs(points: Float32Array) {
  const standing = landmark(points, LEFT.ankle)[1] > landmark(points, LEFT.ankle + 1)[1] ? 0 : 1;
  for (const part of LEG_PARTS) landmark(points, part + 1 - standing).set(landmark(points, part + standing));
}

export function spoil(points: Float32Array, faults: Faults, random: Random): Float32Array | null {
  const { noisePx = 0, lost = 0, swapped = 0, collapsed = 0 } = faults;
  if (random.chance(lost)) return null;
  if (random.chance(swapped)) swapLegs(points);
  if (random.chance(collapsed)) collapseLegs(points);
  const deviations = [noisePx, noisePx, 5 * noisePx, 0];
  return noisePx ? points.map((value, i) => value + random.normal(deviations[i % LANDMARK_STRIDE])) : points;
}
