import type { PoseFrame } from '../frame.types';
import { STANDING } from './anatomy';
import { facesCamera, placementProblem, statureLegPx } from './placement';
import { isLater } from './poseHistory';
import { newSkeleton, readSkeleton } from './skeleton';

export const FRAMING_PROBLEMS = [
  'noBody',
  'feetCut',
  'headCut',
  'tooNear',
  'tooFar',
  'offCentre',
  'noRoom',
  'slowCamera',
  'notSteady',
] as const;
export type FramingProblem = (typeof FRAMING_PROBLEMS)[number];

export type FramingHint = 'peopleBehind' | 'addLight' | 'turnSideOn';

export interface Framing {
  problem: FramingProblem | null;
  /** Advice that never holds the test back. */
  hint: FramingHint | null;
  /** How much of the steady hold is done, from 0 to 1. */
  progress: number;
  ready: boolean;
}

const HOLD_MS = 1500;
/** A verdict must last this long to replace the one shown, so that a bad frame neither flickers nor restarts the hold. */
const SETTLE_MS = 300;
/** Under 8 frames a second a fast kick can fall between two of them. */
const SLOWEST_FRAME_MS = 125;
/** How far, in leg lengths, the hips may stray from where they have lately been. A fighter's bounce stays inside. */
const STEADY_WITHIN = 0.18;
const MEMORY_MS = 700;

/** Passes on a value only once the one before has been absent for `SETTLE_MS`. */
function createSettler<Value>(shown: Value) {
  let lastSeen = -Infinity;
  return (t: number, value: Value) => {
    if (value === shown || t - lastSeen >= SETTLE_MS) {
      shown = value;
      lastSeen = t;
    }
    return shown;
  };
}

/** Judges the picture in the athlete's own proportions, so it needs none of their measures. */
export function createFramingCheck(): { push(frame: PoseFrame): Framing } {
  const skeleton = newSkeleton();
  const settleProblem = createSettler<FramingProblem | null>('noBody');
  const settleHint = createSettler<FramingHint | null>(null);
  const usual = { x: 0, y: 0, frameMs: 0 };
  let lastT = -Infinity;
  let lastBodyT = -Infinity;
  let heldSince = Infinity;
  let framing: Framing = { problem: 'noBody', hint: null, progress: 0, ready: false };

  function isSteady(t: number) {
    const { left, right } = skeleton;
    const x = (left.hip.x + right.hip.x) / 2;
    const y = (left.hip.y + right.hip.y) / 2;
    const pull = 1 - Math.exp((lastBodyT - t) / MEMORY_MS);
    usual.x += (x - usual.x) * pull;
    usual.y += (y - usual.y) * pull;
    lastBodyT = t;
    const legPx = statureLegPx(skeleton);
    const feetDown = Math.abs(left.ankle.y - right.ankle.y) < (STANDING.knee - STANDING.ankle) * legPx;
    return feetDown && Math.hypot(x - usual.x, y - usual.y) < STEADY_WITHIN * legPx;
  }

  function problemOf(frame: PoseFrame): FramingProblem | null {
    const steady = isSteady(frame.t);
    const slow = usual.frameMs > SLOWEST_FRAME_MS;
    return placementProblem(skeleton, frame) ?? (slow ? 'slowCamera' : steady ? null : 'notSteady');
  }

  function hintOf({ room }: PoseFrame): FramingHint | null {
    if (room?.peopleBehind) return 'peopleBehind';
    if (room?.dark) return 'addLight';
    return facesCamera(skeleton) ? 'turnSideOn' : null;
  }

  return {
    push(frame) {
      const { t } = frame;
      if (!isLater(t, lastT)) return framing;
      // Capped, so that one stall does not read as a slow camera.
      usual.frameMs += (Math.min(t - lastT, 2 * SLOWEST_FRAME_MS) - usual.frameMs) / 8;
      lastT = t;

      const found = readSkeleton(frame, skeleton);
      const problem = settleProblem(t, found ? problemOf(frame) : 'noBody');
      const hint = settleHint(t, found ? hintOf(frame) : null);
      heldSince = problem ? Infinity : Math.min(heldSince, t);
      const progress = problem ? 0 : Math.min(1, (t - heldSince) / HOLD_MS);
      framing = { problem, hint, progress, ready: progress === 1 };
      return framing;
    },
  };
}
