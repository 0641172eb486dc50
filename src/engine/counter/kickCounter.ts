import type { Kick } from '@/shared/domain/kickTest.types';

import type { PoseFrame, Room } from '../frame.types';
import type { KickerBody } from './anatomy';
import { type FilmedKick, withFigures } from './measure/figures';
import { createFootReader } from './footReading';
import { createLeveller } from './level';
import { tiltIn } from './measure/sight';
import { takeOf } from './measure/take';
import { createPoseHistory, isLater } from './poseHistory';
import { counts, isLowAttempt, legOf, type Swing } from './swing';
import { SwingFinder } from './swingFinder';

/** Stored with each test. Raise it when a change makes figures incomparable with earlier ones. */
export const COUNTER_VERSION = 2;

/** How far a kick's frames reach before its foot passes the knee, and after its top. */
const LEAD_IN_MS = 600;
const FOLLOW_THROUGH_MS = 150;
/** A pause this long ends a set, whose kicks are then measured together. A few kicks wait longer for company. */
const REST = { ms: 5000, fewKicks: 6, afterFewMs: 20_000 };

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
  const measured: Kick[] = [];
  const filmed: FilmedKick[] = [];
  let room: Room | undefined;
  let lastT = -Infinity;
  let lastKickEnd = -Infinity;

  const finder = new SwingFinder({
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
      filmed.push({ kick, take: takeOf(poses, kick.t, kick.leg) });
    },
  });

  const measureSet = () => measured.push(...withFigures(filmed.splice(0), body, room));

  return {
    push(frame) {
      if (!isLater(frame.t, lastT)) return null;
      lastT = frame.t;
      room = frame.room;
      const tilt = tiltIn(frame);
      const pose = history.add(frame, tilt);
      if (pose) level(pose, tilt?.roll);
      finder.push(frame.t, pose && readFoot(frame.t, pose));
      if (
        filmed.length &&
        frame.t - lastKickEnd > (filmed.length < REST.fewKicks ? REST.afterFewMs : REST.ms)
      )
        measureSet();
      return news.shift() ?? null;
    },

    finish() {
      finder.flush();
      measureSet();
      return [...measured];
    },
  };
}
