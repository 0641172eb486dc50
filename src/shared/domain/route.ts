import { sum } from './numbers';
import type { RoutePoint, Session, SpeedEntry } from './session.types';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;
export const KM = 1000;

const SPRINT_MS = 12;
const SPRINT_SEC = 10;
const ENDURANCE_MS = 7.5;
const FIX_ERROR_M = 8;
/** A shorter remainder has no pace worth showing. */
const LEAST_SPLIT_M = 50;

export interface Split {
  metres: number;
  seconds: number;
}

/** Along the great circle. */
export function metresBetween(from: RoutePoint, to: RoutePoint): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS) / 2) ** 2;
  const across = Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * haversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine(to.lat - from.lat) + across)));
}

/** Whether any runner could get from one point to the next in the time between them. */
export function isReachable(from: RoutePoint, to: RoutePoint): boolean {
  const seconds = (to.t - from.t) / 1000;
  const sprint = Math.min(seconds, SPRINT_SEC);
  return metresBetween(from, to) <= FIX_ERROR_M + sprint * SPRINT_MS + (seconds - sprint) * ENDURANCE_MS;
}

/** A leg that nobody could have run is the receiver correcting itself, and counts for nothing. */
export const legMetres = (from: RoutePoint, to: RoutePoint): number =>
  isReachable(from, to) ? metresBetween(from, to) : 0;

export interface Odometer {
  readonly metres: number;
  /** Whole kilometres so far. The array is replaced, never changed. */
  readonly splits: readonly Split[];
  /** Adds distance covered evenly since the last call, until `t` ms. */
  advance(t: number, metres: number): void;
  /** The whole kilometres and the remainder. */
  allSplits(): Split[];
}

export function createOdometer(): Odometer {
  let [now, splitAt] = [0, 0];
  const odometer = {
    metres: 0,
    splits: [] as readonly Split[],
    advance(t: number, metres: number): void {
      const nextMark = (): number => (odometer.splits.length + 1) * KM;
      // The millimetre keeps a sum that lands on the mark from missing it through rounding.
      while (metres > 0 && odometer.metres + metres + 0.001 >= nextMark()) {
        const crossedAt = now + ((t - now) * (nextMark() - odometer.metres)) / metres;
        odometer.splits = [...odometer.splits, { metres: KM, seconds: (crossedAt - splitAt) / 1000 }];
        splitAt = crossedAt;
      }
      odometer.metres += metres;
      now = t;
    },
    allSplits(): Split[] {
      const rest = { metres: odometer.metres - odometer.splits.length * KM, seconds: (now - splitAt) / 1000 };
      return [...odometer.splits, ...(rest.metres >= LEAST_SPLIT_M ? [rest] : [])];
    },
  };
  return odometer;
}

interface Leg {
  t: number;
  metres: number;
}

const routeLegs = (route: readonly RoutePoint[]): Leg[] =>
  route.map((point, index) => ({ t: point.t, metres: index ? legMetres(route[index - 1], point) : 0 }));

/** The belt stands still until the first entry. */
const treadmillLegs = (entries: readonly SpeedEntry[], endMs: number): Leg[] =>
  [...entries.map(({ t }) => t), endMs].map((t, index) => {
    const held = entries[index - 1];
    return { t, metres: held ? (held.kmh * Math.max(0, t - held.t)) / 3600 : 0 };
  });

const lengthOf = (legs: Leg[]): number => sum(legs.map(({ metres }) => metres));

export const routeDistance = (route: readonly RoutePoint[]): number => lengthOf(routeLegs(route));

export const treadmillDistance = (entries: readonly SpeedEntry[], endMs: number): number =>
  lengthOf(treadmillLegs(entries, endMs));

/** Kilometre splits of either kind of run. A distance typed from the treadmill's display scales the entries. */
export function sessionSplits(
  session: Pick<Session, 'route' | 'speedEntries' | 'distanceM' | 'activeSec'>,
): Split[] {
  const outdoors = session.route.length > 0;
  const legs = outdoors
    ? routeLegs(session.route)
    : treadmillLegs(session.speedEntries, session.activeSec * 1000);
  const measured = lengthOf(legs);
  if (!measured) return [];

  const scale = outdoors ? 1 : (session.distanceM ?? measured) / measured;
  const odometer = createOdometer();
  for (const { t, metres } of legs) odometer.advance(t, metres * scale);
  return odometer.allSplits();
}
