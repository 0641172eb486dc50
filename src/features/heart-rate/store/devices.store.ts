import { definePreference } from '@/infrastructure/preferences';
import type { Strap } from '@/native/heart-rate';
import type { HrSource } from '@/shared/domain/heartRate.types';

/** `guest` is a Club athlete. `ownerAtRest` is the morning measurement, which only a strap can make. */
export type Wearer = 'owner' | 'ownerAtRest' | 'guest';

export const ownerSource = definePreference<HrSource>('heartRate.source', 'none');

const ownerStrap = definePreference<Strap | null>('heartRate.strap', null);

/** The Club's strap is kept apart, so that a coach pairs it once for a row of athletes. */
export const STRAPS = {
  owner: ownerStrap,
  ownerAtRest: ownerStrap,
  guest: definePreference<Strap | null>('heartRate.clubStrap', null),
} satisfies Record<Wearer, unknown>;
