import { daysBetween, shiftDay, type DayKey } from '@/shared/domain/day';

import { hrvDeviations } from '../domain/hrvBaseline';
import type { FormBand, ReadinessDay, RecoveryBand } from '../domain/readiness.types';
import { recoveryBand } from '../domain/recovery';
import { isRaised, RAISED_BPM } from '../domain/restingHr';
import { formBand } from '../domain/trainingLoad';
import { BASELINE_DAYS, usualBefore } from '../domain/usualRange';

export const PERIODS = ['week', 'month', 'quarter'] as const;
export type Period = (typeof PERIODS)[number];
export const PERIOD_DAYS: Record<Period, number> = { week: 7, month: 30, quarter: 90 };

export type Metric = 'recovery' | 'sleep' | 'hrv' | 'restingHr' | 'vo2' | 'weight' | 'load' | 'form';

/** The word that goes with a dot's colour. */
export type Level =
  | RecoveryBand
  | FormBand
  | 'enough'
  | 'short'
  | 'veryShort'
  | 'normal'
  | 'under'
  | 'farUnder'
  | 'raised'
  | 'warning'
  | 'unwell'
  | 'noBaseline';

export interface Range {
  low: number;
  high: number;
}

export interface DayPoint {
  day: DayKey;
  value: number | null;
  level: Level | null;
  usual: Range | null;
  /** Absent before the first record. */
  source: ReadinessDay | undefined;
}

const SLEEP_EDGES_MIN = { enough: 420, short: 360 };

interface MetricRule {
  value(day: ReadinessDay): number | null;
  level(value: number, day: ReadinessDay): Level | null;
  /** A metric without a baseline of its own takes the spread of the four weeks before. */
  usual: 'recent' | ((day: ReadinessDay) => Range | null);
}

const RULES: Record<Metric, MetricRule> = {
  recovery: {
    value: (day) => day.recovery,
    level: (score, { unwell }) => (unwell ? 'unwell' : recoveryBand(score)),
    usual: 'recent',
  },
  sleep: {
    value: (day) => day.sleepMin,
    level: (minutes) =>
      minutes >= SLEEP_EDGES_MIN.enough ? 'enough' : minutes >= SLEEP_EDGES_MIN.short ? 'short' : 'veryShort',
    usual: 'recent',
  },
  hrv: {
    value: (day) => day.hrvMs,
    level(hrvMs, { hrvBaseline }) {
      if (!hrvBaseline) return 'noBaseline';
      const deviations = hrvDeviations(hrvMs, hrvBaseline);
      return deviations >= -1 ? 'normal' : deviations >= -2 ? 'under' : 'farUnder';
    },
    usual: ({ hrvBaseline: baseline }) =>
      baseline && {
        low: baseline.medianMs / Math.exp(baseline.spread),
        high: baseline.medianMs * Math.exp(baseline.spread),
      },
  },
  restingHr: {
    value: (day) => day.restingHr,
    level(bpm, { restingBaseline, warning }) {
      if (restingBaseline === null) return 'noBaseline';
      if (warning) return 'warning';
      return isRaised(bpm, restingBaseline) ? 'raised' : 'normal';
    },
    usual: ({ restingBaseline: baseline }) =>
      baseline === null ? null : { low: baseline - RAISED_BPM, high: baseline + RAISED_BPM },
  },
  vo2: { value: (day) => day.vo2, level: () => null, usual: 'recent' },
  weight: { value: (day) => day.weightKg, level: () => null, usual: () => null },
  load: {
    value: (day) => (day.ctl > 0 || day.load > 0 ? day.wholeLoad : null),
    level: (_, { tsb }) => (tsb === null ? null : formBand(tsb)),
    usual: () => null,
  },
  form: { value: (day) => day.tsb, level: formBand, usual: () => null },
};

export function readMetric(metric: Metric, day: ReadinessDay | undefined): Pick<DayPoint, 'value' | 'level'> {
  const value = day ? RULES[metric].value(day) : null;
  return { value, level: day && value !== null ? RULES[metric].level(value, day) : null };
}

/** The last day with a reading, at or before place `until`. */
export function latestReading(
  metric: Metric,
  days: readonly ReadinessDay[],
  until = days.length - 1,
): { place: number; value: number; level: Level | null } | null {
  for (let place = until; place >= 0; place--) {
    const value = RULES[metric].value(days[place]);
    if (value !== null) return { place, value, level: RULES[metric].level(value, days[place]) };
  }
  return null;
}

/** The days of a period, `pagesBack` periods before the one that ends today. */
export function periodDays(period: Period, today: DayKey, pagesBack: number): DayKey[] {
  const length = PERIOD_DAYS[period];
  return Array.from({ length }, (_, index) => shiftDay(today, index + 1 - length * (pagesBack + 1)));
}

/** One point for each day shown. A day without a reading stays in, as a gap. */
export function seriesOf(
  metric: Metric,
  days: readonly ReadinessDay[],
  shown: readonly DayKey[],
): DayPoint[] {
  const { usual } = RULES[metric];
  const first = days.length ? daysBetween(days[0].day, shown[0]) : 0;
  const withLead = Array.from(
    { length: BASELINE_DAYS + shown.length },
    (_, index) => first + index - BASELINE_DAYS,
  );
  const recent = usualBefore(
    usual === 'recent' ? withLead.map((place) => readMetric(metric, days[place]).value) : [],
  );

  return shown.map((day, index) => {
    const source: ReadinessDay | undefined = days[first + index];
    const [median, deviation] = [
      recent.median[BASELINE_DAYS + index],
      recent.deviation[BASELINE_DAYS + index],
    ];
    const spread = median >= 0 ? { low: median - deviation, high: median + deviation } : null;
    const range = usual === 'recent' ? spread : source && usual(source);
    return { day, ...readMetric(metric, source), usual: range ?? null, source };
  });
}
