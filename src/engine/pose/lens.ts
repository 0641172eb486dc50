import type { Lens } from '../frame.types';
import type { CameraFacing } from './camera.types';

/** Which way is down, on the device's own axes: x to its right, y to its top, and z out of its screen. */
export interface Gravity {
  x: number;
  y: number;
  z: number;
}

const DEGREE = Math.PI / 180;
/** No camera that films a whole athlete lies outside these, so such a figure is the device's mistake. */
const [NARROWEST_FOV_DEG, WIDEST_FOV_DEG] = [30, 125];

/** `screenTurnDeg` is how far anticlockwise the device is turned, as its user sees it, for the picture to be upright. */
export function tiltOf(
  down: Gravity | null,
  facing: CameraFacing,
  screenTurnDeg: number,
): Pick<Lens, 'pitchDeg' | 'rollDeg'> {
  if (!down || !(Math.hypot(down.x, down.y, down.z) > 0)) return { pitchDeg: null, rollDeg: null };
  const [cos, sin] = [Math.cos(screenTurnDeg * DEGREE), Math.sin(screenTurnDeg * DEGREE)];
  const [right, up] = [down.x * cos - down.y * sin, down.x * sin + down.y * cos];
  // The front camera looks the other way, and has the screen's right on its left.
  const side = facing === 'back' ? 1 : -1;
  return {
    pitchDeg: Math.atan2(side * down.z, Math.hypot(right, up)) / DEGREE,
    rollDeg: Math.atan2(side * right, -up) / DEGREE,
  };
}

/** The angle across a side of the picture. Both lengths are in one unit. */
export function fieldOfView(side: number, focalLength: number | undefined): number | null {
  const degrees = (2 * Math.atan(side / 2 / (focalLength ?? 0))) / DEGREE;
  return degrees >= NARROWEST_FOV_DEG && degrees <= WIDEST_FOV_DEG ? degrees : null;
}

/** From the angles of a browser's `deviceorientation` event. */
export function gravityFromAngles(betaDeg: number, gammaDeg: number): Gravity {
  const [beta, gamma] = [betaDeg * DEGREE, gammaDeg * DEGREE];
  return { x: Math.cos(beta) * Math.sin(gamma), y: -Math.sin(beta), z: -Math.cos(beta) * Math.cos(gamma) };
}
