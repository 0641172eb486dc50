import { buildKickTest, type TestInput } from '../features/kick-test/domain/buildKickTest';
import { setsOf } from '../features/kick-test/domain/timetable';
import { datedAt } from '../shared/domain/day';
import { resolvePhysiology } from '../shared/domain/heartRate';
import type { Kick } from '../shared/domain/kickTest.types';
import type { Body } from '../shared/domain/person.types';
import { MAIN_PROTOCOL } from '../shared/domain/protocol';

const STARTED_AT = Date.UTC(2026, 5, 10, 12);

export const TESTED_BODY: Body = {
  sex: 'male',
  birthYear: 2001,
  weightKg: 70,
  heightCm: 175,
  legLengthCm: null,
};

/** Evenly spaced, alternating kicks, with `change` applied to each. */
export const evenKicks = (
  counts: number[],
  change: (kick: Kick, set: number) => Partial<Kick> = () => ({}),
  protocol = MAIN_PROTOCOL,
): Kick[] =>
  counts.flatMap((count, set) =>
    Array.from({ length: count }, (_, i) => {
      const kick: Kick = {
        t: setsOf(protocol)[set].start + Math.floor(((i + 0.5) * protocol.setMs) / count),
        leg: i % 2 ? 'right' : 'left',
        tooLow: false,
        velocityMs: 8,
        heightCm: 110,
        powerW: 1400,
        doubt: null,
      };
      return { ...kick, ...change(kick, set) };
    }),
  );

/** A pulse that stands at `high` until the end of set 3 and at `low` after it. */
export const fallingPulse = (high: number, low: number) =>
  Array.from({ length: 226 }, (_, second) => ({ t: second * 1000, bpm: second <= 195 ? high : low }));

/** A well-tracked test of the owner's, made by the app's own builder. */
export const builtKickTest = (given: Partial<TestInput> = {}) =>
  buildKickTest({
    id: 'built',
    ...datedAt(STARTED_AT),
    athleteId: null,
    body: TESTED_BODY,
    physiology: resolvePhysiology({ ...TESTED_BODY, hrRest: 60, hrMax: 190 }, STARTED_AT),
    protocol: MAIN_PROTOCOL,
    source: 'camera',
    poseModel: 'full',
    kicks: evenKicks([20, 18, 15]),
    quality: setsOf(given.protocol ?? MAIN_PROTOCOL).map(() => ({
      trackedPct: 100,
      longestHoleMs: 33,
      fps: 30,
      slowestFps: 30,
    })),
    hrSamples: [],
    ...given,
  });
