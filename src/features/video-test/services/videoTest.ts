import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';
import type { Spot } from '@/engine';
import { buildKickTest, datedOn, type Subject } from '@/features/kick-test';
import { logError } from '@/infrastructure/errorLog';
import { type Dated, dayOf } from '@/shared/domain/day';
import type { Protocol } from '@/shared/domain/protocol';
import { type Clip, inSetOrder, isTooShort, SAMPLE_MOMENTS, setsInEach } from '../domain/clip';
import { type Reader, startReaders } from '../native/readers';
import {
  type Answers,
  createVideoTestStore,
  type Problem,
  type ShownClip,
  type VideoTestState,
} from '../store/videoTest.store';
import { type Measurement, measureClips } from './measureClips';

export interface VideoTest {
  protocol: Protocol;
  store: StoreApi<VideoTestState>;
  /** One clip of the whole test, or one for each set. */
  choose(files: File[]): void;
  /** Takes the person at a spot of a clip's still, or with null shows another moment. */
  pointOut(index: number, tap: Spot | null): void;
  findSets(answers: Answers, subjectAt: (testedAt: number) => Subject): void;
  moveStart(set: number, at: number): void;
  finish(): void;
  cancel(): void;
  close(): void;
}

/** Takes a test from its files to its result. Frames stay in the readers, and only keypoints come out. */
export function createVideoTest(protocol: Protocol): VideoTest {
  const store = createVideoTestStore();
  let pool: Reader[] = [];
  let running = new AbortController();
  let measured: { measurement: Measurement; subject: Subject; dated: Dated } | undefined;
  let files = 0;
  /** The file in hand, for a message. */
  let name: string | undefined;

  const readers = () => (pool.length ? pool : (pool = startReaders()));

  function close() {
    running.abort();
    for (const reader of pool.splice(0)) reader.stop();
  }

  async function explain(error: unknown): Promise<Partial<VideoTestState>> {
    logError('video.read', error);
    const kind = await readers()[0]
      .loadModels()
      .then(
        () => 'damaged' as const,
        () => 'modelFailed' as const,
      );
    close();
    return { step: { name: 'pick' }, problem: { kind, name } };
  }

  /** Runs one thing at a time, and shows the state that it ends in. */
  async function attempt(meanwhile: Partial<VideoTestState>, task: () => Promise<Partial<VideoTestState>>) {
    const { busy, reading } = store.getState();
    if (busy || reading) return;
    const { signal } = (running = new AbortController());
    store.setState({ ...meanwhile, problem: null });
    const end = (state: Partial<VideoTestState>) => store.setState({ ...state, busy: false, reading: null });
    try {
      const state = await task();
      if (!signal.aborted) end(state);
    } catch (error) {
      if (!signal.aborted) end(await explain(error));
    }
  }

  const watcher = (): Parameters<Measurement['findSets']>[0] => {
    const { signal } = running;
    return {
      signal,
      onProgress(share, preview) {
        if (!signal.aborted)
          store.setState(({ reading }) => ({ reading: { share, preview: preview ?? reading?.preview } }));
      },
    };
  };

  /** The first of the moments after `skipped` that has somebody in it. */
  async function withSomebody(clip: Clip, skipped: number): Promise<ShownClip | null> {
    for (let tried = 0; tried < SAMPLE_MOMENTS.length; tried++) {
      const at = SAMPLE_MOMENTS[(skipped + tried) % SAMPLE_MOMENTS.length];
      const sampled = { ...clip, sample: { at, tap: null } };
      const { preview } = await readers()[0].sample(sampled);
      if (preview.frame.points) return { clip: sampled, still: preview };
    }
    return null;
  }

  async function open(chosen: File[]): Promise<ShownClip[] | Problem['kind']> {
    if (chosen.length !== 1 && chosen.length !== protocol.sets) return 'count';
    const opened: Clip[] = [];
    for (const file of chosen) {
      ({ name } = file);
      const facts = await readers()[0].open(++files, file);
      if (typeof facts === 'string') return facts;
      if (isTooShort(facts.playsMs, setsInEach(chosen, protocol), protocol)) return 'tooShort';
      opened.push({ ...facts, id: files, file, sample: { at: 0, tap: null } });
    }
    // The others get ready while the user looks at the athlete. If one fails, so will its first read.
    for (const reader of readers()) reader.loadModels().catch((error) => logError('video.models', error));
    const shown: ShownClip[] = [];
    for (const clip of inSetOrder(opened)) {
      ({ name } = clip.file);
      const found = await withSomebody(clip, 0);
      if (!found) return 'nobody';
      shown.push(found);
    }
    return shown;
  }

  return {
    protocol,
    store,
    close,

    choose: (chosen) =>
      attempt({ busy: true }, async () => {
        const clips = await open(chosen);
        if (typeof clips === 'string') return { problem: { kind: clips, name } };
        const { recordedAt, file } = clips[0].clip;
        const day = dayOf(Math.min(Date.now(), recordedAt ?? file.lastModified));
        return { step: { name: 'setUp' }, clips, answers: { day, slowdown: 1 } };
      }),

    pointOut: (index, tap) =>
      attempt({ busy: true }, async () => {
        const clips = [...store.getState().clips];
        const { clip } = clips[index];
        ({ name } = clip.file);
        if (tap) {
          const tapped = { ...clip, sample: { ...clip.sample, tap } };
          clips[index] = { clip: tapped, still: (await readers()[0].sample(tapped)).preview };
        } else {
          clips[index] =
            (await withSomebody(clip, SAMPLE_MOMENTS.indexOf(clip.sample.at) + 1)) ?? clips[index];
        }
        return { clips };
      }),

    findSets: (answers, subjectAt) =>
      attempt({ answers, reading: { share: 0 } }, async () => {
        const { slowdown, day } = answers;
        const clips = store.getState().clips.map(({ clip }) => clip);
        const sets = setsInEach(clips, protocol);
        const short = clips.find(({ playsMs }) => isTooShort(playsMs / slowdown, sets, protocol));
        if (short) return { problem: { kind: 'tooShort', name: short.file.name } };

        name = clips.map(({ file }) => file.name).join(', ');
        const dated = datedOn(day, Date.now());
        const subject = subjectAt(dated.startedAt);
        const measurement = measureClips(readers(), clips, { protocol, body: subject.body, slowdown });
        const starts = await measurement.findSets(watcher());
        if (!starts.length) return { problem: { kind: 'noKicks' } };
        measured = { measurement, subject, dated };
        return { step: { name: 'starts', starts, kicks: measurement.countedKicks() } };
      }),

    moveStart(set, at) {
      const { step } = store.getState();
      if (step.name !== 'starts') return;
      const starts = step.starts.map((start, index) =>
        index === set ? { ...start, at: Math.max(0, at) } : start,
      );
      store.setState({ step: { ...step, starts } });
    },

    finish: () =>
      attempt({ reading: { share: 0 } }, async () => {
        const { step } = store.getState();
        if (step.name !== 'starts' || !measured) return {};
        const { measurement, subject, dated } = measured;
        const recording = await measurement.record(step.starts, watcher());
        const made = {
          id: randomUUID(),
          ...dated,
          source: 'video' as const,
          poseModel: 'full' as const,
          hrSamples: [],
        };
        return { step: { name: 'result', test: buildKickTest({ ...made, ...subject, ...recording }) } };
      }),

    cancel() {
      running.abort();
      store.setState({ busy: false, reading: null });
    },
  };
}
