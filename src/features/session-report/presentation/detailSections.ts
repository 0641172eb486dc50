import { heartRateCurve } from '@/shared/presentation/charts/heartRateCurve';
import { clockText, NO_VALUE } from '@/shared/presentation/clockText';
import { ZONES } from '@/shared/domain/heartRate';
import { sum } from '@/shared/domain/numbers';
import { practiceName } from '@/shared/presentation/practiceText';
import { holdText } from '@/shared/presentation/setText';
import type { ReportBlock, ReportSection } from '@/shared/presentation/report.types';
import type { Session, StrengthSet } from '@/shared/domain/session.types';
import { byExercise, volumeKg } from '@/shared/domain/strength';

import type { Words } from './context.types';
import { apportion, durationMs, ROUND_RECOVERY_SEC, roundFigures, shownZones } from './measures';

/** Each gives null for a session that has nothing to show there. */
type Detail = (session: Session, words: Words) => ReportSection | null;

/** The zones in which any time was spent. */
export function zoneBars(zoneSec: readonly number[], { t, format }: Words): ReportBlock {
  const percents = apportion(zoneSec, 100);
  return {
    kind: 'bars',
    bars: ZONES.filter((zone) => zoneSec[zone - 1]).map((zone) => ({
      label: `Z${zone} ${t(`common.zone.${zone}`)}`,
      value: `${clockText(zoneSec[zone - 1])} · ${format.percent(percents[zone - 1])}`,
      fraction: zoneSec[zone - 1] / sum(zoneSec),
      color: `zone${zone}`,
    })),
  };
}

export const heartRateSection: Detail = (session, { t, format }) => {
  const { trimp, kcal, avgBpm, peakBpm, physiology, hrSamples, roundSpans } = session;
  if (trimp === null || avgBpm === null || peakBpm === null) return null;

  const zoneSec = shownZones(session);
  const bound = (bpm: number, assumed: boolean): string =>
    assumed ? t('report.assumed', { bpm: format.number(bpm) }) : format.number(bpm);
  const spans = roundSpans.map((round, index) => ({ ...round, label: String(index + 1) }));
  const caption = t('report.zoneBasis', {
    rest: bound(physiology.hrRest, physiology.hrRestAssumed),
    max: bound(physiology.hrMax, physiology.hrMaxAssumed),
  });

  return {
    title: t('report.heartRate'),
    blocks: [
      {
        kind: 'stats',
        stats: [
          { label: 'TRIMP', value: format.number(trimp, 1) },
          { label: t('report.calories'), value: kcal === null ? null : format.number(kcal), unit: 'kcal' },
          { label: t('report.peakPulse'), value: format.number(peakBpm), unit: 'bpm' },
          { label: t('report.pulseTime'), value: clockText(sum(zoneSec)) },
        ],
      },
      {
        kind: 'chart',
        label: t('report.curveLabel', { average: avgBpm, peak: peakBpm }),
        draw: (width) =>
          heartRateCurve({ samples: hrSamples, durationMs: durationMs(session), physiology, width, spans }),
      },
      zoneBars(zoneSec, { t, format }),
      { kind: 'text', small: true, text: spans.length ? `${t('report.shadedRounds')} ${caption}` : caption },
    ],
  };
};

export const roundsSection: Detail = (session, { t, format }) => {
  const rounds = roundFigures(session);
  if (!rounds.length) return null;
  const withPulse = rounds.some(({ peakBpm }) => peakBpm);
  const columns = withPulse ? 5 : 3;
  const head = [t('report.round'), t('report.work'), t('report.rest'), t('report.peak'), t('report.change')];
  const rows = rounds.map(({ workSec, restSec, peakBpm, recoveryBpm }, index) => [
    String(index + 1),
    clockText(Math.round(workSec)),
    restSec === null ? NO_VALUE : clockText(Math.round(restSec)),
    String(peakBpm ?? NO_VALUE),
    recoveryBpm === null ? NO_VALUE : format.signed(-recoveryBpm),
  ]);
  const blocks: ReportBlock[] = [
    { kind: 'table', head: head.slice(0, columns), rows: rows.map((row) => row.slice(0, columns)) },
  ];
  if (withPulse)
    blocks.push({ kind: 'text', small: true, text: t('report.roundsKey', { seconds: ROUND_RECOVERY_SEC }) });
  if (session.typedRounds)
    blocks.push({
      kind: 'text',
      small: true,
      text: t('report.untimedRounds', { rounds: t('common.rounds', { count: session.typedRounds.count }) }),
    });
  return { title: t('report.rounds'), blocks };
};

export const setsSection: Detail = ({ strengthSets }, { t, format }) => {
  if (!strengthSets.length) return null;
  const { symbol } = format.unit('weight');
  const loadOf = ({ kg, bodyweight }: StrengthSet): string =>
    kg ? `${bodyweight ? (kg < 0 ? '−' : '+') : ''}${format.amount('weight', Math.abs(kg))}` : NO_VALUE;

  const blocks = byExercise(strengthSets).map(({ name, sets }): ReportBlock => {
    const columns = volumeKg(sets) ? 4 : sets.some(({ kg }) => kg) ? 3 : 2;
    const head = [
      name,
      t(sets.every(({ holdSec }) => holdSec) ? 'report.hold' : 'report.reps'),
      symbol,
      t('report.volume'),
    ];
    const rows = sets.map((set, index) => [
      t('report.setNumber', { number: index + 1 }),
      set.holdSec ? holdText(set.holdSec, format) : String(set.reps),
      loadOf(set),
      volumeKg([set]) ? format.amount('weight', volumeKg([set]), 0) : NO_VALUE,
    ]);
    return { kind: 'table', head: head.slice(0, columns), rows: rows.map((row) => row.slice(0, columns)) };
  });
  if (strengthSets.some(({ bodyweight }) => bodyweight))
    blocks.push({ kind: 'text', small: true, text: t('report.setsKey') });
  return { title: t('report.sets'), blocks };
};

export const practiceSection: Detail = ({ practice }, { t, format }) => {
  if (!practice.length) return null;
  const rows = practice.map(({ item, repeats }) => [practiceName(item, t), format.number(repeats)]);
  return {
    title: t('report.practised'),
    blocks: [{ kind: 'table', head: [t('report.technique'), t('report.repeats')], rows }],
  };
};
