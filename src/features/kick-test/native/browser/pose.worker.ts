// The tracker. Its lanes run the model on the frames that it follows. It runs models itself only to look for people.
import { createBodyFinder, createTracker, type Networks, type Picture, withLookAhead } from '@/engine';
import { answerCalls, startWorker } from '@/native/pose/workerCalls';
import { networkOf } from '@/native/pose/workerNetworks';
import {
  type BrowserSetup,
  type FrameRequest,
  type FrameResult,
  type LaneRequest,
  type LaneResult,
  LANES,
  type WorkerRequest,
} from './worker.types';

const lanes = Array.from({ length: LANES }, () => ({
  worker: startWorker<BrowserSetup | LaneRequest>('lane.js'),
  frames: 0,
}));
const networks: Networks = { people: () => [], landmarks: () => [] };
const finder = withLookAhead(createBodyFinder(networks));
const tracker = createTracker(finder);
const spares: Picture[] = [];

async function load(setup: BrowserSetup): Promise<void> {
  [networks.people, networks.landmarks] = await Promise.all([
    networkOf('people'),
    networkOf(setup.model),
    ...lanes.map(({ worker }) => worker.ask(setup)),
  ]);
}

/** Sends the frame to a lane at once. The function returned tracks it, when its turn comes. */
function begin({ image, t, phase, tap }: FrameRequest): () => Promise<FrameResult> {
  const startedAt = performance.now();
  const lane = lanes.reduce((freest, other) => (other.frames < freest.frames ? other : freest));
  const spare = spares.pop();
  const request = { image, crop: tracker.cropFor(t), spare };
  lane.frames++;
  const inspected = lane.worker
    .ask<LaneResult>(request, spare ? [image, spare.pixels.buffer] : [image])
    .finally(() => lane.frames--);

  return async () => {
    const { picture, seen } = await inspected;
    finder.expect(seen);
    const frame = tracker.detect(picture, t, phase, tap);
    spares.push(picture);
    return { frame, busyMs: performance.now() - startedAt };
  };
}

answerCalls<WorkerRequest, FrameResult | void>((request) =>
  'image' in request ? begin(request) : () => load(request),
);
