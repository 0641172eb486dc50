import { STANDING } from './anatomy';
import { distance, legPixels, SEEN, type Side, type Skeleton } from './skeleton';

type PlacementProblem = 'noBody' | 'feetCut' | 'headCut' | 'tooNear' | 'tooFar' | 'offCentre' | 'noRoom';

interface FrameSize {
  width: number;
  height: number;
}

/** The athlete's stature as a share of the picture's height. Nearer, a step leaves it; farther, ankles blur. */
const STATURE_SHARE = { min: 0.28, max: 0.88 };
/** How far from the middle the hips may be, as a share of the picture's width. */
const OFF_CENTRE = 0.22;
/** Room from the hips to the picture's edge, in leg lengths, for a kick across it and for one toward the camera. */
const REACH = { across: 1.1, toward: 0.7 };
/** In profile the nose is this far ahead of the ears, in leg lengths. */
const NOSE_AHEAD = 0.11;
/** Under this share of a full profile the nose shows no direction. */
const NO_PROFILE = 0.3;
/** The model blurs a profile, but draws the ears this far apart, in leg lengths, only on a face seen from the front. */
const EARS_APART = 0.125;

export const statureLegPx = ({ left, right }: Skeleton): number =>
  Math.max(legPixels(left), legPixels(right));

/** Athletes look where they kick: 1 is the picture's right, −1 its left, and 0 the camera. */
const gaze = (skeleton: Skeleton) =>
  (skeleton.nose.x - (skeleton.left.ear.x + skeleton.right.ear.x) / 2) /
  (NOSE_AHEAD * statureLegPx(skeleton));

export const facesCamera = (skeleton: Skeleton): boolean =>
  distance(skeleton.left.ear, skeleton.right.ear) > EARS_APART * statureLegPx(skeleton) &&
  Math.abs(gaze(skeleton)) < 1.5 * NO_PROFILE;

const soleY = ({ ankle, heel, toe }: Side) => Math.max(ankle.y, heel.y, toe.y);

function hasRoom(skeleton: Skeleton, hipX: number, width: number) {
  const legPx = statureLegPx(skeleton);
  if (Math.abs(gaze(skeleton)) < NO_PROFILE) return Math.min(hipX, width - hipX) >= REACH.toward * legPx;
  return (gaze(skeleton) > 0 ? width - hipX : hipX) >= REACH.across * legPx;
}

/** The most important thing wrong with where the athlete stands. */
export function placementProblem(skeleton: Skeleton, { width, height }: FrameSize): PlacementProblem | null {
  const { left, right, nose } = skeleton;
  if (Math.max(left.shoulder.seen, right.shoulder.seen, left.hip.seen, right.hip.seen) < SEEN)
    return 'noBody';

  const crownY = nose.y - (STANDING.crown - STANDING.nose) * statureLegPx(skeleton);
  const floorY = Math.max(soleY(left), soleY(right));
  const share = (floorY - crownY) / height;
  const hipX = (left.hip.x + right.hip.x) / 2;

  if (share > STATURE_SHARE.max) return 'tooNear';
  if (floorY > height || Math.max(left.ankle.seen, right.ankle.seen) < SEEN) return 'feetCut';
  if (crownY < 0) return 'headCut';
  if (share < STATURE_SHARE.min) return 'tooFar';
  if (Math.abs(hipX / width - 0.5) > OFF_CENTRE) return 'offCentre';
  return hasRoom(skeleton, hipX, width) ? null : 'noRoom';
}
