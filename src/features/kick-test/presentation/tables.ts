import { NO_VALUE } from '@/shared/presentation/clockText';
import { type KickTest, type KickTestSummary, LEGS, type TestSet } from '@/shared/domain/kickTest.types';
import { sum } from '@/shared/domain/numbers';
import type { ReportBlock } from '@/shared/presentation/report.types';

import type { Comparison } from '../domain/comparison';
import { legFigures } from '../domain/evidence';
import { cameraCount, overall, type SetFigure } from '../domain/metrics';
import { FIGURE_KEYS, figureWording, signedPercent } from './headline';
import type { Wording } from './wording.types';

const setNames = (sets: TestSet[], { t }: Wording) => sets.map((_, set) => t('kickTest.set', { n: set + 1 }));

const row = (name: string, values: (number | null)[], print: (value: number) => string = String) => [
  name,
  ...values.map((value) => (value === null ? NO_VALUE : print(value))),
];

/** Velocity, power and height, for whatever the columns are. */
const figureRows = (words: Wording, valuesOf: (figure: SetFigure) => (number | null)[]) =>
  FIGURE_KEYS.map((figure) => {
    const { label, unit, print } = figureWording(figure, words);
    return row(`${label} (${unit})`, valuesOf(figure), print);
  });

export function setsTable({ sets }: KickTest, words: Wording): ReportBlock {
  const { t } = words;
  const countRow = (name: string, countOf: (set: TestSet) => number) =>
    row(name, [...sets.map(countOf), sum(sets.map(countOf))]);
  const corrected = sets.some((set) => set.kicks !== cameraCount(set));
  return {
    kind: 'table',
    head: ['', ...setNames(sets, words), t('kickTest.compare.total')],
    rows: [
      countRow(t('kickTest.figure.kicks'), (set) => set.kicks),
      ...(corrected ? [countRow(t('kickTest.figure.camera'), cameraCount)] : []),
      ...LEGS.map((leg) => countRow(t(`kickTest.leg.${leg}`), (set) => set[`${leg}Kicks`])),
      countRow(t('kickTest.figure.tooLow'), (set) => set.tooLow),
      ...figureRows(words, (figure) => [...sets.map((set) => set[figure]), overall(sets, figure)]),
    ],
  };
}

export function legsTable({ kicks }: KickTest, words: Wording): ReportBlock {
  const { t } = words;
  const legs = LEGS.map((leg) => legFigures(kicks, leg));
  return {
    kind: 'table',
    head: ['', ...LEGS.map((leg) => t(`kickTest.leg.${leg}`))],
    rows: [
      row(
        t('kickTest.figure.kicks'),
        legs.map((leg) => leg.kicks),
      ),
      row(
        t('kickTest.figure.tooLow'),
        legs.map((leg) => leg.tooLow),
      ),
      ...figureRows(words, (figure) => legs.map((leg) => leg[figure])),
    ],
  };
}

export function comparisonTable(test: KickTest, comparisons: Comparison[], words: Wording): ReportBlock {
  const { t, format } = words;
  const tests: KickTestSummary[] = [test, ...comparisons.map(({ reference }) => reference)];
  const percent = (value: number) => format.percent(value, 1);
  const yearOf = (day: string) => day.slice(0, 4);
  const flags = tests.map(({ flagged }) => (flagged ? t('common.flagged') : ''));
  return {
    kind: 'table',
    head: [
      '',
      t('kickTest.compare.thisTest'),
      ...comparisons.map(({ kind }) => t(`kickTest.compare.${kind}`)),
    ],
    rows: [
      [
        t('kickTest.compare.date'),
        ...tests.map(({ day }) =>
          yearOf(day) === yearOf(test.day)
            ? format.day(day, 'short')
            : `${format.day(day, 'short')} (${yearOf(day)})`,
        ),
      ],
      row(
        t('kickTest.figure.totalKicks'),
        tests.map(({ totalKicks }) => totalKicks),
      ),
      [
        t('kickTest.compare.change'),
        '',
        ...comparisons.map(({ change }) => (change ? signedPercent(change.pct, format) : NO_VALUE)),
      ],
      row(
        t('kickTest.figure.fatigue'),
        tests.map(({ fatigueIndexPct }) => fatigueIndexPct),
        percent,
      ),
      row(
        t('kickTest.figure.asymmetry'),
        tests.map(({ asymmetryPct }) => asymmetryPct),
        percent,
      ),
      ...figureRows(words, (figure) => tests.map(({ sets }) => overall(sets, figure))),
      row(
        `${t('kickTest.figure.recovery')} (bpm)`,
        tests.map(({ hrRecovery }) => hrRecovery),
        format.number,
      ),
      ...(flags.some(Boolean) ? [[t('kickTest.section.quality'), ...flags]] : []),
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
    ],
  };
}
