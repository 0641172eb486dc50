export interface NumberLimit {
  min: number;
  max: number;
  whole?: boolean;
}

/** What each input accepts. Forms, the database and the backup reader all take their bounds from here. */
export const LIMITS = {
  birthYear: { min: 1900, max: 2200, whole: true },
  weightKg: { min: 12, max: 250 },
  heightCm: { min: 80, max: 240 },
  legLengthCm: { min: 30, max: 140 },
  hrMax: { min: 120, max: 230, whole: true },
  hrRest: { min: 25, max: 110, whole: true },
  rpe: { min: 0, max: 10, whole: true },
  sessionMin: { min: 1, max: 720, whole: true },
  reps: { min: 1, max: 999, whole: true },
  setsAtOnce: { min: 1, max: 20, whole: true },
  liftKg: { min: 0, max: 1000 },
  treadmillKmh: { min: 0, max: 40 },
  distanceM: { min: 10, max: 300_000 },
  roundSec: { min: 10, max: 1800, whole: true },
  restSec: { min: 5, max: 1800, whole: true },
  rounds: { min: 1, max: 99, whole: true },
  holdSec: { min: 1, max: 3600, whole: true },
  repeats: { min: 1, max: 9999, whole: true },
  setKicks: { min: 0, max: 200, whole: true },
  sleepHours: { min: 0.5, max: 20 },
  restingHr: { min: 25, max: 150 },
  hrvMs: { min: 3, max: 400 },
} as const satisfies Record<string, NumberLimit>;

/** In characters. */
export const TEXT_LIMITS = { alias: 40, exercise: 60, notes: 2000 } as const;
