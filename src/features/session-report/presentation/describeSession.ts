import type { Report, ReportSection } from '@/shared/presentation/report.types';

import { coachSections } from './coachSections';
import type { SessionContext, Words } from './context.types';
import { heartRateSection, practiceSection, roundsSection, setsSection } from './detailSections';
import { coachSession } from './insights/coachSession';
import { routeSection, splitsSection } from './runSections';
import { summarySection, whenText } from './summarySection';

export interface SessionReport extends Report {
  /** The same sections as `sections`, grouped for the screen, which shows the route over its map tiles. */
  overview: ReportSection[];
  details: ReportSection[];
}

export function describeSession(context: SessionContext, words: Words): SessionReport {
  const { session } = context;
  const { t } = words;
  const overview = [
    summarySection(session, words),
    ...coachSections(coachSession(context), context.nextDay, words),
  ];
  const details = [roundsSection, practiceSection, splitsSection, setsSection, heartRateSection].flatMap(
    (section) => section(session, words) ?? [],
  );
  const route = routeSection(session, words);
  return {
    eyebrow: t('report.eyebrow'),
    title: t(`common.sessionType.${session.type}`),
    subtitle: whenText(session, words),
    sections: [...overview, ...(route ? [route] : []), ...details],
    overview,
    details,
  };
}
