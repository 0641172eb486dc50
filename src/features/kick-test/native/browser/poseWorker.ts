import type { BrowserSetup, FrameRequest, FrameResult, WorkerReply, WorkerRequest } from './worker.types';

const MAX_THREADS = 4;

/**
 * Threads need the COOP and COEP headers. LiteRT starts one worker a core and both landmark models draw on them,
 * which this count stays within. It also leaves a core to the page and the camera.
 */
export function browserSetups(): BrowserSetup[] {
  const cores = navigator.hardwareConcurrency;
  const threads = crossOriginIsolated && cores > 2 ? Math.min(MAX_THREADS, Math.floor(cores / 2) + 1) : 1;
  const setups: BrowserSetup[] = [
    { model: 'full', threads },
    { model: 'lite', threads },
  ];
  // Threads wait for each other after every layer, so on a busy computer one alone is the quickest.
  return threads > 1 ? [...setups, { model: 'lite', threads: 1 }] : setups;
}

export interface PoseWorker {
  load(setup: BrowserSetup): Promise<void>;
  /** Takes over the image, and closes it. */
  analyse(request: FrameRequest): Promise<FrameResult>;
  stop(): void;
}

export function startPoseWorker(): PoseWorker {
  const worker = new Worker('/pose/worker.js');
  const waiting: ((reply: WorkerReply) => void)[] = [];
  let crash: WorkerReply | undefined;
  worker.onmessage = ({ data }) => waiting.shift()?.(data);
  worker.onerror = (event) => {
    crash = { error: event.message ?? 'The pose worker did not start.' };
    for (const answer of waiting.splice(0)) answer(crash);
  };

  async function ask(request: WorkerRequest, transfer: Transferable[]) {
    worker.postMessage(request, transfer);
    const reply = crash ?? (await new Promise<WorkerReply>((resolve) => waiting.push(resolve)));
    if (reply.error !== undefined) throw new Error(reply.error);
    return reply;
  }

  return {
    load: async (setup) => void (await ask(setup, [])),
    analyse: async (request) => (await ask(request, [request.image])) as FrameResult,
    stop: () => worker.terminate(),
  };
}
