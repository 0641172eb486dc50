import * as healthKit from '@kingstinct/react-native-healthkit';
import * as healthConnect from 'react-native-health-connect';

import { DAY_MS } from '@/shared/domain/day';
import { aSession } from '@/test/records';

import { healthStore as android } from './healthStore.android';

// The enums are the libraries' own. Only the calls into native code are replaced.
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  currentAppSource: () => ({ bundleIdentifier: 'us' }),
  getRequestStatusForAuthorization: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  queryWorkoutSamplesWithAnchor: jest.fn(),
  deleteObjects: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect/src/constants'),
  initialize: async () => true,
  getGrantedPermissions: jest.fn(),
  readRecords: jest.fn(),
  insertRecords: jest.fn(),
  deleteRecordsByUuids: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'us' } } }));

const ios = jest.requireActual('./healthStore.ios').healthStore;
const range = { start: 0, end: 90 * DAY_MS };
const session = aSession({ id: 's1', type: 'kyorugi' });

beforeEach(() => jest.clearAllMocks());

describe('HealthKit', () => {
  const sample = (uuid, more) => ({ uuid, startDate: new Date(1000), endDate: new Date(2000), ...more });
  const { shouldRequest, unnecessary } = healthKit.AuthorizationRequestStatus;
  beforeEach(() => healthKit.getRequestStatusForAuthorization.mockResolvedValue(unnecessary));

  it('makes no query before it has asked', async () => {
    healthKit.getRequestStatusForAuthorization.mockResolvedValue(shouldRequest);
    expect(await ios.read('sleep', range)).toEqual([]);
    expect(healthKit.queryCategorySamples).not.toHaveBeenCalled();
  });

  it('does not take time in bed or awake for sleep', async () => {
    const stages = ['inBed', 'awake', 'asleepUnspecified', 'asleepCore', 'asleepDeep', 'asleepREM'];
    healthKit.queryCategorySamples.mockResolvedValue(
      stages.map((name) => sample(name, { value: healthKit.CategoryValueSleepAnalysis[name] })),
    );
    expect((await ios.read('sleep', range)).map(({ id }) => id)).toEqual(stages.slice(2));
  });

  it('names the unit of a reading, since the default is the user’s preference', async () => {
    healthKit.queryQuantitySamples.mockResolvedValue([sample('a', { quantity: 61 })]);
    expect(await ios.read('hrv', range)).toEqual([{ id: 'a', start: 1000, end: 2000, value: 61 }]);
    expect(healthKit.queryQuantitySamples.mock.calls[0][1]).toMatchObject({ unit: 'ms', limit: 0 });
  });

  it('goes on reading the other kinds while the pulse has not been asked for', async () => {
    healthKit.getRequestStatusForAuthorization.mockImplementation(async ({ toRead }) =>
      toRead.includes('HKQuantityTypeIdentifierHeartRate') ? shouldRequest : unnecessary,
    );
    healthKit.queryQuantitySamples.mockResolvedValue([sample('a', { quantity: 61 })]);
    expect([await ios.read('pulse', range), await ios.read('hrv', range)]).toMatchObject([
      [],
      [{ value: 61 }],
    ]);
  });

  it('takes a missing workout as deleted only when HealthKit says so', async () => {
    healthKit.queryWorkoutSamplesWithAnchor.mockResolvedValue({
      workouts: [],
      deletedSamples: [{ uuid: 'b' }, { uuid: 'z' }],
    });
    expect(await ios.deletedAmong([{ id: 'a' }, { id: 'b' }])).toEqual(['b']);
  });

  it('knows its own workouts, and writes one so that a repeat replaces it', async () => {
    healthKit.queryWorkoutSamples.mockResolvedValue(
      ['us', 'them'].map((name) =>
        sample(name, { sourceRevision: { source: { name, bundleIdentifier: name } } }),
      ),
    );
    expect((await ios.read('workouts', range)).map(({ source }) => source.isOwn)).toEqual([true, false]);

    await ios.writeWorkout(session);
    const [activity, , start, , , metadata] = healthKit.saveWorkoutSample.mock.calls[0];
    expect([activity, +start]).toEqual([healthKit.WorkoutActivityType.martialArts, session.startedAt]);
    expect(metadata).toMatchObject({
      HKMetadataKeySyncIdentifier: 's1',
      HKMetadataKeySyncVersion: expect.any(Number),
    });

    await ios.deleteWorkout('s1');
    const { withMetadataKey, value } = healthKit.deleteObjects.mock.calls[0][1].metadata;
    expect(metadata[withMetadataKey]).toBe(value);
  });
});

describe('Health Connect', () => {
  const iso = (ms) => new Date(ms).toISOString();
  const between = (from, to) => ({ startTime: iso(from), endTime: iso(to) });
  const grant = (recordType, accessType = 'read') =>
    healthConnect.getGrantedPermissions.mockResolvedValue([{ accessType, recordType }]);

  it('reads nothing of a kind that was declined', async () => {
    grant('ExerciseSession', 'write');
    expect(await android.read('workouts', range)).toEqual([]);
    expect(healthConnect.readRecords).not.toHaveBeenCalled();
  });

  it('reads every page, and a record that two pages hold once', async () => {
    grant('RestingHeartRate');
    const page = (first, length, pageToken) => ({
      pageToken,
      records: Array.from({ length }, (_, n) => ({
        metadata: { id: `${first + n}` },
        time: iso(first + n),
        beatsPerMinute: 50,
      })),
    });
    const pages = { undefined: page(0, 1000, 'b'), b: page(999, 1000, 'c'), c: page(1999, 50, null) };
    healthConnect.readRecords.mockImplementation(async (_, { pageToken }) => pages[pageToken]);
    const records = await android.read('restingHr', range);
    expect(records).toHaveLength(2049);
    expect(records.at(-1)).toMatchObject({ start: 2048, value: 50 });
  });

  it('takes the stages asleep, or the whole of a night without stages', async () => {
    grant('SleepSession');
    const stages = [1, 4, 7, 5, 3].map((stage, n) => ({ stage, ...between(n, n + 1) }));
    healthConnect.readRecords.mockResolvedValue({
      records: [
        { metadata: { id: 'a' }, ...between(0, 5), stages },
        { metadata: { id: 'b' }, ...between(10, 20), stages: [] },
      ],
    });
    expect((await android.read('sleep', range)).map(({ start, end }) => [start, end])).toEqual([
      [1, 2],
      [3, 4],
      [10, 20],
    ]);
  });

  it('settles for 30 days when older data is refused', async () => {
    grant('ExerciseSession');
    healthConnect.readRecords
      .mockRejectedValueOnce(new Error('SecurityException'))
      .mockResolvedValue({ records: [{ metadata: { id: 'a', dataOrigin: 'us' }, ...between(0, 1) }] });
    expect(await android.read('workouts', range)).toMatchObject([{ source: { isOwn: true } }]);
    expect(healthConnect.readRecords.mock.calls[1][1].timeRangeFilter).toMatchObject(
      between(60 * DAY_MS, range.end),
    );
  });

  it('reads each beat rate of a series', async () => {
    grant('HeartRate');
    const samples = [140, 150].map((beatsPerMinute, n) => ({ time: iso(n), beatsPerMinute }));
    healthConnect.readRecords.mockResolvedValue({
      records: [{ metadata: { id: 'a' }, ...between(0, 1), samples }],
    });
    expect(await android.read('pulse', range)).toMatchObject([
      { start: 0, value: 140 },
      { start: 1, value: 150 },
    ]);
  });

  it('takes a missing workout as deleted only where it may read', async () => {
    const missing = [2, 40].map((days) => ({ id: `${days}`, start: Date.now() - days * DAY_MS }));
    grant('ExerciseSession', 'write');
    expect(await android.deletedAmong(missing)).toEqual([]);
    grant('ExerciseSession');
    expect(await android.deletedAmong(missing)).toEqual(['2']);
  });

  it("deletes a session's copy by its client id", async () => {
    await android.deleteWorkout('s1');
    expect(healthConnect.deleteRecordsByUuids).toHaveBeenCalledWith('ExerciseSession', [], ['s1']);
  });

  it('writes a session under its own id, so that a repeat leaves one record', async () => {
    await android.writeWorkout(session);
    expect(healthConnect.insertRecords.mock.calls[0][0]).toMatchObject([
      {
        exerciseType: healthConnect.ExerciseType.MARTIAL_ARTS,
        title: 'Kyorugi',
        metadata: { clientRecordId: 's1' },
      },
    ]);
  });
});
