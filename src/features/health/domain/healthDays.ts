import type { HealthMetric, HealthRecord, Span } from '@/native/health-store';
import { datedAt, dayOf, MINUTE_MS, type DayKey } from '@/shared/domain/day';
import type { HrSample } from '@/shared/domain/heartRate.types';
import { LIMITS, type NumberLimit } from '@/shared/domain/limits';
import { median, sum } from '@/shared/domain/numbers';
import type { HealthDay, HrvKind, ImportedWorkout } from '@/shared/domain/wellness.types';

type DailyRecords = Record<Exclude<HealthMetric, 'workouts'>, HealthRecord[]>;

/** Awake for less than this, it is still the same night. */
const SAME_NIGHT_MS = 120 * MINUTE_MS;
const VO2: NumberLimit = { min: 10, max: 100 };
const PULSE: NumberLimit = { min: LIMITS.hrRest.min, max: LIMITS.hrMax.max };

interface Night extends Span {
  asleepMs: number;
}

/** A zero, or a value that no body gives, is a missing reading. */
const readings = (records: HealthRecord[], { min, max }: NumberLimit): HealthRecord[] =>
  records.filter(({ value = 0 }) => value >= min && value <= max);

const middleOf = ({ start, end }: Span): number => (start + end) / 2;

/** Joins stretches of sleep from any number of apps, counting each minute once. */
function nightsOf(asleep: readonly Span[]): Night[] {
  const nights: Night[] = [];
  for (const { start, end } of [...asleep].sort((a, b) => a.start - b.start)) {
    const night = nights[nights.length - 1];
    if (end <= start) continue;
    if (!night || start - night.end > SAME_NIGHT_MS) nights.push({ start, end, asleepMs: end - start });
    else if (end > night.end) {
      night.asleepMs += end - Math.max(start, night.end);
      night.end = end;
    }
  }
  return nights;
}

function byDay<T>(items: readonly T[], instantOf: (item: T) => number): Map<DayKey, T[]> {
  const days = new Map<DayKey, T[]>();
  for (const item of items) {
    const day = dayOf(instantOf(item));
    if (days.has(day)) days.get(day)?.push(item);
    else days.set(day, [item]);
  }
  return days;
}

const medianOf = (records: HealthRecord[] = []): number | null =>
  median(records.map(({ value = 0 }) => value));

/** One row for each day from `from` that has a reading. Sleep belongs to the day of waking. */
export function healthDays(records: DailyRecords, hrvKind: HrvKind, from: DayKey): HealthDay[] {
  const nights = nightsOf(records.sleep);
  const nightAt = ({ start }: Span): Night | undefined =>
    nights.find((night) => night.start <= start && start <= night.end);

  const sleep = byDay(nights, (night) => night.end);
  const hrv = byDay(readings(records.hrv, LIMITS.hrvMs), (record) => (nightAt(record) ?? record).end);
  const resting = byDay(readings(records.restingHr, LIMITS.restingHr), middleOf);
  const vo2 = byDay(readings(records.vo2, VO2), middleOf);

  const days = new Set([sleep, hrv, resting, vo2].flatMap((metric) => [...metric.keys()]));
  return [...days]
    .filter((day) => day >= from)
    .sort()
    .map((day) => {
      const asleepMin = Math.round(sum(sleep.get(day)?.map((night) => night.asleepMs) ?? []) / MINUTE_MS);
      // Daytime HRV falls with each training session, so the night's readings stand alone where there are any.
      const hrvMs = medianOf(hrv.get(day)?.filter(nightAt)) ?? medianOf(hrv.get(day));
      return {
        day,
        sleepMin: Math.min(asleepMin, LIMITS.sleepHours.max * 60) || null,
        hrvMs,
        hrvKind: hrvMs === null ? null : hrvKind,
        restingHr: medianOf(resting.get(day)),
        vo2: medianOf(vo2.get(day)),
      };
    });
}

/** Other apps' workouts, oldest first. */
export const importedWorkouts = (records: HealthRecord[]): ImportedWorkout[] =>
  records
    .filter(({ start, end, source }) => end > start && !source?.isOwn)
    .sort((a, b) => a.start - b.start)
    .map(({ id, start, end, source, type }) => ({
      id,
      ...datedAt(Math.round(start)),
      endedAt: Math.round(end),
      sourceName: source?.name ?? '',
      type: type ?? null,
      excluded: false,
    }));

/** The readings taken during a workout, as a session holds them. */
export const pulseDuring = ({ startedAt, endedAt }: ImportedWorkout, records: HealthRecord[]): HrSample[] =>
  readings(records, PULSE)
    .filter(({ start }) => start >= startedAt && start <= endedAt)
    .map(({ start, value = 0 }) => ({ t: Math.round(start - startedAt), bpm: Math.round(value) }))
    .sort((a, b) => a.t - b.t);
