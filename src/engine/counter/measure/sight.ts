import type { Lens, PoseFrame } from '../../frame.types';

const { atan, cos, hypot, max, PI, sin, sqrt, tan } = Math;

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
/** Hardly any camera stands this level. Such uprights may have been straightened or drawn, and prove nothing. */
const PLAIN_TILT_DEG = 0.7;

export const radians = (degrees: number): number => (degrees * PI) / 180;

export const apart = (a: Sight, b: Sight): number => sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

/** In pixels. */
export const focalLength = ({ width, height }: Pick<PoseFrame, 'width' | 'height'>, lens?: Lens): number =>
  max(width, height) / 2 / tan(radians(lens?.fovDeg ?? USUAL_FOV_DEG) / 2);

/** By the gravity sensor, or else by the room's uprights. Null when neither tells. */
export function tiltIn(frame: PoseFrame): Tilt | null {
  const { lens, room } = frame;
  if (lens && lens.pitchDeg !== null && lens.rollDeg !== null)
    return { pitch: radians(lens.pitchDeg), roll: radians(lens.rollDeg) };
  if (!room?.plumb) return null;
  const pitch = atan(focalLength(frame, lens) * room.plumb.convergence);
  const roll = atan(room.plumb.slope);
  return hypot(pitch, roll) > radians(PLAIN_TILT_DEG) ? { pitch, roll } : null;
}

/** The same line of sight, for a camera that in truth looks up by `pitch` more. */
export function pitched(sight: Sight, pitch: number): Sight {
  if (!pitch) return sight;
  const cosine = cos(pitch);
  const sine = sin(pitch);
  const ahead = cosine - sight.y * sine;
  return { x: sight.x / ahead, y: (sight.y * cosine + sine) / ahead };
}
