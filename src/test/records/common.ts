import { datedAt, MINUTE_MS, type Dated } from '../../shared/domain/day';
import type { HrSample, Physiology } from '../../shared/domain/heartRate.types';
import type { Athlete, Body, Profile } from '../../shared/domain/person.types';

let made = 0;
export const nextId = (kind: string) => `${kind}-${++made}`;

/** Give `startedAt`, or `day` for local noon of that day. With neither, it is two hours ago. */
export const when = ({ startedAt, day }: Partial<Dated>): Dated =>
  datedAt(startedAt ?? (day ? Date.parse(`${day}T12:00`) : Date.now() - 120 * MINUTE_MS));

export const BODY: Body = { sex: 'male', birthYear: 2000, weightKg: 68, heightCm: 175, legLengthCm: null };

export const aProfile = (given: Partial<Profile> = {}): Profile => ({
  id: 'owner',
  ...BODY,
  hrMax: 190,
  hrRest: 60,
  language: 'en',
  weightClassKg: null,
  role: 'athlete',
  ...given,
});

export const anAthlete = (given: Partial<Athlete> = {}): Athlete => ({
  id: nextId('athlete'),
  alias: 'A1',
  ...BODY,
  createdAt: Date.UTC(2026, 0, 1),
  ...given,
});

export const aPhysiology = (given: Partial<Physiology> = {}): Physiology => ({
  sex: BODY.sex,
  weightKg: BODY.weightKg,
  hrRest: 60,
  hrRestAssumed: false,
  hrMax: 190,
  hrMaxAssumed: false,
  vo2Max: 50,
  ...given,
});

/** One sample a second. */
export const steadyHeartRate = (bpm: number, seconds: number): HrSample[] =>
  Array.from({ length: seconds }, (_, second) => ({ t: second * 1000, bpm }));
