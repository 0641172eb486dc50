import { LIMITS, TEXT_LIMITS } from '@/shared/domain/limits';
import { SESSION_TYPES } from '@/shared/domain/session.types';
import {
  BODY_AREAS,
  HRV_KINDS,
  type CheckIn,
  type Competition,
  type HealthDay,
  type ImportedWorkout,
} from '@/shared/domain/wellness.types';

import {
  added,
  amount,
  dated,
  day,
  flag,
  id,
  instant,
  listOf,
  oneOf,
  orNull,
  text,
  within,
  type Shelf,
} from './field';

const reading = orNull(amount);
/** A zero counts as no reading. */
const typed = (max: number) => orNull(within({ min: 0, max }));

const morning = {
  day,
  sleepMin: reading,
  restingHr: reading,
  hrvMs: reading,
  hrvKind: orNull(oneOf(HRV_KINDS)),
};

export const CHECK_INS: Shelf<CheckIn> = {
  key: 'day',
  fields: {
    ...morning,
    sleepMin: typed(60 * LIMITS.sleepHours.max),
    restingHr: typed(LIMITS.restingHr.max),
    hrvMs: typed(LIMITS.hrvMs.max),
    unwell: flag,
    weightKg: added(orNull(within(LIMITS.weightKg)), null),
    sore: added(orNull(listOf(oneOf(BODY_AREAS))), null),
  },
};

export const HEALTH_DAYS: Shelf<HealthDay> = { key: 'day', fields: { ...morning, vo2: reading } };

export const IMPORTED_WORKOUTS: Shelf<ImportedWorkout> = {
  key: 'id',
  fields: {
    id,
    ...dated,
    endedAt: instant,
    sourceName: text(Infinity),
    excluded: flag,
    type: added(orNull(oneOf(SESSION_TYPES)), null),
  },
};

export const COMPETITIONS: Shelf<Competition> = {
  key: 'id',
  since: 2,
  fields: { id, day, name: text(TEXT_LIMITS.alias, 1) },
};
