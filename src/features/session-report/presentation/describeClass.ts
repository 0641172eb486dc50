import { hardSeconds } from '@/shared/domain/effort';
import { ZONES } from '@/shared/domain/heartRate';
import { sum } from '@/shared/domain/numbers';
import { totalLoad, totalSeconds } from '@/shared/domain/sessionList';
import { clockText, NO_VALUE } from '@/shared/presentation/clockText';
import type { ReportSection, Stat } from '@/shared/presentation/report.types';
import { classTitle } from '@/shared/presentation/sessionLine';

import { coachSections } from './coachSections';
import type { SessionContext, Words } from './context.types';
import type { SessionReport } from './describeSession';
import { practiceSection, roundsSection, setsSection, zoneBars } from './detailSections';
import { coachClass } from './insights/coachSession';
import { apportion, durationMs, shownZones } from './measures';
import { whenText } from './summarySection';

/** The parts of a class, in order, as one report. */
export function describeClass(parts: SessionContext[], words: Words): SessionReport {
  const { t, format } = words;
  const sessions = parts.map(({ session }) => session);
  const zoneSec = ZONES.map((zone) => sum(sessions.map((session) => shownZones(session)[zone - 1])));
  const totalOf = (key: 'rounds' | 'trimp' | 'kcal'): number =>
    sum(sessions.map((session) => session[key] ?? 0));
  const seconds = apportion(
    sessions.map(durationMs),
    Math.max(sum(zoneSec), Math.floor(totalSeconds(sessions))),
  );

  const stats: Stat[] = [
    { label: t('report.duration'), value: clockText(sum(seconds)) },
    { label: t('common.load'), value: format.number(totalLoad(sessions)) },
  ];
  if (totalOf('rounds')) stats.push({ label: t('report.rounds'), value: format.number(totalOf('rounds')) });
  if (sum(zoneSec))
    stats.push({
      label: t('report.hardTime'),
      value: clockText(sum(sessions.map((each) => hardSeconds(shownZones(each))))),
    });
  const rows = sessions.map(({ type, rpe, load }, index) => [
    t(`common.sessionType.${type}`),
    clockText(seconds[index]),
    String(rpe ?? NO_VALUE),
    format.number(load),
  ]);
  const summary: ReportSection = {
    blocks: [
      { kind: 'stats', stats },
      { kind: 'table', head: [t('report.class.part'), t('report.duration'), 'RPE', t('common.load')], rows },
    ],
  };

  const pulse: ReportSection = {
    title: t('report.heartRate'),
    blocks: [
      {
        kind: 'stats',
        stats: [
          { label: 'TRIMP', value: format.number(totalOf('trimp'), 1) },
          { label: t('report.calories'), value: format.number(totalOf('kcal')), unit: 'kcal' },
          { label: t('report.pulseTime'), value: clockText(sum(zoneSec)) },
        ],
      },
      zoneBars(zoneSec, words),
    ],
  };
  const work = sessions.flatMap((session) =>
    [roundsSection, practiceSection, setsSection].flatMap((detail) => {
      const section = detail(session, words);
      return section
        ? { ...section, title: `${t(`common.sessionType.${session.type}`)} · ${section.title}` }
        : [];
    }),
  );

  const overview = [summary, ...coachSections(coachClass(parts), parts[parts.length - 1].nextDay, words)];
  const details = [...work, ...(sum(zoneSec) ? [pulse] : [])];
  return {
    eyebrow: t('report.class.eyebrow'),
    title: classTitle(sessions, t),
    subtitle: whenText(sessions[0], words),
    sections: [...overview, ...details],
    overview,
    details,
  };
}
