import type { Report, ReportSection } from '@/shared/presentation/report.types';
import { routeDrawing } from '@/shared/presentation/routeDrawing';

import { coachSections } from './coachSections';
import type { SessionContext, Words } from './context.types';
import { heartRateSection, roundsSection, setsSection, splitsSection } from './detailSections';
import { summarySection } from './summarySection';

export const ROUTE_HEIGHT = 240;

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
  const route: ReportSection = {
    title: t('report.route'),
    blocks: [
      {
        kind: 'chart',
        label: t('report.route'),
        draw: (width) => routeDrawing(session.route, { width, height: ROUTE_HEIGHT }),
      },
    ],
  };
  return {
    eyebrow: t('report.eyebrow'),
    title: t(`common.sessionType.${session.type}`),
    subtitle: `${format.day(session.day, 'full')} · ${format.time(session)}`,
    sections: [...overview, ...(session.route.length > 1 ? [route] : []), ...details],
    overview,
    details,
  };
}
