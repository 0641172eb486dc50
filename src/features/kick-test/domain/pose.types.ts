import type { PoseModel } from '@/shared/domain/kickTest.types';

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

export type CameraFacing = 'front' | 'back';

/**
 * While framing, the model may be swapped for a lighter one and the lock goes to the person nearest the centre.
 * In a set or a rest, both are fixed.
 */
export type CameraPhase = 'framing' | 'set' | 'rest';

/** `cameraBusy`: it would not start. `cameraLost`: it stopped while running. */
export type CameraFault = 'denied' | 'noCamera' | 'cameraBusy' | 'cameraLost' | 'modelFailed';

export type CameraStatus =
  | { state: 'starting' }
  /** `settled` turns true once the frame rate has been measured on a body, and the model chosen. */
  | { state: 'running'; fps: number; model: PoseModel; settled: boolean }
  | { state: CameraFault };

export type CameraPermission = 'granted' | 'undetermined' | 'denied';

/** What is asked of every camera. The model sees 256 pixels a side, so a larger picture would only cost time. */
export const CAMERA_FORMAT = { longSide: 640, shortSide: 480, fps: 30 };
