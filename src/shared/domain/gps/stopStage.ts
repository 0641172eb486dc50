import { isReachable, metresBetween } from '@/shared/domain/route';
import type { RoutePoint } from '@/shared/domain/session.types';

import type { Place, Stage } from './gps.types';
import { offsetFrom, shifted } from './plane';

/** Whoever has not got out of a small circle in this time has stopped. The circle grows with the scatter. */
const WAIT_MS = 15_000;
const CIRCLE = { leastM: 4, scatters: 3.5, mostM: 14, accuracies: 0.6 };
/** A stop ends only this many circles from its centre, since a receiver at rest wanders. */
const LEAVING_CIRCLES = 2.2;
/** While the receiver itself says that it is at rest, a stop begins sooner and holds further. */
const AT_REST = { speedMs: 0.3, waitMs: 4000, leavingTimes: 2 };
/** The centre follows slow drift, as an average of about this many places. */
const CENTRE_PLACES = 60;

const circleOf = ({ scatterM, accuracyM }: Place): number =>
  Math.max(
    Math.min(CIRCLE.mostM, CIRCLE.leastM + CIRCLE.scatters * scatterM),
    CIRCLE.accuracies * (accuracyM ?? 0),
  );

const isAtRest = ({ speedMs }: Place): boolean => (speedMs ?? Infinity) < AT_REST.speedMs;

/** The first places, for as long as each is a real step nearer to the target. */
function headway(places: Place[], target: RoutePoint): Place[] {
  const left = places.map((place) => metresBetween(place, target));
  const gains = (index: number): boolean =>
    left[index - 1] - left[index] >=
    (AT_REST.speedMs * Math.abs(places[index].t - places[index - 1].t)) / 1000;
  let count = 1;
  while (count < places.length && gains(count)) count++;
  return places.slice(0, count);
}

interface Stop {
  /** Where the route waits. */
  at: RoutePoint;
  centre: RoutePoint;
  places: number;
}

const stopAt = (at: RoutePoint): Stop => ({ at, centre: at, places: 1 });

/** Replaces the wandering of a standstill by one step, from where it began to where it ended. */
export function stopStage(emit: (point: RoutePoint) => void): Stage<Place> {
  let held: Place[] = [];
  let stop: Stop | undefined;
  let last: Place | undefined;
  let passedMs = -1;

  function pass({ t, lat, lon }: RoutePoint): void {
    if (t > passedMs) emit({ t, lat, lon });
    passedMs = Math.max(passedMs, t);
  }

  function whileMoving(place: Place): void {
    const outside = held.findLastIndex((each) => metresBetween(each, place) >= circleOf(place));
    held.splice(0, outside + 1).forEach(pass);
    const isResting = held.every((each) => place.t - each.t > AT_REST.waitMs || isAtRest(each));
    if (place.t - held[0].t <= (isResting ? AT_REST.waitMs : WAIT_MS)) return;
    const wayIn = headway(held, place);
    wayIn.forEach(pass);
    stop = stopAt(wayIn[wayIn.length - 1]);
  }

  function whileStopped(place: Place, still: Stop): void {
    const leavingM = LEAVING_CIRCLES * circleOf(place) * (isAtRest(place) ? AT_REST.leavingTimes : 1);
    if (metresBetween(still.centre, place) >= leavingM) {
      pass(still.at);
      held = headway(held.reverse(), still.centre).reverse();
      stop = undefined;
      return;
    }
    // The latest places may be the way out, so they do not move the centre yet.
    while (place.t - held[0].t > WAIT_MS) {
      const [east, north] = offsetFrom(still.centre, held.shift()!);
      still.places = Math.min(CENTRE_PLACES, still.places + 1);
      still.centre = shifted(still.centre, [east / still.places, north / still.places]);
    }
  }

  function flush(): void {
    (stop && last ? [stop.at, { ...stop.at, t: last.t }] : held).forEach(pass);
    [held, stop, last] = [[], undefined, undefined];
  }

  return {
    push(place) {
      const isJump = last !== undefined && !isReachable(last, place);
      // Until the runner has moved, a jump only corrects where the stretch starts.
      if (isJump && !(stop && stop.at.t > passedMs)) flush();
      // A stretch begins as a stop, so that standing at the start adds nothing either.
      if (isJump || !last) [held, stop] = [[], stopAt(place)];
      last = place;
      held.push(place);
      if (stop) whileStopped(place, stop);
      else whileMoving(place);
    },
    flush,
  };
}
