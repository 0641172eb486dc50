import { heartRateCurve } from '@/shared/presentation/charts/heartRateCurve';
import { clockText, NO_VALUE } from '@/shared/presentation/clockText';
import { ZONES } from '@/shared/domain/heartRate';
import { sum } from '@/shared/domain/numbers';
import type { ReportBlock, ReportSection } from '@/shared/presentation/report.types';
import type { Session } from '@/shared/domain/session.types';
import { byExercise, volumeKg } from '@/shared/domain/strength';

import type { Words } from './context.types';
import { durationMs, ROUND_RECOVERY_SEC, roundFigures } from './measures';

/** Each gives null for a session that has nothing to show there. */
type Detail = (session: Session, words: Words) => ReportSection | null;

export const heartRateSection: Detail = (session, { t, format }) => {
  const { trimp, kcal, avgBpm, peakBpm, zoneSec, physiology, hrSamples, roundSpans } = session;
  if (trimp === null || avgBpm === null || peakBpm === null) return null;

  const total = sum(zoneSec) || 1;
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
      {
        kind: 'bars',
        bars: ZONES.map((zone) => ({
          label: `Z${zone} ${t(`common.zone.${zone}`)}`,
          value: `${clockText(zoneSec[zone - 1])} · ${format.percent((100 * zoneSec[zone - 1]) / total)}`,
          fraction: zoneSec[zone - 1] / total,
          color: `zone${zone}`,
        })),
      },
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
  return { title: t('report.rounds'), blocks };
};

export const setsSection: Detail = ({ strengthSets }, { t, format }) => {
  if (!strengthSets.length) return null;
  const blocks = byExercise(strengthSets).map(({ name, sets }): ReportBlock => ({
    kind: 'table',
    head: [name, t('report.reps'), 'kg', t('report.volume')],
    rows: sets.map((set, index) => [
      t('report.setNumber', { number: index + 1 }),
      String(set.reps),
      set.kg ? format.typed(set.kg) : NO_VALUE,
      set.kg ? format.number(volumeKg([set])) : NO_VALUE,
    ]),
  }));
  return { title: t('report.sets'), blocks };
};
