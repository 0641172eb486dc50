import { clamp } from '@/shared/domain/numbers';
import type { Body } from '@/shared/domain/person.types';

export type KickerBody = Pick<Body, 'heightCm' | 'weightKg' | 'legLengthCm'>;

const LEG_OF_STATURE = 0.53;
const LEG_OF_BODY_MASS = 0.16;

/**
 * Heights of a standing body in leg lengths (hip joint to floor), the unit of this whole folder.
 * They are Drillis and Contini's segment proportions.
 */
export const STANDING = {
  ankle: 0.039 / LEG_OF_STATURE,
  knee: 0.285 / LEG_OF_STATURE,
  hip: 1,
  nose: 0.915 / LEG_OF_STATURE,
  crown: 1 / LEG_OF_STATURE,
};

export const legLengthM = (body: KickerBody): number =>
  (body.legLengthCm ?? LEG_OF_STATURE * body.heightCm) / 100;

/** The athlete's stature above the hips, for each leg length, against the usual proportion. A slip in either is capped. */
export const upperBodyOf = (body: KickerBody): number =>
  clamp((body.heightCm / 100 / legLengthM(body) - STANDING.hip) / (STANDING.crown - STANDING.hip), 0.8, 1.25);

/** The leg's kinetic energy at its peak speed, over the time from foot-off to the top. */
export const kickPowerW = (body: KickerBody, velocityMs: number, riseMs: number): number =>
  (0.5 * LEG_OF_BODY_MASS * body.weightKg * velocityMs ** 2) / (riseMs / 1000);
