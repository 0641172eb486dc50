import type { Kick } from '@/shared/domain/kickTest.types';

import type { PoseFrame } from '../pose.types';
import type { KickerBody } from './anatomy';
import { createFootReader } from './footReading';
import { createPoseHistory } from './poseHistory';
import { counts, isLowAttempt, legOf, type Swing } from './swing';
import { createSwingFinder } from './swingFinder';

/** Stored with each test. Raise it when a change makes figures incomparable with earlier ones. */
export const COUNTER_VERSION = 1;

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
  const readFoot = createFootReader();
  const news: Kick[] = [];
  const kicks: Kick[] = [];
  let lastT = -Infinity;

  const finder = createSwingFinder({
    onCounted: (swing) => news.push(unmeasured(swing)),
    onEnded(swing) {
      if (isLowAttempt(swing)) news.push(unmeasured(swing));
      else if (!counts(swing)) return;
      kicks.push(unmeasured(swing));
    },
  });

  return {
    push(frame) {
      if (!Number.isFinite(frame.t) || frame.t <= lastT) return null;
      lastT = frame.t;
      const pose = history.add(frame);
      finder.push(frame.t, pose && readFoot(frame.t, pose));
      return news.shift() ?? null;
    },

    finish() {
      finder.flush();
      return kicks;
    },
  };
}
