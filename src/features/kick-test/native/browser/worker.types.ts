import type { CameraPhase, PoseFrame, Spot } from '@/engine';
import type { PoseModel } from '@/shared/domain/kickTest.types';

export interface BrowserSetup {
  model: PoseModel;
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

/** The worker answers each request once, in order: a setup with `{}`, a frame with its result, either with an error. */
export type WorkerRequest = BrowserSetup | FrameRequest;
export type WorkerReply = Partial<FrameResult> & { error?: string };
