import { EARTH_RADIUS_M, RADIANS } from '@/shared/domain/route';
import type { RoutePoint } from '@/shared/domain/session.types';

/** Metres east and north. Over the few hundred metres that a filter looks at, the earth is flat. */
export type Offset = [east: number, north: number];

const DEGREE_M = EARTH_RADIUS_M * RADIANS;
const wrapped = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);

export const offsetFrom = (origin: RoutePoint, { lat, lon }: RoutePoint): Offset => [
  wrapped(lon - origin.lon) * DEGREE_M * Math.cos(origin.lat * RADIANS),
  (lat - origin.lat) * DEGREE_M,
];

export const shifted = <Point extends RoutePoint>(origin: Point, [east, north]: Offset): Point => ({
  ...origin,
  lat: origin.lat + north / DEGREE_M,
  lon: wrapped(origin.lon + east / (DEGREE_M * Math.cos(origin.lat * RADIANS))),
});
