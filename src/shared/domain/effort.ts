import type { Zone } from './heartRate.types';

export const RPE_LEVELS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;

/** The heart-rate zone that an effort usually feels like. It gives the effort its colour. */
const effortZone = (rpe: number): Zone => Math.min(5, Math.max(1, Math.ceil(rpe / 2))) as Zone;

export const effortColor = (rpe: number): `zone${Zone}` => `zone${effortZone(rpe)}`;

export const effortKey = (rpe: number): `common.effort.${(typeof RPE_LEVELS)[number]}` =>
  `common.effort.${RPE_LEVELS[rpe]}`;
