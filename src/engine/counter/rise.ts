import { median } from '@/shared/domain/numbers';

import { STANDING } from './anatomy';
import type { Pose } from './poseHistory';
import { distance, legPixels, legsMerge, lowerLeg, otherLeg, SEEN, type Side } from './skeleton';

/** One frame of a kick, with the legs named by what they do and not by the model's labels. */
export interface RiseFrame {
  t: number;
  kicking: Side;
  standing: Side;
  /** The kicking ankle above the standing sole, in leg lengths. */
  lift: number;
}

interface Rise {
  /** From the floor to the top, without the frames in which the foot was lost or misplaced. */
  frames: RiseFrame[];
  /** The frame after the top, if the foot was seen in it. */
  after: RiseFrame | null;
}

/** A rising foot that drops by more than this, in leg lengths, has been misplaced by the model. */
const SETBACK = 0.15;
/** In leg lengths a second: a foot on the floor is slower than the first, and no foot is faster than the second. */
export const FOOT_SPEED = { resting: 1, fastest: 26 };
/** A foot is off the floor once its ankle has risen by more than lifting the heel raises it. */
const HEEL_LIFT = 0.08;

const speedBetween = (a: RiseFrame, b: RiseFrame, legPx: number) =>
  (1000 * distance(a.kicking.ankle, b.kicking.ankle)) / legPx / Math.abs(a.t - b.t);

export const middleOf = (frames: RiseFrame[], valueOf: (frame: RiseFrame) => number): number =>
  median(frames.map(valueOf)) ?? 0;

function withoutSetbacks(frames: RiseFrame[]) {
  let highest = -Infinity;
  return frames.filter(({ lift }) => {
    highest = Math.max(highest, lift);
    return lift > highest - SETBACK;
  });
}

/** Follows the kicking foot from its top, `poses[topAt]`, back to the floor. */
export function traceRise(poses: Pose[], topAt: number): Rise {
  const standingLeg = lowerLeg(poses[topAt]);
  const support = poses[topAt][standingLeg];
  const legPx = legPixels(support);
  const frameOf = (t: number, kicking: Side, standing: Side): RiseFrame => ({
    t,
    kicking,
    standing,
    lift: STANDING.ankle + (support.ankle.y - kicking.ankle.y) / legPx,
  });

  /** Names the legs so that each ankle is nearest to where it was in the neighbouring frame. */
  function beside(neighbour: RiseFrame, { t, left, right }: Pose): RiseFrame | null {
    const travel = (kicking: Side, standing: Side) =>
      distance(kicking.ankle, neighbour.kicking.ankle) + distance(standing.ankle, neighbour.standing.ankle);
    const frame =
      travel(left, right) <= travel(right, left) ? frameOf(t, left, right) : frameOf(t, right, left);
    const collapsed = neighbour.lift > STANDING.knee && legsMerge(left, right, legPx);
    return !collapsed &&
      frame.kicking.ankle.seen >= SEEN &&
      speedBetween(frame, neighbour, legPx) < FOOT_SPEED.fastest
      ? frame
      : null;
  }

  const top = frameOf(poses[topAt].t, poses[topAt][otherLeg(standingLeg)], support);
  const frames = [top];
  for (let i = topAt - 1; i >= 0; i--) {
    const [later] = frames;
    const frame = beside(later, poses[i]);
    if (!frame) continue;
    const resting = speedBetween(frame, later, legPx) < FOOT_SPEED.resting || frame.lift > later.lift;
    const landing = frame.lift > later.lift + HEEL_LIFT;
    if ((resting && later.lift < STANDING.knee / 2) || (landing && later.lift < STANDING.knee)) break;
    frames.unshift(frame);
  }

  const after = topAt + 1 < poses.length ? beside(top, poses[topAt + 1]) : null;
  return {
    frames: [...withoutSetbacks(frames.slice(0, -1)), top],
    after: after && after.lift > STANDING.knee ? after : null,
  };
}

export function footOffTime(frames: RiseFrame[]): number {
  const off = frames[0].lift + HEEL_LIFT;
  const at = frames.findIndex(({ lift }) => lift > off);
  if (at < 0) return frames[0].t;
  const [a, b] = [frames[at - 1], frames[at]];
  return a.t + ((b.t - a.t) * (off - a.lift)) / (b.lift - a.lift);
}
