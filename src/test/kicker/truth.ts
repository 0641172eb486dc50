import type { Leg } from '../../shared/domain/kickTest.types';
import { LEFT } from './figure';
import { length, minus, type Vector } from './vector';

interface TrueKick {
  t: number;
  leg: Leg;
  velocityMs: number;
  heightCm: number;
}

/** A body's motion in the world, and the kicks in it. */
export interface Performance {
  durationMs: number;
  landmarksAt(t: number): Vector[];
  kicks: TrueKick[];
}

const STEP_MS = 8;

/** The ankle's peak speed in the `riseMs` before `top`, and its height there. */
export function trueKick(
  landmarksAt: Performance['landmarksAt'],
  leg: Leg,
  top: number,
  riseMs: number,
): TrueKick {
  const ankleAt = (t: number) => landmarksAt(t)[LEFT.ankle + (leg === 'left' ? 0 : 1)];
  const path = Array.from({ length: riseMs / STEP_MS }, (_, i) => ankleAt(top - i * STEP_MS));
  const longestStepM = Math.max(...path.slice(1).map((point, i) => length(minus(point, path[i]))));
  const heightM = Math.max(...path.map((point) => point[1]));
  return { t: top, leg, velocityMs: (1000 * longestStepM) / STEP_MS, heightCm: 100 * heightM };
}
