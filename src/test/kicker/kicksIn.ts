import { createKickCounter, type KickerBody, type PoseFrame } from '../../engine';
import { createKicker, type KickerOptions } from './index';

/** What the counter makes of these frames, low attempts included. */
export function kicksIn(frames: PoseFrame[], body: KickerBody) {
  const counter = createKickCounter(body);
  for (const frame of frames) counter.push(frame);
  return counter.finish();
}

/** Performs a script, lets `edit` change what the camera saw, and counts it. */
export function trial(options: KickerOptions, edit = (frames: PoseFrame[]) => frames) {
  const kicker = createKicker(options);
  const all = kicksIn(edit(kicker.frames()), kicker.body);
  const counted = all.filter((kick) => !kick.tooLow);
  return { truth: kicker.kicks, all, counted, legs: counted.map((kick) => kick.leg) };
}
