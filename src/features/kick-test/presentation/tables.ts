import { type KickTest, type KickTestSummary, LEGS, type TestSet } from '@/shared/domain/kickTest.types';
import { sum } from '@/shared/domain/numbers';
import { NO_VALUE } from '@/shared/presentation/clockText';
import type { ReportBlock } from '@/shared/presentation/report.types';

import type { Comparison } from '../domain/comparison';
import { areAlike, MEASURES, type Metric } from '../domain/measures';
import { cameraCount } from '../domain/metrics';
import { figuresOf } from './figures';
import { CAMERA_METRICS, changeText, metricWording, setName } from './metricWording';
import type { Wording } from './wording.types';

const setNames = (sets: TestSet[], words: Wording) => sets.map((_, set) => setName(set, words));

const row = (name: string, values: (number | null)[], print: (value: number) => string = String) => [
  name,
  ...values.map((value) => (value === null ? NO_VALUE : print(value))),
];

/** A figure in each of `tests` that has it by the same measure as the first. */
function metricRow(metric: Metric, tests: KickTestSummary[], words: Wording): string[] {
  const { heading, print } = metricWording(metric, words);
  const values = tests.map((test) => (areAlike(metric, test, tests[0]) ? MEASURES[metric].of(test) : null));
  return row(heading, values, print);
}

export function setsTable(test: KickTest, words: Wording): ReportBlock {
  const { t } = words;
  const { sets } = test;
  const totalled = sets.length > 1;
  const columns = [...sets.map((set) => ({ ...test, sets: [set] })), ...(totalled ? [test] : [])];
  const countRow = (name: string, countOf: (set: TestSet) => number) =>
    row(
      name,
      columns.map((column) => sum(column.sets.map(countOf))),
    );
  const corrected = sets.some((set) => set.kicks !== cameraCount(set));
  return {
    kind: 'table',
    head: ['', ...setNames(sets, words), ...(totalled ? [t('kickTest.compare.total')] : [])],
    rows: [
      countRow(t('kickTest.figure.kicks'), (set) => set.kicks),
      ...(corrected ? [countRow(t('kickTest.figure.camera'), cameraCount)] : []),
      ...LEGS.map((leg) => countRow(t(`kickTest.leg.${leg}`), (set) => set[`${leg}Kicks`])),
      countRow(t('kickTest.figure.tooLow'), (set) => set.tooLow),
      ...CAMERA_METRICS.map((metric) => metricRow(metric, columns, words)),
    ],
  };
}

export function comparisonTable(test: KickTest, comparisons: Comparison[], words: Wording): ReportBlock {
  const { t, format } = words;
  const tests: KickTestSummary[] = [test, ...comparisons.map(({ reference }) => reference)];
  const dates = tests.map(({ day }) =>
    format.day(day, day.slice(0, 4) === test.day.slice(0, 4) ? 'short' : 'date'),
  );
  const sources = [
    t('kickTest.compare.source'),
    ...tests.map(({ source }) => t(`kickTest.source.${source}`)),
  ];
  const figures = figuresOf(test).filter((figure) => MEASURES[figure].of(test) !== null);
  return {
    kind: 'table',
    head: [
      '',
      t('kickTest.compare.thisTest'),
      ...comparisons.map(({ kind }) => t(`kickTest.compare.${kind}`)),
    ],
    rows: [
      [t('kickTest.compare.date'), ...dates],
      ...(tests.some(({ source }) => source !== 'camera') ? [sources] : []),
      metricRow('totalKicks', tests, words),
      [t('kickTest.compare.change'), '', ...comparisons.map(({ change }) => changeText(change, words))],
      ...figures.map((figure) => metricRow(figure, tests, words)),
    ],
  };
}

export function qualityTable({ sets }: KickTest, words: Wording): ReportBlock {
  const { t, format } = words;
  return {
    kind: 'table',
    head: ['', ...setNames(sets, words)],
    rows: [
      row(
        t('kickTest.figure.tracked'),
        sets.map((set) => set.trackedPct),
        format.percent,
      ),
      // Rounded down, so that a gap which flags nothing never prints as 3.0 s.
      row(
        `${t('kickTest.figure.longestHole')} (s)`,
        sets.map((set) => Math.floor(set.longestHoleMs / 100) / 10),
        (s) => format.number(s, 1),
      ),
      row(
        t('kickTest.figure.fps'),
        sets.map((set) => set.fps),
        format.number,
      ),
      // Rounded down too, so that a flagged 9.7 never prints as 10.
      row(
        t('kickTest.figure.slowestFps'),
        sets.map(({ slowestFps }) => (slowestFps === undefined ? null : Math.floor(slowestFps))),
      ),
    ],
  };
}
