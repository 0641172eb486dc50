import type { PoseFrame } from '../frame.types';
import { newSkeleton, readSkeleton, SEEN } from './skeleton';

/** Whether a frame shows enough to count from. Someone so near that their feet are out of the picture does not. */
export function createFeetCheck(): (frame: PoseFrame) => boolean {
  const skeleton = newSkeleton();
  return (frame) =>
    readSkeleton(frame, skeleton) && Math.max(skeleton.left.ankle.seen, skeleton.right.ankle.seen) >= SEEN;
}
