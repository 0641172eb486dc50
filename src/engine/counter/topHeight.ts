import { STANDING } from './anatomy';
import { vertex } from './curves';
import { endOnShare, type LegPath } from './legPath';
import { middleOf, type RiseFrame } from './rise';
import type { View } from './view';

/** Keypoints show the lens's height too roughly to help, so it is taken to be where the checklist asks. */
const LENS_HEIGHT = STANDING.hip;
/** The toe's landmark above the floor, in leg lengths. */
const TOE_HEIGHT = 0.02;
/** With this share of the shin hidden, the foot begins to cover the ankle. */
const END_ON = 0.2;

/** The floor is under the standing toes. The ankle will not do, because kickers pivot with the heel raised. */
function floorUnder({ standing: { ankle, toe } }: RiseFrame, view: View) {
  return view.place(toe).y + TOE_HEIGHT + (LENS_HEIGHT * view.guessDepth(ankle, toe)) / view.range;
}

/** The ankle's height above the floor at the top of a kick, which is near `frames[topAt]`, in leg lengths. */
export function topHeight(frames: RiseFrame[], path: LegPath, topAt: number, view: View): number {
  const floor = middleOf(frames.slice(Math.max(0, topAt - 2)), (frame) => floorUnder(frame, view));

  /** The ankle's height if it lies on the line of sight to `part`. Unsmoothed, since smoothing rounds off the top. */
  function heightOf(part: keyof LegPath, at: number) {
    const apparent = floor - view.place(frames[at].kicking[part]).y;
    return LENS_HEIGHT + ((apparent - LENS_HEIGHT) * path.ankle[at].z) / view.range;
  }

  const seen = heightOf('ankle', topAt);
  const top =
    topAt + 1 < frames.length
      ? vertex(heightOf('ankle', topAt - 1), seen, heightOf('ankle', topAt + 1))
      : seen;
  // The model draws a covered ankle too low. A shin that points at the lens lies on the line of sight to the knee.
  return endOnShare(frames[topAt].kicking, view) > END_ON ? Math.max(top, heightOf('knee', topAt)) : top;
}
