import { KM } from './route';
import { runLegs, totalOf, type Leg, type Run } from './runLegs';

/** A shorter remainder has no pace worth showing. */
const LEAST_SPLIT_M = 50;
const LEAST_PACING_M = 2000;
/** With more of the moving time lost than this, nothing is said about pacing. */
const MOST_LOST_SHARE = 0.25;

export interface Split {
  metres: number;
  /** Moving time. Standing, pauses and rides are not in it. */
  seconds: number;
  /** GPS was lost in it, so its time is what the rest of it would make, or unknown (0) if there is no rest. */
  hasGap?: boolean;
}

export interface Odometer {
  readonly metres: number;
  /** The stretches whose pace is known. */
  readonly sound: Split;
  /** Whole splits so far. The array is replaced, never changed. */
  readonly splits: readonly Split[];
  advance(leg: Leg): void;
  /** The whole splits and the remainder. */
  allSplits(): Split[];
}

const EMPTY = { metres: 0, seconds: 0, lostM: 0, hasGap: false };

export function createOdometer(splitM: number): Odometer {
  let open = { ...EMPTY };

  function closed({ metres, seconds, lostM, hasGap } = open): Split {
    if (!hasGap) return { metres, seconds };
    const soundM = metres - lostM;
    return { metres, seconds: soundM >= LEAST_SPLIT_M ? (seconds * metres) / soundM : 0, hasGap };
  }

  function add({ metres, seconds, kind }: Leg, share: number): void {
    open.metres += share * metres;
    if (kind === 'moving') open.seconds += share * seconds;
    if (kind === 'lost') open = { ...open, lostM: open.lostM + share * metres, hasGap: true };
  }

  const odometer = {
    metres: 0,
    sound: { metres: 0, seconds: 0 },
    splits: [] as readonly Split[],
    advance(leg: Leg): void {
      let left = 1;
      // The millimetre keeps a sum that lands on the mark from missing it through rounding.
      while (leg.metres > 0 && open.metres + left * leg.metres + 0.001 >= splitM) {
        const share = Math.min(left, (splitM - open.metres) / leg.metres);
        add(leg, share);
        odometer.splits = [...odometer.splits, closed({ ...open, metres: splitM })];
        open = { ...EMPTY };
        left -= share;
      }
      add(leg, left);
      odometer.metres += leg.metres;
      if (leg.kind === 'moving')
        odometer.sound = {
          metres: odometer.sound.metres + leg.metres,
          seconds: odometer.sound.seconds + leg.seconds,
        };
    },
    allSplits: (): Split[] => [...odometer.splits, ...(open.metres >= LEAST_SPLIT_M ? [closed()] : [])],
  };
  return odometer;
}

/** Kilometre or mile splits of either kind of run. A typed distance alone gives none. */
export function runSplits(run: Run, splitM: number): Split[] {
  const odometer = createOdometer(splitM);
  runLegs(run).legs.forEach(odometer.advance);
  return odometer.allSplits();
}

/** The distance and time that give a run's pace: what was measured, unless a known distance covers the gaps too. */
export function paceBasis(run: Run & { activeSec: number }): Split {
  const { legs, isCorrected } = runLegs(run);
  const hasGap = totalOf(legs, 'lost').seconds > 0 && totalOf(legs).metres > 0;
  return hasGap && !isCorrected
    ? totalOf(legs, 'moving')
    : { metres: run.distanceM ?? 0, seconds: run.activeSec };
}

export interface Pacing {
  /** Seconds a kilometre. */
  firstHalf: number;
  secondHalf: number;
}

/** The pace of each half of the distance, from sound stretches alone. Null when too little of the run is known. */
export function pacingOf(run: Run): Pacing | null {
  const { legs } = runLegs(run);
  const whole = totalOf(legs, 'moving');
  const lostSec = totalOf(legs, 'lost').seconds;
  if (whole.metres < LEAST_PACING_M || lostSec > MOST_LOST_SHARE * (whole.seconds + lostSec)) return null;

  const halfM = whole.metres / 2;
  let [coveredM, firstSec] = [0, 0];
  for (const { metres, seconds, kind } of legs) {
    if (kind !== 'moving' || !metres || coveredM >= halfM) continue;
    firstSec += seconds * Math.min(1, (halfM - coveredM) / metres);
    coveredM += metres;
  }
  return { firstHalf: (firstSec * KM) / halfM, secondHalf: ((whole.seconds - firstSec) * KM) / halfM };
}
