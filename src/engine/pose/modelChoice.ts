import { median } from '@/shared/domain/numbers';

/** A trial lasts this long and this many frames with a body in view. */
const TRIAL_MS = 1200;
const TRIAL_FRAMES = 8;
const MIN_FPS = 25;
/** A model quicker than this is not what holds the rate down: a camera in dim light slows by itself. */
const QUICK_MS = 30;

export interface ModelChoice {
  /** Index of the setup to run now. */
  readonly wanted: number;
  readonly settled: boolean;
  /** Adds a frame in which the wanted setup tracked a body. */
  measure(intervalMs: number, busyMs: number): void;
  /** Rules out the wanted setup, and says whether any is left. */
  reject(): boolean;
}

/** Tries setups in order of accuracy, and settles on the first that keeps up, or else on the quickest. */
export function createModelChoice(setupCount: number): ModelChoice {
  const costs: number[] = [];
  let busy: number[] = [];
  let trialMs = 0;

  function moveOn(cost: number) {
    costs[choice.wanted] = cost;
    busy = [];
    trialMs = 0;
    choice.settled = costs.length === setupCount;
    choice.wanted = choice.settled ? costs.indexOf(Math.min(...costs)) : costs.length;
  }

  const choice = {
    wanted: 0,
    settled: false,
    measure(intervalMs: number, busyMs: number) {
      if (choice.settled) return;
      busy.push(busyMs);
      trialMs += intervalMs;
      if (trialMs < TRIAL_MS || busy.length < TRIAL_FRAMES) return;
      const cost = median(busy) ?? Infinity;
      if (cost <= QUICK_MS || (1000 * busy.length) / trialMs >= MIN_FPS) choice.settled = true;
      else moveOn(cost);
    },
    reject() {
      moveOn(Infinity);
      return costs[choice.wanted] !== Infinity;
    },
  };
  return choice;
}
