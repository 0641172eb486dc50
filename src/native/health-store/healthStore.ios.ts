import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  currentAppSource,
  deleteObjects,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryCategorySamples,
  queryQuantitySamples,
  queryWorkoutSamples,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { SessionType } from '@/shared/domain/session.types';

import type { HealthKind, HealthRecord, HealthStore } from './healthStore.types';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const WORKOUT = 'HKWorkoutTypeIdentifier';
const READINGS = {
  hrv: { type: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN', unit: 'ms' },
  restingHr: { type: 'HKQuantityTypeIdentifierRestingHeartRate', unit: 'count/min' },
  vo2: { type: 'HKQuantityTypeIdentifierVO2Max', unit: 'ml/(kg*min)' },
  pulse: { type: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min' },
} as const;
const ACCESS = {
  toRead: [SLEEP, WORKOUT, ...Object.values(READINGS).map(({ type }) => type)],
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

/** Martial arts may be any of three of ours, so the owner chooses. */
function typeOf(activity: WorkoutActivityType, indoors: boolean): SessionType | undefined {
  const { running, traditionalStrengthTraining, functionalStrengthTraining } = WorkoutActivityType;
  if (activity === running) return indoors ? 'run_treadmill' : 'run_outdoor';
  return activity === traditionalStrengthTraining || activity === functionalStrengthTraining
    ? 'strength'
    : undefined;
}

const recordOf = (sample: { uuid: string; startDate: Date; endDate: Date }): HealthRecord => ({
  id: sample.uuid,
  start: sample.startDate.getTime(),
  end: sample.endDate.getTime(),
});

/** A query for a type that was never asked for crashes the app. Each is checked alone, as a release may add one. */
async function hasAsked(kind: HealthKind): Promise<boolean> {
  const type = kind === 'sleep' ? SLEEP : kind === 'workouts' ? WORKOUT : READINGS[kind].type;
  return (
    (await getRequestStatusForAuthorization({ toRead: [type] })) === AuthorizationRequestStatus.unnecessary
  );
}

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
    if (!(await hasAsked(metric))) return [];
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
        const type = typeOf(workout.workoutActivityType, Boolean(workout.metadata?.HKIndoorWorkout));
        return { ...recordOf(workout), source: { name, isOwn: bundleIdentifier === ownId }, type };
      });
    }
    const { type, unit } = READINGS[metric];
    const samples = await queryQuantitySamples(type, { ...query, unit });
    return samples.map((sample) => ({ ...recordOf(sample), value: sample.quantity }));
  },

  // A refusal looks like an empty store, but HealthKit remembers for a while what was deleted.
  async deletedAmong(missing) {
    if (!(await hasAsked('workouts'))) return [];
    const uuids = missing.map(({ id }) => id);
    const { deletedSamples } = await queryWorkoutSamplesWithAnchor({ limit: NO_LIMIT, filter: { uuids } });
    return uuids.filter((id) => deletedSamples.some(({ uuid }) => uuid === id));
  },

  async deleteWorkout(sessionId) {
    await deleteObjects(WORKOUT, {
      metadata: { withMetadataKey: 'HKMetadataKeySyncIdentifier', value: sessionId },
    });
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
