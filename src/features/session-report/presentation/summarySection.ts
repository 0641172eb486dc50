import { effortColor, effortKey, hardSeconds } from '@/shared/domain/effort';
import { reserveFraction, zoneOf } from '@/shared/domain/heartRate';
import { LIMITS } from '@/shared/domain/limits';
import { roundTo, sum } from '@/shared/domain/numbers';
import type { Session } from '@/shared/domain/session.types';
import { effortMinutes, FULL_COVERAGE } from '@/shared/domain/sessionLoad';
import { totalReps } from '@/shared/domain/strength';
import { clockText } from '@/shared/presentation/clockText';
import { joined } from '@/shared/presentation/joined';
import type { ReportBlock, ReportSection, Stat } from '@/shared/presentation/report.types';
import { startText } from '@/shared/presentation/sessionLine';

import type { Words } from './context.types';
import { durationMs, pulseCoverage, shownZones } from './measures';
import { runNotes, runTotals } from './runSections';

type Ring = Extract<ReportBlock, { kind: 'ring' }>;

export const whenText = (session: Session, { format }: Words): string =>
  joined([format.day(session.day, 'full'), startText(session, format)]);

const effortRing = (rpe: number, { t }: Words): Ring => ({
  kind: 'ring',
  fraction: rpe / LIMITS.rpe.max,
  color: effortColor(rpe),
  value: `${rpe}/${LIMITS.rpe.max}`,
  title: t(effortKey(rpe)),
  text: t('report.intensityFelt'),
});

function pulseRing(session: Session, avgBpm: number, { t, format }: Words): Ring {
  if (session.type === 'kyorugi') {
    // An average over work and rest would describe neither.
    const zoneSec = shownZones(session);
    const fraction = hardSeconds(zoneSec) / (sum(zoneSec) || 1);
    const title = t('report.hardTitle', { time: clockText(hardSeconds(zoneSec)) });
    return {
      kind: 'ring',
      fraction,
      color: 'zone4',
      value: format.percent(100 * fraction),
      title,
      text: t('report.hardShare'),
    };
  }
  const [fraction, zone] = [reserveFraction(avgBpm, session.physiology), zoneOf(avgBpm, session.physiology)];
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
  const { rounds, roundSpans, typedRounds, activeSec, distanceM, strengthSets, volumeKg } = session;
  if (rounds) {
    const isTimed = roundSpans.length > 0 || Boolean(typedRounds?.workSec);
    return [
      { label: t('report.rounds'), value: format.number(rounds) },
      ...(isTimed ? [{ label: t('report.workTime'), value: clockText(activeSec) }] : []),
    ];
  }
  if (distanceM) return runTotals(session, words);
  if (!strengthSets.length) return [];
  const reps = totalReps(strengthSets);
  return [
    { label: t('report.sets'), value: format.number(strengthSets.length) },
    volumeKg
      ? {
          label: t('report.volume'),
          value: format.amount('weight', volumeKg, 0),
          unit: format.unit('weight').symbol,
        }
      : reps
        ? { label: t('report.reps'), value: format.number(reps) }
        : { label: t('report.hold'), value: clockText(sum(strengthSets.map(({ holdSec = 0 }) => holdSec))) },
  ];
}

function loadOrigin(session: Session, { t, format }: Words): string {
  const { load, loadSource, trimp, rpe } = session;
  if (loadSource === 'trimp') return t('report.loadFromTrimp');
  if (rpe === null) return t('watchFiles.unrated.report');
  const measured = trimp ?? 0;
  const minutes = format.typed(roundTo(effortMinutes(session), 1));
  return loadSource === 'rpe'
    ? t('report.loadFromEffort', { rpe, minutes })
    : t('report.loadFromBoth', {
        rpe,
        minutes,
        trimp: format.number(measured, 1),
        felt: format.number(load - measured, 1),
      });
}

export function summarySection(session: Session, words: Words): ReportSection {
  const { t, format } = words;
  const { type, rpe, avgBpm } = session;
  const pulseSpeaks = avgBpm !== null && (rpe === null || pulseCoverage(session) > FULL_COVERAGE);
  const rated = rpe === null ? null : effortRing(rpe, words);
  const measured = pulseSpeaks ? pulseRing(session, avgBpm, words) : null;
  // A lift is hard long before it raises the pulse, and its effort is that of its heaviest sets.
  const ring = type === 'strength' ? null : (measured ?? rated);

  const stats: Stat[] = [
    ...typeTotals(session, words),
    { label: t('report.duration'), value: clockText(durationMs(session) / 1000) },
    { label: t('common.load'), value: format.number(session.load) },
  ];
  if (!rated || ring !== rated)
    stats.push({ label: t('report.effort'), value: rated?.value ?? null, note: rated?.title });
  if (pulseSpeaks) stats.push({ label: t('report.avgPulse'), value: format.number(avgBpm), unit: 'bpm' });
  else if (type === 'kyorugi' && avgBpm !== null)
    stats.push({
      label: t('report.hardTime'),
      value: clockText(hardSeconds(shownZones(session))),
      note: t('report.partPulse'),
    });

  return {
    blocks: [
      ...(ring ? [ring] : []),
      { kind: 'stats', stats },
      ...runNotes(session, words),
      { kind: 'text', small: true, text: loadOrigin(session, words) },
    ],
  };
}
