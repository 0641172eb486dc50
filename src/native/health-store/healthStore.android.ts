import Constants from 'expo-constants';
import {
  deleteRecordsByUuids,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

import { i18n } from '@/i18n';
import { DAY_MS } from '@/shared/domain/day';
import type { SessionType } from '@/shared/domain/session.types';

import type { HealthKind, HealthRecord, HealthStore, Span } from './healthStore.types';

/** How far back an app may always read. More needs the history permission. */
const OPEN_HISTORY_MS = 30 * DAY_MS;
/** The library has no name for "awake in bed". */
const AWAKE_STAGES: number[] = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, 7];

const RECORD_TYPES = {
  sleep: 'SleepSession',
  hrv: 'HeartRateVariabilityRmssd',
  restingHr: 'RestingHeartRate',
  vo2: 'Vo2Max',
  workouts: 'ExerciseSession',
  pulse: 'HeartRate',
} as const satisfies Record<HealthKind, RecordType>;

const EXERCISES: Record<SessionType, number> = {
  kyorugi: ExerciseType.MARTIAL_ARTS,
  poomsae: ExerciseType.MARTIAL_ARTS,
  kibon: ExerciseType.MARTIAL_ARTS,
  strength: ExerciseType.STRENGTH_TRAINING,
  run_outdoor: ExerciseType.RUNNING,
  run_treadmill: ExerciseType.RUNNING_TREADMILL,
};

/** Martial arts may be any of three of ours, so the owner chooses. */
const TYPES: Record<number, SessionType | undefined> = {
  [ExerciseType.STRENGTH_TRAINING]: 'strength',
  [ExerciseType.WEIGHTLIFTING]: 'strength',
  [ExerciseType.RUNNING]: 'run_outdoor',
  [ExerciseType.RUNNING_TREADMILL]: 'run_treadmill',
};

type Stored = { [Metric in HealthKind]: RecordResult<(typeof RECORD_TYPES)[Metric]> };

const iso = (instant: number): string => new Date(instant).toISOString();

const spanOf = ({ startTime, endTime }: { startTime: string; endTime: string }): Span => ({
  start: Date.parse(startTime),
  end: Date.parse(endTime),
});

const readingAt = (time: string, value: number): Omit<HealthRecord, 'id'>[] => [
  { ...spanOf({ startTime: time, endTime: time }), value },
];

const PARTS: { [Metric in HealthKind]: (record: Stored[Metric]) => Omit<HealthRecord, 'id'>[] } = {
  sleep: (night) =>
    night.stages?.length
      ? night.stages.filter(({ stage }) => !AWAKE_STAGES.includes(stage)).map(spanOf)
      : [spanOf(night)],
  hrv: (record) => readingAt(record.time, record.heartRateVariabilityMillis),
  restingHr: (record) => readingAt(record.time, record.beatsPerMinute),
  vo2: (record) => readingAt(record.time, record.vo2MillilitersPerMinuteKilogram),
  workouts(workout) {
    const name = workout.metadata?.dataOrigin ?? '';
    const source = { name, isOwn: name === Constants.expoConfig?.android?.package };
    return [{ ...spanOf(workout), source, type: TYPES[workout.exerciseType] }];
  },
  pulse: (series) => series.samples.flatMap(({ time, beatsPerMinute }) => readingAt(time, beatsPerMinute)),
};

async function readPages<Metric extends HealthKind>(metric: Metric, range: Span): Promise<HealthRecord[]> {
  const timeRangeFilter = {
    operator: 'between',
    startTime: iso(range.start),
    endTime: iso(range.end),
  } as const;
  // By id, because a write during the read can put a record on two pages.
  const records = new Map<string, HealthRecord>();
  let pageToken: string | undefined;
  do {
    const page = await readRecords(RECORD_TYPES[metric], {
      timeRangeFilter,
      ...(pageToken && { pageToken }),
    });
    for (const record of page.records as Stored[Metric][])
      PARTS[metric](record).forEach((part, index) => {
        const id = `${record.metadata?.id}/${index}`;
        records.set(id, { id, ...part });
      });
    pageToken = page.pageToken;
  } while (pageToken);
  return [...records.values()];
}

async function mayRead(kind: HealthKind): Promise<boolean> {
  await initialize();
  const granted = await getGrantedPermissions();
  return granted.some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPES[kind],
  );
}

export const healthStore: HealthStore = {
  name: 'Health Connect',
  hrvKind: 'rmssd',
  isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,
  async requestAccess() {
    await initialize();
    await requestPermission([
      ...Object.values(RECORD_TYPES).map((recordType) => ({ accessType: 'read', recordType }) as const),
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
      { accessType: 'write', recordType: 'ExerciseSession' },
    ]);
  },
  openSettings: () => openHealthConnectSettings(),

  async read(metric, range) {
    if (!(await mayRead(metric))) return [];
    // The library does not report the history permission, so the only way to know is to try.
    return readPages(metric, range).catch((error: unknown) => {
      if (range.end - range.start <= OPEN_HISTORY_MS) throw error;
      return readPages(metric, { start: range.end - OPEN_HISTORY_MS, end: range.end });
    });
  },

  async deletedAmong(missing) {
    if (!(await mayRead('workouts'))) return [];
    return missing.filter(({ start }) => start > Date.now() - OPEN_HISTORY_MS).map(({ id }) => id);
  },

  async deleteWorkout(sessionId) {
    await initialize();
    await deleteRecordsByUuids('ExerciseSession', [], [sessionId]);
  },

  async writeWorkout({ id, type, startedAt, endedAt }) {
    await initialize();
    await insertRecords([
      {
        recordType: 'ExerciseSession',
        exerciseType: EXERCISES[type],
        title: i18n.t(`common.sessionType.${type}`),
        startTime: iso(startedAt),
        endTime: iso(endedAt),
        // Health Connect keeps one record for each client id: the one with the highest version.
        metadata: { clientRecordId: id, clientRecordVersion: Date.now() },
      },
    ]);
  },
};
