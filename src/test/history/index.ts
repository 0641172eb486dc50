/** Seeded training history for the demo and the benchmarks. Every figure comes from the app's own formulas. */
import { dayOf, shiftDay } from '../../shared/domain/day';
import { resolvePhysiology } from '../../shared/domain/heartRate';
import { roundTo } from '../../shared/domain/numbers';
import { SEXES } from '../../shared/domain/person.types';
import type { Records } from '../archiveOf';
import { createRandom } from '../kicker/random';
import { aCheckIn, aHealthDay, anAthlete, anImportedWorkout, aProfile } from '../records';
import { plannedSession } from './sessions';
import { sampleTest } from './tests';

const RETEST_DAYS = 21;
const LAST_TEST_DAYS_AGO = 16;

const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: Math.round(count) }, (_, index) => make(index));

/** Three weeks that build and an easy one. */
const volumeAt = (daysAgo: number) => [0.85, 1.15, 1.05, 0.95][Math.floor(daysAgo / 7) % 4];

/**
 * Ten years give 4,000 sessions with heart rate, 500 of them with routes, 100 athletes and 1,000 tests.
 * Training ends yesterday. Sessions and tests are made as they are read, and can be read once.
 */
export function generateHistory({
  years = 10,
  now = Date.now(),
  athletes = 10 * years,
  tests = 100 * years,
}: Partial<Record<'years' | 'now' | 'athletes' | 'tests', number>> = {}) {
  const random = createRandom(1);
  const days = Math.round(365 * years);
  const dayAt = (daysAgo: number) => shiftDay(dayOf(now), -daysAgo);
  const at = (daysAgo: number, time: string) => Date.parse(`${dayAt(daysAgo)}T${time}`);
  const thisYear = new Date(now).getFullYear();

  const profile = aProfile({ birthYear: thisYear - 24 - Math.floor(years), hrMax: 194, hrRest: 52 });
  const club = times(athletes, (n) =>
    anAthlete({
      id: `sample-athlete-${n}`,
      alias: `A${n + 1}`,
      sex: SEXES[n % 2],
      birthYear: thisYear - 16 - Math.floor(years) - ((n * 3) % 10),
      weightKg: roundTo(66 - 10 * (n % 2) + random.within(7), 1),
      heightCm: Math.round(178 - 11 * (n % 2) + random.within(8)),
      createdAt: at(days, '09:00') - n,
    }),
  );

  function* sessions() {
    const total = Math.round(400 * years);
    const trainingDays = times(days, (n) => days - n).filter((daysAgo) => daysAgo % 7 !== 3);
    const slotOf = (n: number) => trainingDays[Math.floor((n * trainingDays.length) / total)];
    for (let n = 0; n < total; n++) {
      const daysAgo = slotOf(n);
      const startedAt = at(daysAgo, slotOf(n + 1) === daysAgo ? '07:15' : '18:30');
      yield plannedSession(n, startedAt, volumeAt(daysAgo), resolvePhysiology(profile, startedAt));
    }
  }

  function* kickTests() {
    const own = Math.min(tests, Math.ceil((days - LAST_TEST_DAYS_AGO) / RETEST_DAYS));
    const rounds = Math.ceil((tests - own) / club.length);
    for (let n = 0; n < (club.length ? tests : own); n++) {
      const athlete = n < own ? null : club[(n - own) % club.length];
      const [turn, turns] = athlete ? [Math.floor((n - own) / club.length), rounds] : [n, own];
      const turnsAgo = turns - 1 - turn;
      const daysAgo = athlete
        ? 4 + Math.floor((turnsAgo * days) / turns)
        : LAST_TEST_DAYS_AGO + turnsAgo * RETEST_DAYS;
      const startedAt = at(daysAgo, '16:00');
      const body = athlete ?? profile;
      const subject = {
        athleteId: athlete?.id ?? null,
        body,
        physiology: resolvePhysiology(body, startedAt),
      };
      yield sampleTest(n, startedAt, turn / Math.max(1, turns - 1), subject);
    }
  }

  return {
    profile,
    athletes: club,
    sessions: sessions(),
    tests: kickTests(),
    healthDays: times(days + 1, (daysAgo) => {
      const strain = (volumeAt(daysAgo) - 1) * 5 + (daysAgo ? random.normal(0.7) : 0);
      return aHealthDay({
        day: dayAt(daysAgo),
        sleepMin: Math.round(450 - 20 * strain + random.normal(25)),
        restingHr: Math.round(52 + 1.5 * strain),
        hrvMs: roundTo(72 * Math.exp(-0.1 * strain + random.normal(0.04)), 1),
        vo2: daysAgo % 14 === 2 ? roundTo(54 - (3 * daysAgo) / days + random.within(0.4), 1) : null,
      });
    }),
    // A weigh-in every other day, and two days of illness in sixty.
    checkIns: times(days / 2, (n) => {
      const unwell = n % 30 === 18;
      const weightKg = roundTo(profile.weightKg + 0.5 * Math.sin(n / 5) + 0.2 * Math.sin(2 * n), 1);
      return aCheckIn({ day: dayAt(2 + 2 * n), sleepMin: unwell ? 330 : null, unwell, weightKg });
    }),
    competitions: [
      { id: 'sample-open', name: 'Regional Open', day: dayAt(25) },
      { id: 'sample-nationals', name: 'Nationals', day: dayAt(-45) },
    ],
    importedWorkouts: times(days / 14 - 1, (n) =>
      anImportedWorkout({
        id: `sample-ride-${n}`,
        startedAt: at(10 + 14 * n, '10:00'),
        sourceName: 'Cycling app',
      }),
    ),
  } satisfies Records;
}
