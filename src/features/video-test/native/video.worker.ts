// A reader: it decodes stretches of a clip, and tracks the athlete through them as the live camera's tracker does.
import type { VideoSample } from 'mediabunny';
import {
  type BodyFinder,
  CAMERA_FORMAT,
  createBodyFinder,
  createTracker,
  type Picture,
  type PoseDetector,
  type PoseFrame,
} from '@/engine';
import { answerCalls } from '@/native/pose/workerCalls';
import { networkOf } from '@/native/pose/workerNetworks';
import type { Clip, ClipFacts, FileProblem } from '../domain/clip';
import { createRepeatCheck } from '../domain/repeats';
import { factsOf, pictureIn, previewOf, samplesFrom } from './clipFile';
import type { ReaderRequest, Shown, SpanRequest, SpanResult } from './worker.types';

/** The tracker runs this long before a stretch, so that its crop has caught up with the athlete. */
const RUN_IN_MS = 200;
/** Frames closer than this are passed over, which holds a high-speed file to the live camera's best rate. */
const MIN_STEP_MS = 850 / CAMERA_FORMAT.fastFps;
/** The tracker looks at the whole picture and at its middle in turn, this far apart at the most. */
const SURVEY_MS = 700;

/** The tracker's clock is this far ahead of the clip's, since it meets the athlete before the first frame. */
const CLOCK_AHEAD_MS = 60_000;

interface Reading {
  /** What a request must match to carry on from here. */
  place: string;
  tracker: PoseDetector;
  samples: AsyncGenerator<VideoSample, void>;
  /** The first frame that is not yet read. */
  next: VideoSample | void;
  lastT: number;
  isRepeat: ReturnType<typeof createRepeatCheck>;
}

let finder: BodyFinder;
let still: { key: string; picture: Picture; sample: VideoSample } | undefined;
let reading: Reading | undefined;

async function loadModels(): Promise<void> {
  finder ??= createBodyFinder({ people: await networkOf('people'), landmarks: await networkOf('full') });
}

async function stopReading(): Promise<void> {
  reading?.next?.close();
  await reading?.samples.return();
  reading = undefined;
}

async function stillOf(clip: Clip) {
  const key = `${clip.id} ${clip.sample.at}`;
  if (still?.key === key) return still;
  const samples = await samplesFrom(clip, clip.sample.at * clip.playsMs);
  const { value: sample } = await samples.next();
  await samples.return();
  if (!sample) throw new Error('The video ends before the length that it states.');
  const picture = await pictureIn(sample);
  still?.sample.close();
  return (still = { key, sample, picture: { ...picture, pixels: picture.pixels.slice() } });
}

/** A tracker that has seen the clip's sample just before `t`, and so knows the athlete's place, size and clothes. */
async function introduce(clip: Clip, t: number): Promise<{ tracker: PoseDetector; frame: PoseFrame }> {
  await stopReading();
  const { picture } = await stillOf(clip);
  const tracker = createTracker(finder);
  const now = t + CLOCK_AHEAD_MS;
  tracker.detect(picture, now - 2 * SURVEY_MS, 'framing', null);
  tracker.detect(picture, now - SURVEY_MS, 'framing', clip.sample.tap);
  return { tracker, frame: tracker.detect(picture, now, 'framing', null) };
}

async function sample(clip: Clip): Promise<Shown> {
  const { frame } = await introduce(clip, 0);
  return { preview: { frame, image: previewOf((await stillOf(clip)).sample) } };
}

const placeOf = ({ clip, slowdown }: SpanRequest, t: number) =>
  JSON.stringify([clip.id, clip.sample, slowdown, t]);

async function startReading({ clip, slowdown, from }: SpanRequest): Promise<Reading> {
  const runInAt = Math.max(0, from - RUN_IN_MS);
  const { tracker } = await introduce(clip, runInAt - RUN_IN_MS);
  const samples = await samplesFrom(clip, runInAt * slowdown);
  return {
    place: '',
    tracker,
    samples,
    next: (await samples.next()).value,
    lastT: -Infinity,
    isRepeat: createRepeatCheck(),
  };
}

async function read(request: SpanRequest): Promise<SpanResult> {
  const { clip, slowdown, from, to, whole, withPreview } = request;
  if (reading?.place !== placeOf(request, from)) reading = await startReading(request);
  reading.place = '';
  const result: SpanResult = { frames: [] };
  while (reading.next) {
    const t = (1000 * reading.next.timestamp - clip.firstFrameMs) / slowdown;
    if (t >= to) break;
    if (t - reading.lastT >= MIN_STEP_MS && (whole || !result.frames.length)) {
      const picture = await pictureIn(reading.next);
      if (!reading.isRepeat(picture, t)) {
        reading.lastT = t;
        const found = reading.tracker.detect(picture, t + CLOCK_AHEAD_MS, whole ? 'set' : 'rest', null);
        const frame = { ...structuredClone(found), t };
        if (t >= from) result.frames.push(frame);
        if (withPreview) result.preview ??= { frame, image: previewOf(reading.next) };
      }
    }
    reading.next.close();
    reading.next = (await reading.samples.next()).value;
  }
  reading.place = placeOf(request, to);
  return result;
}

async function answer(request: ReaderRequest): Promise<ClipFacts | FileProblem | Shown | SpanResult | void> {
  if (request.job === 'open') return stopReading().then(() => factsOf(request));
  await loadModels();
  if (request.job === 'sample') return sample(request.clip);
  if (request.job === 'read') return read(request);
}

answerCalls(
  (request: ReaderRequest) => () => answer(request),
  (result) => [(result as SpanResult | undefined)?.preview?.image ?? []].flat(),
);
