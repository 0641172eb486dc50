import type { Spot } from '@/engine';
import { MINUTE_MS } from '@/shared/domain/day';
import type { Protocol } from '@/shared/domain/protocol';

export const LONGEST_CLIP_MIN = 20;
/** A clip that was trimmed by hand may lose this much of a set, which then shows as not tracked. */
const TRIM_MS = 2000;

export const SLOWDOWNS = [1, 2, 4, 8] as const;

export type FileProblem = 'notVideo' | 'codec' | 'tooLong';
export type ClipProblem = FileProblem | 'nobody' | 'damaged' | 'modelFailed';

export interface ClipFacts {
  /** As the file plays. */
  playsMs: number;
  /** Where in a player's time its first frame lies. */
  firstFrameMs: number;
  recordedAt: number | null;
}

/** A moment of a clip with the athlete in it, by whom every stretch of that clip knows them. */
export interface Sample {
  /** A share of the clip's length. */
  at: number;
  tap: Spot | null;
}

export interface Clip extends ClipFacts {
  id: number;
  file: File;
  sample: Sample;
}

/** In the order to try them. The first lies in the middle set of a whole test. */
export const SAMPLE_MOMENTS = [0.42, 0.1, 0.74, 0.2, 0.5, 0.82, 0.3, 0.62, 0.03, 0.94];

export const isTooLong = (playsMs: number): boolean => playsMs > LONGEST_CLIP_MIN * MINUTE_MS;

export const setsInEach = (clips: readonly unknown[], protocol: Protocol): number =>
  protocol.sets / clips.length;

export const isTooShort = (realMs: number, sets: number, { setMs }: Protocol): boolean =>
  realMs < sets * setMs - TRIM_MS;

/** As they were filmed, where every file says when, and else by name. */
export function inSetOrder<Named extends Pick<Clip, 'recordedAt' | 'file'>>(
  clips: readonly Named[],
): Named[] {
  const dated = clips.every(({ recordedAt }) => recordedAt !== null);
  return [...clips].sort(
    (a, b) =>
      (dated && Number(a.recordedAt) - Number(b.recordedAt)) ||
      a.file.name.localeCompare(b.file.name, 'en', { numeric: true }),
  );
}
