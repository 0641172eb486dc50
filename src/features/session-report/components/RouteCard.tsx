import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportGpxButton } from '@/features/watch-files';
import type { Session } from '@/shared/domain/session.types';
import { AppText } from '@/shared/ui/AppText';
import { Card } from '@/shared/ui/layout';
import { RouteMap } from '@/shared/ui/RouteMap';

import { ROUTE_HEIGHT, routeKey } from '../presentation/runSections';

/** The route over its map tiles, which the PDF does without. */
export function RouteCard({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  if (session.route.length < 2) return null;
  const key = routeKey(session, { t });
  return (
    <Card title={t('run.report.route')}>
      <RouteMap course={session} label={t('run.report.route')} height={ROUTE_HEIGHT} />
      {key && <AppText kind="caption">{key}</AppText>}
      <ExportGpxButton session={session} />
    </Card>
  );
}
