import { COUNTER_VERSION } from '@/engine';
import type { KickTest } from '@/shared/domain/kickTest.types';
import { sum } from '@/shared/domain/numbers';
import { NO_VALUE } from '@/shared/presentation/clockText';
import type { ReportBlock, Stat } from '@/shared/presentation/report.types';

import { ageIn } from '../domain/buildKickTest';
import { changeIn, type Comparison } from '../domain/comparison';
import { MEASURES, type Metric, metricsOf } from '../domain/measures';
import { ADULT_AGE } from '../domain/metrics';
import { CAMERA_METRICS, changeText, metricWording } from './metricWording';
import type { Wording } from './wording.types';

type Figure = Exclude<Metric, 'totalKicks'>;

const FROM_COUNTS: Metric[] = ['fatigue', 'decrement'];
const FROM_PULSE: Metric[] = ['recovery', 'vo2'];

/** What a test of this protocol and source could have measured, beside its total. */
export const figuresOf = ({ protocol, source }: KickTest): Figure[] =>
  metricsOf(protocol)
    .filter((metric) => metric !== 'totalKicks')
    .filter((metric) =>
      source === 'hand' ? FROM_COUNTS.includes(metric) : source === 'camera' || !FROM_PULSE.includes(metric),
    );

function whyWithheld(test: KickTest, figure: Figure, { t }: Wording): string {
  if (MEASURES[figure].byCounter) {
    const doubt = test.sets.find(
      (set) => set.doubt && MEASURES[figure].of({ ...test, sets: [set] }) === null,
    )?.doubt;
    return t(doubt ? `measuring.doubt.${doubt}` : 'kickTest.withheld.noKicks');
  }
  if (!FROM_PULSE.includes(figure)) return t(`kickTest.withheld.${test.flagged ? 'flagged' : 'noKicks'}`);
  if (test.hrRecovery !== null) return t('kickTest.withheld.flagged');
  return t(`kickTest.withheld.${test.kcal === null ? 'noPulse' : 'noFreshPulse'}`);
}

function noteOn(test: KickTest, figure: Figure, value: number, { t, format }: Wording): string {
  return t(`kickTest.note.${figure}`, {
    left: sum(test.sets.map((set) => set.leftKicks)),
    right: sum(test.sets.map((set) => set.rightKicks)),
    perKg: format.number(value / test.body.weightKg, 1),
    from: test.hrEndSet3 ?? NO_VALUE,
    to: test.hrEndRest3 ?? NO_VALUE,
    seconds: test.protocol.recoveryMs / 1000,
  });
}

/** Whether one of the camera's figures has moved by more than it resolves, against the first test that has it alike. */
function clearChange(test: KickTest, figure: Figure, comparisons: Comparison[], words: Wording) {
  if (!MEASURES[figure].byCounter) return null;
  for (const { kind, reference } of comparisons) {
    const change = changeIn(figure, reference, test);
    if (!change) continue;
    if (change.verdict === 'same') return null;
    const text = words.t(`kickTest.compare.against.${kind}`, { change: changeText(change, words) });
    return { text, color: change.verdict === 'better' ? 'good' : 'fair' } as const;
  }
  return null;
}

function statOf(test: KickTest, figure: Figure, comparisons: Comparison[], words: Wording): Stat {
  const { label, unit, print } = metricWording(figure, words);
  const value = MEASURES[figure].of(test);
  if (value === null) return { label, value, note: whyWithheld(test, figure, words) };
  const stat = { label, value: print(value), unit, note: noteOn(test, figure, value, words) };
  const change = clearChange(test, figure, comparisons, words);
  return change ? { ...stat, color: change.color, note: `${stat.note}\n${change.text}` } : stat;
}

function caloriesStat({ kcal }: KickTest, { t, format }: Wording): Stat {
  const label = t('kickTest.figure.calories');
  return kcal === null
    ? { label, value: null, note: t('kickTest.withheld.noPulse') }
    : { label, value: format.number(kcal), unit: 'kcal', note: t('kickTest.note.calories') };
}

/** A tile for each figure, and one line for all those that are withheld for the same reason. */
export function figureBlocks(test: KickTest, comparisons: Comparison[], words: Wording): ReportBlock[] {
  const stats = [
    ...figuresOf(test)
      // No estimate is made for a minor, so nothing is missing.
      .filter((figure) => figure !== 'vo2' || ageIn(test) >= ADULT_AGE)
      .map((figure) => statOf(test, figure, comparisons, words)),
    ...(test.source === 'camera' ? [caloriesStat(test, words)] : []),
  ];
  const measured = stats.filter(({ value }) => value !== null);
  const withheld = stats.filter(({ value }) => value === null);
  const lines = [...new Set(withheld.map(({ note }) => note))].map((why): ReportBlock => {
    const figures = withheld.flatMap(({ label, note }) => (note === why ? label : [])).join(', ');
    return {
      kind: 'text',
      small: true,
      text: words.t('kickTest.withheld.line', { figures, why: why ?? '' }),
    };
  });
  const outdated =
    test.counterVersion < COUNTER_VERSION &&
    CAMERA_METRICS.some((metric) => MEASURES[metric].of(test) !== null);
  if (outdated) lines.unshift({ kind: 'text', small: true, text: words.t('kickTest.note.oldCounter') });
  return [...(measured.length > 0 ? [{ kind: 'stats' as const, stats: measured }] : []), ...lines];
}
