import type { Sex } from './person.types';

export const HR_SOURCES = ['none', 'strap', 'watch'] as const;
export type HrSource = (typeof HR_SOURCES)[number];

/** `t` is whole ms from the start of the session or test. A `bpm` of 0 marks a disconnect. */
export interface HrSample {
  t: number;
  bpm: number;
}

export type Zone = 1 | 2 | 3 | 4 | 5;
export type ZoneSeconds = [number, number, number, number, number];

/** What a record's heart-rate figures were computed with, kept so that profile edits do not rewrite them. */
export interface Physiology {
  sex: Sex;
  weightKg: number;
  hrRest: number;
  hrRestAssumed: boolean;
  hrMax: number;
  hrMaxAssumed: boolean;
  /** ml/kg/min */
  vo2Max: number;
}
