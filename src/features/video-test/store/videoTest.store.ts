import { createStore, type StoreApi } from 'zustand';
import type { DayKey } from '@/shared/domain/day';
import type { KickTest } from '@/shared/domain/kickTest.types';
import type { Clip, ClipProblem } from '../domain/clip';
import type { SetStart } from '../domain/setStarts';
import type { Preview } from '../native/worker.types';

export interface ShownClip {
  clip: Clip;
  still: Preview;
}

export interface Answers {
  /** How many times slower than life the clips play. */
  slowdown: number;
  day: DayKey;
}

export interface Problem {
  kind: ClipProblem | 'count' | 'tooShort' | 'noKicks';
  /** Of the file at fault. */
  name?: string;
}

/** pick → setUp → starts → result. Between the last three, `reading` may be under way. */
export type Step =
  | { name: 'pick' | 'setUp' }
  | { name: 'starts'; starts: SetStart[]; kicks: number[][] }
  | { name: 'result'; test: KickTest };

export interface VideoTestState {
  step: Step;
  /** A file is being opened, or its athlete looked for. */
  busy: boolean;
  reading: { share: number; preview?: Preview } | null;
  problem: Problem | null;
  clips: ShownClip[];
  answers: Answers;
}

export const createVideoTestStore = (): StoreApi<VideoTestState> =>
  createStore<VideoTestState>(() => ({
    step: { name: 'pick' },
    busy: false,
    reading: null,
    problem: null,
    clips: [],
    answers: { slowdown: 1, day: '' },
  }));
