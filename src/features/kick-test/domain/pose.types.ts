export const LANDMARK_COUNT = 33;
/** x, y, z, visibility. */
export const LANDMARK_STRIDE = 4;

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
}
