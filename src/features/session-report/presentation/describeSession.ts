import type { Report, ReportSection } from '@/shared/presentation/report.types';

import { coachSections } from './coachSections';
import type { SessionContext, Words } from './context.types';
import { heartRateSection, roundsSection, setsSection } from './detailSections';
import { routeSection, splitsSection } from './runSections';
import { summarySection } from './summarySection';

export interface SessionReport extends Report {
  /** The same sections as `sections`, grouped for the screen, which shows the route over its map tiles. */
  overview: ReportSection[];
  details: ReportSection[];
}

export function describeSession(context: SessionContext, words: Words): SessionReport {
  const { session } = context;
  const { t, format } = words;
  const overview = [summarySection(session, words), ...coachSections(context, words)];
  const details = [splitsSection, setsSection, heartRateSection, roundsSection].flatMap(
    (section) => section(session, words) ?? [],
  );
  const route = routeSection(session, words);
  return {
    eyebrow: t('report.eyebrow'),
    title: t(`common.sessionType.${session.type}`),
    subtitle: `${format.day(session.day, 'full')} · ${format.time(session)}`,
    sections: [...overview, ...(route ? [route] : []), ...details],
    overview,
    details,
  };
}
