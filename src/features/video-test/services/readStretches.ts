import { sum } from '@/shared/domain/numbers';
import type { Clip } from '../domain/clip';
import { type Footage, hasFootRaised, type Span } from '../domain/footage';
import type { Reader } from '../native/readers';
import type { Preview } from '../native/worker.types';

/** A reader is asked for this much at a time. In a rest it looks at one frame of each step. */
const STEP_MS = { whole: 200, glance: 430 };
/** Kicking has stopped when no foot has been raised for this long. */
const QUIET_MS = 1000;
/** What is known before the first kick that a glance catches: its rise, and the stance before it. */
const REWIND_MS = 1800;
/** A shorter stretch is not worth another reader's seek and run-in. */
const SHORTEST_SHARE_MS = 700;

export interface Stretch extends Span {
  clip: Clip;
  footage: Footage;
}

export interface ReadingOptions {
  slowdown: number;
  /** Read only where someone is kicking, and glance at the rest. */
  skipRests: boolean;
  signal: AbortSignal;
  onProgress(share: number, preview?: Preview): void;
}

/** Reads stretches of clips into their footage, side by side. A reader with nothing left takes half of the longest. */
export async function readStretches(
  readers: readonly Pick<Reader, 'read'>[],
  stretches: readonly Stretch[],
  { slowdown, skipRests, signal, onProgress }: ReadingOptions,
): Promise<void> {
  const left = ({ from, to }: Span) => Math.max(0, to - from);
  const total = sum(stretches.map(left));
  const jobs = stretches.map((stretch) => ({ ...stretch, taken: false }));
  type Job = (typeof jobs)[number];
  let failed = false;
  let done = 0;

  function nextJob(): Job | undefined {
    const waiting = jobs.find(({ taken }) => !taken);
    if (waiting) return waiting;
    const [longest] = [...jobs].sort((a, b) => left(b) - left(a));
    if (!longest || left(longest) < 2 * SHORTEST_SHARE_MS) return undefined;
    const half = { ...longest, from: (longest.from + longest.to) / 2 };
    longest.to = half.from;
    jobs.push(half);
    return half;
  }

  async function work(reader: Pick<Reader, 'read'>, job: Job, withPreview: boolean) {
    const { clip, footage } = job;
    job.taken = true;
    let wholeTo = job.from;
    // A stretch may well begin in a set, so it is read whole for a start.
    let kickedAt = job.from - QUIET_MS / 2;
    for (let from = job.from; from < job.to && !failed;) {
      signal.throwIfAborted();
      const whole = !skipRests || from - kickedAt < QUIET_MS;
      const to = Math.min(job.to, from + STEP_MS[whole ? 'whole' : 'glance']);
      job.from = Math.max(job.from, to);
      const { frames, preview } = await reader.read({ clip, slowdown, from, to, whole, withPreview });
      footage.add(frames, whole ? { from, to } : undefined);
      const kicking = frames.some(hasFootRaised);
      if (kicking) kickedAt = Math.max(kickedAt, to);
      if (whole) wholeTo = to;
      from = kicking && !whole ? Math.max(wholeTo, from - REWIND_MS) : to;
      done = Math.max(done, 1 - sum(jobs.map(left)) / total);
      onProgress(done, preview);
    }
  }

  await Promise.all(
    readers.map(async (reader, index) => {
      try {
        for (let job = nextJob(); job && !failed; job = nextJob()) await work(reader, job, index === 0);
      } catch (error) {
        failed = true;
        throw error;
      }
    }),
  );
}
