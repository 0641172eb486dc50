import { isReachable, metresBetween } from '@/shared/domain/route';
import type { RoutePoint } from '@/shared/domain/session.types';

import type { Stage } from './gps.types';
import { offsetFrom, shifted } from './plane';

/** Closer fixes follow a bend by themselves, and between those further apart the way is anyone's guess. */
const SPARSE_MS = { least: 2500, most: 20_000 };
/** A shorter step has no direction to speak of. */
const LEAST_STEP_M = 3;
/** A sharper turn is a turning back, which bends neither way. */
const SHARPEST_TURN = (2 * Math.PI) / 3;

const isStep = (from: RoutePoint, to: RoutePoint): boolean =>
  to.t - from.t <= SPARSE_MS.most && metresBetween(from, to) >= LEAST_STEP_M && isReachable(from, to);

/** In radians, to the left. */
function turnAt(before: RoutePoint | undefined, at: RoutePoint, after: RoutePoint | undefined): number {
  if (!before || !after || !isStep(before, at) || !isStep(at, after)) return 0;
  const [[x1, y1], [x2, y2]] = [offsetFrom(before, at), offsetFrom(at, after)];
  const turn = Math.atan2(x1 * y2 - y1 * x2, x1 * x2 + y1 * y2);
  return Math.abs(turn) > SHARPEST_TURN ? 0 : turn;
}

/** Straight lines between sparse fixes cut every bend short. This adds the middle of the arc that the turns imply. */
export function bendStage(emit: (point: RoutePoint) => void): Stage<RoutePoint> {
  let before: RoutePoint | undefined;
  let from: RoutePoint | undefined;
  let held: RoutePoint | undefined;

  function pass(to: RoutePoint, after?: RoutePoint): void {
    const bend = from && after ? (turnAt(before, from, to) + turnAt(from, to, after)) / 2 : 0;
    if (from && bend) {
      const [east, north] = offsetFrom(from, to);
      const bulge = Math.tan(bend / 4) / 2;
      const middle = shifted(from, [east / 2 + bulge * north, north / 2 - bulge * east]);
      emit({ ...middle, t: Math.round((from.t + to.t) / 2) });
    }
    emit(to);
    [before, from, held] = [from, to, undefined];
  }

  return {
    push(point) {
      if (held) pass(held, point);
      if (from && point.t - from.t >= SPARSE_MS.least) held = point;
      else pass(point);
    },
    flush() {
      if (held) pass(held);
      [before, from] = [undefined, undefined];
    },
  };
}
