import type { Doubt } from '@/shared/domain/doubt';
import { LEGS } from '@/shared/domain/kickTest.types';

import type { Room } from '../../frame.types';
import { LIMITS } from './fitted';
import type { Footage } from './footage';
import type { Signs } from './signs';
import { middle, type Take } from './take';

/** With frames farther apart, both the whip of the knee and the top fall between two of them. */
const SLOWEST_FRAME_MS = 105;
/** Fewer kicks of a leg cannot outvote a misplaced foot. */
const FEWEST_KICKS = 2;

/** What most likely made the model misplace the foot. */
export const lostFootCause = (room?: Room): Doubt =>
  room?.peopleBehind ? 'peopleBehind' : room?.dark ? 'poorLight' : 'lostFoot';

/** Why a set is not worth measuring, if so. */
export function shortageIn(takes: Take[]): Doubt | null {
  if (middle(takes, (take) => take.frameMs) > SLOWEST_FRAME_MS) return 'fewFrames';
  if (takes.length < LEGS.length * FEWEST_KICKS) return 'fewKicks';
  return LEGS.some((leg) => takes.filter((take) => take.leg === leg).length < FEWEST_KICKS) ? 'oneLeg' : null;
}

function velocityDoubt({ scatter, discord, suspectPeak, stride }: Signs, room?: Room): Doubt | null {
  if (scatter > LIMITS.scatter || discord > LIMITS.discord || suspectPeak > LIMITS.suspectPeak)
    return lostFootCause(room);
  return stride > LIMITS.stride ? 'fewFrames' : null;
}

function heightDoubt({ topDiscord, steepness }: Signs, room?: Room): Doubt | null {
  if (topDiscord > LIMITS.topDiscord) return lostFootCause(room);
  return steepness > LIMITS.steepness ? 'badAngle' : null;
}

/**
 * Why a whole set's velocity or height cannot be trusted, if so. Frames without a `room` are a trace, which
 * has no picture to check, and is taken to be filmed as the checklist asks.
 */
export function doubtsOf(
  { levelled }: Footage,
  signs: Signs,
  room?: Room,
): Record<'velocity' | 'height', Doubt | null> {
  const both = (doubt: Doubt) => ({ velocity: doubt, height: doubt });
  if (!Number.isFinite(signs.suspectPeak)) return both(lostFootCause(room));
  if (-signs.toward > LIMITS.away) return both('badAngle');
  if (signs.toward > LIMITS.frontal && signs.discord > LIMITS.frontalDiscord) return both('badAngle');

  // A foot nearer than the body looks higher from below and lower from above.
  const tiltDoubt = (limit: number) =>
    room && !levelled && Math.abs(signs.toward) > limit ? 'tiltedCamera' : null;
  return {
    velocity: tiltDoubt(LIMITS.obliqueForVelocity) ?? velocityDoubt(signs, room),
    height: tiltDoubt(LIMITS.obliqueForHeight) ?? heightDoubt(signs, room),
  };
}
