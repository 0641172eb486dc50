import type { RouteBreak, RoutePoint } from '@/shared/domain/session.types';

import { bendStage } from './bendStage';
import type { Fix } from './gps.types';
import { jumpStage } from './jumpStage';
import { rideStage } from './rideStage';
import { createScatterGauge } from './scatter';
import { smoothStage } from './smoothStage';
import { spikeStage } from './spikeStage';
import { stopStage } from './stopStage';

/** Anything vaguer comes from Wi-Fi or a mast, not from satellites. */
const WORST_ACCURACY_M = 35;
/** Longer without a fix, and the way taken is not known. */
const GAP_MS = 30_000;
/** No receiver measures this often, so a fix sooner than this is the last one again. */
const REPEAT_MS = 200;

/** Receivers report (0, 0), or a negative accuracy, when they have no position. */
export function isUsableFix({ t, lat, lon, accuracyM }: Fix): boolean {
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
  const accuracy = accuracyM ?? 0;
  return onEarth && t >= 0 && accuracy >= 0 && accuracy <= WORST_ACCURACY_M;
}

export interface RouteSink {
  onPoint(point: RoutePoint): void;
  /** Comes after the points before it, and before those after it. */
  onBreak(routeBreak: RouteBreak): void;
}

export interface FixFilter {
  push(fix: Fix): void;
  /** No more fixes will come: settles those held back. */
  end(endMs: number): void;
}

/** Turns the raw fixes from `startMs` on into a route and its breaks, with bounded work and memory for each fix. */
export function createFixFilter(startMs: number, { onPoint, onBreak }: RouteSink): FixFilter {
  /** Until when the route is accounted for. */
  let knownMs = startMs;
  let latestMs = startMs - REPEAT_MS;
  let hasSpeed = false;

  const bends = bendStage(onPoint);
  const stops = stopStage(bends.push);
  function breakUntil(end: number, cause: RouteBreak['cause']): void {
    stops.flush();
    bends.flush();
    onBreak({ start: knownMs, end, cause });
    knownMs = end;
  }
  const rides = rideStage(
    (place) => {
      if (place.t - knownMs > GAP_MS) breakUntil(place.t, 'lost');
      knownMs = place.t;
      stops.push(place);
    },
    (untilMs) => breakUntil(untilMs, 'ride'),
  );
  const gauge = createScatterGauge();
  const smooth = smoothStage(gauge.read, rides.push);
  const spikes = spikeStage(smooth.push);
  const jumps = jumpStage((fix) => {
    // Before the spikes go, since they are part of the scatter.
    gauge.add(fix);
    spikes.push(fix);
  });

  return {
    push(fix) {
      if (!isUsableFix(fix) || fix.t < latestMs + REPEAT_MS) return;
      latestMs = fix.t;
      // For "unknown", iOS gives −1 and Android 0. So a 0 is believed only from a receiver that has shown a speed.
      const speedMs = fix.speedMs ?? -1;
      hasSpeed ||= speedMs > 0;
      jumps.push({ ...fix, speedMs: hasSpeed && speedMs >= 0 ? speedMs : null });
    },
    end(endMs) {
      for (const stage of [jumps, spikes, smooth, rides, stops, bends]) stage.flush();
      if (endMs - knownMs > GAP_MS) breakUntil(endMs, 'lost');
    },
  };
}
