import type { Kick } from '@/shared/domain/kickTest.types';

import type { PoseFrame } from '../frame.types';
import type { KickerBody } from './anatomy';
import { type MeasuredKick, withFigures } from './figures';
import { createFootReader } from './footReading';
import { createLeveller } from './level';
import { measureKick } from './measure';
import { createPoseHistory, isLater } from './poseHistory';
import { counts, isLowAttempt, legOf, type Swing } from './swing';
import { createSwingFinder } from './swingFinder';

/** Stored with each test. Raise it when a change makes figures incomparable with earlier ones. */
export const COUNTER_VERSION = 1;

/** How far a kick's frames reach before its foot passes the knee, and after its top. */
const LEAD_IN_MS = 600;
const FOLLOW_THROUGH_MS = 150;

export interface KickCounter {
  /** The kick or low attempt that this frame revealed, if any. Its figures come with `finish`. */
  push(frame: PoseFrame): Kick | null;
  /** Every kick and low attempt in time order, with its final time, leg and figures. */
  finish(): Kick[];
}

const unmeasured = (swing: Swing): Kick => ({
  t: swing.topT,
  leg: legOf(swing),
  tooLow: !counts(swing),
  velocityMs: null,
  heightCm: null,
  powerW: null,
  doubt: null,
});

/** One counter serves a whole test: give it every frame, those of the rests and those without a body too. */
export function createKickCounter(body: KickerBody): KickCounter {
  const history = createPoseHistory();
  const level = createLeveller();
  const readFoot = createFootReader();
  const news: Kick[] = [];
  const kicks: MeasuredKick[] = [];
  let lastT = -Infinity;
  let lastKickEnd = -Infinity;

  const finder = createSwingFinder({
    onCounted: (swing) => news.push(unmeasured(swing)),
    onEnded(swing) {
      const kick = unmeasured(swing);
      if (isLowAttempt(swing)) news.push(kick);
      else if (kick.tooLow) return;
      const poses = history.between(
        Math.max(swing.start - LEAD_IN_MS, lastKickEnd),
        kick.t + FOLLOW_THROUGH_MS,
      );
      lastKickEnd = swing.end;
      kicks.push({ kick, measurement: measureKick(poses, kick.t, kick.leg) });
    },
  });

  return {
    push(frame) {
      if (!isLater(frame.t, lastT)) return null;
      lastT = frame.t;
      const pose = history.add(frame);
      if (pose) level(pose);
      finder.push(frame.t, pose && readFoot(frame.t, pose));
      return news.shift() ?? null;
    },

    finish() {
      finder.flush();
      return withFigures(kicks, body);
    },
  };
}
