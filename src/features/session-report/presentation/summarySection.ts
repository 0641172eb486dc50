import { clockText } from '@/shared/presentation/clockText';
import { MINUTE_MS } from '@/shared/domain/day';
import { effortColor, effortKey } from '@/shared/domain/effort';
import { reserveFraction, zoneOf } from '@/shared/domain/heartRate';
import { LIMITS } from '@/shared/domain/limits';
import { sum } from '@/shared/domain/numbers';
import type { ReportBlock, ReportSection, Stat } from '@/shared/presentation/report.types';
import type { Session } from '@/shared/domain/session.types';
import { FULL_COVERAGE } from '@/shared/domain/sessionLoad';

import type { Words } from './context.types';
import { durationMs, pulseCoverage } from './measures';
import { runNotes, runTotals } from './runSections';

function intensityRing({ avgBpm, physiology, rpe, loadSource }: Session, { t, format }: Words): ReportBlock {
  if (avgBpm === null || loadSource === 'rpe') {
    if (rpe === null)
      return { kind: 'remarks', remarks: [{ tone: 'fair', text: t('watchFiles.unrated.report') }] };
    return {
      kind: 'ring',
      fraction: rpe / LIMITS.rpe.max,
      color: effortColor(rpe),
      value: `${rpe}/${LIMITS.rpe.max}`,
      title: t(effortKey(rpe)),
      text: t('report.intensityFelt'),
    };
  }
  const [fraction, zone] = [reserveFraction(avgBpm, physiology), zoneOf(avgBpm, physiology)];
  // Rounded down, so that 69.6% is not shown as 70% beside the zone that ends there.
  const value = format.percent(Math.floor(fraction * 100 + 1e-9));
  return {
    kind: 'ring',
    fraction,
    color: `zone${zone}`,
    value,
    title: t('report.averageZone', { zone }),
    text: t('report.intensityMeasured'),
  };
}

function typeTotals(session: Session, words: Words): Stat[] {
  const { t, format } = words;
  const { rounds, activeSec, distanceM, strengthSets, volumeKg } = session;
  if (rounds) {
    return [
      { label: t('report.rounds'), value: format.number(rounds) },
      { label: t('report.workTime'), value: clockText(activeSec) },
    ];
  }
  if (distanceM) return runTotals(session, words);
  if (!strengthSets.length) return [];
  return [
    { label: t('report.sets'), value: format.number(strengthSets.length) },
    volumeKg
      ? { label: t('report.volume'), value: format.number(volumeKg), unit: 'kg' }
      : { label: t('report.reps'), value: format.number(sum(strengthSets.map(({ reps }) => reps))) },
  ];
}

function loadOrigin(session: Session, { t, format }: Words): string {
  const coverage = pulseCoverage(session);
  const minutes = format.typed(Math.round((10 * durationMs(session)) / MINUTE_MS) / 10);
  if (session.rpe === null && session.trimp === null) return '';
  const origin =
    session.loadSource === 'trimp'
      ? t('report.loadFromTrimp')
      : t('report.loadFromEffort', { rpe: session.rpe ?? 0, minutes });
  const patchy = session.trimp !== null && coverage < FULL_COVERAGE;
  return patchy
    ? `${origin} ${t('report.patchyPulse', { share: format.percent(Math.floor(coverage * 100)) })}`
    : origin;
}

export function summarySection(session: Session, words: Words): ReportSection {
  const { t, format } = words;
  const ring = intensityRing(session, words);
  const stats: Stat[] = [
    { label: t('report.duration'), value: clockText(durationMs(session) / 1000) },
    { label: t('common.load'), value: format.number(session.load) },
    ...typeTotals(session, words),
  ];
  // Otherwise the ring already shows it.
  if (session.loadSource === 'trimp') {
    stats.push(
      session.rpe === null
        ? { label: t('report.effort'), value: null }
        : {
            label: t('report.effort'),
            value: `${session.rpe}/${LIMITS.rpe.max}`,
            note: t(effortKey(session.rpe)),
          },
      { label: t('report.avgPulse'), value: format.number(session.avgBpm ?? 0), unit: 'bpm' },
    );
  }
  return {
    blocks: [
      ring,
      { kind: 'stats', stats },
      ...runNotes(session, words),
      { kind: 'text', small: true, text: loadOrigin(session, words) },
    ],
  };
}
