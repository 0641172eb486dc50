import type { CameraPhase, Crop, Foresight, Picture, PoseFrame, Spot } from '@/engine';
import type { PoseModel } from '@/shared/domain/kickTest.types';

/** Frames in flight at once. With two at 60 frames a second, a crop is no older than with one at 30. */
export const LANES = 2;

export interface BrowserSetup {
  model: PoseModel;
  /** In each lane. */
  threads: number;
}

export interface FrameRequest {
  image: VideoFrame;
  t: number;
  phase: CameraPhase;
  tap: Spot | null;
}

export interface FrameResult {
  frame: PoseFrame;
  busyMs: number;
}

export type WorkerRequest = BrowserSetup | FrameRequest;

export interface LaneRequest {
  image: VideoFrame;
  /** Null when the tracker follows nobody, and wants only the pixels. */
  crop: Crop | null;
  spare?: Picture;
}

export interface LaneResult {
  picture: Picture;
  seen: Foresight | null;
}
