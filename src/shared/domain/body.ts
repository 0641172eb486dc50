import { LIMITS, type NumberLimit } from './limits';

const AGE = { min: 3, max: 105 };

export const birthYearLimit = (year: number): NumberLimit => ({
  ...LIMITS.birthYear,
  min: year - AGE.max,
  max: year - AGE.min,
});

// Every speed and height in the test is scaled by the leg, so a slip here would spoil them all.
const LEG_SHARE = { min: 0.42, max: 0.62 };

export const plausibleLegCm = (heightCm: number): NumberLimit => ({
  min: Math.floor(heightCm * LEG_SHARE.min),
  max: Math.ceil(heightCm * LEG_SHARE.max),
});
