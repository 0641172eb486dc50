// A lane reads a frame's pixels and runs the landmark model on them, for the tracker in pose.worker.ts.
import { type BodyFinder, createBodyFinder, createSighting } from '@/engine';
import { readPixels } from '@/native/pose/readPixels';
import { answerCalls } from '@/native/pose/workerCalls';
import { networkOf } from '@/native/pose/workerNetworks';
import type { BrowserSetup, LaneRequest, LaneResult } from './worker.types';

const body = createSighting();
let finder: Pick<BodyFinder, 'inspect'>;

async function load({ model, threads }: BrowserSetup): Promise<void> {
  finder = createBodyFinder({ people: () => [], landmarks: await networkOf(model, threads) });
}

async function inspect({ image, crop, spare }: LaneRequest): Promise<LaneResult> {
  const picture = await readPixels(image, spare).finally(() => image.close());
  return { picture, seen: crop && { crop, body: finder.inspect(picture, crop, body) ? body : null } };
}

answerCalls<BrowserSetup | LaneRequest, LaneResult | void>(
  (request) => () => ('image' in request ? inspect(request) : load(request)),
  (result) => (result ? [result.picture.pixels.buffer] : []),
);
