import type { TFunction } from 'i18next';

import type { Format } from '@/i18n';
import type { DayKey } from '@/shared/domain/day';
import type { Tone } from '@/theme/palette';

import type { ReadinessDay } from '../domain/readiness.types';
import { formBand } from '../domain/trainingLoad';
import { directionOf, loadTrends, weekMean, type Direction } from '../domain/trends';
import { typedSleep } from '../domain/typedSleep';
import { latestReading, readMetric, type Metric } from './statusSeries';
import { FORM_TONES, LEVEL_TONES } from './tones';
import { FORM_DIGITS, levelText, metricParts } from './wording';

export const SHORT_NAMES = { fatigue: 'ATL', fitness: 'CTL', form: 'TSB' } as const;
export type LoadFigure = keyof typeof SHORT_NAMES;

/** One figure at a glance. */
export interface Figure<Name = LoadFigure | Metric> {
  name: Name;
  value: string | null;
  unit?: string;
  /** The word that goes with the colour. */
  word: string | null;
  tone: Tone | null;
  direction: Direction | null;
  day: DayKey;
}

const FITNESS_TONES: Record<Direction, Tone> = { rising: 'good', steady: 'info', falling: 'fair' };

export function loadFigures(
  days: readonly ReadinessDay[],
  day: ReadinessDay,
  t: TFunction,
  format: Format,
): Figure<LoadFigure>[] {
  const band = day.tsb === null ? null : formBand(day.tsb);
  const trends = loadTrends(days, day);
  const settling = day.settling ? t('readiness.load.settling') : null;
  const average = (value: number): string | null => (day.ctl > 0 ? format.number(value) : null);
  return [
    {
      name: 'fatigue',
      value: average(day.atl),
      word: band ? t(`readiness.fatigueLevel.${band}`) : settling,
      tone: band && FORM_TONES[band],
      direction: trends && trends.atl,
      day: day.day,
    },
    {
      name: 'fitness',
      value: average(day.ctl),
      word: trends ? t(`readiness.trend.${trends.ctl}`) : settling,
      tone: trends && FITNESS_TONES[trends.ctl],
      direction: trends && trends.ctl,
      day: day.day,
    },
    {
      name: 'form',
      value: day.tsb === null ? null : format.signed(day.tsb, FORM_DIGITS),
      word: band && t(`readiness.formBand.${band}`),
      tone: band && FORM_TONES[band],
      direction: trends && trends.tsb,
      day: day.day,
    },
  ];
}

/** How far a week's mean must move to have a direction, in the stored unit. */
const STEADY_WITHIN = { recovery: 3, sleep: 15, hrv: 3, restingHr: 1, vo2: 0.5, weight: 0.3 };
const WEEK = 7;

function readingFigure(
  name: keyof typeof STEADY_WITHIN,
  days: readonly ReadinessDay[],
  t: TFunction,
  format: Format,
): Figure {
  const latest = latestReading(name, days);
  if (!latest)
    return { name, value: null, word: null, tone: null, direction: null, day: days[days.length - 1].day };

  const { place, value, level } = latest;
  const meanTo = (last = -1): number | null => weekMean(days, last, (day) => readMetric(name, day).value);
  // A sparse reading, such as VO₂ max, is held against the last week that had one.
  const before = meanTo(latestReading(name, days, place - WEEK)?.place);
  const [amount, unit] = name === 'sleep' ? [typedSleep(value), 'h'] : metricParts(name, value, format);
  return {
    name,
    value: amount,
    unit: name === 'vo2' ? undefined : unit,
    word: level && levelText(level, t),
    tone: level && LEVEL_TONES[level],
    direction: before === null ? null : directionOf((meanTo(place) ?? value) - before, STEADY_WITHIN[name]),
    day: days[place].day,
  };
}

/** Each figure's latest value, in rows of three. */
export function summaryFigures(days: readonly ReadinessDay[], t: TFunction, format: Format): Figure[][] {
  const readings = (...names: (keyof typeof STEADY_WITHIN)[]): Figure[] =>
    names.map((name) => readingFigure(name, days, t, format));
  return [
    readings('recovery', 'sleep', 'hrv'),
    loadFigures(days, days[days.length - 1], t, format),
    readings('restingHr', 'vo2', 'weight'),
  ];
}
