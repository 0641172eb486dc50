import type { PoseFrame } from '../frame.types';
import { focalLength, type Tilt } from './measure/sight';
import { newSkeleton, readSkeleton, type Skeleton } from './skeleton';

export interface Pose extends Skeleton {
  t: number;
  width: number;
  height: number;
  /** In pixels. */
  focal: number;
  /** In radians. Null when the camera's tilt is not known. */
  pitch: number | null;
}

/** Over four seconds at 60 frames a second: more than the slowest kick. */
const CAPACITY = 256;

/** Cameras now and then repeat a frame or deliver one late. Such a frame is ignored. */
export const isLater = (t: number, lastT: number): boolean => Number.isFinite(t) && t > lastT;

/** The latest poses, in a ring whose slots are reused. */
export function createPoseHistory() {
  const ring: Pose[] = [];
  let count = 0;

  return {
    /** Null when the frame holds no body. */
    add(frame: PoseFrame, tilt: Tilt | null): Pose | null {
      const pose = (ring[count % CAPACITY] ??= {
        ...newSkeleton(),
        t: 0,
        width: 0,
        height: 0,
        focal: 0,
        pitch: null,
      });
      if (!readSkeleton(frame, pose)) return null;
      pose.t = frame.t;
      pose.width = frame.width;
      pose.height = frame.height;
      pose.focal = focalLength(frame, frame.lens);
      pose.pitch = tilt && tilt.pitch;
      count++;
      return pose;
    },

    /** Oldest first. The poses are only valid until the next `add`. */
    between(from: number, to: number): Pose[] {
      const poses: Pose[] = [];
      // The oldest slot is left out: a frame without a body may have half overwritten it.
      for (let i = count - 1; i >= 0 && i > count - CAPACITY && ring[i % CAPACITY].t >= from; i--) {
        if (ring[i % CAPACITY].t <= to) poses.push(ring[i % CAPACITY]);
      }
      return poses.reverse();
    },
  };
}
