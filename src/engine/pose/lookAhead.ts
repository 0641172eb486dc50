import type { BodyFinder } from './bodyFinder';
import type { Crop, Sighting } from './tracking.types';

/** What the landmark model saw in a crop, before the tracker came to that frame. */
export interface Foresight {
  crop: Crop;
  body: Sighting | null;
}

/** As a share of half a crop's side. A kick moves the crop less than this in a frame, and a change of person more. */
const SAME_CROP = 0.3;

function isNear(one: Crop, other: Crop): boolean {
  const slack = SAME_CROP * Math.hypot(other.upX, other.upY);
  const moved = Math.hypot(one.x - other.x, one.y - other.y);
  return moved <= slack && Math.hypot(one.upX - other.upX, one.upY - other.upY) <= slack;
}

/**
 * Lets the model start on a frame while the one before is still being tracked. After `expect`, the finder's next
 * inspection is answered from that run, if it asks for much the same crop.
 */
export function withLookAhead(finder: BodyFinder): BodyFinder & { expect(seen: Foresight | null): void } {
  let expected: Foresight | null = null;
  return {
    ...finder,
    expect: (seen) => void (expected = seen),
    inspect(picture, crop, body) {
      const seen = expected;
      expected = null;
      if (!seen || !isNear(seen.crop, crop)) return finder.inspect(picture, crop, body);
      Object.assign(body, seen.body);
      return seen.body !== null;
    },
  };
}
