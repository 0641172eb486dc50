import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { ProfileProvider } from '@/features/profile';
import { repository } from '@/infrastructure/database';
import { deviceDatabase } from '@/infrastructure/database/device/deviceDatabase';
import { createSqlRepository } from '@/infrastructure/database/sql/sqlRepository';
import { storedReads } from '@/infrastructure/query';
import { DAY_MS, dayOf, shiftDay } from '@/shared/domain/day';
import {
  aCheckIn,
  aHealthDay,
  aKickTest,
  anAthlete,
  anImportedWorkout,
  aProfile,
  aSession,
} from '@/test/records';

import { calculateReadiness } from '../domain/calculateReadiness';
import { useOwnerPhysiology } from './useOwnerPhysiology';
import { useReadiness } from './useReadiness';

const ago = (days) => shiftDay('2026-03-12', -days);
const profile = aProfile({ hrRest: null });
const wrapper = ({ children }) => (
  <QueryClientProvider client={storedReads}>
    <ProfileProvider profile={profile}>{children}</ProfileProvider>
  </QueryClientProvider>
);

async function pass(seconds) {
  for (let second = 0; second < seconds; second++) await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function change(write) {
  await write();
  await pass(3);
}

async function expectCurrent(result, dayCount) {
  const reopened = createSqlRepository(deviceDatabase);
  expect(result.current.data.days).toHaveLength(dayCount);
  expect(result.current.data).toEqual(
    calculateReadiness(await reopened.readiness.inputs(), null, dayOf(Date.now())),
  );
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2026-03-12T23:58') });
  storedReads.clear();
  await repository.archive.wipe();
  await repository.profile.save(profile);
  await repository.tests.save(aKickTest({ day: ago(2) }));
});

afterEach(() => jest.useRealTimers());

it('stays equal to a calculation from freshly read records', async () => {
  const { result } = await renderHook(useReadiness, { wrapper });
  await pass(3);
  await expectCurrent(result, 3);

  const past = aSession({ day: ago(9) });
  await change(() => repository.sessions.save(past));
  await expectCurrent(result, 10);

  await change(() =>
    repository.health.merge({
      days: [aHealthDay({ day: ago(4), sleepMin: 400 })],
      workouts: [anImportedWorkout({ day: ago(3) })],
    }),
  );
  await expectCurrent(result, 10);

  await change(() => repository.sessions.save({ ...past, day: ago(6) }));
  await expectCurrent(result, 7);

  await change(() => repository.checkIns.save(aCheckIn({ day: ago(1), sleepMin: 300 })));
  await expectCurrent(result, 7);

  await change(() => repository.sessions.remove(past.id));
  await expectCurrent(result, 5);

  await pass(130);
  await expectCurrent(result, 6);

  jest.setSystemTime(Date.now() + 30 * DAY_MS);
  await pass(13);
  await expectCurrent(result, 36);
});

it('is not moved by Club tests, whatever their day or load', async () => {
  const { result } = await renderHook(useReadiness, { wrapper });
  await pass(3);
  const before = result.current.data;
  const athlete = anAthlete();
  await repository.athletes.save(athlete);

  const clubTests = fc.sample(fc.record({ days: fc.nat(60), load: fc.nat(500) }), { seed: 45, numRuns: 25 });
  for (const { days, load } of clubTests) {
    await change(() => repository.tests.save(aKickTest({ athleteId: athlete.id, day: ago(days), load })));
    expect(result.current.data).toBe(before);
  }
});

it('recalculates nothing for a note, an export, a backup or a health sync that brings no news', async () => {
  const [session, test] = [aSession({ day: ago(1) }), aKickTest({ day: ago(1) })];
  const sync = {
    days: [aHealthDay({ day: ago(1), sleepMin: 400 })],
    workouts: [anImportedWorkout({ day: ago(3) })],
  };
  await repository.sessions.save(session);
  await repository.tests.save(test);
  await repository.health.merge(sync);
  const { result } = await renderHook(useReadiness, { wrapper });
  await pass(3);
  const before = result.current.data;

  await change(async () => {
    await repository.sessions.setNotes(session.id, 'Sore hip');
    await repository.tests.setNotes(test.id, 'New shoes');
    await repository.health.markExported(session.id);
    await repository.archive.setBackupState({ lastBackupAt: 1 });
    await repository.health.merge(sync);
  });
  expect(result.current.data).toBe(before);
});

it('gives the profile the latest weigh-in, and the one before when that is taken back', async () => {
  const weightAfter = async (write) => (await write, (await repository.profile.get()).weightKg);
  const weighIn = (days, weightKg) => repository.checkIns.save(aCheckIn({ day: ago(days), weightKg }));
  expect(await weightAfter(weighIn(1, 70))).toBe(70);
  expect(await weightAfter(weighIn(5, 72))).toBe(70);
  expect(await weightAfter(repository.checkIns.remove(ago(1)))).toBe(72);
  await repository.profile.save({ ...profile, weightKg: 66 });
  expect(await weightAfter(weighIn(0, null))).toBe(66);
});

it("fills the owner's physiology from the baseline and the latest VO₂max", async () => {
  const days = [8, 7, 6, 5, 4, 3, 2].map((back) =>
    aHealthDay({ day: ago(back), restingHr: 47, vo2: back > 3 ? 60 - back : null }),
  );
  await repository.health.merge({ days, workouts: [] });
  const { result } = await renderHook(useOwnerPhysiology, { wrapper });
  await pass(1);
  expect(result.current).toMatchObject({ hrRest: 47, hrRestAssumed: false, vo2Max: 56 });
});
