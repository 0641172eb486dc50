import type { RoutePoint } from './session.types';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;
export const KM = 1000;

const SPRINT_MS = 12;
const SPRINT_SEC = 10;
const ENDURANCE_MS = 7.5;
const FIX_ERROR_M = 8;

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
