import { LIMITS, TEXT_LIMITS } from '@/shared/domain/limits';
import {
  APP_ROLES,
  LANGUAGES,
  SEXES,
  type Athlete,
  type Body,
  type Profile,
} from '@/shared/domain/person.types';

import { added, id, instant, oneOf, orNull, text, within, type Fields, type Shelf } from './field';

export const body: Fields<Body> = {
  sex: oneOf(SEXES),
  birthYear: within(LIMITS.birthYear),
  weightKg: within(LIMITS.weightKg),
  heightCm: within(LIMITS.heightCm),
  legLengthCm: orNull(within(LIMITS.legLengthCm)),
};

export const PROFILE: Shelf<Profile> = {
  key: 'id',
  fields: {
    id,
    ...body,
    hrMax: orNull(within(LIMITS.hrMax)),
    hrRest: orNull(within(LIMITS.hrRest)),
    language: oneOf(LANGUAGES),
    weightClassKg: added(orNull(within(LIMITS.weightKg)), null),
    role: added(oneOf(APP_ROLES), 'athlete'),
  },
};

export const ATHLETES: Shelf<Athlete> = {
  key: 'id',
  fields: { id, alias: text(TEXT_LIMITS.alias, 1), ...body, createdAt: instant },
};
