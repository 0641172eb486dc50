import type { Leg } from '@/shared/domain/kickTest.types';

import { STANDING } from './anatomy';

/** What the camera saw between one swing and the next. */
export interface Pause {
  /** Time for which both feet were plainly down. */
  downMs: number;
  /** The foot was lost, merged with the other, or moved faster than a foot can. */
  broken: boolean;
  /** The next swing began in mid-air. */
  leapt: boolean;
}

/** A stretch of frames with a foot above the knee. Heights are in leg lengths. */
export interface Swing {
  start: number;
  end: number;
  frames: number;
  topT: number;
  top: number;
  kneeAtTop: number;
  /** Above zero the frames favour the left leg. */
  leftVotes: number;
  /** The weight of all the frames' votes, for either leg. */
  votes: number;
  before: Pause;
}

/** Midway between the height that must count (the hip) and the one that must not (three quarters of it). */
const COUNTING_HEIGHT = 0.875;
/** In a kick the thigh is raised, which sets it apart from a heel flick. */
const RAISED_KNEE = STANDING.knee + 0.12;
/** How far the ankle may hang under the knee. Low down, where high knees pass for kicks, the shin must be straighter. */
const SAG = { kick: 0.3, lowAttempt: 0.23 };

/** Two tops nearer than this would be over four kicks a second. */
const SHORTEST_CYCLE_MS = 230;
/** A leg cannot drop below the knee and come back faster than this. */
const SHORTEST_RETURN_MS = 75;
/** The longest that the model is forgiven for losing a raised foot. */
export const LONGEST_DROPOUT_MS = 400;
/** Feet seen down for this long did land. */
const LANDED_MS = 120;
/** A single frame of the slowest camera. */
export const GLIMPSED_MS = 67;

export const legOf = (swing: Swing): Leg => (swing.leftVotes > 0 ? 'left' : 'right');

const isKickShaped = ({ top, kneeAtTop }: Swing, sag: number) =>
  kneeAtTop > RAISED_KNEE && kneeAtTop - top < sag;

export const counts = (swing: Swing): boolean =>
  swing.frames > 1 && swing.top >= (isKickShaped(swing, SAG.kick) ? COUNTING_HEIGHT : STANDING.hip);

export const isLowAttempt = (swing: Swing): boolean =>
  swing.frames > 1 && !counts(swing) && isKickShaped(swing, SAG.lowAttempt) && !swing.before.leapt;

/** A glimpse of a foot, with less than one clear frame's worth of evidence. */
const isFragment = (swing: Swing) => swing.frames <= 2 && swing.votes < 1 && !counts(swing);

const legInDoubt = (swing: Swing) => Math.abs(swing.leftVotes) < swing.votes / 3;

/** Whether `next` is the rest of `swing`, cut off from it by a fault of the model. */
export function continues(swing: Swing, next: Swing): boolean {
  const apartMs = next.start - swing.end;
  const { downMs, broken, leapt } = next.before;
  if (next.topT - swing.topT < SHORTEST_CYCLE_MS) return true;
  if (downMs >= LANDED_MS || apartMs > LONGEST_DROPOUT_MS) return false;
  if (broken && (isFragment(swing) || isFragment(next))) return true;
  // Labels that tell nothing are no proof of a change of leg, unless the feet were seen down for a while.
  if (broken && downMs < GLIMPSED_MS && (legInDoubt(swing) || legInDoubt(next))) return true;
  if (legOf(swing) === legOf(next)) return broken || apartMs < SHORTEST_RETURN_MS;
  return leapt && apartMs < SHORTEST_CYCLE_MS / 2;
}

export function joined(swing: Swing, next: Swing): Swing {
  const higher = next.frames > 1 && next.top > swing.top ? next : swing;
  return {
    ...higher,
    start: swing.start,
    end: next.end,
    frames: swing.frames + next.frames,
    leftVotes: swing.leftVotes + next.leftVotes,
    votes: swing.votes + next.votes,
    before: swing.before,
  };
}
