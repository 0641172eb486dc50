import { createBodyFinder, createTracker, type PoseFrame } from '@/engine';
import { loadNetworks } from './videoNetworks';
import { picturesOf } from './videoPictures';

/** A file has no framing check, so the athlete is whoever is nearest the centre in the first moments with a body. */
const FRAMING_MS = 1500;

/** The app's tracker on every frame of a video, with `t` counted from the first. Each frame's buffer is reused. */
export async function* poseFramesOf(videoPath: string): AsyncGenerator<PoseFrame> {
  const tracker = createTracker(createBodyFinder(await loadNetworks()));
  let framingEndsAt = Infinity;
  for await (const { picture, t } of picturesOf(videoPath)) {
    const frame = tracker.detect(picture, t, t < framingEndsAt ? 'framing' : 'set', null);
    if (frame.points) framingEndsAt = Math.min(framingEndsAt, t + FRAMING_MS);
    yield frame;
  }
}
