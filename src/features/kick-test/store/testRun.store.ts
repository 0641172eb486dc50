import { createStore, type StoreApi } from 'zustand';

import type { CameraStatus } from '@/engine';
import type { KickTest } from '@/shared/domain/kickTest.types';

import type { Live } from '../domain/recorder';
import type { Guidance } from '../domain/starter';

export type AbortReason = 'background' | 'camera';

/** checklist ⇄ placing → protocol → result or aborted. In `placing` the athlete walks into the picture. */
export type Stage =
  | { name: 'checklist' | 'placing' | 'protocol' }
  | { name: 'aborted'; reason: AbortReason }
  | { name: 'result'; test: KickTest };

export interface RunState {
  stage: Stage;
  camera: CameraStatus['state'];
  guidance: Guidance;
  live: Live | null;
}

export const FRESH_RUN: RunState = {
  stage: { name: 'checklist' },
  camera: 'starting',
  guidance: 'noBody',
  live: null,
};

/** One store a run, so that nothing of one athlete's test is left for the next. */
export const createRunStore = (): StoreApi<RunState> => createStore(() => FRESH_RUN);
