import { startWorker } from '@/native/pose/workerCalls';
import {
  type BrowserSetup,
  type FrameRequest,
  type FrameResult,
  LANES,
  type WorkerRequest,
} from './worker.types';

const MAX_THREADS = 4;

/** Threads need the COOP and COEP headers. Lanes do not. */
export function browserSetups(): BrowserSetup[] {
  const threads = Math.min(MAX_THREADS, Math.floor(navigator.hardwareConcurrency / LANES));
  const unthreaded: BrowserSetup[] = [
    { model: 'full', threads: 1 },
    { model: 'lite', threads: 1 },
  ];
  // Threads wait for each other after every layer, so on a busy computer one alone is the quickest.
  return crossOriginIsolated && threads > 1 ? [{ model: 'full', threads }, ...unthreaded] : unthreaded;
}

export interface PoseWorker {
  load(setup: BrowserSetup): Promise<void>;
  /** Takes over the image, and closes it. Results come in the order asked. */
  analyse(request: FrameRequest): Promise<FrameResult>;
  stop(): void;
}

export function startPoseWorker(): PoseWorker {
  const { ask, stop } = startWorker<WorkerRequest>('/pose/worker.js');
  return { load: ask, analyse: (request) => ask(request, [request.image]), stop };
}
