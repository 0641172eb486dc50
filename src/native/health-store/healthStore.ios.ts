import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  currentAppSource,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryCategorySamples,
  queryQuantitySamples,
  queryWorkoutSamples,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { SessionType } from '@/shared/domain/session.types';

import type { HealthRecord, HealthStore } from './healthStore.types';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const WORKOUT = 'HKWorkoutTypeIdentifier';
const READINGS = {
  hrv: { type: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN', unit: 'ms' },
  restingHr: { type: 'HKQuantityTypeIdentifierRestingHeartRate', unit: 'count/min' },
  vo2: { type: 'HKQuantityTypeIdentifierVO2Max', unit: 'ml/(kg*min)' },
} as const;
const ACCESS = {
  toRead: [SLEEP, WORKOUT, READINGS.hrv.type, READINGS.restingHr.type, READINGS.vo2.type],
  toShare: [WORKOUT],
} as const;
const NO_LIMIT = 0;

const ACTIVITIES: Record<SessionType, keyof typeof WorkoutActivityType> = {
  kyorugi: 'martialArts',
  poomsae: 'martialArts',
  kibon: 'martialArts',
  strength: 'traditionalStrengthTraining',
  run_outdoor: 'running',
  run_treadmill: 'running',
};

const recordOf = (sample: { uuid: string; startDate: Date; endDate: Date }): HealthRecord => ({
  id: sample.uuid,
  start: sample.startDate.getTime(),
  end: sample.endDate.getTime(),
});

const hasAsked = async (): Promise<boolean> =>
  (await getRequestStatusForAuthorization(ACCESS)) === AuthorizationRequestStatus.unnecessary;

export const healthStore: HealthStore = {
  name: 'Apple Health',
  hrvKind: 'sdnn',
  isAvailable: () => isHealthDataAvailableAsync(),
  async requestAccess() {
    await requestAuthorization(ACCESS);
  },
  openSettings() {
    Linking.openURL('x-apple-health://').catch(() => Linking.openSettings());
  },

  async read(metric, { start, end }) {
    // A query for a type that was never asked for crashes the app.
    if (!(await hasAsked())) return [];
    const query = {
      limit: NO_LIMIT,
      filter: { date: { startDate: new Date(start), endDate: new Date(end) } },
    };

    if (metric === 'sleep') {
      const { inBed, awake } = CategoryValueSleepAnalysis;
      const samples = await queryCategorySamples(SLEEP, query);
      return samples.filter(({ value }) => value !== inBed && value !== awake).map(recordOf);
    }
    if (metric === 'workouts') {
      const ownId = currentAppSource().bundleIdentifier;
      return (await queryWorkoutSamples(query)).map((workout) => {
        const { name, bundleIdentifier } = workout.sourceRevision.source;
        return { ...recordOf(workout), source: { name, isOwn: bundleIdentifier === ownId } };
      });
    }
    const { type, unit } = READINGS[metric];
    const samples = await queryQuantitySamples(type, { ...query, unit });
    return samples.map((sample) => ({ ...recordOf(sample), value: sample.quantity }));
  },

  async writeWorkout({ id, type, startedAt, endedAt, distanceM, kcal }) {
    await saveWorkoutSample(
      WorkoutActivityType[ACTIVITIES[type]],
      [],
      new Date(startedAt),
      new Date(endedAt),
      { distance: distanceM ?? undefined, energyBurned: kcal ?? undefined },
      // HealthKit replaces the workout that has the same identifier and a lower version.
      {
        HKMetadataKeySyncIdentifier: id,
        HKMetadataKeySyncVersion: Date.now(),
        HKIndoorWorkout: type !== 'run_outdoor',
      },
    );
  },
};
