import type { Leg } from '@/shared/domain/kickTest.types';

import { LANDMARK_COUNT, LANDMARK_STRIDE, type PoseFrame } from '../frame.types';
import { STANDING } from './anatomy';

/** In pixels, with y down and z away from the camera. `seen` is the model's visibility. */
export interface Joint {
  x: number;
  y: number;
  z: number;
  seen: number;
}

/** BlazePose's landmark on the left side. The right one follows it. */
const LEFT_LANDMARK = { ear: 7, shoulder: 11, hip: 23, knee: 25, ankle: 27, heel: 29, toe: 31 };
export const PARTS = Object.keys(LEFT_LANDMARK) as (keyof typeof LEFT_LANDMARK)[];

export type Side = Record<(typeof PARTS)[number], Joint>;
export type Skeleton = Record<Leg, Side> & { nose: Joint };

/** Under this visibility a joint's position is a guess. The far leg of a side view often reads little more. */
export const SEEN = 0.3;

export const otherLeg = (leg: Leg): Leg => (leg === 'left' ? 'right' : 'left');

export const distance = (a: Joint, b: Joint): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

/** Hip joint to floor in pixels, were this leg straightened. Too short when a bone points at the camera. */
export const legPixels = ({ hip, knee, ankle }: Side): number =>
  (distance(hip, knee) + distance(knee, ankle)) / (STANDING.hip - STANDING.ankle);

export const lowerLeg = ({ left, right }: Skeleton): Leg => (left.ankle.y > right.ankle.y ? 'left' : 'right');

/** Legs whose knees and ankles are this near each other, in leg lengths, cannot be told apart. */
const MERGED_WITHIN = 0.12;

export const legsMerge = (a: Side, b: Side, legPx: number): boolean =>
  Math.max(distance(a.ankle, b.ankle), distance(a.knee, b.knee)) < MERGED_WITHIN * legPx;

const newJoint = (): Joint => ({ x: 0, y: 0, z: 0, seen: 0 });
const newSide = () => Object.fromEntries(PARTS.map((part) => [part, newJoint()])) as Side;
export const newSkeleton = (): Skeleton => ({ left: newSide(), right: newSide(), nose: newJoint() });

/** Fills `into` without allocating. False when the frame holds no usable body. */
export function readSkeleton({ points, width, height }: PoseFrame, into: Skeleton): boolean {
  if (!points || points.length < LANDMARK_COUNT * LANDMARK_STRIDE) return false;
  let size = readJoint(points, 0, into.nose);
  for (let i = 0; i < PARTS.length; i++) {
    const part = PARTS[i];
    size += readJoint(points, LEFT_LANDMARK[part], into.left[part]);
    size += readJoint(points, LEFT_LANDMARK[part] + 1, into.right[part]);
  }
  return Number.isFinite(size + width + height) && width > 0 && height > 0 && hasLegs(into);
}

const hasLegs = ({ left, right }: Skeleton) => legPixels(left) > 0 && legPixels(right) > 0;

function readJoint(points: Float32Array, landmark: number, into: Joint): number {
  const at = landmark * LANDMARK_STRIDE;
  into.x = points[at];
  into.y = points[at + 1];
  into.z = points[at + 2];
  into.seen = points[at + 3];
  return into.x + into.y + into.z + into.seen;
}
