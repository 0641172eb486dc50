import { LIMITS, type NumberLimit } from '@/shared/domain/limits';
import type { Body, Profile, Sex } from '@/shared/domain/person.types';
import { parseDecimal } from '@/shared/domain/typedNumber';

const NUMBER_FIELDS = ['birthYear', 'weightKg', 'heightCm', 'legLengthCm', 'hrMax', 'hrRest'] as const;

/** The owner's or an athlete's details, as typed. */
export type PersonForm = Record<(typeof NUMBER_FIELDS)[number] | 'alias', string> & { sex: Sex | '' };

type Details = Body & Pick<Profile, 'hrMax' | 'hrRest'>;

export function personForm(
  person: Partial<Details & { alias: string }> = {},
  write: (value: number) => string = String,
): PersonForm {
  const form = { sex: person.sex ?? '', alias: person.alias ?? '' } as PersonForm;
  for (const field of NUMBER_FIELDS) {
    const value = person[field];
    form[field] = typeof value === 'number' ? write(value) : '';
  }
  return form;
}

/** For a form that passed its checks. */
export const readBody = (form: PersonForm): Body => ({
  sex: form.sex as Sex,
  birthYear: Number(parseDecimal(form.birthYear)),
  weightKg: Number(parseDecimal(form.weightKg)),
  heightCm: Number(parseDecimal(form.heightCm)),
  legLengthCm: parseDecimal(form.legLengthCm),
});

export const readDetails = (form: PersonForm): Details => ({
  ...readBody(form),
  hrMax: parseDecimal(form.hrMax),
  hrRest: parseDecimal(form.hrRest),
});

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
