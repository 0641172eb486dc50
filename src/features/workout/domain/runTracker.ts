import { createOdometer, legMetres, type Split } from '@/shared/domain/route';
import type { RoutePoint } from '@/shared/domain/session.types';

import { createFixFilter } from './gps/fixFilter';
import type { Fix } from './gps/gps.types';

/** What the live screen shows. Nothing in it grows with the run but the splits, by one a kilometre. */
export interface RunProgress {
  metres: number;
  splits: readonly Split[];
  /** The route with few enough points to draw on every fix. */
  sketch: readonly RoutePoint[];
  /** The last stretch, for the current pace, and when it ended. */
  recent: Split & { until: number };
}

export interface RunTracker {
  push(fix: Fix): void;
  /** The same object until the runner has moved. */
  progress(): RunProgress;
  /** Settles the fixes still held back, and gives the whole route. Fixes may still follow. */
  route(): RoutePoint[];
}

const SKETCH_POINTS = 400;
const PACE_WINDOW_MS = 20_000;
/** The filter reports a slow walk only every few seconds. */
const STOPPED_AFTER_MS = 12_000;

export const NO_PROGRESS: RunProgress = {
  metres: 0,
  splits: [],
  sketch: [],
  recent: { metres: 0, seconds: 0, until: 0 },
};

/** The stretch that gives the current pace, or null once the runner has stopped. */
export const currentStretch = ({ recent }: RunProgress, t: number): Split | null =>
  t - recent.until <= STOPPED_AFTER_MS ? recent : null;

export function createRunTracker(): RunTracker {
  const route: RoutePoint[] = [];
  const odometer = createOdometer();
  const marks: { t: number; metres: number }[] = [];
  let sketch: RoutePoint[] = [];
  let sketchStep = 1;
  let progress = NO_PROGRESS;

  const filter = createFixFilter((point) => {
    const previous = route.at(-1);
    odometer.advance(point.t, previous ? legMetres(previous, point) : 0);
    const { metres, splits } = odometer;

    marks.push({ t: point.t, metres });
    while (marks.length > 2 && point.t - marks[0].t > PACE_WINDOW_MS) marks.shift();
    const recent = {
      metres: metres - marks[0].metres,
      seconds: (point.t - marks[0].t) / 1000,
      until: point.t,
    };

    if (route.length % sketchStep === 0) sketch.push(point);
    if (sketch.length > SKETCH_POINTS) {
      sketch = sketch.filter((_, index) => index % 2 === 0);
      sketchStep *= 2;
    }
    route.push(point);
    progress = { metres, splits, recent, sketch: [...sketch, point] };
  });

  return {
    push: filter.push,
    progress: () => progress,
    route() {
      filter.flush();
      return [...route];
    },
  };
}
