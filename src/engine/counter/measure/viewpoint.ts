import { sum } from '@/shared/domain/numbers';

import { FITTED } from './fitted';
import { apart, pitched } from './sight';
import { type BodyLine, bodyLine } from './take';

/** Where the lens is, in leg lengths from the floor under the standing ankle. */
export interface Viewpoint {
  /** What had to be added to the pitch with which the sights were levelled. */
  pitch: number;
  range: number;
  right: number;
  up: number;
}

/** The toe's landmark above the floor, in leg lengths. */
const TOE_HEIGHT = 0.02;

/**
 * A leg length as an angle at the lens. The model moves the hips up and down with the belt, so the leg alone is a poor
 * ruler, and the lengths up to the shoulders and the ears join it. All three shorten as the kicks turn to the camera.
 * `upperBody` is the athlete's stature above the hips against the usual one, and `heading` is 0 side-on.
 */
export function legAngle(
  { ankle, knee, hip, shoulder, ear }: BodyLine,
  upperBody: number,
  heading = 0,
): number {
  const leg = apart(ankle, knee) + apart(knee, hip);
  const lengths = [leg, leg + apart(hip, shoulder), leg + apart(hip, ear)];
  const facing = Math.sin(heading) ** 2;
  return sum(
    FITTED.rulers.map(
      ({ share, aboveHips, facingLoss }, i) =>
        (share * lengths[i]) / (FITTED.standingLeg + upperBody * aboveHips - facingLoss * facing),
    ),
  );
}

export function viewpointOf(
  standing: BodyLine,
  upperBody: number,
  pitch: number,
  heading: number,
): Viewpoint {
  const line = bodyLine((part) => pitched(standing[part], pitch));
  const range = 1 / legAngle(line, upperBody, heading);
  return { pitch, range, right: -line.ankle.x * range, up: TOE_HEIGHT - line.toe.y * range };
}
