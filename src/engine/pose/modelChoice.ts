import { median, sum } from '@/shared/domain/numbers';
import { CAMERA_FORMAT } from './camera.types';

/** A trial lasts this long and this many frames with a body in view. */
const TRIAL_MS = 1200;
const TRIAL_FRAMES = 8;
const MIN_FPS = 25;
/** A model quicker than this is not what holds the rate down: a camera in dim light slows by itself. */
const QUICK_MS = 30;
/** A model quicker than this keeps up with the camera's faster rate, with a little to spare. */
const FAST_CAMERA_MS = 15;

export interface ModelChoice {
  /** Index of the setup to run now. */
  readonly wanted: number;
  /** What to ask of the camera. */
  readonly fps: number;
  readonly settled: boolean;
  /** Adds a frame in which the wanted setup tracked a body. */
  measure(intervalMs: number, busyMs: number): void;
  /** Rules out the wanted setup, and says whether any is left. */
  reject(): boolean;
  /** Puts what was chosen on trial again, since the device may have grown hot. */
  reopen(): void;
}

/** Tries setups in order of accuracy, and settles on the first that keeps up, or else on the quickest. */
export function createModelChoice(setupCount: number): ModelChoice {
  let costs: number[] = [];
  let busy: number[] = [];
  let intervals: number[] = [];

  function moveOn(cost: number) {
    costs[choice.wanted] = cost;
    choice.reopen();
    choice.fps = CAMERA_FORMAT.fps;
    choice.settled = costs.length === setupCount;
    choice.wanted = choice.settled ? costs.indexOf(Math.min(...costs)) : costs.length;
  }

  const choice = {
    wanted: 0,
    fps: CAMERA_FORMAT.fps,
    settled: false,
    measure(intervalMs: number, busyMs: number) {
      if (choice.settled) return;
      busy.push(busyMs);
      intervals.push(intervalMs);
      const trialMs = sum(intervals);
      if (trialMs < TRIAL_MS || busy.length < TRIAL_FRAMES) return;
      const cost = median(busy) ?? Infinity;
      const keptUp = (1000 * busy.length) / trialMs >= MIN_FPS;
      if (!keptUp && cost > QUICK_MS) return moveOn(cost);
      choice.settled = true;
      // The median, because a model's first runs are slow, and so is each look for other people.
      const wellLit = (median(intervals) ?? Infinity) <= 1000 / MIN_FPS;
      choice.fps = wellLit && cost <= FAST_CAMERA_MS ? CAMERA_FORMAT.fastFps : CAMERA_FORMAT.fps;
    },
    reject() {
      moveOn(Infinity);
      if (costs[choice.wanted] !== Infinity) return true;
      costs = [];
      return false;
    },
    reopen() {
      choice.settled = false;
      busy = [];
      intervals = [];
    },
  };
  return choice;
}
