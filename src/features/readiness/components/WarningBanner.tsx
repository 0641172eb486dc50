import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { Notice } from '@/shared/ui/Notice';

import type { ReadinessDay } from '../domain/readiness.types';
import { RAISED_BPM } from '../domain/restingHr';
import { metricText } from '../presentation/wording';

export function WarningBanner({ day }: { day: ReadinessDay }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!day.warning || day.restingBaseline === null) return null;
  const baseline = metricText('restingHr', day.restingBaseline, format);
  return (
    <Notice
      tone="low"
      icon={TriangleAlert}
      title={t('readiness.warning.title')}
      message={t('readiness.warning.message', { bpm: RAISED_BPM, baseline, days: day.raisedDays })}
    />
  );
}
