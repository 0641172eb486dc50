import type { Room } from '../frame.types';
import { type AthleteLock, isRemembered } from './athleteLock';
import { distance } from './identity';
import { pixelAt } from './picture';
import { findPlumb } from './plumb';
import type { Picture } from './tracking.types';

const LIGHT_GRID = 16;
/** Of 255. A camera that has light enough keeps some part of the picture above this. */
const DARK = 128;
/** In the athlete's reaches: someone this much smaller and this near in the picture stands behind the kicks. */
const BEHIND = { size: 0.85, within: 1.1 };

function isDark(picture: Picture): boolean {
  'worklet';
  for (let row = 0.5; row < LIGHT_GRID; row++) {
    for (let column = 0.5; column < LIGHT_GRID; column++) {
      const pixel = pixelAt(
        picture,
        (column * picture.width) / LIGHT_GRID,
        (row * picture.height) / LIGHT_GRID,
      );
      if (((pixel >> 8) & 255) > DARK) return false;
    }
  }
  return true;
}

/** A plumb line that this picture does not show is kept from `before`, since someone may stand in the way. */
export function lookAtRoom(
  picture: Picture,
  { athlete, bystanders, surveyedAt }: AthleteLock,
  before?: Room,
): Room {
  'worklet';
  const peopleBehind = bystanders.some(
    ({ identity, seenAt }) =>
      isRemembered(surveyedAt, seenAt) &&
      identity.reach < BEHIND.size * athlete.reach &&
      distance(athlete, identity) < BEHIND.within,
  );
  return { plumb: findPlumb(picture, athlete) ?? before?.plumb ?? null, dark: isDark(picture), peopleBehind };
}
