import type { KickTestSummary } from '@/shared/domain/kickTest.types';

import { canBeBaseline, type TestFile } from './comparison';
import { areAlike, MEASURES, type Metric } from './measures';

export interface Reading {
  test: KickTestSummary;
  value: number;
  /** Any other reading is shown, but is off the line and never a best. */
  sound: boolean;
}

/** One figure, test by test. */
export interface Series {
  metric: Metric;
  readings: Reading[];
  /** Where a value is no clear change from the baseline's, or else from the first sound one. */
  band: { centre: number; margin: number; isBaseline: boolean } | null;
  best: Reading | null;
  /** How many tests have the figure from another counter version than the latest. */
  leftOut: number;
}

export function seriesOf(metric: Metric, { tests, baseline }: TestFile): Series {
  const { of, margin, lowerIsBetter } = MEASURES[metric];
  const measured = tests.flatMap((test) => {
    const value = of(test);
    return value === null ? [] : { test, value, sound: canBeBaseline(test) };
  });
  const readings = measured.filter(({ test }) => areAlike(metric, test, measured[measured.length - 1].test));
  const sound = readings.filter((reading) => reading.sound);
  const ofBaseline =
    baseline && sound.length > 0 && areAlike(metric, baseline, sound[0].test) ? of(baseline) : null;
  const centre = ofBaseline ?? sound.at(0)?.value;
  return {
    metric,
    readings,
    band: centre === undefined ? null : { centre, margin: margin(centre), isBaseline: ofBaseline !== null },
    best: lowerIsBetter || sound.length === 0 ? null : sound.reduce((a, b) => (b.value > a.value ? b : a)),
    leftOut: measured.length - readings.length,
  };
}
