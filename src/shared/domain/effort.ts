import type { Zone, ZoneSeconds } from './heartRate.types';

export const RPE_LEVELS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;

/** The heart-rate zone that an effort usually feels like. It gives the effort its colour. */
const effortZone = (rpe: number): Zone => Math.min(5, Math.max(1, Math.ceil(rpe / 2))) as Zone;

export const effortColor = (rpe: number): `zone${Zone}` => `zone${effortZone(rpe)}`;

export const effortKey = (rpe: number): `common.effort.${(typeof RPE_LEVELS)[number]}` =>
  `common.effort.${RPE_LEVELS[rpe]}`;

/** The effort that the time in zones 4 and 5 shows, however the session was rated. */
const MEASURED_EFFORT = [
  { rpe: 9, z5Min: 20, hardMin: 45 },
  { rpe: 8, z5Min: 10, hardMin: 25 },
];

export const hardSeconds = (zoneSec: ZoneSeconds): number => zoneSec[3] + zoneSec[4];

/** How hard a session was, 0 to 10: the greater of what was felt and what was measured. */
export function sessionEffort({ rpe, zoneSec }: { rpe: number | null; zoneSec: ZoneSeconds }): number {
  const measured = MEASURED_EFFORT.find(
    ({ z5Min, hardMin }) => zoneSec[4] >= z5Min * 60 || hardSeconds(zoneSec) >= hardMin * 60,
  );
  return Math.max(rpe ?? 0, measured?.rpe ?? 0);
}
