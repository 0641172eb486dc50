import type { Doubt } from '@/shared/domain/doubt';
import type { Leg } from '@/shared/domain/kickTest.types';
import { median } from '@/shared/domain/numbers';

import { STANDING } from './anatomy';
import { legPath } from './legPath';
import { peakSpeed, type Speed } from './peakSpeed';
import type { Pose } from './poseHistory';
import { FOOT_SPEED, footOffTime, middleOf, traceRise } from './rise';
import { legPixels } from './skeleton';
import { topHeight } from './topHeight';
import { createView } from './view';

/** One kick in leg lengths and seconds, at the scale that its own frames gave. A null figure has a `doubt`. */
export interface Measurement {
  speed: Speed | null;
  height: number | null;
  riseMs: number;
  doubt: Doubt | null;
  legPx: number;
  /** The standing ankle's row in the picture. */
  standingY: number;
}

/** With frames farther apart the whip of the knee falls between two of them. */
const SLOWEST_FRAME_MS = 105;
/** The longest that a raised foot may go unseen. */
const LONGEST_GAP_MS = 170;
/** A foot this far behind the athlete, in leg lengths, is hidden by them. */
const BEHIND_THE_BODY = 0.7;
/** In leg lengths. A leg raised straight up from a jump stays under it. */
const HIGHEST_KICK = 2.5;

const stepsMs = (frames: { t: number }[]) => frames.slice(1).map(({ t }, i) => t - frames[i].t);

/** `poses` run from before foot-off to just past the top, which is at `topT`. Null if that frame is not among them. */
export function measureKick(poses: Pose[], topT: number, leg: Leg): Measurement | null {
  const topPose = poses.findIndex((pose) => pose.t === topT);
  if (topPose < 0) return null;
  const rise = traceRise(poses, topPose);
  const topAt = rise.frames.length - 1;
  const frames = rise.after ? [...rise.frames, rise.after] : rise.frames;

  // Late in the kick the standing leg is at its straightest, and shows its whole length.
  const late = frames.slice(Math.ceil(topAt / 2));
  const legPx = middleOf(late, ({ standing }) => legPixels(standing));
  const standingY = middleOf(late, ({ standing }) => standing.ankle.y);
  const riseMs = topT - footOffTime(rise.frames);
  const withheld = (doubt: Doubt, height: number | null) => ({
    speed: null,
    height,
    riseMs,
    doubt,
    legPx,
    standingY,
  });

  const slowCamera = (median(stepsMs(poses)) ?? Infinity) > SLOWEST_FRAME_MS;
  if (topAt < 1) return withheld(slowCamera ? 'fewFrames' : 'lostFoot', null);

  const view = createView(poses[topPose], legPx);
  const path = legPath(frames, view, leg);
  const height = topHeight(frames, path, topAt, view);
  if (!(height > STANDING.ankle && height < HIGHEST_KICK)) return withheld('lostFoot', null);
  if (slowCamera) return withheld('fewFrames', height);
  const { hip, ankle } = frames[topAt].kicking;
  const behind = path.ankle[topAt].z - view.range > BEHIND_THE_BODY && view.guessDepth(hip, ankle) > 0;
  if (behind) return withheld('badAngle', null);

  const seconds = frames.map(({ t }) => t / 1000);
  const speed = peakSpeed(seconds, path.ankle, topT / 1000);
  const unseen = stepsMs(rise.frames).some(
    (ms, i) => ms > LONGEST_GAP_MS && frames[i + 1].lift > STANDING.knee,
  );
  const sound = !unseen && frames[0].lift < STANDING.knee && speed.peak < FOOT_SPEED.fastest && riseMs > 0;
  return sound ? { speed, height, riseMs, doubt: null, legPx, standingY } : withheld('lostFoot', height);
}
