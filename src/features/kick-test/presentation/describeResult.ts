import { legLengthM } from '@/engine';
import { heartRateCurve } from '@/shared/presentation/charts/heartRateCurve';
import { ZONES } from '@/shared/domain/heartRate';
import type { KickTest } from '@/shared/domain/kickTest.types';
import type { Report, ReportBlock, ReportSection } from '@/shared/presentation/report.types';

import { comparisonsOf, type References } from '../domain/comparison';
import { cadenceOf, cadenceWindowMs } from '../domain/evidence';
import { lastSetEnd, setsOf, testMs } from '../domain/timetable';
import { remarksOn } from './remarks';
import { cadenceDrawing, heightsDrawing, MARKS, timelineDrawing } from './charts';
import { headlineBlocks } from './headline';
import { comparisonTable, legsTable, qualityTable, setsTable } from './tables';
import type { Wording } from './wording.types';

const FINDINGS = ['headline', 'remarks', 'sets', 'comparison'] as const;
const EVIDENCE = ['timeline', 'heights', 'cadence', 'legs', 'pulse', 'quality'] as const;
type SectionId = (typeof FINDINGS | typeof EVIDENCE)[number];

export interface ResultReport extends Report {
  sections: (ReportSection & { id: SectionId; evidence: boolean })[];
}

const small = (text: string): ReportBlock => ({ kind: 'text', text, small: true });

function coachBlock(test: KickTest, references: References, { t, format }: Wording): ReportBlock {
  const seconds = format.typed(cadenceWindowMs(test.protocol) / 1000);
  const remarks = remarksOn(test, references).map(({ key, tone, count = 0, pct = 0, leg = 'left' }) => ({
    tone,
    text: t(`kickTest.${key}`, {
      count,
      seconds,
      recovery: test.protocol.recoveryMs / 1000,
      pct: format.percent(pct),
      leg: t(`kickTest.weakLeg.${leg}`),
    }),
  }));
  return { kind: 'remarks', remarks };
}

function kickCharts(test: KickTest, words: Wording): Partial<Record<SectionId, ReportBlock[]>> {
  if (test.kicks.length === 0) return {};
  const { t } = words;
  const legend = [
    { ...MARKS.left, label: t('kickTest.leg.left') },
    { ...MARKS.right, label: t('kickTest.leg.right') },
    { ...MARKS.tooLow, label: t('kickTest.figure.tooLow') },
  ];
  const cadences = setsOf(test.protocol).map((set) => cadenceOf(test.kicks, set));
  const cadenceInWords = cadences.map(
    (counts, set) => `${t('kickTest.set', { n: set + 1 })}: ${counts.join(', ')}`,
  );
  const heights: ReportBlock[] = [
    {
      kind: 'chart',
      label: t('kickTest.section.heights'),
      legend,
      draw: (width) => heightsDrawing(test, words, width),
    },
    small(t('kickTest.chart.heights', { unit: words.format.unit('length').symbol })),
  ];
  return {
    timeline: [
      {
        kind: 'chart',
        label: t('kickTest.section.timeline'),
        legend,
        draw: (width) => timelineDrawing(test, words, width),
      },
      small(t('kickTest.chart.timeline')),
    ],
    heights: test.kicks.some(({ heightCm }) => heightCm !== null) ? heights : undefined,
    cadence: [
      {
        kind: 'chart',
        label: cadenceInWords.join('. '),
        draw: (width) => cadenceDrawing(test.protocol, cadences, words, width),
      },
      small(
        t('kickTest.chart.cadence', { seconds: words.format.typed(cadenceWindowMs(test.protocol) / 1000) }),
      ),
    ],
    legs: [legsTable(test, words), small(t('kickTest.note.legs'))],
  };
}

function pulseBlocks(test: KickTest, { t }: Wording): ReportBlock[] {
  const ends = [
    { t: lastSetEnd(test.protocol), bpm: test.hrEndSet3 },
    { t: testMs(test.protocol), bpm: test.hrEndRest3 },
  ];
  const curve = {
    samples: test.hrSamples,
    durationMs: testMs(test.protocol),
    physiology: test.physiology,
    spans: setsOf(test.protocol).map(({ set, start, end }) => ({
      start,
      end,
      label: t('kickTest.set', { n: set + 1 }),
    })),
    marks: ends.flatMap(({ t: at, bpm }) => (bpm === null ? [] : { t: at, bpm, label: String(bpm) })),
  };
  return [
    {
      kind: 'chart',
      label: t('kickTest.section.pulse'),
      legend: ZONES.map((zone) => ({ label: `Z${zone}`, color: `zone${zone}` })),
      draw: (width) => heartRateCurve({ ...curve, width }),
    },
    small(t('kickTest.chart.pulse')),
  ];
}

function qualityBlocks(test: KickTest, words: Wording): ReportBlock[] {
  const { t, format } = words;
  const { body } = test;
  const method = t('kickTest.note.body', {
    weight: format.measure('weight', body.weightKg),
    height: format.stature(body.heightCm),
    leg: format.measure('length', 100 * legLengthM(body), 0),
    model: t(`kickTest.model.${test.poseModel}`),
  });
  const flags = test.sets.flatMap(({ flagged }, set) =>
    flagged
      ? { tone: 'fair' as const, text: `${t('kickTest.set', { n: set + 1 })}: ${t('common.flagged')}` }
      : [],
  );
  return [
    qualityTable(test, words),
    ...(flags.length > 0 ? [{ kind: 'remarks' as const, remarks: flags }] : []),
    small(t('kickTest.note.quality')),
    small(body.legLengthCm === null ? `${method} ${t('kickTest.note.legAssumed')}` : method),
  ];
}

/** Everything that the screen and the PDF say about a test. `alias` names a Club athlete, and `known` is null until it is read. */
export function describeResult(
  test: KickTest,
  known: References | null,
  words: Wording,
  alias?: string,
): ResultReport {
  const { t, format } = words;
  const references = known ?? { baseline: null, previous: null };
  const comparisons = comparisonsOf(test, references);
  const withheld = test.sets.flatMap(({ doubt }, set) => {
    return doubt ? small(`${t('kickTest.set', { n: set + 1 })}: ${t(`measuring.doubt.${doubt}`)}`) : [];
  });
  const blocks: Partial<Record<SectionId, ReportBlock[] | false>> = {
    headline: headlineBlocks(test, references, words),
    remarks: known !== null && [coachBlock(test, known, words)],
    sets: [setsTable(test, words), ...withheld],
    comparison: comparisons.length > 0 && [
      comparisonTable(test, comparisons, words),
      small(t('kickTest.note.change')),
    ],
    ...kickCharts(test, words),
    pulse: test.kcal !== null && test.hrSamples.length > 0 && pulseBlocks(test, words),
    quality: qualityBlocks(test, words),
  };
  return {
    eyebrow: t(`protocol.${test.protocol.id}`),
    title: alias ?? t('kickTest.result.title'),
    subtitle: `${format.day(test.day, 'full')} · ${format.time(test)}`,
    sections: [...FINDINGS, ...EVIDENCE].flatMap((id, index) => {
      const content = blocks[id];
      if (!content) return [];
      const title = id === 'headline' ? undefined : t(`kickTest.section.${id}`);
      return { id, title, blocks: content, evidence: index >= FINDINGS.length };
    }),
  };
}
