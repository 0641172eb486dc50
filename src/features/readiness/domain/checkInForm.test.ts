import { unitOf } from '@/shared/domain/units';
import { TODAY } from '@/test/readinessRecords';
import { aProfile } from '@/test/records';

import { blankDay } from './calculateReadiness';
import { checkInForm, readCheckIn } from './checkInForm';
import { NO_MORNING } from './mornings';
import { weightClassOf } from './weightClass';

const POUNDS = unitOf('weight', 'imperial');

function saved(day, edits = {}, before = {}) {
  const opened = { ...blankDay(TODAY), ...day };
  const form = { ...checkInForm(opened, 'rmssd', POUNDS, String), ...edits };
  return readCheckIn(form, opened, { ...NO_MORNING, ...before }, POUNDS);
}

it('stores pounds as kilograms, and leaves an unchanged weight as it was', () => {
  expect(saved({}, { weight: '150,5' }).weightKg).toBeCloseTo(68.266, 3);
  expect(saved({ weightKg: 68 }).weightKg).toBe(68);
});

it('takes an empty check-in back, unless it clears what was carried over', () => {
  const sore = { sore: ['knees'] };
  expect([saved({}), saved(sore, {}, sore)]).toEqual([null, null]);
  expect(saved(sore, { sore: [] }, sore)).toMatchObject({ sore: [] });
  expect(saved({ unwell: true }, { unwell: false }, { unwell: true })).toMatchObject({ unwell: false });
});

it('gives no weight class to anyone who may be under 18', () => {
  const limits = [2012, 2008, 2007].map((birthYear) =>
    weightClassOf(aProfile({ birthYear, weightClassKg: 58 }), TODAY),
  );
  expect(limits).toEqual([null, null, 58]);
});
