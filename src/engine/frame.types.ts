export const LANDMARK_COUNT = 33;
/** x, y, z, visibility. */
export const LANDMARK_STRIDE = 4;

/** What the device knows of its own camera, for the upright, unmirrored picture. Null where it does not know. */
export interface Lens {
  /** Positive when the lens looks up. */
  pitchDeg: number | null;
  /** Positive when the camera is turned clockwise, as seen from behind it. */
  rollDeg: number | null;
  /** Across the picture's longer side. */
  fovDeg: number | null;
}

/** How the room's uprights run in the picture. At `x` pixels right of the middle, one leans by `slope + convergence * x`. */
export interface Plumb {
  /** Pixels to the right for each pixel down. */
  slope: number;
  convergence: number;
}

/** What the tracker last saw of the athlete's surroundings. */
export interface Room {
  /** Null when the room shows too few uprights. */
  plumb: Plumb | null;
  dark: boolean;
  /** Someone, or a reflection, is farther away and near the athlete in the picture. */
  peopleBehind: boolean;
}

/** The athlete in one camera frame. The picture is upright and never mirrored, whatever the preview shows. */
export interface PoseFrame {
  /** Capture time in ms. From a live camera it is on the `performance.now()` clock of the app's main thread. */
  t: number;
  width: number;
  height: number;
  /**
   * BlazePose's 33 landmarks in pixels, unsmoothed, or null when the athlete was not found.
   * The buffer may be reused for the next frame: copy what you keep.
   */
  points: Float32Array | null;
  /** A webcam and a video file have none. */
  lens?: Lens;
  /** A trace has none. */
  room?: Room;
}
