import { roundTo } from '@/shared/domain/numbers';
import type { AppRole, Body, Profile, Sex } from '@/shared/domain/person.types';
import { parseDecimal } from '@/shared/domain/typedNumber';
import { feetAndInches, FOOT_IN, fromUnit, inUnit, unitOf, type UnitSystem } from '@/shared/domain/units';

type NumberField = 'birthYear' | 'weight' | 'height' | 'inches' | 'legLength' | 'hrMax' | 'hrRest';

/** The owner's or an athlete's details, as typed in `units`. An imperial `height` is in feet, beside `inches`. */
export type PersonForm = Record<NumberField | 'alias', string> & {
  sex: Sex | '';
  role: AppRole;
  units: UnitSystem;
};

type Details = Body & Pick<Profile, 'hrMax' | 'hrRest'>;

export function personForm(
  person: Partial<Details & { alias: string; role: AppRole }> = {},
  { units, typed }: { units: UnitSystem; typed(value: number): string },
): PersonForm {
  const { weightKg, heightCm, legLengthCm } = person;
  const length = unitOf('length', units);
  const text = (value?: number | null): string => (typeof value === 'number' ? typed(value) : '');
  const [height, inches] = !heightCm
    ? []
    : units === 'metric'
      ? [inUnit(heightCm, length)]
      : feetAndInches(heightCm);
  return {
    units,
    sex: person.sex ?? '',
    role: person.role ?? 'athlete',
    alias: person.alias ?? '',
    birthYear: text(person.birthYear),
    weight: text(weightKg && inUnit(weightKg, unitOf('weight', units))),
    height: text(height),
    inches: text(inches),
    legLength: text(legLengthCm && inUnit(legLengthCm, length)),
    hrMax: text(person.hrMax),
    hrRest: text(person.hrRest),
  };
}

/** Null until a height is typed. */
export function readHeightCm({ units, height, inches }: PersonForm, was?: number): number | null {
  const first = parseDecimal(height);
  if (first === null) return null;
  const typed = units === 'metric' ? first : roundTo(first * FOOT_IN + (parseDecimal(inches) ?? 0), 2);
  return fromUnit(typed, unitOf('length', units), was);
}

/** For a form that passed its checks. A measure that was not changed stays exactly as it `was`. */
export function readBody(form: PersonForm, was?: Body): Body {
  const legLength = parseDecimal(form.legLength);
  return {
    sex: form.sex as Sex,
    birthYear: Number(parseDecimal(form.birthYear)),
    weightKg: fromUnit(Number(parseDecimal(form.weight)), unitOf('weight', form.units), was?.weightKg),
    heightCm: Number(readHeightCm(form, was?.heightCm)),
    legLengthCm: legLength && fromUnit(legLength, unitOf('length', form.units), was?.legLengthCm),
  };
}

export const readDetails = (form: PersonForm, was?: Body): Details => ({
  ...readBody(form, was),
  hrMax: parseDecimal(form.hrMax),
  hrRest: parseDecimal(form.hrRest),
});
