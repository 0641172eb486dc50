import type { PoseModel } from '@/shared/domain/kickTest.types';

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
export const CAMERA_FORMAT = { longSide: 640, shortSide: 480, fps: 30, fastFps: 60 };
