import { between, type Point } from './view';

/** The foot's travel from one frame to the next, in seconds and leg lengths. */
interface Stretch {
  start: number;
  seconds: number;
  speed: number;
}

/** The foot swings on a radius between a shin's length and a leg's. */
const SWING_RADIUS = 0.7;
/** One frame of the slowest camera, so that every frame rate is read through the same window. */
const PEAK_WINDOW_S = 1 / 15;
/** Long enough to average out one misplaced frame. */
const SUSTAINED_WINDOW_S = 2 * PEAK_WINDOW_S;
/** A foot needs at least this much path, in leg lengths, to gain its sustained speed. */
const SHORTEST_RUN_UP = 0.625;
const SCAN_S = 0.004;

/** Distance covered by a time, on a cubic through the frames. */
function travelled(steps: Stretch[], until: number): number {
  const speedBetween = (a: Stretch, b: Stretch) =>
    (a.speed * b.seconds + b.speed * a.seconds) / (a.seconds + b.seconds);
  let total = 0;
  for (let i = 0; i < steps.length && steps[i].start < until; i++) {
    const step = steps[i];
    const u = Math.min(1, (until - step.start) / step.seconds);
    total += step.seconds * step.speed * u * u * (3 - 2 * u);
    if (u === 1) continue;
    const [entry, exit] = [
      speedBetween(steps[i - 1] ?? step, step),
      speedBetween(step, steps[i + 1] ?? step),
    ];
    total += step.seconds * u * (1 - u) * (entry * (1 - u) - exit * u);
  }
  return total;
}

/** The highest mean speed over a window, and the distance covered by the end of it. */
function fastestWindow(steps: Stretch[], windowS: number, until: number) {
  const span = Math.min(windowS, until - steps[0].start);
  const best = { speed: 0, runUp: 0 };
  for (let end = until; end - span > steps[0].start - SCAN_S; end -= SCAN_S) {
    const runUp = travelled(steps, end);
    const speed = (runUp - travelled(steps, end - span)) / span;
    if (speed > best.speed) Object.assign(best, { speed, runUp });
  }
  return best;
}

/**
 * A foot can stop at once but gains speed gradually. When the model lags behind a hidden foot and then catches up,
 * the gain is too sudden, and the distance is shared out again over the steps before (isotonic regression).
 */
function withoutLurches(steps: Stretch[], acceleration: number): Stretch[] {
  const ramp = (step: Stretch) => acceleration * (step.start - steps[0].start + step.seconds / 2);
  const pools: { steps: Stretch[]; seconds: number; level: number }[] = [];
  for (const step of steps) {
    let pool = { steps: [step], seconds: step.seconds, level: step.speed - ramp(step) };
    while (pools.length && pools[pools.length - 1].level < pool.level) {
      const [before] = pools.splice(-1);
      const seconds = before.seconds + pool.seconds;
      const level = (before.level * before.seconds + pool.level * pool.seconds) / seconds;
      pool = { steps: [...before.steps, ...pool.steps], seconds, level };
    }
    pools.push(pool);
  }
  return pools.flatMap((pool) => pool.steps.map((step) => ({ ...step, speed: pool.level + ramp(step) })));
}

/** In leg lengths a second. */
export interface Speed {
  peak: number;
  /** The best mean over a longer window: lower than the peak, and less moved by one misplaced frame. */
  sustained: number;
}

/** The speed along `path` up to the time `until`. */
export function peakSpeed(seconds: number[], path: Point[], until: number): Speed {
  const seen = path.slice(1).map((point, i) => {
    const chord = between(path[i], point);
    const arc = chord * (1 + Math.min(1, chord / 2 / SWING_RADIUS) ** 2 / 6);
    return {
      start: seconds[i],
      seconds: seconds[i + 1] - seconds[i],
      speed: arc / (seconds[i + 1] - seconds[i]),
    };
  });
  const sustained = fastestWindow(seen, SUSTAINED_WINDOW_S, until).speed;
  const steps = withoutLurches(seen, sustained ** 2 / (2 * SHORTEST_RUN_UP));

  // The foot is still gaining speed through the window, so its end is half a window's gain above its mean.
  const { speed, runUp } = fastestWindow(steps, PEAK_WINDOW_S, until);
  const acceleration = speed ** 2 / (2 * Math.max(runUp, SHORTEST_RUN_UP));
  return { peak: speed + (acceleration * PEAK_WINDOW_S) / 2, sustained };
}
