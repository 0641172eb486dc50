import { legLengthM } from '@/engine';
import type { DayKey } from '@/shared/domain/day';
import { ZONES } from '@/shared/domain/heartRate';
import type { KickTest } from '@/shared/domain/kickTest.types';
import { heartRateCurve } from '@/shared/presentation/charts/heartRateCurve';
import { joined } from '@/shared/presentation/joined';
import type { Report, ReportBlock, ReportSection } from '@/shared/presentation/report.types';

import { bandOf } from '../domain/bands';
import { type Comparison, isEarlier, standingOf, type TestFile } from '../domain/comparison';
import { cadenceOf, cadenceWindowMs } from '../domain/evidence';
import { areAlike } from '../domain/measures';
import { seriesOf } from '../domain/progress';
import { asShown, attemptsOf, standingKicks } from '../domain/review';
import { lastSetEnd, setsOf, testMs } from '../domain/timetable';
import { cadenceDrawing, heightsDrawing, MARKS } from './charts';
import { figureBlocks } from './figures';
import { setName } from './metricWording';
import { seriesBlocks } from './progressReport';
import { remarksOn } from './remarks';
import { comparisonTable, qualityTable, setsTable } from './tables';
import { timelineBlock } from './timeline';
import { verdictOf } from './verdict';
import type { Wording } from './wording.types';

const LEADING = ['verdict', 'remarks', 'figures'] as const;
const DETAILS = ['timeline', 'sets', 'comparison', 'cadence', 'heights', 'pulse', 'quality'] as const;
export type SectionId = (typeof LEADING | typeof DETAILS)[number];

export interface ResultReport extends Report {
  sections: (ReportSection & { id: SectionId })[];
}

/** As many as a phone has room to label. */
const TREND_TESTS = 8;

const small = (text: string): ReportBlock => ({ kind: 'text', text, small: true });

/** The totals that led up to this one. */
function trendBlocks(test: KickTest, file: TestFile, from: DayKey, words: Wording): ReportBlock[] {
  const earlier = file.tests.filter((other) => isEarlier(other, test) && other.day >= from);
  if (earlier.length === 0) return [];
  const baseline = file.baseline && isEarlier(test, file.baseline) ? null : file.baseline;
  const all = seriesOf('totalKicks', { tests: [...earlier, test], baseline });
  const readings = all.readings.slice(-TREND_TESTS);
  const best = readings.find((reading) => reading === all.best) ?? null;
  return seriesBlocks({ ...all, readings, best }, words);
}

function comparisonBlocks(test: KickTest, comparisons: Comparison[], words: Wording): ReportBlock[] {
  if (comparisons.length === 0) return [];
  const { t } = words;
  const otherCounter =
    test.source !== 'hand' &&
    comparisons.some(
      ({ reference }) => reference.source !== 'hand' && !areAlike('velocity', reference, test),
    );
  return [
    comparisonTable(test, comparisons, words),
    small(t('kickTest.note.change')),
    ...(otherCounter ? [small(t('kickTest.note.otherCounter'))] : []),
  ];
}

function kickCharts(test: KickTest, words: Wording): Partial<Record<SectionId, ReportBlock[]>> {
  if (test.kicks.length === 0) return {};
  const { t, format } = words;
  const kicks = standingKicks(test).map((kick) => asShown(kick, test));
  const cadences = setsOf(test.protocol).map((set) => cadenceOf(kicks, set));
  const heights: ReportBlock[] = [
    {
      kind: 'chart',
      label: t('kickTest.section.heights'),
      legend: [
        { ...MARKS.counted, label: t('kickTest.figure.kicks') },
        { ...MARKS.tooLow, label: t('kickTest.figure.tooLow') },
      ],
      draw: (width) => heightsDrawing({ ...test, kicks }, words, width),
    },
    small(t('kickTest.chart.heights', { unit: format.unit('length').symbol })),
  ];
  return {
    timeline: [timelineBlock(attemptsOf(test), test.protocol, words)],
    heights: kicks.some(({ heightCm }) => heightCm !== null) ? heights : [],
    cadence: [
      {
        kind: 'chart',
        label: cadences.map((counts, set) => `${setName(set, words)}: ${counts.join(', ')}`).join('. '),
        draw: (width) => cadenceDrawing(test.protocol, cadences, words, width),
      },
      small(t('kickTest.chart.cadence', { seconds: format.typed(cadenceWindowMs(test.protocol) / 1000) })),
    ],
  };
}

function pulseBlocks(test: KickTest, words: Wording): ReportBlock[] {
  if (test.kcal === null || test.hrSamples.length === 0) return [];
  const { t } = words;
  const ends = [
    { t: lastSetEnd(test.protocol), bpm: test.hrEndSet3 },
    { t: testMs(test.protocol), bpm: test.hrEndRest3 },
  ];
  const curve = {
    samples: test.hrSamples,
    durationMs: testMs(test.protocol),
    physiology: test.physiology,
    spans: setsOf(test.protocol).map(({ set, start, end }) => ({ start, end, label: setName(set, words) })),
    marks: ends.flatMap(({ t: at, bpm }) => (bpm === null ? [] : { t: at, bpm, label: String(bpm) })),
  };
  return [
    {
      kind: 'chart',
      label: t('kickTest.section.pulse'),
      legend: ZONES.map((zone) => ({ label: `Z${zone}`, color: `zone${zone}` })),
      draw: (width) => heartRateCurve({ ...curve, width }),
    },
    ...(curve.marks.length > 0 ? [small(t('kickTest.chart.pulse'))] : []),
  ];
}

function setsBlocks(test: KickTest, words: Wording): ReportBlock[] {
  if (test.source === 'hand') return [];
  const withheld = test.sets.flatMap(({ doubt }, set) =>
    doubt ? small(`${setName(set, words)}: ${words.t(`measuring.doubt.${doubt}`)}`) : [],
  );
  return [setsTable(test, words), ...withheld];
}

function qualityBlocks(test: KickTest, words: Wording): ReportBlock[] {
  const { t, format } = words;
  const { body, poseModel } = test;
  if (!poseModel) return [];
  const method = t('kickTest.note.body', {
    weight: format.measure('weight', body.weightKg),
    height: format.stature(body.heightCm),
    leg: format.measure('length', 100 * legLengthM(body), 0),
    model: t(`kickTest.model.${poseModel}`),
  });
  return [
    qualityTable(test, words),
    small(t('kickTest.note.quality')),
    small(body.legLengthCm === null ? `${method} ${t('kickTest.note.legAssumed')}` : method),
  ];
}

interface Reader {
  /** Names a Club athlete. */
  alias?: string;
  /** The first day of history that the reader's plan shows. */
  from?: DayKey;
}

/** Everything that the screen and the PDF say about a test. The subject's `file` is null until it is read. */
export function describeResult(
  test: KickTest,
  file: TestFile | null,
  words: Wording,
  { alias, from = '' }: Reader = {},
): ResultReport {
  const { t, format } = words;
  const standing = file && standingOf(test, file);
  const comparisons = standing?.comparisons ?? [];
  const remarks = standing && remarksOn(test, standing, words);
  const blocks: Partial<Record<SectionId, ReportBlock[]>> = {
    verdict: [
      verdictOf(test, standing, words),
      ...(remarks ? [{ kind: 'remarks' as const, remarks: [remarks.next] }] : []),
      ...(file ? trendBlocks(test, file, from, words) : []),
      ...(bandOf(test) ? [small(t('kickTest.note.band'))] : []),
    ],
    figures: figureBlocks(test, comparisons, words),
    remarks: remarks?.findings.length ? [{ kind: 'remarks', remarks: remarks.findings }] : [],
    sets: setsBlocks(test, words),
    comparison: comparisonBlocks(test, comparisons, words),
    ...kickCharts(test, words),
    pulse: pulseBlocks(test, words),
    quality: qualityBlocks(test, words),
  };
  return {
    eyebrow: t(`protocol.${test.protocol.id}`),
    title: alias ?? t('kickTest.result.title'),
    // Of any other test, only the day is known.
    subtitle: joined([format.day(test.day, 'full'), test.source === 'camera' && format.time(test)]),
    sections: [...LEADING, ...DETAILS].flatMap((id, index) => {
      const content = blocks[id];
      if (!content?.length) return [];
      const title = id === 'verdict' || id === 'figures' ? undefined : t(`kickTest.section.${id}`);
      return { id, title, blocks: content, detail: index >= LEADING.length };
    }),
  };
}
