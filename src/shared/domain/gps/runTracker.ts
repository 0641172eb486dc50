import { KM } from '@/shared/domain/route';
import { legBetween, type Course } from '@/shared/domain/runLegs';
import type { RouteBreak, RoutePoint } from '@/shared/domain/session.types';
import { createOdometer, type Split } from '@/shared/domain/splits';

import { createFixFilter, type FixFilter } from './fixFilter';
import type { Fix } from './gps.types';

/** What the live screen shows. Nothing in it grows with the run but the splits and the breaks. */
export interface RunProgress {
  metres: number;
  /** The stretches whose pace is known. Their time is the moving time. */
  sound: Split;
  splits: readonly Split[];
  /** The route with few enough points to draw on every fix. */
  sketch: Course;
  /** The last stretch, for the current pace, and when the filter settled it. */
  recent: Split & { until: number };
}

export interface RunTracker {
  /** Left out while the tracker is halted. */
  push(fix: Fix): void;
  /** Settles the fixes still held back. */
  halt(t: number): void;
  /** The time since the halt becomes a pause. */
  resume(t: number): void;
  /** The same object until the route has changed. */
  progress(): RunProgress;
  /** All that is settled. */
  course(): Course;
}

const SKETCH_POINTS = 400;
const PACE_WINDOW_MS = 20_000;
/** The filter reports a slow walk only every few seconds. */
const STOPPED_AFTER_MS = 12_000;

export const NO_PROGRESS: RunProgress = {
  metres: 0,
  sound: { metres: 0, seconds: 0 },
  splits: [],
  sketch: { route: [], routeBreaks: [] },
  recent: { metres: 0, seconds: 0, until: 0 },
};

/** The stretch that gives the current pace, or null once the runner has stopped. */
export const currentStretch = ({ recent }: RunProgress, t: number): Split | null =>
  t - recent.until <= STOPPED_AFTER_MS ? recent : null;

export function createRunTracker(splitM = KM): RunTracker {
  const route: RoutePoint[] = [];
  const odometer = createOdometer(splitM);
  let routeBreaks: RouteBreak[] = [];
  /** Of the breaks since the last point. */
  let causes: RouteBreak['cause'][] = [];
  let marks: { t: number; metres: number }[] = [];
  let sketch: RoutePoint[] = [];
  let sketchStep = 1;
  let latestMs = 0;
  let settledMs = 0;
  /** Made when it is asked for, since a batch or a file adds many points in between. */
  let progress: RunProgress | null = NO_PROGRESS;

  function onBreak(routeBreak: RouteBreak): void {
    routeBreaks = [...routeBreaks, routeBreak];
    causes.push(routeBreak.cause);
    progress = null;
  }

  function onPoint(point: RoutePoint): void {
    const previous = route.at(-1);
    const leg = previous && legBetween(previous, point, causes);
    if (leg) odometer.advance(leg);

    if (leg?.kind !== 'moving') marks = [];
    marks.push({ t: point.t, metres: odometer.metres });
    while (marks.length > 2 && point.t - marks[0].t > PACE_WINDOW_MS) marks.shift();

    if (route.length % sketchStep === 0) sketch.push(point);
    if (sketch.length > SKETCH_POINTS) {
      sketch = sketch.filter((_, index) => index % 2 === 0);
      sketchStep *= 2;
    }
    route.push(point);
    causes = [];
    settledMs = latestMs;
    progress = null;
  }

  function measure(): RunProgress {
    const { metres, sound, splits } = odometer;
    const [from = { t: 0, metres }, to = from] = [marks[0], marks.at(-1)];
    const recent = { metres: to.metres - from.metres, seconds: (to.t - from.t) / 1000, until: settledMs };
    return { metres, sound, splits, recent, sketch: { route: [...sketch, ...route.slice(-1)], routeBreaks } };
  }

  let filter: FixFilter | null = createFixFilter(0, { onPoint, onBreak });
  let haltedMs = 0;

  return {
    push(fix) {
      latestMs = fix.t;
      filter?.push(fix);
    },
    halt(t) {
      if (!filter) return;
      filter.end(t);
      [filter, haltedMs] = [null, t];
    },
    resume(t) {
      if (filter) return;
      if (t > haltedMs) onBreak({ start: haltedMs, end: t, cause: 'pause' });
      filter = createFixFilter(t, { onPoint, onBreak });
    },
    progress: () => (progress ??= measure()),
    course: () => ({ route: odometer.metres ? [...route] : [], routeBreaks }),
  };
}

/** The route of fixes that are all at hand, as those of a file are. `pauses` are in order. */
export function courseOf(
  fixes: readonly Fix[],
  endMs: number,
  pauses: readonly { start: number; end: number }[] = [],
): Course {
  const tracker = createRunTracker();
  let next = 0;
  const pushUntil = (t: number): void => {
    while (next < fixes.length && fixes[next].t <= t) tracker.push(fixes[next++]);
    tracker.halt(t);
  };
  for (const { start, end } of pauses) {
    pushUntil(start);
    tracker.resume(end);
  }
  pushUntil(endMs);
  return tracker.course();
}
