import { createBodyFinder, createTracker, type PoseFrame } from '@/engine';
import { loadNetworks } from './videoNetworks';
import { picturesOf, type TimedPicture } from './videoPictures';

/** A file has no framing check, so the athlete is whoever is nearest the centre in the first moments with a body. */
const FRAMING_MS = 1500;

type Pictures = Iterable<TimedPicture> | AsyncIterable<TimedPicture>;

/** The app's tracker on every picture. Each frame's buffer is reused. */
export async function* poseFramesIn(pictures: Pictures): AsyncGenerator<PoseFrame> {
  const tracker = createTracker(createBodyFinder(await loadNetworks()));
  let framingEndsAt = Infinity;
  for await (const { picture, t } of pictures) {
    const frame = tracker.detect(picture, t, t < framingEndsAt ? 'framing' : 'set', null);
    if (frame.points) framingEndsAt = Math.min(framingEndsAt, t + FRAMING_MS);
    yield frame;
  }
}

/** With `t` counted from the first frame. */
export const poseFramesOf = (videoPath: string) => poseFramesIn(picturesOf(videoPath));
