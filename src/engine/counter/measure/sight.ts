import type { Lens, PoseFrame } from '../../frame.types';

/** A line of sight from a level camera, as how far it goes right and up for each step ahead. */
export interface Sight {
  x: number;
  y: number;
}

/** How a camera is turned, in radians, with the signs of a `Lens`. */
export interface Tilt {
  pitch: number;
  roll: number;
}

/** Across the longer side of the picture, for a phone's main camera and most webcams. */
const USUAL_FOV_DEG = 66;
/** Uprights that show less tilt than this may have been straightened, or drawn, so they prove nothing. */
const PLAIN_TILT_DEG = 2;

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export const apart = (a: Sight, b: Sight): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

/** In pixels. */
export const focalLength = ({ width, height }: Pick<PoseFrame, 'width' | 'height'>, lens?: Lens): number =>
  Math.max(width, height) / 2 / Math.tan(radians(lens?.fovDeg ?? USUAL_FOV_DEG) / 2);

/** By the gravity sensor, or else by the room's uprights. Null when neither tells. */
export function tiltIn(frame: PoseFrame): Tilt | null {
  const { lens, room } = frame;
  if (lens && lens.pitchDeg !== null && lens.rollDeg !== null)
    return { pitch: radians(lens.pitchDeg), roll: radians(lens.rollDeg) };
  if (!room?.plumb) return null;
  const pitch = Math.atan(focalLength(frame, lens) * room.plumb.convergence);
  const roll = Math.atan(room.plumb.slope);
  return Math.hypot(pitch, roll) > radians(PLAIN_TILT_DEG) ? { pitch, roll } : null;
}

/** The same line of sight, for a camera that in truth looks up by `pitch` more. */
export function pitched(sight: Sight, pitch: number): Sight {
  if (!pitch) return sight;
  const cos = Math.cos(pitch);
  const sin = Math.sin(pitch);
  const ahead = cos - sight.y * sin;
  return { x: sight.x / ahead, y: (sight.y * cos + sin) / ahead };
}
