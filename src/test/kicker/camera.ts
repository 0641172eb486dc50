import { cross, dot, heading, minus, radians, step, turn, UP, type Vector } from './vector';

export interface CameraOptions {
  /** 0 is side-on and 90 faces the athlete. */
  azimuthDeg: number;
  distanceM: number;
  heightM: number;
  /** Upward. By default the camera aims at the hips. */
  tiltDeg: number;
  rollDeg: number;
  /** Across the picture's longer side. */
  fieldOfViewDeg: number;
  width: number;
  height: number;
}

export type Camera = ReturnType<typeof createCamera>;

export function createCamera(legM: number, options: Partial<CameraOptions> = {}) {
  const { azimuthDeg = 20, distanceM = 3.4 * legM, heightM = 1, rollDeg = 0 } = options;
  const { fieldOfViewDeg = 66, width = 640, height = 480 } = options;
  const { tiltDeg = Math.atan2(legM - heightM, distanceM) / radians(1) } = options;

  const towardCamera = heading(90 - azimuthDeg);
  const position = step([0, heightM, 0], [towardCamera, distanceM]);
  const forward = turn(heading(270 - azimuthDeg), UP, tiltDeg);
  const level = heading(-azimuthDeg);
  const right = turn(level, cross(forward, level), rollDeg);
  const down = cross(forward, right);
  const focal = Math.max(width, height) / 2 / Math.tan(radians(fieldOfViewDeg / 2));

  return {
    width,
    height,
    focal,
    position,
    towardCamera,
    lens: { pitchDeg: tiltDeg, rollDeg, fovDeg: fieldOfViewDeg },
    /** Column, row and depth in metres. */
    project(point: Vector): Vector {
      const offset = minus(point, position);
      const depth = dot(offset, forward);
      return [
        width / 2 + (focal * dot(offset, right)) / depth,
        height / 2 + (focal * dot(offset, down)) / depth,
        depth,
      ];
    },
    rayThrough: (x: number, y: number) =>
      step(forward, [right, (x - width / 2) / focal], [down, (y - height / 2) / focal]),
  };
}
