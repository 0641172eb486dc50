import { createKickCounter, type KickerBody } from '@/engine';
import { COUNTDOWN_MS, createRecorder, type Recording, setsOf } from '@/features/kick-test';
import type { Protocol } from '@/shared/domain/protocol';
import { type Clip, setsInEach } from '../domain/clip';
import { createFootage, type Footage } from '../domain/footage';
import { proposeStarts, type SetStart } from '../domain/setStarts';
import type { Reader } from '../native/readers';
import { type ReadingOptions, readStretches, type Stretch } from './readStretches';

/** Around a set, every frame is read: the stance before it, and the end of a kick that tops in its last moment. */
const [BEFORE_SET_MS, AFTER_SET_MS] = [700, 600];
/** Reading round a proposed start may show an earlier kick, which moves it. */
const PROPOSALS = 3;

type Watcher = Pick<ReadingOptions, 'signal' | 'onProgress'>;

export interface Measurement {
  /** Reads the clips where someone kicks, and proposes where the sets start. */
  findSets(watcher: Watcher): Promise<SetStart[]>;
  /** For each clip, the times of the kicks that count, as far as it has been read. */
  countedKicks(): number[][];
  /** Reads what is still unread of these sets, and gives them to the camera test's own recorder. */
  record(starts: readonly SetStart[], watcher: Watcher): Promise<Recording>;
}

export function measureClips(
  readers: readonly Pick<Reader, 'read'>[],
  clips: readonly Clip[],
  { protocol, body, slowdown }: { protocol: Protocol; body: KickerBody; slowdown: number },
): Measurement {
  const films = clips.map((clip) => ({
    clip,
    footage: createFootage(),
    from: 0,
    to: clip.playsMs / slowdown,
  }));

  function kicksIn(footage: Footage) {
    const counter = createKickCounter(body);
    return footage.frames().flatMap((frame) => counter.push(frame) ?? []);
  }

  const propose = (): SetStart[] =>
    films.flatMap(({ footage }, clip) => {
      const tops = kicksIn(footage).map(({ t }) => t);
      const starts = proposeStarts(
        tops.sort((a, b) => a - b),
        setsInEach(clips, protocol),
        protocol,
      );
      return starts.map((at) => ({ clip, at }));
    });

  const unreadOf = (starts: readonly SetStart[]): Stretch[] =>
    starts.flatMap(({ clip, at }) => {
      const film = films[clip];
      const from = Math.max(0, at - BEFORE_SET_MS);
      const to = Math.min(film.to, at + protocol.setMs + AFTER_SET_MS);
      return film.footage.unread({ from, to }).map((span) => ({ ...film, ...span }));
    });

  /** A camera may be moved between clips, so each has a recorder of its own, as if it held the only sets. */
  function recordClip(clip: number, starts: readonly SetStart[]): Recording {
    const recorder = createRecorder(protocol, body, -COUNTDOWN_MS);
    const steps = setsOf(protocol);
    starts.forEach(({ clip: setsClip, at }, set) => {
      if (setsClip !== clip) return;
      const span = { from: at - COUNTDOWN_MS, to: at + protocol.setMs + AFTER_SET_MS };
      for (const frame of films[clip].footage.frames(span))
        recorder.addFrame({ ...frame, t: frame.t - at + steps[set].start });
    });
    return recorder.finish();
  }

  return {
    async findSets(watcher) {
      await readStretches(readers, films, { ...watcher, slowdown, skipRests: true });
      let starts = propose();
      const anyKick = () => films.some(({ footage }) => kicksIn(footage).length);
      for (let round = 0; round < PROPOSALS && unreadOf(starts).length && anyKick(); round++) {
        const onProgress: Watcher['onProgress'] = (_, preview) => watcher.onProgress(1, preview);
        await readStretches(readers, unreadOf(starts), {
          ...watcher,
          onProgress,
          slowdown,
          skipRests: false,
        });
        starts = propose();
      }
      return anyKick() ? starts : [];
    },

    countedKicks: () =>
      films.map(({ footage }) => kicksIn(footage).flatMap(({ t, tooLow }) => (tooLow ? [] : t))),

    async record(starts, watcher) {
      await readStretches(readers, unreadOf(starts), { ...watcher, slowdown, skipRests: false });
      const recordings = films.map((_, clip) => recordClip(clip, starts));
      return {
        ...recordings[0],
        kicks: recordings.flatMap(({ kicks }) => kicks),
        quality: starts.map(({ clip }, set) => recordings[clip].quality[set]),
      };
    },
  };
}
